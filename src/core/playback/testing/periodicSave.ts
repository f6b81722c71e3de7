import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openNodeSqlite } from '../../../../tools/node/nodeSqlite';
import { FROM_SONGS } from '../../collections/testing/collections';
import { openDatabase } from '../../db/openDatabase';
import { addTracks } from '../../library/addTracks';
import { readResumePoint } from '../savedSession';
import { openSilentPlayer } from './silentPlayer';

/** What five seconds of a shuffled queue add to SQLite's log on disk, and the position stored. */
export async function periodicSave(queueLength: number) {
  const folder = mkdtempSync(path.join(tmpdir(), 'save-'));
  const file = path.join(folder, 'music.db');
  const db = await openDatabase(openNodeSqlite(file));
  try {
    const [song = 0] = await addTracks(db, [{ title: 'Song', durationMs: 200_000 }]);
    const { actions, playFor, saved } = await openSilentPlayer(db);
    await actions.playTracks(Array(queueLength).fill(song), 0, FROM_SONGS, { shuffle: true });
    await saved();
    // Past the moment at which the song enters the history.
    await playFor(15);
    await db.all('PRAGMA wal_checkpoint(TRUNCATE)');
    await playFor(5);
    const point = await readResumePoint(db);
    return { bytes: statSync(`${file}-wal`).size, positionMs: point?.positionMs };
  } finally {
    await db.close();
    rmSync(folder, { recursive: true });
  }
}
