import type * as z from 'zod/mini';
import type { Credentials } from '../account/credentials';
import type { SpotifyAddresses } from '../spotifyPlatform';
import type { StreamingTrack } from '../streamingTracks';
import type { Http, HttpRequest } from './http';
import { devicesReply, playerReply, readReply, searchReply, type trackReply } from './replies';

/** Spotify refuses a larger page, and an offset past the last. */
const PAGE_SIZE = 10;
const LAST_OFFSET = 1000;

export interface SearchPage {
  results: StreamingTrack[];
  /** Null after the last page. */
  nextOffset: number | null;
}

export interface Device {
  id: string;
  name: string;
  /** In Spotify's words: Smartphone, Computer, Speaker and so on. */
  type: string;
}

export interface PlayerState {
  deviceId: string | null;
  playing: boolean;
  positionMs: number;
  repeats: boolean;
  /** Null during an advertisement or a podcast, and after some endings. */
  item: { uri: string; title: string; durationMs: number } | null;
}

type Query = Record<string, string>;

/** The calls made in the listener's name. */
export class WebApi {
  constructor(
    private readonly http: Http,
    private readonly credentials: Credentials,
    private readonly addresses: SpotifyAddresses,
  ) {}

  async searchTracks(text: string, offset: number, signal?: AbortSignal): Promise<SearchPage> {
    const query = { q: text, type: 'track', limit: `${PAGE_SIZE}`, offset: `${offset}` };
    const reply = await this.call('/search', query, { bucket: 'search', method: 'GET', signal });
    const { items, next } = readReply(searchReply, reply).tracks;
    const nextOffset = offset + PAGE_SIZE;
    return {
      results: items.flatMap((item) =>
        item && item.is_playable !== false ? toStreamingTrack(item) : [],
      ),
      nextOffset: next && nextOffset < LAST_OFFSET ? nextOffset : null,
    };
  }

  /** Only those that take commands. */
  async devices(signal?: AbortSignal): Promise<Device[]> {
    const { devices } = readReply(devicesReply, await this.read('/devices', signal));
    return devices.flatMap(({ id, name, type, is_restricted }) =>
      id && !is_restricted ? { id, name, type } : [],
    );
  }

  /** Null while Spotify is idle on every device. */
  async playerState(signal?: AbortSignal): Promise<PlayerState | null> {
    const text = await this.read('', signal);
    if (text === '') return null;
    const { device, is_playing, progress_ms, repeat_state, item } = readReply(playerReply, text);
    return {
      deviceId: device.id,
      playing: is_playing,
      positionMs: progress_ms ?? 0,
      repeats: repeat_state !== 'off',
      item: item ? { uri: item.uri, title: item.name, durationMs: item.duration_ms } : null,
    };
  }

  /** One track at a time: the queue is ours, and Spotify fails on a list with a repeated track. */
  play(deviceId: string, uri: string, positionMs: number) {
    const body = JSON.stringify({ uris: [uri], position_ms: Math.round(positionMs) });
    return this.command('/play', { device_id: deviceId }, body);
  }

  pause(deviceId: string) {
    return this.command('/pause', { device_id: deviceId });
  }

  seek(deviceId: string, positionMs: number) {
    return this.command('/seek', { device_id: deviceId, position_ms: `${Math.round(positionMs)}` });
  }

  turnRepeatOff(deviceId: string) {
    return this.command('/repeat', { device_id: deviceId, state: 'off' });
  }

  private read(path: string, signal?: AbortSignal) {
    return this.call(`/me/player${path}`, null, { bucket: 'player', method: 'GET', signal });
  }

  /** The reply goes unread, because a success may carry any text at all. */
  private async command(path: string, query: Query, body?: string): Promise<void> {
    await this.call(`/me/player${path}`, query, { bucket: 'player', method: 'PUT', body });
  }

  private call(path: string, query: Query | null, request: Omit<HttpRequest, 'url' | 'headers'>) {
    const url = `${this.addresses.api}/v1${path}${query ? `?${new URLSearchParams(query)}` : ''}`;
    return this.credentials.authorised((accessToken) =>
      this.http.send({
        ...request,
        url,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          ...(request.body && { 'Content-Type': 'application/json' }),
        },
      }),
    );
  }
}

function toStreamingTrack(item: z.infer<typeof trackReply>): StreamingTrack {
  return {
    uri: item.uri,
    title: item.name,
    artist: item.artists.map(({ name }) => name).join(', '),
    album: item.album.name,
    durationMs: item.duration_ms,
    // Widest first, and the Player shows it at full width.
    artwork: item.album.images?.[0]?.url ?? null,
    link: item.external_urls?.spotify ?? null,
  };
}
