import type { Track } from '../library/track';
import type { OutputFailure } from './audioOutput';

export type PlaybackNotice =
  | { kind: 'queueReplaced' }
  | { kind: 'removedFromQueue'; title: string | null }
  | { kind: 'cannotPlay'; track: Track; cause: OutputFailure['cause'] }
  | { kind: 'nothingPlayable' };
