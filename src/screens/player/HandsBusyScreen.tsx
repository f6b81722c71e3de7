import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { SpotifyAttribution } from '../spotify/SpotifyAttribution';
import { VoiceButton } from '../voice/VoiceButton';
import { NothingPlaying } from './NothingPlaying';
import { Stage } from './Stage';
import { PlayButton, SkipButton } from './Transport';

export function HandsBusyScreen() {
  const { device, player } = useApp();
  const track = useStore(player.store, (state) => state.track);
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const go = useGo();
  useEffect(() => device.keepScreenOn(), [device]);
  if (!track) return <NothingPlaying />;

  const size = Math.min(140, Math.floor(Math.min(width, height) * 0.28));
  return (
    <Screen
      title={track.title}
      onBack={go.back}
      actions={track.source === 'stream' && <SpotifyAttribution track={track} />}
    >
      <Stage track={track}>
        <View style={styles.buttons}>
          <SkipButton to="previous" kind="tonal" size={size} />
          <PlayButton kind="primary" size={size} />
          <SkipButton to="next" kind="tonal" size={size} />
        </View>
        <View style={[styles.buttons, { marginBottom: bottom + space.lg }]}>
          <VoiceButton size={size} />
        </View>
      </Stage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    marginVertical: space.sm,
  },
});
