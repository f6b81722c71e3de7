import type { Reader } from '../db/database';
import { NAMES } from './names';
import { bareTitleOf } from './sound/readings';

/** The names that the listener is likeliest to say: their playlists, then songs they like or added. */
export async function likeliestNames(db: Reader, limit: number): Promise<string[]> {
  const songs = (ids: string) =>
    `SELECT title, artist FROM (${ids} LIMIT ?1) liked
     CROSS JOIN (${NAMES.track} AND playable) ON id = liked.track_id`;
  const rows = await db.all<{ title: string; artist: string }>(
    [
      `SELECT * FROM (SELECT name AS title, '' AS artist FROM playlists
         ORDER BY updated_at DESC LIMIT CAST(?1 / 5 AS INTEGER))`,
      songs(`SELECT track_id FROM (
         SELECT track_id, plays FROM play_counts UNION ALL SELECT track_id, 5 FROM favorites
       ) GROUP BY track_id ORDER BY sum(plays) DESC`),
      songs(`SELECT id AS track_id FROM tracks WHERE visible AND source = 'local'
         ORDER BY added_at DESC`),
    ].join(' UNION ALL '),
    [limit],
  );
  const names = rows.flatMap(({ title, artist }) => [bareTitleOf(title).trim(), artist]);
  return [...new Set(names.filter(Boolean))].slice(0, limit);
}
