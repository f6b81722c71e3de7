import type { CollectionsNotice } from './collections/notices';
import { Emitter } from './emitter';
import type { LibraryNotice } from './library/notices';
import type { PlaybackNotice } from './playback/notices';
import type { SpotifyNotice } from './spotify/notices';

/** Something the listener is told in passing. Core gives the facts; the interface words them. */
export type Notice =
  | CollectionsNotice
  | LibraryNotice
  | PlaybackNotice
  | SpotifyNotice
  | { kind: 'actionFailed'; error: unknown };

export type Undo = () => Promise<void>;

export interface PostedNotice {
  notice: Notice;
  /** Present when the change can be taken back. A second call does nothing. */
  undo?: Undo;
}

export class Notices {
  private readonly posted = new Emitter<PostedNotice>();
  private latestUndo: Undo | null = null;

  readonly subscribe = this.posted.subscribe;

  post(notice: Notice, revert?: Undo): void {
    this.posted.emit({ notice, undo: revert && this.offerUndo(revert) });
  }

  /** Makes `revert` what a spoken "undo" does, without showing anything. */
  offerUndo(revert: Undo): Undo {
    let used = false;
    const undo = async () => {
      if (used) return;
      used = true;
      if (this.latestUndo === undo) this.latestUndo = null;
      await revert();
    };
    this.latestUndo = undo;
    return undo;
  }

  /** Takes back the latest undoable change. False when there is none. */
  async undoLatest(): Promise<boolean> {
    const undo = this.latestUndo;
    await undo?.();
    return undo !== null;
  }

  /** For work that nobody awaits: its failure is shown rather than lost. */
  readonly watch = (work: Promise<unknown>): void => {
    work.catch((error: unknown) => this.post({ kind: 'actionFailed', error }));
  };
}
