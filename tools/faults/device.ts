import { Backup } from '../../src/core/collections/backup/backup';
import { Favorites } from '../../src/core/collections/favorites';
import { History } from '../../src/core/collections/history';
import { Playlists } from '../../src/core/collections/playlists';
import type { SqlConnection } from '../../src/core/db/database';
import { openDatabase } from '../../src/core/db/openDatabase';
import { Library } from '../../src/core/library/library';
import { Scanner } from '../../src/core/library/scan/scanner';
import { Notices } from '../../src/core/notices';
import { Settings } from '../../src/core/settings';
import { discardCovers } from '../node/discardCovers';
import { nodeClock } from '../node/nodeClock';
import { openNodeSqlite } from '../node/nodeSqlite';
import { ModelSource } from './modelSource';

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** The app's own core over a database file, with a switch to make its statements fail. */
export async function openDevice(file: string, pragmas: string) {
  const sqlite = openNodeSqlite(file);
  const storage = { beforeStatement: (): void => undefined };
  const checked = <Result>(statement: () => Promise<Result>) =>
    Promise.resolve().then(storage.beforeStatement).then(statement);
  const connection: SqlConnection = {
    all: (sql, params) => checked(() => sqlite.all(sql, params)),
    run: (sql, params) => checked(() => sqlite.run(sql, params)),
    exec: (script) => checked(() => sqlite.exec(script)),
    close: sqlite.close,
  };
  const db = await openDatabase(connection);
  await sqlite.exec(pragmas);

  let saved = '';
  const source = new ModelSource();
  const deps = {
    db,
    source,
    clock: nodeClock,
    notices: new Notices(nodeClock),
    settings: new Settings(db),
    covers: discardCovers,
    files: {
      pick: async () => null,
      offer: async (...file: string[]) => void (saved = file[2] ?? ''),
    },
  };
  const scanner = new Scanner(deps);
  const backup = new Backup({ ...deps, scanner });

  return {
    ...deps,
    storage,
    scanner,
    backup,
    library: new Library(deps),
    playlists: new Playlists(deps),
    favorites: new Favorites(deps),
    history: new History(deps),
    async backupFile() {
      await backup.save();
      const bytes = Buffer.from(saved);
      return { name: 'backup.json', size: bytes.length, read: async () => bytes };
    },
  };
}
