import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { useColors } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Words {
  title: string;
  /** Wraps under the title. */
  description?: string;
  icon?: LucideIcon;
  disabled?: boolean;
}

type BaseProps = Words &
  Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> & {
    label?: string;
    tone?: Tone;
    end?: ReactNode;
  };

function OptionRow({ title, description, icon, tone, end, label, ...touch }: BaseProps) {
  return (
    <Touchable label={label ?? title} accessibilityHint={description} style={styles.row} {...touch}>
      {icon && <Icon icon={icon} size={22} tone={tone ?? 'secondary'} />}
      <View style={styles.words}>
        <Text variant="row" tone={tone}>
          {title}
        </Text>
        {description ? (
          <Text variant="detail" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {end}
    </Touchable>
  );
}

interface ActionProps extends Words {
  /** The current choice, when the row opens a list of choices. */
  value?: string;
  /** Shows that the row leads somewhere. */
  opens?: boolean;
  destructive?: boolean;
  onPress: () => void;
}

/** An entry of a menu or of Settings. */
export function ActionRow({ value, opens, destructive, ...row }: ActionProps) {
  return (
    <OptionRow
      {...row}
      label={value ? `${row.title}, ${value}` : row.title}
      tone={destructive ? 'danger' : undefined}
      end={
        <>
          {value ? (
            <Text tone="secondary" numberOfLines={2} style={styles.value}>
              {value}
            </Text>
          ) : null}
          {opens && <Icon icon={ChevronRight} size={20} tone="secondary" />}
        </>
      }
    />
  );
}

/** One of several choices. Put them in a view with the role `radiogroup`. */
export function ChoiceRow({ chosen, ...row }: Words & { chosen: boolean; onPress: () => void }) {
  return (
    <OptionRow
      {...row}
      role="radio"
      aria-checked={chosen}
      tone={chosen ? 'accent' : undefined}
      end={chosen && <Icon icon={Check} tone="accent" />}
    />
  );
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: Words & { value: boolean; onChange: (value: boolean) => void }) {
  const colors = useColors();
  const track = value
    ? ({
        alignItems: 'flex-end',
        backgroundColor: colors.accentFill,
        borderColor: colors.accentFill,
      } as const)
    : { borderColor: colors.tick };
  return (
    <OptionRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.track, track]}>
          <View
            style={[styles.thumb, { backgroundColor: value ? colors.onAccentFill : colors.tick }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: radius.round },
  thumb: { width: 18, height: 18, borderRadius: radius.round },
});
