// Files in comments are expo-secure-store's.
import type * as Expo from 'expo-secure-store';
import { Platform } from 'react-native';
import { onReset, phone } from '../support/phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: Expo.KeychainAccessibilityConstant = 1;

const items = new Map<string, string>();
onReset(() => items.clear());

/** By default iOS shuts the keychain with the screen (SecureStoreModule.swift:217). */
function unlock(options?: Expo.SecureStoreOptions) {
  const isShut = Platform.OS === 'ios' && phone.isLocked();
  if (isShut && options?.keychainAccessible === undefined) {
    throw new Error('User interaction is not allowed.');
  }
  return items;
}

export const getItemAsync: typeof Expo.getItemAsync = async (key, options) =>
  unlock(options).get(key) ?? null;
export const setItemAsync: typeof Expo.setItemAsync = async (key, value, options) =>
  void unlock(options).set(key, value);
export const deleteItemAsync: typeof Expo.deleteItemAsync = async (key, options) =>
  void unlock(options).delete(key);
