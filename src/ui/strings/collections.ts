import type { RestoreSummary } from '../../core/collections/backup/restore';
import { LIMITS } from '../../core/collections/limits';
import type { SkippedLine } from '../../core/collections/m3u/matchEntries';
import type { CollectionsNotice } from '../../core/collections/notices';
import type { PlaylistNameProblem } from '../../core/collections/playlistName';
import { Refusal, type RefusalReason } from '../../core/collections/refusal';
import { storageProblemOf, type StorageProblem } from '../../core/db/storageProblem';
import { common } from './common';
import { counted, formatCount } from './counted';
import type { NoticeTexts } from './noticeTexts';

export const collectionsNotices: NoticeTexts<CollectionsNotice> = {
  addedToPlaylist: ({ playlist, count }) =>
    count === 1 ? `Added to “${playlist}”` : `Added ${common.songs(count)} to “${playlist}”`,
  removedFromPlaylist: ({ title }) => `Removed “${title}”`,
  playlistDeleted: ({ playlist }) => `Deleted “${playlist}”`,
  playlistImported: ({ playlist, count }) => `Imported “${playlist}” with ${common.songs(count)}`,
  removedFromFavorites: ({ title }) => `“${title}” is no longer a favorite`,
  historyCleared: () => 'Play history cleared',
};

export const playlists = {
  kind: 'Playlist',
  new: 'New playlist',
  name: 'Name',
  create: 'Create',
  nameProblems: {
    empty: 'Enter a name.',
    tooLong: `A name can have at most ${LIMITS.playlistNameLength} characters.`,
    taken: 'You already have a playlist with this name.',
  } satisfies Record<PlaylistNameProblem, string>,
  none: 'No playlists yet',
  noneHint: 'Make one, or bring one from another player as an M3U file.',
  addTo: 'Add to playlist',
  options: 'Playlist options',
  rename: 'Rename',
  renameTitle: 'Rename playlist',
  save: 'Save',
  export: 'Export as M3U8',
  delete: 'Delete playlist',
  deleteTitle: (name: string) => `Delete “${name}”?`,
  deleteMessage: 'Its songs stay in your library.',
  deleteConfirm: 'Delete',
  remove: 'Remove from playlist',
  empty: 'No songs here yet',
  emptyHint: 'Open a song’s menu and choose “Add to playlist”.',
  browseSongs: 'Browse songs',
  waiting: (count: number) =>
    `${common.songs(count)} can’t be found just now, and will return with ${count === 1 ? 'its file' : 'their files'}.`,
  gone: 'This playlist no longer exists',
  showAll: 'Show playlists',
};

export const playlistImport = {
  start: 'Import M3U',
  refused: 'Nothing was imported',
  partly: (name: string) => `Import part of “${name}”?`,
  matched: (found: number, total: number) =>
    `${found === 0 ? 'None' : formatCount(found)} of the ${counted(total, 'entry', 'entries')} matched your library.`,
  confirm: (count: number) => `Import ${common.songs(count)}`,
  skipped: ({ line, reason }: SkippedLine) =>
    `Line ${line}: ${reason === 'ambiguous' ? 'fits more than one song' : 'not found'}`,
  moreSkipped: (count: number) => `And ${counted(count, 'more line')}.`,
};

export const savedData = {
  title: 'Your data',
  backUp: 'Back up',
  backUpHint: 'Playlists, favorites, history and settings, in one file',
  restore: 'Restore from a backup',
  restoreHint: 'Adds to what is here and removes nothing',
  working: 'Working…',
  restored: 'Backup restored',
  notRestored: 'Nothing was restored',
  restoreSummary({ playlists, entries, favorites, songsNotFound }: RestoreSummary) {
    const added =
      playlists + entries + favorites === 0
        ? 'Its playlists and favorites were all here already.'
        : `Added ${counted(playlists, 'playlist')}, ${counted(entries, 'playlist entry', 'playlist entries')} and ${counted(favorites, 'favorite')}.`;
    const waiting = `Not found on this device yet: ${common.songs(songsNotFound)}. Each takes its place once a scan finds its file.`;
    return songsNotFound === 0 ? added : `${added} ${waiting}`;
  },
  clearHistory: 'Clear play history',
  clearTitle: 'Clear play history?',
  clearMessage: 'Recently Played and play counts are erased. Playlists and favorites stay.',
  clearConfirm: 'Clear',
};

