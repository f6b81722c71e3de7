import { BY, extend, finish, perfectScore, SCORE_UNIT } from './align';
import type { Guess, Named } from './guesses';
import type { Request, Transcript } from './request';
import { CLEAR_LEAD } from './shortlist';
import { wordEvidenceFor } from './wordEvidence';

const mean = (values: readonly number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Scores grow with length, while what they prove levels off. */
const squash = (score: number) => Math.asinh(score / (5 * SCORE_UNIT));

/** Whether the words are the guess's, whatever the word breaks and apostrophes. */
export function isSpelledBy(heard: readonly string[], { words, artist }: Guess<unknown>): boolean {
  const letters = (said: readonly string[]) => said.join('').replaceAll("'", '');
  return letters(heard) === letters(artist.length > 0 ? [...words, 'by', ...artist] : words);
}

/** What a name would score if it were exactly what follows the verb in this transcript. */
function ceilingOf({ phones, afterVerb }: Transcript): number {
  const nameStart = afterVerb.indexOf(Math.max(...afterVerb));
  return finish(extend(afterVerb, phones.slice(nameStart), phones), phones);
}

/** The score for the transcript's ending alone, as "by" and these phones. */
const endingScore = ({ phones }: Transcript, artist: readonly number[]) =>
  finish(extend(new Array<number>(phones.length + 1).fill(0), [...BY, ...artist], phones), phones);

/**
 * For each guess, the numbers that its confidence is drawn from. Changing them means fitting the
 * weights again (docs/voice-matching.md).
 */
export function evidenceFor(
  guesses: readonly Guess<Named>[],
  { transcripts, pronouncer }: Request,
  librarySize: number,
): number[][] {
  const ceilings = transcripts.map(ceilingOf);
  const verbScores = transcripts.map(({ afterVerb }) => Math.max(...afterVerb));
  const verbScore = mean(verbScores);
  const meanScores = guesses.map(({ scores }) => mean(scores));
  const wordEvidenceOf = wordEvidenceFor(transcripts);
  const aboutRequest = [
    // Rounded, or the fit could tell the libraries that lack a song by their size.
    Math.round(Math.log(librarySize + 10)) / 5 - 1.5,
    Number(transcripts.length === 1),
    Number(transcripts.some(({ hasVerb }) => hasVerb)),
    squash(Math.max(...verbScores)),
    squash(mean(ceilings) - verbScore) - 2,
  ];

  return guesses.map((guess) => {
    const { scores, words, artist } = guess;
    const hasArtist = artist.length > 0;
    const artistPhones = pronouncer.say(artist);
    const shortfalls = scores.map((score, at) => score - (ceilings[at] ?? 0));
    const nameScores = scores.map((score, at) => score - (verbScores[at] ?? 0));
    const artistScore = hasArtist ? mean(transcripts.map((t) => endingScore(t, artistPhones))) : 0;
    const titleScore = mean(nameScores) - artistScore;
    const titleCeiling = perfectScore(pronouncer.say(words));
    const rivalScores = meanScores.filter((_, at) => guesses[at]?.item !== guess.item);
    const spelled = transcripts.map((transcript) => Number(isSpelledBy(transcript.words, guess)));
    return [
      ...aboutRequest,
      ...wordEvidenceOf(guess),
      mean(nameScores) / (15 * SCORE_UNIT),
      squash(mean(nameScores)),
      squash(Math.max(...nameScores)),
      squash(mean(shortfalls)),
      squash(Math.max(...shortfalls)),
      squash(shortfalls[0] ?? 0),
      squash(titleScore),
      squash(titleScore - titleCeiling),
      squash(mean(guess.titleScores) - verbScore - titleCeiling),
      Number(hasArtist),
      squash(artistScore),
      squash(artistScore - perfectScore(artistPhones)),
      spelled[0] ?? 0,
      Math.max(...spelled),
      Number(guess.form === 'variant'),
      Number(guess.form === 'part'),
      words.join(' ').length / guess.whole.length - 1,
      Number((guess.item.kind ?? 'track') !== 'track'),
      Math.log(guess.meanings.length),
      squash(Math.min(CLEAR_LEAD, mean(scores) - Math.max(...rivalScores))),
    ];
  });
}
