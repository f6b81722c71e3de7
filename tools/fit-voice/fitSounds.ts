// Learns how likely each mishearing is, by aligning what was said with what was heard, over and over.
// usage: tsx tools/fit-voice/fitSounds.ts PAIRS.jsonl
import { writeFileSync } from 'node:fs';
import {
  BY,
  END,
  extend,
  PLAY,
  SCORE_UNIT,
  startAlignment,
  SYMBOL_COUNT,
  type SoundScores,
} from '../../src/core/search/sound/align';
import { PHONES, phonesNamed, Pronouncer } from '../../src/core/search/sound/pronounce';
import { spokenWordsOf } from '../../src/core/search/sound/spokenWords';
import { readPairs } from './pairs';

const ROUNDS = 5;
const SILENCES = [PLAY[0], END[0]];
const NEVER = -999;

const pronouncer = new Pronouncer();
const phonesOf = (text: string) => pronouncer.say(spokenWordsOf(text));

function symbolsOf(said: string): number[] {
  const [, title = '', artist] = /^play (.*?)(?: by (.*))?$/.exec(said) ?? [];
  return [...PLAY, ...phonesOf(title), ...(artist ? [...BY, ...phonesOf(artist)] : []), ...END];
}

const table = (valueAt: (symbol: number, phone: number) => number) =>
  Array.from({ length: SYMBOL_COUNT * PHONES.length }, (_, at) =>
    valueAt(Math.floor(at / PHONES.length), at % PHONES.length),
  );
const bySymbol = (valueAt: (symbol: number) => number) =>
  Array.from({ length: SYMBOL_COUNT }, (_, symbol) => valueAt(symbol));
const total = (counts: number[]) => counts.reduce((sum, count) => sum + count, 0);
const rowOf = (counts: number[], symbol: number) =>
  counts.slice(symbol * PHONES.length, (symbol + 1) * PHONES.length);

/** Walks the best alignment backwards, counting each step in the table that scored it. */
function countSteps(said: number[], heard: number[], scores: SoundScores, counts: SoundScores) {
  const rows = [startAlignment(heard)];
  for (const symbol of said) rows.push(extend(rows.at(-1) ?? [], [symbol], heard, scores));
  let [saidAt, heardAt] = [said.length, heard.length];
  while (saidAt > 0) {
    const symbol = said[saidAt - 1] ?? 0;
    const pair = symbol * PHONES.length + (heard[heardAt - 1] ?? 0);
    const steps = [
      ['heardAs', pair, saidAt - 1, heardAt - 1],
      ['lost', symbol, saidAt - 1, heardAt],
      ['added', pair, saidAt, heardAt - 1],
    ] as const;
    const step = steps.find(
      ([kind, at, row, column]) =>
        (rows[row]?.[column] ?? NaN) + (scores[kind][at] ?? NaN) === rows[saidAt]?.[heardAt],
    );
    if (!step) throw new Error('No step leads to this score.');
    const [kind, at] = step;
    counts[kind][at] = (counts[kind][at] ?? 0) + 1;
    [, , saidAt, heardAt] = step;
  }
}

function scoresFrom(counts: SoundScores, frequency: number[]): SoundScores {
  const score = (ratio: number) => Math.round(SCORE_UNIT * Math.log(ratio));
  const visits = bySymbol((s) => total(rowOf(counts.heardAs, s)) + (counts.lost[s] ?? 0) + 40);
  const additions = bySymbol((s) => total(rowOf(counts.added, s)) + 2);
  const addedShare = PHONES.map(
    (_, p) => total(bySymbol((s) => rowOf(counts.added, s)[p] ?? 0)) / total(counts.added),
  );
  const goesOn = bySymbol((s) => (visits[s] ?? 0) / ((visits[s] ?? 0) + (additions[s] ?? 0)));
  const chance = (s: number, count = 0) => ((goesOn[s] ?? 0) * count) / (visits[s] ?? 0);
  return {
    // Every count is padded, so that a mishearing which never came up is unlikely but possible.
    heardAs: table((s, p) => {
      const count = (counts.heardAs[s * PHONES.length + p] ?? 0) + 2 + 40 * (frequency[p] ?? 0);
      return SILENCES.includes(s) ? NEVER : score(chance(s, count) / (frequency[p] ?? 0));
    }),
    added: table((s, p) => {
      const padding = 100 * ((addedShare[p] ?? 0) + (frequency[p] ?? 0));
      const share =
        ((counts.added[s * PHONES.length + p] ?? 0) + padding) / ((additions[s] ?? 0) + 200);
      return score(((1 - (goesOn[s] ?? 0)) * share) / (frequency[p] ?? 0));
    }),
    lost: bySymbol((s) => score(chance(s, (counts.lost[s] ?? 0) + 4))),
  };
}

const examples = readPairs(process.argv[2] ?? '').flatMap(({ said, heard }) =>
  heard.map((transcript) => ({ said: symbolsOf(said), heard: phonesOf(transcript) })),
);
const allHeard = examples.flatMap(({ heard }) => heard);
const frequency = PHONES.map((_, p) => allHeard.filter((h) => h === p).length / allHeard.length);

const soundOf = [...PHONES.keys(), -1, ...phonesNamed('P L EY B AY'), -1];
let scores: SoundScores = {
  heardAs: table((s, p) => (SILENCES.includes(s) ? NEVER : soundOf[s] === p ? 20 : -15)),
  added: table(() => -15),
  lost: bySymbol((s) => (SILENCES.includes(s) ? 0 : -15)),
};
for (let round = 0; round < ROUNDS; round++) {
  const counts = { heardAs: table(() => 0), added: table(() => 0), lost: bySymbol(() => 0) };
  for (const { said, heard } of examples) countSteps(said, heard, scores, counts);
  scores = scoresFrom(counts, frequency);
}
writeFileSync('src/core/search/sound/fitted/soundScores.json', JSON.stringify(scores));
