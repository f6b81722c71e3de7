import type { Database } from '../db/database';
import { completeSong, type Song } from './song';
import { storeSongs } from './store/storeSongs';
import type { TrackId } from './track';

const SONGS_PER_WRITE = 1000;

export type SongWithoutFile = Partial<Song> & { title: string };

/**
 * Fills a library through the scan's own storing stage, without files. A song without a path gets
 * Artist/Album/Title.mp3. Returns the ids, in order.
 */
export async function addTracks(
  db: Database,
  songs: readonly SongWithoutFile[],
  addedAt = 0,
): Promise<TrackId[]> {
  const ids: TrackId[] = [];
  for (let start = 0; start < songs.length; start += SONGS_PER_WRITE) {
    const batch = songs.slice(start, start + SONGS_PER_WRITE).map((song) => {
      const names = [song.albumArtist ?? song.artist, song.album, `${song.title}.mp3`];
      const path = names.flatMap((name) => (name ? name.replaceAll('/', '_') : [])).join('/');
      return completeSong({ ...song, path: song.path ?? path });
    });
    ids.push(...(await db.write(['library'], (tx) => storeSongs(tx, batch, addedAt))));
  }
  return ids;
}
