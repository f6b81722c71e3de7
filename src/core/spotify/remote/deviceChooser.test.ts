import { song } from '../../../../tools/spotify-stand-in/catalogue';
import type { Device } from '../../../../tools/spotify-stand-in/player';
import { DEVICES, startSpotify } from '../testing/testSpotify';

const SONG = song('Anywhere');
const PHONE = { id: 'phone-1', name: 'Demo phone', type: 'Smartphone' };
const OTHER_PHONE = { id: 'phone-2', name: 'Spare phone', type: 'Smartphone' };
const SPEAKER = { id: 'speaker-1', name: 'Kitchen', type: 'Speaker' };
const LAPTOP = { id: 'laptop-1', name: 'Laptop', type: 'Computer' };
const NO_DEVICE = { kind: 'spotifyTracksSkipped', problem: { kind: 'noDevice' } };

async function withDevices(devices: Device[]) {
  const world = await startSpotify();
  world.standIn.player.devices = devices;
  return Object.assign(world, {
    question: () => world.spotify.devices.store.getState().question,
    playingOn: () => world.standIn.player.sounding() && world.standIn.player.state().device?.name,
  });
}

test.each<[string, Device[], string]>([
  ['this phone, by its name', [SPEAKER, OTHER_PHONE, PHONE], 'Demo phone'],
  ['the only phone', [SPEAKER, OTHER_PHONE], 'Spare phone'],
  ['the only device', [SPEAKER], 'Kitchen'],
  [
    'the only one that takes commands',
    [{ ...PHONE, restricted: true }, { ...LAPTOP, id: null }, SPEAKER],
    'Kitchen',
  ],
])('plays on %s without asking', async (_, devices, name) => {
  const world = await withDevices(devices);
  await world.play(SONG);
  expect(world.playingOn()).toBe(name);
});

test('asks when there are several, and only once', async () => {
  const world = await withDevices([SPEAKER, LAPTOP]);
  await world.load(SONG, { chosen: true });
  await world.pass(60_000);
  expect(world.question()?.devices).toEqual([SPEAKER, LAPTOP]);

  world.spotify.devices.answer(LAPTOP);
  await world.pass(1000);
  await world.play(song('Next One'));
  expect(world.playingOn()).toBe('Laptop');
  expect(world.standIn.seen(DEVICES)).toHaveLength(1);
});

test('with none, it plays once the listener is back from opening Spotify', async () => {
  const world = await withDevices([]);
  await world.load(SONG, { chosen: true });
  expect(world.question()).toMatchObject({ devices: [], looking: false });

  world.setVisible(false);
  world.setVisible(true);
  await world.pass(15_000);
  expect(world.question()?.looking).toBe(true);
  world.standIn.player.devices = [PHONE];
  await world.pass(3000);
  expect(world.playingOn()).toBe('Demo phone');
  expect(world.question()).toBeNull();
});

test('stops looking after 18 s', async () => {
  const world = await withDevices([]);
  await world.load(SONG, { chosen: true });
  await world.finish(world.spotify.devices.lookAgain());
  await world.pass(60_000);
  expect(world.question()?.looking).toBe(false);
  expect(world.standIn.seen(DEVICES)).toHaveLength(10);
});

test('closing the question skips the track', async () => {
  const world = await withDevices([]);
  await world.load(SONG, { chosen: true });
  world.spotify.devices.answer(null);
  await world.pass(100);
  expect(world.events()).toMatchObject([{ type: 'failed', failure: { scope: 'output' } }]);
  expect(world.told).toEqual([NO_DEVICE]);
});

test('a queue that moved on by itself waits 20 s for an answer, and asks no second time', async () => {
  const world = await withDevices([]);
  await world.load(SONG);
  await world.pass(19_000);
  expect(world.question()).not.toBeNull();
  await world.pass(1100);
  await world.load(SONG, { entryId: 2 });
  expect(world.events()).toMatchObject([{ entryId: 1 }, { entryId: 2 }]);
  expect(world.told).toEqual([NO_DEVICE]);
});

test('a locked phone is asked nothing', async () => {
  const world = await withDevices([SPEAKER, LAPTOP]);
  world.setVisible(false);
  await world.load(SONG, { chosen: true });
  expect(world.told).toEqual([NO_DEVICE]);
});

test('playing something else closes the question quietly', async () => {
  const world = await withDevices([]);
  await world.load(SONG, { chosen: true });
  await world.finish(world.spotify.output.stop());
  expect(world.question()).toBeNull();
  expect([world.events(), world.told]).toEqual([[], []]);
});

test('finds the phone again when its id has changed', async () => {
  const world = await withDevices([PHONE, SPEAKER]);
  await world.play(SONG);
  world.standIn.player.devices = [{ ...PHONE, id: 'phone-restarted' }, SPEAKER];
  await world.play(song('After the Restart'));
  expect(world.playingOn()).toBe('Demo phone');
});

test('when the phone drops off the list, the speaker at home does not start', async () => {
  const world = await withDevices([PHONE, SPEAKER]);
  await world.play(SONG);
  world.standIn.player.devices = [SPEAKER];
  await world.load(song('On the Road'));
  await world.pass(2000);
  expect(world.question()?.devices).toEqual([SPEAKER]);
  expect(world.playingOn()).toBeNull();
});

test('changing the device carries on from the same place', async () => {
  const world = await withDevices([PHONE, SPEAKER]);
  await world.play(SONG, 70_000);
  void world.spotify.output.changeDevice();
  await world.pass(100);
  world.spotify.devices.answer(SPEAKER);
  await world.pass(1000);
  expect(world.playingOn()).toBe('Kitchen');
  expect(world.standIn.player.state().positionMs).toBeCloseTo(72_000, -3.4);
});
