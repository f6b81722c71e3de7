import { Platform } from 'react-native';
import type { HandsFreeModule } from '../../../modules/hands-free/index';
import { nativeTimers, onQuit, phone } from './phone';
import { keyEvents, levelChanges, volume } from './volumeHardware';

const subscriptions = new Set<() => void>();
const delays = new Set<ReturnType<typeof nativeTimers.setTimeout>>();

export const handsFreeModel = {
  microphoneServiceRunning: false,
};

/** Our Kotlin module, as HandsFreeModule.kt and MicrophoneService.kt define it. */
const model: HandsFreeModule = {
  addListener(name, listener) {
    const source = name === 'onVolumeUpKey' ? keyEvents : levelChanges;
    const stop = source.subscribe((event) => listener({ ...event, timeMs: performance.now() }));
    subscriptions.add(stop);
    return { remove: () => void (subscriptions.delete(stop) && stop()) };
  },
  volumeSteps: () => volume.maxStep,
  delay: (milliseconds) =>
    new Promise((resolve) => {
      const timer = nativeTimers.setTimeout(() => {
        delays.delete(timer);
        resolve();
      }, milliseconds);
      delays.add(timer);
    }),
  startMicrophoneService() {
    // Android 14 refuses to start a microphone service from the background.
    if (phone.isLocked()) return;
    handsFreeModel.microphoneServiceRunning = true;
  },
  stopMicrophoneService() {
    handsFreeModel.microphoneServiceRunning = false;
  },
  isMicrophoneServiceRunning: () => handsFreeModel.microphoneServiceRunning,
};

export const handsFree = Platform.OS === 'android' ? model : null;

onQuit(() => {
  for (const stop of subscriptions) stop();
  for (const timer of delays) nativeTimers.clear(timer);
  subscriptions.clear();
  delays.clear();
  handsFreeModel.microphoneServiceRunning = false;
});
