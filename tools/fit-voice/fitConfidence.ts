// Fits the confidence score, and prints what it does on requests that it was not fitted to.
// usage: tsx tools/fit-voice/fitConfidence.ts CATALOGUE.jsonl PAIRS.jsonl
import { writeFileSync } from 'node:fs';
import { seededRandom } from '../../bench/support/random';
import { confidencesOf } from '../../src/core/search/sound/confidence';
import { readCatalogue, type CatalogueSong } from '../node/catalogue';
import { examplesIn, type Asking, type Example } from './examples';
import { readPairs } from './pairs';
import { train } from './train';

const SMALL_LIBRARIES = [12, 150, 1500];
const FOLDS = 3;
const THRESHOLDS = [0.5, 0.6, 0.65, 0.7];

/** Asks for each song in the whole catalogue and in one small library, with and without it. */
async function examplesFor(songs: CatalogueSong[], askings: Asking[]): Promise<Example[]> {
  const examples = await examplesIn(songs, askings);
  const share = Math.ceil(askings.length / SMALL_LIBRARIES.length);
  for (const [turn, size] of SMALL_LIBRARIES.entries()) {
    const some = askings.slice(turn * share, (turn + 1) * share);
    const titles = new Set(some.map(({ song }) => song.title));
    examples.push(
      ...(await examplesIn(
        songs.filter(({ title }) => !titles.has(title)),
        some,
      )),
    );
    for (let start = 0; start < some.length; start += size) {
      const library = some.slice(start, start + size).map(({ song }) => song);
      examples.push(...(await examplesIn(library, some.slice(start, start + 2 * size))));
    }
  }
  return examples;
}

async function main([catalogueFile = '', pairsFile = '']: string[]) {
  const songs = readCatalogue(catalogueFile);
  const songById = new Map(songs.map((song) => [song.id, song]));
  const askings = readPairs(pairsFile).flatMap((pair, number) => {
    const song = songById.get(pair.song);
    return song ? { ...pair, song, number } : [];
  });
  const examples = await examplesFor(songs, askings);
  const random = seededRandom(1);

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
        librarySize > songs.length / 2 ? 'whole' : 'small',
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
