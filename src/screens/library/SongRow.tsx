import type { Track } from '../../core/library/track';
import { formatTime } from '../../ui/format';
import { TrackRow, type TrackRowProps } from '../../ui/TrackRow';
import { useIsCurrent } from './useIsCurrent';
import { useSongMenu, type MenuEntry } from './useSongMenu';

/** What there is room for beside the title. */
export interface SongColumns {
  album?: boolean;
  length?: boolean;
}

interface Props extends Pick<TrackRowProps, 'onPress' | 'leading' | 'subtitle'> {
  track: Track;
  show?: SongColumns;
  /** Added to the end of the song's menu. */
  menuEntries?: MenuEntry[];
}

/** A song with its menu, marked while it is the current one. */
export function SongRow({ track, show, menuEntries, ...row }: Props) {
  const current = useIsCurrent(track.id);
  const openMenu = useSongMenu();
  const length = track.durationMs === null ? '–' : formatTime(track.durationMs);
  return (
    <TrackRow
      {...row}
      track={track}
      current={current}
      column={show?.album ? (track.album ?? '') : undefined}
      aside={show?.length ? length : undefined}
      onMenu={() => openMenu(track, menuEntries)}
    />
  );
}
