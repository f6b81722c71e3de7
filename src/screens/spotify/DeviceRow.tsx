import MonitorSpeaker from 'lucide-react-native/icons/monitor-speaker';
import { useStore } from 'zustand';
import { ActionRow } from '../../ui/OptionRow';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';

/** For the Player's menu, while a Spotify track is current. */
export function DeviceRow({ closeMenu }: { closeMenu: () => void }) {
  const { spotify, notices } = useApp();
  const name = useStore(spotify.devices.store, ({ current }) => current?.name);
  return (
    <ActionRow
      icon={MonitorSpeaker}
      title={strings.spotify.devices.title}
      value={name}
      opens
      onPress={() => {
        closeMenu();
        notices.watch(spotify.output.changeDevice());
      }}
    />
  );
}
