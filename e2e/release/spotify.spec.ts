import { SpotifyStandIn } from '../../tools/spotify-stand-in/standIn';
import { buildDirectory } from '../../tools/web/buildWeb';
import { serve } from '../../tools/web/serve';
import { BrowserApp } from '../support/browserApp';
import { expect, test } from '../support/test';

test('a release build cannot be pointed at the stand-in', async () => {
  const standIn = await new SpotifyStandIn().listen();
  const server = await serve(buildDirectory('release'), 0);
  const app = await new BrowserApp(server.url).launch();
  // The popup is only noted, never opened.
  await app.context.addInitScript(`
    globalThis.spotifyStandInOrigin = '${standIn.origin}';
    window.open = (url) => { globalThis.popupUrl = url; return null; };`);
  await app.startWith();
  await app.button('Settings').click();
  await app.button(/^Client ID/).click();
  await app.page.getByRole('textbox').fill('a'.repeat(32));
  await app.button('Save').click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.button('Connect Spotify').click();

  await expect
    .poll(() => app.page.evaluate('globalThis.popupUrl'))
    .toMatch(/^https:\/\/accounts\.spotify\.com\/authorize\?/);
  await app.dispose();
  await Promise.all([server.close(), standIn.close()]);
});
