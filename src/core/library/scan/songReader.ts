import type { CoverStore } from '../coverStore';
import type { AudioFormat, ListedFile, MusicSource, OpenFile } from '../musicSource';
import { folderOf } from '../paths';
import type { ProblemReason } from '../problems';
import { remembering } from '../remembering';
import { completeSong, type Song } from '../song';
import { albumGroupOf } from '../store/albumOwners';
import { readTags } from '../tags/readTags';
import { withFile } from '../withFile';
import { CoverKeeper, isTooLarge } from './coverKeeper';

export interface Reading {
  file: ListedFile;
  song: Song | null;
  problem: ProblemReason | 'tooShort' | null;
}

/** Turns the files of one scan into songs, reading each album's cover from only one of them. */
export class SongReader {
  private readonly keeper: CoverKeeper;
  private readonly canPlay = remembering((format: AudioFormat) => this.source.canPlay(format));
  private readonly albumCovers = new Map<string, string>();
  /** Where the last song's album had a cover, so that the next is likely to share it. */
  private readonly coveredFolders = new Set<string>();

  constructor(
    private readonly source: MusicSource,
    covers: CoverStore,
    private readonly minDurationMs: number,
  ) {
    this.keeper = new CoverKeeper(covers, source);
  }

  read(file: ListedFile): Promise<Reading> {
    return withFile(this.source, file, (opened) => this.readOpened(file, opened)).catch(() => ({
      file,
      song: null,
      problem: 'unreadable',
    }));
  }

  private async readOpened(file: ListedFile, opened: OpenFile): Promise<Reading> {
    const folder = folderOf(file.path);
    const withCover = !this.coveredFolders.has(folder);
    const found = await readTags(opened, { withCover, knownDurationMs: file.durationMs });
    if (!found) return { file, song: null, problem: 'notAudio' };
    const { tags, durationMs, format } = found;
    if (durationMs !== null && durationMs < this.minDurationMs) {
      return { file, song: null, problem: 'tooShort' };
    }

    const album = tags?.album
      ? `${albumGroupOf(tags.album, file.path)}\n${tags.albumArtist}`
      : null;
    let artwork = (album && this.albumCovers.get(album)) || null;
    let picture = artwork ? null : found.picture;
    if (!artwork && !withCover) {
      const again = await readTags(opened, { withCover: true, knownDurationMs: durationMs });
      picture = again?.picture ?? null;
    }
    artwork ??= await this.keeper.keep(picture);
    if (!artwork && file.coverPath) artwork = await this.keeper.keepFile(file.coverPath);

    if (album && artwork) {
      artwork = this.albumCovers.get(album) ?? artwork;
      this.albumCovers.set(album, artwork);
      this.coveredFolders.add(folder);
    } else {
      this.coveredFolders.delete(folder);
    }

    const { uri, path, stamp } = file;
    const playable = this.canPlay(format);
    const facts = { uri, path, stamp, size: opened.size, durationMs, artwork, playable };
    const problem = !tags ? 'damagedTags' : picture && isTooLarge(picture) ? 'coverTooLarge' : null;
    return { file, song: completeSong({ ...tags, ...facts }), problem };
  }
}
