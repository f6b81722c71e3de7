import { Library } from '../../src/core/library/library';
import type { Target } from '../../src/core/search/match';
import { Search } from '../../src/core/search/search';
import { understand, type Understanding } from '../../src/core/voice/understand';
import { openCatalogue, type CatalogueSong } from './catalogue';
import { nodeClock } from './nodeClock';

type SongId = CatalogueSong['id'];

export interface Answer {
  intent: string;
  /** The song that would play. */
  trackId: SongId | null;
  /** The songs that would be offered instead. */
  suggestions: SongId[];
  ms: number;
}

/** Loads the songs, and returns a function that answers a request as the app would. */
export async function answererFor(songs: readonly CatalogueSong[]) {
  const { db, songByTrackId } = await openCatalogue(songs);
  const library = new Library({ db });
  const search = new Search({ db, clock: nodeClock });
  await search.updateIndex();

  /** A collection starts with its first song. */
  async function firstTrackOf(target: Target) {
    if (target.kind === 'track') return target.track.id;
    return (await library.trackIdsOf({ type: target.kind, refId: target.id }))[0];
  }

  async function trackToPlay({ command, match }: Understanding) {
    if (match?.verdict === 'sure') return firstTrackOf(match.target);
    const playsAnything = 'list' in command && command.list === 'songs';
    return playsAnything ? library.randomTrackId({ type: 'songs', refId: null }) : null;
  }

  const songIdOf = (trackId?: number | null) => songByTrackId.get(trackId ?? NaN)?.id ?? null;

  return async (heard: string[]): Promise<Answer> => {
    const start = performance.now();
    const understanding = await understand(heard, { search, language: 'en-US' });
    const { command, match } = understanding;
    const offered = match?.verdict === 'unsure' ? match.options : [];
    return {
      intent: command.intent,
      trackId: songIdOf(await trackToPlay(understanding)),
      suggestions: (await Promise.all(offered.map(firstTrackOf))).flatMap(
        (id) => songIdOf(id) ?? [],
      ),
      ms: Number((performance.now() - start).toFixed(2)),
    };
  };
}
