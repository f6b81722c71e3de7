import type { SystemVolume } from '../../core/voice/systemVolume';

/** A page cannot reach the system's volume; the player's own level stands in for it. */
export const systemVolume: SystemVolume | null = null;
