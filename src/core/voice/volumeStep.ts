import type { SystemVolume } from './systemVolume';

async function moveVolume(volume: SystemVolume, to: (step: number, maxStep: number) => number) {
  const { step, maxStep } = await volume.read();
  const target = Math.min(maxStep, Math.max(0, to(step, maxStep)));
  if (target !== step) await volume.setStep(target);
  return { percent: Math.round((100 * target) / maxStep), undo: () => volume.setStep(step) };
}

/** At least one of the system's steps. */
const stepsFor = (percent: number, maxStep: number) =>
  Math.max(1, Math.round((maxStep * percent) / 100));

export const stepVolume = (volume: SystemVolume, direction: 1 | -1) =>
  moveVolume(volume, (step, maxStep) => step + direction * stepsFor(10, maxStep));

export const setVolume = (volume: SystemVolume, percent: number) =>
  moveVolume(volume, (_, maxStep) => stepsFor(percent, maxStep));
