import type { SpotifyPlatform } from '../../core/spotify/spotifyPlatform';
import { consentPage } from './consentPage';
import { thisPhone } from './host';
import { secrets } from './secrets';
import { spotifyService } from './service';

export function createSpotifyPlatform(): SpotifyPlatform {
  return { ...spotifyService(), secrets, consentPage, thisPhone };
}
