import type { Pattern } from '../grammar';

const UP_TO_NINETEEN = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES = new Map([
  ...UP_TO_NINETEEN.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, 20 + index * 10] as const),
  ['couple', 2],
  ['few', 3],
  ['half', 0.5],
  ['quarter', 0.25],
]);

const UNITS_MS = new Map([
  ['sec', 1000],
  ['second', 1000],
  ['min', 60_000],
  ['minute', 60_000],
  ['hour', 3_600_000],
]);

const hyphenated = TENS.flatMap((ten) => UP_TO_NINETEEN.slice(1, 10).map((n) => `${ten}-${n}`));
const numeral = ['#', 'hundred', ...VALUES.keys(), ...hyphenated].join('|');

export const quantityWords: Record<string, Pattern> = {
  numeral,
  number: '[a|point] <numeral> [(<numeral>|point|and|a|of)+]',
  unit: [...UNITS_MS.keys()].map((unit) => `${unit}|${unit}s`).join('|'),
  duration: '((<number> [an]|a|an) [more] <unit> [and])+ [a half]',
};

const wordsOf = (text: string) => text.toLowerCase().match(/\d*[.,]?\d+|[a-z]+/g) ?? [];

function valueOf(words: string[]): number | null {
  const [whole = '', decimals = ''] = words.join(' ').split('point');
  const values = (part: string) =>
    wordsOf(part)
      .map((word) => VALUES.get(word) ?? Number(word.replace(',', '.')))
      .filter((value) => !Number.isNaN(value));
  const [hundreds = '', rest] = whole.split('hundred');
  const sum = (part: string) => values(part).reduce((total, value) => total + value, 0);
  const total = rest === undefined ? sum(whole) : (sum(hundreds) || 1) * 100 + sum(rest);
  return total + Number(`0.${values(decimals).join('')}`) || null;
}

/** "twenty-five", "1.5x", "one point two five", "one and a half". Null for zero or no number. */
export const readNumber = (text: string) => valueOf(wordsOf(text));

/** "30 seconds", "half an hour", "an hour and a half", "one minute twenty seconds". */
export function readDurationMs(text: string): number {
  let totalMs = 0;
  let unitMs = 0;
  let amount: string[] = [];
  for (const word of wordsOf(text)) {
    const unit = UNITS_MS.get(word.replace(/s$/, ''));
    if (!unit) {
      amount.push(word);
      continue;
    }
    unitMs = unit;
    totalMs += (valueOf(amount) ?? 1) * unitMs;
    amount = [];
  }
  return totalMs + (valueOf(amount) ?? 0) * unitMs;
}
