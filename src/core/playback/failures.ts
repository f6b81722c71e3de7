import type { Track } from '../library/track';
import type { Notices } from '../notices';
import type { OutputFailure } from './audioOutput';
import type { QueueEntry } from './queue';

/** An ejected card fails every song in the queue; naming a few is enough. */
const NAMED_PER_PASS = 3;

/** One attempt to get past entries that will not play. It tries each at most once. */
interface Pass {
  /** Where to come back to if nothing plays, so that the listener's place is not lost. */
  origin: { entryId: number; positionMs: number };
  tried: Set<number>;
  failedTracks: number;
}

/** Remembers what has failed, decides what is still worth trying, and tells the listener. */
export class Failures {
  private pass: Pass | null = null;
  private readonly ruledOut = new Set<Track['source']>();
  private readonly explained = new Set<Track['source']>();

  constructor(private readonly notices: Notices) {}

  record(entry: QueueEntry, positionMs: number): void {
    const { entryId } = entry;
    this.pass ??= { origin: { entryId, positionMs }, tried: new Set(), failedTracks: 0 };
    this.pass.tried.add(entryId);
  }

  /** Call after `record`, when there is a reason to give. */
  explain(track: Track, { scope, cause, explained }: OutputFailure): void {
    let worthTelling: boolean;
    if (scope === 'output') {
      this.ruledOut.add(track.source);
      worthTelling = !this.explained.has(track.source);
      this.explained.add(track.source);
    } else {
      worthTelling = !this.pass || ++this.pass.failedTracks <= NAMED_PER_PASS;
    }
    if (worthTelling && !explained) this.notices.post({ kind: 'cannotPlay', track, cause });
  }

  wasTried(entry: QueueEntry): boolean {
    return this.pass?.tried.has(entry.entryId) ?? false;
  }

  rulesOut(track: Track): boolean {
    return this.ruledOut.has(track.source);
  }

  /** The next pass tries everything afresh: the network may be back by then. */
  endPass(): void {
    this.pass = null;
    this.ruledOut.clear();
  }

  /** `track` has really played, so a later failure of its output is news. */
  succeeded(track: Track): void {
    this.explained.delete(track.source);
    this.endPass();
  }

  /** Nothing more can be tried. Returns where the pass began. */
  giveUp(): Pass['origin'] | undefined {
    const { pass } = this;
    // After a single failure, its own reason is the better last word.
    if (pass && pass.failedTracks > 1) this.notices.post({ kind: 'nothingPlayable' });
    this.endPass();
    return pass?.origin;
  }

  /** The listener has chosen something: everything gets another try, and its reason again. */
  forget(): void {
    this.endPass();
    this.explained.clear();
  }
}
