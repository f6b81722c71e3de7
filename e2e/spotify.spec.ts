import { SpotifyStandIn } from '../tools/spotify-stand-in/standIn';
import type { BrowserApp } from './support/browserApp';
import { openPlayer, say, seekTo, tab } from './support/steps';
import { test as base, expect, expectAccessible } from './support/test';

const SEARCH = 'GET /v1/search';

const test = base.extend<{ standIn: SpotifyStandIn }>({
  standIn: async ({ app }, provide) => {
    const standIn = await new SpotifyStandIn().listen();
    await app.context.addInitScript(`globalThis.spotifyStandInOrigin = '${standIn.origin}'`);
    await provide(standIn);
    await standIn.close();
  },
});

test.use({ expectedConsole: /net::ERR_|responded with a status of 4/ });

async function signIn(app: BrowserApp, button: string) {
  const popup = app.page.waitForEvent('popup');
  await app.button(button).click();
  await (await popup).getByRole('button', { name: 'Agree' }).click({ noWaitAfter: true });
}

async function startLinked(app: BrowserApp) {
  await app.startWith();
  await app.button('Settings').click();
  await signIn(app, 'Connect Spotify');
  await expect(app.page.getByText(/^Connected/)).toBeVisible();
}

async function search(app: BrowserApp, text: string) {
  await tab(app, 'Search');
  await app.page.getByRole('searchbox').fill(text);
}

const expectStreaming = (standIn: SpotifyStandIn, title: string | null) =>
  expect.poll(() => standIn.player.sounding()).toBe(title);

test('acceptance 11: one search fills both sections, and survives going offline', async ({
  app,
  standIn,
}) => {
  await startLinked(app);
  await expectAccessible(app.page);

  await search(app, 'blue');
  await expect(app.button(/^Blue Hour,/)).toBeVisible();
  await app.button(/^Blue Static,/).click();
  await expectStreaming(standIn, 'Blue Static');
  await expectAccessible(app.page);

  standIn.offline = true;
  await search(app, 'blue hour');
  await expect(app.button('Streaming unavailable – retry')).toBeVisible();
  await expect(app.button(/^Blue Hour,/)).toBeVisible();
});

test('local results do not wait, a late reply is dropped, and scrolling brings ten more', async ({
  app,
  standIn,
}) => {
  await startLinked(app);
  const release = standIn.hold(SEARCH);
  await search(app, 'harbor');
  await expect(app.button(/^Harbor Lights,/)).toBeVisible();
  await expect.poll(() => standIn.held).toBe(1);

  await search(app, 'blue');
  const streamed = app.button(/^(?!More|Blue Hour,).*Blue.*,/);
  await expect(streamed).toHaveCount(10);
  release();
  await streamed.last().scrollIntoViewIfNeeded();
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, 300);
  await expect(streamed).toHaveCount(20);
  await expect(app.button(/^Signal Fires,/)).toHaveCount(0);
});

test('a file and a Spotify song share one queue, and take turns', async ({ app, standIn }) => {
  await startLinked(app);
  await app.playSong('Harbor Lights');
  await search(app, 'signal fires');
  await app.button(/^More .*Signal Fires/).click();
  await app.button('Play next').click();
  await openPlayer(app);
  await seekTo(app, 124);
  await expectStreaming(standIn, 'Signal Fires');
  expect(await app.sounding()).toEqual([]);
  await expect(app.page.getByRole('link', { name: 'Listen on Spotify' })).toBeVisible();

  await app.button('Next').click();
  await app.expectSounding('.flac');
  expect(standIn.player.sounding()).toBeNull();
});

test('with no device it offers Open Spotify, and with several it asks', async ({
  app,
  standIn,
}) => {
  standIn.player.devices = [];
  await startLinked(app);
  await search(app, 'blue');
  await app.button(/^Blue Static,/).click();
  await app.button('Open Spotify').click();
  await expectStreaming(standIn, 'Blue Static');

  standIn.player.devices.push({ id: 'kitchen', name: 'Kitchen', type: 'Speaker' });
  await app.page.bringToFront();
  await openPlayer(app);
  await app.button('Player options').click();
  await app.button(/^Spotify device/).click();
  await app.page.getByRole('radio', { name: 'Kitchen' }).click();
  await expect.poll(() => standIn.player.state().device?.name).toBe('Kitchen');
});

test('Reconnect loses nothing; Disconnect keeps favorites and deletes the tokens', async ({
  app,
  standIn,
}) => {
  const tokens = () => app.page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  await startLinked(app);
  await search(app, 'signal fires');
  await app.button(/^More .*Signal Fires/).click();
  await app.button('Favorite').click();

  standIn.accounts.revoke();
  await search(app, 'cobalt');
  await signIn(app, 'Reconnect');
  await expect(app.button(/^Cobalt Blue,/)).toBeVisible();
  expect(await tokens()).toContain('refreshToken');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Token');

  await app.open('/settings');
  await app.button('Disconnect').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(app.button('Connect Spotify')).toBeVisible();
  expect(await tokens()).not.toContain('refreshToken');
  await tab(app, 'Library');
  await tab(app, 'Favorites');
  await expect(app.button(/^Signal Fires,/)).toBeVisible();
});

test('with no account linked, nothing goes to any other origin', async ({ app }) => {
  const origins = new Set();
  app.context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.startWith();
  await app.playSong('Harbor Lights');
  await tab(app, 'Search');
  await app.page.getByRole('searchbox').fill('blue');
  await expect(app.button(/^Blue Hour,/)).toBeVisible();
  await say(app, 'play zzqx');
  await expect(app.page.getByText('No match for zzqx')).toBeVisible();
  expect([...origins]).toEqual([app.url]);
});
