import type { Reader } from '../../db/database';
import type { Segment } from '../index/segment';
import { NAMES, TARGET_KINDS, type Name, type TargetKind } from '../names';
import { findIds } from '../typed/findIds';
import type { Request } from './request';
import { shortlist } from './shortlist';

export interface Candidate extends Name {
  kind: TargetKind;
  favorite: number;
  plays: number;
}

/** Part of a name does not sound like the whole, so it is looked up by its words. */
const FOUND_BY_WORDS = { track: 6, playlist: 2, artist: 2, album: 2, genre: 2, folder: 1 };

const selectKind = (kind: TargetKind) => `
  SELECT '${kind}' AS kind, * FROM (
    ${NAMES[kind]} AND playable AND id IN (SELECT value FROM json_each(?))
  )`;

/** Reads the names that are worth comparing with the request, in one trip to the database. */
export async function candidatesFor(
  db: Reader,
  segments: readonly Segment[],
  request: Request,
): Promise<Candidate[]> {
  const words = request.phrase?.replace(/ by /gi, ' ') ?? '';
  const ids = findIds(segments, words, { limits: FOUND_BY_WORDS, typos: false });
  for (const { kind, id } of shortlist(segments, request)) {
    ids.set(kind, [...(ids.get(kind) ?? []), id]);
  }
  const kinds = TARGET_KINDS.filter((kind) => ids.has(kind));
  if (kinds.length === 0) return [];
  return db.all<Candidate>(
    `SELECT name.*, f.track_id IS NOT NULL AS favorite, coalesce(p.plays, 0) AS plays
     FROM (${kinds.map(selectKind).join(' UNION ALL ')}) name
     LEFT JOIN favorites f ON name.kind = 'track' AND f.track_id = name.id
     LEFT JOIN play_counts p ON name.kind = 'track' AND p.track_id = name.id`,
    kinds.map((kind) => JSON.stringify(ids.get(kind))),
  );
}
