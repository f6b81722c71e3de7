import type { Catalogue } from './catalogue';
import type { Device, Player } from './player';
import { apiError, FAILURES, json, text, type Reply } from './replies';

type Command = (device: Device, query: URLSearchParams, body: string) => Reply | undefined;

/** The endpoints under `/v1/me/player`. */
export class PlayerApi {
  premium = true;
  /** What a successful command answers. Spotify gives either 204 or a meaningless text. */
  accepted: Reply = text('q7Lw0aXb3Rk');

  constructor(
    private readonly player: Player,
    private readonly catalogue: Catalogue,
  ) {}

  state(): Reply {
    const { device, song, playing, positionMs, changedAt } = this.player.state();
    if (!device) return { status: 204 };
    return json({
      device: this.describe(device),
      is_playing: playing,
      progress_ms: song ? positionMs : null,
      item: song && this.catalogue.describe(song),
      context: null,
      repeat_state: this.player.repeat,
      shuffle_state: false,
      timestamp: changedAt,
      currently_playing_type: song ? 'track' : playing ? 'ad' : 'unknown',
      actions: { disallows: playing ? { resuming: true } : { pausing: true } },
    });
  }

  devices(): Reply {
    this.player.state();
    return json({ devices: this.player.devices.map((device) => this.describe(device)) });
  }

  transfer(body: string): Reply {
    const { device_ids: ids, play } = JSON.parse(body) as { device_ids: string[]; play?: boolean };
    if (ids.length !== 1) return apiError(400, 'Only one device is supported');
    return this.on(ids[0], (device) => {
      this.player.transferTo(device);
      if (play) this.player.setPlaying(true);
    });
  }

  command(name: keyof PlayerApi['commands'], query: URLSearchParams, body: string): Reply {
    return this.on(query.get('device_id'), (device) => this.commands[name](device, query, body));
  }

  readonly commands = {
    play: (device, _query, body) => {
      if (body === '') return this.setPlaying(true);
      const request = JSON.parse(body) as { uris: string[]; position_ms?: number };
      const { uris, position_ms: positionMs = 0 } = request;
      if (new Set(uris).size < uris.length) return apiError(400, 'Duplicate uris');
      if (!Number.isInteger(positionMs)) return apiError(400, 'position_ms must be an integer');
      const song = this.catalogue.byUri(uris[0] ?? '');
      if (!song) return apiError(400, 'Invalid track uri');
      if (song.flaw === 'unplayable') return FAILURES.restrictionViolated;
      this.player.requestPlay(song, device, positionMs);
    },
    pause: () => this.setPlaying(false),
    seek: (_device, query) => {
      const positionMs = query.get('position_ms') ?? '';
      if (!/^\d+$/.test(positionMs)) return apiError(400, 'position_ms must be an integer');
      this.player.seek(Number(positionMs));
    },
    volume: (device, query) => {
      const percent = Number(query.get('volume_percent'));
      if (device.type === 'Smartphone') return FAILURES.volumeDisallowed;
      if (!(percent >= 0 && percent <= 100)) return apiError(400, 'Invalid volume_percent');
      this.player.volumePercent = percent;
    },
    repeat: (_device, query) => {
      const state = query.get('state') ?? '';
      if (!['off', 'track', 'context'].includes(state)) return apiError(400, 'Invalid state');
      this.player.repeat = state;
    },
  } satisfies Record<string, Command>;

  private on(deviceId: string | null | undefined, act: (device: Device) => Reply | undefined) {
    if (!this.premium) return FAILURES.premiumRequired;
    const active = this.player.state().device;
    const device = deviceId ? this.player.devices.find(({ id }) => id === deviceId) : active;
    if (!device) return deviceId ? FAILURES.deviceNotFound : FAILURES.noActiveDevice;
    if (device.restricted) return FAILURES.restrictionViolated;
    return act(device) ?? this.accepted;
  }

  private setPlaying(playing: boolean): Reply | undefined {
    if (this.player.state().playing === playing) return FAILURES.restrictionViolated;
    this.player.setPlaying(playing);
  }

  private describe(device: Device) {
    return {
      id: device.id,
      name: device.name,
      type: device.type,
      is_active: device === this.player.state().device,
      is_private_session: false,
      is_restricted: device.restricted ?? false,
      supports_volume: device.type !== 'Smartphone',
      volume_percent: this.player.volumePercent,
    };
  }
}
