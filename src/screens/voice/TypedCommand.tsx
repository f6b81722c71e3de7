import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';

export function TypedCommand() {
  const { voice } = useApp();
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';
  const submit = () => {
    if (!isBlank) void voice.submitText(text);
  };
  return (
    <View style={styles.form}>
      {!voice.canListen && <Text tone="secondary">{strings.voice.noRecognizer}</Text>}
      <TextField
        hideLabel
        label={strings.voice.command}
        placeholder={strings.voice.commandPlaceholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <IconButton
            icon={ArrowUp}
            tone="accent"
            label={strings.voice.send}
            disabled={isBlank}
            onPress={submit}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
});
