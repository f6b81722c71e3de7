import type { VolumeKeys } from '../../core/handsFree/volumeShortcut';

export const volumeKeys: VolumeKeys | null = null;
