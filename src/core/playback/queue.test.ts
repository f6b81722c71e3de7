import fc from 'fast-check';
import { currentEntry, EMPTY_QUEUE, indexAfter, placeOf, reduceQueue } from './queue';

/** The same rules, said as plainly as possible over lists of entry ids. */
class Model {
  order: number[] = [];
  original: number[] | null = null;
  current: number | undefined;

  add(id: number, next: boolean) {
    for (const list of [this.order, this.original ?? []]) {
      list.splice(next ? list.indexOf(this.current!) + 1 : list.length, 0, id);
    }
    this.current ??= id;
  }

  move(id: number, to: number) {
    this.order = this.order.filter((other) => other !== id);
    this.order.splice(to, 0, id);
  }

  remove(id: number) {
    const at = this.order.indexOf(id);
    if (id === this.current) this.current = this.order[at + 1] ?? this.order[at - 1];
    this.order.splice(at, 1);
    this.original &&= this.original.filter((other) => other !== id);
  }
}

const ids = (entries) => entries?.map(({ entryId }) => entryId) ?? null;
const kinds = ['next', 'append', 'append', 'select', 'move', 'remove', 'shuffle', 'unshuffle'];

test('any run of edits agrees with a simple model', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(99), fc.nat(99)), {
    size: 'medium',
  });
  fc.assert(
    fc.property(steps, (edits) => {
      const model = new Model();
      let queue = EMPTY_QUEUE;
      edits.forEach(([kind, a, b], entryId) => {
        const { length } = model.order;
        const picked = model.order[a % length];
        if (kind === 'next' || kind === 'append') {
          // Few tracks, so that most are queued more than once.
          const entries = [{ entryId, trackId: a % 3 }];
          queue = reduceQueue(queue, {
            type: kind === 'next' ? 'insertedNext' : 'appended',
            entries,
          });
          model.add(entryId, kind === 'next');
        } else if (length === 0) return;
        else if (kind === 'select') {
          queue = reduceQueue(queue, { type: 'selected', index: a % length });
          model.current = picked;
        } else if (kind === 'move') {
          queue = reduceQueue(queue, { type: 'moved', entryId: picked, toIndex: b % length });
          model.move(picked, b % length);
        } else if (kind === 'remove') {
          queue = reduceQueue(queue, { type: 'removed', entryId: picked });
          model.remove(picked);
        } else if (kind === 'shuffle' && !model.original) {
          queue = reduceQueue(queue, { type: 'shuffled', random: () => b / 100 });
          expect(ids(queue.entries).sort()).toEqual([...model.order].sort());
          expect(queue.currentIndex).toBe(0);
          [model.original, model.order] = [model.order, ids(queue.entries)];
        } else if (kind === 'unshuffle') {
          queue = reduceQueue(queue, { type: 'unshuffled' });
          [model.original, model.order] = [null, model.original ?? model.order];
        }
        expect([ids(queue.entries), ids(queue.unshuffled), currentEntry(queue)?.entryId]).toEqual([
          model.order,
          model.original,
          model.current,
        ]);
      });
    }),
    { seed: 2, numRuns: 200 },
  );
});

const five = reduceQueue(EMPTY_QUEUE, {
  type: 'appended',
  entries: [1, 2, 3, 4, 5].map((entryId) => ({ entryId, trackId: entryId })),
});

test('only repeat "all" wraps round', () => {
  const atEnd = reduceQueue(five, { type: 'selected', index: 4 });
  expect(['off', 'one', 'all'].map((repeat) => indexAfter(atEnd, 1, repeat))).toEqual([
    null,
    null,
    0,
  ]);
});

test('a removed entry goes back to where it was', () => {
  const shorter = reduceQueue(five, { type: 'removed', entryId: 3 });
  expect(reduceQueue(shorter, { type: 'putBack', place: placeOf(five, 3)! })).toEqual(five);
});

test('the same song stays current when an earlier one leaves the library', () => {
  const atEnd = reduceQueue(five, { type: 'selected', index: 4 });
  const after = reduceQueue(atEnd, { type: 'tracksLeft', trackIds: new Set([2]) });
  expect([after.currentIndex, currentEntry(after)?.trackId]).toEqual([3, 5]);
});
