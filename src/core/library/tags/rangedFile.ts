import { LIMITS } from '../limits';
import type { OpenFile } from '../musicSource';

export interface ByteRange {
  start: number;
  end: number;
}

/** A range to leave out of a file, and the size fields that must then be smaller. */
export interface Cut extends ByteRange {
  patches: { at: number; bytes: number[] }[];
}

export const NO_CUT: Cut = { start: 0, end: 0, patches: [] };

/** The file itself failed, as opposed to its tags being damaged. */
export class ReadFailure extends Error {}

const BLOCK_BYTES = 16 * 1024;
const BLOCKS_KEPT = 4;
const NO_BYTES = new Uint8Array();

/** The parser asks for a few bytes at a time. This turns hundreds of such reads into about three. */
export class RangedFile {
  readonly size: number;
  private readonly blocks: (ByteRange & { bytes: Uint8Array })[] = [];

  constructor(private readonly file: OpenFile) {
    this.size = file.size;
  }

  /** Shorter than asked for at the end of the file. */
  async bytes(start: number, length: number): Promise<Uint8Array> {
    const end = Math.min(this.size, start + length);
    return this.kept(start, end) ?? this.load(start, end);
  }

  /** As much of a Blob as music-metadata uses, of the file as it would be after the cut. */
  asBlob(type: string, cut: Cut): Blob {
    const cutBytes = cut.end - cut.start;
    const slice = (start: number, end: number) => ({
      arrayBuffer: () => {
        // Most reads are a few bytes of a kept block, past the cut.
        const kept = start >= cut.start && this.kept(start + cutBytes, end + cutBytes);
        return kept ? Promise.resolve(new Uint8Array(kept).buffer) : this.copy(start, end, cut);
      },
    });
    return { size: this.size - cutBytes, type, slice } as Blob;
  }

  private async copy(start: number, end: number, cut: Cut): Promise<ArrayBuffer> {
    if (end - start > LIMITS.tagBytes) throw new RangeError('The tag is too large.');
    const copy = new Uint8Array(end - start);
    const seam = Math.max(start, Math.min(end, cut.start));
    if (start < seam) {
      copy.set(this.kept(start, seam) ?? (await this.load(start, seam)));
      for (const { at, bytes } of cut.patches) {
        // A typed array ignores writes outside itself.
        bytes.forEach((byte, index) => (copy[at + index - start] = byte));
      }
    }
    const from = seam + cut.end - cut.start;
    const to = from + end - seam;
    copy.set(this.kept(from, to) ?? (await this.load(from, to)), seam - start);
    return copy.buffer;
  }

  private kept(start: number, end: number): Uint8Array | null {
    if (end <= start) return NO_BYTES;
    const block = this.blocks.find((it) => it.start <= start && end <= it.end);
    return block ? block.bytes.subarray(start - block.start, end - block.start) : null;
  }

  private async load(wantedStart: number, wantedEnd: number) {
    // The last block is read whole, because tags at the end of a file are searched backwards.
    const start = Math.max(0, Math.min(wantedStart, this.size - BLOCK_BYTES));
    const end = Math.min(this.size, Math.max(wantedEnd, start + BLOCK_BYTES));
    const bytes = await this.file.read(start, end - start).catch((cause: unknown) => {
      throw new ReadFailure('The file could not be read.', { cause });
    });
    if (this.blocks.unshift({ start, end, bytes }) > BLOCKS_KEPT) this.blocks.pop();
    return bytes.subarray(wantedStart - start, wantedEnd - start);
  }
}
