import type { PlaybackContext } from '../../core/playback/context';
import { counted } from './counted';

const UNNAMED_CONTEXTS: Partial<Record<PlaybackContext['type'], string>> = {
  songs: 'Songs',
  favorites: 'Favorites',
  search: 'Search',
  voice: 'Voice',
};

export const common = {
  appName: 'Voice Music Player',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  undo: 'Undo',
  tryAgain: 'Try again',
  playAll: 'Play all',
  shuffle: 'Shuffle',
  nowPlaying: 'Now playing',
  unplayable: 'Can’t play here',
  /** dayjs formats. */
  days: { sameDay: '[Today]', lastDay: '[Yesterday]', lastWeek: 'dddd', sameElse: 'D MMM YYYY' },
  moreFor: (name: string) => `More for ${name}`,
  songs: (count: number) => counted(count, 'song'),
  albums: (count: number) => counted(count, 'album'),
  contextName: ({ type, label }: PlaybackContext) => UNNAMED_CONTEXTS[type] ?? label,
  actionFailed: (reason: string) => `That didn’t work: ${reason}`,
};
