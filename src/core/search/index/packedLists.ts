/** Numbered lists of 16-bit values in two flat arrays, which are stored and loaded unparsed. */
export class PackedLists {
  constructor(
    /** List n is `values` from `starts[n]` up to `starts[n + 1]`. */
    private readonly starts: Uint32Array,
    private readonly values: Uint16Array,
  ) {}

  /** A missing list counts as empty. */
  static of(lists: readonly (readonly number[] | undefined)[]): PackedLists {
    const starts = new Uint32Array(lists.length + 1);
    let end = 0;
    for (let n = 0; n < lists.length; n++) starts[n + 1] = end += lists[n]?.length ?? 0;
    const values = new Uint16Array(end);
    lists.forEach((list, n) => list && values.set(list, starts[n]));
    return new PackedLists(starts, values);
  }

  /** Writes each as its two lengths, its starts and its values, padded to four bytes. */
  static toBytes(all: readonly PackedLists[]): Uint8Array {
    const sizeOf = ({ starts, values }: PackedLists) =>
      2 + starts.length + Math.ceil(values.length / 2);
    const words = new Uint32Array(all.reduce((size, lists) => size + sizeOf(lists), 0));
    let at = 0;
    for (const lists of all) {
      words.set([lists.starts.length, lists.values.length], at);
      words.set(lists.starts, at + 2);
      new Uint16Array(words.buffer, 4 * (at + 2 + lists.starts.length)).set(lists.values);
      at += sizeOf(lists);
    }
    return new Uint8Array(words.buffer);
  }

  /** Returns a function that reads the next of those that `toBytes` wrote. */
  static reader(bytes: Uint8Array): () => PackedLists {
    // Copied, because the driver's bytes need not start on a multiple of four.
    const words = new Uint32Array(new Uint8Array(bytes).buffer);
    let at = 0;
    return () => {
      const [startCount = 0, valueCount = 0] = words.subarray(at, at + 2);
      const valuesAt = at + 2 + startCount;
      const starts = words.subarray(at + 2, valuesAt);
      at = valuesAt + Math.ceil(valueCount / 2);
      return new PackedLists(starts, new Uint16Array(words.buffer, 4 * valuesAt, valueCount));
    };
  }

  sizeOf(n: number): number {
    const start = this.starts[n] ?? 0;
    return (this.starts[n + 1] ?? start) - start;
  }

  /** List `from`, or the lists from it up to `to` as one. */
  get(from: number, to = from + 1): Uint16Array {
    return this.values.subarray(this.starts[from] ?? 0, this.starts[to] ?? 0);
  }
}
