import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';
import type { Track } from '../../core/library/track';

export interface MenuEntry {
  icon: LucideIcon;
  title: string;
  destructive?: boolean;
  onPress: () => void;
}

export type OpenSongMenu = (track: Track, extraEntries?: MenuEntry[]) => void;

export const SongMenuContext = createContext<OpenSongMenu | null>(null);

export function useSongMenu(): OpenSongMenu {
  const open = use(SongMenuContext);
  if (!open) throw new Error('useSongMenu needs a SongMenuHost above it.');
  return open;
}
