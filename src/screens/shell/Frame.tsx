import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors, useIsWide } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { MiniPlayer } from '../player/MiniPlayer';
import { VoiceButton } from '../voice/VoiceButton';
import { MICROPHONE, MicrophoneSpot } from './MicrophoneSpot';
import { TabBar } from './TabBar';

/** Pages end behind the mini player, which makes it float without hiding a row for good. */
const MINI_PLAYER_OVERLAP = space.margin;

/** The height of the mini player and tabs together. */
export const DOCK_HEIGHT = size.row + MICROPHONE.height;

/** What surrounds every browsing page: tabs, mini player and microphone. */
export function Frame({ tab, children }: { tab: string; children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const sides = { paddingLeft: wide ? 0 : insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      {wide && (
        <View
          style={[
            styles.rail,
            { backgroundColor: colors.raised, paddingTop: insets.top, paddingLeft: insets.left },
          ]}
        >
          <Text variant="heading" style={styles.name}>
            {strings.common.appName}
          </Text>
          <View style={styles.railTabs}>
            <TabBar vertical current={tab} />
          </View>
        </View>
      )}
      <View style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        <View style={[sides, { paddingBottom: insets.bottom }]}>
          {!wide && (
            <View style={styles.miniPlayer}>
              <MiniPlayer />
            </View>
          )}
          <View style={styles.dock}>
            {wide ? (
              <View style={styles.wideMiniPlayer}>
                <MiniPlayer />
              </View>
            ) : (
              <TabBar current={tab} />
            )}
          </View>
        </View>
      </View>
      <MicrophoneSpot>
        <VoiceButton size={MICROPHONE.button} />
      </MicrophoneSpot>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  rail: { width: 208 },
  name: { margin: space.xl, marginTop: space.xxl },
  railTabs: { paddingHorizontal: space.sm },
  miniPlayer: { marginTop: -MINI_PLAYER_OVERLAP, marginHorizontal: space.sm },
  wideMiniPlayer: { flex: 1, marginLeft: space.xxl, marginRight: space.lg },
  dock: {
    height: MICROPHONE.height,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: MICROPHONE.width,
  },
});
