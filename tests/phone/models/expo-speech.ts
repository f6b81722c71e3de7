import type * as Expo from 'expo-speech';

export const speak: typeof Expo.speak = (_, options) => queueMicrotask(() => options?.onDone?.());

export const stop: typeof Expo.stop = async () => undefined;
