import { LIMITS, MIN_SONG_MS } from '../../core/library/limits';
import type { LibraryNotice } from '../../core/library/notices';
import { nameOf } from '../../core/library/paths';
import type { ProblemReason } from '../../core/library/problems';
import { counted, formatCount } from './counted';
import type { NoticeTexts } from './noticeTexts';

/** Each completes a sentence that starts with the file's name. */
const problemReasons: Record<ProblemReason, string> = {
  unreadable: 'could not be opened',
  notAudio: 'holds no audio in a known format',
  damagedTags: 'is cut off or has damaged tags, so it is listed by its file name',
  coverTooLarge: 'has a cover that is too large to show',
  tooDeep: `lies more than ${LIMITS.folderDepth} folders deep`,
};

export const problemText = (name: string, reason: ProblemReason) =>
  `“${name}” ${problemReasons[reason]}.`;

export const librarySettings = {
  title: 'Library',
  inLibrary: (songs: number) => `${counted(songs, 'song')} on this device`,
  stopScan: 'Stop scanning',
  addMusic: { permission: null, import: 'Import music', folder: 'Music folder' },
  problems: 'Files with problems',
  problemCount: formatCount,
  problemText,
  note: `Files shorter than ${MIN_SONG_MS / 1000} seconds are left out.`,
};

export const excludedFolders = {
  title: 'Excluded folders',
  count: (count: number) => (count > 0 ? formatCount(count) : 'None'),
  explanation:
    'Switch a folder on to hide its songs, and those of the folders inside it. No file, favorite or playlist entry is deleted. Ringtones, calls and voice notes start out excluded.',
  filter: 'Find a folder',
  excluded: 'Excluded',
  none: 'No folders yet',
  noneMessage: 'They appear here once a scan has found music.',
  noMatch: 'No folder has that name',
};

export const libraryNotices: NoticeTexts<LibraryNotice> = {
  songsRemoved: ({ count }) =>
    `${counted(count, 'song')} removed. Favorites and playlists get them back if the files return.`,
  filesNotRead: ({ first, count }) =>
    problemText(nameOf(first.path), first.reason) +
    (count > 1 ? ` Settings lists ${counted(count - 1, 'more file')} with problems.` : ''),
  scanStopped: ({ cause }) =>
    ({
      accessLost: 'The scan lost access to your music. Nothing was removed.',
      folderUnreadable: 'Your music could not be read just now. Nothing was removed.',
      tooManyFiles: `The scan stopped: the library holds at most ${counted(LIMITS.audioFiles, 'audio file')}.`,
    })[cause],
};
