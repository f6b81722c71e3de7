import type { SecretStore, SpotifyPlatform } from '../spotifyPlatform';

export function memorySecrets(): SecretStore {
  let stored: string | null = null;
  return {
    read: async () => stored,
    write: async (secret) => void (stored = secret),
    erase: async () => void (stored = null),
  };
}

/** For tests that link no account. It has no address to send anything to. */
export const unlinkedPlatform = (): SpotifyPlatform => ({
  addresses: { accounts: '', api: '', app: '' },
  defaultClientId: null,
  secrets: memorySecrets(),
  consentPage: { redirectUri: '', show: async () => ({ type: 'cancelled' }) },
  thisPhone: null,
});
