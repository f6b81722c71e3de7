import Unplug from 'lucide-react-native/icons/unplug';
import { useStore } from 'zustand';
import { Banner } from '../../ui/Banner';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';

export function ReconnectBanner() {
  const { spotify, notices } = useApp();
  const { status, problem } = useStore(spotify.account.store);
  if (status !== 'reconnect') return null;

  const { signedOut, reconnect } = strings.spotify.account;
  return (
    <Banner
      icon={Unplug}
      text={problem ? strings.spotifyProblemText(problem) : signedOut}
      action={{ label: reconnect, onPress: () => notices.watch(spotify.account.connect()) }}
    />
  );
}
