import type { TrackId } from '../../library/track';
import type { CollectionDeps } from '../deps';
import { readText, type FileExchange, type PickedFile } from '../fileExchange';
import { knownSongs } from '../knownSongs';
import { LIMITS } from '../limits';
import { freeName } from '../playlistName';
import { appendEntries, insertPlaylist, requirePlaylist } from '../playlistRows';
import { matchEntries, type SkippedLine } from './matchEntries';
import { readM3u } from './readM3u';
import { writeM3u, type M3uTrack } from './writeM3u';

/** What a file would add. Nothing is stored until it is passed to `import`. */
export interface ImportPreview {
  name: string;
  trackIds: TrackId[];
  skipped: SkippedLine[];
}

/** What Windows, the strictest system, forbids in a file name, and a dot that would hide it. */
const UNSAFE_IN_FILE_NAME = /[<>:"/\\|?*]|^\./g;

export class PlaylistFiles {
  constructor(private readonly deps: CollectionDeps & { files: FileExchange }) {}

  /** Null when the listener picks nothing. */
  async pick(): Promise<ImportPreview | null> {
    const file = await this.deps.files.pick('playlist');
    return file && this.preview(file);
  }

  async preview(file: PickedFile): Promise<ImportPreview> {
    const { name, entries } = readM3u(await readText(file, LIMITS.playlistFileBytes));
    return {
      name: name ?? file.name.replace(/\.(m3u8?|txt)$/i, ''),
      ...matchEntries(entries, await knownSongs(this.deps.db)),
    };
  }

  /** Always makes a new playlist, and returns its id. */
  async import({ name: wantedName, trackIds }: ImportPreview): Promise<number> {
    const { db, clock, notices } = this.deps;
    const { id, name } = await db.write(['playlists'], async (tx) => {
      const name = await freeName(tx, wantedName);
      const id = await insertPlaylist(tx, { name, createdAt: clock.now(), updatedAt: clock.now() });
      await appendEntries(tx, id, trackIds);
      return { id, name };
    });
    notices.post({ kind: 'playlistImported', playlist: name, count: trackIds.length });
    return id;
  }

  /** Songs that are missing just now are written too, at the place where they last were. */
  async export(playlistId: number): Promise<void> {
    const { db, files } = this.deps;
    const { name } = await requirePlaylist(db, playlistId);
    const tracks = await db.all<M3uTrack>(
      `SELECT t.uri, t.path, t.title, t.artist, t.duration_ms AS durationMs
       FROM playlist_entries e JOIN tracks t ON t.id = e.track_id
       WHERE e.playlist_id = ? ORDER BY e.position`,
      [playlistId],
    );
    const fileName = `${name.replace(UNSAFE_IN_FILE_NAME, '_')}.m3u8`;
    await files.offer('playlist', fileName, writeM3u(name, tracks));
  }
}
