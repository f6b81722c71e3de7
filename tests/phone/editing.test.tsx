import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dragRow, order, swipe } from './support/gestures';
import { pass } from './support/launch';
import { expectSounding, launchWithMusic, playHarborLights, press } from './support/steps';

const [A, B, C] = ['First Ferry', 'Harbor Lights', 'Last Buoy'];
const expectOrder = (...titles) => waitFor(() => expect(order()).toEqual(titles));

async function openPlaylist() {
  const app = await launchWithMusic();
  const songs = await app.library.trackIdsOf({ type: 'songs', refId: null });
  await act(() => app.playlists.create('Run', songs.slice(0, 3)));
  await press('tab', 'Library');
  await press('tab', 'Playlists');
  await press('button', /^Run,/);
  await expectOrder(A, B, C);
  return app;
}

test('a dropped row moves before it is stored, and goes back if that fails', async () => {
  const app = await openPlaylist();
  const storing = Promise.withResolvers();
  jest.spyOn(app.playlists, 'move').mockReturnValue(storing.promise);
  await dragRow(A, 2);
  expect(order()).toEqual([B, C, A]);

  await act(() => storing.reject(new Error('database or disk is full')));
  await screen.findByText(/^Storage is full/);
  await expectOrder(A, B, C);
});

test('a row that is let go exactly in its new place is stored there', async () => {
  const app = await openPlaylist();
  await dragRow(A, 1, 0);
  await expectOrder(B, A, C);
  const [{ id }] = await app.playlists.all();
  expect((await app.playlists.entries(id)).map(({ track }) => track.title)).toEqual([B, A, C]);
});

test('a swipe removes a row, Undo puts it back, and the menu moves it', async () => {
  await openPlaylist();
  await swipe(screen.getByLabelText(`Move ${B}`), { x: 40, y: 150 });
  await swipe(screen.getByLabelText(`Move ${A}`), { x: -150 });
  await expectOrder(B, C);
  await press('button', 'Undo');
  await expectOrder(A, B, C);
  await press('button', `Move ${A}`);
  expect(screen.queryByText('Move up')).toBeNull();
  await press('button', 'Move down');
  await expectOrder(B, A, C);
});

test('the menu is gone while the share sheet is open', async () => {
  const app = await openPlaylist();
  const sharing = jest.spyOn(app.playlistFiles, 'export').mockReturnValue(new Promise(() => {}));
  await press('button', 'Playlist options');
  await press('button', /^Export/);
  expect(sharing).toHaveBeenCalled();
  expect(screen.queryByText('Rename')).toBeNull();
});

test('the queue follows its playlist’s new name, and history outlives the playlist', async () => {
  const app = await openPlaylist();
  await press('button', new RegExp(`^${B},`));
  await expectSounding(B);
  await pass(12_000);
  const [{ id }] = await app.playlists.all();
  await act(() => app.playlists.rename(id, 'Sprint'));
  await press('tab', 'Home');
  await screen.findByText('From Sprint');

  await act(() => app.playlists.delete(id));
  await press('button', `${B}, The Paper Lanterns`);
  await waitFor(() => expect(app.player.queue.getState().entries).toHaveLength(8));
});

test('a refused name says why and stays in the field', async () => {
  const app = await openPlaylist();
  await act(() => app.playlists.create('Walk'));
  await press('button', 'Playlist options');
  await press('button', 'Rename');
  for (const [name, reason] of [
    ['   ', 'Enter a name.'],
    ['x'.repeat(61), 'A name can have at most 60 characters.'],
    [' wALK ', 'You already have a playlist with this name.'],
  ]) {
    await fireEvent.changeText(screen.getByLabelText('Name'), name);
    await press('button', 'Save');
    await screen.findByText(reason);
    screen.getByDisplayValue(name);
  }
  await fireEvent.changeText(screen.getByLabelText('Name'), ' Sprint ');
  await press('button', 'Save');
  await screen.findByRole('heading', { name: 'Sprint' });
});

test('the last of five queued songs is dragged to second place, and the music goes on', async () => {
  await launchWithMusic();
  await playHarborLights();
  await press('button', /^Open player/);
  await press('button', 'Queue');
  await dragRow('Last Buoy', -3);
  await expectOrder('Low Water', 'Last Buoy', 'Seven Bridges', 'Rain on Glass', 'Walk by the Sea');
  await expectSounding('Harbor Lights');
  await press('button', 'Close');
  for (const next of ['Low Water', 'Last Buoy']) {
    await swipe(screen.getByTestId('stage-cover'), { x: -150 });
    await expectSounding(next);
  }
});

test('the song menu queues songs and says so, and Undo brings a replaced queue back', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  for (const [title, entry, toast] of [
    ['First Ferry', 'Add to queue', 'Added to the queue'],
    ['Last Buoy', 'Play next', 'Playing next'],
  ]) {
    await fireEvent(screen.getByRole('button', { name: new RegExp(`^${title},`) }), 'longPress');
    await press('button', entry);
    await screen.findByText(toast);
  }
  await act(() => app.player.seek(60_000));
  await press('button', 'Shuffle');
  await screen.findByText('Queue replaced');
  await press('button', 'Undo');
  await expectSounding('Harbor Lights');
  expect(app.player.progress.getState().positionMs).toBeGreaterThanOrEqual(60_000);

  await press('button', /^Open player/);
  await press('button', 'Queue');
  await waitFor(() => expect([order()[0], order().at(-1)]).toEqual(['Last Buoy', 'First Ferry']));
});

test('Recently Played plays a song in the collection that it came from, until it is cleared', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  await pass(11_000);
  await act(() => app.actions.playCollection({ type: 'songs', refId: null, label: '' }));
  await press('tab', 'Home');
  await press('button', 'Harbor Lights, The Paper Lanterns');
  await expectSounding('Harbor Lights');
  await screen.findByText('From Tides');
  await press('button', 'Next');
  await expectSounding('Low Water');

  await press('button', 'Settings');
  await press('button', 'Clear play history');
  await press('button', 'Clear');
  await press('button', 'Back');
  await screen.findByText('Songs appear here once you have listened to them.');
});

test('a toast ends on time, however many sheets open meanwhile', async () => {
  await openPlaylist();
  await swipe(screen.getByLabelText(`Move ${A}`), { x: 150 });
  await screen.findByText('Undo');
  for (const button of ['Playlist options', 'Close', 'Playlist options']) {
    await press('button', button);
    await pass(3000);
  }
  expect(screen.queryByText('Undo')).toBeNull();
});
