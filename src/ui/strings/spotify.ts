import type { SpotifyNotice } from '../../core/spotify/notices';
import type { NoticeTexts } from './noticeTexts';

export const spotifyNotices: NoticeTexts<SpotifyNotice> = {
  streamingRefused: ({ reason }) => reason,
};
