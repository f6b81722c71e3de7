import { expect, test } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SpotifyStandIn } from '../../tools/spotify-stand-in/standIn';
import type { BrowserApp } from './browserApp';
import { startWithSilentMusic } from './silentMusic';
import { failToHear, hear, untilListening } from './speech';
import { importPlaylist, openPlayer, tab } from './steps';

/** Called once each place is on screen. */
type Visit = (place: string) => Promise<void>;
type Tour = (app: BrowserApp, visit: Visit) => Promise<void>;

const LONG = 'An Unreasonably Long Title That Goes On Past the Edge of Every Screen (Live)';
const ARABIC = 'أضواء الميناء في الليل حين تعود القوارب من البحر البعيد';
const HEBREW = 'שירים לנסיעה ארוכה';
const AWKWARD = [
  { path: 'odd/long.mp3', title: LONG, artist: LONG, album: LONG, genre: LONG, seconds: 600 },
  { path: 'odd/arabic.mp3', title: ARABIC, artist: 'فرقة النورس', seconds: 600 },
  { path: 'odd/japanese.mp3', title: '港の灯り', artist: 'かもめ楽団' },
  { path: 'odd/lane.mp3', title: 'Marigold Lane', artist: 'Tin Owls' },
  { path: 'odd/rain.mp3', title: 'Marigold Rain', artist: 'Velvet Comet' },
];

function guide(app: BrowserApp, visit: Visit) {
  const see = async (place: string, text: string | RegExp) => {
    await app.page.getByText(text).filter({ visible: true }).last().waitFor();
    await visit(place);
  };
  const close = async () => {
    await app.page.keyboard.press('Escape');
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  };
  const open = async (place: string, button: string | RegExp, text: string | RegExp) => {
    await app.button(button).first().click();
    await see(place, text);
  };
  const peek = async (...stop: Parameters<typeof open>) => {
    await open(...stop);
    await close();
  };
  return { see, open, peek, close };
}

const withNoMusic: Tour = async (app, visit) => {
  const { see, open } = guide(app, visit);
  await app.open();
  await see('onboarding', 'Your music, hands free');
  await open('onboarding voice', 'Not now', 'Say what you want to hear');
  await open('empty home', 'Not now', 'No music yet');
  await tab(app, 'Library');
  await see('empty songs', 'Rescan');
  await tab(app, 'Favorites');
  await see('empty favorites', 'No favorites yet');
  await tab(app, 'Playlists');
  await see('empty playlists', 'No playlists yet');
  await tab(app, 'Search');
  await see('empty search', 'Find anything in your music');
  for (const [place, address, text] of [
    ['empty player', '/player', 'Nothing is playing'],
    ['missing album', '/album/9', 'This is no longer in your library'],
    ['no folders', '/settings/excluded-folders', 'No folders yet'],
  ] as const) {
    await app.open(address);
    await see(place, text);
  }
  const first = app.page;
  app.page = await app.context.newPage();
  await app.open();
  await see('second tab', 'Already open in another tab');
  app.page = first;
};

const library: Tour = async (app, visit) => {
  const { see, open, peek } = guide(app, visit);
  await startWithSilentMusic(app, AWKWARD);
  await visit('first home');
  await app.playSong('Above the Pines');
  await visit('songs');
  await peek('song menu', /^More for An Unreas/, 'Go to artist');
  await peek('sort', /^Sort by/, 'Most played');
  await peek('letters', 'Jump to letter', 'Jump to letter');
  for (const [segment, item, kind] of [
    ['Albums', /^An Unreas/, /^Album ·/],
    ['Artists', /^Neon Orchard/, /^Artist ·/],
    ['Folders', /^odd/, /^Folder ·/],
  ] as const) {
    await tab(app, segment);
    await app.button(item).waitFor();
    await visit(segment);
    await open(`one of ${segment}`, item, kind);
    await app.button('Back').click();
  }

  await tab(app, 'Search');
  await see('genres', 'Folk');
  await open('genre', /^Folk,/, /^Genre ·/);
  await app.button('Back').click();
  await app.page.getByRole('searchbox').fill('an');
  await see('results', 'On this device');
  await app.page.getByRole('searchbox').fill('zzqx');
  await see('no results', /^Nothing matches/);
};

