import { wait, type Clock } from '../../clock';
import type { Track } from '../../library/track';
import type { PlayerState, WebApi } from '../api/webApi';
import { problemOf, refusalOf, SpotifyError } from '../problem';
import { waitUnlessAborted } from '../waitUnlessAborted';
import type { DeviceChooser, WhenUnsure } from './deviceChooser';
import { OwedPause } from './owedPause';
import { isPlaying, showsStart, type Started } from './verdict';

/** The state can show the old track for some seconds after a play command. */
const CONFIRM_WITHIN_MS = 5000;
const FIRST_LOOK_MS = 600;
const RETRY_AFTER_MS = 1000;

type TimedTrack = Pick<Track, 'uri' | 'durationMs'>;

export interface StartRequest {
  track: Track;
  positionMs: number;
  whenUnsure: WhenUnsure;
  signal: AbortSignal;
}

/** Sends Spotify one command at a time, since it does not promise to obey them in order. */
export class RemoteControl {
  /** The device that we last set playing, until we let go of it. */
  private deviceId: string | null = null;
  private audible = false;
  /** Accepted but not yet seen playing, so a pause sent now could be obeyed first. */
  private pending: (StartRequest & { sentAt: number }) | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private lastTrack: (TimedTrack & { endsAt: number }) | null = null;
  private readonly owedPause: OwedPause;

  constructor(
    private readonly api: WebApi,
    private readonly devices: DeviceChooser,
    private readonly clock: Clock,
    onPausedLate: () => void,
  ) {
    const onPaused = () => {
      this.audible = false;
      onPausedLate();
    };
    this.owedPause = new OwedPause({ api, clock, onPaused, inTurn: (task) => this.inTurn(task) });
  }

  /** Of the playing track, going by what Spotify last showed or accepted. */
  get remainingMs(): number | null {
    return this.audible && this.lastTrack ? this.lastTrack.endsAt - this.clock.now() : null;
  }

  /** Takes charge of the track if Spotify is playing it already. */
  findPlaying(track: Track): Promise<Started | null> {
    return this.inTurn(async () => {
      const state = await this.api.playerState().catch(() => null);
      if (!isPlaying(state, track)) return null;
      this.observe(state);
      return state;
    });
  }

  /** Resolves once the track is seen playing, or with null when the signal has aborted. */
  start(request: StartRequest): Promise<Started | null> {
    return this.inTurn(async () => {
      const started = (await this.tryToStart(request)) ?? (await this.tryToStart(request));
      if (request.signal.aborted) return null;
      if (!started) {
        this.devices.forget();
        throw new SpotifyError({ kind: 'didNotStart' });
      }
      // Repeating is the queue's business. Should this fail, a track that starts over counts as ended.
      if (started.repeats && this.deviceId) {
        await this.api.turnRepeatOff(this.deviceId).catch(() => undefined);
      }
      return started;
    });
  }

  seek(positionMs: number): Promise<void> {
    return this.inTurn(async () => {
      if (!this.deviceId) return;
      await this.api.seek(this.deviceId, positionMs);
      if (this.lastTrack) this.noteTrack(this.lastTrack, positionMs);
    });
  }

  /** Resolves once nothing that we started is sounding. */
  pause(): Promise<void> {
    return this.inTurn(async () => {
      await this.confirm();
      const { audible, deviceId, lastTrack } = this;
      if (!audible) return;
      await this.sendPause().catch((error: unknown) => {
        if (deviceId && lastTrack) this.owedPause.owe({ deviceId, ...lastTrack }, problemOf(error));
        throw error;
      });
    });
  }

  /** Pauses, and then leaves the device alone. */
  async stop(): Promise<void> {
    // Autoplay or a headset button may have set it going unseen. Nobody waits for that precaution.
    const seemsSilent = !this.audible;
    const paused = this.pause();
    void this.inTurn(async () => {
      if (seemsSilent) await this.sendPause(false).catch(() => undefined);
      this.letGo();
    });
    await paused;
  }

  /** Takes note of what a reading showed while our track was still on. */
  observe(state: PlayerState | null): void {
    this.audible = state?.playing ?? false;
    this.deviceId = state?.deviceId ?? this.deviceId;
    if (state?.item) this.noteTrack(state.item, state.positionMs);
  }

  /** What plays now is the listener's own, and not ours to pause. */
  letGo(): void {
    this.deviceId = null;
    this.audible = false;
  }

  private noteTrack({ uri, durationMs }: TimedTrack, positionMs: number) {
    const endsAt = this.clock.now() + (durationMs ?? Infinity) - positionMs;
    this.lastTrack = { uri, durationMs, endsAt };
  }

  private async tryToStart(request: StartRequest): Promise<Started | null> {
    if (request.signal.aborted) return null;
    try {
      await this.sendPlay(request);
    } catch (error) {
      if (refusalOf(error)?.status === 404) this.devices.forget();
      else if (problemOf(error).kind === 'unavailable') {
        await waitUnlessAborted(this.clock, RETRY_AFTER_MS, request.signal);
      } else throw error;
      await this.sendPlay(request);
    }
    return this.confirm(request.signal);
  }

  private async sendPlay(request: StartRequest) {
    const { id } = await this.devices.choose(request.whenUnsure, request.signal);
    if (request.signal.aborted) return;
    const expectSound = () => {
      this.deviceId = id;
      this.audible = true;
      this.owedPause.drop();
      this.noteTrack(request.track, request.positionMs);
    };
    try {
      await this.api.play(id, request.track.uri, request.positionMs);
    } catch (error) {
      // A command that timed out may still have been obeyed.
      if (problemOf(error).kind === 'unavailable') expectSound();
      throw error;
    }
    expectSound();
    this.pending = { ...request, sentAt: this.clock.now() };
  }

  private async confirm(signal?: AbortSignal): Promise<Started | null> {
    const { pending, clock } = this;
    if (!pending) return null;
    const elapsedMs = () => clock.now() - pending.sentAt;
    for (let delayMs = FIRST_LOOK_MS; elapsedMs() < CONFIRM_WITHIN_MS; delayMs *= 1.5) {
      await waitUnlessAborted(clock, delayMs, signal);
      const state = await this.api.playerState(signal).catch(() => null);
      if (signal?.aborted) return null;
      if (showsStart(state, pending, elapsedMs())) {
        this.pending = null;
        this.noteTrack(state.item, state.positionMs);
        return state;
      }
    }
    this.pending = null;
    return null;
  }

  private async sendPause(mayRetry = true): Promise<void> {
    if (!this.deviceId) return;
    try {
      await this.api.pause(this.deviceId);
    } catch (error) {
      // Spotify refuses to pause what is paused already, or on a device that has gone.
      const isSilent = refusalOf(error) && !(await this.api.playerState())?.playing;
      if (!isSilent) {
        if (!mayRetry || problemOf(error).kind !== 'unavailable') throw error;
        await wait(this.clock, RETRY_AFTER_MS);
        return this.sendPause(false);
      }
    }
    this.audible = false;
    this.owedPause.drop();
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(task);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
