import { paceWithNetwork } from '../../../src/core/spotify/testing/standInPlatform';
import { SpotifyStandIn } from '../../../tools/spotify-stand-in/standIn';
import { phone } from './phone';

const running: SpotifyStandIn[] = [];
afterEach(() => Promise.all(running.splice(0).map((standIn) => standIn.close())));

/** Call it before the app is launched. From then on, let time pass through its `pass`. */
export async function startStandIn() {
  const standIn = await new SpotifyStandIn().listen();
  running.push(standIn);
  globalThis.spotifyStandInOrigin = standIn.origin;
  return { standIn, ...paceWithNetwork(phone, standIn) };
}
