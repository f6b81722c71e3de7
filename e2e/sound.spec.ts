import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeFlac } from '../tools/sample-music/flac.mjs';
import { SAMPLE_RATE } from '../tools/sample-music/tune.mjs';
import type { BrowserApp } from './support/browserApp';
import { canRecord, FRAME_MS, Loudspeaker, type Frame } from './support/loudspeaker';
import { openPlayer, playFromAlbum, say, seekTo, tab } from './support/steps';
import { test as base, expect } from './support/test';

const AMPLITUDE = 0.5;
const ALBUM_GAIN_DB = -3;
/** Each song is one steady tone, so the recording tells which is playing and how loud. */
const TONES = [
  { title: 'Loud Master', hertz: 500, gainDb: -12 },
  { title: 'Fair Master', hertz: 1000, gainDb: -6 },
  { title: 'Quiet Master', hertz: 1500, gainDb: 9 },
  { title: 'Last Master', hertz: 2000, gainDb: 0 },
];

const test = base.extend<{ speaker: Loudspeaker }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the parameter's pattern.
  speaker: async ({}, provide) => {
    const speaker = await new Loudspeaker().start();
    await provide(speaker);
    speaker.stop();
  },
  browserOptions: ({ speaker }, provide) => provide(speaker.browserOptions),
});

test.skip(!canRecord && !process.env.CI, 'Recording needs PulseAudio and its `parec`.');

test.beforeEach(async ({ app }, info) => {
  const folder = info.outputPath('tones');
  mkdirSync(folder, { recursive: true });
  TONES.forEach(({ title, hertz, gainDb }, at) => {
    const samples = Float32Array.from(
      { length: 60 * SAMPLE_RATE },
      (_, n) => AMPLITUDE * Math.sin((2 * Math.PI * hertz * n) / SAMPLE_RATE),
    );
    const tags = {
      ...{ TITLE: title, ARTIST: 'Test Tones', ALBUM: 'Sines', TRACKNUMBER: at + 1 },
      REPLAYGAIN_TRACK_GAIN: `${gainDb} dB`,
      REPLAYGAIN_ALBUM_GAIN: `${ALBUM_GAIN_DB} dB`,
    };
    writeFileSync(path.join(folder, `${title}.flac`), encodeFlac(samples, tags, null));
  });
  await app.startWith(folder);
});

const decibels = ({ amplitude }: Frame) => 20 * Math.log10(amplitude / AMPLITUDE);
const isSilent = (frame: Frame) => decibels(frame) < -60;

/** To the nearest half decibel. */
const expectTone = (speaker: Loudspeaker, hertz: number, gainDb: number) =>
  expect
    .poll(() => [speaker.now.hertz, Math.round(2 * decibels(speaker.now)) / 2 + 0])
    .toEqual([hertz, gainDb]);

async function choose(app: BrowserApp, option: RegExp, value: string) {
  await app.button('Player options').click();
  await app.button(option).click();
  await app.page.getByRole('dialog').getByText(value, { exact: true }).click();
}

/** It falls steadily from the song's own level to silence, over about five seconds. */
async function expectFade(speaker: Loudspeaker, from: number) {
  await expect.poll(() => isSilent(speaker.now), { timeout: 30_000 }).toBe(true);
  const levels = speaker.frames.slice(from).map(decibels);
  const [start, ...passed] = [1, 6, 12, 24].map((drop) =>
    levels.findLastIndex((level) => level > ALBUM_GAIN_DB - drop),
  );
  const seconds = passed.map((frame) => ((frame - start) * FRAME_MS) / 1000);
  // A squared five-second ramp passes these levels 1.2, 2.2 and 3.5 s after the first.
  [1.2, 2.2, 3.5].forEach((due, at) => expect(Math.abs(seconds[at] - due)).toBeLessThan(0.9));
}

