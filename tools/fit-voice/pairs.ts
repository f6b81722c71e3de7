import * as z from 'zod/mini';
import { songId } from '../node/catalogue';
import { readJsonLines } from '../node/jsonLines';

const pair = z.object({ song: songId, said: z.string(), heard: z.array(z.string()) });

export type Pair = z.infer<typeof pair>;

/** Reads what synthesise.py writes. */
export const readPairs = (file: string) => readJsonLines(file, pair);
