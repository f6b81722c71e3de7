import type { Command, PlayName } from '../command';

/**
 * Patterns are words, with `(a|b)` for a choice, `[a]` for an option, `<name>` for an entry of the
 * grammar's `words`, `+` for "once or more", `*` for any words, `#` for digits, `{a}` to capture
 * a, `{}` to capture any words, and `^` and `$` for the two ends of the sentence.
 */
export type Pattern = string;

export interface Rule<Meaning = Command> {
  /** Each must occur somewhere in the sentence, in any order. */
  say: Pattern | Pattern[];
  /** A function is given the captured words, and may turn the sentence down. */
  means: Meaning | ((captured: string) => Meaning | null);
  /**
   * By default every other word of the sentence must be a filler, which is what keeps "turn down
   * the lights" from being a command. A rule whose own words are unmistakable allows any.
   */
  amidAnyWords?: true;
  /** Sentences on other subjects look like this too: it counts only if the library has the name. */
  tentative?: true;
  /** The sentence must begin with it: no "please" or "could you" first. */
  withoutLeadIn?: true;
  /** Listed under "What can I say?". */
  example?: string;
}

/** Words around a name that say what it is or how to play it: "the album …", "… next". */
export interface Qualifier {
  say: Pattern;
  adds: Pick<PlayName, 'only' | 'shuffle' | 'queued'>;
  example?: string;
}

/** A reply to "Did you mean…?": a place in the list (-1 is the last), none, or an artist. */
export type Answer = number | 'none' | { artist: string };

export interface Grammar {
  /**
   * `play` is the verb that starts a request, `leadIn` what may come before a command, `by` what
   * joins a title to its artist, and `complete` the commands that nothing more is likely to follow.
   */
  words: Record<'play' | 'leadIn' | 'by' | 'complete', Pattern> & Record<string, Pattern>;
  /** Words that change no command's meaning, one space apart. */
  fillers: string;
  /** The first that fits wins. */
  rules: Rule[];
  qualifiers: Qualifier[];
  answers: Rule<Answer>[];
}

export const playName = (name: string): PlayName => ({ intent: 'play', phrases: [name] });
export const findName = (query: string): Command => ({ intent: 'find', query });
