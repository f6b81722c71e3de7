import { FileMode, type File } from 'expo-file-system';
import type { OpenFile } from '../../core/library/musicSource';

/** Throws when the file is not there. Reads must take turns, as they share one position. */
export function openForReading(file: File): OpenFile {
  // Without a mode, a file:// address is opened for writing too.
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    read(position, length) {
      handle.offset = position;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}
