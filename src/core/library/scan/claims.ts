import type { Database } from '../../db/database';
import { relinkInSteps, traitsOf } from '../relink';
import type { Song } from '../song';
import type { SongToStore } from '../store/storeSongs';
import type { TrackId } from '../track';
import { readIdentities, type StoredIdentity } from './knownFiles';
import type { Pace } from './pace';

const IDENTITIES_PER_READ = 500;

/** Decides which songs that a scan reads take over the row of a file that changed or went. */
export class Claims {
  private readonly open = new Map<TrackId, StoredIdentity>();
  private readonly traits = new Set<string | number>();
  private readonly undecided: Song[] = [];

  constructor(private readonly pace: Pace) {}

  offer(db: Database, ids: TrackId[]): Promise<void> {
    return this.pace.inParts(ids, IDENTITIES_PER_READ, async (part) => {
      for (const row of await readIdentities(db, part)) {
        this.open.set(row.id, row);
        for (const trait of traitsOf(row)) this.traits.add(trait);
      }
    });
  }

  withdraw(id: TrackId): void {
    this.open.delete(id);
  }

  /** Null when the song has to wait for `settle`, since a rival for its row may yet be read. */
  decide(song: Song, idAtPath: TrackId | undefined): SongToStore | null {
    const before = idAtPath === undefined ? undefined : this.open.get(idAtPath);
    if (before?.title === song.title && before.artist === song.artist) {
      this.withdraw(before.id);
      return { ...song, id: before.id };
    }
    if (this.traits.size === 0 || !traitsOf(song).some((trait) => this.traits.has(trait))) {
      return song;
    }
    this.undecided.push(song);
    return null;
  }

  /** The songs that had to wait, each with the id it takes over, if any. */
  async settle(): Promise<SongToStore[]> {
    const pairs = await this.pace.run(relinkInSteps(this.undecided, [...this.open.values()]));
    return this.undecided.map((song) => Object.assign(song, { id: pairs.get(song)?.id }));
  }
}
