import { ensureString } from 'ensure-string';
import { Refusal } from './refusal';

export type FileKind = 'playlist' | 'backup';

export interface PickedFile {
  name: string;
  /** Known before reading, so that a huge file is refused unread. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** The system's file picker and share sheet, or the browser's upload and download. */
export interface FileExchange {
  /** Null when the listener cancels. */
  pick(kind: FileKind): Promise<PickedFile | null>;
  /** Hands the listener a UTF-8 file to keep wherever they choose. */
  offer(kind: FileKind, name: string, text: string): Promise<void>;
}

export const MIME_TYPES: Record<FileKind, string> = {
  playlist: 'audio/x-mpegurl',
  backup: 'application/json',
};

/** Reads UTF-8, UTF-16 or Windows-1252. */
export async function readText(file: PickedFile, maxBytes: number): Promise<string> {
  if (file.size > maxBytes) throw new Refusal({ cause: 'fileTooLarge', maxBytes });
  return ensureString(await file.read());
}
