import FolderIcon from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';
import type { Album, Artist, Folder, Genre } from '../../core/library/groups';
import { Chip } from '../../ui/Chip';
import { Cover } from '../../ui/Cover';
import { CoverCard } from '../../ui/CoverCard';
import { Row } from '../../ui/Row';
import { strings } from '../../ui/strings';
import { space } from '../../ui/tokens';
import { useGo } from '../shell/useGo';

export function artistSummary({ albumCount, trackCount }: Artist): string {
  const songs = strings.common.songs(trackCount);
  return albumCount > 0 ? `${strings.common.albums(albumCount)} · ${songs}` : songs;
}

export function AlbumCard(props: { album: Album; size?: number; subtitle?: string }) {
  const { album, size, subtitle = album.artist } = props;
  const go = useGo();
  return (
    <CoverCard
      title={album.title}
      subtitle={subtitle}
      artwork={album.artwork}
      size={size}
      onPress={() => go.detail('Album', album.id)}
    />
  );
}

export function ArtistCard({ artist, size }: { artist: Artist; size?: number }) {
  const go = useGo();
  return (
    <CoverCard
      round
      title={artist.name}
      subtitle={strings.common.songs(artist.trackCount)}
      artwork={artist.artwork}
      size={size}
      onPress={() => go.detail('Artist', artist.id)}
    />
  );
}

export function ArtistRow({ artist }: { artist: Artist }) {
  const go = useGo();
  return (
    <Row
      title={artist.name}
      subtitle={artistSummary(artist)}
      leading={<Cover round artwork={artist.artwork} name={artist.name} />}
      onPress={() => go.detail('Artist', artist.id)}
    />
  );
}

export function FolderRow({ folder }: { folder: Folder }) {
  const go = useGo();
  const songs = strings.common.songs(folder.trackCount);
  const parent = folder.path.split('/').at(-2);
  return (
    <Row
      title={folder.name}
      subtitle={parent ? `${songs} · ${strings.browse.inFolder(parent)}` : songs}
      leading={<Cover artwork={null} name={folder.name} icon={FolderIcon} />}
      onPress={() => go.detail('Folder', folder.id)}
    />
  );
}

export function GenreChips({ genres }: { genres: Genre[] }) {
  const go = useGo();
  return (
    <View style={styles.chips}>
      {genres.map(({ id, name }) => (
        <Chip key={id} label={name} onPress={() => go.detail('Genre', id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.margin,
  },
});
