import fs from 'node:fs';
import { pick, seededRandom } from '../../bench/support/random';
import { differences, readStored, withSongsFound, type Stored } from './compare';
import { openDevice, type Device } from './device';
import { emptyModel, isReachable, type Model } from './model';
import {
  EDITS,
  excludeOrIncludeTalks,
  FILE_CHANGES,
  restoreOwnBackup,
  scan,
  UNDOABLE,
  type Operation,
} from './operations';

export class DataLost extends Error {
  constructor(
    readonly lists: string[],
    during: string,
  ) {
    super(`Lost during ${during}:\n  ${lists.join('\n  ')}`);
  }
}

/** An operation that has begun: the database may be found as it was before or after. */
export interface Step {
  name: string;
  before: Model;
  after: Model;
}

/** The model that the database agrees with, after a step that may not have finished. */
export function reconcile({ name, before, after }: Step, stored: Stored): Model {
  // The lists can look right although the scan ended before it read a changed file.
  const finished = name === 'scan' ? { ...after, files: before.files } : after;
  if (differences(finished, stored).length === 0) return finished;
  return requireMatch(name === 'scan' ? withSongsFound(before, stored) : before, stored, name);
}

function requireMatch(model: Model, stored: Stored, during: string): Model {
  const lists = differences(model, stored);
  if (lists.length > 0) throw new DataLost(lists, during);
  return model;
}

/** A hook that calls `strike` on one of its next calls, or on that and all later ones. */
function fuse(calls: number, strike: () => void, { keepsFailing = false } = {}) {
  const state = {
    struck: false,
    hook: () => {
      if (calls-- !== 0 && !(keepsFailing && state.struck)) return;
      state.struck = true;
      strike();
    },
  };
  return state;
}

class InjectedFault extends Error {}
const fail = (message: string) => () => {
  throw new InjectedFault(message);
};

const EVERYDAY = Object.entries({ ...EDITS, ...FILE_CHANGES, scan });
const WRITES = Object.entries({ ...EDITS, restoreOwnBackup });

/** Does random things to the app and to a model of it, and compares them after each. */
export class Simulation {
  /** Hears of each everyday step before it begins. */
  onStep: (step: Step) => void = () => undefined;

  private constructor(
    private readonly file: string,
    private readonly pragmas: string,
    private readonly random: () => number,
    private device: Device,
    private stored: Stored,
    private model: Model,
  ) {}

  static async open(file: string, pragmas: string, seed: number, model = emptyModel()) {
    const device = await openDevice(file, pragmas);
    const stored = await readStored(device.db);
    return new Simulation(file, pragmas, seededRandom(seed), device, stored, model);
  }

  /** An edit, a change to the files or a scan. False when the one drawn did not apply. */
  everydayStep(): Promise<boolean> {
    return this.perform(...pick(EVERYDAY, this.random));
  }

  /** Mostly an everyday step, and otherwise something going wrong. */
  anyStep(): Promise<boolean> {
    const mishaps = [
      () => this.failingWrite('database or disk is full'),
      () => this.failingWrite('The process has died', { dies: true }),
      () => this.failingScan(() => this.device.scanner.cancel()),
      () => this.failingScan(() => (this.device.source.denied = true)),
      () => this.failingScan(fail('The volume was pulled out'), { whileListing: true }),
      () => this.editAndUndo(),
      () => this.perform('restoreOwnBackup', restoreOwnBackup),
      () => this.perform('excludeOrIncludeTalks', excludeOrIncludeTalks),
      () => (this.random() < 0.9 ? this.restart() : this.moveToNewPhone()),
    ];
    return this.random() < 0.15 ? pick(mishaps, this.random)() : this.everydayStep();
  }

  /** Brings every file back: each must return to all of its places. */
  async finish(): Promise<void> {
    if (this.model.talksExcluded) await this.perform('including', excludeOrIncludeTalks);
    this.model.cardEjected = false;
    for (const file of this.model.files) file.deleted = false;
    await this.perform('the last scan', scan);
  }

  close(): Promise<void> {
    return this.device.db.close();
  }

  private plan(name: string, operation: Operation) {
    const { device, stored, random, model: before } = this;
    const after = structuredClone(before);
    const run = operation({ model: after, device, stored, random });
    device.source.model = after;
    return run && { name, before, after, run };
  }

  private async expect(model: Model | ((stored: Stored) => Model), during: string) {
    this.stored = await readStored(this.device.db);
    this.model = requireMatch(
      typeof model === 'function' ? model(this.stored) : model,
      this.stored,
      during,
    );
    return true;
  }

  private async perform(name: string, operation: Operation): Promise<boolean> {
    const step = this.plan(name, operation);
    if (!step) return false;
    this.onStep(step);
    await step.run();
    return this.expect(step.after, name);
  }

  private async editAndUndo(): Promise<boolean> {
    const before = this.model;
    const edit = pick(
      WRITES.filter(([name]) => UNDOABLE.includes(name)),
      this.random,
    );
    if (!(await this.perform(...edit))) return false;
    await this.device.notices.undoLatest();
    return this.expect(before, `undoing ${edit[0]}`);
  }

  /** An edit that reports a failure must have changed nothing, and one that does not, everything. */
  private async failingWrite(message: string, { dies = false } = {}): Promise<boolean> {
    const isScan = this.random() < 0.3;
    const step = isScan ? this.plan('scan', scan) : this.plan(...pick(WRITES, this.random));
    if (!step) return false;
    const { storage } = this.device;
    const statements = Math.floor(this.random() * (isScan ? 40 : 10));
    storage.beforeStatement = fuse(statements, fail(message), { keepsFailing: dies }).hook;
    const failed = await step.run().then(
      () => false,
      (error: unknown) => error instanceof InjectedFault || Promise.reject(error),
    );
    storage.beforeStatement = () => undefined;
    if (dies) await this.reopen();

    const during = `${step.name}, when "${message}"`;
    if (!failed) return this.expect(step.after, during);
    return this.expect(isScan ? (stored) => reconcile(step, stored) : step.before, during);
  }

  private async failingScan(strike: () => void, { whileListing = false } = {}): Promise<boolean> {
    const step = this.plan('scan', scan);
    if (!step) return false;
    const { source } = this.device;
    const listed = step.after.files.filter((file) => isReachable(step.after, file)).length;
    const fault = fuse(Math.floor(this.random() * (listed + (whileListing ? 0 : 4))), strike);
    source.beforeAccess = fault.hook;
    await step.run();
    source.beforeAccess = () => undefined;
    source.denied = false;
    if (!fault.struck) return this.expect(step.after, 'scan');
    return this.expect((stored) => withSongsFound(step.before, stored), 'a scan that stopped');
  }

  private async reopen(): Promise<void> {
    await this.close();
    this.device = await openDevice(this.file, this.pragmas);
  }

  private async restart(): Promise<boolean> {
    await this.reopen();
    return this.expect(this.model, 'a restart');
  }

  /** The backup is restored before the first scan, so that every song has to be found later. */
  private async moveToNewPhone(): Promise<boolean> {
    const backup = await this.device.backupFile();
    await this.close();
    fs.rmSync(this.file);
    this.device = await openDevice(this.file, this.pragmas);
    await this.device.backup.restore(backup);
    return this.perform('moving to a new phone', scan);
  }
}
