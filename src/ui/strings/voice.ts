import type { Track } from '../../core/library/track';
import type { Target } from '../../core/search/match';
import type { View } from '../../core/voice/command';
import type { Topic } from '../../core/voice/grammar/examples';
import type { Control, Reply, VoiceProblem } from '../../core/voice/reply';
import type { VoiceLanguage } from '../../core/voice/voiceLanguages';
import { counted } from './counted';
import { spotifyProblemText } from './spotify';

const kinds = {
  album: 'Album',
  artist: 'Artist',
  playlist: 'Playlist',
  folder: 'Folder',
  genre: 'Genre',
};

export const voice = {
  name: 'Voice',
  listening: 'Listening…',
  working: 'One moment…',
  prompt: 'Say “play” and a name',
  pickPrompt: 'Say “the first one”, or the artist',
  whatCanISay: 'What can I say?',
  speak: 'Speak',
  type: 'Type',
  typeTitle: 'Type a command',
  noRecognizer: 'There is no speech recognition here, but commands work typed too.',
  command: 'Command',
  commandPlaceholder: 'play Harbor Lights',
  send: 'Send',
  openSettings: 'Open settings',
  changeLanguage: 'Change language',
  allowInBrowser: 'Allow it for this page in the browser’s site settings, then try again.',
  englishToo: 'English commands work too',
  kinds,
  topics: {
    play: 'Play',
    control: 'Control',
    sound: 'Sound',
    collect: 'Keep',
    more: 'More',
  } satisfies Record<Topic, string>,

  spokenReplies: 'Spoken replies',
  spokenRepliesNote: 'Says what is playing, and asks when unsure.',
  language: 'Language',
  systemLanguage: 'System',
  languages: {
    'en-US': 'English (United States)',
    'en-GB': 'English (United Kingdom)',
    'en-AU': 'English (Australia)',
    'en-IN': 'English (India)',
    'es-ES': 'Español (España)',
    'es-MX': 'Español (México)',
    'fr-FR': 'Français (France)',
    'fr-CA': 'Français (Canada)',
    'de-DE': 'Deutsch',
    'pt-BR': 'Português (Brasil)',
    'pt-PT': 'Português (Portugal)',
  } satisfies Record<VoiceLanguage, string>,
};

const PROBLEMS: Record<VoiceProblem, [headline: string, advice?: string]> = {
  silence: ["Didn't catch that", 'Speak after the tone.'],
  notUnderstood: ["Didn't catch that", 'Try “play” and a name, “pause” or “next song”.'],
  permission: [
    'Voice needs the microphone',
    'It listens only when you ask, and keeps no recording.',
  ],
  network: [
    'Speech recognition needs a connection',
    'Go online and try again, or type the command.',
  ],
  unavailable: [
    'Speech recognition is not available',
    'Turn on dictation in the system’s settings, or type the command.',
  ],
  language: ['Speech recognition lacks this language', 'Choose another, or type the command.'],
  microphone: ['The microphone could not be used', 'Another app or a call may have it.'],
  nothingPlaying: ['Nothing is playing', 'Say “play some music”.'],
  nothingToPlay: ['There are no songs there yet'],
  notInLibrary: ['That isn’t on this device'],
  nothingToUndo: ['Nothing to undo'],
  noNextSong: ['This is the last song'],
  spotifyIsOff: ['Voice is off for Spotify', 'Use the buttons, or turn it on in Settings.'],
  speedIsFixed: ['Spotify plays at one speed'],
  unexpected: ['That didn’t work'],
};

const VIEWS: Record<View, string> = {
  lyrics: 'Lyrics',
  queue: 'Queue',
  player: 'Now playing',
  handsBusy: 'Hands-busy view',
};

const trackName = ({ title, artist }: Track) => `${title} by ${artist}`;

function targetName(target: Target): string {
  if (target.kind === 'track') return trackName(target.track);
  const isPlain = target.kind === 'artist' || target.kind === 'genre';
  return isPlain ? target.name : `the ${kinds[target.kind].toLowerCase()} ${target.name}`;
}

function lengthOf(seconds: number): string {
  if (seconds % 60 !== 0) return counted(seconds, 'second');
  return seconds % 3600 === 0 ? counted(seconds / 3600, 'hour') : counted(seconds / 60, 'minute');
}

function doneText(command: Control): string {
  switch (command.intent) {
    case 'pause':
      return 'Paused';
    case 'resume':
      return 'Playing';
    case 'next':
      return 'Next song';
    case 'previous':
      return 'Previous song';
    case 'startOver':
      return 'From the start';
    case 'mute':
      return 'Muted';
    case 'unmute':
      return 'Sound on';
    case 'undo':
      return 'Undone';
    case 'find':
      return `Searching for ${command.query}`;
    case 'addToPlaylist':
      return `Added to ${command.name}`;
    case 'shuffle':
      return command.on ? 'Shuffle on' : 'Shuffle off';
    case 'evenLoudness':
      return command.on ? 'Even loudness on' : 'Even loudness off';
    case 'favorite':
      return command.on ? 'Added to Favorites' : 'Removed from Favorites';
    case 'repeat':
      return { off: 'Repeat off', all: 'Repeating all', one: 'Repeating this song' }[command.mode];
    case 'seek':
      return `${command.byMs > 0 ? 'Ahead' : 'Back'} ${lengthOf(Math.round(Math.abs(command.byMs) / 1000))}`;
    case 'sleep':
      if (command.after === 'never') return 'Sleep timer off';
      if (command.after === 'endOfSong') return 'Stopping after this song';
      return `Stopping in ${lengthOf(Math.round(command.after * 60))}`;
    case 'speed':
      return `Speed ${command.to}`;
    case 'show':
      return VIEWS[command.view];
    default:
      return 'OK';
  }
}

/** The reply as the overlay shows it. */
export function voiceReplyText(reply: Reply): [headline: string, advice?: string] {
  switch (reply.kind) {
    case 'done':
      return [doneText(reply.command)];
    case 'playing': {
      const { what, queued, shuffle } = reply;
      const lists = {
        favorites: 'your favorites',
        songs: 'all songs',
        mostPlayed: 'your most played songs',
        recentlyAdded: 'your newest songs',
      };
      const name = typeof what === 'string' ? lists[what] : targetName(what);
      if (queued) return [queued === 'next' ? `Up next: ${name}` : `Added ${name} to the queue`];
      return [`${shuffle ? 'Shuffling' : 'Playing'} ${name}`];
    }
    case 'nowPlaying':
      return [trackName(reply.track), reply.track.album ?? undefined];
    case 'volume':
      return [`Volume ${reply.percent}%`];
    case 'unsure':
      return ['Did you mean…'];
    case 'noMatch':
      return [`No match for ${reply.name}`, reply.spotify && spotifyProblemText(reply.spotify)];
    case 'failed':
      return PROBLEMS[reply.problem];
  }
}

/** Commands whose effect can be heard get no words, only the cue. */
const SAID_ALOUD: Control['intent'][] = [
  'favorite',
  'addToPlaylist',
  'shuffle',
  'repeat',
  'evenLoudness',
  'sleep',
  'undo',
];

export function spokenReply(reply: Reply): string | null {
  if (reply.kind === 'unsure')
    return `Did you mean ${reply.options.map(targetName).join(', or ')}?`;
  if (reply.kind === 'done' && reply.command.intent === 'help') {
    return 'Say play and a name, pause, next song, or volume up.';
  }
  if (reply.kind === 'volume') return null;
  if (reply.kind === 'done' && !SAID_ALOUD.includes(reply.command.intent)) return null;
  return voiceReplyText(reply)[0];
}
