import type { Clock } from './clock';
import type { CollectionsNotice } from './collections/notices';
import { Emitter } from './emitter';
import type { LibraryNotice } from './library/notices';
import type { Track } from './library/track';
import type { PlaybackNotice } from './playback/notices';
import type { SpotifyNotice } from './spotify/notices';

/** Something the listener is told in passing. Core gives the facts; the interface words them. */
export type Notice =
  | CollectionsNotice
  | LibraryNotice
  | PlaybackNotice
  | SpotifyNotice
  | { kind: 'actionFailed'; error: unknown };

/** A track for which `mayPlay` is false comes back paused. */
export type Undo = (mayPlay?: (track: Track) => boolean) => Promise<void>;

/** Later than this, the listener means something else and would lose what they did since. */
const SPOKEN_UNDO_MS = 60_000;

export interface PostedNotice {
  notice: Notice;
  /** Present when the change can be taken back. A second call does nothing. */
  undo?: Undo;
}

export class Notices {
  private readonly posted = new Emitter<PostedNotice>();
  private latest: { undo: Undo; at: number } | null = null;

  readonly subscribe = this.posted.subscribe;

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  post(notice: Notice, revert?: Undo): void {
    this.posted.emit({ notice, undo: revert && this.offerUndo(revert) });
  }

  /** Makes `revert` what a spoken "undo" does, without showing anything. */
  offerUndo(revert: Undo): Undo {
    let used = false;
    const undo: Undo = async (mayPlay) => {
      if (used) return;
      used = true;
      if (this.latest?.undo === undo) this.latest = null;
      await revert(mayPlay);
    };
    this.latest = { undo, at: this.clock.now() };
    return undo;
  }

  /** Takes back the latest undoable change. False when the last minute had none. */
  async undoLatest(mayPlay?: (track: Track) => boolean): Promise<boolean> {
    const { latest } = this;
    if (!latest || this.clock.now() - latest.at > SPOKEN_UNDO_MS) return false;
    await latest.undo(mayPlay);
    return true;
  }

  /** For work that nobody awaits: its failure is shown rather than lost. */
  readonly watch = (work: Promise<unknown>): void => {
    work.catch((error: unknown) => this.post({ kind: 'actionFailed', error }));
  };
}
