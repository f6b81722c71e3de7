import { createStore } from 'zustand/vanilla';
import type { Database } from '../../db/database';
import { addTracks, type SongWithoutFile } from '../../library/addTracks';
import { Notices, type Notice } from '../../notices';
import type { PlaybackContext } from '../../playback/context';
import { Settings } from '../../settings';
import { TestClock } from '../../testing/testClock';
import { openTestDatabase } from '../../testing/testDatabase';
import { Backup } from '../backup/backup';
import { Favorites } from '../favorites';
import type { FileExchange, PickedFile } from '../fileExchange';
import { History } from '../history';
import { PlaylistFiles } from '../m3u/playlistFiles';
import { Playlists } from '../playlists';

export const FROM_SONGS: PlaybackContext = { type: 'songs', refId: null, label: '' };

export function fileOf(content: string | Uint8Array, name = 'Mix.m3u'): PickedFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { name, size: bytes.length, read: async () => bytes };
}

export type Collections = Awaited<ReturnType<typeof openCollections>>;

/** What the listener makes, over a real database that holds `songs`. A string is a title. */
export async function openCollections(songs: (string | SongWithoutFile)[] = [], given?: Database) {
  const db = given ?? (await openTestDatabase());
  const offered: { name: string; text: string }[] = [];
  const files: FileExchange = {
    pick: async () => null,
    offer: async (_, name, text) => void offered.push({ name, text }),
  };
  const clock = new TestClock();
  const deps = {
    db,
    files,
    clock,
    notices: new Notices(clock),
    settings: new Settings(db),
    scanner: { store: createStore(() => ({ scanning: false })) },
  };
  const posted: Notice[] = [];
  deps.notices.subscribe(({ notice }) => posted.push(notice));
  const playlists = new Playlists(deps);
  const backup = new Backup(deps);
  const described = songs.map((song) => (typeof song === 'string' ? { title: song } : song));

  return {
    ...deps,
    posted,
    offered,
    playlists,
    backup,
    favorites: new Favorites(deps),
    history: new History(deps),
    playlistFiles: new PlaylistFiles(deps),
    ids: await addTracks(db, described),
    titlesOf: async (id: number) => (await playlists.entries(id)).map(({ track }) => track.title),
    /** As a scan does when the song's file goes or returns. */
    setVisible: (id: number, visible: boolean) =>
      db.write([], (tx) =>
        tx.run('UPDATE tracks SET visible = ?1, present = ?1 WHERE id = ?2', [Number(visible), id]),
      ),
    async backupText() {
      await backup.save();
      return offered.at(-1)!.text;
    },
  };
}

/** Every row of every table, to show that nothing has changed. */
export async function dump(db: Database) {
  const tables = await db.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  const contents: Record<string, unknown[]> = {};
  for (const { name } of tables) contents[name] = await db.all(`SELECT * FROM ${name}`);
  return contents;
}
