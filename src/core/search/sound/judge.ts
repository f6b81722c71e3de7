import { confidencesOf } from './confidence';
import { evidenceFor, isSpelledBy } from './evidence';
import { guessesFor, type Guess, type Named } from './guesses';
import type { Request, Transcript } from './request';

export interface Judgement<Item> {
  verdict: 'sure' | 'unsure' | 'none';
  /** The chance that the first is what was asked for. */
  confidence: number;
  /** The best transcript is the whole name of the first, word for word. */
  exact: boolean;
  /** What is likely enough to offer, best first. */
  ranked: Item[];
}

const SURE = 0.63;
const WORTH_OFFERING = 0.01;
export const MOST_OFFERED = 3;

/** How likely the offer must be to hold the right name before the listener is asked. */
function worthAsking([first, ...others]: readonly Transcript[]): number {
  // Without a clear "play" the sentence may not be about music at all.
  if (!first?.hasVerb) return 0.5;
  // Typed text and a recogniser without doubts give one transcript, which is seldom far off.
  return others.length === 0 ? 0.25 : 0.04;
}

/** An item may be guessed in several ways, and their chances add up. */
function likeliestFirst<Item>(guesses: readonly Guess<Item>[], confidences: readonly number[]) {
  const chances = new Map<Item, number>();
  guesses.forEach(({ item }, at) =>
    chances.set(item, (chances.get(item) ?? 0) + (confidences[at] ?? 0)),
  );
  return [...chances]
    .map(([item, chance]) => ({ item, chance }))
    .filter(({ chance }) => chance >= WORTH_OFFERING)
    .sort((a, b) => b.chance - a.chance);
}

/** Decides which of the items was asked for, if any. They stand for `librarySize` names. */
export function judge<Item extends Named>(
  request: Request,
  items: readonly Item[],
  librarySize: number,
): Judgement<Item> {
  const { transcripts } = request;
  const [first] = transcripts;
  if (!first) return { verdict: 'none', confidence: 0, exact: false, ranked: [] };
  const guesses = guessesFor(request, items);
  const likely = likeliestFirst(guesses, confidencesOf(evidenceFor(guesses, request, librarySize)));
  const ranked = likely.map(({ item }) => item);
  const confidence = likely[0]?.chance ?? 0;
  const wholeNames = guesses.filter(({ form }) => first.hasVerb && form !== 'part');
  const exact = wholeNames.some(
    (guess) => guess.item === ranked[0] && isSpelledBy(first.words, guess),
  );
  if (confidence >= SURE || (exact && transcripts.length === 1)) {
    return { verdict: 'sure', confidence, exact, ranked };
  }

  const inOffer = likely.slice(0, MOST_OFFERED).reduce((sum, { chance }) => sum + chance, 0);
  // The right title by another artist is no match, but worth a question.
  const covers = wholeNames
    .filter(({ words }) => first.words.join(' ').startsWith(`${words.join(' ')} by `))
    .map(({ item }) => item);
  const offer = [...new Set([...(inOffer >= worthAsking(transcripts) ? ranked : []), ...covers])];
  return { verdict: offer.length > 0 ? 'unsure' : 'none', confidence, exact, ranked: offer };
}
