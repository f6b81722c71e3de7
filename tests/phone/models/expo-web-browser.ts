// Files in comments are expo-web-browser's.
import type * as Expo from 'expo-web-browser';
import { onReset } from '../support/phone';

const initial = () => ({
  /** What the listener does on the consent page. */
  decision: 'agree' as 'agree' | 'cancel' | 'close',
  /** Changes the address that comes back. */
  tamper: (url: string) => url,
});

export const browserModel = initial();
onReset(() => Object.assign(browserModel, initial()));

/** It ends when the page redirects to the app's own address (WebBrowser.ts:226-246). */
export const openAuthSessionAsync: typeof Expo.openAuthSessionAsync = async (url, redirectUrl) => {
  const closed = { type: 'cancel' } as Expo.WebBrowserResult;
  if (browserModel.decision === 'close') return closed;
  const body = `decision=${browserModel.decision}`;
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!redirectUrl || !location?.startsWith(redirectUrl)) return closed;
  return { type: 'success', url: browserModel.tamper(location) };
};

export const maybeCompleteAuthSession: typeof Expo.maybeCompleteAuthSession = () => ({
  type: 'failed',
  message: 'Not supported on this platform',
});
