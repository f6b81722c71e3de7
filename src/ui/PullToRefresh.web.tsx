import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialRing } from './DialRing';
import { Icon } from './Icon';
import { useColors } from './theme';
import { radius, space } from './tokens';

const PULL_TO_REFRESH = 120;

/** react-native-web's RefreshControl does nothing. The scroll view arrives as the child. */
export function PullToRefresh(props: { onRefresh: () => void; children?: ReactNode }) {
  const colors = useColors();
  const startY = useRef<number | undefined>(undefined);
  const [pulled, setPulled] = useState(0);

  const begin = ({ currentTarget, touches }: TouchEvent) => {
    const atTop = currentTarget.firstElementChild?.scrollTop === 0;
    startY.current = atTop ? touches[0]?.clientY : undefined;
  };
  const follow = ({ touches }: TouchEvent) => {
    if (startY.current === undefined || !touches[0]) return;
    setPulled(Math.min(1, Math.max(0, (touches[0].clientY - startY.current) / PULL_TO_REFRESH)));
  };
  const release = () => {
    if (pulled === 1) props.onRefresh();
    setPulled(0);
  };

  return (
    <div
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
    >
      {props.children}
      {pulled > 0 && (
        <View
          style={[
            styles.dial,
            { backgroundColor: colors.raised, boxShadow: colors.shadow },
            { opacity: pulled, top: pulled * space.xl },
          ]}
        >
          <DialRing size={52} lit={pulled}>
            <Icon icon={RefreshCw} size={18} tone="accent" />
          </DialRing>
        </View>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  dial: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: radius.round,
  },
});
