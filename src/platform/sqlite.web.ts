import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../core/db/database';
import { StorageError, storageProblemOf } from '../core/db/storageProblem';
import { toConnection } from './sqliteConnection';

/** After a reload, the previous page and its worker need a moment to let go of the file. */
const HANDOVER_MS = 2000;
const RETRY_MS = 50;

const FILE_NAME_KEY = 'databaseFile';

let holdsLock = false;

/** Only one tab can have the database open. The lock is held until this one closes. */
function claimForThisTab(): Promise<void> {
  if (holdsLock) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new StorageError('inUse')));
  });
}

async function openOnceReleased(deadline: number): Promise<SqlConnection> {
  try {
    return toConnection(await openDatabaseAsync(localStorage.getItem(FILE_NAME_KEY) ?? 'music.db'));
  } catch (error) {
    if (storageProblemOf(error) !== 'inUse' || Date.now() > deadline) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return openOnceReleased(deadline);
  }
}

export async function openSqlite(): Promise<SqlConnection> {
  // Browsers offer neither locks nor files to a page that is not on HTTPS or this computer.
  if (!isSecureContext) throw new StorageError('unavailable');
  await claimForThisTab();
  // Not awaited: Firefox asks the listener first.
  void navigator.storage.persist();
  return openOnceReleased(Date.now() + HANDOVER_MS);
}

/** A database cannot be renamed here, so the next one gets another name. */
export async function setSqliteAside(): Promise<void> {
  localStorage.setItem(FILE_NAME_KEY, `music-${Date.now()}.db`);
}
