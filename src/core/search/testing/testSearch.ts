import { addTracks, type SongWithoutFile } from '../../library/addTracks';
import { TestClock } from '../../testing/testClock';
import { openTestDatabase } from '../../testing/testDatabase';
import type { Target } from '../match';
import { Search } from '../search';

export async function searchOver(songs: readonly (string | SongWithoutFile)[]) {
  const db = await openTestDatabase();
  const ids = await addTracks(
    db,
    songs.map((song, at) => ({
      path: `${at}.mp3`,
      ...(typeof song === 'string' ? { title: song } : song),
    })),
  );
  const search = new Search({ db, clock: new TestClock() });
  const titlesFor = async (text: string) =>
    (await search.find(text)).tracks.map(({ title }) => title);
  const change = (sql: string, ...params: (string | number)[]) =>
    db.write(['library', 'playlists'], (tx) => tx.run(sql, params));
  return { db, ids, search, titlesFor, change };
}

export const labelOf = (target: Target) =>
  target.kind === 'track'
    ? `${target.track.title} / ${target.track.artist}`
    : `${target.kind} ${target.name}`;
