import type { Command } from '../../command';
import { findName, playName, type Grammar, type Pattern, type Rule } from '../grammar';

/** A pattern, and the example of it that "What can I say?" shows. */
type Phrasing = [say: Pattern, example: string];

const CONTROLS = [
  'pause',
  'resume',
  'next',
  'previous',
  'volumeUp',
  'volumeDown',
  'cancel',
] as const;

interface BasicPhrases {
  leadIn: Pattern;
  by: Pattern;
  fillers: string;
  /** The verb before a name. */
  play: Phrasing;
  find: Phrasing;
  /** What may follow a name: "please", or the second half of a verb. */
  afterName: Pattern;
  controls: Record<(typeof CONTROLS)[number], Phrasing>;
  answers: Record<'first' | 'second' | 'third' | 'none', Pattern>;
}

/** The grammar of a language that has the basic commands only. */
export function basicGrammar(phrases: BasicPhrases): Grammar {
  const { leadIn, by, fillers, play, find, afterName, controls, answers } = phrases;
  const control = (intent: (typeof CONTROLS)[number]): Rule => {
    const [say, example] = controls[intent];
    return { say, means: { intent } satisfies Command, example };
  };
  return {
    words: { leadIn, by, play: play[0], complete: `${controls.pause[0]} | ${controls.next[0]}` },
    fillers,
    rules: [
      ...CONTROLS.map(control),
      { say: '^<play> {} $', means: playName, example: play[1] },
      { say: `^(${find[0]}) {} $`, means: findName, example: find[1] },
    ],
    qualifiers: [{ say: `^{} (${afterName}) $`, adds: {} }],
    answers: [
      { say: answers.second, means: 1 },
      { say: answers.third, means: 2 },
      { say: answers.none, means: 'none' },
      { say: answers.first, means: 0 },
    ],
  };
}
