import { systemVolume } from '../../src/platform/volume/systemVolume';
import { volumeKeys } from '../../src/platform/volume/volumeKeys';
import { systemVolumeContract, volumeKeysContract } from '../contracts/volume';
import { heard, launchHeadless, speak, startHeadless } from './support/headless';
import { phone } from './support/phone';
import { volume } from './support/volumeHardware';

jest.mock('../../modules/hands-free', () => ({
  ...jest.requireActual('../../modules/hands-free'),
  handsFree: null,
}));

describe('SystemVolume', () => systemVolumeContract(systemVolume!));
describe('VolumeKeys', () => volumeKeysContract(volumeKeys!, volume, phone.advance));

test('with every timer frozen, the queue plays on and positions and history are saved', async () => {
  const app = await startHeadless();
  await app.playTrack(1);
  phone.lock();
  await phone.advance(32_000 + 32_000 + 60_000);
  expect(heard()).toEqual(['Harbor Lights']);
  expect(await app.history.recent()).toHaveLength(3);

  phone.killProcess();
  const { player } = await launchHeadless();
  expect(player.store.getState().track!.title).toBe('Harbor Lights');
  expect(player.progress.getState().positionMs).toBeGreaterThan(54_000);
});

test('the sleep timer ends the music with the screen off', async () => {
  const app = await startHeadless();
  await app.playTrack(3);
  app.sleepTimer.start(1);
  phone.lock();
  await phone.advance(62_000);
  expect(heard()).toEqual([]);
});

test.each([15, 7])('on screen the double press works, and %i steps still go up', async (steps) => {
  const app = await startHeadless();
  expect(app.shortcut.worksOnLockedPhone).toBe(false);
  await volume.doublePress();
  Object.assign(volume, { maxStep: steps, step: 2 });
  await speak('volume up');
  expect(volume.step).toBe(3);
});
