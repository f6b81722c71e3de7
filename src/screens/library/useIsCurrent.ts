import { useStore } from 'zustand';
import type { TrackId } from '../../core/library/track';
import { useApp } from '../appContext';

/** Redraws a row only when its own song becomes, or stops being, the current one. */
export function useIsCurrent(trackId: TrackId): boolean {
  return useStore(useApp().player.store, ({ track }) => track?.id === trackId);
}
