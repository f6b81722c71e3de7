import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { DialRing } from '../../ui/DialRing';
import { Icon } from '../../ui/Icon';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors, useIsShort } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

interface Props {
  icon: LucideIcon;
  /** How far onboarding has come, which the dial shows. */
  share: number;
  title: string;
  message: string;
  action: string;
  onAccept: () => void;
  onSkip: () => void;
  children?: ReactNode;
}

/** One step of onboarding. The buttons stay under the thumb, whatever has to scroll above them. */
export function Welcome({ icon, share, title, message, action, children, ...answers }: Props) {
  const colors = useColors();
  const short = useIsShort();
  const dial = Math.round(Math.min(240, useWindowDimensions().height * 0.28));
  const knob = { width: dial * 0.72, height: dial * 0.72, backgroundColor: colors.accentSoft };
  return (
    <SafeAreaView style={styles.page}>
      <Text variant="label" tone="secondary" centered style={styles.name}>
        {strings.common.appName}
      </Text>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.message}>
          {!short && (
            <DialRing size={dial} lit={share}>
              <View style={[styles.knob, knob]}>
                <Icon icon={icon} size={dial * 0.32} tone="accent" />
              </View>
            </DialRing>
          )}
          <Text variant="pageTitle" heading={1} centered style={styles.title}>
            {title}
          </Text>
          <Text tone="secondary" centered>
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        <Button kind="primary" label={action} onPress={answers.onAccept} style={styles.accept} />
        <Button kind="quiet" label={strings.onboarding.skip} onPress={answers.onSkip} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: 460, maxHeight: 900, alignSelf: 'center' },
  name: { marginTop: space.xl },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingVertical: space.lg },
  message: { alignItems: 'center', gap: space.md, paddingHorizontal: space.xl },
  knob: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  title: { marginTop: space.md },
  buttons: { gap: space.xs, paddingHorizontal: space.margin, paddingBottom: space.lg },
  accept: { minHeight: 56, borderRadius: radius.xl },
});
