// Paths in comments are inside expo-image-manipulator.
import type * as Expo from 'expo-image-manipulator';
import { cachePath, fileUriOf, readableFile, writeFile } from '../support/disk';

export { SaveFormat } from '../../../node_modules/expo-image-manipulator/src/ImageManipulator.types';

let saved = 0;

/** It decodes nothing: the saved file holds the format and size that were asked for, as text. */
export const ImageManipulator = {
  manipulate(uri: string) {
    let size = { width: 0, height: 0 };
    const context = {
      resize(wanted: typeof size) {
        size = wanted;
        return context;
      },
      async renderAsync(): Promise<Pick<Expo.ImageRef, 'saveAsync' | 'release'>> {
        if (!readableFile(uri)) throw new Error(`Could not load ${uri}`);
        return {
          // ios/ImageManipulatorUtils.swift:137-141: the result lands in the cache.
          async saveAsync({ format } = {}) {
            const path = `${cachePath()}/ImageManipulator/${++saved}.jpg`;
            writeFile(path, Buffer.from(`${format} ${size.width}x${size.height}`));
            return { uri: fileUriOf(path), ...size };
          },
          release: () => undefined,
        };
      },
      release: () => undefined,
    };
    return context;
  },
};
