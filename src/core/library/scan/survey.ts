import { LIMITS } from '../limits';
import type { ListedFile } from '../musicSource';
import type { TrackId } from '../track';
import type { KnownSong, StoredProblem } from './knownFiles';

export class ScanStopped extends Error {
  constructor(override readonly cause: 'accessLost' | 'folderUnreadable' | 'tooManyFiles') {
    super(`The scan stopped: ${cause}.`);
  }
}

/** Holds the files that a source lists against what the library knows, without opening any. */
export class Survey {
  /** New and changed files. */
  readonly toRead: ListedFile[] = [];
  /** Unchanged files whose rows are marked missing, or have another uri. */
  readonly returned: { id: TrackId; file: ListedFile }[] = [];
  readonly skippedFolders: StoredProblem[] = [];
  private readonly songAt = new Map<string, KnownSong>();
  private readonly songWithUri = new Map<string, KnownSong>();
  private readonly problemAt: Map<string, StoredProblem>;
  private readonly songs: KnownSong[] = [];
  /** Listed paths that no song has. A song itself is marked, which spares a set of every path. */
  private readonly otherPaths = new Set<string>();
  private listedCount = 0;

  constructor(problems: StoredProblem[]) {
    this.problemAt = new Map(problems.map((problem) => [problem.path, problem]));
  }

  /** Before the listing begins, oldest first. */
  know(songs: KnownSong[]): void {
    for (const song of songs) {
      this.songs.push(song);
      // Several songs may have had one path. It belongs to the one that is present, or the latest.
      if (song.present || !this.songAt.get(song.path)?.present) this.songAt.set(song.path, song);
      if (song.uri !== song.path) this.songWithUri.set(song.uri, song);
    }
  }

  get isFirstScan(): boolean {
    return this.songs.length === 0;
  }

  add(files: ListedFile[]): void {
    for (const file of files) {
      const song = this.songAt.get(file.path);
      if (song ? song.listed : this.otherPaths.has(file.path)) continue;
      if (song) song.listed = true;
      else this.otherPaths.add(file.path);
      this.listedCount++;
      const problem = this.problemAt.get(file.path);
      if (file.stamp === null || problem?.reason === 'unreadable') {
        this.toRead.push(file);
      } else if (song?.stamp === file.stamp) {
        if (!song.present || song.uri !== file.uri) this.returned.push({ id: song.id, file });
      } else if (!this.isKnownToBeNoSong(file) || song?.present) {
        this.toRead.push(file);
      }
    }
    if (this.listedCount > LIMITS.audioFiles) throw new ScanStopped('tooManyFiles');
  }

  idAt(path: string): TrackId | undefined {
    return this.songAt.get(path)?.id;
  }

  lastPathOf(uri: string, stamp: string): string | undefined {
    const song = this.songWithUri.get(uri);
    return song?.stamp === stamp ? song.path : undefined;
  }

  isNew({ path, reason }: StoredProblem): boolean {
    return this.problemAt.get(path)?.reason !== reason;
  }

  /** Once the listing is complete: the songs that no listed file stands for. */
  goneSongs(): KnownSong[] {
    return this.songs.filter(
      (song) =>
        !song.listed && !this.skippedFolders.some(({ path }) => song.path.startsWith(`${path}/`)),
    );
  }

  goneProblems(): string[] {
    return [...this.problemAt.keys()].filter(
      (path) => !this.songAt.get(path)?.listed && !this.otherPaths.has(path),
    );
  }

  private isKnownToBeNoSong({ path, stamp }: ListedFile): boolean {
    const problem = this.problemAt.get(path);
    return problem?.stamp === stamp && ['notAudio', 'tooShort'].includes(problem.reason);
  }
}
