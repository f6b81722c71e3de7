import type { CollectionsNotice } from '../../core/collections/notices';
import type { NoticeTexts } from './noticeTexts';

export const collectionsNotices: NoticeTexts<CollectionsNotice> = {
  removedFromPlaylist: ({ title }) => `Removed “${title}”`,
};
