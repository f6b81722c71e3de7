import dayjs from 'dayjs';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import type { Settings } from '../../settings';
import { readText, type FileExchange, type PickedFile } from '../fileExchange';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { BACKUP_FORMAT, readBackupFile } from './backupFile';
import { collectBackup } from './collect';
import { restoreBackup, type RestoreSummary } from './restore';

interface Deps {
  db: Database;
  clock: Clock;
  settings: Settings;
  files: FileExchange;
  scanner: { store: Pick<StoreApi<{ scanning: boolean }>, 'getState' | 'subscribe'> };
}

export class Backup {
  constructor(private readonly deps: Deps) {}

  async save(): Promise<void> {
    const { db, clock, files } = this.deps;
    // One transaction, so that no edit falls between two of its reads.
    const text = JSON.stringify(await db.write([], (tx) => collectBackup(tx, clock.now())));
    // Better refused now than on the day that it is needed.
    if (new TextEncoder().encode(text).length > LIMITS.backupFileBytes) {
      throw new Refusal({ cause: 'fileTooLarge', maxBytes: LIMITS.backupFileBytes });
    }
    const day = dayjs(clock.now()).format('YYYY-MM-DD');
    await files.offer('backup', `${BACKUP_FORMAT}-${day}.json`, text);
  }

  /** Null when the listener picks nothing. */
  async pickAndRestore(): Promise<RestoreSummary | null> {
    const file = await this.deps.files.pick('backup');
    return file && this.restore(file);
  }

  async restore(file: PickedFile): Promise<RestoreSummary> {
    const { db, clock, settings } = this.deps;
    const backup = readBackupFile(await readText(file, LIMITS.backupFileBytes));
    await this.untilNotScanning();
    const summary = await restoreBackup(db, backup, clock.now());
    await settings.load();
    return summary;
  }

  /** A scan that is under way would store its files as new songs, beside the rows kept for them. */
  private untilNotScanning(): Promise<void> {
    const { store } = this.deps.scanner;
    return new Promise((resolve) => {
      const check = () => {
        if (store.getState().scanning) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(check);
      check();
    });
  }
}
