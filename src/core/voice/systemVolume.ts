/** The device's media volume, in the whole steps that the system offers. */
export interface SystemVolume {
  read(): Promise<{ step: number; maxStep: number }>;
  setStep(step: number): Promise<void>;
}

/** Stands in where the system's volume is out of reach, as in a browser. */
export function playerVolume(player: {
  volume: number;
  setVolume(volume: number): Promise<void>;
}): SystemVolume {
  const maxStep = 100;
  return {
    read: async () => ({ step: Math.round(player.volume * maxStep), maxStep }),
    setStep: (step) => player.setVolume(step / maxStep),
  };
}
