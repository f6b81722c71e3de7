import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Cover } from '../../ui/Cover';
import { formatTime } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { SpotifyMark } from '../../ui/SpotifyMark';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors, useIsWide } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { PlayButton, SkipButton } from './Transport';

function ProgressLine() {
  const { positionMs, durationMs } = useStore(useApp().player.progress);
  return <ProgressBar share={positionMs / durationMs} height={2} />;
}

function Times() {
  const { positionMs, durationMs } = useStore(useApp().player.progress);
  return (
    <Text variant="detail" tone="secondary" tabular style={styles.times}>
      {strings.player.position(formatTime(positionMs), formatTime(durationMs))}
    </Text>
  );
}

export function MiniPlayer() {
  const track = useStore(useApp().player.store, (state) => state.track);
  const colors = useColors();
  const go = useGo();
  const wide = useIsWide();
  if (!track) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.raised, boxShadow: colors.shadow }]}>
      <Touchable
        label={strings.player.open(track.title, track.artist)}
        onPress={() => go.player()}
        style={styles.song}
      >
        <Cover artwork={track.artwork} name={track.album ?? track.title} size={44} />
        <View style={styles.words}>
          <Text variant="row" numberOfLines={1}>
            {track.title}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={1}>
            {track.artist}
          </Text>
        </View>
        {track.source === 'stream' && <SpotifyMark />}
      </Touchable>
      {wide && <Times />}
      {wide && <SkipButton to="previous" />}
      <PlayButton />
      <SkipButton to="next" />
      <View style={styles.progress}>
        <ProgressLine />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.lg,
  },
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  times: { marginHorizontal: space.lg },
  words: { flex: 1 },
  progress: { position: 'absolute', left: space.margin, right: space.margin, bottom: 0 },
});
