import { speechModel } from './models/expo-speech';
import { heard, speak, startHeadless } from './support/headless';
import { PHONE_SONGS, putMusic } from './support/music';
import { phone } from './support/phone';
import { volume } from './support/volumeHardware';

async function start() {
  const app = await startHeadless();
  async function say(transcript: string) {
    void app.voice.listen({ origin: 'button' });
    await speak(transcript);
    return speechModel.said.at(-1);
  }
  return { app, say };
}

test('"this album" and "this artist" are those of the current song', async () => {
  const { app, say } = await start();
  expect(await say('play this album')).toBe('Nothing is playing');
  await say('play low water');
  expect(await say('play this album')).toBe('Playing the album Tides');
  expect([heard(), app.state().context!.type]).toEqual([['First Ferry'], 'album']);
  expect(await say('play more by this artist')).toBe('Playing The Paper Lanterns');
  expect(app.state().context!.type).toBe('artist');
});

test('"most played" goes by what was heard, and "recently added" by the latest scan', async () => {
  const { app, say } = await start();
  expect(await say('play my most played songs')).toBe('There are no songs there yet');
  for (const track of [5, 7, 7]) {
    await app.playTrack(track);
    await phone.advance(12_000);
  }
  await say('play my most played songs');
  await say('next song');
  expect(heard()).toEqual(['Seven Bridges']);

  putMusic(PHONE_SONGS.filter(({ title }) => title === 'Blue Hour'));
  await Promise.all([app.scanner.rescan(), phone.advance(2000)]);
  await say('play recently added');
  expect(app.state().track!.title).toBe('Blue Hour');
});

test.each([
  ['the paper lanterns low water', 'Low Water by The Paper Lanterns'],
  ['paper lanterns low water', 'Low Water by The Paper Lanterns'],
  ['paper lanterns tides', 'the album Tides'],
  ['tides the paper lanterns', 'the album Tides'],
])('an artist needs no "by": "play %s"', async (name, played) => {
  const { say } = await start();
  expect(await say(`play ${name}`)).toBe(`Playing ${played}`);
});

test('"shuffle" takes the album that shares a song’s name, and "play" the song', async () => {
  const { app, say } = await start();
  putMusic([
    { path: 'Moss/1.mp3', title: 'Moss Garden', album: 'Moss Garden', artist: 'Tin Owls' },
  ]);
  await Promise.all([app.scanner.rescan(), phone.advance(2000)]);
  expect(await say('shuffle moss garden')).toBe('Shuffling the album Moss Garden');
  expect(await say('play moss garden')).toBe('Playing Moss Garden by Tin Owls');
});

test('"add to the queue" goes to its end, and "next" after the current song', async () => {
  const { app, say } = await start();
  await app.playTrack(1);
  expect(await say('add low water to the queue')).toMatch(/^Added Low Water by .* to the queue$/);
  await say('play seven bridges next');
  const { entries } = await app.player.wholeQueue();
  const titleAt = async (at) => (await app.library.track(entries.at(at).trackId)).title;
  expect([heard(), await titleAt(1), await titleAt(-1)]).toEqual([
    ['First Ferry'],
    'Seven Bridges',
    'Low Water',
  ]);
});

test('even loudness is switched off, and "undo" puts it back', async () => {
  const { app, say } = await start();
  expect(await say('turn off even loudness')).toBe('Even loudness off');
  expect(app.settings.values.evenLoudness).toBe(false);
  await say('undo');
  expect(app.settings.values.evenLoudness).toBe(true);
});

test('a named level is set, and "undo" goes back', async () => {
  const { say } = await start();
  const before = volume.step;
  await say('set the volume to 80 percent');
  expect(volume.step / volume.maxStep).toBeCloseTo(0.8);
  await say('undo');
  expect(Math.round(volume.step)).toBe(before);
});

test('"undo" reaches back a minute, and no further', async () => {
  const { app, say } = await start();
  await app.playTrack(1);
  await say('play harbor lights');
  await phone.advance(60_000);
  expect(await say('undo')).toMatch(/^Nothing to undo/);
  expect(heard()).toEqual(['Harbor Lights']);
});