export const startup = {
  problems: {
    inUse: {
      title: 'Already open in another tab',
      message: 'Your music can be open in one tab at a time. Close the other tab, then try again.',
    },
    full: {
      title: 'Storage is full',
      message: 'Your playlists and favorites are safe. Free some space, then try again.',
    },
    newer: {
      title: 'This version is too old for your data',
      message:
        'A newer version of the app saved it. It has been left as it is: update the app to go on.',
    },
    damaged: {
      title: 'Your saved data is damaged',
      message:
        'Nothing has been erased. Repair keeps the damaged file, and copies the playlists, favorites and history that can be read into a new one. Your music files are not touched.',
    },
    unavailable: {
      title: 'Storage can’t be reached',
      message:
        'Nothing has been erased. In a browser, allow this site to keep data, and open it over HTTPS or on 127.0.0.1, outside private browsing.',
    },
  } satisfies Record<StorageProblem, { title: string; message: string }>,
  failed: 'The app couldn’t start',
  repair: 'Repair',
  repaired: 'Repair finished',
  rescued: ({ playlists, favorites }: RestoreSummary) =>
    playlists + favorites === 0
      ? 'No playlist or favorite was found in the damaged file. If you have a backup, restore it in Settings.'
      : `Rescued ${counted(playlists, 'playlist')} and ${counted(favorites, 'favorite')}. Their songs return with the next scan. If anything is missing, restore a backup in Settings.`,
  continue: 'Continue',
};

const STORAGE_FAILURES: Record<StorageProblem, string> = {
  full: 'Storage is full, so that wasn’t saved. Nothing else is lost. Free some space and try again.',
  damaged: 'Your saved data is damaged, so that wasn’t saved.',
  newer: startup.problems.newer.message,
  inUse: startup.problems.inUse.message,
  unavailable: 'Storage can’t be reached, so that wasn’t saved. Check that it isn’t full.',
};

const OTHER_FORMATS = {
  binary: 'This isn’t a text file',
  pls: 'This is a PLS playlist',
  markup: 'This is an XML playlist or a web page',
  json: 'This is a JSON file, perhaps a backup',
  stream: 'This file describes a web stream',
};

function refusalText(reason: RefusalReason): string {
  switch (reason.cause) {
    case 'playlistFull':
      return `A playlist can hold at most ${common.songs(LIMITS.playlistEntries)}.`;
    case 'playlistGone':
      return `${playlists.gone}.`;
    case 'fileTooLarge':
      return `The file is over the limit of ${reason.maxBytes / 1_000_000} MB.`;
    case 'notPlaylist':
      return `${OTHER_FORMATS[reason.format]}. Choose an M3U or M3U8 playlist.`;
    case 'noEntries':
      return 'This file lists no songs.';
    case 'notBackup':
      return `This file isn’t a backup from ${common.appName}.`;
    case 'backupCutOff':
      return 'This backup is cut off or damaged. Try another copy of it.';
    case 'backupNewer':
      return 'This backup is from a newer version of the app. Update the app to restore it.';
    case 'backupInvalid':
      return `This backup is damaged at “${reason.field}”. Try another copy of it.`;
  }
}

/** Words any error, with the cause and the way forward where they are known. */
export function errorText(error: unknown): string {
  if (error instanceof Refusal) return refusalText(error.reason);
  const problem = storageProblemOf(error);
  if (problem) return STORAGE_FAILURES[problem];
  return common.actionFailed(error instanceof Error ? error.message : String(error));
}
