import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Notices } from '../../notices';
import type { Access, MusicSource } from '../musicSource';
import type { Problem } from '../problems';
import { readProblems } from './knownFiles';
import { ScanCancelled } from './pace';
import { Scan, type ScanDeps } from './scan';
import { ScanStopped } from './survey';

export interface ScanState {
  access: Access | 'unknown';
  scanning: boolean;
  /** Of the new and changed files. Both are 0 while the source is still being listed. */
  done: number;
  total: number;
  /** The chosen folder's name. */
  sourceName: string | null;
  problems: Problem[];
}

/** A scan longer than this is not repeated unasked for a while, however often the app returns. */
const LONG_SCAN_MS = 3000;
const REST_MS = 2 * 60_000;

/** Runs one scan at a time, and tells the listener what came of it. */
export class Scanner {
  readonly store: StoreApi<ScanState> = createStore<ScanState>(() => ({
    access: 'unknown',
    scanning: false,
    done: 0,
    total: 0,
    sourceName: null,
    problems: [],
  }));

  private current: Scan | null = null;
  private running: Promise<void> | null = null;
  private wanted = false;
  private restUntil = 0;

  constructor(private readonly deps: ScanDeps & { notices: Notices }) {
    deps.source.onAccessGranted?.(() => deps.notices.watch(this.start()));
  }

  get kind(): MusicSource['kind'] {
    return this.deps.source.kind;
  }

  /** For launch and each return to the app: access may have been granted, and files changed. */
  async start(): Promise<void> {
    const before = this.store.getState().access;
    if (!(await this.hasAccess())) return;
    const resting = before === 'granted' && this.deps.clock.now() < this.restUntil;
    await (resting ? this.running : (this.running ?? this.rescan()));
  }

  /** Resolves once the listener has answered. The scan goes on in the background. */
  async requestAccess(): Promise<void> {
    await this.deps.source.requestAccess();
    await this.scanAnew();
  }

  /** Imports files or chooses another folder, and resolves as `requestAccess` does. */
  async addMusic(): Promise<void> {
    try {
      await this.deps.source.addMusic();
    } finally {
      // An import that fails halfway has still brought files.
      await this.scanAnew();
    }
  }

  /** Resolves after a scan that began no earlier than this call. */
  rescan(): Promise<void> {
    this.wanted = true;
    return (this.running ??= this.scanWhileWanted());
  }

  cancel(): void {
    this.wanted = false;
    this.current?.cancel();
  }

  private async scanAnew(): Promise<void> {
    this.cancel();
    this.deps.notices.watch(this.rescan());
    await this.hasAccess();
  }

  private async hasAccess(): Promise<boolean> {
    const { access, name } = await this.deps.source.status();
    this.store.setState({ access, sourceName: name });
    return access === 'granted';
  }

  private async scanWhileWanted(): Promise<void> {
    this.store.setState({ scanning: true });
    try {
      while (this.wanted) {
        this.wanted = false;
        await this.scanOnce();
      }
    } finally {
      this.running = this.current = null;
      this.store.setState({ scanning: false, done: 0, total: 0 });
    }
  }

  private async scanOnce(): Promise<void> {
    const { db, clock, notices } = this.deps;
    const scan = new Scan(this.deps, (done, total) => this.store.setState({ done, total }));
    this.current = scan;
    if (!(await this.hasAccess())) return;
    const startedAt = clock.now();
    try {
      const { removed, newProblems } = await scan.run();
      const [first] = newProblems;
      if (first) notices.post({ kind: 'filesNotRead', first, count: newProblems.length });
      if (removed > 0) notices.post({ kind: 'songsRemoved', count: removed });
    } catch (error) {
      if (error instanceof ScanStopped) {
        notices.post({ kind: 'scanStopped', cause: error.cause });
        await this.hasAccess();
      } else if (!(error instanceof ScanCancelled)) {
        throw error;
      }
    }
    this.restUntil = clock.now() - startedAt > LONG_SCAN_MS ? clock.now() + REST_MS : 0;
    this.store.setState({ problems: await readProblems(db) });
  }
}
