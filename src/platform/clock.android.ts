import { handsFree } from '../../modules/hands-free';
import type { Clock } from '../core/clock';
import { clockOver, timerClock } from './timerClock';

const native = handsFree;

/** JavaScript timers stop while the app is off screen; the native module's do not. */
export const clock: Clock = native ? clockOver((delayMs) => native.delay(delayMs)) : timerClock;
