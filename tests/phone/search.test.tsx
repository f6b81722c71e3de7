import { act, fireEvent, screen } from '@testing-library/react-native';
import { pass } from './support/launch';
import { phone } from './support/phone';
import { expectSounding, launchWithMusic, press } from './support/steps';

async function openSearch() {
  const app = await launchWithMusic();
  await press('tab', 'Search');
  const field = await screen.findByPlaceholderText('Songs, albums, artists');
  return { app, type: (text: string) => fireEvent.changeText(field, text) };
}

test('typing is searched for once, 300 ms after its last letter', async () => {
  const { app, type } = await openSearch();
  const find = jest.spyOn(app.search, 'find');
  phone.stopTime();
  for (const text of ['l', 'lo', 'low']) {
    await type(text);
    await pass(290);
  }
  expect(find).not.toHaveBeenCalled();
  await pass(20);
  expect(find.mock.calls).toEqual([['low']]);
});

test('results play as a list of their own, and playlists are found too', async () => {
  const { app, type } = await openSearch();
  await act(() => app.playlists.create(`100%_ "sea"`));
  await type('%_ "sea');
  await screen.findByRole('button', { name: '100%_ "sea", Playlist' });
  expect(screen.queryByText('Streaming')).toBeNull();

  await type('lanterns wtaer');
  await press('button', /^Low Water,/);
  await expectSounding('Low Water');
  expect(app.player.store.getState().context.type).toBe('search');
  await type('zzqx');
  await screen.findByText('Nothing matches “zzqx”');
});
