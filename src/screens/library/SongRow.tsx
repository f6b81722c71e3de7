import type { Track } from '../../core/library/track';
import { formatTime } from '../../ui/format';
import { TrackRow, type TrackRowProps } from '../../ui/TrackRow';
import { useIsCurrent } from './useIsCurrent';
import { useSongMenu } from './useSongMenu';

interface Props extends Pick<TrackRowProps, 'onPress' | 'leading' | 'subtitle'> {
  track: Track;
  /** What there is room for beside the title. */
  show?: { album?: boolean; length?: boolean };
}

/** A song with its menu, marked while it is the current one. */
export function SongRow({ track, show, ...row }: Props) {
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
      onMenu={() => openMenu(track)}
    />
  );
}
