import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './theme';

/** For a scroll view's `refreshControl`. The work shows its own progress, so the spinner lets go. */
export function PullToRefresh(props: Omit<RefreshControlProps, 'refreshing'>) {
  const colors = useColors();
  return (
    <RefreshControl
      refreshing={false}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
