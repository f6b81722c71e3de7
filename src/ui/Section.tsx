import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  /** A sentence under the rows. */
  note?: string;
  /** At the end of the title's line. */
  trailing?: ReactNode;
  /** It starts the page, so it needs less room above. */
  first?: boolean;
  children?: ReactNode;
}

/** A titled group of rows, in Settings, Search or on Home. */
export function Section({ title, note, trailing, first, children }: Props) {
  return (
    <View style={first ? styles.first : styles.section}>
      <View style={styles.titleLine}>
        <Text variant="heading" heading={2} style={styles.title}>
          {title}
        </Text>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {children}
      {note ? (
        <Text variant="detail" tone="secondary" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.xl },
  first: { marginTop: space.sm },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.margin,
    marginBottom: space.sm,
  },
  title: { flex: 1 },
  // A full-size target that makes the line no taller.
  trailing: { marginVertical: -space.md },
  note: { paddingHorizontal: space.margin, marginTop: space.xs },
});
