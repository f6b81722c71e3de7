import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MIME_TYPES, type FileExchange } from '../core/collections/fileExchange';
import { addressOf } from './phonePath';

export const fileExchange: FileExchange = {
  // Any type may be picked, because storage providers disagree about that of an M3U file.
  async pick() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, size: copy.size, read: () => copy.bytes() };
  },

  // The file stays in the cache: the receiving app may read it after the sheet has closed.
  async offer(kind, name, text) {
    const file = new File(addressOf(Paths.cache, name));
    await file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPES[kind], dialogTitle: name });
  },
};
