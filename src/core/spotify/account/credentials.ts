import * as z from 'zod/mini';
import type { Clock } from '../../clock';
import { Emitter } from '../../emitter';
import type { AccountsApi, Grant } from '../api/accountsApi';
import { readJson } from '../api/replies';
import { refusalOf, SpotifyError } from '../problem';
import type { SecretStore } from '../spotifyPlatform';

const REFRESH_EARLY_MS = 60_000;

export interface Link extends Grant {
  displayName: string | null;
}

const storedLink = z.object({
  clientId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.number(),
  displayName: z.nullable(z.string()),
});

/** Keeps the tokens, and keeps them fresh. */
export class Credentials {
  private link: Link | null = null;
  /** A rotation has killed the stored refresh token, and its successor is not stored yet. */
  private unsaved = false;
  private loading: Promise<void> | null = null;
  private refreshing: Promise<void> | null = null;
  private readonly rejections = new Emitter<undefined>();

  /** Spotify has ended the grant, and the tokens are gone. */
  readonly onRejected = this.rejections.subscribe;

  constructor(
    private readonly secrets: SecretStore,
    private readonly accounts: AccountsApi,
    private readonly clock: Clock,
  ) {}

  async current(): Promise<Link | null> {
    this.loading ??= this.load();
    await this.loading;
    return this.link;
  }

  async keep(link: Link): Promise<void> {
    await this.secrets.write(JSON.stringify(link));
    this.replace(link);
  }

  async erase(): Promise<void> {
    this.replace(null);
    await this.secrets.erase();
  }

  /** Runs `request` with an access token, and once more with a new one if that is turned down. */
  async authorised<Result>(request: (accessToken: string) => Promise<Result>): Promise<Result> {
    const first = await this.usableLink();
    try {
      return await request(first.accessToken);
    } catch (error) {
      if (refusalOf(error)?.status !== 401) throw error;
    }
    const second = await this.usableLink(first);
    try {
      return await request(second.accessToken);
    } catch (error) {
      if (refusalOf(error)?.status !== 401) throw error;
      throw await this.reject(second);
    }
  }

  private async load() {
    try {
      this.link = readJson(storedLink, (await this.secrets.read()) ?? '');
    } catch (error) {
      this.loading = null;
      throw error;
    }
  }

  private replace(link: Link | null) {
    this.link = link;
    this.unsaved = false;
    this.loading = Promise.resolve();
  }

  private async usableLink(turnedDown?: Link): Promise<Link> {
    const link = await this.current();
    if (link && (link === turnedDown || link.expiresAt - this.clock.now() < REFRESH_EARLY_MS)) {
      // Each refresh can kill the refresh token, so a second one at the same time would be refused.
      this.refreshing ??= this.refresh(link).finally(() => (this.refreshing = null));
    }
    await this.refreshing;
    if (this.unsaved) await this.save();
    if (!this.link) throw new SpotifyError({ kind: 'notLinked' });
    return this.link;
  }

  private async refresh(link: Link) {
    const grant = await this.accounts.refresh(link).catch(async (error: unknown) => {
      throw refusalOf(error)?.code === 'invalid_grant' ? await this.reject(link) : error;
    });
    const wasReplacedMeanwhile = this.link !== link;
    if (wasReplacedMeanwhile) return;
    this.link = { ...link, ...grant };
    this.unsaved = true;
    await this.save();
  }

  private async save() {
    await this.secrets.write(JSON.stringify(this.link));
    this.unsaved = false;
  }

  private async reject(link: Link): Promise<SpotifyError> {
    if (this.link === link) {
      this.rejections.emit(undefined);
      await this.erase();
    }
    return new SpotifyError({ kind: 'notLinked' });
  }
}
