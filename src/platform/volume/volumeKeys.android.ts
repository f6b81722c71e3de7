import { handsFree, type HandsFreeModule } from '../../../modules/hands-free';
import { levelSignal } from '../../core/handsFree/doublePress';
import type { VolumeKeys } from '../../core/handsFree/volumeShortcut';
import { lifecycle } from '../lifecycle';
import { watchLevel } from './watchLevel';

const USUAL_STEPS = 15;

function nativeKeys(native: HandsFreeModule): VolumeKeys {
  return {
    onByDefault: true,
    subscribe(listener) {
      const subscriptions = [
        native.addListener('onVolumeUpKey', ({ timeMs, down, repeatCount }) =>
          listener({ timeMs, kind: !down ? 'release' : repeatCount > 0 ? 'repeat' : 'press' }),
        ),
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
