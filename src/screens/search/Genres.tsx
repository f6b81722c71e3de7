import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { GenreChips } from '../library/groupItems';
import { useLiveQuery } from '../useLiveQuery';

/** Untidy tags make hundreds of genres. */
const GENRES_AT_A_TIME = 40;

/** What Search shows while its field is empty. */
export function Genres() {
  const { library } = useApp();
  const { data: genres } = useLiveQuery(['library'], ['genres'], () => library.genres());
  const [shown, setShown] = useState(GENRES_AT_A_TIME);
  const words = strings.search;
  if (!genres) return null;
  return (
    <>
      {genres.length > 0 && (
        <Section first title={words.genres}>
          <GenreChips genres={genres.slice(0, shown)} />
          {genres.length > shown && (
            <Button
              kind="quiet"
              label={words.moreGenres}
              onPress={() => setShown(shown + GENRES_AT_A_TIME)}
              style={styles.more}
            />
          )}
        </Section>
      )}
      <EmptyState icon={SearchIcon} title={words.prompt} message={words.promptHint} />
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', marginLeft: space.sm } });
