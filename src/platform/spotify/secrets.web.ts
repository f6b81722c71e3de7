import type { SecretStore } from '../../core/spotify/spotifyPlatform';

const KEY = 'spotify';

/** A browser has no keychain, so the tokens last only as long as the tab. */
export const secrets: SecretStore = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (secret) => sessionStorage.setItem(KEY, secret),
  erase: async () => sessionStorage.removeItem(KEY),
};
