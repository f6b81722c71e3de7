import type { VolumeKeys } from '../../core/handsFree/volumeShortcut';
import { watchLevel } from './watchLevel';

const BUTTON_STEPS = 16;

/** Off by default: App Review objects to apps that give the volume buttons another job. */
export const volumeKeys: VolumeKeys | null = {
  onByDefault: false,
  subscribe: watchLevel(BUTTON_STEPS),
  microphoneService: null,
};
