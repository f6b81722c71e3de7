import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { ShortcutRows } from '../settings/ShortcutRows';
import { Welcome } from './Welcome';

const words = strings.onboarding;

/** A refusal at either step leads on all the same; Home then shows the way back. */
export function OnboardingScreen() {
  const { notices, scanner, settings, shortcut, voice } = useApp();
  const [step, setStep] = useState<'music' | 'voice'>('music');

  const finish = () => notices.watch(settings.update({ onboarded: true }));
  const leaveMusic = () => (voice.canListen ? setStep('voice') : finish());
  const askForMusic = () =>
    scanner.kind === 'import' ? scanner.addMusic() : scanner.requestAccess();

  return step === 'music' ? (
    <Welcome
      icon={AudioLines}
      share={voice.canListen ? 0.5 : 1}
      title={words.music}
      message={words.musicDetail[scanner.kind]}
      action={words.musicAction[scanner.kind]}
      onAccept={() => notices.watch(askForMusic().finally(leaveMusic))}
      onSkip={leaveMusic}
    />
  ) : (
    <Welcome
      icon={Mic}
      share={1}
      title={words.voice}
      message={words.voiceDetail}
      action={words.voiceAction}
      onAccept={() => notices.watch(voice.requestPermission().finally(finish))}
      onSkip={finish}
    >
      {shortcut.worksOnLockedPhone && <ShortcutRows />}
    </Welcome>
  );
}
