import { Transaction, type Reader, type SqlConnection, type SqlValue } from '../../db/database';
import { openDatabase } from '../../db/openDatabase';
import { storageProblemOf } from '../../db/storageProblem';
import { collectBackup } from './collect';
import { restoreBackup, type RestoreSummary } from './restore';

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Keeps the file, but makes `open` start a new one. */
  setAside(): Promise<void>;
}

/** Whatever lies on a damaged page reads as absent. */
function skippingDamage(connection: SqlConnection): Reader {
  return new Transaction({
    ...connection,
    all: <Row>(sql: string, params: SqlValue[]) =>
      connection.all<Row>(sql, params).catch((error: unknown) => {
        if (storageProblemOf(error) === 'damaged') return [];
        throw error;
      }),
  });
}

/** Copies what the listener made from a damaged file into a new one. The old file is kept. */
export async function repairDatabase(file: DatabaseFile, now: number): Promise<RestoreSummary> {
  const damaged = await file.open();
  // Song by song, so that one bad page costs only the songs on it.
  const rescued = await collectBackup(skippingDamage(damaged), now, 1).finally(() =>
    damaged.close(),
  );
  await file.setAside();
  const db = await openDatabase(await file.open());
  return restoreBackup(db, rescued, now).finally(() => db.close());
}
