import type { TargetKind } from '../search/match';

/** How the listener wants something played. */
export interface PlayManner {
  shuffle?: boolean;
  /** Keeps the queue, and joins it after the current song or at its end. */
  queued?: 'next' | 'last';
}

export interface PlayName extends PlayManner {
  intent: 'play';
  /** The name in each of the recogniser's alternatives, best first. */
  phrases: string[];
  only?: TargetKind[];
  /** Alternatives that hold no command, whole: their "play" may have been misheard. */
  garbled?: string[];
}

export const COLLECTIONS: TargetKind[] = ['artist', 'album', 'playlist', 'folder', 'genre'];

export type ListName = 'favorites' | 'songs' | 'mostPlayed' | 'recentlyAdded';

export interface PlayList extends PlayManner {
  intent: 'play';
  list: ListName | 'thisAlbum' | 'thisArtist';
}

export type View = 'lyrics' | 'queue' | 'player' | 'handsBusy';

export type Command =
  | PlayName
  | PlayList
  | { intent: 'pause' | 'resume' | 'next' | 'previous' | 'startOver' }
  | { intent: 'volumeUp' | 'volumeDown' | 'setVolume'; toPercent?: number }
  | { intent: 'mute' | 'unmute' }
  | { intent: 'whatsPlaying' | 'undo' | 'cancel' | 'help' | 'unknown' }
  | { intent: 'find'; query: string }
  | { intent: 'addToPlaylist'; name: string }
  | { intent: 'shuffle' | 'favorite' | 'evenLoudness'; on: boolean }
  | { intent: 'repeat'; mode: 'off' | 'all' | 'one' }
  | { intent: 'seek'; byMs: number }
  | { intent: 'sleep'; after: number | 'endOfSong' | 'never' }
  | { intent: 'speed'; to: number | 'faster' | 'slower' }
  | { intent: 'show'; view: View };

export type Intent = Command['intent'];

export const UNKNOWN: Command = { intent: 'unknown' };

export const isPlayName = (command: Command): command is PlayName => 'phrases' in command;
