import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Notices } from '../notices';

export interface CollectionDeps {
  db: Database;
  clock: Clock;
  notices: Notices;
}
