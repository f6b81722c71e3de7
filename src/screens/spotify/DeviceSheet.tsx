import type { LucideIcon } from 'lucide-react-native';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speaker from 'lucide-react-native/icons/speaker';
import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { SpotifyMark } from '../../ui/SpotifyMark';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { Waiting } from './Waiting';

const words = strings.spotify.devices;

const ICONS: Record<string, LucideIcon> = { Smartphone, Computer: Laptop, TV: Tv };

/** Shown whenever Spotify playback has to ask for a device. */
export function DeviceSheet() {
  const { spotify, notices, device: thisDevice } = useApp();
  const { current, question } = useStore(spotify.devices.store);
  if (!question) return null;

  const { devices, looking, holdsUpPlayback } = question;
  const close = () => spotify.devices.answer(null);
  const lookAgain = () => notices.watch(spotify.devices.lookAgain());
  const openSpotify = () =>
    thisDevice
      .openUrl(spotify.appAddress)
      .then(lookAgain, () => showToast({ text: words.notInstalled }));

  return (
    <Sheet title={words.question} leading={<SpotifyMark />} onClose={close}>
      {devices.length > 0 && (
        <View role="radiogroup" aria-label={words.title}>
          {devices.map((device) => (
            <ChoiceRow
              key={device.id}
              icon={ICONS[device.type] ?? Speaker}
              title={device.name}
              chosen={device.id === current?.id}
              onPress={() => spotify.devices.answer(device)}
            />
          ))}
        </View>
      )}
      <View style={styles.footer}>
        <Text variant={devices.length > 0 ? 'detail' : 'body'} tone="secondary">
          {devices.length > 0 ? words.notListed : words.none}
        </Text>
        <View style={styles.buttons}>
          <Button
            kind={devices.length > 0 ? 'secondary' : 'primary'}
            label={strings.spotify.open}
            onPress={openSpotify}
          />
          {looking ? (
            <Waiting label={words.looking} />
          ) : (
            <Button label={words.lookAgain} onPress={lookAgain} />
          )}
          {holdsUpPlayback && <Button label={words.skip} onPress={close} />}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.lg, paddingHorizontal: space.margin, paddingTop: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
