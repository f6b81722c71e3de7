import { confidencesOf } from './confidence';
import { evidenceFor, isSpelledBy } from './evidence';
import { guessesFor, type Named } from './guesses';
import type { Request } from './request';

export interface Judgement<Item> {
  verdict: 'sure' | 'unsure' | 'none';
  /** The chance that the first is what was asked for. */
  confidence: number;
  /** The best transcript is the whole name of the first, word for word. */
  exact: boolean;
  /** What is likely enough to offer, best first. */
  ranked: Item[];
}

export const SURE = 0.6;
const WORTH_OFFERING = 0.01;
const WORTH_ASKING = 0.03;
/** Without a clear "play" the sentence may not be about music at all. */
const WORTH_ASKING_WITHOUT_VERB = 0.5;

/** Decides which of the items was asked for, if any. They stand for `librarySize` names. */
export function judge<Item extends Named>(
  request: Request,
  items: readonly Item[],
  librarySize: number,
): Judgement<Item> {
  const [first] = request.transcripts;
  const guesses = first ? guessesFor(request, items) : [];
  const confidences = confidencesOf(evidenceFor(guesses, request, librarySize));
  const byItem = new Map<Item, number>();
  guesses.forEach(({ item }, at) =>
    byItem.set(item, (byItem.get(item) ?? 0) + (confidences[at] ?? 0)),
  );
  const likely = [...byItem].filter(([, p]) => p >= WORTH_OFFERING).sort((a, b) => b[1] - a[1]);

  const [best, confidence = 0] = likely[0] ?? [];
  if (!first || confidence < (first.hasVerb ? WORTH_ASKING : WORTH_ASKING_WITHOUT_VERB)) {
    return { verdict: 'none', confidence, exact: false, ranked: [] };
  }
  return {
    verdict: confidence >= SURE ? 'sure' : 'unsure',
    confidence,
    exact: guesses.some(
      (guess) => guess.item === best && guess.form !== 'part' && isSpelledBy(first.words, guess),
    ),
    ranked: likely.map(([item]) => item),
  };
}
