import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { browserModel } from './models/expo-web-browser';
import { forceQuit, launch } from './support/launch';
import { putMusic } from './support/music';
import { startStandIn } from './support/spotify';
import { launchWithMusic, press } from './support/steps';

const search = async (text: string) =>
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
const row = (name: RegExp) => screen.findByRole('button', { name });

async function connect() {
  await press('button', 'Settings');
  await press('button', 'Connect Spotify');
}

test('acceptance 11: one search fills both sections, and survives going offline', async () => {
  const { standIn } = await startStandIn();
  const app = await launchWithMusic();
  putMusic();
  await act(() => app.scanner.rescan());
  await connect();
  await screen.findByText(/^Connected as/);

  await press('tab', 'Search');
  await search('blue');
  await row(/^Blue Hour,/);
  await press('button', /^Blue Static,/);
  await waitFor(() => expect(standIn.player.sounding()).toBe('Blue Static'));
  await press('button', 'Pause');

  standIn.offline = true;
  await search('blue hour');
  await row(/^Streaming unavailable – retry/);
  await row(/^Blue Hour,/);

  standIn.offline = false;
  await press('button', /^Streaming unavailable – retry/);
  await row(/^Blue Static,/);
});

test('the link outlasts a restart; a revoked one offers Reconnect and keeps favorites', async () => {
  const { standIn } = await startStandIn();
  const first = await launchWithMusic();
  await connect();
  await screen.findByText(/^Connected as/);
  const [saved] = await first.spotify.keep((await first.spotify.searchTracks('blue')).results);
  await act(() => first.favorites.set(saved.id, true));
  await forceQuit();

  const app = await launch();
  await press('tab', 'Search');
  await search('blue');
  await row(/^Blue Static,/);

  standIn.accounts.revoke();
  await search('cobalt');
  await press('button', 'Reconnect');
  await waitFor(() => expect(app.spotify.account.isConnected).toBe(true));
  expect(await app.favorites.has(saved.id)).toBe(true);
});

test('an answer with another `state`, a refusal and a closed page link nothing', async () => {
  const { standIn } = await startStandIn();
  const app = await launchWithMusic();
  browserModel.tamper = (url) => url.replace(/state=\w+/, 'state=other');
  await connect();
  await screen.findByText(/^Signing in failed/);

  browserModel.tamper = (url) => url;
  for (const decision of ['cancel', 'close'] as const) {
    browserModel.decision = decision;
    await act(() => app.spotify.account.connect());
    expect(app.spotify.account.store.getState()).toMatchObject({ status: 'none', problem: null });
  }
  expect(standIn.requests).toEqual([]);
});
