// Answers requests as the app would. Each line of standard input is {"id", "heard": [transcripts]}.
import { createInterface } from 'node:readline';
import * as z from 'zod/mini';
import { answererFor } from './node/answer';
import { readCatalogue } from './node/catalogue';
import { parseJsonLine } from './node/jsonLines';

const request = z.object({ id: z.optional(z.unknown()), heard: z.array(z.string()) });

function fail(error: unknown) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function main([catalogueFile, ...extra]: string[]) {
  if (!catalogueFile || extra.length > 0) {
    throw new Error('Usage: npm run -s understand -- CATALOGUE.jsonl < requests.jsonl');
  }
  const answer = await answererFor(readCatalogue(catalogueFile));
  let lineNumber = 0;
  for await (const line of createInterface(process.stdin)) {
    lineNumber++;
    if (!line.trim()) continue;
    try {
      const { id = null, heard } = parseJsonLine(line, request, `Line ${lineNumber}`);
      console.log(JSON.stringify({ id, ...(await answer(heard)) }));
    } catch (error) {
      fail(error);
    }
  }
}

main(process.argv.slice(2)).catch(fail);
