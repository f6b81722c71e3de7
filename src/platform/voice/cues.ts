import { createAudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import done from '../../../assets/cues/done.wav';
import failed from '../../../assets/cues/failed.wav';
import listening from '../../../assets/cues/listening.wav';
import { wait } from '../../core/clock';
import type { Cues } from '../../core/voice/ports';
import { clock } from '../clock';

const CUES = {
  listening: {
    sound: listening,
    vibrate: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  },
  done: {
    sound: done,
    vibrate: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  failed: {
    sound: failed,
    vibrate: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  },
};

/** Each sound lasts 200 ms. */
const SOUNDING_MS = 260;
/** A player that was slow to load, or a Bluetooth route slow to wake, still gets to finish. */
const RELEASE_AFTER_MS = 2000;

export const cues: Cues = {
  async play(cue) {
    const { sound, vibrate } = CUES[cue];
    // By default iOS ends the audio session with the sound, and the recording or reply with it.
    const player = createAudioPlayer(sound, { keepAudioSessionActive: true });
    player.play();
    clock.after(RELEASE_AFTER_MS, () => player.release());
    await Promise.all([vibrate(), wait(clock, SOUNDING_MS)]);
  },
};
