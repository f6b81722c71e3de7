import type { PlaybackContext } from '../../core/playback/context';

const unnamed = (type: PlaybackContext['type']): PlaybackContext => ({
  type,
  refId: null,
  label: '',
});

export const SONGS = unnamed('songs');
export const FAVORITES = unnamed('favorites');
export const SEARCH = unnamed('search');
