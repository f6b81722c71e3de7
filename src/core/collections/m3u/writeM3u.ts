import type { Track } from '../../library/track';

export type M3uTrack = Pick<Track, 'uri' | 'path' | 'title' | 'artist' | 'durationMs'>;

/** Whatever some reader takes for the end of a line. */
const LINE_BREAKS = /[\p{Cc}\u2028\u2029]/gu;

const oneLine = (text: string) => text.replace(LINE_BREAKS, ' ');

function locationOf({ path, uri }: M3uTrack): string {
  const plain = path ?? uri;
  const location = oneLine(plain) === plain ? plain : encodeURI(plain);
  // Else the line would be read as a comment, or lose its quotes.
  return /^\s*[#"]/.test(location) ? `./${location}` : location;
}

export function writeM3u(name: string, tracks: readonly M3uTrack[]): string {
  const entries = tracks.map((track) => {
    const seconds = track.durationMs === null ? -1 : Math.round(track.durationMs / 1000);
    const label = oneLine(`${track.artist} - ${track.title}`);
    return `#EXTINF:${seconds},${label}\n${locationOf(track)}\n`;
  });
  return `#EXTM3U\n#PLAYLIST:${oneLine(name)}\n${entries.join('')}`;
}
