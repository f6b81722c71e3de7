import type * as Expo from 'expo-crypto';
import { createHash, randomFillSync } from 'node:crypto';

export {
  CryptoDigestAlgorithm,
  CryptoEncoding,
} from '../../../node_modules/expo-crypto/src/Crypto.types';

export const getRandomValues: typeof Expo.getRandomValues = (array) => randomFillSync(array);

export const digestStringAsync: typeof Expo.digestStringAsync = async (algorithm, data, options) =>
  createHash(algorithm.replace('-', ''))
    .update(data)
    .digest(options?.encoding ?? 'hex');
