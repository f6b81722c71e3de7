import type { LibraryNotice } from '../../core/library/notices';
import type { NoticeTexts } from './noticeTexts';

export const libraryNotices: NoticeTexts<LibraryNotice> = {
  songsRemoved: ({ count }) => `Songs removed: ${count}`,
};
