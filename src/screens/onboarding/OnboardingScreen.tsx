import Mic from 'lucide-react-native/icons/mic';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { ShortcutRows } from '../settings/ShortcutRows';

const words = strings.onboarding;

/** A refusal at either step leads on all the same; Home then shows the way back. */
export function OnboardingScreen() {
  const { notices, scanner, settings, shortcut, voice } = useApp();
  const [step, setStep] = useState<'music' | 'voice'>('music');

  const finish = () => notices.watch(settings.update({ onboarded: true }));
  const leaveMusic = () => (voice.canListen ? setStep('voice') : finish());
  const askForMusic = () =>
    scanner.kind === 'import' ? scanner.addMusic() : scanner.requestAccess();

  return (
    <Screen scroll centered title={strings.common.appName}>
      {step === 'music' ? (
        <EmptyState icon={Radio} title={words.music} message={words.musicDetail[scanner.kind]}>
          <Button
            kind="primary"
            label={words.musicAction[scanner.kind]}
            onPress={() => notices.watch(askForMusic().finally(leaveMusic))}
          />
          <Button label={words.skip} onPress={leaveMusic} />
        </EmptyState>
      ) : (
        <>
          <EmptyState icon={Mic} title={words.voice} message={words.voiceDetail}>
            <Button
              kind="primary"
              label={words.voiceAction}
              onPress={() => notices.watch(voice.requestPermission().finally(finish))}
            />
            <Button label={words.skip} onPress={finish} />
          </EmptyState>
          {shortcut.worksOnLockedPhone && <ShortcutRows />}
        </>
      )}
    </Screen>
  );
}
