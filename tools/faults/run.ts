import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { seededRandom } from '../../bench/support/random';
import { killOnce } from './kills';
import { emptyModel } from './model';
import { DataLost, Simulation } from './simulation';

const OPERATIONS_PER_LIBRARY = 1000;
const KILLS_PER_LIBRARY = 4;
/** The phones' and the browser's. */
const JOURNAL_MODES = ['PRAGMA journal_mode = WAL', 'PRAGMA journal_mode = DELETE'];
/** No process dies in the simulated part, so it need not wait for the disk. */
const WITHOUT_SYNCING = 'PRAGMA synchronous = OFF';

const totals = { operations: 0, kills: 0, lost: 0 };

/** Gives `work` a new database file, and counts the lists that it finds changed or gone. */
async function countingLosses(seed: number, work: (file: string) => Promise<void>) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'faults-'));
  try {
    await work(path.join(folder, 'music.db'));
  } catch (error) {
    if (!(error instanceof DataLost)) throw error;
    totals.lost += error.lists.length;
    console.error(`With --seed ${seed}: ${error.message}`);
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

async function simulate(file: string, seed: number, operations: number) {
  const simulation = await Simulation.open(file, WITHOUT_SYNCING, seed);
  try {
    for (const end = totals.operations + operations; totals.operations < end;) {
      totals.operations++;
      while (!(await simulation.anyStep()));
    }
    await simulation.finish();
  } finally {
    await simulation.close();
  }
}

async function killRepeatedly(file: string, seed: number, kills: number) {
  const random = seededRandom(seed);
  const pragmas = JOURNAL_MODES[seed % JOURNAL_MODES.length] ?? '';
  let model = emptyModel();
  for (let life = 0; life < kills; life++) {
    totals.kills++;
    model = await killOnce({ file, pragmas, model, seed: seed * KILLS_PER_LIBRARY + life }, random);
  }
  const survivor = await Simulation.open(file, pragmas, seed, model);
  await survivor.finish().finally(() => survivor.close());
}

async function main() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      operations: { type: 'string', default: '100000' },
      kills: { type: 'string', default: '200' },
    },
  });
  if (!Object.values(values).every((value) => /^\d+$/.test(value))) {
    throw new Error('--seed, --operations and --kills each take a whole number.');
  }
  const [operations, kills] = [Number(values.operations), Number(values.kills)];

  for (let seed = Number(values.seed); totals.operations < operations; seed++) {
    const count = Math.min(OPERATIONS_PER_LIBRARY, operations - totals.operations);
    await countingLosses(seed, (file) => simulate(file, seed, count));
  }
  for (let seed = Number(values.seed); totals.kills < kills; seed++) {
    const count = Math.min(KILLS_PER_LIBRARY, kills - totals.kills);
    await countingLosses(seed, (file) => killRepeatedly(file, seed, count));
  }
  console.log(JSON.stringify(totals));
  if (totals.lost > 0) process.exitCode = 1;
}

void main();
