import type { Clock } from '../core/clock';
import { clockOver, timerClock } from './timerClock';

const waiting: (() => void)[] = [];
const channel = new MessageChannel();
channel.port1.onmessage = () => waiting.shift()?.();

// A zero timeout takes 4 ms, and a second or more in a hidden tab, which would stall a scan.
const nextTask = clockOver(
  () =>
    new Promise((resolve) => {
      waiting.push(resolve);
      channel.port2.postMessage(null);
    }),
);

export const clock: Clock = {
  now: timerClock.now,
  after: (delayMs, callback) => (delayMs > 0 ? timerClock : nextTask).after(delayMs, callback),
};
