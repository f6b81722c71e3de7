import type { Reader } from '../db/database';
import { LIMITS } from './limits';

export type PlaylistNameProblem = 'empty' | 'tooLong' | 'taken';

export class PlaylistNameError extends Error {
  constructor(readonly problem: PlaylistNameProblem) {
    super(`Playlist name: ${problem}`);
  }
}

/** One line, with accents composed so that each letter counts once. */
export function tidyName(text: string): string {
  return text
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .replace(/\p{Cs}/gu, '\ufffd')
    .normalize('NFC')
    .trim();
}

/** Equal for names that differ only in case. Upper case comes last so that ß meets SS, and ς σ. */
export const nameKey = (name: string) => name.toLowerCase().toUpperCase();

async function isTaken(reader: Reader, name: string, ownId: number | null = null) {
  const sql = 'SELECT 1 FROM playlists WHERE name_key = ? AND id IS NOT ?';
  return (await reader.first(sql, [nameKey(name), ownId])) !== null;
}

export function lengthProblem(name: string): PlaylistNameProblem | null {
  if (name === '') return 'empty';
  return [...name].length > LIMITS.playlistNameLength ? 'tooLong' : null;
}

/** The name as it will be stored. `ownId` is the playlist being renamed. */
export async function acceptName(reader: Reader, text: string, ownId?: number): Promise<string> {
  const name = tidyName(text);
  const problem = lengthProblem(name) ?? ((await isTaken(reader, name, ownId)) ? 'taken' : null);
  if (problem) throw new PlaylistNameError(problem);
  return name;
}

/** For a name that nobody is there to correct: shortens it, and numbers it if it is taken. */
export async function freeName(reader: Reader, text: string): Promise<string> {
  const letters = [...tidyName(text)];
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 && letters.length > 0 ? '' : ` (${copy})`;
    const stem = letters.slice(0, LIMITS.playlistNameLength - suffix.length).join('');
    const name = (stem.trimEnd() + suffix).trim();
    if (!(await isTaken(reader, name))) return name;
  }
}
