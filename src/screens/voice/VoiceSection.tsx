import Languages from 'lucide-react-native/icons/languages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Speech from 'lucide-react-native/icons/speech';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { SettingValues } from '../../core/settings';
import { VOICE_LANGUAGES } from '../../core/voice/voiceLanguages';
import { ActionRow, ChoiceRow, SwitchRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { ShortcutRows } from '../settings/ShortcutRows';

const CHOICES = [
  { tag: null, name: strings.voice.systemLanguage },
  ...VOICE_LANGUAGES.map((tag) => ({ tag, name: strings.voice.languages[tag] })),
];

export function VoiceSection() {
  const { notices, settings, voice } = useApp();
  const { spokenReplies, voiceLanguage } = useStore(settings.store);
  const [isChoosing, setIsChoosing] = useState(false);
  const update = (changes: Partial<SettingValues>) => notices.watch(settings.update(changes));

  return (
    <Section title={strings.voice.name}>
      <ShortcutRows />
      <SwitchRow
        icon={Speech}
        title={strings.voice.spokenReplies}
        description={strings.voice.spokenRepliesNote}
        value={spokenReplies}
        onChange={(on) => update({ spokenReplies: on })}
      />
      <ActionRow
        opens
        icon={Languages}
        title={strings.voice.language}
        value={CHOICES.find(({ tag }) => tag === voiceLanguage)?.name ?? voice.language}
        onPress={() => setIsChoosing(true)}
      />
      <ActionRow
        opens
        icon={MessageCircle}
        title={strings.voice.whatCanISay}
        onPress={() => voice.rest('help')}
      />

      {isChoosing && (
        <Sheet title={strings.voice.language} onClose={() => setIsChoosing(false)}>
          <View role="radiogroup" aria-label={strings.voice.language}>
            {CHOICES.map(({ tag, name }) => (
              <ChoiceRow
                key={name}
                title={name}
                chosen={tag === voiceLanguage}
                onPress={() => {
                  update({ voiceLanguage: tag });
                  setIsChoosing(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}
