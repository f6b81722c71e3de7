import { addVolumeListener, getVolume } from 'react-native-volume-manager';
import type { Subscribe } from '../../core/emitter';
import { levelSignal, type VolumeSignal } from '../../core/handsFree/doublePress';

/** Infers presses from the level. The library gives no timestamps, and nothing off screen. */
export function watchLevel(maxStep: number): Subscribe<VolumeSignal> {
  return (listener) => {
    let level: number | undefined;
    void getVolume().then(({ volume }) => (level ??= volume));
    const subscription = addVolumeListener(({ volume, type = 'music' }) => {
      if (type !== 'music' || volume === level) return;
      const step = Math.round(volume * maxStep);
      const rise = Math.round((volume - (level ?? volume)) * maxStep);
      level = volume;
      listener(levelSignal(Date.now(), step - rise, step, maxStep));
    });
    return () => subscription.remove();
  };
}
