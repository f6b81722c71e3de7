import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../ui/strings';
import { useColors, useIsWide } from '../../ui/theme';
import { ToastHost } from '../../ui/ToastHost';
import { space } from '../../ui/tokens';
import { DOCK_HEIGHT } from './Frame';
import { linking } from './linking';
import { MICROPHONE } from './MicrophoneSpot';
import { Navigator } from './Navigator';
import { useNoticeToasts } from './useNoticeToasts';

const pageNames: Record<string, string | undefined> = strings.pages;

function windowTitle(options?: { title?: string }, route?: { name: string }): string {
  const page = options?.title ?? (route && pageNames[route.name]);
  return page ? `${page} · ${strings.common.appName}` : strings.common.appName;
}

export function Shell() {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const dockHeight = useIsWide() ? MICROPHONE.height : DOCK_HEIGHT;
  useNoticeToasts();
  return (
    <View role="main" style={[styles.shell, { backgroundColor: background }]}>
      <NavigationContainer
        linking={linking}
        documentTitle={{ formatter: windowTitle }}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      >
        <Navigator />
      </NavigationContainer>
      <ToastHost bottom={insets.bottom + dockHeight + space.sm} />
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, overflow: 'hidden' } });
