import type * as Library from 'expo-linking';
import type { EmitterSubscription } from 'react-native';
import { onQuit, onReset } from '../support/phone';

const listeners = new Set<(event: { url: string }) => void>();
let latestUrl: string | null = null;

/** Another app opens a link. It is also kept as the initial one (LinkingReactActivityLifecycleListener.kt). */
export function openLink(url: string) {
  latestUrl = url;
  for (const listener of listeners) listener({ url });
}

/** A link that makes Android build a new activity sends no event (the same file, onCreate). */
export const openLinkInNewActivity = (url: string) => void (latestUrl = url);

export const getLinkingURL: typeof Library.getLinkingURL = () => latestUrl;

export const clearInitialURL: typeof Library.clearInitialURL = () => void (latestUrl = null);

export const addEventListener: typeof Library.addEventListener = (_, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) } as EmitterSubscription;
};

onQuit(() => listeners.clear());
onReset(clearInitialURL);
