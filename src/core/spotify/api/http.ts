import type { Clock } from '../../clock';
import { SpotifyError, type SpotifyProblem } from '../problem';
import { waitUnlessAborted } from '../waitUnlessAborted';
import type { Bucket, RateLimits } from './rateLimits';
import { apiErrorReply, oauthErrorReply, readJson } from './replies';

const TIMEOUT_MS = 8000;
/** A shorter `Retry-After` is waited out; a longer one is reported. */
const PATIENCE_MS = 5000;
/** For a 429 whose `Retry-After` is absent, or hidden by the browser's cross-origin rules. */
const DEFAULT_RETRY_AFTER_SECONDS = 30;
const LONGEST_MESSAGE = 300;

export interface HttpRequest {
  bucket: Bucket;
  url: string;
  method: 'GET' | 'PUT' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

/** Every request to Spotify passes through here. */
export class Http {
  constructor(
    private readonly clock: Clock,
    private readonly limits: RateLimits,
  ) {}

  /** The body of a 2xx reply. Anything else rejects with a `SpotifyError`. */
  async send(request: HttpRequest, mayRetry = true): Promise<string> {
    await this.honourLimit(request);
    const { response, text } = await this.exchange(request);
    if (response.ok) return text;

    const problem = problemIn(response.status, text);
    if (response.status !== 429) throw new SpotifyError(problem);

    const retryAfter = Number(response.headers.get('Retry-After'));
    const until =
      this.clock.now() + 1000 * (retryAfter > 0 ? retryAfter : DEFAULT_RETRY_AFTER_SECONDS);
    const isQuota = problem.kind === 'refused' && problem.code === 'QUOTA_EXCEEDED';
    await this.limits.block(isQuota ? request.bucket : 'all', until);
    if (mayRetry) return this.send(request, false);
    throw new SpotifyError({ kind: 'rateLimited', until });
  }

  private async honourLimit({ bucket, signal }: HttpRequest) {
    const until = await this.limits.blockedUntil(bucket);
    const remainingMs = until - this.clock.now();
    if (remainingMs > PATIENCE_MS) throw new SpotifyError({ kind: 'rateLimited', until });
    if (remainingMs > 0) await waitUnlessAborted(this.clock, remainingMs, signal);
  }

  private async exchange({ url, method, headers, body, signal }: HttpRequest) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const cancelTimeout = this.clock.after(TIMEOUT_MS, abort);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await fetch(url, {
        method,
        headers,
        body,
        signal: controller.signal,
        // A redirect would carry a token elsewhere, and a cache would keep what was searched for.
        redirect: 'error',
        cache: 'no-store',
        credentials: 'omit',
      });
      return { response, text: await response.text() };
    } catch {
      throw new SpotifyError({ kind: controller.signal.aborted ? 'unavailable' : 'offline' });
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
  }
}

function problemIn(status: number, text: string): SpotifyProblem {
  if (status < 400 || status >= 500) return { kind: 'unavailable' };
  const refused = (message: string, code: string | null = null): SpotifyProblem => ({
    kind: 'refused',
    status,
    code,
    message: message.trim().slice(0, LONGEST_MESSAGE),
  });

  const api = readJson(apiErrorReply, text);
  if (api) return refused(api.error.message, api.error.reason);
  const oauth = readJson(oauthErrorReply, text);
  if (oauth) return refused(oauth.error_description ?? oauth.error, oauth.error);
  // Refusals of a whole account come as a plain sentence. Markup is some proxy's page.
  const isSentence = /^\s*\p{L}/u.test(text);
  return isSentence || status === 401 ? refused(text) : { kind: 'unavailable' };
}
