import Volume2 from 'lucide-react-native/icons/volume-2';
import { useStore } from 'zustand';
import { SwitchRow } from '../../ui/OptionRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { SpotifySection } from '../spotify/SpotifySection';
import { VoiceSection } from '../voice/VoiceSection';
import { DataSection } from './DataSection';
import { KeyboardSection } from './KeyboardSection';
import { LibrarySection } from './LibrarySection';

export function SettingsScreen() {
  const { device, notices, settings } = useApp();
  const evenLoudness = useStore(settings.store, (values) => values.evenLoudness);
  const go = useGo();
  const words = strings.settings;
  return (
    <Screen scroll title={strings.pages.Settings} onBack={go.back}>
      <LibrarySection />
      <VoiceSection />
      <SpotifySection />
      <Section title={words.playback}>
        <SwitchRow
          icon={Volume2}
          title={words.evenLoudness}
          description={words.evenLoudnessDetail}
          value={evenLoudness}
          onChange={(on) => notices.watch(settings.update({ evenLoudness: on }))}
        />
      </Section>
      <DataSection />
      {device.platform === 'web' && <KeyboardSection />}
      <Section title={words.privacy} note={words.privacyNote} />
    </Screen>
  );
}
