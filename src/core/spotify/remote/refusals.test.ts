import { song } from '../../../../tools/spotify-stand-in/catalogue';
import { apiError } from '../../../../tools/spotify-stand-in/replies';
import { PLAY, startSpotify } from '../testing/testSpotify';

const SONGS = ['One', 'Two', 'Three'].map((title) => song(title));

type World = Awaited<ReturnType<typeof startSpotify>>;

async function tryEach(world: World) {
  for (const [entryId, each] of SONGS.entries()) {
    await world.load(each, { entryId });
    await world.pass(20_000);
  }
}

const failures = (scope: string) =>
  SONGS.map((_, entryId) => ({ type: 'failed', entryId, failure: { scope, explained: true } }));

test.each([
  ['premiumRequired', { message: 'Player command failed: Premium required' }],
  ['notRegistered', { message: expect.stringContaining('not registered') }],
  ['ownerNotPremium', { message: expect.stringContaining('owner of the app') }],
  ['noActiveDevice', { message: 'Player command failed: No active device found' }],
  ['deviceNotFound', { message: 'Device not found' }],
  ['quotaExceeded', { kind: 'rateLimited' }],
  ['badGateway', { kind: 'unavailable' }],
] as const)('%s covers every track, and is told once', async (name, problem) => {
  const world = await startSpotify();
  world.standIn.script(PLAY, name, Infinity);
  await tryEach(world);
  expect(world.events()).toMatchObject(failures('output'));
  expect(world.told).toMatchObject([{ kind: 'spotifyTracksSkipped', problem }]);
});

test.each([
  'restrictionViolated' as const,
  'volumeDisallowed' as const,
  apiError(403, 'Not in this country', 'A_REASON_NOT_YET_KNOWN'),
  apiError(400, 'Invalid track uri'),
])('a refusal of one track names that track (%#)', async (reply) => {
  const world = await startSpotify();
  world.standIn.script(PLAY, reply, Infinity);
  await tryEach(world);
  expect(world.events()).toMatchObject(failures('track'));
  expect(world.told).toMatchObject(
    SONGS.map(({ title }) => ({
      kind: 'spotifyTrackSkipped',
      title,
      problem: { kind: 'refused' },
    })),
  );
});

test('a play that is accepted twice and never starts is skipped', async () => {
  const world = await startSpotify();
  world.standIn.player.devices[0]!.switchedOff = true;
  await world.load(SONGS[0]!);
  await world.pass(20_000);
  expect(world.standIn.seen(PLAY)).toHaveLength(2);
  expect(world.told).toMatchObject([{ title: 'One', problem: { kind: 'didNotStart' } }]);
});

test('going offline in mid-track is told once, however many tracks are skipped', async () => {
  const world = await startSpotify();
  await world.play(song('Before the Tunnel'));
  world.standIn.offline = true;
  await tryEach(world);
  await world.finish(world.spotify.output.stop());
  expect(world.events()).toMatchObject(failures('output'));
  expect(world.told).toEqual([{ kind: 'spotifyTracksSkipped', problem: { kind: 'offline' } }]);
});

test('a reason is told again when the listener asks again, or after a success', async () => {
  const world = await startSpotify();
  world.standIn.playerApi.premium = false;
  await tryEach(world);
  await world.load(SONGS[0]!, { chosen: true });
  expect(world.told).toHaveLength(2);

  world.standIn.playerApi.premium = true;
  await world.play(SONGS[0]!);
  world.standIn.script(PLAY, 'premiumRequired');
  await world.load(SONGS[1]!);
  expect(world.told).toHaveLength(3);
  expect(world.standIn.player.sounding()).toBeNull();
});

test('a play whose reply never comes is silenced, in case it was obeyed', async () => {
  const world = await startSpotify();
  world.standIn.hold(PLAY);
  await world.load(SONGS[0]!);
  await world.pass(2000);
  expect(world.standIn.player.sounding()).toBe('One');
  await world.finish(world.spotify.output.stop());
  expect(world.standIn.player.sounding()).toBeNull();
});
