import type { Clock } from '../../clock';
import { SpotifyError } from '../problem';
import type { SpotifyAddresses } from '../spotifyPlatform';
import type { Http } from './http';
import { profileReply, readReply, tokenReply } from './replies';

export interface Grant {
  /** A refresh token works only with the Client ID that it was issued to. */
  clientId: string;
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

/** The calls that make and renew a grant. None of them carries a client secret. */
export class AccountsApi {
  constructor(
    private readonly http: Http,
    private readonly clock: Clock,
    private readonly addresses: SpotifyAddresses,
  ) {}

  redeem(consent: { clientId: string; code: string; codeVerifier: string; redirectUri: string }) {
    return this.requestGrant(consent.clientId, {
      grant_type: 'authorization_code',
      code: consent.code,
      code_verifier: consent.codeVerifier,
      redirect_uri: consent.redirectUri,
    });
  }

  refresh({ clientId, refreshToken }: Grant) {
    return this.requestGrant(clientId, {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
  }

  /** Anyone can sign in. Whether the Client ID admits them shows only here. */
  async displayName({ accessToken }: Grant): Promise<string | null> {
    const text = await this.http.send({
      bucket: 'profile',
      method: 'GET',
      url: `${this.addresses.api}/v1/me`,
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    return readReply(profileReply, text).display_name ?? null;
  }

  private async requestGrant(clientId: string, form: Record<string, string>): Promise<Grant> {
    const text = await this.http.send({
      bucket: 'accounts',
      method: 'POST',
      url: `${this.addresses.accounts}/api/token`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...form, client_id: clientId }).toString(),
    });
    const reply = readReply(tokenReply, text);
    // A refresh may come without a new refresh token, and then the old one lives on.
    const refreshToken = reply.refresh_token || form.refresh_token;
    if (!refreshToken) throw new SpotifyError({ kind: 'unavailable' });
    return {
      clientId,
      accessToken: reply.access_token,
      refreshToken,
      expiresAt: this.clock.now() + reply.expires_in * 1000,
    };
  }
}
