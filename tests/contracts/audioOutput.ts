import type { Track } from '../../src/core/library/track';
import type { AudioOutput, OutputEvent } from '../../src/core/playback/audioOutput';

export interface OutputUnderTest {
  output: AudioOutput;
  /** Each lasts 32 s. */
  tracks: [Track, Track];
  unplayable: Track;
  pass(ms: number): Promise<unknown>;
  /** Lets as much time pass as the command needs. */
  finish(command: Promise<void>): Promise<void>;
  /** The titles that can be heard. */
  heard(): string[];
}

const FROM_START = { positionMs: 0, play: true };

export function audioOutputContract(create: () => Promise<OutputUnderTest>) {
  async function start() {
    const subject = await create();
    const events: OutputEvent[] = [];
    subject.output.subscribe((event) => events.push(event));
    const [first, second] = subject.tracks.map((track, at) => ({ entryId: at + 1, track }));
    return {
      ...subject,
      first,
      second,
      news: () => events.splice(0).filter(({ type }) => type !== 'progressed'),
      progress: () => events.filter((event) => event.type === 'progressed'),
      async run(command: Promise<void>, thenMs = 2000) {
        await subject.finish(command);
        await subject.pass(thenMs);
      },
    };
  }
  const playing = (is: boolean) => ({ type: 'playingChanged', playing: is });

  test('plays from the position given, and reports no other', async () => {
    const { output, first, run, heard, news, progress } = await start();
    await run(output.load(first, { positionMs: 10_000, play: true }), 4000);
    expect(heard()).toEqual([first.track.title]);
    expect(progress().length).toBeGreaterThanOrEqual(3);
    for (const { entryId, positionMs, durationMs } of progress()) {
      expect([entryId, Math.round(durationMs! / 1000)]).toEqual([1, 32]);
      expect(Math.abs(positionMs - 12_000)).toBeLessThanOrEqual(2500);
    }
    expect(news()).toEqual([playing(true)]);
  });

  test('loaded without playing, it is silent until told', async () => {
    const { output, first, run, heard } = await start();
    await run(output.load(first, { positionMs: 0, play: false }));
    expect(heard()).toEqual([]);
    await run(output.play());
    expect(heard()).toEqual([first.track.title]);
  });

  test('pauses, seeks while paused, and goes on from there', async () => {
    const { output, first, run, heard, news, progress } = await start();
    await run(output.load(first, FROM_START));
    await run(output.pause());
    expect([heard(), news()]).toEqual([[], [playing(true), playing(false)]]);
    await run(output.seek(20_000));
    expect(heard()).toEqual([]);
    await run(output.play());
    expect(Math.abs(progress().at(-1)!.positionMs - 21_500)).toBeLessThanOrEqual(1500);
    expect(news()).toEqual([playing(true)]);
  });

  test('says once that an item has ended, and then is silent', async () => {
    const { output, first, run, heard, news } = await start();
    await run(output.load(first, { positionMs: 25_000, play: true }), 15_000);
    expect(news().filter(({ type }) => type === 'ended')).toEqual([{ type: 'ended', entryId: 1 }]);
    expect(heard()).toEqual([]);
  });

  test('a later load overtakes an earlier one, and reports its own start', async () => {
    const { output, first, second, run, heard, news, progress } = await start();
    await run(output.load(second, FROM_START));
    news();
    void output.load(first, FROM_START);
    await run(output.load(second, FROM_START), 4000);
    expect(heard()).toEqual([second.track.title]);
    expect(new Set(progress().map(({ entryId }) => entryId))).toEqual(new Set([2]));
    expect(news()).toEqual([playing(true)]);
  });

  test.each(['pause', 'stop'] as const)('a %s overtakes a load', async (command) => {
    const { output, first, run, heard } = await start();
    void output.load(first, FROM_START);
    await run(output[command](), 6000);
    expect(heard()).toEqual([]);
  });

  test('is silent by the time that stop resolves', async () => {
    const { output, first, run, finish, heard } = await start();
    await run(output.load(first, FROM_START));
    await finish(output.stop());
    expect(heard()).toEqual([]);
  });

  test('a failure is an event, and the next item plays', async () => {
    const { output, first, unplayable, run, heard, news } = await start();
    await run(output.load({ entryId: 9, track: unplayable }, FROM_START), 12_000);
    expect(news().at(-1)).toMatchObject({ type: 'failed', entryId: 9 });
    await run(output.load(first, FROM_START));
    expect(heard()).toEqual([first.track.title]);
  });
}
