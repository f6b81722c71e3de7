export type ProblemReason =
  /** The file or folder could not be opened. It is tried again by every scan. */
  | 'unreadable'
  | 'notAudio'
  /** The song is listed by its file name. */
  | 'damagedTags'
  /** The song is listed without its cover. */
  | 'coverTooLarge'
  | 'tooDeep';

export interface Problem {
  path: string;
  reason: ProblemReason;
}
