import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ConsentPage } from '../../core/spotify/spotifyPlatform';
import { redirectUri } from './host';

export const consentPage: ConsentPage = {
  redirectUri,

  async show({ url, clientId, scopes }) {
    // It makes the PKCE pair and the state, and checks the state that comes back.
    const request = new AuthRequest({ clientId, scopes, redirectUri, usePKCE: true });
    try {
      const result = await request.promptAsync({ authorizationEndpoint: url });
      if (result.type !== 'success' && result.type !== 'error') return { type: 'cancelled' };
      if (result.error?.code === 'access_denied') return { type: 'cancelled' };

      const { code } = result.params;
      const { codeVerifier } = request;
      return !result.error && code && codeVerifier
        ? { type: 'granted', code, codeVerifier }
        : { type: 'failed', reason: result.error?.code ?? 'missing_code' };
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      const isBlocked = 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';
      return isBlocked ? { type: 'popupBlocked' } : { type: 'failed', reason: error.message };
    }
  },
};

/**
 * True in the browser's sign-in popup, which has then handed its answer to the tab that opened it
 * and is about to be closed. The app must not start there.
 */
export function finishSignInPopup(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
