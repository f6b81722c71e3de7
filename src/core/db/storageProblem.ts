/** Why saved data cannot be read or written. */
export type StorageProblem = 'full' | 'damaged' | 'newer' | 'inUse' | 'unavailable';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`Storage problem: ${problem}`);
  }
}

// Only the message survives the trip from the browser's worker and from native code.
const MESSAGES: [StorageProblem, RegExp][] = [
  ['full', /disk is full|quota|no space|ENOSPC|out of space/i],
  ['damaged', /disk image is malformed|not a database|malformed database schema/i],
  ['inUse', /database is locked|Access Handles cannot be created/i],
  ['unavailable', /disk I\/O error|unable to open database|readonly database/i],
];

/** Null for an error that has nothing to do with storage. */
export function storageProblemOf(error: unknown): StorageProblem | null {
  if (error instanceof StorageError) return error.problem;
  return MESSAGES.find(([, pattern]) => pattern.test(String(error)))?.[0] ?? null;
}
