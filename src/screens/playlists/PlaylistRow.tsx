import ListMusic from 'lucide-react-native/icons/list-music';
import type { Playlist } from '../../core/collections/playlists';
import { Cover } from '../../ui/Cover';
import { Row } from '../../ui/Row';
import { strings } from '../../ui/strings';

export function PlaylistRow({ playlist, onPress }: { playlist: Playlist; onPress: () => void }) {
  return (
    <Row
      title={playlist.name}
      subtitle={strings.common.songs(playlist.trackCount)}
      leading={<Cover artwork={playlist.artwork} name={playlist.name} icon={ListMusic} />}
      onPress={onPress}
    />
  );
}