const playlists: Tour = async (app, visit) => {
  const { see, open, peek, close } = guide(app, visit);
  await startWithSilentMusic(app, AWKWARD);
  await tab(app, 'Library');
  await tab(app, 'Playlists');
  await app.button('New playlist').click();
  await open('refused name', 'Create', 'Enter a name.');
  await app.page.getByRole('textbox').fill(HEBREW);
  await app.button('Create').click();
  await open('empty playlist', /, 0 songs$/, 'No songs here yet');
  await app.button('Browse songs').click();
  for (const song of [/^More for Above/, /^More for Blue/, /^More for An Unreas/]) {
    await app.button(song).click();
    await app.button('Favorite').click();
    await app.button(song).click();
    await app.button('Add to playlist').click();
    if (song.source.includes('Blue')) await see('add to playlist', HEBREW);
    await app.button(new RegExp(`^${HEBREW},`)).click();
  }
  await tab(app, 'Favorites');
  await see('favorites', '3 songs');
  await tab(app, 'Playlists');
  await see('playlists', HEBREW);

  await importPlaylist(app, 'Drive', ['odd/long.mp3', 'Gone/Nowhere.mp3']);
  await see('import report', 'Line 2: not found');
  await close();

  await open('playlist', /, 3 songs$/, /^Playlist ·/);
  await open('playlist menu', 'Playlist options', 'Rename');
  await peek('rename', 'Rename', 'Rename playlist');
  await app.button('Playlist options').click();
  await peek('delete playlist', 'Delete playlist', 'Its songs stay in your library.');
};

const player: Tour = async (app, visit) => {
  const { see, open, peek, close } = guide(app, visit);
  await startWithSilentMusic(app, AWKWARD);
  await tab(app, 'Library');
  await app.button(/^An Unreas/).click();
  await openPlayer(app);
  await visit('long player');
  await peek('queue', 'Queue', 'Blue Hour');
  await open('player menu', 'Player options', 'Sleep timer');
  await peek('sleep timer', /^Sleep timer/, '90 minutes');
  await app.button('Player options').click();
  await peek('speed', /^Speed/, '1.75×');
  await app.button('Player options').click();
  await peek('no lyrics', 'Lyrics', /has no lyrics/);
  await app.button('Player options').click();
  await app.button('Hands-busy view').click();
  await app.page.waitForURL(/hands/);
  await visit('hands busy');

  await app.button('Voice').click();
  await hear(app.page, 'play harbor lights');
  await see('voice reply', '“play harbor lights”');
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.button('Back').click();
  await app.button('Player options').click();
  await peek('lyrics', 'Lyrics', /^A lantern swings/);
  await visit('player');
  await app.button('Close player').click();
  await tab(app, 'Search');
  await app.page.getByRole('searchbox').fill('النورس');
  await app.button(/^أضواء/).click();
  await openPlayer(app);
  await visit('right-to-left player');
  await app.button('Close player').click();
  await tab(app, 'Home');

  await app.button('Voice').click();
  await untilListening(app.page);
  await visit('listening');
  await failToHear(app.page, 'no-speech');
  await see('not heard', "Didn't catch that");
  await app.button('Try again').click();
  await hear(app.page, 'play marigold');
  await see('did you mean', 'Did you mean…');
  await open('typed command', 'Type', 'Speak');
  await open('commands', 'What can I say?', 'Type');
  await close();
  await see('home', 'Today');
};

