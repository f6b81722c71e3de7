import type { Clock } from '../../clock';
import { Emitter } from '../../emitter';
import type { Track } from '../../library/track';
import type { Lifecycle } from '../../lifecycle';
import type { Notices } from '../../notices';
import type { AudioOutput, OutputEvent, OutputItem, OutputStart } from '../../playback/audioOutput';
import type { WebApi } from '../api/webApi';
import { problemOf, type SpotifyProblem } from '../problem';
import { Complaints } from './complaints';
import type { DeviceChooser, WhenUnsure } from './deviceChooser';
import { Follower, type FollowerEvent } from './follower';
import { RemoteControl } from './remoteControl';
import { SLACK_MS, type Started } from './verdict';

interface SpotifyOutputDeps {
  api: WebApi;
  devices: DeviceChooser;
  clock: Clock;
  lifecycle: Lifecycle;
  notices: Notices;
}

interface Loaded extends OutputItem {
  /** Where to start. Once it has, the follower knows better. */
  positionMs: number;
  starting: AbortController | null;
  follower: Follower | null;
  /** What the queue was last told. */
  playing: boolean;
}

/** Plays the queue's streaming tracks by remote control of Spotify's own app. */
export class SpotifyOutput implements AudioOutput {
  private readonly events = new Emitter<OutputEvent>();
  private readonly remote: RemoteControl;
  private readonly complaints: Complaints;
  private loaded: Loaded | null = null;
  /** What `isSounding` found, until it is loaded. */
  private found: { track: Track; started: Started } | null = null;

  readonly subscribe = this.events.subscribe;

  constructor(private readonly deps: SpotifyOutputDeps) {
    this.remote = new RemoteControl(deps.api, deps.devices, deps.clock, () =>
      this.loaded?.follower?.readSoon(),
    );
    this.complaints = new Complaints(deps.notices);
  }

  async isSounding(track: Track) {
    const started = await this.remote.findPlaying(track);
    if (started && !this.loaded) this.found = { track, started };
    return started !== null;
  }

  async load(item: OutputItem, start: OutputStart) {
    const { found } = this;
    this.unload();
    const { positionMs, play, chosen = false } = start;
    this.loaded = { ...item, positionMs, starting: null, follower: null, playing: false };
    if (play && found?.track === item.track) this.followFrom(this.loaded, found.started);
    else if (play) this.start(this.loaded, chosen);
    else await this.command(this.remote.pause());
  }

  /** Names the track again, since a bare resume would play whatever Spotify had on last. */
  async play() {
    const { loaded } = this;
    if (loaded && !loaded.starting && !loaded.playing) this.start(loaded, true);
  }

  async pause() {
    const { loaded } = this;
    if (!loaded) return;
    loaded.starting?.abort();
    loaded.starting = null;
    loaded.follower?.expect({ playing: false });
    loaded.playing = false;
    this.events.emit({ type: 'playingChanged', playing: false });
    await this.command(this.remote.pause());
  }

  async seek(positionMs: number) {
    const { loaded } = this;
    if (!loaded) return;
    loaded.positionMs = withinTrack(loaded, positionMs);
    loaded.follower?.expect({ positionMs: loaded.positionMs });
    this.reportProgress(loaded);
    // Past its end, Spotify may be on another track by now.
    const isOver = loaded.playing && (this.remote.remainingMs ?? Infinity) <= 0;
    if (loaded.starting || isOver) this.start(loaded, true);
    else if (loaded.playing) await this.command(this.sendSeek(loaded));
  }

  async stop() {
    this.unload();
    await this.command(this.remote.stop());
  }

  /** Falls silent and tells the queue, before the account is disconnected. */
  async release(): Promise<void> {
    const wasLoaded = this.loaded !== null;
    const stopped = this.stop();
    if (wasLoaded) this.events.emit({ type: 'released' });
    await stopped;
  }

  /** Asks which device should play, and carries on there. */
  async changeDevice(): Promise<void> {
    try {
      const changed = await this.deps.devices.chooseAgain();
      if (changed && this.loaded?.playing) this.start(this.loaded, true);
    } catch (error) {
      this.deps.notices.post({ kind: 'spotifyCommandFailed', problem: problemOf(error) });
    }
  }

