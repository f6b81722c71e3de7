// Stores a small database of the newest schema version, for the migration tests to start from.
// Run it when adding a migration, and again if that migration changes before its release.
import fs from 'node:fs';
import { Favorites } from '../src/core/collections/favorites';
import { History } from '../src/core/collections/history';
import { Playlists } from '../src/core/collections/playlists';
import { MIGRATIONS } from '../src/core/db/migrations';
import { openDatabase } from '../src/core/db/openDatabase';
import { storedSchema } from '../src/core/db/testing/storedSchema';
import { addTracks } from '../src/core/library/addTracks';
import { Notices } from '../src/core/notices';
import { Settings } from '../src/core/settings';
import { nodeClock } from './node/nodeClock';
import { openNodeSqlite } from './node/nodeSqlite';

async function main() {
  const connection = openNodeSqlite();
  await connection.exec('PRAGMA page_size = 512');
  const db = await openDatabase(connection);
  const deps = { db, clock: { ...nodeClock, now: () => 0 }, notices: new Notices(nodeClock) };

  const tagged = { artist: 'Ann', album: 'Days', durationMs: 60_000 };
  const [dawn = 0, untagged = 0] = await addTracks(db, [
    { title: 'Dawn', ...tagged },
    { title: 'track_07', path: 'Untagged/track_07.mp3' },
  ]);
  const { id, name } = await new Playlists(deps).create('Run', [untagged, dawn, untagged]);
  await new Favorites(deps).set(untagged, true);
  await new History(deps).record(
    { id: dawn },
    { type: 'playlist', refId: id, label: name },
    12_000,
  );
  await new Settings(db).update({ playbackSpeed: 1.5 });

  const { database, checksumFile, checksum } = storedSchema(MIGRATIONS.length);
  fs.rmSync(database, { force: true });
  await connection.run('VACUUM INTO ?', [database]);
  fs.writeFileSync(checksumFile, checksum);
  console.log(`Stored ${database}`);
}

void main();
