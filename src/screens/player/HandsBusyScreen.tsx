import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { SpotifyAttribution } from '../spotify/SpotifyAttribution';
import { VoiceButton } from '../voice/VoiceButton';
import { NothingPlaying } from './NothingPlaying';
import { Stage } from './Stage';
import { PlayButton, SkipButton } from './Transport';

const GAP = space.md;
const SMALLEST_BUTTON = 80;

export function HandsBusyScreen() {
  const { device, player } = useApp();
  const track = useStore(player.store, (state) => state.track);
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [{ width }, onLayout] = useSize();
  const go = useGo();
  useEffect(() => device.keepScreenOn(), [device]);
  if (!track) return <NothingPlaying />;

  const size = Math.floor(Math.max(SMALLEST_BUTTON, Math.min((width - GAP * 2) / 3, height * 0.3)));
  return (
    <Screen
      title={track.title}
      onBack={go.back}
      actions={track.source === 'stream' && <SpotifyAttribution track={track} />}
    >
      <Stage track={track}>
        <View onLayout={onLayout} style={[styles.controls, { marginBottom: bottom + space.lg }]}>
          <View style={styles.transport}>
            <SkipButton to="previous" kind="tonal" size={size} />
            <PlayButton kind="primary" size={size} />
            <SkipButton to="next" kind="tonal" size={size} />
          </View>
          <VoiceButton size={size} style={styles.microphone} />
        </View>
      </Stage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.lg },
  transport: { flexDirection: 'row', justifyContent: 'space-between' },
  // As wide as the screen: it can be hit, and told from Play, without looking.
  microphone: { width: '100%' },
});
