import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Track } from '../../core/library/track';
import { Cover } from '../../ui/Cover';
import { formatTime } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { SpotifyMark } from '../../ui/SpotifyMark';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors, useIsWide } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { TuningScale } from '../../ui/TuningScale';
import { useApp } from '../appContext';
import { useContextName } from '../player/useContextName';
import { useGo } from '../shell/useGo';

/** Resumes where the listener left off. While the song plays, it opens the Player instead. */
export function ContinueCard({ track }: { track: Track }) {
  const { player, notices } = useApp();
  const colors = useColors();
  const go = useGo();
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const playing = useStore(player.store, ({ status }) => status === 'playing');
  const from = useContextName();

  const coverSize = wide ? 216 : Math.min(160, Math.round(width * 0.34));
  const transport = (
    <View style={styles.transport}>
      <Position />
      <View style={[styles.knob, { backgroundColor: colors.accentFill }]}>
        <Icon icon={playing ? AudioLines : Play} filled={!playing} tone="onAccentFill" />
      </View>
    </View>
  );

  return (
    <Touchable
      solid
      label={strings.home.resume(track.title, track.artist)}
      onPress={() => (playing ? go.player() : notices.watch(player.play()))}
      style={[styles.card, { backgroundColor: colors.raised }]}
    >
      <View style={[styles.top, wide && styles.wideTop]}>
        <Cover artwork={track.artwork} name={track.album ?? track.title} size={coverSize} />
        <View style={styles.words}>
          {from !== '' && (
            <Text variant="detail" tone="accent" numberOfLines={1}>
              {strings.home.from(from)}
            </Text>
          )}
          <Text variant={wide ? 'pageTitle' : 'title'} numberOfLines={2}>
            {track.title}
          </Text>
          <View style={styles.artist}>
            {track.source === 'stream' && <SpotifyMark />}
            <Text tone="secondary" numberOfLines={1} style={styles.shrink}>
              {track.artist}
            </Text>
          </View>
          {wide && transport}
        </View>
      </View>
      {!wide && transport}
    </Touchable>
  );
}

/** The only part of Home that follows the position. */
function Position() {
  const { positionMs, durationMs } = useStore(useApp().player.progress);
  return (
    <View style={styles.position}>
      <TuningScale share={durationMs ? positionMs / durationMs : 0} />
      <View style={styles.times}>
        <Text variant="detail" tabular>
          {formatTime(positionMs)}
        </Text>
        <Text variant="detail" tone="secondary" tabular>
          {durationMs ? formatTime(durationMs) : ''}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.margin, padding: space.lg, borderRadius: radius.xl },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  wideTop: { gap: space.xxl, paddingRight: space.lg },
  words: { flex: 1, gap: 2 },
  artist: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
  transport: { flexDirection: 'row', alignItems: 'center', gap: space.lg, marginTop: space.lg },
  position: { flex: 1 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  knob: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