test('even loudness goes by track, by album in an album, and never boosts into clipping', async ({
  app,
  speaker,
}) => {
  for (const { title, hertz, gainDb } of TONES.slice(0, 3)) {
    await app.playSong(title);
    await expectTone(speaker, hertz, Math.min(gainDb, 0));
  }
  await playFromAlbum(app, 'Sines', 'Loud Master');
  await expectTone(speaker, 500, ALBUM_GAIN_DB);
  await app.button('Next').click();
  await expectTone(speaker, 1000, ALBUM_GAIN_DB);

  await tab(app, 'Home');
  await app.button('Settings').click();
  await app.page.getByRole('switch', { name: /^Even loudness/ }).click();
  await expectTone(speaker, 1000, 0);
});

test('ducking comes on top of even loudness, and is undone', async ({ app, speaker }) => {
  await app.playSong('Fair Master');
  await app.button('Voice').click();
  await expectTone(speaker, 1000, -6 - 14);
  await app.page.keyboard.press('Escape');
  await expectTone(speaker, 1000, -6);
});

test('"stop in twenty minutes" fades out and pauses, and Play is at full level again', async ({
  app,
  speaker,
}) => {
  await playFromAlbum(app, 'Sines', 'Loud Master');
  const earliestEnd = Date.now() + 20 * 60_000;
  await say(app, 'stop in twenty minutes');
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await expectTone(speaker, 500, ALBUM_GAIN_DB);

  const from = speaker.frames.length;
  await app.page.evaluate((endsAt) => {
    const now = Date.now;
    const skipped = endsAt - 8000 - now();
    Date.now = () => now() + skipped;
  }, earliestEnd);
  await expectFade(speaker, from);
  await app.expectSilence();
  await app.button('Play').click();
  await expectTone(speaker, 500, ALBUM_GAIN_DB);
});

test('a timer for the end of the song fades out and waits at the next', async ({
  app,
  speaker,
}) => {
  await playFromAlbum(app, 'Sines', 'Loud Master');
  await openPlayer(app);
  await choose(app, /^Sleep timer/, 'End of this song');
  await expectTone(speaker, 500, ALBUM_GAIN_DB);
  const from = speaker.frames.length;
  await seekTo(app, 52);
  await expectFade(speaker, from);

  await app.button('Play').click();
  await expectTone(speaker, 1000, ALBUM_GAIN_DB);
});

test('at double speed the pitch is kept, in the next song too', async ({ app, speaker }) => {
  await playFromAlbum(app, 'Sines', 'Loud Master');
  await openPlayer(app);
  await choose(app, /^Speed/, '2×');
  await seekTo(app, 58);
  await expectTone(speaker, 1000, ALBUM_GAIN_DB);
  expect(await app.sounding()).toMatchObject([{ file: 'Fair Master.flac', rate: 2 }]);
});

test('one song follows another with hardly a gap', async ({ app, speaker }) => {
  await playFromAlbum(app, 'Sines', 'Loud Master');
  await openPlayer(app);
  // The level counts too, because a nearly silent frame can read as any pitch.
  const isFullOf = (tone) => (frame) =>
    frame.hertz === tone.hertz && decibels(frame) > ALBUM_GAIN_DB - 1;
  const gapsMs = [];
  for (const [at, next] of TONES.slice(1).entries()) {
    await expectTone(speaker, TONES[at].hertz, ALBUM_GAIN_DB);
    await seekTo(app, 58);
    await expectTone(speaker, next.hertz, ALBUM_GAIN_DB);
    const lastOf = speaker.frames.findLastIndex(isFullOf(TONES[at]));
    const firstOfNext = speaker.frames.slice(lastOf + 1).findIndex(isFullOf(next));
    expect(Math.min(lastOf, firstOfNext)).not.toBe(-1);
    gapsMs.push(firstOfNext * FRAME_MS);
  }
  console.log(`Gaps between songs, in ms: ${gapsMs.join(', ')}`);
  // The shortest, since a busy machine can only lengthen them.
  expect(Math.min(...gapsMs)).toBeLessThan(250);
});
