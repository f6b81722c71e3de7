import Equal from 'lucide-react-native/icons/equal';
import { useRef } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from '../../ui/IconButton';
import { touches } from '../../ui/touches';

const DRAGGED_FROM = 4;

interface Props {
  label: string;
  onLift: () => void;
  /** It was pressed without being dragged. */
  onPress: () => void;
}

/** The handle of a row in a list that can be reordered. */
export function Grip({ label, onLift, onPress }: Props) {
  const drag = useReorderableDrag();
  // The grip travels with a mouse, so a browser ends every such drag with a click on it.
  const pointer = useRef({ downY: 0, dragged: false });
  const lift = () => {
    onLift();
    drag();
  };
  return (
    <View
      {...touches('drag')}
      onTouchStart={lift}
      onPointerDown={({ nativeEvent }) => {
        pointer.current = { downY: nativeEvent.pageY, dragged: false };
        lift();
      }}
      onPointerUp={({ nativeEvent }) => {
        pointer.current.dragged =
          Math.abs(nativeEvent.pageY - pointer.current.downY) > DRAGGED_FROM;
      }}
    >
      <IconButton
        icon={Equal}
        tone="secondary"
        label={label}
        onPress={() => {
          if (!pointer.current.dragged) onPress();
          pointer.current.dragged = false;
        }}
      />
    </View>
  );
}
