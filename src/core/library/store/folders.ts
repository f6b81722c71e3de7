import type { Transaction } from '../../db/database';
import { fold } from '../../search/fold';
import { folderOf, nameOf } from '../paths';
import { sortKey } from '../sortKey';
import { idsBy, IN_JSON, insertRows } from './jsonRows';

/** Folded names of the folders where phones keep calls, voice notes and ringtones. */
const NOT_MUSIC =
  /^(ringtones?|notifications|alarms|call|(phone ?)?calls? ?rec(ord(ings?|er|s)?)?|(voice|sound) ?(notes?|memos?|messages?|record(er|ings?|s))|recordings|phonerecord|whatsapp (voice notes|audio))$/;

const TOP_FOLDER_NAME = 'Music';

function withAncestors(paths: Iterable<string>): string[] {
  const all = new Set<string>();
  for (const path of paths) {
    all.add(path);
    for (let parent = folderOf(path); parent; parent = folderOf(parent)) all.add(parent);
  }
  // Parents first.
  return [...all].sort();
}

/**
 * Gives each folder a row. A new one is excluded when its parent is, or when its name says that it
 * holds no music. Returns which of them are excluded.
 */
export async function storeFolders(tx: Transaction, paths: Iterable<string>): Promise<Set<string>> {
  const wanted = withAncestors(paths);
  const stored = await tx.all<{ path: string; excluded: number }>(
    `SELECT path, excluded FROM folders WHERE path ${IN_JSON}`,
    [JSON.stringify(wanted)],
  );
  const known = new Set(stored.map(({ path }) => path));
  const excluded = new Set(stored.filter((row) => row.excluded).map(({ path }) => path));
  const rows = wanted
    .filter((path) => !known.has(path))
    .map((path) => {
      const name = nameOf(path) || TOP_FOLDER_NAME;
      const parent = folderOf(path);
      if ((parent && excluded.has(parent)) || NOT_MUSIC.test(fold(name))) excluded.add(path);
      return { path, name, sort_key: sortKey(name), excluded: excluded.has(path) };
    });
  await insertRows(tx, 'folders', rows);
  return excluded;
}

export const folderIds = (tx: Transaction, paths: Iterable<string>) =>
  idsBy(tx, 'folders', 'path', paths);

/** Covers the folders inside it too, and hides or shows their songs. */
export async function setExcluded(tx: Transaction, path: string, excluded: boolean): Promise<void> {
  await storeFolders(tx, [path]);
  // "0" follows "/", so the range holds exactly the paths below this one.
  const subtree = `SELECT id FROM folders WHERE path = ?2 OR (path >= ?2 || '/' AND path < ?2 || '0')`;
  const params = [Number(excluded), path];
  await tx.run(`UPDATE folders SET excluded = ?1 WHERE id IN (${subtree})`, params);
  await tx.run(
    `UPDATE tracks SET visible = NOT ?1 WHERE present AND visible = ?1 AND folder_id IN (${subtree})`,
    params,
  );
}
