import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../../core/spotify/spotifyPlatform';

const KEY = 'spotify';

/** Readable while the phone is locked, when the queue moves on, and left out of device transfers. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
