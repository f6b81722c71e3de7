import { spotifyApp } from './host';

/** Only the bundler can replace this, so nothing at run time turns a release to the stand-in. */
export const spotifyService = () => ({
  addresses: {
    accounts: 'https://accounts.spotify.com',
    api: 'https://api.spotify.com',
    app: spotifyApp,
  },
  defaultClientId: process.env.EXPO_PUBLIC_SPOTIFY_CLIENT_ID || null,
});
