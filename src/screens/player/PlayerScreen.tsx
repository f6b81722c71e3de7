import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMusic from 'lucide-react-native/icons/list-music';
import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors, useIsShort } from '../../ui/theme';
import { TitleBar } from '../../ui/TitleBar';
import { size, space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { MICROPHONE, MicrophoneSpot } from '../shell/MicrophoneSpot';
import type { RootRoutes } from '../shell/routes';
import { useGo } from '../shell/useGo';
import { VoiceButton } from '../voice/VoiceButton';
import { LyricsSheet } from './LyricsSheet';
import { NothingPlaying } from './NothingPlaying';
import { OptionsSheet } from './OptionsSheet';
import { QueueSheet } from './QueueSheet';
import { SeekBar } from './SeekBar';
import { SongTitle } from './SongTitle';
import { Stage } from './Stage';
import { PlayButton, SkipButton } from './Transport';
import { useContextName } from './useContextName';

const NEXT_REPEAT = { off: 'all', all: 'one', one: 'off' } as const;
const words = strings.player;

export function PlayerScreen({ route, navigation }: NativeStackScreenProps<RootRoutes, 'Player'>) {
  const { notices, player } = useApp();
  const { track, shuffle, repeat } = useStore(player.store);
  const [showsOptions, setShowsOptions] = useState(false);
  const { background } = useColors();
  const go = useGo();
  const { height } = useWindowDimensions();
  const from = useContextName();
  const short = useIsShort();
  if (!track) return <NothingPlaying />;

  const closeSheet = () => navigation.setParams({ show: undefined });
  return (
    <View style={[styles.fill, { backgroundColor: background }]}>
      <SafeAreaView style={styles.fill}>
        <TitleBar>
          <IconButton icon={ChevronDown} label={words.close} onPress={go.back} />
          <View style={styles.fill}>
            <Text variant="caption" tone="secondary" centered>
              {words.playingFrom}
            </Text>
            <Text variant="label" centered numberOfLines={1}>
              {from}
            </Text>
          </View>
          <IconButton icon={Ellipsis} label={words.options} onPress={() => setShowsOptions(true)} />
        </TitleBar>
        <Stage track={track}>
          <SongTitle track={track} lines={short ? 1 : 2} />
          <SeekBar />
          <View
            style={[
              styles.line,
              { marginVertical: height > size.tallWindow ? space.md : 0 },
              short && styles.clearOfMicrophone,
            ]}
          >
            <IconButton
              icon={Shuffle}
              kind={shuffle ? 'on' : 'plain'}
              label={words.shuffle(shuffle)}
              onPress={() => notices.watch(player.setShuffle(!shuffle))}
            />
            <SkipButton to="previous" size={short ? size.target : 64} />
            <PlayButton kind="primary" size={short ? 64 : 80} />
            <SkipButton to="next" size={short ? size.target : 64} />
            <IconButton
              icon={repeat === 'one' ? Repeat1 : Repeat}
              kind={repeat === 'off' ? 'plain' : 'on'}
              label={words.repeat[repeat]}
              onPress={() => notices.watch(player.setRepeat(NEXT_REPEAT[repeat]))}
            />
          </View>
          <View style={[styles.footer, { height: short ? size.row : MICROPHONE.height }]}>
            <Button
              icon={ListMusic}
              label={words.queue}
              onPress={() => navigation.setParams({ show: 'queue' })}
            />
          </View>
        </Stage>
      </SafeAreaView>
      <MicrophoneSpot>
        <VoiceButton size={MICROPHONE.button} />
      </MicrophoneSpot>
      {showsOptions && <OptionsSheet track={track} onClose={() => setShowsOptions(false)} />}
      {route.params?.show === 'queue' && (
        <QueueSheet track={track} from={from} onClose={closeSheet} />
      )}
      {route.params?.show === 'lyrics' && <LyricsSheet track={track} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { flexDirection: 'row', alignItems: 'center' },
  clearOfMicrophone: { marginRight: MICROPHONE.width - space.margin },
});
