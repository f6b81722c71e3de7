import { extend, finish, perfectScore, SCORE_UNIT } from './align';
import type { Guess, Named } from './guesses';
import type { Request } from './request';

const mean = (values: readonly number[]) =>
  values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);

/** Scores grow with length, while what they prove levels off. */
const squash = (score: number) => Math.asinh(score / (5 * SCORE_UNIT));

/** Whether the words are the guess's, whatever the word breaks and apostrophes. */
export function isSpelledBy(heard: readonly string[], { words, artist }: Guess<unknown>): boolean {
  const letters = (said: readonly string[]) => said.join('').replaceAll("'", '');
  return letters(heard) === letters(artist.length > 0 ? [...words, 'by', ...artist] : words);
}

/**
 * For each guess, the numbers that its confidence is drawn from. Changing them means fitting the
 * weights again (docs/voice-matching.md).
 */
export function evidenceFor(
  guesses: readonly Guess<Named>[],
  { transcripts, pronouncer }: Request,
  librarySize: number,
): number[][] {
  // What a name would score if it were exactly this transcript.
  const ceilings = transcripts.map(({ phones, afterVerb }) =>
    finish(extend(afterVerb, phones.slice(3), phones), phones),
  );
  const verbScores = transcripts.map(({ afterVerb }) => Math.max(...afterVerb));
  const everHeard = new Set(transcripts.flatMap(({ words }) => words));
  const alwaysHeard = [...everHeard].filter((word) =>
    transcripts.every(({ words }) => words.includes(word)),
  );
  const aboutRequest = [
    Math.log(librarySize + 10) / 5 - 1.5,
    Number(transcripts.length === 1),
    Number(transcripts.some(({ hasVerb }) => hasVerb)),
    squash(mean(verbScores)),
    squash(mean(ceilings)) - 2,
    alwaysHeard.length / everHeard.size,
  ];

  return guesses.map((guess) => {
    const { scores, words, artist } = guess;
    const shortfalls = scores.map((score, at) => score - (ceilings[at] ?? 0));
    const titleScore = mean(guess.titleScores) - mean(verbScores);
    const titleCeiling = perfectScore(pronouncer.say(words));
    const artistCeiling = perfectScore(pronouncer.say(artist));
    const artistScore = mean(scores) - mean(guess.titleScores);
    const spelled = transcripts.map((transcript) => Number(isSpelledBy(transcript.words, guess)));
    const said = [...words, ...artist];
    const lengthOf = (some: string[]) => some.join('').length / 10;
    return [
      ...aboutRequest,
      mean(scores) / (20 * SCORE_UNIT),
      squash(mean(scores)),
      squash(Math.max(...scores)),
      squash(mean(shortfalls)),
      squash(Math.max(...shortfalls)),
      squash(shortfalls[0] ?? 0),
      squash(titleScore),
      squash(titleScore - titleCeiling),
      Number(artist.length > 0),
      squash(artistScore),
      artist.length > 0 ? squash(artistScore - artistCeiling) : 0,
      spelled[0] ?? 0,
      Math.max(...spelled),
      mean(words.map((word) => Number(everHeard.has(word)))),
      lengthOf(words.filter((word) => !everHeard.has(word))),
      lengthOf(alwaysHeard.filter((word) => word !== 'by' && !said.includes(word))),
      Number(guess.form === 'variant'),
      Number(guess.form === 'part'),
      words.join(' ').length / guess.whole.length - 1,
      Number((guess.item.kind ?? 'track') !== 'track'),
      Math.log(guess.meanings.length),
    ];
  });
}
