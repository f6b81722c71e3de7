import type { Problem } from './problems';

export type LibraryNotice =
  | { kind: 'songsRemoved'; count: number }
  | { kind: 'filesNotRead'; first: Problem; count: number }
  | { kind: 'scanStopped'; cause: 'accessLost' | 'folderUnreadable' | 'tooManyFiles' };
