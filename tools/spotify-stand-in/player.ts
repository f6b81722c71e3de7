import { song, type Song } from './catalogue';

export interface Device {
  id: string | null;
  name: string;
  type: string;
  /** It takes no commands. */
  restricted?: boolean;
  /** Still listed, and accepts a play that never starts. */
  switchedOff?: boolean;
}

/** What Spotify shows once a track has run out. */
export const ENDINGS = [
  'stoppedAtZero',
  'stoppedAtEnd',
  'stoppedShortOfEnd',
  'stuckPlaying',
  'autoplay',
  'nullItem',
  'deviceGone',
] as const;

const AUTOPLAY_SONG = song('Chosen by Autoplay', { durationMs: 36_000_000 });

/** Spotify's app on the listener's devices. It moves on whenever it is looked at. */
export class Player {
  devices: Device[] = [{ id: 'phone-1', name: 'Demo phone', type: 'Smartphone' }];
  ending: (typeof ENDINGS)[number] = 'autoplay';
  repeat = 'off';
  volumePercent = 100;
  /** An accepted play takes this long to happen, and other commands overtake it. */
  startLagMs = 400;
  /** This many of the next plays are accepted and never start. */
  playsToIgnore = 0;
  /** Plays each song under another id. */
  relinks = false;

  private activeId: string | null = null;
  private current: Song | null = null;
  private anchor = { positionMs: 0, at: 0, playing: false };
  private stuck = false;
  private pending: { song: Song; device: Device; positionMs: number; at: number } | null = null;

  constructor(private readonly now: () => number) {}

  state() {
    this.catchUp();
    const positionMs = this.positionAt(this.now());
    return {
      device: this.devices.find(({ id }) => id !== null && id === this.activeId) ?? null,
      song: this.current,
      playing: this.anchor.playing,
      positionMs,
      changedAt: this.anchor.at,
    };
  }

  /** The title that can be heard. */
  sounding(): string | null {
    const { device, song: playingSong, playing } = this.state();
    return device && playing && !this.stuck ? (playingSong?.title ?? null) : null;
  }

  requestPlay(wanted: Song, device: Device, positionMs: number): void {
    this.catchUp();
    if (this.playsToIgnore > 0) this.playsToIgnore--;
    else if (!device.switchedOff) {
      const played = this.relinks ? { ...wanted, id: `relinked${wanted.id.slice(8)}` } : wanted;
      this.pending = { song: played, device, positionMs, at: this.now() + this.startLagMs };
    }
  }

  /** The listener picks something in Spotify itself. */
  takeOver(picked: Song | null): void {
    this.catchUp();
    this.current = picked;
    this.set(0, true);
  }

  setPlaying(playing: boolean): void {
    this.set(this.state().positionMs, playing);
  }

  seek(positionMs: number): void {
    const { song: playingSong, playing } = this.state();
    if (playingSong && positionMs >= playingSong.durationMs) this.takeOver(AUTOPLAY_SONG);
    else this.set(positionMs, playing);
  }

  transferTo(device: Device): void {
    this.catchUp();
    this.activeId = device.id;
  }

  private set(positionMs: number, playing: boolean, at = this.now()) {
    this.anchor = { positionMs, playing, at };
    this.stuck = false;
  }

  private positionAt(time: number) {
    const { positionMs, at, playing } = this.anchor;
    return playing && !this.stuck ? positionMs + time - at : positionMs;
  }

  private catchUp() {
    const { pending } = this;
    if (pending && pending.at <= this.now()) {
      this.pending = null;
      this.current = pending.song;
      this.activeId = pending.device.id;
      this.set(pending.positionMs, true, pending.at);
    }
    while (this.current && this.positionAt(this.now()) > this.current.durationMs) {
      this.finish(this.current);
    }
  }

  private finish({ durationMs }: Song) {
    const at = this.anchor.at + durationMs - this.anchor.positionMs;
    if (this.repeat !== 'off') return this.set(0, true, at);
    switch (this.ending) {
      case 'stoppedAtZero':
        return this.set(0, false, at);
      case 'stoppedAtEnd':
        return this.set(durationMs, false, at);
      case 'stoppedShortOfEnd':
        return this.set(durationMs - 900, false, at);
      case 'stuckPlaying':
        this.set(durationMs, true, at);
        this.stuck = true;
        return;
      case 'autoplay':
        this.current = AUTOPLAY_SONG;
        return this.set(0, true, at);
      case 'nullItem':
        this.current = null;
        return this.set(0, false, at);
      case 'deviceGone':
        this.devices = this.devices.filter(({ id }) => id !== this.activeId);
        return this.set(0, false, at);
    }
  }
}
