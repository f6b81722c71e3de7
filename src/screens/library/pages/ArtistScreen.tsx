import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Section } from '../../../ui/Section';
import { Shelf } from '../../../ui/Shelf';
import { strings } from '../../../ui/strings';
import { useApp } from '../../appContext';
import type { DetailRoutes } from '../../shell/routes';
import { useLiveQuery } from '../../useLiveQuery';
import { AlbumCard, artistSummary } from '../groupItems';
import { CollectionPage } from './CollectionPage';

/** "Various Artists" can have thousands; all their songs are still listed below. */
const MOST_ALBUMS = 60;

export function ArtistScreen({ route }: NativeStackScreenProps<DetailRoutes, 'Artist'>) {
  const { id } = route.params;
  const { library } = useApp();
  const { data } = useLiveQuery(['library'], ['artist', id], async () => {
    const [artist, albums] = await Promise.all([library.artist(id), library.albumsOf(id)]);
    return artist && { ...artist, albums };
  });
  return (
    <CollectionPage
      type="artist"
      id={id}
      header={
        data && {
          kind: strings.pages.Artist,
          title: data.name,
          subtitle: artistSummary(data),
          artwork: data.artwork,
        }
      }
    >
      {data && data.albums.length > 0 && (
        <>
          <Section title={strings.browse.segments.albums}>
            <Shelf>
              {data.albums.slice(0, MOST_ALBUMS).map((album) => (
                <AlbumCard
                  key={album.id}
                  album={album}
                  subtitle={album.artistId === id ? album.year?.toString() : undefined}
                />
              ))}
            </Shelf>
          </Section>
          <Section title={strings.browse.segments.songs} />
        </>
      )}
    </CollectionPage>
  );
}
