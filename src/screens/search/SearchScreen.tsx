import { useFocusEffect } from '@react-navigation/native';
import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, type ComponentRef } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type TextInput,
} from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';
import { TextField } from '../../ui/TextField';
import { useIsWide } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { AccessBanner } from '../library/LibraryStatus';
import { StreamingResults } from '../spotify/StreamingResults';
import { useStreamingSearch } from '../spotify/useStreamingSearch';
import { DeviceResults } from './DeviceResults';
import { Genres } from './Genres';
import { useSearchText } from './useSearchText';

const LONGEST_QUERY = 200;

export function SearchScreen() {
  const { text, query, spoken, type } = useSearchText();
  const streaming = useStreamingSearch(query, { spoken });
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const wide = useIsWide();

  // On a phone the keyboard would hide the genres and the results of a spoken search.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web' && !spoken) field.current?.focus();
    }, [spoken]),
  );

  const loadMoreAtEnd: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    if (contentSize.height - contentOffset.y - layoutMeasurement.height < size.row * 2) {
      streaming.loadMore();
    }
  };
  const clear = () => {
    type('');
    field.current?.focus();
  };

  return (
    <Screen title={strings.pages.Search}>
      <View style={styles.field}>
        <TextField
          ref={field}
          role="searchbox"
          hideLabel
          label={strings.pages.Search}
          placeholder={strings.search.placeholder}
          icon={SearchIcon}
          value={text}
          onChangeText={type}
          maxLength={LONGEST_QUERY}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            text !== '' && (
              <IconButton icon={X} tone="secondary" label={strings.search.clear} onPress={clear} />
            )
          }
        />
      </View>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={loadMoreAtEnd}
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
      >
        <AccessBanner />
        {query === '' ? (
          <Genres />
        ) : (
          <View style={wide && styles.columns}>
            <View style={wide && styles.column}>
              <DeviceResults query={query} />
            </View>
            {streaming.isShown && (
              <View style={wide && styles.column}>
                <StreamingResults search={streaming} />
              </View>
            )}
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: size.column, paddingHorizontal: space.margin, paddingBottom: space.sm },
  content: { flexGrow: 1, paddingBottom: space.listEnd },
  columns: { flexDirection: 'row' },
  column: { flex: 1, maxWidth: size.column },
});
