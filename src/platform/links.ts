import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { Subscribe } from '../core/emitter';

export const onLink: Subscribe<string> = (listener) => {
  const deliver = (url: string | null) => {
    // Otherwise the same link would run again whenever Android rebuilds the screen.
    clearInitialURL();
    if (url !== null) listener(url);
  };
  deliver(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => deliver(url));
  return () => subscription.remove();
};
