import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import type { CoverStore } from '../coverStore';
import { MIN_SONG_MS } from '../limits';
import type { ListedFile, MusicSource } from '../musicSource';
import { folderOf } from '../paths';
import type { Problem } from '../problems';
import { storeFolders } from '../store/folders';
import { storeSongs, type SongToStore } from '../store/storeSongs';
import type { TrackId } from '../track';
import { Claims } from './claims';
import {
  markMissing,
  markPresent,
  readKnownSongs,
  readStoredProblems,
  replaceProblems,
  type StoredProblem,
} from './knownFiles';
import { Pace } from './pace';
import { SongReader, type Reading } from './songReader';
import { ScanStopped, Survey } from './survey';

export interface ScanDeps {
  db: Database;
  clock: Clock;
  source: MusicSource;
  covers: CoverStore;
  minDurationMs?: number;
}

export interface ScanResult {
  removed: number;
  /** Those that no earlier scan has reported. */
  newProblems: Problem[];
}

const FILES_PER_WRITE = 250;
/** Read ahead of the rest of a first listing, so that there is something to play at once. */
const FIRST_FILES = 12;
const PARALLEL_READS = 6;
const ROWS_PER_UPDATE = 1000;

/**
 * One pass over the source. Songs are stored as they are read, so a scan that ends early keeps its
 * work. Only its very last write marks anything as missing.
 */
export class Scan {
  private readonly pace: Pace;
  private readonly reader: SongReader;
  private readonly claims: Claims;
  private readonly newProblems: Problem[] = [];
  /** Rows whose file is gone or changed, until a song takes them over. */
  private readonly unclaimed = new Set<TrackId>();
  private filesRead = 0;

  constructor(
    private readonly deps: ScanDeps,
    private readonly onProgress: (done: number, total: number) => void = () => undefined,
  ) {
    this.pace = new Pace(deps.clock);
    this.claims = new Claims(this.pace);
    this.reader = new SongReader(deps.source, deps.covers, deps.minDurationMs ?? MIN_SONG_MS);
  }

  /** `run` then rejects with ScanCancelled. */
  cancel(): void {
    this.pace.cancel();
  }

  async run(): Promise<ScanResult> {
    const { db } = this.deps;
    const survey = new Survey(await readStoredProblems(db));
    await readKnownSongs(db, (songs) => {
      survey.know(songs);
      return this.pace.breathe();
    });
    await this.list(survey);
    await this.pace.inParts(survey.returned, ROWS_PER_UPDATE, (songs) =>
      db.write(['library'], (tx) => markPresent(tx, songs)),
    );

    const files = await this.outsideExcludedFolders(survey.toRead);
    const gone = survey.goneSongs();
    const changed = files.flatMap(({ path }) => survey.idAt(path) ?? []);
    for (const { id, present } of gone) if (present) this.unclaimed.add(id);
    for (const id of changed) this.unclaimed.add(id);
    if (files.length > 0) await this.claims.offer(db, [...gone.map(({ id }) => id), ...changed]);

    const total = this.filesRead + files.length;
    this.onProgress(this.filesRead, total);
    await this.pace.inParts(files, FILES_PER_WRITE, async (part) => {
      await this.readAndStore(part, survey);
      this.onProgress(this.filesRead, total);
    });
    await this.pace.inParts(await this.claims.settle(), FILES_PER_WRITE, (songs) =>
      this.store(songs, [], []),
    );
    return { removed: await this.finish(survey), newProblems: this.newProblems };
  }

