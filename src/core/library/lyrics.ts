export interface LyricLine {
  text: string;
  /** Null throughout for lyrics that are not timed. */
  atMs: number | null;
}

export interface Lyrics {
  lines: LyricLine[];
}

const TIME = String.raw`(\d{1,3}):(\d{1,2})(?:[.:,](\d{1,6}))?`;
const LEADING_TIME = new RegExp(String.raw`^\[\s*${TIME}\s*\]\s*`);
const WORD_TIME = new RegExp(`<${TIME}>`, 'g');
const HEADER = /^\[(ar|al|ti|au|by|re|ve|la|id|length|offset|tool|encoding|#)\s*:(.*)\]$/i;

function splitTimes(line: string): { times: number[]; text: string } {
  const times: number[] = [];
  let rest = line;
  for (let match; (match = LEADING_TIME.exec(rest)); rest = rest.slice(match[0].length)) {
    const [, minutes, seconds, fraction = '0'] = match;
    times.push(Math.round((Number(minutes) * 60 + Number(`${seconds}.${fraction}`)) * 1000));
  }
  return {
    times,
    text: rest
      .replace(WORD_TIME, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  };
}

/** Reads LRC, or plain text. Null when there are no words. */
export function parseLyrics(source: string): Lyrics | null {
  const timed: { text: string; atMs: number }[] = [];
  const plain: string[] = [];
  let earlierByMs = 0;
  for (const line of source.split(/\r\n?|\n/).map((text) => text.trim())) {
    const [, header, value] = HEADER.exec(line) ?? [];
    if (header?.toLowerCase() === 'offset') earlierByMs = Number.parseInt(value ?? '', 10) || 0;
    if (header) continue;
    const { times, text } = splitTimes(line);
    for (const atMs of times) timed.push({ text, atMs });
    if (times.length === 0) plain.push(text);
  }
  if (timed.some(({ text }) => text)) {
    const lines = timed
      .sort((a, b) => a.atMs - b.atMs)
      .map(({ text, atMs }) => ({ text, atMs: Math.max(0, atMs - earlierByMs) }));
    return { lines };
  }
  const words = plain.join('\n').trim();
  return words ? { lines: words.split('\n').map((text) => ({ text, atMs: null })) } : null;
}
