import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Cover } from './Cover';
import { Text } from './Text';
import { radius, space, typeScale } from './tokens';
import { Touchable } from './Touchable';

/** The space around a card's cover. Neighbouring covers are twice this apart. */
export const CARD_PADDING = space.sm;
const SHELF_COVER = 132;
const TEXT_HEIGHT = typeScale.label.lineHeight + typeScale.detail.lineHeight;

/** The height of a card beyond that of its cover. */
export function useCardExtraHeight(): number {
  return Math.ceil(TEXT_HEIGHT * useWindowDimensions().fontScale) + space.sm + CARD_PADDING * 2;
}

interface Props {
  title: string;
  subtitle: string;
  /** A third, smaller line. Only for shelves, whose cards are not placed by height. */
  note?: string;
  artwork: string | null;
  /** Colours the tile when there is no artwork; by default the title does. */
  coverName?: string;
  /** The cover's side; by default that of a shelf. */
  size?: number;
  round?: boolean;
  /** After the two lines. */
  badge?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A cover with two lines beneath, for grids and shelves. */
export function CoverCard(props: Props) {
  const { title, subtitle, size = SHELF_COVER, round } = props;
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      style={[styles.card, { width: size + CARD_PADDING * 2 }]}
    >
      <Cover artwork={props.artwork} name={props.coverName ?? title} size={size} round={round} />
      <View style={styles.caption}>
        <View style={styles.lines}>
          <Text variant="label" centered={round} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" tone="secondary" centered={round} numberOfLines={1}>
            {subtitle}
          </Text>
          {props.note ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {props.note}
            </Text>
          ) : null}
        </View>
        {props.badge}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, gap: space.sm, borderRadius: radius.lg },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lines: { flex: 1 },
});
