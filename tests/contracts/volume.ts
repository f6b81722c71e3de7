import { DoublePressDetector } from '../../src/core/handsFree/doublePress';
import type { VolumeKeys } from '../../src/core/handsFree/volumeShortcut';
import type { SystemVolume } from '../../src/core/voice/systemVolume';
import { stepVolume } from '../../src/core/voice/volumeStep';
import { timerClock } from '../../src/platform/timerClock';

export function systemVolumeContract(volume: SystemVolume) {
  test('reaches both ends of its scale', async () => {
    const { maxStep } = await volume.read();
    for (const step of [maxStep, 0]) {
      await volume.setStep(step);
      expect(await volume.read()).toEqual({ step, maxStep });
    }
  });

  test('every step up is louder, until the maximum', async () => {
    await volume.setStep(0);
    let before = await volume.read();
    for (let presses = 1; before.step < before.maxStep; presses++) {
      await stepVolume(volume, 1);
      const after = await volume.read();
      expect(after.step).toBeGreaterThan(before.step);
      expect(presses).toBeLessThanOrEqual(15);
      before = after;
    }
    expect(await stepVolume(volume, 1)).toMatchObject({ percent: 100 });
  });
}

type Button = Record<'press' | 'doublePress' | 'hold', () => Promise<void>>;

export function volumeKeysContract(
  keys: VolumeKeys,
  button: Button,
  pass: (ms: number) => Promise<void>,
) {
  async function watch() {
    const onDoublePress = jest.fn();
    const detector = new DoublePressDetector(timerClock, onDoublePress);
    const stop = keys.subscribe((signal) => detector.take(signal));
    await pass(0);
    return { onDoublePress, stop };
  }

  test.each([
    ['doublePress', 1],
    ['press', 0],
    ['hold', 0],
  ] as const)('the signals of a %s make %i double presses', async (gesture, times) => {
    const { onDoublePress } = await watch();
    await button[gesture]();
    await pass(1000);
    expect(onDoublePress).toHaveBeenCalledTimes(times);
  });

  test('nothing is seen after unsubscribing', async () => {
    const { onDoublePress, stop } = await watch();
    stop();
    await button.doublePress();
    expect(onDoublePress).not.toHaveBeenCalled();
  });
}
