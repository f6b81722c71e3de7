import { UNKNOWN, type Command } from '../../command';
import type { Rule } from '../grammar';
import { evenLoudness, loudness } from './loudness';
import { readDurationMs, readNumber } from './quantities';

const DEFAULT_SKIP_MS = 15_000;

const skipBy =
  (direction: 1 | -1) =>
  (duration: string): Command => ({
    intent: 'seek',
    byMs: direction * (readDurationMs(duration) || DEFAULT_SKIP_MS),
  });

const sleepAfter = (duration: string): Command => ({
  intent: 'sleep',
  after: readDurationMs(duration) / 60_000,
});

function speedOf(number: string): Command | null {
  const to = readNumber(number);
  return to ? { intent: 'speed', to } : null;
}

/** These come before requests: "play at double speed" names no song. */
export const timing: Rule[] = [
  {
    say: ['(sleep|the) timer', '<off>'],
    means: { intent: 'sleep', after: 'never' },
    example: 'Cancel the sleep timer',
  },
  {
    say: [
      '^(stop|pause|sleep|turn * off|[set] [a|the] sleep timer)',
      'after <this> [ends] | at the end [of <this>] | when <this> (ends|finishes|is (over|done))',
    ],
    means: { intent: 'sleep', after: 'endOfSong' },
    example: 'Stop after this song',
  },
  {
    say: [
      '^(stop|pause|[go to] sleep|(turn|shut|switch) [the music|it] off)',
      '(in|after) {<duration>}',
    ],
    means: sleepAfter,
    example: 'Stop in twenty minutes',
  },
  { say: ['sleep timer', '{<duration>}'], means: sleepAfter },
  {
    say: '(normal|regular|original|default) speed | reset [the] speed | speed * normal',
    means: { intent: 'speed', to: 1 },
    example: 'Normal speed',
  },
  { say: 'double [the] speed | twice as fast', means: { intent: 'speed', to: 2 } },
  { say: '{<number>} [times|x] speed', means: speedOf, example: 'Play at 1.5 speed' },
  { say: 'speed [to|at] {<number>} [times|x]', means: speedOf },
];

const seeking: Rule[] = [
  {
    say: '^((skip|go|jump|move|seek) * (back|backward|backwards)|back [up]|rewind) * {<duration>} | ^[skip|go|jump] {<duration>} back',
    means: skipBy(-1),
    example: 'Go back 10 seconds',
  },
  {
    say: '^((go|move|seek) * (ahead|forward)|skip|jump|[fast] forward|fast-forward|advance) [ahead|forward] [by] {<duration>} [ahead|forward]',
    means: skipBy(1),
    example: 'Skip ahead 30 seconds',
  },
  { say: '^(rewind|(go|skip|jump) back a (bit|little))', means: skipBy(-1) },
  {
    say: '^(fast forward|fast-forward|(skip|jump) (ahead|forward) [a bit|a little] $)',
    means: skipBy(1),
  },
  {
    say: 'faster | speed [<this>|the music] up | increase [the] [playback] speed',
    means: { intent: 'speed', to: 'faster' },
    example: 'Faster',
  },
  {
    say: 'slower | slow [<this>|the music] down | (decrease|reduce) [the] [playback] speed',
    means: { intent: 'speed', to: 'slower' },
  },
];

const modes: Rule[] = [
  { say: ['<off>', '<shuffle>'], means: { intent: 'shuffle', on: false }, example: 'Shuffle off' },
  { say: 'unshuffle', means: { intent: 'shuffle', on: false } },
  {
    say: '[enable|activate|toggle] [the] <shuffle> [up|through]',
    means: { intent: 'shuffle', on: true },
    example: 'Shuffle on',
  },
  { say: 'mix [up] * <music> [up] | random', means: { intent: 'shuffle', on: true } },
  { say: ['<off>', '<repeat>'], means: { intent: 'repeat', mode: 'off' }, example: 'Repeat off' },
  {
    say: '(repeat|replay) [the|that] <previous> (<song>|one)',
    means: { intent: 'previous' },
    amidAnyWords: true,
  },
  {
    say: [
      '[enable|activate] <repeat>',
      'all | everything | [whole|entire] (album|playlist|queue) | songs | tracks',
    ],
    means: { intent: 'repeat', mode: 'all' },
    example: 'Repeat all',
  },
  {
    say: ['<repeat>', '<song>'],
    means: { intent: 'repeat', mode: 'one' },
    amidAnyWords: true,
    example: 'Repeat this song',
  },
  { say: ['<repeat>', 'this | it | one | single'], means: { intent: 'repeat', mode: 'one' } },
  { say: '[enable|activate] <repeat>', means: { intent: 'repeat', mode: 'all' } },
];

const moving: Rule[] = [
  {
    say: 'restart | replay | start [<this>] (over|again) | (from|to) the (start|beginning|top) | rewind <this>',
    means: { intent: 'startOver' },
    example: 'Start over',
  },
  {
    say: '<previous> (<song>|number) | <song> before (this|that) | back (a|one) <song>',
    means: { intent: 'previous' },
    amidAnyWords: true,
    example: 'Previous song',
  },
  {
    say: 'previous | (go|skip|jump|move) (back|backward|backwards) [to the last] | ^back $',
    means: { intent: 'previous' },
    example: 'Go back',
  },
  {
    say: `<next> [musical] <song> | (skip|skipped|skipping|past) * <song> | <song> * (skip|skipped|next)
      | <song> after this | (forward|ahead) * <song> | (change|switch) [to] [the|this|that] <song>
      | (another|different) <song>`,
    means: { intent: 'next' },
    amidAnyWords: true,
    example: 'Next song',
  },
  {
    say: '[(skip|move|jump|advance) * ] next [number] | skip [over|past|ahead|forward] | move on',
    means: { intent: 'next' },
    example: 'Skip',
  },
];

