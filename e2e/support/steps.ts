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
