import { openDatabase } from '../../src/core/db/openDatabase';
import { addTracks } from '../../src/core/library/addTracks';
import { openNodeSqlite } from './nodeSqlite';

export interface CatalogueSong {
  id: string | number;
  title: string;
  artist?: string | null;
  album?: string | null;
}

/** A library in memory, filled as a scan would fill it. The songs all lie in one folder. */
export async function openCatalogue(songs: readonly CatalogueSong[]) {
  const db = await openDatabase(openNodeSqlite());
  const trackIds = await addTracks(
    db,
    songs.map(({ title, artist, album }, at) => ({
      title,
      ...(artist ? { artist } : {}),
      album,
      path: `${at}.mp3`,
    })),
  );
  return { db, songByTrackId: new Map(trackIds.map((id, at) => [id, songs[at]])) };
}
