import type { SystemVolume } from './systemVolume';

/** Moves by a tenth of the maximum, and by at least one of the system's steps. */
export async function stepVolume(volume: SystemVolume, direction: 1 | -1) {
  const { step, maxStep } = await volume.read();
  const stride = Math.max(1, Math.round(maxStep / 10));
  const target = Math.min(maxStep, Math.max(0, step + direction * stride));
  if (target !== step) await volume.setStep(target);
  return { percent: Math.round((100 * target) / maxStep), undo: () => volume.setStep(step) };
}
