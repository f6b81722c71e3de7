import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CoversContext, createCoverUrls } from '../../ui/coverUrls';
import { strings } from '../../ui/strings';
import { useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/ToastHost';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { SongMenuHost } from '../library/SongMenuHost';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { DeviceSheet } from '../spotify/DeviceSheet';
import { VoiceOverlay } from '../voice/VoiceOverlay';
import { useDockHeight } from './Frame';
import { GlobalCommands } from './GlobalCommands';
import { linking } from './linking';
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
  const dockHeight = useDockHeight();
  const { covers, settings } = useApp();
  const onboarded = useStore(settings.store, (values) => values.onboarded);
  const [coverUrls] = useState(() => createCoverUrls(covers));
  useNoticeToasts();
  return (
    <View role="main" style={[styles.shell, { backgroundColor: background }]}>
      <CoversContext value={coverUrls}>
        <NavigationContainer
          linking={linking}
          documentTitle={{ formatter: windowTitle }}
          theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        >
          <SongMenuHost>{onboarded ? <Navigator /> : <OnboardingScreen />}</SongMenuHost>
          <VoiceOverlay />
          <DeviceSheet />
          <GlobalCommands />
        </NavigationContainer>
      </CoversContext>
      {/* Onboarding has its buttons where toasts otherwise show. */}
      {onboarded ? (
        <ToastHost bottom={insets.bottom + dockHeight + space.sm} />
      ) : (
        <ToastHost top={insets.top + space.xs} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, overflow: 'hidden' } });
