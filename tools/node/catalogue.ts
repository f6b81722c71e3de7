import * as z from 'zod/mini';
import { openDatabase } from '../../src/core/db/openDatabase';
import { addTracks } from '../../src/core/library/addTracks';
import { readJsonLines } from './jsonLines';
import { openNodeSqlite } from './nodeSqlite';

export const songId = z.union([z.string(), z.number()]);

const catalogueSong = z.object({
  id: songId,
  title: z.string(),
  artist: z.nullish(z.string()),
  album: z.nullish(z.string()),
});

export type CatalogueSong = z.infer<typeof catalogueSong>;

export const readCatalogue = (file: string) => readJsonLines(file, catalogueSong);

/** A library in memory, filled as a scan would fill it. The songs all lie in one folder. */
export async function openCatalogue(songs: readonly CatalogueSong[]) {
  const db = await openDatabase(openNodeSqlite());
  const trackIds = await addTracks(
    db,
    songs.map(({ title, artist, album }, at) => ({
      title,
      artist: artist ?? undefined,
      album,
      path: `${at}.mp3`,
    })),
  );
  return { db, songByTrackId: new Map(trackIds.map((id, at) => [id, songs[at]])) };
}
