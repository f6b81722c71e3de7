import { fold } from '../../search/fold';

/** One spoken word is one key, so that a place among the keys is a place among the words. */
export const keyOf = (word: string) => fold(word).replaceAll(' ', '');

/** A transcript both as it was written and as the grammar compares it. */
export class Sentence {
  /** Every key followed by a space. */
  readonly text: string;

  private constructor(
    private readonly words: string[],
    readonly keys: string[],
    readonly hadLeadIn = false,
  ) {
    this.text = keys.map((key) => `${key} `).join('');
  }

  static of(transcript: string): Sentence {
    const words = transcript.replace(/[.?]+\s*$/, '').match(/\S+/g) ?? [];
    return new Sentence(words, words.map(keyOf));
  }

  /** The written words behind a stretch of `text`. */
  written(stretch: string): string {
    const start = countWords(this.text.slice(0, ` ${this.text}`.indexOf(` ${stretch}`)));
    return this.words.slice(start, start + countWords(stretch)).join(' ');
  }

  /** What follows a stretch at the start of `text`. */
  withoutLeadIn(stretch: string): Sentence {
    const start = countWords(stretch);
    return new Sentence(this.words.slice(start), this.keys.slice(start), true);
  }
}

const countWords = (stretch: string) => stretch.split(' ').length - 1;
