// Paths in comments are inside expo-sharing.
import type * as Expo from 'expo-sharing';
import { onReset } from '../support/phone';

export const sharingModel = {
  /** What the share sheet was opened with, oldest first. */
  shared: [] as { url: string; mimeType?: string }[],
};

onReset(() => (sharingModel.shared = []));

export const shareAsync: typeof Expo.shareAsync = async (url, options) => {
  // android/…/SharingModule.kt, getLocalFileFoUrl: anything but a file address is refused.
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
  sharingModel.shared.push({ url, mimeType: options?.mimeType });
};
