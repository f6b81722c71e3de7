import Mic from 'lucide-react-native/icons/mic';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';

export function VoiceButton(look: { size: number; style?: StyleProp<ViewStyle> }) {
  const { voice } = useApp();
  return (
    <IconButton
      icon={Mic}
      kind="primary"
      {...look}
      label={strings.voice.name}
      onPress={() => void voice.listen({ origin: 'button' })}
    />
  );
}
