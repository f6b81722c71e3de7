/** Few enough ids to index again after an edit. The schema's triggers use the same number. */
export const SEGMENT_SIZE = 4096;

/** A name's place within its segment. */
export const slotOf = (id: number) => id % SEGMENT_SIZE;
