import type { PlaybackNotice } from '../../core/playback/notices';
import type { NoticeTexts } from './noticeTexts';

export const playbackNotices: NoticeTexts<PlaybackNotice> = {
  queueReplaced: () => 'Queue replaced',
};
