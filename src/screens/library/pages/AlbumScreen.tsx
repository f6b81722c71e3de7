import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text';
import { radius, size, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { strings } from '../../../ui/strings';
import { useApp } from '../../appContext';
import type { DetailRoutes } from '../../shell/routes';
import { useLiveQuery } from '../../useLiveQuery';
import { useGo } from '../../shell/useGo';
import { GenreChips } from '../groupItems';
import { CollectionPage } from './CollectionPage';

export function AlbumScreen({ route }: NativeStackScreenProps<DetailRoutes, 'Album'>) {
  const { id } = route.params;
  const { library } = useApp();
  const go = useGo();
  const { data } = useLiveQuery(['library'], ['album', id], async () => {
    const [album, genres] = await Promise.all([library.album(id), library.genresOf(id)]);
    return album && { ...album, genres };
  });
  return (
    <CollectionPage
      type="album"
      id={id}
      header={
        data && {
          kind: strings.pages.Album,
          title: data.title,
          subtitle: [data.year, strings.common.songs(data.trackCount)].filter(Boolean).join(' · '),
          artwork: data.artwork,
          byline: (
            <Touchable
              role="link"
              label={data.artist}
              onPress={() => go.detail('Artist', data.artistId)}
              style={styles.artist}
            >
              <Text variant="row" tone="accent" numberOfLines={1}>
                {data.artist}
              </Text>
            </Touchable>
          ),
        }
      }
      footer={data && <GenreChips genres={data.genres} />}
    />
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes up no more room than its line of text.
  artist: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: -space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
