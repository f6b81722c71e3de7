import { SpotifyStandIn } from '../tools/spotify-stand-in/standIn';
import { say, tab } from './support/steps';
import { expect, expectAccessible, test } from './support/test';

test.use({ expectedConsole: /net::ERR_/ });

test('acceptance 11: one search fills both sections, and survives going offline', async ({
  app,
}) => {
  const standIn = await new SpotifyStandIn().listen();
  await app.context.addInitScript(`globalThis.spotifyStandInOrigin = '${standIn.origin}'`);
  await app.startWith();
  await app.button('Settings').click();
  const popup = app.page.waitForEvent('popup');
  await app.button('Connect Spotify').click();
  await (await popup).getByRole('button', { name: 'Agree' }).click({ noWaitAfter: true });
  await expect(app.page.getByText(/^Connected/)).toBeVisible();
  await expectAccessible(app.page);

  await tab(app, 'Search');
  await app.page.getByRole('searchbox').fill('blue');
  await expect(app.button(/^Blue Hour,/)).toBeVisible();
  await app.button(/^Blue Static,/).click();
  await expect.poll(() => standIn.seen('PUT /v1/me/player/play').length).toBeGreaterThan(0);

  standIn.offline = true;
  await app.page.getByRole('searchbox').fill('blue hour');
  await expect(app.button('Streaming unavailable – retry')).toBeVisible();
  await expect(app.button(/^Blue Hour,/)).toBeVisible();
  await standIn.close();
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
