import { LIMITS } from '../limits';
import { Refusal } from '../refusal';

export interface M3uEntry {
  /** From 1, as an editor counts. */
  line: number;
  location: string;
  /** From the `#EXTINF` line before it. */
  title: string | null;
  durationMs: number | null;
}

export interface M3u {
  /** From `#PLAYLIST`. */
  name: string | null;
  entries: M3uEntry[];
}

/** Leaves room for the tags, comments and blank lines around each entry. */
const MAX_LINES = LIMITS.playlistEntries * 10;
/** No system's path is longer, even when percent-escaped. */
const MAX_LINE_LENGTH = 16_384;

/** What people pick by mistake, told by how the file begins. */
const OTHER_FORMATS = [
  ['binary', /\0/],
  ['pls', /^\s*\[playlist\]/i],
  ['markup', /^\s*<[?!a-z]/i],
  ['json', /^\s*(\{\s*"|\[\s*[{"])/],
  ['stream', /^#EXT-X-(TARGETDURATION|STREAM-INF)/m],
] as const;

const TRACK_INFO = /^#EXTINF:\s*(-?[\d.]*)[^,]*,?(.*)/i;
const PLAYLIST_NAME = /^#PLAYLIST:(.*)/i;
const NO_INFO = { title: null, durationMs: null };

function readTrackInfo([, seconds, title]: RegExpExecArray) {
  // Writers put -1 or 0 for a length that they do not know.
  const durationMs = Number(seconds) > 0 ? Number(seconds) * 1000 : null;
  return { title: title?.trim() || null, durationMs };
}

export function readM3u(text: string): M3u {
  const beginning = text.slice(0, 4096);
  const format = OTHER_FORMATS.find(([, pattern]) => pattern.test(beginning))?.[0];
  if (format) throw new Refusal({ cause: 'notPlaylist', format });

  const lines = text.split(/\r\n|\r|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw new Refusal({ cause: 'playlistFull' });

  const entries: M3uEntry[] = [];
  let name: string | null = null;
  let info: Pick<M3uEntry, 'title' | 'durationMs'> = NO_INFO;
  for (const [index, untrimmed] of lines.entries()) {
    const line = untrimmed.slice(0, MAX_LINE_LENGTH).trim();
    if (line.startsWith('#')) {
      const trackInfo = TRACK_INFO.exec(line);
      if (trackInfo) info = readTrackInfo(trackInfo);
      else name ??= PLAYLIST_NAME.exec(line)?.[1]?.trim() || null;
    } else if (line !== '') {
      if (entries.length === LIMITS.playlistEntries) throw new Refusal({ cause: 'playlistFull' });
      // Windows' "Copy as path" adds the quotes.
      entries.push({ line: index + 1, location: line.replace(/^"(.*)"$/, '$1'), ...info });
      info = NO_INFO;
    }
  }
  if (entries.length === 0) throw new Refusal({ cause: 'noEntries' });
  return { name, entries };
}
