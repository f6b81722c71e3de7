import type { Command } from '../../command';
import type { Rule } from '../grammar';
import { readNumber } from './quantities';

const UP: Command = { intent: 'volumeUp' };
const DOWN: Command = { intent: 'volumeDown' };
const MUTE: Command = { intent: 'mute' };

/** Without "percent", a number up to ten counts out of ten. */
const toLevel =
  (intent: 'setVolume' | 'volumeUp' | 'volumeDown') =>
  (level: string): Command | null => {
    const number = readNumber(level);
    if (number === null || number < 1 || number > 100) return null;
    return { intent, toPercent: number <= 10 && !/%|cent/i.test(level) ? number * 10 : number };
  };

const LEVEL = '[level] {<number> [percent|per cent]} [<thanks>] $';

const levels: Rule[] = [
  {
    say: `^[set|turn|put|change] [the|my] volume [to|at|on] ${LEVEL}`,
    means: toLevel('setVolume'),
    example: 'Set the volume to 40 percent',
  },
  {
    say: ['<sound> | <turn> it', 'up | increase | raise', `to ${LEVEL}`],
    means: toLevel('volumeUp'),
  },
  {
    say: ['<sound> | <turn> it', 'down | decrease | lower | reduce', `to ${LEVEL}`],
    means: toLevel('volumeDown'),
  },
  { say: 'half volume | volume [to|at] half', means: { intent: 'setVolume', toPercent: 50 } },
  {
    say: '(max|maximum|full) volume | volume [up] [to|at] [the] (max|maximum|full)',
    means: { intent: 'volumeUp', toPercent: 100 },
  },
];

const EVEN_LOUDNESS = 'even loudness | replay gain | replaygain';

/** These come first, because "turn off even loudness" has the words of "turn off the sound". */
export const evenLoudness: Rule[] = [
  {
    say: [EVEN_LOUDNESS, '<off>'],
    means: { intent: 'evenLoudness', on: false },
    example: 'Even loudness off',
  },
  { say: `[enable|activate] (${EVEN_LOUDNESS})`, means: { intent: 'evenLoudness', on: true } },
];

export const loudness: Rule[] = [
  ...levels,
  {
    say: 'unmute | un mute | mute off | (off|stop|disable|cancel) [the] (mute|muting)',
    means: { intent: 'unmute' },
    amidAnyWords: true,
    example: 'Unmute',
  },
  {
    say: '(sound|volume|audio) [back] on $ | (turn on|restore|bring back) [the] (sound|volume|audio)',
    means: { intent: 'unmute' },
  },
  { say: 'mute | muted | muting', means: MUTE, amidAnyWords: true, example: 'Mute' },
  {
    say: [
      '<sound>',
      'off | zero | 0 | silence | silent | shut | kill | cut | disable | no <sound>',
    ],
    means: MUTE,
    amidAnyWords: true,
  },
  {
    say: '(silence|silent|hush|shush|shut up|(be|keep|stay) quiet|^quiet [<thanks>] $|stop (talking|speaking)|no [more] noise) [for <duration>] [until *  $]',
    means: MUTE,
  },
  {
    say: '(too|so) (loud|noisy) | <sound> * (too|very|is) (high|loud)',
    means: DOWN,
    amidAnyWords: true,
  },
  { say: '<sound> * (too|very|is) (low|quiet|soft)', means: UP, amidAnyWords: true },
  {
    say: "too (quiet|soft|low) | (can't|cannot|can not|barely|hardly) hear [anything] | speak up | not loud enough",
    means: UP,
  },
  {
    say: 'quieter | softer | less loud | (speak|talk) * (softly|quietly|lower)',
    means: DOWN,
    amidAnyWords: true,
  },
  { say: 'louder | loudly', means: UP, amidAnyWords: true },
  {
    say: ['<sound>', 'down | decrease | lower | reduce'],
    means: DOWN,
    amidAnyWords: true,
    example: 'Volume down',
  },
  { say: ['<sound>', '<up>'], means: UP, amidAnyWords: true, example: 'Volume up' },
  { say: ['<sound>', '<down>'], means: DOWN, amidAnyWords: true },
  {
    say: '<turn> (up * (<song>|music) | (this|the|my) (<song>|music) up) | (increase|raise) [the] music',
    means: UP,
    amidAnyWords: true,
  },
  {
    say: '<turn> (down * (<song>|music) | (this|the|my) (<song>|music) down) | (lower|reduce|decrease) [the] music',
    means: DOWN,
    amidAnyWords: true,
  },
  {
    say: '<turn> [<this>] [way] up [a notch|more|higher] | crank it | (make|turn) it (loud|higher) | music up',
    means: UP,
    example: 'Turn it up',
  },
  {
    say: '(<turn>|keep|quiet) [<this>] [way] down [a notch|more|lower] | (lower|reduce) it | music down',
    means: DOWN,
  },
];
