import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { disk } from './support/disk';
import { dragRow, order } from './support/gestures';
import { forceQuit, launch } from './support/launch';
import { putMusic } from './support/music';
import { expectSounding, launchWithMusic, playHarborLights, press } from './support/steps';

async function openRun() {
  await press('tab', 'Library');
  await press('tab', 'Playlists');
  await press('button', /^Run,/);
}

test('acceptance 1: without access, Home shows the empty state and the banner', async () => {
  putMusic([], { granted: false });
  disk.audioPermission.answer = false;
  await launch();
  await press('button', Platform.OS === 'android' ? 'Allow access to music' : 'Not now');
  await screen.findByText('Say what you want to hear');
  await press('button', 'Not now');

  await screen.findByText('No music yet');
  // iOS needs no permission for the app's own folder.
  expect(screen.queryAllByText('Grant access')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('acceptance 7: a playlist keeps its new order, and can be deleted', async () => {
  await launchWithMusic();
  await press('tab', 'Library');
  for (const title of ['First Ferry', 'Harbor Lights', 'Last Buoy']) {
    await press('button', `More for ${title}`);
    await press('button', 'Add to playlist');
    if (title === 'First Ferry') {
      await press('button', 'New playlist');
      await fireEvent.changeText(screen.getByLabelText('Name'), 'Run');
      await press('button', 'Create');
      await waitFor(() => expect(screen.queryByText('Create')).toBeNull());
    } else await press('button', /^Run,/);
  }
  await openRun();
  await dragRow('Last Buoy', -2);
  await waitFor(() => expect(order()[0]).toBe('Last Buoy'));

  await forceQuit();
  const app = await launch();
  await openRun();
  await waitFor(() => expect(order()).toEqual(['Last Buoy', 'First Ferry', 'Harbor Lights']));
  await press('button', 'Playlist options');
  await press('button', 'Delete playlist');
  await press('button', 'Delete');
  await screen.findByText('Deleted “Run”');
  expect(await app.playlists.all()).toEqual([]);
});

test('acceptance 8: a favorite from the Player is in Favorites until it is taken back', async () => {
  await launchWithMusic();
  await playHarborLights();
  for (const [button, rows] of [
    ['Favorite', 1],
    ['Unfavorite', 0],
  ]) {
    await press('button', /^Open player/);
    await press('button', button);
    await press('button', 'Close player');
    await press('tab', 'Library');
    await press('tab', 'Favorites');
    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: /^More for Harbor/ })).toHaveLength(rows),
    );
  }
});

test('the second copy of a repeated song is followed by what follows it', async () => {
  const app = await launchWithMusic();
  const [a, b, c] = await app.library.trackIdsOf({ type: 'songs', refId: null });
  await act(() => app.playlists.create('Run', [a, b, a, c]));
  await openRun();
  await press('button', /^First Ferry,/);
  await expectSounding('First Ferry');
  await press('button', 'Next');
  await expectSounding('Last Buoy');
});
