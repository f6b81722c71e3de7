import type { SpotifyPlatform } from '../../core/spotify/spotifyPlatform';

export const redirectUri = `${location.origin}/spotify-callback`;
export const spotifyApp = 'https://open.spotify.com';
export const thisPhone: SpotifyPlatform['thisPhone'] = null;
