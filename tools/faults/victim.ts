// Edits and scans over a real database file until it is killed. Before each step it writes down
// what the database should hold before and after.
import fs from 'node:fs';
import { Simulation } from './simulation';

async function main() {
  const { file, log, pragmas, seed, model } = JSON.parse(process.argv[2] ?? '');
  const simulation = await Simulation.open(file, pragmas, seed, model);
  simulation.onStep = (step) => fs.appendFileSync(log, `${JSON.stringify(step)}\n`);
  fs.writeSync(process.stdout.fd, 'ready');
  // It ends by itself should the run that started it have died.
  for (const end = Date.now() + 60_000; Date.now() < end;) await simulation.everydayStep();
}

void main();
