/** The device's media volume, in the whole steps that the system offers. */
export interface SystemVolume {
  read(): Promise<{ step: number; maxStep: number }>;
  setStep(step: number): Promise<void>;
}
