import { createHash, randomBytes } from 'node:crypto';
import type { SpotifyStandIn } from '../../../../tools/spotify-stand-in/standIn';
import { settle, type TestClock } from '../../testing/testClock';
import type { SecretStore, SpotifyPlatform } from '../spotifyPlatform';

const REDIRECT_URI = 'voicemusic://spotify-callback';
const STEP_MS = 100;

function memorySecrets(): SecretStore {
  let stored: string | null = null;
  return {
    read: async () => stored,
    write: async (secret) => void (stored = secret),
    erase: async () => void (stored = null),
  };
}

/** A phone whose listener agrees on the stand-in's consent page. */
export function standInPlatform({ origin, accounts }: SpotifyStandIn): SpotifyPlatform {
  return {
    addresses: { accounts: origin, api: origin, app: `${origin}/app` },
    defaultClientId: accounts.clientIds[0]!,
    secrets: memorySecrets(),
    thisPhone: { name: 'Demo phone' },
    consentPage: {
      redirectUri: REDIRECT_URI,
      async show({ url, clientId, scopes }) {
        const codeVerifier = randomBytes(48).toString('base64url');
        const query = new URLSearchParams({
          client_id: clientId,
          redirect_uri: REDIRECT_URI,
          response_type: 'code',
          scope: scopes.join(' '),
          state: 'some-state',
          code_challenge_method: 'S256',
          code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        });
        const init = { method: 'POST', body: 'decision=agree', redirect: 'manual' } as const;
        const response = await fetch(`${url}?${query}`, init);
        const location = response.headers.get('Location');
        if (!location) return { type: 'failed', reason: await response.text() };
        return { type: 'granted', code: new URL(location).searchParams.get('code')!, codeVerifier };
      },
    },
  };
}

const realFetch = globalThis.fetch;

/**
 * Moves a test clock over real HTTP. Time stands still while a reply is on its way, unless the
 * stand-in is holding that reply back.
 */
export function paceWithNetwork(clock: Pick<TestClock, 'advance'>, standIn: SpotifyStandIn) {
  let inFlight = 0;
  const urls: string[] = [];

  globalThis.fetch = async (url, init) => {
    urls.push(String(url));
    if (!String(url).startsWith(`${standIn.origin}/`)) throw new Error(`Not the stand-in: ${url}`);
    inFlight++;
    try {
      const response = await realFetch(url, init);
      await response.clone().arrayBuffer();
      return response;
    } finally {
      inFlight--;
    }
  };

  async function quiet() {
    do await settle();
    while (inFlight !== standIn.held);
  }

  async function pass(ms: number) {
    await quiet();
    for (let left = ms; left > 0; left -= STEP_MS) {
      await clock.advance(Math.min(left, STEP_MS));
      await quiet();
    }
  }

  /** Lets as much time pass as the work needs. */
  async function finish<Result>(work: Promise<Result>): Promise<Result> {
    let done = false;
    work.finally(() => (done = true)).catch(() => undefined);
    await quiet();
    for (let passed = 0; !done; passed += STEP_MS) {
      if (passed > 120_000) throw new Error('The work did not finish in two minutes.');
      await pass(STEP_MS);
    }
    return work;
  }

  return { pass, finish, urls };
}
