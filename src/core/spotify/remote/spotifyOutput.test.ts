import { song } from '../../../../tools/spotify-stand-in/catalogue';
import { ENDINGS } from '../../../../tools/spotify-stand-in/player';
import { PAUSE, PLAY, SEEK, startSpotify, STATE } from '../testing/testSpotify';

const FIRST = song('First Light', { durationMs: 60_000 });
const SECOND = song('Second Wind', { durationMs: 60_000 });
const PLAYING = { type: 'playingChanged', playing: true };
const PAUSED = { type: 'playingChanged', playing: false };
const ENDED = { type: 'ended', entryId: 1 };

describe('starting', () => {
  test('counts as playing only once Spotify shows the track', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    world.standIn.player.startLagMs = 3500;
    await world.load(SECOND, { positionMs: 20_000.4 });
    await world.pass(3000);
    expect(world.events()).toEqual([]);

    await world.pass(3000);
    expect(world.events()).toEqual([PLAYING]);
    expect(world.standIn.seen(PLAY)).toHaveLength(2);
    expect(world.standIn.player.state().positionMs).toBeCloseTo(world.positionMs()!, -3.4);
    expect(world.positionMs()).toBeGreaterThan(20_000);
  });

  test('takes an empty 204 as well as a meaningless body', async () => {
    const world = await startSpotify();
    world.standIn.playerApi.accepted = { status: 204 };
    await world.play(FIRST);
    expect(world.standIn.player.sounding()).toBe('First Light');
  });

  test('sends a play that never started once more', async () => {
    const world = await startSpotify();
    world.standIn.player.playsToIgnore = 1;
    await world.load(FIRST);
    await world.pass(12_000);
    expect(world.events()).toEqual([PLAYING]);
    expect(world.standIn.seen(PLAY)).toHaveLength(2);
  });

  test('tries again a second after a 502', async () => {
    const world = await startSpotify();
    world.standIn.script(PLAY, 'badGateway');
    await world.play(FIRST);
    const [failed, retried] = world.standIn.seen(PLAY);
    expect(retried!.at - failed!.at).toBeGreaterThanOrEqual(1000);
  });

  test('follows a relinked track to its end', async () => {
    const world = await startSpotify();
    world.standIn.player.relinks = true;
    await world.play(FIRST);
    await world.pass(57_000);
    expect(world.events()).toEqual([]);
    await world.pass(3000);
    expect(world.events()).toEqual([ENDED]);
  });

  test("turns Spotify's own repeat off", async () => {
    const world = await startSpotify();
    world.standIn.player.repeat = 'track';
    await world.play(FIRST);
    expect(world.standIn.player.repeat).toBe('off');
  });

  test('loading without playing sends nothing', async () => {
    const world = await startSpotify();
    await world.load(FIRST, { play: false, positionMs: 30_000 });
    await world.pass(30_000);
    await world.finish(world.spotify.output.stop());
    expect(world.standIn.requests).toEqual([]);
  });

  test('of many quick skips, the last one plays', async () => {
    const world = await startSpotify();
    for (const entryId of [1, 2, 3, 4]) await world.load(song(`Skip ${entryId}`), { entryId });
    await world.pass(3000);
    expect(world.standIn.player.sounding()).toBe('Skip 4');
    expect(world.events()).toEqual([PLAYING]);
  });
});

describe('endings', () => {
  test.each(ENDINGS)('%s is noticed within a second, and leaves silence', async (ending) => {
    const world = await startSpotify();
    world.standIn.player.ending = ending;
    await world.play(FIRST);
    await world.pass(58_000);
    expect(world.events()).toEqual([]);

    await world.pass(1400);
    expect(world.events()).toEqual([ENDED]);
    expect(world.standIn.player.sounding()).toBeNull();
    await world.finish(world.spotify.output.stop());
    await world.pass(60_000);
    expect(world.told).toEqual([]);
    expect(world.standIn.seen(STATE).length).toBeLessThanOrEqual(8);
  });

  test('a track that starts over has ended', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    world.standIn.player.repeat = 'track';
    await world.pass(60_000);
    expect(world.events()).toEqual([ENDED]);
  });

  test('a track stuck at its end is not mistaken for its own replay', async () => {
    const world = await startSpotify();
    world.standIn.player.ending = 'stuckPlaying';
    await world.play(FIRST);
    await world.pass(60_000);
    world.standIn.player.setPlaying(true);
    world.standIn.player.startLagMs = 2500;
    await world.load(FIRST);
    await world.pass(5000);
    expect(world.positionMs()).toBeLessThan(5000);
    expect(world.events()).toEqual([ENDED, PLAYING]);
  });

  test.each(['badGateway', 'malformed'] as const)(
    'a failed read (%s) is no ending',
    async (name) => {
      const world = await startSpotify();
      await world.play(FIRST, 50_000);
      world.standIn.script(STATE, name, 4);
      await world.pass(16_000);
      expect(world.events()).toEqual([]);
      await world.pass(6000);
      expect(world.events()).toEqual([ENDED]);
    },
  );

  test('with no network past the end, the queue is told of a failure, once', async () => {
    const world = await startSpotify();
    await world.play(FIRST, 50_000);
    world.standIn.offline = true;
    await world.pass(45_000);
    await world.finish(world.spotify.output.stop());
    expect(world.events()).toMatchObject([{ type: 'failed', failure: { cause: 'offline' } }]);
    expect(world.told).toHaveLength(1);
  });

  test('an app that slept through the end starts nothing when it wakes', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    const wakeUp = world.clock.now() + 3_600_000;
    jest.spyOn(world.clock, 'now').mockReturnValue(wakeUp);
    world.setVisible(true);
    await world.pass(200);
    expect(world.events()).toEqual([{ type: 'released' }]);
  });
});

