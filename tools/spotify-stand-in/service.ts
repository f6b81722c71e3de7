/** Where `npm run demo` puts the stand-in. */
export const STAND_IN_PORT = 4749;
export const STAND_IN_CLIENT_ID = '0123456789abcdef0123456789abcdef';

declare global {
  /** Set by a test before the app starts, when its stand-in has another port. */
  var spotifyStandInOrigin: string | undefined;
}

/** Replaces `src/platform/spotify/service.ts` in tests and the demo. */
export function spotifyService() {
  const origin = globalThis.spotifyStandInOrigin ?? `http://127.0.0.1:${STAND_IN_PORT}`;
  if (!/^http:\/\/127\.0\.0\.1:\d+$/.test(origin)) {
    throw new Error(`The Spotify stand-in must be at http://127.0.0.1:PORT, not at ${origin}.`);
  }
  return {
    addresses: { accounts: origin, api: origin, app: `${origin}/app` },
    defaultClientId: STAND_IN_CLIENT_ID,
  };
}
