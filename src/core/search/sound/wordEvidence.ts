import commonWords from './fitted/commonWords.json';
import type { Guess } from './guesses';
import type { Transcript } from './request';

let ranks: Map<string, number> | undefined;
const RANK_OF_UNLISTED = 30_000;

/** From 0 for "the" to 1 for a word that few people use. */
function rarityOf(word: string): number {
  ranks ??= new Map(commonWords.split(' ').map((common, rank) => [common, rank]));
  return Math.log(1 + (ranks.get(word) ?? RANK_OF_UNLISTED)) / Math.log(1 + RANK_OF_UNLISTED);
}

const sumOver = (words: readonly string[], valueOf: (word: string) => number) =>
  words.reduce((sum, word) => sum + valueOf(word), 0);

/**
 * Compares whole words. Recognisers get common words right and mangle rare ones, so a missing
 * common word tells against a guess, as does a rare word that every alternative has and it lacks.
 */
export function wordEvidenceFor(transcripts: readonly Transcript[]) {
  const votes = new Map<string, number>();
  for (const { words } of transcripts) {
    for (const word of new Set(words)) votes.set(word, (votes.get(word) ?? 0) + 1);
  }
  const shareWith = (word: string) => (votes.get(word) ?? 0) / transcripts.length;
  const first = transcripts[0]?.words ?? [];
  const firstLetters = first.join('');
  const byAt = first.lastIndexOf('by');

  const aboutRequest = [
    sumOver(first, shareWith) / first.length,
    sumOver(first, rarityOf) / first.length,
    Math.log(first.length),
    Number(byAt > 0),
  ];

  return ({ words, artist }: Guess<unknown>): number[] => {
    const isHeard = (word: string) =>
      votes.has(word) || (word.length > 3 && firstLetters.includes(word));
    const missing = words.filter((word) => !isHeard(word));
    const letters = words.join('');
    const heardTitle = artist.length > 0 && byAt > 0 ? first.slice(0, byAt) : first;
    const extra = heardTitle.filter(
      (word) =>
        !words.includes(word) &&
        !artist.includes(word) &&
        !(word.length > 3 && letters.includes(word)),
    );
    const steady = (word: string) => shareWith(word) ** 2;
    return [
      ...aboutRequest,
      sumOver(words, shareWith) / words.length,
      sumOver(words, (word) => shareWith(word) * rarityOf(word)),
      sumOver(words, rarityOf) / words.length,
      sumOver(words, (word) => Number(first.includes(word))) / words.length,
      missing.length / words.length,
      sumOver(missing, (word) => Number(rarityOf(word) < 0.45)),
      sumOver(missing, (word) =>
        rarityOf(word) < 1 ? (word.length * (1 - rarityOf(word))) / 2 : 0,
      ),
      sumOver(missing, (word) => (rarityOf(word) < 1 ? 0 : word.length / 6)),
      sumOver(extra, steady),
      sumOver(extra, (word) => steady(word) * rarityOf(word)),
      sumOver(artist, (word) => shareWith(word) * rarityOf(word)),
      sumOver(artist, (word) => (isHeard(word) ? 0 : 1 - rarityOf(word))),
    ];
  };
}
