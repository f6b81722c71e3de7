import { FlatList, StyleSheet, View } from 'react-native';
import { folderOf, nameOf } from '../../core/library/paths';
import type { Problem } from '../../core/library/problems';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

const text = strings.librarySettings;

export function ScanProblemsSheet(props: { problems: Problem[]; onClose: () => void }) {
  return (
    <Sheet title={text.problems} tall onClose={props.onClose}>
      <FlatList
        data={props.problems}
        keyExtractor={({ path }) => path}
        // It holds nothing to press, so the keyboard needs the list itself to scroll it.
        tabIndex={0}
        contentContainerStyle={styles.list}
        renderItem={({ item: { path, reason } }) => (
          <View accessible>
            <Text>{text.problemText(nameOf(path), reason)}</Text>
            {path.includes('/') && (
              <Text variant="detail" tone="secondary">
                {folderOf(path)}
              </Text>
            )}
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg, paddingHorizontal: space.margin, paddingVertical: space.md },
});
