import type { Track } from '../library/track';
import type { Match } from '../search/match';
import type { PlayName } from './command';
import type { VoiceDeps } from './deps';

const MOST_OPTIONS = 3;

/** Spotify's terms forbid voice control, so the listener can keep voice away from it. */
export const isOffLimits = ({ settings }: VoiceDeps, track: Track | null) =>
  track?.source === 'stream' && !settings.values.voiceUsesSpotify;

/** Words that may not have been a request, and the listener's own lists, stay on the device. */
export function mayAskSpotify({ settings, spotify }: VoiceDeps, { phrases, only }: PlayName) {
  const wantsSongs = !only || only.includes('track') || only.includes('artist');
  const isAllowed = settings.values.voiceUsesSpotify && spotify.account.isConnected;
  return isAllowed && wantsSongs && phrases.length > 0;
}

/** Sure of a song, or of an artist, whose songs then come in the order Spotify gave them. */
export type SpotifyMatch =
  Exclude<Match, { verdict: 'sure' }> | { verdict: 'sure'; tracks: Track[] };

/**
 * Spotify returns something for almost any text, so its results go through our matcher.
 * `exactOnly` is for when the library has candidates of its own. Rejects with a `SpotifyError`.
 */
export async function matchOnSpotify(
  { search, spotify }: VoiceDeps,
  { phrases, only }: PlayName,
  { exactOnly, signal }: { exactOnly: boolean; signal: AbortSignal },
): Promise<SpotifyMatch> {
  const query = (phrases[0] ?? '').replace(/^(.+) by /i, '$1 ');
  const { results } = await spotify.searchTracks(query, 0, signal);

  const songs = search.matchAmong(phrases, !only || only.includes('track') ? results : []);
  if (!songs.exact) {
    const names = [...new Set(results.map(({ artist }) => artist))];
    const artists = search.matchAmong(
      phrases,
      names.map((title) => ({ title, artist: '' })),
    );
    const theirs = results.filter(({ artist }) => artist === artists.ranked[0]?.title);
    if (artists.exact) return { verdict: 'sure', tracks: await spotify.keep(theirs) };
  }

  if (songs.verdict === 'none' || (exactOnly && !songs.exact)) return { verdict: 'none' };
  if (songs.verdict === 'sure' || songs.exact) {
    return { verdict: 'sure', tracks: await spotify.keep(songs.ranked.slice(0, 1)) };
  }
  const tracks = await spotify.keep(songs.ranked.slice(0, MOST_OPTIONS));
  return { verdict: 'unsure', options: tracks.map((track) => ({ kind: 'track', track })) };
}
