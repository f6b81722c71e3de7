import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ban from 'lucide-react-native/icons/ban';
import type { Track } from '../core/library/track';
import { Cover } from './Cover';
import { MoreButton } from './MoreButton';
import { Row, type RowProps } from './Row';
import { SpotifyMark } from './SpotifyMark';
import { strings } from './strings';

export interface TrackRowProps extends Pick<
  RowProps,
  'onPress' | 'subtitle' | 'leading' | 'column' | 'aside' | 'trailing'
> {
  track: Pick<Track, 'title' | 'artist' | 'album' | 'artwork' | 'playable' | 'source'>;
  /** It is the current song, playing or paused. */
  current?: boolean;
  /** Called by a long press, and by the trailing button unless `trailing` replaces that. */
  onMenu?: () => void;
}

export function TrackRow({ track, current, onMenu, ...row }: TrackRowProps) {
  const { title, artist, playable } = track;
  const { nowPlaying, unplayable, moreFor } = strings.common;
  const state = current ? nowPlaying : playable ? null : unplayable;
  return (
    <Row
      title={title}
      label={state ? `${title}, ${artist}, ${state}` : `${title}, ${artist}`}
      subtitle={playable ? (row.subtitle ?? artist) : `${unplayable} · ${artist}`}
      tone={current ? 'accent' : playable ? 'text' : 'secondary'}
      mark={current ? AudioLines : playable ? undefined : Ban}
      leading={row.leading ?? <Cover artwork={track.artwork} name={track.album ?? title} />}
      badge={track.source === 'stream' && <SpotifyMark />}
      column={row.column}
      aside={row.aside}
      trailing={row.trailing ?? (onMenu && <MoreButton label={moreFor(title)} onPress={onMenu} />)}
      onPress={row.onPress}
      onLongPress={onMenu}
    />
  );
}
