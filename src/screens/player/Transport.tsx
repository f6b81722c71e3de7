import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useStore } from 'zustand';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';

interface Props {
  size?: number;
  kind?: 'plain' | 'tonal' | 'primary';
}

export function PlayButton(look: Props) {
  const { notices, player } = useApp();
  const isOn = useStore(player.store, ({ status }) => status === 'playing' || status === 'loading');
  return (
    <IconButton
      {...look}
      filled
      icon={isOn ? Pause : Play}
      label={isOn ? strings.player.pause : strings.player.play}
      onPress={() => notices.watch(player.toggle())}
    />
  );
}

export function SkipButton({ to, ...look }: Props & { to: 'next' | 'previous' }) {
  const { notices, player } = useApp();
  return (
    <IconButton
      {...look}
      filled
      icon={to === 'next' ? SkipForward : SkipBack}
      label={strings.player[to]}
      onPress={() => notices.watch(player[to]())}
    />
  );
}
