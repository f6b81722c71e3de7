export const CONTEXT_TYPES = [
  'album',
  'artist',
  'folder',
  'genre',
  'playlist',
  'favorites',
  'songs',
  'search',
  'voice',
] as const;

/** The collection that playback started from. */
export interface PlaybackContext {
  type: (typeof CONTEXT_TYPES)[number];
  /** The id of the album, artist, folder, genre or playlist. */
  refId: number | null;
  /** That collection's name; empty for the other types, so it never holds what was said or typed. */
  label: string;
}
