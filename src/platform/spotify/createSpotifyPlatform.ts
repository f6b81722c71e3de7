import type { SpotifyPlatform } from '../../core/spotify/spotifyPlatform';
import { consentPage } from './consentPage';
import { spotifyApp, thisPhone } from './host';
import { secrets } from './secrets';
import { standInService } from './standIn';

const realService = () => ({
  addresses: {
    accounts: 'https://accounts.spotify.com',
    api: 'https://api.spotify.com',
    app: spotifyApp,
  },
  defaultClientId: process.env.EXPO_PUBLIC_SPOTIFY_CLIENT_ID || null,
});

export function createSpotifyPlatform(): SpotifyPlatform {
  // The bundler settles this, so nothing at run time can turn a release build to the stand-in.
  const service =
    process.env.EXPO_PUBLIC_SPOTIFY_STAND_IN === '1' ? standInService() : realService();
  return { ...service, secrets, consentPage, thisPhone };
}
