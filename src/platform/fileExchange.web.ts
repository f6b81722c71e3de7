import { fileOpen } from 'browser-fs-access';
import { MIME_TYPES, type FileExchange } from '../core/collections/fileExchange';

const EXTENSIONS = { playlist: ['.m3u', '.m3u8'], backup: ['.json'] };
const DOWNLOAD_START_MS = 60_000;

export const fileExchange: FileExchange = {
  async pick(kind) {
    try {
      const file = await fileOpen({ mimeTypes: [MIME_TYPES[kind]], extensions: EXTENSIONS[kind] });
      const read = async () => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, size: file.size, read };
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return null;
      throw error;
    }
  },

  // A download rather than a save dialog, which a browser allows only just after a click.
  async offer(kind, name, text) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: MIME_TYPES[kind] }));
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
};
