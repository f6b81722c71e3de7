import { createHash, randomBytes } from 'node:crypto';
import { STAND_IN_CLIENT_ID } from './service';
import { consentPage } from './pages';
import { apiError, FAILURES, json, oauthError, redirect, text, type Reply } from './replies';

const HOUR_MS = 3_600_000;
const CONSENT_LASTS_MS = 183 * 24 * HOUR_MS;

interface Grant {
  clientId: string;
  scopes: string[];
  consentedAt: number;
}

const newToken = (kind: string) => `${kind}-${randomBytes(24).toString('hex')}`;

/** Spotify's accounts service: the consent page and the tokens. */
export class Accounts {
  clientIds = [STAND_IN_CLIENT_ID];
  redirectUris = ['voicemusic://spotify-callback', 'http://127.0.0.1:4747/spotify-callback'];
  /** When false, a refresh gives no new refresh token and the old one lives on. */
  rotatesRefreshTokens = true;
  displayName: string | null = 'Demo listener';

  private readonly codes = new Map<string, Grant & { challenge: string; redirectUri: string }>();
  private readonly refreshTokens = new Map<string, Grant>();
  private readonly accessTokens = new Map<string, Grant & { expiresAt: number }>();

  constructor(private readonly now: () => number) {}

  /** As when the listener removes the app from their Spotify account. */
  revoke(): void {
    this.refreshTokens.clear();
    this.accessTokens.clear();
  }

  showConsent(query: URLSearchParams): Reply {
    return this.faultIn(query) ?? consentPage(query.get('scope') ?? '');
  }

  decide(query: URLSearchParams, agreed: boolean): Reply {
    const fault = this.faultIn(query);
    if (fault) return fault;
    const redirectUri = query.get('redirect_uri') ?? '';
    const code = newToken('code');
    const answer = new URLSearchParams(agreed ? { code } : { error: 'access_denied' });
    answer.set('state', query.get('state') ?? '');
    if (agreed) {
      this.codes.set(code, {
        clientId: query.get('client_id') ?? '',
        scopes: (query.get('scope') ?? '').split(' '),
        consentedAt: this.now(),
        challenge: query.get('code_challenge') ?? '',
        redirectUri,
      });
    }
    return redirect(`${redirectUri}?${answer}`);
  }

  token(form: URLSearchParams): Reply {
    if (form.has('client_secret') || !this.clientIds.includes(form.get('client_id') ?? '')) {
      return oauthError('invalid_client', 'Invalid client');
    }
    if (form.get('grant_type') === 'authorization_code') return this.redeem(form);
    if (form.get('grant_type') === 'refresh_token') return this.refresh(form);
    return oauthError('unsupported_grant_type', 'grant_type is not supported');
  }

  /** Null when the header holds a live token with this scope. */
  refusalOf(authorization: string | undefined, scope: string | null): Reply | null {
    const grant = this.accessTokens.get(authorization?.replace(/^Bearer /, '') ?? '');
    if (!grant) return apiError(401, 'Invalid access token');
    if (grant.expiresAt <= this.now()) return FAILURES.tokenExpired;
    return scope && !grant.scopes.includes(scope)
      ? apiError(403, 'Insufficient client scope')
      : null;
  }

  private faultIn(query: URLSearchParams): Reply | null {
    const checks = {
      'Invalid client': this.clientIds.includes(query.get('client_id') ?? ''),
      'Invalid redirect URI': this.isRegistered(query.get('redirect_uri') ?? ''),
      'response_type must be code': query.get('response_type') === 'code',
      'code_challenge_method must be S256': query.get('code_challenge_method') === 'S256',
      'Invalid code_challenge': /^[\w-]{43}$/.test(query.get('code_challenge') ?? ''),
      'state is required': Boolean(query.get('state')),
    };
    const failed = Object.entries(checks).find(([, passes]) => !passes);
    return failed ? text(failed[0], 400) : null;
  }

  /** An exact match, except that a loopback address may have any port. */
  private isRegistered(uri: string): boolean {
    const anyPort = (address: string) => address.replace(/^(http:\/\/127\.0\.0\.1):\d+\//, '$1:/');
    return this.redirectUris.some((registered) => anyPort(registered) === anyPort(uri));
  }

  private redeem(form: URLSearchParams): Reply {
    const code = form.get('code') ?? '';
    const grant = this.codes.get(code);
    this.codes.delete(code);
    if (grant?.clientId !== form.get('client_id')) {
      return oauthError('invalid_grant', 'Invalid authorization code');
    }
    if (grant.redirectUri !== form.get('redirect_uri')) {
      return oauthError('invalid_grant', 'Invalid redirect URI');
    }
    const verifier = form.get('code_verifier') ?? '';
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    if (!/^[\w.~-]{43,128}$/.test(verifier) || challenge !== grant.challenge) {
      return oauthError('invalid_grant', 'code_verifier was incorrect');
    }
    return this.issue(grant, true);
  }

  private refresh(form: URLSearchParams): Reply {
    const refreshToken = form.get('refresh_token') ?? '';
    const grant = this.refreshTokens.get(refreshToken);
    if (grant?.clientId !== form.get('client_id')) return FAILURES.refreshRevoked;
    if (this.now() - grant.consentedAt >= CONSENT_LASTS_MS) return FAILURES.refreshExpired;
    if (this.rotatesRefreshTokens) this.refreshTokens.delete(refreshToken);
    return this.issue(grant, this.rotatesRefreshTokens);
  }

  private issue(grant: Grant, withRefreshToken: boolean): Reply {
    const accessToken = newToken('access');
    const refreshToken = withRefreshToken ? newToken('refresh') : undefined;
    this.accessTokens.set(accessToken, { ...grant, expiresAt: this.now() + HOUR_MS });
    if (refreshToken) this.refreshTokens.set(refreshToken, grant);
    return json({
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: HOUR_MS / 1000,
      refresh_token: refreshToken,
      scope: grant.scopes.join(' '),
    });
  }
}