  private async list(survey: Survey): Promise<void> {
    let wantsFirstSongs = survey.isFirstScan;
    // Kept here, because an error comes back from a worker without its class.
    let ownFailure: Error | undefined;
    const add = async (files: ListedFile[]) => {
      await this.pace.breathe();
      survey.add(files);
      if (!wantsFirstSongs || survey.toRead.length < FIRST_FILES) return;
      const first = await this.outsideExcludedFolders(survey.toRead.splice(0, FIRST_FILES));
      wantsFirstSongs = first.length === 0;
      await this.readAndStore(first, survey);
    };
    await this.deps.source
      .list({
        add: (files) =>
          add(files).catch((error: Error) => {
            ownFailure = error;
            throw error;
          }),
        lastPathOf: (uri, stamp) => survey.lastPathOf(uri, stamp),
        skipFolder: (path, reason) => survey.skippedFolders.push({ path, stamp: null, reason }),
      })
      .catch(async (error: unknown) => {
        if (ownFailure) throw ownFailure;
        await this.checkAccess();
        throw new ScanStopped('folderUnreadable');
      });
  }

  private async outsideExcludedFolders(files: ListedFile[]): Promise<ListedFile[]> {
    const included: ListedFile[] = [];
    await this.pace.inParts(files, ROWS_PER_UPDATE, async (part) => {
      const folders = new Set(part.map(({ path }) => folderOf(path)));
      const excluded = await this.deps.db.write([], (tx) => storeFolders(tx, folders));
      included.push(...part.filter(({ path }) => !excluded.has(folderOf(path))));
    });
    return included;
  }

  /** Each reader takes a run of neighbours, so that an album's later songs find its cover known. */
  private async readAll(files: ListedFile[]): Promise<Reading[]> {
    const length = Math.max(FIRST_FILES, Math.ceil(files.length / PARALLEL_READS));
    const runs = Array.from({ length: PARALLEL_READS }, async (_, run) => {
      const readings: Reading[] = [];
      for (const file of files.slice(run * length, (run + 1) * length)) {
        await this.pace.breathe();
        readings.push(await this.reader.read(file));
      }
      return readings;
    });
    return (await Promise.all(runs)).flat();
  }

  private async readAndStore(files: ListedFile[], survey: Survey): Promise<void> {
    const songs: SongToStore[] = [];
    const problems: StoredProblem[] = [];
    for (const { file, song, problem } of await this.readAll(files)) {
      const id = survey.idAt(file.path);
      const decided = song && this.claims.decide(song, id);
      if (decided) songs.push(decided);
      if (problem) problems.push({ path: file.path, stamp: file.stamp, reason: problem });
      // A file that cannot be read just now is still there.
      if (problem === 'unreadable' && id !== undefined) {
        this.claims.withdraw(id);
        this.unclaimed.delete(id);
      }
    }
    if (problems.some(({ reason }) => reason === 'unreadable')) await this.checkAccess();
    await this.pace.breathe();
    await this.store(
      songs,
      files.map(({ path }) => path),
      problems,
    );
    this.report(problems, survey);
    this.filesRead += files.length;
  }

  private async store(songs: SongToStore[], readPaths: string[], problems: StoredProblem[]) {
    const { db, clock } = this.deps;
    const ids = await db.write(songs.length > 0 ? ['library'] : [], async (tx) => {
      await replaceProblems(tx, readPaths, problems);
      return storeSongs(tx, songs, clock.now());
    });
    for (const id of ids) this.unclaimed.delete(id);
  }

  private async finish(survey: Survey): Promise<number> {
    const solved = survey.goneProblems();
    if (this.unclaimed.size + solved.length + survey.skippedFolders.length === 0) return 0;
    // Without its permission a source may list nothing, and no error either.
    await this.checkAccess();
    await this.pace.breathe();
    this.report(survey.skippedFolders, survey);
    return this.deps.db.write(this.unclaimed.size > 0 ? ['library'] : [], async (tx) => {
      await replaceProblems(tx, solved, survey.skippedFolders);
      return markMissing(tx, [...this.unclaimed]);
    });
  }

  private report(problems: StoredProblem[], survey: Survey): void {
    for (const problem of problems) {
      const { path, reason } = problem;
      if (reason !== 'tooShort' && survey.isNew(problem)) this.newProblems.push({ path, reason });
    }
  }

  private async checkAccess(): Promise<void> {
    const { access } = await this.deps.source.status();
    if (access !== 'granted') throw new ScanStopped('accessLost');
  }
}
