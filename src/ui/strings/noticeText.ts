import type { Notice } from '../../core/notices';
import { strings } from '.';
import type { NoticeTexts } from './noticeTexts';

const texts: NoticeTexts<Notice> = {
  ...strings.collectionsNotices,
  ...strings.libraryNotices,
  ...strings.playbackNotices,
  ...strings.spotifyNotices,
  actionFailed: ({ error }) => strings.errorText(error),
};

export function noticeText<Kind extends Notice['kind']>(notice: Notice & { kind: Kind }): string {
  return texts[notice.kind as Kind](notice);
}