const settings: Tour = async (app, visit) => {
  const { see, open, peek, close } = guide(app, visit);
  const standIn = await new SpotifyStandIn().listen();
  await app.context.addInitScript(`globalThis.spotifyStandInOrigin = '${standIn.origin}'`);
  await startWithSilentMusic(app, AWKWARD);
  await open('settings', 'Settings', 'Rescan');
  await open('excluded folders', /^Excluded folders/, 'Greenhouse');
  await app.button('Back').click();
  await peek('language', /^Language/, 'Deutsch');
  await peek('client id', /^Client ID/, 'Redirect URI');
  await peek('clear history', 'Clear play history', 'Clear play history?');
  await visit('end of settings');

  const popup = app.page.waitForEvent('popup');
  await app.button('Connect Spotify').click();
  await (await popup).getByRole('button', { name: 'Agree' }).click({ noWaitAfter: true });
  await see('connected', /^Connected/);
  await peek('disconnect', 'Disconnect', 'Disconnect Spotify?');
  await tab(app, 'Search');
  await app.page.getByRole('searchbox').fill('blue');
  await see('streaming results', 'Blue Static');
  await app.button(/^Blue Static,/).click();
  await app.button(/^Blue Static,.*Now playing$/).waitFor();
  await openPlayer(app);
  await visit('streaming player');
  await app.button('Player options').click();
  await open('devices', /^Spotify device/, 'Look again');
  await close();
  await app.page.goto('about:blank');
  await standIn.close();
};

/** Runs in the page. It overwrites the start of the database, which follows the pool's own header. */
async function damageDatabase() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    if (!(await (await handle.getFile()).slice(0, 512).text()).includes('music.db\0')) continue;
    const file = await handle.createWritable({ keepExistingData: true });
    await file.write({ type: 'write', position: 4096, data: 'x'.repeat(100) });
    await file.close();
  }
}

const mishaps: Tour = async (app, visit) => {
  const { see, open, peek, close } = guide(app, visit);
  await startWithSilentMusic(app, AWKWARD);
  await importPlaylist(app, 'Empty', []);
  await see('import refused', 'Nothing was imported');
  await close();
  await importPlaylist(app, 'Drive', ['odd/long.mp3']);
  await app.page.getByText(/^Playlist ·/).waitFor();

  const folder = test.info().outputPath('broken');
  mkdirSync(folder);
  writeFileSync(path.join(folder, `${LONG}.mp3`), '<html>');
  await app.addFiles(folder);
  await app.open('/settings');
  await peek('scan problems', /^Files with problems/, /holds no audio/);

  const download = app.page.waitForEvent('download');
  await app.button(/^Back up/).click();
  const backup = readFileSync(await (await download).path());
  const restore = async (buffer: Buffer) => {
    const chooser = app.page.waitForEvent('filechooser');
    await app.button(/^Restore from/).click();
    await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  };
  await restore(backup.subarray(0, 100));
  await see('restore refused', 'Nothing was restored');
  await close();

  await app.page.goto('/blank');
  // The file is the app's until its worker has ended.
  await expect(() => app.page.evaluate(damageDatabase)).toPass();
  await app.open('/settings');
  await see('damaged data', 'Your saved data is damaged');
  await open('repaired', 'Repair', 'Repair finished');
  await app.button('Continue').click();
  await see('start after repair', /holds no audio/);
  const toast = (await app.page.getByText(/holds no audio/).boundingBox())!;
  const button = (await app.button('Choose a music folder').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThan(button.y);
  await app.button('Not now').click();
  await app.page.getByText('Say what you want to hear').waitFor();
  await app.button('Not now').click();
  await app.button(/^Restore from/).waitFor();
  await restore(backup);
  await see('restored', 'Backup restored');
  await close();
  await tab(app, 'Library');
  await tab(app, 'Playlists');
  await app.button('Drive, 1 song').waitFor();
};

/** Between them they reach every page and every kind of sheet and dialog, with long and right-to-left names. */
export const TOURS = {
  'with no music': withNoMusic,
  library,
  playlists,
  player,
  settings,
  mishaps,
};
