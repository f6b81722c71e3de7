import type { OutputFailure } from '../../core/playback/audioOutput';
import type { PlaybackNotice } from '../../core/playback/notices';
import type { NoticeTexts } from './noticeTexts';

const CAUSES: Record<OutputFailure['cause'], string> = {
  missing: 'the file is gone',
  unsupported: 'this device can’t play its format',
  unreadable: 'the file is damaged or can’t be read',
  denied: 'access to your music is needed',
  offline: 'you are offline',
  refused: 'the service refused it',
};

export const playbackNotices: NoticeTexts<PlaybackNotice> = {
  queueReplaced: () => 'Queue replaced',
  removedFromQueue: ({ title }) => (title ? `Removed “${title}”` : 'Removed from the queue'),
  cannotPlay: ({ track, cause }) =>
    `Can’t play “${track.path?.split('/').at(-1) ?? track.title}”: ${CAUSES[cause]}.`,
  nothingPlayable: () => 'Nothing in the queue can be played.',
};
