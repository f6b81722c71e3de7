import { isPlayName, UNKNOWN, type Command, type PlayName } from '../command';
import type { CompiledGrammar } from './compiledGrammar';
import type { Answer } from './grammar';
import { grammarsFor } from './languages';
import { Sentence } from './sentence';

/** No command is this long, and the patterns' cost grows with the length. */
const LONGEST_TRANSCRIPT = 300;

/** What the words alone say. The library has the last word; see `understand`. */
export interface Reading {
  command: Command;
  /**
   * All that followed "play", when `command` reads some of it as grammar: the title may really be
   * "Who's Next" or "Play It Again".
   */
  literal: string[];
  /** It counts only if the library has the name. */
  tentative: boolean;
}

interface Alternative {
  command: Command;
  afterVerb: string | undefined;
  tentative: boolean;
}

/** Reads the recogniser's alternatives, best first. */
export function parse(heard: string[], language: string): Reading {
  const transcripts = heard.filter((text) => text.trim() && text.length <= LONGEST_TRANSCRIPT);
  const readings = transcripts.map((text) => readOne(text, language));
  const alternatives = readings.filter((reading) => reading !== null);
  const garbled = transcripts.filter((_, index) => !readings[index]);
  const best = alternatives.find(({ tentative }) => !tentative) ?? alternatives[0];
  if (!best) {
    const command: Command = { intent: 'play', phrases: [], garbled };
    return { command: garbled.length > 0 ? command : UNKNOWN, literal: [], tentative: true };
  }

  const { command, tentative } = best;
  if (!isPlayName(command)) {
    return { command, literal: best.afterVerb ? [best.afterVerb] : [], tentative };
  }
  const requests = alternatives.flatMap(({ command, afterVerb }) =>
    isPlayName(command) ? [{ phrases: command.phrases, whole: afterVerb ?? command.phrases }] : [],
  );
  const whole = unique(requests.flatMap((request) => request.whole));
  const names = unique(requests.flatMap((request) => request.phrases));
  const isQualified = best.afterVerb !== undefined && best.afterVerb !== command.phrases[0];
  const phrases = isQualified ? names : whole;
  return {
    command: {
      ...command,
      phrases: unique([...phrases, ...withBy(phrases[0] ?? '', language)]),
      garbled,
    },
    literal: isQualified ? whole : [],
    tentative,
  };
}

/** Reads a reply to "Did you mean…?". Null if it is not worded as one. */
export function parseAnswer(transcript: string, language: string): Answer | null {
  for (const compiled of grammarsFor(language)) {
    const fit = compiled.firstFit(compiled.grammar.answers, compiled.read(transcript));
    if (fit) return fit.meaning;
  }
  return null;
}

/**
 * Whether a transcript that is still being spoken may be acted on: `complete` if nothing is likely
 * to follow, `open` if something may ("stop… in twenty minutes"), `wait` for names and non-commands.
 */
export type Readiness = 'complete' | 'open' | 'wait';

export function readiness(transcript: string, language: string): Readiness {
  const { command, literal } = parse([transcript], language);
  const takesName = ['play', 'find', 'addToPlaylist', 'unknown'].includes(command.intent);
  const fits = (pattern: string) =>
    grammarsFor(language).some((compiled) => compiled.has(pattern, compiled.read(transcript)));
  if (takesName || literal.length > 0 || fits('^(<play>|shuffle) $')) return 'wait';
  return fits('^<complete> $') ? 'complete' : 'open';
}

function readOne(transcript: string, language: string): Alternative | null {
  for (const compiled of grammarsFor(language)) {
    const sentence = compiled.read(transcript);
    const fit = compiled.firstFit(compiled.grammar.rules, sentence);
    if (!fit) continue;
    const { meaning, rule } = fit;
    const tentative = rule.tentative ?? false;
    if (isPlayName(meaning)) {
      return { command: qualify(meaning, compiled), afterVerb: meaning.phrases[0], tentative };
    }
    const afterVerb = compiled.capture('^<play> {} $', sentence)?.[0];
    return { command: meaning, afterVerb, tentative };
  }
  return null;
}

/** Peels "the album", "next" and the like off the name. */
function qualify(request: PlayName, compiled: CompiledGrammar): PlayName {
  return compiled.grammar.qualifiers.reduce((qualified, { say, adds }) => {
    const phrases = compiled.capture(say, Sentence.of(qualified.phrases[0] ?? ''));
    // Once the kind is known the rest is the name: "the album Some Girls".
    return phrases && !qualified.only ? { ...qualified, ...adds, phrases } : qualified;
  }, request);
}

/** "X from Y" and "Y's X" as the matcher knows them: "X by Y". */
function withBy(name: string, language: string): string[] {
  const sentence = Sentence.of(name);
  if (sentence.keys.includes('by')) return [];
  return grammarsFor(language).flatMap(
    (compiled) => compiled.capture('^{} <by> {} $', sentence)?.join(' by ') ?? [],
  );
}

const unique = (texts: string[]) => [...new Set(texts)];
