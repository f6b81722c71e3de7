import { Paths, type Directory } from 'expo-file-system';

/** The library leaves a few characters as they are that neither phone allows in an address. */
export const addressOf = (folder: Directory | string, path: string) =>
  Paths.join(folder, path).replace(/[[\]|^]/g, encodeURIComponent);
