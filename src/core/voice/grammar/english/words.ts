import type { Grammar } from '../grammar';
import { quantityWords } from './quantities';

export const words: Grammar['words'] = {
  ...quantityWords,

  leadIn: `<greeting> | please | kindly | just | now | and | so | um | uh | maybe | quickly
    | (can|could|would|will|won't) (you|we|i) [possibly] | (would|do) you mind | let's | let (me|us)
    | [i|we] (want|need|would like|would love) [for] [you] to | i'd (like|love) [for] [you] to
    | i (am|was) (wanting|hoping|needing) [you] to | (wanting|needing) you to | i wanna
    | (we|you) (can|could|should) | go ahead and | is it possible to | how about [you|we]
    | why don't (you|we) | i wish to | [it's|it is] time to`,
  greeting:
    'hey [there] | hi | hello | ok | okay | oh | yo | alexa | siri | google | olly | computer',
  thanks: 'please | for me | for us | thanks | thank you | now | right now',

  play: `(play|start playing|begin playing) [me|us|for me]`,
  hear: `hear | listen to | put on | throw on | queue up | cue up | stream | blast | spin`,
  start: '<play> | <hear>',
  open: 'open [up] | pull up | bring up | start [up] | begin | turn on | switch to | go to | load',
  find: '(find|search) [me|for] [the (song|track|album|artist)]',
  by: 'from',

  song: 'song | track | tune | melody | piece [of music]',
  songs: 'songs | tracks | tunes | music | hits | stuff',
  music: `<song> | songs | tracks | tunes | music | playback | playlist | album | audio | player
    | queue | media`,
  this: `(this|that|the current|current|the same|the) <song> | this [one] | that [one] | it`,
  favorites:
    '(favorite|favourite|liked|loved|saved) (<songs>|list) | favorites | favourites | faves',
  myFavorites: '[some of|all [of]|<songs> from] [my|the] <favorites> [playlist]',
  songsFrom:
    '[only|all] [the|some|a|any] (<songs>|<song>|something|anything) (from|on|in|off [of]|of)',
  sound: 'volume | sound | sounds | speaker | speakers | audio | stereo | loudness',
  turn: 'turn | turned | crank | pump | bump | bring | put | take | tone | kick | jack | dial | tune',
  up: `up | increase | increased | raise | raised | boost | amplify | higher | high | more | loud
    | max | maximum | maximize | full | highest`,
  down: `down | decrease | decreased | lower | lowered | reduce | reduced | low | less | drop | soften
    | soft | quiet | quieten | minimum | minimize | lessen | lowest`,
  off: `off | stop | disable | cancel | end | quit | deactivate | no [more] | don't | do not
    | without | out of | clear | remove`,
  shuffle: `shuffle | shuffled | shuffling | reshuffle | randomize | randomise | randomly
    | at random | random (order|mode|play)`,
  repeat: 'repeat | repeating | repeated | loop | looping | looped | over and over [again]',
  previous: 'previous | prior | preceding | earlier | last',
  next: 'next | following | upcoming',
  show: 'show | display | open | see | view | bring up | pull up | give me | go to | switch to',

  // What people ask of other assistants, in words that could also ask for music.
  otherSubject: `news | headlines | weather | forecast | joke | jokes | fact | facts | story | radio
    | podcast | podcasts | audiobook | email | emails | mail | message | messages | voicemail | phone
    | list | lists | calendar | schedule | alarm | alarms | reminder | reminders | event | events
    | meeting | recipe | recipes | light | lights | coffee | tv | movie | movies | game | ticket
    | train | taxi | flight | restaurant | traffic | directions | price | stock | definition`,

  complete: `pause [the] [music] | resume | continue | (next|previous) <song> | volume (up|down)
    | louder | quieter | mute | unmute | undo`,
};

export const fillers = `a an the this that these those it its it's my me i i'm i'd am we us you your
  yourself our they is are be to of for on in into at with from by and or so as then now right just
  please thanks thank can could would will do want need like let let's go get make have give put
  set turn switch change keep use start bit little lot much some very really way again back current
  currently already here there one all mode setting settings option feature function system while
  moment second minute song songs track tracks tune tunes music musical playlist album audio media
  player playback playing play plays played queue library speaker speakers stereo sound volume
  listening listen hear hearing ok okay hey alexa siri google olly`;
