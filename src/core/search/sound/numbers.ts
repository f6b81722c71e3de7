const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const SCALES = [
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
  [100, 'hundred'],
] as const;
const ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

function cardinal(n: number): string {
  if (n < 20) return SMALL[n] ?? '';
  const [scale, name] = SCALES.find(([size]) => n >= size) ?? [10];
  const count = Math.floor(n / scale);
  const head = name ? `${cardinal(count)} ${name}` : (TENS[count - 2] ?? '');
  return n % scale ? `${head} ${cardinal(n % scale)}` : head;
}

function sayDigits(digits: string): string {
  const n = Number(digits);
  const isCode = /^0./.test(digits) || (digits.length > 4 && !digits.endsWith('00'));
  if (isCode || digits.length > 12) {
    return [...digits].map((digit) => (digit === '0' ? 'oh' : cardinal(Number(digit)))).join(' ');
  }
  const isYear = digits.length === 4 && n % 1000 >= 10;
  if (!isYear) return cardinal(n);
  return `${sayDigits(digits.slice(0, 2))} ${n % 100 ? sayDigits(digits.slice(2)) : 'hundred'}`;
}

/** Writes the numbers in lower-case text as they are said: 7, 19th, 1999, 10,000, 007, 80s. */
export function sayNumbers(text: string): string {
  return text
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d+)(?:(st|nd|rd|th|'?s)\b)?/g, (_, digits: string, ending?: string) => {
      const said = sayDigits(digits);
      if (!ending) return ` ${said} `;
      const stem = said.replace(/y$/, 'ie');
      if (ending.endsWith('s')) return ` ${stem}s `;
      return ` ${stem.replace(/\w+$/, (last) => ORDINALS[last] ?? `${last}th`)} `;
    });
}
