import { ScrollView, StyleSheet, View } from 'react-native';
import type { ImportPreview } from '../../core/collections/m3u/playlistFiles';
import { Dialog } from '../../ui/Dialog';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

const MOST_LINES_SHOWN = 100;
const MOST_CHARACTERS_SHOWN = 300;

interface Props {
  preview: ImportPreview;
  onImport: () => void;
  onClose: () => void;
}

/** Lists the lines that gave no song, before anything is stored. */
export function ImportReport({ preview: { name, trackIds, skipped }, onImport, onClose }: Props) {
  const words = strings.playlistImport;
  const found = trackIds.length;
  return (
    <Dialog
      title={found > 0 ? words.partly(name) : words.refused}
      message={words.matched(found, found + skipped.length)}
      confirm={found > 0 ? { label: words.confirm(found), onPress: onImport } : undefined}
      onClose={onClose}
    >
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        style={styles.lines}
        contentContainerStyle={styles.gaps}
      >
        {skipped.slice(0, MOST_LINES_SHOWN).map((line) => (
          <View key={line.line}>
            <Text variant="caption" tone="secondary">
              {words.skipped(line)}
            </Text>
            <Text variant="detail">{line.location.slice(-MOST_CHARACTERS_SHOWN)}</Text>
          </View>
        ))}
        {skipped.length > MOST_LINES_SHOWN && (
          <Text variant="detail" tone="secondary">
            {words.moreSkipped(skipped.length - MOST_LINES_SHOWN)}
          </Text>
        )}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({ lines: { maxHeight: 240 }, gaps: { gap: space.sm } });
