import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { Library } from '../library/library';
import { likeliestNames } from './hints';
import { StoredIndex } from './index/storedIndex';
import type { Match, MatchOptions, Target } from './match';
import { candidatesFor, type Candidate } from './sound/candidates';
import type { Named } from './sound/guesses';
import { judge, MOST_OFFERED, type Judgement } from './sound/judge';
import { readRequest } from './sound/request';
import { readingCountOf } from './sound/shortlist';
import { find, type SearchResults } from './typed/find';

/** Finds local music by typed words or by the sound of its name. Answers are never out of date. */
export class Search {
  private readonly db: Database;
  private readonly index: StoredIndex;

  constructor({ db, clock }: { db: Database; clock: Clock }) {
    this.db = db;
    this.index = new StoredIndex(db, clock);
  }

  /** Does now what the next request would have to do first. */
  async updateIndex(): Promise<void> {
    await this.index.segments();
  }

  async find(text: string): Promise<SearchResults> {
    return find(this.db, await this.index.segments(), text);
  }

  /** `phrases` are what followed "play" in each of the recogniser's alternatives, best first. */
  async match(phrases: readonly string[], { only, garbled }: MatchOptions = {}): Promise<Match> {
    const request = readRequest(phrases, garbled);
    const segments = (await this.index.segments()).filter(
      ({ kind }) => only?.includes(kind) ?? true,
    );
    const candidates = await candidatesFor(this.db, segments, request);
    const { verdict, ranked, confidence, exact } = judge(
      request,
      candidates,
      readingCountOf(segments),
    );
    const options = await this.targetsOf(ranked.slice(0, verdict === 'sure' ? 1 : MOST_OFFERED));
    const [target] = options;
    if (!target) return { verdict: 'none' };
    return verdict === 'sure'
      ? { verdict, target, confidence, exact }
      : { verdict: 'unsure', options };
  }

  /** The same judgement over a short list from elsewhere, such as a streaming service's results. */
  matchAmong<Item extends Pick<Named, 'title' | 'artist'>>(
    phrases: readonly string[],
    items: readonly Item[],
  ): Judgement<Item> {
    const named = items.map((item) => ({ title: item.title, artist: item.artist, item }));
    const judgement = judge(readRequest(phrases), named, items.length);
    return { ...judgement, ranked: judgement.ranked.map(({ item }) => item) };
  }

  /** Names to prime the recogniser with, likeliest first. */
  hints(limit: number): Promise<string[]> {
    return likeliestNames(this.db, limit);
  }

  private async targetsOf(candidates: readonly Candidate[]): Promise<Target[]> {
    const trackIds = candidates.flatMap(({ kind, id }) => (kind === 'track' ? id : []));
    const tracks = await new Library({ db: this.db }).tracks(trackIds);
    return candidates.flatMap(({ kind, id, title }): Target | [] => {
      if (kind !== 'track') return { kind, id, name: title };
      const track = tracks.get(id);
      return track ? { kind, track } : [];
    });
  }
}
