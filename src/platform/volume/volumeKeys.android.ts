import { handsFree, type HandsFreeModule } from '../../../modules/hands-free';
import { levelSignal } from '../../core/handsFree/doublePress';
import type { VolumeKeys } from '../../core/handsFree/volumeShortcut';
import { lifecycle } from '../lifecycle';
import { watchLevel } from './watchLevel';

const USUAL_STEPS = 15;
const REPEATS_AFTER_MS = 400;

function nativeKeys(native: HandsFreeModule): VolumeKeys {
  return {
    onByDefault: true,
    subscribe(listener) {
      let wasDown = false;
      const subscriptions = [
        native.addListener('onVolumeUpKey', ({ timeMs, downTimeMs, down, repeatCount }) => {
          // Under a sheet or a dialog only the release arrives.
          if (!down && !wasDown) {
            listener({ timeMs: downTimeMs, kind: 'press' });
            if (timeMs - downTimeMs >= REPEATS_AFTER_MS) listener({ timeMs, kind: 'repeat' });
          }
          wasDown = down;
          listener({ timeMs, kind: !down ? 'release' : repeatCount > 0 ? 'repeat' : 'press' });
        }),
        native.addListener('onMusicVolume', ({ timeMs, previous, value }) => {
          // On screen the key itself is seen, which also tells it from a slider.
          if (lifecycle.isVisible() || value === previous) return;
          listener(levelSignal(timeMs, previous, value, native.volumeSteps()));
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    microphoneService: {
      start: ({ title, text }) => native.startMicrophoneService(title, text),
      stop: () => native.stopMicrophoneService(),
      isRunning: () => native.isMicrophoneServiceRunning(),
    },
  };
}

export const volumeKeys: VolumeKeys | null = handsFree
  ? nativeKeys(handsFree)
  : { onByDefault: true, subscribe: watchLevel(USUAL_STEPS), microphoneService: null };
