import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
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

const keptPlayers = new Map<number, AudioPlayer>();

/** Releasing a player would end iOS's audio session, and the recording or the reply with it. */
async function playKept(sound: number) {
  const kept = keptPlayers.get(sound);
  const player = kept ?? createAudioPlayer(sound, { keepAudioSessionActive: true });
  keptPlayers.set(sound, player);
  await kept?.seekTo(0);
  player.play();
}

/** On Android a player that is kept has a media session, which could catch the headset's button. */
function playOnce(sound: number) {
  const player = createAudioPlayer(sound);
  player.play();
  clock.after(RELEASE_AFTER_MS, () => player.release());
}

export const cues: Cues = {
  async play(cue) {
    const { sound, vibrate } = CUES[cue];
    await (Platform.OS === 'ios' ? playKept : playOnce)(sound);
    await Promise.all([vibrate(), wait(clock, SOUNDING_MS)]);
  },
};
