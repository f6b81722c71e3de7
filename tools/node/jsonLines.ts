import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';

/** Throws an error that names the place if the line is not JSON of that shape. */
export function parseJsonLine<Row>(line: string, shape: z.ZodMiniType<Row>, place: string): Row {
  try {
    return shape.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.core.$ZodError ? z.prettifyError(error) : 'not JSON';
    throw new Error(`${place}: ${reason.replace(/\s+/g, ' ')}`, { cause: error });
  }
}

export const readJsonLines = <Row>(file: string, shape: z.ZodMiniType<Row>): Row[] =>
  new TextDecoder()
    .decode(readFileSync(file))
    .split('\n')
    .flatMap((line, at) => (line.trim() ? [parseJsonLine(line, shape, `${file}:${at + 1}`)] : []));

z.config(z.locales.en());
