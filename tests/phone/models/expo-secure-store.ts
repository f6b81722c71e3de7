import type * as Expo from 'expo-secure-store';
import { onReset } from '../support/phone';

const items = new Map<string, string>();
onReset(() => items.clear());

export const getItemAsync: typeof Expo.getItemAsync = async (key) => items.get(key) ?? null;
export const setItemAsync: typeof Expo.setItemAsync = async (key, value) =>
  void items.set(key, value);
export const deleteItemAsync: typeof Expo.deleteItemAsync = async (key) => void items.delete(key);
