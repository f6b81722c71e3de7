import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { useLiveQuery } from '../useLiveQuery';
import { GenreTile } from './GenreTile';

/** Untidy tags make hundreds of genres. */
const GENRES_AT_A_TIME = 40;
const GUTTER = 6;

/** What Search shows while its field is empty. */
export function Genres() {
  const { library } = useApp();
  const { data: genres } = useLiveQuery(['library'], ['genres'], () => library.genres());
  const [shown, setShown] = useState(GENRES_AT_A_TIME);
  const width = useIsWide() ? '25%' : '50%';
  const words = strings.search;
  if (!genres) return null;
  if (genres.length === 0) {
    return <EmptyState icon={SearchIcon} title={words.prompt} message={words.promptHint} />;
  }
  return (
    <Section first title={words.genres}>
      <View style={styles.tiles}>
        {genres.slice(0, shown).map((genre) => (
          <View key={genre.id} style={{ width, padding: GUTTER }}>
            <GenreTile genre={genre} />
          </View>
        ))}
      </View>
      {genres.length > shown && (
        <Button
          kind="quiet"
          label={words.moreGenres}
          onPress={() => setShown(shown + GENRES_AT_A_TIME)}
          style={styles.more}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.margin - GUTTER },
  more: { alignSelf: 'flex-start', marginLeft: space.sm },
});
