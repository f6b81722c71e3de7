import { AppState, Platform } from 'react-native';

/**
 * The operating system under the models: time, the screen and the app's process.
 * Time runs at its real pace, and `advance` skips ahead.
 */

type Callback = (...args: unknown[]) => void;

const quitHooks: (() => void)[] = [];
const resetHooks: (() => void)[] = [];
const appStateListeners = new Set<(state: string) => void>();
const appTimers = new Set<unknown>();
const heldTimers = new Map<unknown, () => void>();
let system = { setTimeout, setInterval, clearTimeout };

/** A model drops its listeners and open handles here: the app's process has died. */
export const onQuit = (hook: () => void) => void quitHooks.push(hook);

/** A model forgets everything here: each test gets a new phone. */
export const onReset = (hook: () => void) => void resetHooks.push(hook);

/** Timers for models. Native code keeps running with the screen off. */
export const nativeTimers = {
  setTimeout: (callback: () => void, ms: number) => system.setTimeout(callback, ms),
  setInterval: (callback: () => void, ms: number) => system.setInterval(callback, ms),
  clear: (timer: Parameters<typeof clearTimeout>[0]) => system.clearTimeout(timer),
};

// react-native, JavaTimerManager.kt, onHostPause: no JavaScript timer fires off screen.
const timersFrozen = () => Platform.OS === 'android' && AppState.currentState === 'background';

function freezable(kind: 'setTimeout' | 'setInterval') {
  return (callback: Callback, ms?: number, ...args: unknown[]) => {
    const timer = system[kind](() => {
      if (kind === 'setTimeout') appTimers.delete(timer);
      if (timersFrozen()) heldTimers.set(timer, () => callback(...args));
      else callback(...args);
    }, ms);
    appTimers.add(timer);
    return timer;
  };
}

function clearAppTimer(timer) {
  appTimers.delete(timer);
  heldTimers.delete(timer);
  system.clearTimeout(timer);
}

function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

export const phone = {
  advance: (ms: number) => jest.advanceTimersByTimeAsync(ms),
  /** From here on only `advance` moves time, however busy the machine is. */
  stopTime: () => void jest.setTimerTickMode({ mode: 'manual' }),
  isLocked: () => AppState.currentState === 'background',
  lock: () => setAppState('background'),
  unlock() {
    setAppState('active');
    for (const [timer, fire] of heldTimers) {
      heldTimers.delete(timer);
      fire();
    }
  },
  /** Ends the process without warning: nothing more runs, and nothing more is saved. */
  killProcess() {
    for (const timer of [...appTimers, ...heldTimers.keys()]) clearAppTimer(timer);
    appStateListeners.clear();
    for (const hook of quitHooks) hook();
    AppState.currentState = 'active';
  },
};

export function switchPhoneOn() {
  jest.useFakeTimers({
    advanceTimers: 5,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'hrtime'],
  });
  system = { setTimeout, setInterval, clearTimeout };
  Object.assign(globalThis, {
    setTimeout: freezable('setTimeout'),
    setInterval: freezable('setInterval'),
    clearTimeout: clearAppTimer,
    clearInterval: clearAppTimer,
  });
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  };
}

export function switchPhoneOff() {
  phone.killProcess();
  for (const hook of resetHooks) hook();
  Object.assign(globalThis, system);
  jest.useRealTimers();
}
