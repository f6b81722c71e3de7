import { Platform, type EmitterSubscription } from 'react-native';
import type * as Library from 'react-native-volume-manager';
import { onQuit, phone } from '../support/phone';
import { levelChanges, volume } from '../support/volumeHardware';

const subscriptions = new Set<() => void>();

export const getVolume: typeof Library.getVolume = async () => ({
  volume: volume.step / volume.maxStep,
});

/** Android truncates (VolumeManagerModule.java:311); iOS takes any level (VolumeManager.m:218). */
export const setVolume: typeof Library.setVolume = async (level) => {
  const step = Math.fround(Math.fround(level) * volume.maxStep);
  volume.set(Platform.OS === 'android' ? Math.trunc(step) : step);
};

export const addVolumeListener: typeof Library.addVolumeListener = (listener) => {
  const stop = levelChanges.subscribe(({ value }) => {
    // Android stops listening off screen (VolumeManagerModule.java:402-405).
    if (Platform.OS === 'ios') listener({ volume: value / volume.maxStep });
    else if (!phone.isLocked()) listener({ volume: value / volume.maxStep, type: 'music' });
  });
  subscriptions.add(stop);
  return { remove: () => void (subscriptions.delete(stop) && stop()) } as EmitterSubscription;
};

onQuit(() => {
  for (const stop of subscriptions) stop();
  subscriptions.clear();
});
