import { buildWeb } from '../../tools/web/buildWeb';
import { serve } from '../../tools/web/serve';
import { BrowserApp } from '../support/browserApp';
import globalSetup from '../support/globalSetup';
import { openPlayer, playFromAlbum, say, seekTo, tab } from '../support/steps';

/** Retakes the picture that the README shows. */
async function retake() {
  await globalSetup();
  const server = await serve(await buildWeb('standIn'), 0);
  const app = await new BrowserApp(server.url).launch();
  const take = async () => {
    await app.page.mouse.move(0, 0);
    await app.page.waitForTimeout(600);
    return `<img src="data:image/png;base64,${(await app.page.screenshot()).toString('base64')}">`;
  };

  await app.startWith();
  // Each has to be heard for 10 s before it is in Recently Played.
  for (const title of ['Kettle On', 'Canción del Faro', 'Blue Hour']) {
    await app.playSong(title);
    await tab(app, 'Home');
    await app.button(new RegExp(`^${title}`)).waitFor();
  }
  await playFromAlbum(app, 'Tides', 'Harbor Lights');
  await app.expectSounding('Harbor Lights');
  await app.button('Undo').waitFor({ state: 'detached' });
  await openPlayer(app);
  await seekTo(app, 48);
  await app.page.emulateMedia({ colorScheme: 'dark' });
  const player = await take();
  await app.page.emulateMedia({ colorScheme: 'light' });
  await app.button('Close player').click();
  await tab(app, 'Library');
  // Another list in between puts Albums back at its top.
  await tab(app, 'Artists');
  await tab(app, 'Albums');
  const albums = await take();
  await tab(app, 'Home');
  await app.button(/^Harbor Lights/).waitFor();
  const home = await take();
  await say(app, "what's playing");
  const voice = await take();

  const sheet = await app.context.newPage();
  await sheet.setViewportSize({ width: 1640, height: 876 });
  await sheet.setContent(
    `<body style="margin:16px;display:flex;gap:16px;background:#d9d0c1">${home}${albums}${player}${voice}`,
  );
  await sheet.screenshot({ path: 'docs/images/overview.png' });
  await app.dispose();
  await server.close();
}

void retake();
