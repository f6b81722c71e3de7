import type { BrowserApp } from './browserApp';
import { hear } from './speech';

export const tab = (app: BrowserApp, name: string) => app.page.getByRole('tab', { name }).click();

export async function openPlayer(app: BrowserApp) {
  await app.button(/^Open player/).click();
  await app.page.getByRole('slider', { name: 'Seek' }).waitFor();
}

export async function playFromAlbum(app: BrowserApp, album: string, title: string) {
  await tab(app, 'Library');
  await tab(app, 'Albums');
  await app.button(new RegExp(`^${album},`)).click();
  await app.button(new RegExp(`^${title},`)).click();
}

/** Presses the Player's seek bar at the place of `seconds` in the song that is sounding. */
export async function seekTo(app: BrowserApp, seconds: number) {
  const [{ duration }] = await app.sounding();
  const bar = app.page.getByRole('slider', { name: 'Seek' });
  const { width, height } = (await bar.boundingBox())!;
  await bar.click({ position: { x: (width * seconds) / duration, y: height / 2 } });
}

/** One spoken exchange, from the microphone button on. */
export async function say(app: BrowserApp, ...transcripts: string[]) {
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.button('Voice').click();
  await hear(app.page, ...transcripts);
}

export const secondsOf = async (app: BrowserApp) => (await app.sounding())[0]?.seconds;

/** The titles in the playlist or queue that is open, from the top. */
export const songOrder = (app: BrowserApp) =>
  app
    .button(/^Move (?!up$|down$)/)
    .evaluateAll((grips) => grips.map((grip) => grip.ariaLabel!.slice(5)));

/** Imports `lines` as the M3U playlist `name`. */
export async function importPlaylist(app: BrowserApp, name: string, lines: string[]) {
  await tab(app, 'Library');
  await tab(app, 'Playlists');
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Import M3U').click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await chooser).setFiles({ name: `${name}.m3u`, mimeType: 'audio/x-mpegurl', buffer });
}
