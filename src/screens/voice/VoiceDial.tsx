import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isFailure } from '../../core/voice/reply';
import type { VoiceState } from '../../core/voice/voiceSession';
import { DialRing } from '../../ui/DialRing';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

const LOOKS = {
  open: { icon: Mic, ground: 'accentFill', tone: 'onAccentFill', lit: 0.25 },
  done: { icon: Check, ground: 'accentSoft', tone: 'accent', lit: 1 },
  notFound: { icon: Search, ground: 'tonal', tone: 'text', lit: 0 },
  failed: { icon: MicOff, ground: 'tonal', tone: 'text', lit: 0 },
} as const;

function lookOf({ phase, reply }: VoiceState) {
  if (phase !== 'replied' || !reply) return LOOKS.open;
  if (reply.kind === 'noMatch' || reply.kind === 'unsure') return LOOKS.notFound;
  return isFailure(reply) ? LOOKS.failed : LOOKS.done;
}

/** A knob whose lit marks sweep round while the microphone is open. */
export function VoiceDial({ state }: { state: VoiceState }) {
  const colors = useColors();
  const { icon, ground, tone, lit } = lookOf(state);
  const rotate = useSweep(state.phase !== 'replied');
  // The options need the room on a small phone.
  const size = state.reply?.kind === 'unsure' ? 80 : 120;
  const knob = { width: size * 0.68, height: size * 0.68, backgroundColor: colors[ground] };
  return (
    <View aria-hidden style={styles.dial}>
      <Animated.View style={{ transform: [{ rotate }] }}>
        <DialRing size={size} lit={lit} />
      </Animated.View>
      <View style={[styles.knob, knob]}>
        <Icon icon={icon} size={size * 0.3} tone={tone} />
      </View>
    </View>
  );
}

function useSweep(running: boolean) {
  const still = useReducedMotion();
  const [turns] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!running || still) return;
    const sweep = Animated.loop(
      Animated.timing(turns, {
        toValue: 1,
        duration: 2400,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    sweep.start();
    return () => sweep.reset();
  }, [running, still, turns]);
  return turns.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', marginBottom: space.xs },
  knob: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
