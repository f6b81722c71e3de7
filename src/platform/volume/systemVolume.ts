// On iOS, loading this library resets the audio session. Importing it here loads it at start-up,
// before the player sets the session; it must never be loaded lazily.
import { getVolume, setVolume } from 'react-native-volume-manager';
import { Platform } from 'react-native';
import { handsFree } from '../../../modules/hands-free';
import type { SystemVolume } from '../../core/voice/systemVolume';

/** For iOS, whose level is continuous, and for Android when the number of steps is unknown. */
const PERCENT = 100;
const RETRY_PERCENT = 5;

async function read() {
  const maxStep = handsFree?.volumeSteps() ?? PERCENT;
  return { step: Math.round((await getVolume()).volume * maxStep), maxStep };
}

const setLevel = (level: number) => setVolume(Math.min(1, level), { showUI: true });

async function setStep(step: number): Promise<void> {
  if (Platform.OS === 'ios') return setLevel(step / PERCENT);
  // Android rounds down, so aim at the middle of the step.
  if (handsFree) return setLevel((step + 0.5) / handsFree.volumeSteps());

  const before = (await read()).step;
  for (let target = step; target < PERCENT + RETRY_PERCENT; target += RETRY_PERCENT) {
    await setLevel(target / PERCENT);
    if (step <= before || (await read()).step > before) return;
  }
}

export const systemVolume: SystemVolume | null = { read, setStep };
