import type { Grammar, Pattern, Rule } from './grammar';
import { keyOf, Sentence } from './sentence';

const TOKENS = /\{\}|<\w+>|[()[\]{}|^$*+#]|[^\s()[\]{}|^$*+#<]+/g;

const SYNTAX: Record<string, string> = {
  '(': '(?:',
  ')': ')',
  '[': '(?:',
  ']': ')?',
  '{': '(',
  '}': ')',
  '{}': '(.+? )',
  '|': '|',
  '^': '^',
  $: '$',
  '+': '+',
  '*': '(?:[^ ]+ )*?',
  '#': '\\d+x? ',
};

export interface Fit<Meaning> {
  rule: Rule<Meaning>;
  meaning: Meaning;
}

/** Runs a grammar's patterns, compiling each when it is first needed. */
export class CompiledGrammar {
  private readonly expressions = new Map<Pattern, RegExp>();
  private readonly sources = new Map<Pattern, string>();
  private fillers: Set<string> | undefined;

  constructor(readonly grammar: Grammar) {}

  /** The transcript without "please", "could you" and the like at its start. */
  read(transcript: string): Sentence {
    const sentence = Sentence.of(transcript);
    const leadIn = this.find('^<leadIn>+', sentence);
    return leadIn ? sentence.withoutLeadIn(leadIn[0]) : sentence;
  }

  has(pattern: Pattern, sentence: Sentence): boolean {
    return this.find(pattern, sentence) !== null;
  }

  /** The captured words as they were written, or null if the pattern does not fit. */
  capture(pattern: Pattern, sentence: Sentence): string[] | null {
    const found = this.find(pattern, sentence);
    return found && capturedBy(found, sentence);
  }

  firstFit<Meaning>(rules: Rule<Meaning>[], sentence: Sentence): Fit<Meaning> | null {
    for (const rule of rules) {
      const meaning = this.apply(rule, sentence);
      if (meaning !== null) return { rule, meaning };
    }
    return null;
  }

  private apply<Meaning>(rule: Rule<Meaning>, sentence: Sentence): Meaning | null {
    if (rule.withoutLeadIn && sentence.hadLeadIn) return null;
    const finds: RegExpExecArray[] = [];
    for (const pattern of [rule.say].flat()) {
      const found = this.find(pattern, sentence);
      if (!found) return null;
      finds.push(found);
    }
    if (!rule.amidAnyWords && !this.leavesOnlyFillers(finds, sentence)) return null;
    if (!(rule.means instanceof Function)) return rule.means;
    return rule.means(finds.flatMap((found) => capturedBy(found, sentence)).join(' '));
  }

  private leavesOnlyFillers(finds: RegExpExecArray[], sentence: Sentence): boolean {
    const fillers = (this.fillers ??= new Set(Sentence.of(this.grammar.fillers).keys));
    const matched = new Set(finds.flatMap((found) => found[0].split(' ')));
    return sentence.keys.every((key) => matched.has(key) || fillers.has(key));
  }

  private find(pattern: Pattern, sentence: Sentence): RegExpExecArray | null {
    let expression = this.expressions.get(pattern);
    if (!expression) {
      expression = new RegExp(`(?<![^ ])${this.sourceOf(pattern)}`);
      this.expressions.set(pattern, expression);
    }
    return expression.exec(sentence.text);
  }

  private sourceOf(pattern: Pattern): string {
    let source = this.sources.get(pattern);
    if (!source) {
      const tokens = pattern.match(TOKENS) ?? [];
      source = `(?:${tokens.map((token) => this.translate(token)).join('')})`;
      this.sources.set(pattern, source);
    }
    return source;
  }

  private translate(token: string): string {
    if (Object.hasOwn(SYNTAX, token)) return SYNTAX[token] ?? '';
    if (!token.startsWith('<')) return `${keyOf(token)} `;
    const words = this.grammar.words[token.slice(1, -1)];
    if (!words) throw new Error(`The grammar has no words called ${token}.`);
    return this.sourceOf(words);
  }
}

const capturedBy = (found: RegExpExecArray, sentence: Sentence) =>
  found
    .slice(1)
    .filter(Boolean)
    .map((stretch) => sentence.written(stretch));
