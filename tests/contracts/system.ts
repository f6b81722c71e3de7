import { wait, type Clock } from '../../src/core/clock';
import type { Lifecycle } from '../../src/core/lifecycle';

export function clockContract(clock: Clock, pass: (ms: number) => Promise<unknown>) {
  test('calls back when due, never at once, and not after a cancel', async () => {
    const calls: string[] = [];
    const before = clock.now();
    const last = wait(clock, 60);
    clock.after(30, () => calls.push('later'));
    clock.after(0, () => calls.push('soon'));
    for (const delayMs of [0, 10]) clock.after(delayMs, () => calls.push('cancelled'))();
    expect(calls).toEqual([]);

    await Promise.all([last, pass(100)]);
    expect([...calls].sort()).toEqual(['later', 'soon']);
    expect(clock.now() - before).toBeGreaterThanOrEqual(55);
  });
}

export function lifecycleContract(
  lifecycle: Lifecycle,
  screen: Record<'lock' | 'unlock', () => void>,
) {
  test('reports each change once, until told to stop', () => {
    const seen: boolean[][] = [];
    const stop = lifecycle.onVisibilityChange((now) => seen.push([now, lifecycle.isVisible()]));
    screen.lock();
    screen.lock();
    screen.unlock();
    stop();
    screen.lock();
    expect(seen).toEqual([
      [false, false],
      [true, true],
    ]);
  });
}
