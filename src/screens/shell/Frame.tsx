import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors, useIsShort, useIsWide } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { MiniPlayer } from '../player/MiniPlayer';
import { VoiceButton } from '../voice/VoiceButton';
import { MICROPHONE, MicrophoneSpot } from './MicrophoneSpot';
import { TabBar } from './TabBar';

/** Pages end behind the mini player, which makes it float without hiding a row for good. */
const MINI_PLAYER_OVERLAP = space.margin;

function useMiniPlayerPlace() {
  const hasSong = useStore(useApp().player.store, ({ track }) => track !== null);
  const [wide, short] = [useIsWide(), useIsShort()];
  if (!hasSong) return null;
  return wide || short ? 'inDock' : 'aboveDock';
}

/** The height of the tabs and the mini player together. */
export function useDockHeight(): number {
  return MICROPHONE.height + (useMiniPlayerPlace() === 'aboveDock' ? size.row : 0);
}

/** What surrounds every browsing page: tabs, mini player and microphone. */
export function Frame({ tab, children }: { tab: string; children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const miniPlayer = useMiniPlayerPlace();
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
      {/* The dock comes first in the order of focus, so that no long list stands before it. */}
      <View style={styles.upwards}>
        <View style={[styles.above, sides, { paddingBottom: insets.bottom }]}>
          <View style={styles.dock}>
            {!wide && <TabBar current={tab} />}
            {wide && miniPlayer === null && (
              <Text tone="secondary" numberOfLines={1} style={[styles.besideRail, styles.idle]}>
                {strings.player.idle}
              </Text>
            )}
            {miniPlayer === 'inDock' && (
              <View style={[styles.dockedMiniPlayer, wide && styles.besideRail]}>
                <MiniPlayer />
              </View>
            )}
          </View>
          {miniPlayer === 'aboveDock' && (
            <View style={styles.miniPlayer}>
              <MiniPlayer />
            </View>
          )}
        </View>
        <MicrophoneSpot>
          <VoiceButton size={MICROPHONE.button} />
        </MicrophoneSpot>
        <View style={styles.fill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  upwards: { flex: 1, flexDirection: 'column-reverse' },
  above: { flexDirection: 'column-reverse', zIndex: 1 },
  rail: { width: 208 },
  name: { margin: space.xl, marginTop: space.xxl },
  railTabs: { paddingHorizontal: space.sm },
  miniPlayer: { marginTop: -MINI_PLAYER_OVERLAP, marginHorizontal: space.sm },
  dockedMiniPlayer: { flex: 1.6, marginHorizontal: space.sm },
  besideRail: { marginLeft: space.xxl, marginRight: space.lg },
  idle: { flex: 1, textAlign: 'right' },
  dock: {
    height: MICROPHONE.height,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: MICROPHONE.width,
  },
});
