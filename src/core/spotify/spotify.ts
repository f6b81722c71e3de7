import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Track } from '../library/track';
import type { Lifecycle } from '../lifecycle';
import type { Notices } from '../notices';
import type { Settings } from '../settings';
import { Account } from './account/account';
import { Credentials } from './account/credentials';
import { AccountsApi } from './api/accountsApi';
import { Http } from './api/http';
import { RateLimits } from './api/rateLimits';
import { WebApi, type SearchPage } from './api/webApi';
import { DeviceChooser } from './remote/deviceChooser';
import { SpotifyOutput } from './remote/spotifyOutput';
import type { SpotifyPlatform } from './spotifyPlatform';
import { forgetStreamingTracks, storeStreamingTrack, type StreamingTrack } from './streamingTracks';

/** Spotify's terms forbid keeping its titles and covers for ever. */
const KEEP_UNSAVED_TRACKS_MS = 30 * 24 * 3_600_000;

export interface SpotifyDeps {
  db: Database;
  clock: Clock;
  lifecycle: Lifecycle;
  notices: Notices;
  settings: Settings;
  history: { clearStreaming(): Promise<void> };
  platform: SpotifyPlatform;
}

export class Spotify {
  readonly account: Account;
  readonly devices: DeviceChooser;
  readonly output: SpotifyOutput;
  private readonly api: WebApi;

  constructor(private readonly deps: SpotifyDeps) {
    const { db, clock, platform } = deps;
    const limits = new RateLimits(db);
    const http = new Http(clock, limits);
    const accounts = new AccountsApi(http, clock, platform.addresses);
    const credentials = new Credentials(platform.secrets, accounts, clock);
    const api = new WebApi(http, credentials, platform.addresses);

    this.api = api;
    this.account = new Account({ ...deps, accounts, credentials, limits });
    this.devices = new DeviceChooser({ ...deps, api, thisPhone: platform.thisPhone });
    this.output = new SpotifyOutput({ ...deps, api, devices: this.devices });
  }

  /** Opens Spotify's own player. */
  get appAddress(): string {
    return this.deps.platform.addresses.app;
  }

  /** At launch. It sends nothing. */
  async start(): Promise<void> {
    const { db, clock } = this.deps;
    await this.account.restore();
    await db.write([], (tx) => forgetStreamingTracks(tx, clock.now() - KEEP_UNSAVED_TRACKS_MS));
  }

  /** Ten results from `offset` on. Rejects with a `SpotifyError`. */
  searchTracks(text: string, offset = 0, signal?: AbortSignal): Promise<SearchPage> {
    return this.api.searchTracks(text, offset, signal);
  }

  /** Stores results as tracks, so that they can be queued or saved. */
  keep(results: readonly StreamingTrack[]): Promise<Track[]> {
    const { db, clock } = this.deps;
    return db.write([], async (tx) => {
      const tracks = [];
      for (const result of results) tracks.push(await storeStreamingTrack(tx, result, clock.now()));
      return tracks;
    });
  }

  /** Deletes the tokens and what was heard on Spotify. Favorites and playlist entries stay. */
  async disconnect(): Promise<void> {
    const { db, clock, history } = this.deps;
    await this.output.release();
    this.devices.forget();
    await history.clearStreaming();
    await db.write(['library'], (tx) => forgetStreamingTracks(tx, clock.now()));
    await this.account.unlink();
  }
}
