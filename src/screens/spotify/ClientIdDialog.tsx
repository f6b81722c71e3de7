import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isClientId } from '../../core/spotify/account/account';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toasts';
import { useApp } from '../appContext';

const words = strings.spotify.clientId;

export function ClientIdDialog({ onClose }: { onClose: () => void }) {
  const { spotify, settings, notices, device } = useApp();
  const { account } = spotify;
  const [text, setText] = useState(settings.values.spotifyClientId ?? '');
  const [refused, setRefused] = useState(false);

  const save = () => {
    const clientId = text.trim();
    if (clientId !== '' && !isClientId(clientId)) return setRefused(true);
    notices.watch(account.setClientId(clientId || null).then(onClose));
  };
  const copy = () =>
    notices.watch(
      device.copyText(account.redirectUri).then(() => showToast({ text: words.copied })),
    );

  return (
    <Dialog title={words.title} confirm={{ label: words.save, onPress: save }} onClose={onClose}>
      <Text variant="detail" tone="secondary">
        {words.explanation}
      </Text>
      <View style={styles.redirect}>
        <View style={styles.address}>
          <Text variant="label" tone="secondary">
            {words.redirectUri}
          </Text>
          <Text variant="detail" selectable>
            {account.redirectUri}
          </Text>
        </View>
        <IconButton icon={Copy} label={words.copy} onPress={copy} />
      </View>
      <TextField
        label={words.title}
        value={text}
        placeholder={account.hasDefaultClientId ? words.leaveEmpty : undefined}
        error={refused ? words.invalid : null}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(typed) => {
          setText(typed);
          setRefused(false);
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  redirect: { flexDirection: 'row', alignItems: 'center' },
  address: { flex: 1 },
});