const views: Rule[] = [
  {
    say: 'what (can|do|should) i say | ^help [me] $ | [voice] commands',
    means: { intent: 'help' },
  },
  {
    say: ['<show> | what are', 'lyrics | words'],
    means: { intent: 'show', view: 'lyrics' },
    example: 'Show the lyrics',
  },
  {
    say: ['hide | close | <off>', 'lyrics | (hands busy|hands-busy|driving|car) (view|mode)'],
    means: { intent: 'show', view: 'player' },
  },
  { say: '^lyrics', means: { intent: 'show', view: 'lyrics' } },
  {
    say: "<show> [me] [the|my] queue | (what's|what is|what comes) [coming] [up] next | (what's|what is) the next <song> | what <song> (is|comes) next",
    means: { intent: 'show', view: 'queue' },
    example: 'Show the queue',
  },
  {
    say: '[<show>|enter|enable] [the] (hands busy|hands-busy|hands free|hands-free|driving|drive|car) (view|mode)',
    means: { intent: 'show', view: 'handsBusy' },
    example: 'Hands-busy view',
  },
];

const questions: Rule[] = [
  {
    say: [
      "what | what's | whats | which | who | who's",
      'playing | listening | hearing | being played',
    ],
    means: { intent: 'whatsPlaying' },
    example: "What's playing?",
  },
  {
    say: [
      "what | what's | which | who | who's | whose | name | title | identify | called | tell me | info | information",
      '<song> | music | singer | artist | band | album | sings | singing | sang | (listening|listen) to',
      'this | that | current | currently | playing | played | now | listening | hearing | <sound> | radio | <song> (title|name)',
    ],
    means: { intent: 'whatsPlaying' },
    amidAnyWords: true,
  },
  {
    say: [
      "what | what's | which | who | who's | name | tell me",
      '[(name|title) of] [the] (<song>|singer|artist|band) [name|title|called]',
    ],
    means: { intent: 'whatsPlaying' },
  },
  {
    say: "^(now playing|current <song>|<song> (name|title)|who is this|who's this|(what is|what's) this ([one] called|$))",
    means: { intent: 'whatsPlaying' },
  },
];

const collecting: Rule[] = [
  {
    say: 'unfavorite | unfavourite | unlike | (remove|delete|take) [<this>] (from|out of|off) [my|the] <favorites>',
    means: { intent: 'favorite', on: false },
    example: 'Remove this from my favorites',
  },
  {
    say: [
      'add | save | put | mark | make | store | keep | set',
      '<this>',
      '<favorites> | favorite | favourite',
    ],
    means: { intent: 'favorite', on: true },
  },
  {
    say: ['<song> | music', '(to|in|into|as|is) * (<favorites>|favorite|favourite)'],
    means: { intent: 'favorite', on: true },
    amidAnyWords: true,
  },
  { say: '^(add|save|put) [<this>] (to|in|into|on) * <otherSubject> * $', means: UNKNOWN },
  {
    say: '^(add|save|put) (<this>|<song>) (to|in|into|on) [my|the] [playlist] {} [playlist] [<thanks>] $',
    means: (name) => ({ intent: 'addToPlaylist', name }),
    example: 'Add this to Road Trip',
  },
  { say: "(don't|do not|never) (like|love) | dislike | hate", means: UNKNOWN, amidAnyWords: true },
  {
    say: `(like|love|loving|adore|enjoy|enjoying|save|favorite|favourite|heart|star)
      (this|that|the current|current|the) (<song>|music) | <song> * save`,
    means: { intent: 'favorite', on: true },
    amidAnyWords: true,
    example: 'I love this song',
  },
  {
    say: '^[i] [really] (like|love) <this> | ^(favorite|favourite) | thumbs up | (add|save) to [my] <favorites>',
    means: { intent: 'favorite', on: true },
  },
];

const pausing: Rule[] = [
  {
    say: '^(undo|take that back|put it back|revert) [the last (change|action)]',
    means: { intent: 'undo' },
    example: 'Undo',
  },
  {
    say: '^(cancel|never mind|nevermind|forget (it|that)|nothing|stop listening|dismiss) [it|that] [<thanks>] $',
    means: { intent: 'cancel' },
    example: 'Cancel',
  },
  {
    say: '(resume|continue|unpause|carry on|keep (playing|going)|pick up) [* where (i|we|it|you) (left off|stopped|was|were)]',
    means: { intent: 'resume' },
    example: 'Resume',
  },
  {
    say: '^((start|turn on) [the|my] music | (turn|put) [the|my] music [back] on | music on)',
    means: { intent: 'resume' },
  },
  { say: 'pause | paused | ^hold (on|it)', means: { intent: 'pause' }, example: 'Pause' },
  { say: 'pause * <music>', means: { intent: 'pause' }, amidAnyWords: true },
  {
    say: 'stop | halt | (turn|switch|shut) [<this>] off | (kill|cut|end|no more) [the] music | music off',
    means: { intent: 'pause' },
    example: 'Stop',
  },
];

/** "Don't skip" must not skip. It follows the modes, where "don't repeat" is a command. */
const refusal: Rule = { say: "^(don't|do not|never) * $", means: UNKNOWN };

export const controls: Rule[] = [
  ...evenLoudness,
  ...modes,
  refusal,
  ...seeking,
  ...views,
  ...moving,
  ...questions,
  ...loudness,
  ...collecting,
  ...pausing,
];
