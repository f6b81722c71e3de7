import { deviceName } from 'expo-device';
import type { SpotifyPlatform } from '../../core/spotify/spotifyPlatform';

export const redirectUri = 'voicemusic://spotify-callback';
export const spotifyApp = 'spotify:';
export const thisPhone: SpotifyPlatform['thisPhone'] = { name: deviceName };
