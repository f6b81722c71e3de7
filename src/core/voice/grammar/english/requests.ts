import type { TargetKind } from '../../../search/match';
import { COLLECTIONS, UNKNOWN, type Command } from '../../command';
import { findName, playName, type Qualifier, type Rule } from '../grammar';

const FAVORITES: Command = { intent: 'play', list: 'favorites' };
const ANYTHING: Command = { intent: 'play', list: 'songs', shuffle: true };

/** Controls that begin like a request. They are exact, because whatever else follows is a name. */
export const controlsAfterPlay: Rule[] = [
  { say: '^play [it|on|the music|the song] [<thanks>] $', means: { intent: 'resume' } },
  { say: '^(start|begin) playing [again] [<thanks>] $', means: { intent: 'resume' } },
  {
    say: `^<start> [the|my] (<next> [musical] (<song>|one|number) | <next> (on|in) (the|this|my) (<music>|list)
      | <next> [<thanks>] $ | (<song>|one) after this | (what|whatever) (comes|is) next | what's next
      | [a] different <song> | another (<song>|one) [<thanks>] $ | something (else|different) [<thanks>] $)`,
    means: { intent: 'next' },
    amidAnyWords: true,
  },
  {
    say: `^<start> [the|my|that] (<previous> (<song>|one) | previous | (<song>|one) before [this|that])`,
    means: { intent: 'previous' },
  },
  {
    say: '^<start> <this> * (on <repeat> | (on|in) a loop | over and over | again (after|when) * $)',
    means: { intent: 'repeat', mode: 'one' },
  },
  {
    say: '^<start> [<this>] (again|from the (start|beginning|top)) [<thanks>] $',
    means: { intent: 'startOver' },
  },
  { say: '^<play> [<this>|the music] louder $', means: { intent: 'volumeUp' } },
  { say: '^<play> [<this>|the music] (quieter|softer) $', means: { intent: 'volumeDown' } },
  { say: '^<play> [<this>] faster $', means: { intent: 'speed', to: 'faster' } },
  { say: '^<play> [<this>] slower $', means: { intent: 'speed', to: 'slower' } },
  {
    say: '^<play> [(this|the|my) <music>|<songs>] [on|in] <shuffle> [mode]',
    means: { intent: 'shuffle', on: true },
  },
];

export const requests: Rule[] = [
  {
    say: '^(shuffle [play] <myFavorites> | <start> <myFavorites> [on|in] <shuffle>)',
    means: { ...FAVORITES, shuffle: true },
  },
  { say: '^<start> <myFavorites> [<thanks>] $', means: FAVORITES, example: 'Play my favorites' },
  {
    say: `^(<start> ([some|any|my|all [of] [my|the]] [random] <songs> | something [random] | anything
      | everything | my library | (a|any) [random] <song>) | [i want|i need|i'd like|give me] some music
      | put some music on | surprise me | shuffle (everything|all [my] [<songs>]|my library)) [<thanks>] $`,
    means: ANYTHING,
    example: 'Play some music',
  },
  {
    say: '^<start> [(the rest|all|more) (of|from)] (this|the current|the whole) album [<thanks>] $',
    means: { intent: 'play', list: 'thisAlbum' },
    example: 'Play this album',
  },
  {
    say: '^[<start>] ([more|<songs>|more <songs>] [by|from|of] this (artist|band|singer|group) | more (by|from) them) [<thanks>] $',
    means: { intent: 'play', list: 'thisArtist' },
    example: 'Play more by this artist',
  },
  {
    say: '^<start> [my|the] (most (played|listened to) [<songs>] | most-played [<songs>]) [<thanks>] $ | ^<start> my top <songs> $',
    means: { intent: 'play', list: 'mostPlayed' },
    example: 'Play my most played songs',
  },
  {
    say: '^<start> ([my|the] (recently|newly|last) added [<songs>] | my (newest|new) <songs>) [<thanks>] $',
    means: { intent: 'play', list: 'recentlyAdded' },
    example: 'Play recently added',
  },
  { say: '^<play> {} $', means: playName, example: 'Play Harbor Lights' },
  { say: '^<hear> * <otherSubject> * $', means: UNKNOWN },
  { say: '^<hear> (about|what|how|from|if|more about|your) * $', means: UNKNOWN },
  { say: '^<hear> {} $', means: playName },
  {
    say: '^(queue|add) {} next $',
    means: (name) => ({ ...playName(name), queued: 'next' }),
  },
  {
    say: '^(queue|add) {} to [the|my] queue [<thanks>] $',
    means: (name) => ({ ...playName(name), queued: 'last' }),
    example: 'Add Blue Hour to the queue',
  },
  {
    say: '^(find out|find|look up|search for) * ((this|that|the current) <song> | what <song>)',
    means: { intent: 'whatsPlaying' },
    amidAnyWords: true,
  },
  { say: '^<find> {} $', means: findName, withoutLeadIn: true, example: 'Find Harbor Lights' },
  // "Can you find my phone?" is for another assistant, unless the library has such a song.
  {
    say: '^(find|search) [me|for] {(out|my|a|an|the|some|me|what|where|if) * | * <otherSubject> *} $',
    means: findName,
    tentative: true,
  },
  { say: '^<find> {} $', means: findName },
];

