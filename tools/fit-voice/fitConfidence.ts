// Fits the confidence score, and prints what it does on requests that it was not fitted to.
// usage: tsx tools/fit-voice/fitConfidence.ts CATALOGUE.jsonl PAIRS.jsonl
import { writeFileSync } from 'node:fs';
import { seededRandom } from '../../bench/support/random';
import { confidencesOf } from '../../src/core/search/sound/confidence';
import { readCatalogue } from '../node/catalogue';
import { examplesIn, type Example } from './examples';
import { readPairs } from './pairs';
import { train } from './train';

const SMALL_LIBRARIES = [12, 150, 2500];
const FOLDS = 3;
const THRESHOLDS = [0.4, 0.5, 0.6, 0.7, 0.8];

async function main([catalogueFile = '', pairsFile = '']: string[]) {
  const songs = readCatalogue(catalogueFile);
  const pairs = readPairs(pairsFile).map((pair, number) => ({ ...pair, number }));
  const songById = new Map(songs.map((song) => [song.id, song]));
  const random = seededRandom(1);

  const examples = await examplesIn(songs, pairs);
  const wholeSize = examples[0]?.librarySize;
  // Each pair is also asked of one smaller library, made of the songs of its neighbours.
  const share = Math.floor(pairs.length / SMALL_LIBRARIES.length);
  for (const [turn, size] of SMALL_LIBRARIES.entries()) {
    for (let start = turn * share; start < (turn + 1) * share; start += size) {
      const some = pairs.slice(start, Math.min(start + size, (turn + 1) * share));
      const library = some.flatMap(({ song }) => songById.get(song) ?? []);
      examples.push(...(await examplesIn(library, some)));
    }
  }

  const outcomes = Array.from({ length: FOLDS }, (_, fold) => {
    const isHeldOut = ({ pair }: Example) => Math.floor(pair / 12) % FOLDS === fold;
    const network = train(
      examples.filter((example) => !isHeldOut(example)),
      random,
    );
    return examples.filter(isHeldOut).map(({ kind, hasVerb, librarySize, evidence, isRight }) => {
      const confidences = confidencesOf(evidence, network);
      const confidence = Math.max(0, ...confidences);
      const group = [
        librarySize === wholeSize ? 'whole' : 'small',
        kind,
        hasVerb ? [] : 'verb lost',
      ];
      return {
        group: group.flat().join(', '),
        confidence,
        isRight: isRight[confidences.indexOf(confidence)],
      };
    });
  }).flat();

  const table = [...new Set(outcomes.map(({ group }) => group))].sort().map((name) => {
    const group = outcomes.filter((outcome) => outcome.group === name);
    const percent = (threshold: number, right: boolean) => {
      const played = group.filter((o) => o.confidence >= threshold && Boolean(o.isRight) === right);
      return ((100 * played.length) / group.length).toFixed(1);
    };
    const cells = THRESHOLDS.map((t) => [
      `sure at ${t}`,
      `${percent(t, true)} / ${percent(t, false)}`,
    ]);
    return [name, { requests: group.length, ...Object.fromEntries(cells) }];
  });
  console.log(`Right / wrong plays in %, ${FOLDS}-fold cross-validated`);
  console.table(Object.fromEntries(table));
  writeFileSync(
    'src/core/search/sound/fitted/confidenceWeights.json',
    JSON.stringify(train(examples, random)),
  );
}

void main(process.argv.slice(2));
