import KeyRound from 'lucide-react-native/icons/key-round';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ActionRow, SwitchRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { SpotifyMark } from '../../ui/SpotifyMark';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { ClientIdDialog } from './ClientIdDialog';

const words = strings.spotify.account;

export function SpotifySection() {
  const { spotify, settings, notices, device } = useApp();
  const { account } = spotify;
  const { status, displayName, problem } = useStore(account.store);
  const ownClientId = useStore(settings.store, (values) => values.spotifyClientId);
  const voiceUsesSpotify = useStore(settings.store, (values) => values.voiceUsesSpotify);
  const [dialog, setDialog] = useState<'clientId' | 'disconnect' | null>(null);
  const colors = useColors();

  const closeDialog = () => setDialog(null);
  const connect = () =>
    ownClientId || account.hasDefaultClientId
      ? notices.watch(account.connect())
      : setDialog('clientId');
  const disconnect = () => {
    closeDialog();
    notices.watch(spotify.disconnect());
  };

  const headline = {
    none: strings.spotify.name,
    connecting: words.connecting,
    connected: words.connected(displayName),
    reconnect: words.signedOut,
  }[status];

  return (
    <Section title={words.title}>
      <View style={[styles.card, { backgroundColor: colors.raised }]}>
        <View style={styles.headline}>
          <SpotifyMark />
          <Text variant="row" aria-live="polite" style={styles.grow}>
            {headline}
          </Text>
        </View>
        {(status === 'none' || device.platform === 'web') && (
          <Text variant="detail" tone="secondary">
            {status === 'none' ? words.invitation : words.forThisTab}
          </Text>
        )}
        {problem && (
          <Text role="alert" variant="detail" tone="danger">
            {strings.spotifyProblemText(problem)}
          </Text>
        )}
        <View style={styles.buttons}>
          {status !== 'connected' && (
            <Button
              kind="primary"
              label={status === 'reconnect' ? words.reconnect : words.connect}
              disabled={status === 'connecting'}
              onPress={connect}
            />
          )}
          {(status === 'connected' || status === 'reconnect') && (
            <Button label={words.disconnect} onPress={() => setDialog('disconnect')} />
          )}
        </View>
      </View>
      {status !== 'connected' && (
        <ActionRow
          icon={KeyRound}
          title={strings.spotify.clientId.title}
          value={clientIdSummary(ownClientId, account.hasDefaultClientId)}
          opens
          onPress={() => setDialog('clientId')}
        />
      )}
      <SwitchRow
        icon={Mic}
        title={words.voice}
        description={words.voiceConflict}
        value={voiceUsesSpotify}
        onChange={(on) => notices.watch(settings.update({ voiceUsesSpotify: on }))}
      />
      {dialog === 'clientId' && <ClientIdDialog onClose={closeDialog} />}
      {dialog === 'disconnect' && (
        <Dialog
          title={words.confirmDisconnect}
          message={words.disconnectEffect}
          confirm={{ label: words.disconnect, destructive: true, onPress: disconnect }}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}

function clientIdSummary(ownClientId: string | null, hasDefault: boolean) {
  const { own, builtIn, notSet } = strings.spotify.clientId;
  if (ownClientId) return own(ownClientId);
  return hasDefault ? builtIn : notSet;
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    marginHorizontal: space.margin,
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