describe('the listener, in Spotify itself', () => {
  test.each([
    ['another track', song('Their Own Pick')],
    ['something that is no track', null],
  ])('plays %s: we let go and never pause it', async (_, picked) => {
    const world = await startSpotify();
    await world.play(FIRST);
    world.standIn.player.takeOver(picked);
    await world.pass(20_000);
    expect(world.events()).toEqual([{ type: 'released' }]);

    world.standIn.requests = [];
    await world.finish(world.spotify.output.stop());
    await world.pass(120_000);
    expect(world.standIn.requests).toEqual([]);
  });

  test('pauses and resumes: we follow', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    world.standIn.player.setPlaying(false);
    await world.pass(90_000);
    expect(world.events()).toEqual([PAUSED]);
    expect(world.positionMs()).toBeLessThan(2000);

    world.standIn.player.setPlaying(true);
    await world.pass(60_000);
    expect(world.events()).toEqual([PAUSED, PLAYING, ENDED]);
  });

  test('seeks back just before the end: the track is not cut off', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    await world.pass(56_000);
    world.standIn.player.seek(30_000);
    await world.pass(25_000);
    expect(world.events()).toEqual([]);
    await world.pass(6000);
    expect(world.events()).toEqual([ENDED]);
  });

  test('moves to another device: we pause that one', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    const speaker = { id: 'speaker-1', name: 'Kitchen', type: 'Speaker' };
    world.standIn.player.devices.push(speaker);
    world.standIn.player.transferTo(speaker);
    await world.pass(20_000);
    await world.finish(world.spotify.output.pause());
    expect(world.standIn.seen(PAUSE)[0]!.query.get('device_id')).toBe('speaker-1');
  });
});

describe('pause, resume, seek and stop', () => {
  test('resumes where it paused, even if Spotify has played something else since', async () => {
    const world = await startSpotify();
    await world.play(FIRST, 30_000);
    await world.finish(world.spotify.output.pause());
    expect(world.standIn.player.sounding()).toBeNull();

    await world.pass(6 * 60_000);
    world.standIn.requests = [];
    world.standIn.player.takeOver(SECOND);
    await world.pass(30_000);
    expect(world.standIn.requests).toEqual([]);

    await world.spotify.output.play();
    await world.pass(1000);
    expect(world.standIn.player.sounding()).toBe('First Light');
    expect(world.positionMs()).toBeCloseTo(32_000, -3.3);
    expect(world.events()).toEqual([PAUSED, PLAYING]);
  });

  test('seeks, but never so far that Spotify skips', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    await world.finish(world.spotify.output.seek(40_000.5));
    expect(world.standIn.player.state().positionMs).toBeCloseTo(40_000, -2.5);
    await world.finish(world.spotify.output.seek(90_000));
    expect(world.standIn.player.sounding()).toBe('First Light');
    await world.pass(3000);
    expect(world.events()).toEqual([ENDED]);
  });

  test('a seek while paused is sent with the next play', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    await world.finish(world.spotify.output.pause());
    await world.spotify.output.seek(45_000);
    await world.pass(25_000);
    await world.spotify.output.play();
    await world.pass(1000);
    expect(world.standIn.seen(SEEK)).toEqual([]);
    expect(world.standIn.player.state().positionMs).toBeCloseTo(45_500, -3);
  });

  test('pausing what is already paused is no error', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    world.standIn.player.setPlaying(false);
    await world.finish(world.spotify.output.pause());
    expect(world.told).toEqual([]);
  });

  test('a refused pause is told, and the track shows as playing again', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    world.standIn.script(PAUSE, 'restrictionViolated');
    await world.finish(world.spotify.output.pause());
    await world.pass(200);
    expect(world.told).toMatchObject([{ kind: 'spotifyCommandFailed' }]);
    expect(world.events()).toEqual([PAUSED, PLAYING]);
  });

  test('a stop that overtakes a slow start still ends in silence', async () => {
    const world = await startSpotify();
    world.standIn.player.startLagMs = 2500;
    await world.load(FIRST);
    await world.finish(world.spotify.output.stop());
    for (let tenth = 0; tenth < 50; tenth++) {
      expect(world.standIn.player.sounding()).toBeNull();
      await world.pass(100);
    }
    expect(world.events()).toEqual([]);
  });

  test('stop silences a paused track that a headset button has resumed unseen', async () => {
    const world = await startSpotify();
    await world.play(FIRST);
    await world.finish(world.spotify.output.pause());
    world.standIn.player.setPlaying(true);
    await world.finish(world.spotify.output.stop());
    expect(world.standIn.player.sounding()).toBeNull();
  });
});

test.each([90, 210])('an hour of %i s tracks makes at most 400 requests', async (seconds) => {
  const world = await startSpotify();
  world.standIn.player.startLagMs = 1200;
  const track = await world.trackOf(song('On and On', { durationMs: seconds * 1000 }));
  let entryId = 0;
  const playNext = () =>
    world.spotify.output.load({ entryId: ++entryId, track }, { positionMs: 0, play: true });
  world.spotify.output.subscribe(({ type }) => type === 'ended' && playNext());
  await playNext();
  await world.pass(3_600_000);

  expect(entryId).toBeGreaterThanOrEqual(Math.floor(3600 / (seconds + 2)));
  expect(world.told).toEqual([]);
  expect(world.standIn.requests.length).toBeLessThanOrEqual(400);
});
