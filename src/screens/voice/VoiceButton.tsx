import Mic from 'lucide-react-native/icons/mic';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';

export function VoiceButton({ size }: { size?: number }) {
  const { voice } = useApp();
  return (
    <IconButton
      icon={Mic}
      kind="primary"
      size={size}
      label={strings.voice.name}
      onPress={() => void voice.listen({ origin: 'button' })}
    />
  );
}