  private start(loaded: Loaded, chosen: boolean) {
    if (chosen) this.complaints.startAfresh();
    loaded.positionMs = withinTrack(loaded, positionOf(loaded));
    halt(loaded);
    loaded.starting = new AbortController();
    const { track, positionMs, starting } = loaded;
    const { signal } = starting;

    this.remote.start({ track, positionMs, signal, whenUnsure: this.whenUnsure(chosen) }).then(
      (started) => started && !signal.aborted && this.followFrom(loaded, started),
      (error: unknown) => signal.aborted || this.fail(loaded, problemOf(error)),
    );
  }

  /** After a failure our clock goes back, or the track's end would look like a takeover. */
  private async sendSeek({ follower, positionMs }: Loaded) {
    try {
      await this.remote.seek(positionMs);
    } catch (error) {
      const { remainingMs } = this.remote;
      if (follower && follower === this.loaded?.follower && remainingMs !== null) {
        follower.expect({ positionMs: follower.durationMs - remainingMs });
      }
      throw error;
    }
  }

  private followFrom(loaded: Loaded, started: Started) {
    this.complaints.startAfresh();
    loaded.starting = null;
    loaded.follower = new Follower(this.deps, started, (event) => this.follow(loaded, event));
    this.reportPlaying(loaded, true);
  }

  private whenUnsure(chosen: boolean): WhenUnsure {
    if (chosen) return 'ask';
    return this.complaints.wasTold({ kind: 'noDevice' }) ? 'fail' : 'askBriefly';
  }

  private follow(loaded: Loaded, event: FollowerEvent) {
    if (event.type === 'ticked') return this.reportProgress(loaded);
    if (event.type === 'lostTouch') return this.fail(loaded, event.problem);

    this.remote.observe(event.state);
    switch (event.verdict) {
      case 'playing':
      case 'paused':
        return this.reportPlaying(loaded, event.verdict === 'playing');
      case 'finished':
        this.rewind(loaded);
        return this.events.emit({ type: 'ended', entryId: loaded.entryId });
      case 'takenOver':
        this.unload();
        this.remote.letGo();
        return this.events.emit({ type: 'released' });
    }
  }

  private fail(loaded: Loaded, problem: SpotifyProblem) {
    const failure = this.complaints.couldNotPlay(loaded.track, problem);
    this.rewind(loaded, loaded.positionMs);
    this.events.emit({ type: 'failed', entryId: loaded.entryId, failure });
  }

  /** Cuts off autoplay, or the track before one that failed, whatever the queue does next. */
  private rewind(loaded: Loaded, positionMs = 0) {
    halt(loaded);
    loaded.positionMs = positionMs;
    loaded.playing = false;
    void this.command(this.remote.pause());
  }

  private unload() {
    if (this.loaded) halt(this.loaded);
    this.loaded = null;
    this.found = null;
  }

  /** A command that fails leaves the track loaded, and a fresh reading shows how things stand. */
  private async command(sent: Promise<void>) {
    try {
      await sent;
    } catch (error) {
      this.complaints.commandFailed(problemOf(error));
      this.loaded?.follower?.readSoon();
    }
  }

  private reportPlaying(loaded: Loaded, playing: boolean) {
    const changed = playing !== loaded.playing;
    loaded.playing = playing;
    if (changed) this.events.emit({ type: 'playingChanged', playing });
    this.reportProgress(loaded);
  }

  private reportProgress(loaded: Loaded) {
    this.events.emit({
      type: 'progressed',
      entryId: loaded.entryId,
      positionMs: positionOf(loaded),
      durationMs: durationOf(loaded),
    });
  }
}

const positionOf = (loaded: Loaded) => loaded.follower?.positionMs ?? loaded.positionMs;
const durationOf = (loaded: Loaded) => loaded.follower?.durationMs ?? loaded.track.durationMs;

/** Sent to the very end, Spotify would skip to a track of its own. */
function withinTrack(loaded: Loaded, positionMs: number): number {
  return Math.max(0, Math.min(positionMs, (durationOf(loaded) ?? Infinity) - SLACK_MS));
}

function halt(loaded: Loaded) {
  loaded.starting?.abort();
  loaded.follower?.stop();
  loaded.starting = null;
  loaded.follower = null;
}
