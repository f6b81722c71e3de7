import { createStore } from 'zustand/vanilla';
import type { Database } from '../../db/database';
import type { Settings } from '../../settings';
import type { AccountsApi } from '../api/accountsApi';
import type { RateLimits } from '../api/rateLimits';
import { problemOf, type SpotifyProblem } from '../problem';
import type { Consent, SpotifyPlatform } from '../spotifyPlatform';
import type { Credentials } from './credentials';

const SCOPES = ['user-read-private', 'user-modify-playback-state', 'user-read-playback-state'];

export const isClientId = (text: string) => /^[0-9a-f]{32}$/i.test(text);

export type SignInProblem =
  | SpotifyProblem
  | { kind: 'noClientId' }
  | { kind: 'popupBlocked' }
  | { kind: 'consentFailed'; reason: string };

export interface AccountState {
  /** `reconnect`: the listener never disconnected, but the tokens are gone. */
  status: 'none' | 'connecting' | 'connected' | 'reconnect';
  displayName: string | null;
  /** Why the last attempt to connect failed. */
  problem: SignInProblem | null;
}

interface AccountDeps {
  db: Database;
  settings: Settings;
  platform: SpotifyPlatform;
  accounts: AccountsApi;
  credentials: Credentials;
  limits: RateLimits;
}

export class Account {
  readonly store = createStore<AccountState>(() => ({
    status: 'none',
    displayName: null,
    problem: null,
  }));

  constructor(private readonly deps: AccountDeps) {
    deps.credentials.onRejected(() => this.become('reconnect'));
  }

  get isConnected(): boolean {
    return this.store.getState().status === 'connected';
  }

  /** What the listener registers with their Client ID. */
  get redirectUri(): string {
    return this.deps.platform.consentPage.redirectUri;
  }

  get hasDefaultClientId(): boolean {
    return this.deps.platform.defaultClientId !== null;
  }

  /** Null goes back to the build's own. */
  async setClientId(clientId: string | null): Promise<void> {
    const { settings, limits } = this.deps;
    if (clientId === settings.values.spotifyClientId) return;
    await settings.update({ spotifyClientId: clientId });
    await limits.clear();
  }

  /** From Connect until Disconnect, whether or not the tokens still work. */
  async isLinked(): Promise<boolean> {
    return (await this.deps.db.first('SELECT 1 FROM spotify_linked')) !== null;
  }

  /** Reads what is stored. It sends nothing. */
  async restore(): Promise<void> {
    const { credentials } = this.deps;
    if (await this.isLinked()) {
      const link = await credentials.current();
      this.become(link ? 'connected' : 'reconnect', link?.displayName);
    } else {
      // The iOS keychain outlives an uninstall.
      await credentials.erase();
    }
  }

  /** A failure is left in the store. */
  async connect(): Promise<void> {
    const before = this.store.getState();
    if (before.status === 'connecting') return;
    this.store.setState({ status: 'connecting', problem: null });
    const problem = await this.signIn().catch(problemOf);
    if (!this.isConnected) this.store.setState({ ...before, problem });
  }

  async unlink(): Promise<void> {
    await this.deps.credentials.erase();
    await this.deps.db.write([], (tx) => tx.run('DELETE FROM spotify_linked'));
    this.become('none');
  }

  private async signIn(): Promise<SignInProblem | null> {
    const { db, settings, platform, accounts, credentials } = this.deps;
    const clientId = settings.values.spotifyClientId ?? platform.defaultClientId;
    if (!clientId) return { kind: 'noClientId' };

    const url = `${platform.addresses.accounts}/authorize`;
    const consent = await platform.consentPage.show({ url, clientId, scopes: SCOPES });
    if (consent.type !== 'granted') return problemWith(consent);

    const grant = await accounts.redeem({ ...consent, clientId, redirectUri: this.redirectUri });
    const displayName = await accounts.displayName(grant);
    await credentials.keep({ ...grant, displayName });
    await db.write([], (tx) => tx.run('INSERT OR IGNORE INTO spotify_linked VALUES (1)'));
    this.become('connected', displayName);
    return null;
  }

  private become(status: AccountState['status'], displayName: string | null = null) {
    this.store.setState({ status, displayName, problem: null });
  }
}

function problemWith(consent: Exclude<Consent, { type: 'granted' }>): SignInProblem | null {
  switch (consent.type) {
    case 'cancelled':
      return null;
    case 'popupBlocked':
      return { kind: 'popupBlocked' };
    case 'failed':
      return { kind: 'consentFailed', reason: consent.reason };
  }
}
