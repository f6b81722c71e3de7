// Paths in comments are inside expo-document-picker.
import type * as Expo from 'expo-document-picker';
import { cachePath, fileUriOf, writeFile } from '../support/disk';
import { onReset } from '../support/phone';

export const documentPickerModel = {
  /** What the listener picks the next time. With nothing here they cancel. */
  next: [] as { name: string; bytes: Uint8Array }[],
};

let copies = 0;

onReset(() => (documentPickerModel.next = []));

export const getDocumentAsync: typeof Expo.getDocumentAsync = async ({ multiple } = {}) => {
  const picked = documentPickerModel.next.splice(0).slice(0, multiple ? undefined : 1);
  if (picked.length === 0) return { canceled: true, assets: null };
  // ios/DocumentPickerModule.swift:113-120: each is copied into the cache, under a name of its own.
  const assets = picked.map(({ name, bytes }) => {
    const path = `${cachePath()}/DocumentPicker/${++copies}`;
    writeFile(path, bytes);
    return { name, uri: fileUriOf(path), size: bytes.length, lastModified: Date.now() };
  });
  return { canceled: false, assets };
};
