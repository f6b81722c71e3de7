import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { VoiceState } from '../../core/voice/voiceSession';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useIsShort } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { VoiceDial } from './VoiceDial';

/** What was heard, then what came of it. */
export function Exchange({ state }: { state: VoiceState }) {
  const { device } = useApp();
  const { phase, transcript, reply } = state;
  const asks = reply?.kind === 'unsure';

  if (phase === 'replied' && reply) {
    const [headline, advice] = strings.voiceReplyText(reply);
    const isBlockedByBrowser =
      device.platform === 'web' && reply.kind === 'failed' && reply.problem === 'permission';
    return (
      <Lines state={state} above={transcript && `“${transcript}”`} headline={headline}>
        {isBlockedByBrowser ? `${advice} ${strings.voice.allowInBrowser}` : advice}
      </Lines>
    );
  }
  const status = phase === 'listening' ? strings.voice.listening : strings.voice.working;
  const prompt = asks ? strings.voiceReplyText(reply)[0] : strings.voice.prompt;
  return (
    <Lines
      state={state}
      above={status}
      headline={transcript || prompt}
      quiet={!transcript && !asks}
    >
      {asks ? strings.voice.pickPrompt : undefined}
    </Lines>
  );
}

interface LinesProps {
  state: VoiceState;
  above: string;
  headline: string;
  quiet?: boolean;
  children?: string;
}

function Lines({ state, above, headline, quiet, children }: LinesProps) {
  const { device } = useApp();
  const short = useIsShort();
  // Only replies are announced: a screen reader that spoke while listening would be transcribed.
  const isReply = state.phase === 'replied';
  useEffect(() => {
    // iOS has no live regions.
    if (isReply && device.platform === 'ios') AccessibilityInfo.announceForAccessibility(headline);
  }, [device, isReply, headline]);

  return (
    <View style={styles.lines}>
      {!(short && state.reply?.kind === 'unsure') && <VoiceDial state={state} />}
      <Text tone="secondary" centered numberOfLines={2}>
        {above}
      </Text>
      <View aria-live={isReply ? 'polite' : 'off'} style={styles.words}>
        <Text variant="transcript" tone={quiet ? 'secondary' : 'text'} centered numberOfLines={4}>
          {headline}
        </Text>
        {children ? (
          <Text tone="secondary" centered>
            {children}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'center', gap: space.sm },
  words: { alignSelf: 'stretch', gap: space.sm },
});
