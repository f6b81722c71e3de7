import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openDatabase } from '../src/core/db/openDatabase';
import { MIN_SONG_MS } from '../src/core/library/limits';
import { Scan } from '../src/core/library/scan/scan';
import { ScanStopped } from '../src/core/library/scan/survey';
import { libraryNotices, problemText } from '../src/ui/strings/library';
import { discardCovers } from './node/discardCovers';
import { nodeClock } from './node/nodeClock';
import { nodeFolderSource } from './node/nodeFolderSource';
import { openNodeSqlite } from './node/nodeSqlite';

const USAGE = 'Usage: npm run -s scan -- DIR [--min-seconds N]';

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'min-seconds': { type: 'string', default: `${MIN_SONG_MS / 1000}` } },
  });
  const [folder, ...extra] = positionals;
  if (!folder || extra.length > 0) throw new Error(USAGE);
  if (!/^\d+(\.\d+)?$/.test(values['min-seconds'])) {
    throw new Error(`--min-seconds takes a number, not "${values['min-seconds']}".\n${USAGE}`);
  }
  // npm runs scripts from the project's root; INIT_CWD is where the command was typed.
  const directory = path.resolve(process.env.INIT_CWD ?? '', folder);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory} is not a folder.`);
  }
  return { directory, minDurationMs: Number(values['min-seconds']) * 1000 };
}

async function main() {
  const { directory, minDurationMs } = readArguments();
  const db = await openDatabase(openNodeSqlite());
  const source = nodeFolderSource(directory);
  const scan = new Scan({ db, clock: nodeClock, source, covers: discardCovers, minDurationMs });
  const { newProblems } = await scan.run();

  for (const { path, reason } of newProblems) console.error(problemText(path, reason));
  const excluded = await db.all<{ path: string }>('SELECT path FROM folders WHERE excluded');
  for (const { path } of excluded) console.error(`“${path}” starts out excluded.`);
  const tracks = await db.all<{ hasCover: number }>(
    `SELECT path, title, artist, artist_id AS artistId, album, album_id AS albumId,
       album_artist AS albumArtist, track_number AS track, disc_number AS disc, year,
       duration_ms AS durationMs, artwork IS NOT NULL AS hasCover
     FROM tracks WHERE visible ORDER BY path`,
  );
  for (const track of tracks) {
    console.log(JSON.stringify({ ...track, hasCover: track.hasCover === 1 }));
  }
}

main().catch((error: Error) => {
  console.error(
    error instanceof ScanStopped
      ? libraryNotices.scanStopped({ kind: 'scanStopped', cause: error.cause })
      : error.message,
  );
  process.exitCode = 1;
});
