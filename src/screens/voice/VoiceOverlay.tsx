import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { VoiceState } from '../../core/voice/voiceSession';
import { IconButton } from '../../ui/IconButton';
import { Overlay } from '../../ui/Overlay';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { CommandList } from './CommandList';
import { Exchange } from './Exchange';
import { Options } from './Options';
import { TypedCommand } from './TypedCommand';
import { WaysForward } from './WaysForward';

const TITLES: Partial<Record<VoiceState['phase'], string>> = {
  help: strings.voice.whatCanISay,
  typing: strings.voice.typeTitle,
};

/** Always mounted; it shows while the voice session is open. */
export function VoiceOverlay() {
  const { voice } = useApp();
  const state = useStore(voice.store);
  const go = useGo();
  const placement = useIsWide() ? 'center' : 'bottom';
  const close = () => voice.cancel();

  useEffect(() => voice.attachOverlay(), [voice]);
  useEffect(
    () =>
      voice.onViewRequest((view) => {
        if (view === 'handsBusy') go.handsBusy();
        else go.player({ show: view === 'player' ? undefined : view });
      }),
    [voice, go],
  );

  if (state.phase === 'closed') return null;
  const { phase, reply } = state;
  const title = TITLES[phase];
  return (
    <Overlay label={strings.voice.name} placement={placement} onClose={close} style={styles.panel}>
      {title && (
        <Text variant="heading" heading={2} style={styles.title}>
          {title}
        </Text>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {phase === 'help' && <CommandList />}
        {phase === 'typing' && <TypedCommand />}
        {!title && <Exchange state={state} />}
        {phase !== 'help' && reply?.kind === 'unsure' && <Options options={reply.options} />}
        <WaysForward state={state} />
      </ScrollView>
      <IconButton
        icon={X}
        tone="secondary"
        label={strings.common.close}
        onPress={close}
        style={styles.close}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 520 },
  title: { marginTop: space.margin, marginLeft: space.margin, marginRight: size.target + space.sm },
  content: { padding: space.margin, gap: space.margin },
  close: { position: 'absolute', top: space.md, right: space.sm },
});
