import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { readStored } from './compare';
import { openDevice } from './device';
import type { Model } from './model';
import { DataLost, reconcile, type Step } from './simulation';

const LONGEST_LIFE_MS = 250;

interface Life {
  file: string;
  pragmas: string;
  seed: number;
  model: Model;
}

/** Lets a process work on the file, kills it at a random moment, and returns the model it left. */
export async function killOnce(life: Life, random: () => number): Promise<Model> {
  const log = `${life.file}.steps`;
  const idle: Step = { name: 'opening', before: life.model, after: life.model };
  fs.writeFileSync(log, `${JSON.stringify(idle)}\n`);

  const script = require.resolve('./victim');
  const victim = spawn(
    process.execPath,
    ['--no-warnings', '--import=tsx', script, JSON.stringify({ ...life, log })],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const ended = once(victim, 'exit');
  await Promise.race([once(victim.stdout, 'data'), ended]);
  await sleep(random() * LONGEST_LIFE_MS);
  victim.kill('SIGKILL');
  const [code] = await ended;
  if (code !== null)
    throw new DataLost(['see its message above'], 'a process that ended by itself');

  // What follows the last line break is empty, or a step that was never begun.
  const step: Step = JSON.parse(fs.readFileSync(log, 'utf8').split('\n').at(-2) ?? '');
  const { db } = await openDevice(life.file, life.pragmas);
  try {
    const check = await db.first<{ integrity_check: string }>('PRAGMA integrity_check');
    if (check?.integrity_check !== 'ok')
      throw new DataLost([`${check?.integrity_check}`], step.name);
    return reconcile(step, await readStored(db));
  } finally {
    await db.close();
  }
}
