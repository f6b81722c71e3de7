import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { crc32, deflateSync } from 'node:zlib';
import { SAMPLE_SONGS, writeSongs, type SampleSong } from '../tools/sample-music/index.mjs';
import { removeFromMusicFolder } from './support/musicFolder';
import { expect, expectAccessible, test } from './support/test';

const asMp3 = (song: SampleSong) => ({ ...song, path: song.path.replace(/flac$/, 'mp3') });
const onAlbums = (...albums: string[]) =>
  SAMPLE_SONGS.filter(({ album }) => albums.includes(album ?? '')).map(asMp3);

function folderOf(name: string, songs: SampleSong[]): string {
  const folder = test.info().outputPath(name);
  mkdirSync(folder, { recursive: true });
  writeSongs(folder, songs);
  return folder;
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const songRows = (page: Page) => button(page, /^More for /);
const song = (page: Page, title: string) => button(page, new RegExp(`^${title},`));
const segment = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const rescan = (page: Page) => button(page, 'Rescan library').click();

test.use({ browserOptions: { viewport: { width: 390, height: 1200 } } });

test('acceptance 2: of 12 files, the 11 of 30 s or more are listed and grouped', async ({
  app,
}) => {
  const short = { path: 'Sound Check.mp3', title: 'Sound Check', artist: 'Roadie', seconds: 20 };
  await app.startWith(folderOf('music', [...onAlbums('Tides', 'Night Bus'), short]));
  await app.open('/library');
  const { page } = app;

  await expect(songRows(page)).toHaveCount(11);
  await expect(song(page, 'Sound Check')).toHaveCount(0);
  await segment(page, 'Artists');
  await expect(button(page, /^Neon Orchard.*3 songs/)).toBeVisible();
  await expect(button(page, /^The Paper Lanterns.*8 songs/)).toBeVisible();
  await expect(button(page, /^Roadie/)).toHaveCount(0);
  await segment(page, 'Albums');
  await expect(button(page, /^(Tides|Night Bus),/)).toHaveCount(2);
  await button(page, /^Tides,/).click();
  await expect(songRows(page)).toHaveCount(8);
  await song(page, 'Harbor Lights').click();
  await app.expectSounding('Harbor Lights');
});

test('a folder that is removed and put back brings its favorites with it', async ({ app }) => {
  const card = folderOf('card', onAlbums('Night Bus'));
  await app.addFiles(card, 'Card');
  await app.startWith(folderOf('music', onAlbums('Small Hours')));
  await app.open('/library');
  const { page } = app;
  await button(page, 'More for Terminus').click();
  await button(page, /^Favorite$/).click();
  await segment(page, 'Favorites');
  await expect(song(page, 'Terminus')).toBeVisible();

  await removeFromMusicFolder(page, 'Card');
  await rescan(page);
  await expect(page.getByText('3 songs removed')).toBeVisible();
  await expect(song(page, 'Terminus')).toHaveCount(0);

  await app.addFiles(card, 'Card under another name');
  await rescan(page);
  await song(page, 'Terminus').click();
  await app.expectSounding('Terminus');
});

/** Runs in the page: one file is never opened by its worker, which holds a scan in its middle. */
function stallOneFile() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, transfer) {
    if (message.argumentList?.[0]?.value !== 'Slow.mp3') postMessage.call(this, message, transfer);
  };
}

test('closing the page in mid-scan marks nothing missing, and the next scan finishes', async ({
  app,
}) => {
  await app.startWith(folderOf('music', onAlbums('Night Bus', 'Small Hours')));
  await app.open('/library');
  await expect(songRows(app.page)).toHaveCount(5);
  await app.page.evaluate(stallOneFile);
  await app.addFiles(folderOf('more', [{ path: 'Slow.mp3', seconds: 45 }]));
  await removeFromMusicFolder(app.page, 'Neon Orchard');
  await rescan(app.page);
  await expect(app.page.getByRole('progressbar', { name: 'Scanning' })).toBeVisible();

  await app.context.close();
  await app.launch();
  await app.page.addInitScript(stallOneFile);
  await app.open('/library');
  await expect(app.page.getByRole('progressbar', { name: 'Scanning' })).toBeVisible();
  await expect(songRows(app.page)).toHaveCount(5);
  await song(app.page, 'Kettle On').click();
  await app.expectSounding('Kettle On');

  await app.restart('/library');
  await expect(app.page.getByText('3 songs removed')).toBeVisible();
  await expect(songRows(app.page)).toHaveCount(3);
});

/** A black picture, larger than any screen needs. */
function largeCover(): Buffer {
  const chunk = (type: string, data: Buffer) => {
    const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
    bytes.writeUInt32BE(data.length);
    bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
    return bytes;
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.from('000007d0000007d00800000000', 'hex')),
    chunk('IDAT', deflateSync(Buffer.alloc(2001 * 2000))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test('an untidy folder: odd names play, and what is wrong or left out is shown', async ({
  app,
}) => {
  const folder = folderOf('music', [
    { path: '100% #1/x%20y.mp3', title: 'Odd Name', album: 'Large', cover: largeCover() },
    { path: 'Ringtones/Ring.mp3' },
    { path: `${'in/'.repeat(33)}Deep.mp3` },
  ]);
  writeFileSync(path.join(folder, 'Download.mp3'), '<html>');
  await app.startWith(folder);
  await app.open('/library');
  const { page } = app;

  await expect(songRows(page)).toHaveCount(1);
  await expect(song(page, 'Odd Name').locator('img')).toHaveJSProperty('naturalWidth', 1000);
  await song(page, 'Odd Name').click();
  await app.expectSounding('x%20y');

  await app.open('/settings');
  await button(page, 'Files with problems, 2').click();
  await expect(page.getByText('“Download.mp3” holds no audio')).toBeVisible();
  await expect(page.getByText('lies more than 32 folders deep')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await button(page, 'Excluded folders, 1').click();
  const ringtones = page.getByRole('switch', { name: 'Ringtones' });
  await expect(ringtones).toBeChecked();
  await expectAccessible(page);
  await ringtones.click();
  await expect(ringtones).toContainText('1 song');
  await page.getByRole('switch', { name: '100% #1' }).click();
  await expect(page.getByRole('switch', { name: '100% #1' })).toBeChecked();
  await app.open('/library');
  await expect(song(page, 'Ring')).toBeVisible();
  await expect(songRows(page)).toHaveCount(1);
});

test('a browser without folder handles keeps the picked files across a restart', async ({
  app,
}) => {
  await app.startWith(folderOf('music', onAlbums('Small Hours')));
  await app.page.addInitScript(() => {
    Reflect.deleteProperty(window, 'showOpenFilePicker');
    Object.assign(window, { showDirectoryPicker: undefined });
  });
  await app.open('/settings');
  const chooser = app.page.waitForEvent('filechooser');
  await button(app.page, /^Music folder/).click();
  await (await chooser).setFiles(folderOf('Picked', onAlbums('Night Bus')));
  await expect(button(app.page, 'Music folder, Picked')).toBeVisible();
  // Quitting in mid-scan is another test's subject.
  await app.button('Back').click();
  await segment(app.page, 'Library');
  await expect(song(app.page, 'Blue Hour')).toBeVisible();
  await expect(app.page.locator('[aria-busy=true]')).toHaveCount(0);

  await app.restart('/library');
  await song(app.page, 'Blue Hour').click();
  await app.expectSounding('Blue Hour');
});
