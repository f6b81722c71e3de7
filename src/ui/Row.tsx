import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { radius, size, space, typeScale } from './tokens';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** The name for a screen reader; by default the title and subtitle. */
  label?: string;
  tone?: Tone;
  /** Before the title, in the title's tone. */
  mark?: LucideIcon;
  leading?: ReactNode;
  /** After the two lines. */
  badge?: ReactNode;
  /** A second column, for a wide window. */
  column?: string;
  /** Quiet text at the end of the pressable part, such as a length. */
  aside?: string;
  /** Beside the pressable part, so it may be a button of its own. */
  trailing?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

const TEXT_HEIGHT = typeScale.row.lineHeight + typeScale.detail.lineHeight;

/** Every row is this tall, which lets long lists place rows without measuring them. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return size.row + Math.ceil(TEXT_HEIGHT * Math.max(0, fontScale - 1));
}

export function Row(props: RowProps) {
  const { title, subtitle, tone = 'text', mark, column, aside, trailing } = props;
  const height = useRowHeight();
  const titleText = (
    <Text variant="row" tone={tone} numberOfLines={1} style={styles.title}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.row, { height }]}>
      <Touchable
        label={props.label ?? (subtitle ? `${title}, ${subtitle}` : title)}
        onPress={props.onPress}
        onLongPress={props.onLongPress}
        style={styles.main}
      >
        {props.leading}
        <View style={styles.lines}>
          {mark ? (
            <View style={styles.titleLine}>
              <Icon icon={mark} size={16} tone={tone} />
              {titleText}
            </View>
          ) : (
            titleText
          )}
          {subtitle ? (
            <Text variant="detail" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {props.badge}
        {column !== undefined && (
          <Text variant="detail" tone="secondary" numberOfLines={1} style={styles.column}>
            {column}
          </Text>
        )}
        {aside ? (
          <Text variant="detail" tone="secondary" tabular style={styles.aside}>
            {aside}
          </Text>
        ) : null}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
  },
  lines: { flex: 3 },
  column: { flex: 2 },
  aside: { minWidth: 44, textAlign: 'right' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1 },
});
