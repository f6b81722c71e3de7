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
  private readonly listed = new Set<string>();

  constructor(
    private readonly songs: KnownSong[],
    problems: StoredProblem[],
  ) {
    // Several songs may have had one path. It belongs to the one that is present, or the latest.
    for (const song of songs) {
      if (song.present || !this.songAt.get(song.path)?.present) this.songAt.set(song.path, song);
      if (song.uri !== song.path) this.songWithUri.set(song.uri, song);
    }
    this.problemAt = new Map(problems.map((problem) => [problem.path, problem]));
  }

  get isFirstScan(): boolean {
    return this.songs.length === 0;
  }

  add(files: ListedFile[]): void {
    for (const file of files) {
      if (this.listed.has(file.path)) continue;
      this.listed.add(file.path);
      const song = this.songAt.get(file.path);
      const problem = this.problemAt.get(file.path);
      if (file.stamp === null || problem?.reason === 'unreadable') {
        this.toRead.push(file);
      } else if (song?.stamp === file.stamp) {
        if (!song.present || song.uri !== file.uri) this.returned.push({ id: song.id, file });
      } else if (!this.isKnownToBeNoSong(file) || song?.present) {
        this.toRead.push(file);
      }
    }
    if (this.listed.size > LIMITS.audioFiles) throw new ScanStopped('tooManyFiles');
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
        !(this.listed.has(song.path) && this.songAt.get(song.path) === song) &&
        !this.skippedFolders.some(({ path }) => song.path.startsWith(`${path}/`)),
    );
  }

  goneProblems(): string[] {
    return [...this.problemAt.keys()].filter((path) => !this.listed.has(path));
  }

  private isKnownToBeNoSong({ path, stamp }: ListedFile): boolean {
    const problem = this.problemAt.get(path);
    return problem?.stamp === stamp && ['notAudio', 'tooShort'].includes(problem.reason);
  }
}
