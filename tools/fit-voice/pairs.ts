import * as z from 'zod/mini';
import { pick, seededRandom } from '../../bench/support/random';
import { songId } from '../node/catalogue';
import { readJsonLines } from '../node/jsonLines';

const pair = z.object({ song: songId, said: z.string(), heard: z.array(z.string()) });

export type Pair = z.infer<typeof pair>;

const FILLERS = ['a', 'it', 'the', 'and', 'uh', 'i', 'if', 'oh', 'but', 'huh'];

/**
 * Reads what synthesise.py writes. Its audio starts cleanly, so some pairs get the stray words that
 * a click or a breath before speech puts into a recogniser's later alternatives.
 */
export function readPairs(file: string): Pair[] {
  const random = seededRandom(1);
  const stray = () => Array.from({ length: 1 + 3 * random() }, () => pick(FILLERS, random));
  return readJsonLines(file, pair).map((row) => {
    if (random() > 0.15) return row;
    const noise = stray();
    return {
      ...row,
      heard: row.heard.map((text, at) => (at > 0 ? [...noise, text].join(' ') : text)),
    };
  });
}
