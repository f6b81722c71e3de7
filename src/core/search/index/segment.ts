import type { Name, TargetKind } from '../names';
import { buildSoundIndex, type SoundIndex } from '../sound/soundIndex';
import { buildWordIndex, type WordIndex } from '../typed/wordIndex';
import { PackedLists } from './packedLists';
import { SEGMENT_SIZE } from './slots';

/** The index of one run of ids. It never changes: after an edit it is built again. */
export interface Segment extends WordIndex, SoundIndex {
  kind: TargetKind;
  firstId: number;
}

export interface SegmentPlace {
  kind: TargetKind;
  number: number;
}

export interface StoredSegment {
  vocabulary: string;
  lists: Uint8Array;
}

export function* buildSegment(names: readonly Name[]): Generator<void, StoredSegment> {
  const { vocabulary, uses, nearWords, titleSizes } = yield* buildWordIndex(names);
  const { readings, sounds, grams } = yield* buildSoundIndex(names);
  yield;
  return {
    vocabulary: vocabulary.join(' '),
    lists: PackedLists.toBytes([uses, nearWords, titleSizes, readings, sounds, grams]),
  };
}

export function openSegment({ kind, number }: SegmentPlace, stored: StoredSegment): Segment {
  const next = PackedLists.reader(stored.lists);
  return {
    kind,
    firstId: number * SEGMENT_SIZE,
    vocabulary: stored.vocabulary.split(' '),
    uses: next(),
    nearWords: next(),
    titleSizes: next(),
    readings: next(),
    sounds: next(),
    grams: next(),
  };
}
