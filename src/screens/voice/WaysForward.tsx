import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { isFailure } from '../../core/voice/reply';
import type { VoiceState } from '../../core/voice/voiceSession';
import { Button } from '../../ui/Button';
import { strings } from '../../ui/strings';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';

/** The overlay's buttons: whatever mends the problem, trying again, typing, and help. */
export function WaysForward({ state: { phase, reply } }: { state: VoiceState }) {
  const { device, notices, voice } = useApp();
  const go = useGo();
  const isStuck =
    phase === 'replied' && reply !== null && (isFailure(reply) || reply.kind === 'unsure');
  const problem = reply?.kind === 'failed' ? reply.problem : null;
  const needsSettings = problem === 'permission' && device.platform !== 'web';
  const listen = () => void voice.listen({ origin: 'button' });
  const leaveFor = (open: () => void) => () => {
    voice.cancel();
    open();
  };

  return (
    <View style={styles.ways}>
      {needsSettings && (
        <Button
          kind="primary"
          label={strings.voice.openSettings}
          onPress={leaveFor(() => notices.watch(device.openSystemSettings()))}
        />
      )}
      {problem === 'language' && (
        <Button
          kind="primary"
          label={strings.voice.changeLanguage}
          onPress={leaveFor(go.settings)}
        />
      )}
      {isStuck && (
        <Button
          kind={
            needsSettings || problem === 'language' || !isFailure(reply) ? 'secondary' : 'primary'
          }
          label={strings.common.tryAgain}
          onPress={listen}
        />
      )}
      <View style={styles.quiet}>
        {voice.canListen && (phase === 'typing' || phase === 'help') && (
          <Button kind="quiet" icon={Mic} label={strings.voice.speak} onPress={listen} />
        )}
        {phase !== 'typing' && (
          <Button
            kind="quiet"
            icon={Keyboard}
            label={strings.voice.type}
            onPress={() => voice.rest('typing')}
          />
        )}
        {phase !== 'help' && (
          <Button
            kind="quiet"
            label={strings.voice.whatCanISay}
            onPress={() => voice.rest('help')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.sm },
  quiet: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
});
