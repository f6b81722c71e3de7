import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Subscribe } from '../core/emitter';
import { lifecycle } from './lifecycle';

export const onLink: Subscribe<string> = (listener) => {
  const deliver = (url: string | null) => {
    // Otherwise the same link would run again whenever Android rebuilds the screen.
    clearInitialURL();
    if (url !== null) listener(url);
  };
  deliver(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => deliver(url));
  // When Android builds a new screen in a running process, it sends no event for the link.
  const stopWatching = lifecycle.onVisibilityChange((visible) => {
    if (visible && Platform.OS === 'android') deliver(getLinkingURL());
  });
  return () => {
    subscription.remove();
    stopWatching();
  };
};