/** Tried after every control, since these are the loosest ways to ask for a name. */
export const lastResorts: Rule[] = [
  {
    say: '^shuffle [play] {} $',
    means: (name) => ({ ...playName(name), shuffle: true }),
    example: 'Shuffle Neon Orchard',
  },
  { say: '^[a|it|it a|i|to|the] <play> {} $', means: playName },
  { say: '^<open> {* (playlist|album) *} $', means: playName },
  { say: '^* <play> {* (<music>|by) *} $', means: playName },
  { say: "^(i want|i need|i would like|i'd like|give me|get me) {* <songs> *} $", means: playName },
  { say: '^(look (for|up)|put) * <otherSubject> * $', means: UNKNOWN },
  { say: '^look (for|up) {} $', means: findName, tentative: true },
  { say: '^put {} on $', means: playName, tentative: true },
];

const collection = (kind: TargetKind) =>
  `^[<songsFrom>] [the|my] (${kind} [called|named] {} | {} ${kind}) $`;

export const qualifiers: Qualifier[] = [
  { say: '^{} (please|for me|thanks|thank you) $', adds: {} },
  {
    say: '^{} (next|after this [<song>|one]) $',
    adds: { queued: 'next' },
    example: 'Play Harbor Lights next',
  },
  { say: '^{} ((on|in) <shuffle> [mode]|shuffled|at random) $', adds: { shuffle: true } },
  {
    say: '^[only|all|just] [the|some|a|any] (<songs>|<song>|something|anything|everything) by {} $',
    adds: { only: ['artist'] },
    example: 'Play something by Neon Orchard',
  },
  {
    say: collection('playlist'),
    adds: { only: ['playlist'] },
    example: 'Play my Road Trip playlist',
  },
  { say: '^(a|an) {} (album|<song>) $', adds: { only: ['artist', 'genre'] } },
  {
    say: collection('album'),
    adds: { only: ['album', 'artist'] },
    example: 'Play the album Tides',
  },
  {
    say: collection('folder'),
    adds: { only: ['folder'] },
    example: 'Play the folder Live Sets',
  },
  { say: '^<songsFrom> {} $', adds: { only: COLLECTIONS } },
  { say: '^[the] (artist|band|singer|group) {} $', adds: { only: ['artist'] } },
  { say: '^[the] genre {} $', adds: { only: ['genre'] } },
  {
    say: '^[the] (song|track) [called|named] {} $ | ^the {} song $',
    adds: { only: ['track'] },
  },
  {
    say: '^[some|my] {} <songs> $ | ^(some|my) {} $',
    adds: { only: COLLECTIONS },
    example: 'Play some jazz',
  },
];
