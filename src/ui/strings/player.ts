import type { RepeatMode } from '../../core/playback/queue';
import { counted } from './counted';

export const player = {
  open: (title: string, artist: string) => `Open player: ${title}, ${artist}`,
  close: 'Close player',
  playingFrom: 'Playing from',
  onDevice: 'On this device',
  nothing: 'Nothing is playing',
  idle: 'Choose a song, or press the microphone and ask for one',
  play: 'Play',
  pause: 'Pause',
  next: 'Next',
  previous: 'Previous',
  seek: 'Seek',
  position: (elapsed: string, total: string) => `${elapsed} of ${total}`,
  shuffle: (on: boolean) => (on ? 'Shuffle is on' : 'Shuffle is off'),
  repeat: {
    off: 'Repeat is off',
    all: 'Repeating all',
    one: 'Repeating this song',
  } satisfies Record<RepeatMode, string>,
  favorite: 'Favorite',
  unfavorite: 'Unfavorite',
  queue: 'Queue',
  upNext: (count: number) => `Up next · ${counted(count, 'song')}`,
  queueEnds: 'Nothing follows this song',
  removeFromQueue: 'Remove from queue',
  options: 'Player options',
  lyrics: 'Lyrics',
  noLyrics: 'This song has no lyrics',
  noLyricsHint: {
    local: 'They are read from its tags, or from an .lrc file beside it.',
    stream: 'Spotify shows them only in its own app.',
  },
  handsBusy: 'Hands-busy view',
  sleep: 'Sleep timer',
  sleepOff: 'Off',
  sleepAfter: (minutes: number) => counted(minutes, 'minute'),
  sleepUntil: (time: string) => `Until ${time}`,
  endOfSong: 'End of this song',
  speed: 'Speed',
  times: (speed: number) => `${speed}×`,
};

export const reorder = {
  grip: (title: string) => `Move ${title}`,
  up: 'Move up',
  down: 'Move down',
};
