import type { StoreApi } from 'zustand/vanilla';
import type { Cancel, Clock } from '../clock';
import type { Subscribe, Unsubscribe } from '../emitter';
import type { Lifecycle } from '../lifecycle';
import type { Settings } from '../settings';
import type { SystemVolume } from '../voice/systemVolume';
import { DoublePressDetector, type VolumeSignal } from './doublePress';

export interface ServiceNotification {
  title: string;
  text: string;
}

/** What lets an app off screen use the microphone. It can start only while the app is on screen. */
export interface MicrophoneService {
  start(notification: ServiceNotification): void;
  stop(): void;
  isRunning(): boolean;
}

export interface VolumeKeys {
  onByDefault: boolean;
  /** Nothing is observed while nobody is subscribed. */
  subscribe: Subscribe<VolumeSignal>;
  /** Null where the shortcut works only on screen. */
  microphoneService: MicrophoneService | null;
}

interface Dependencies {
  /** Null in a browser. */
  keys: VolumeKeys | null;
  clock: Clock;
  lifecycle: Lifecycle;
  settings: Settings;
  playback: Pick<StoreApi<{ status: string }>, 'getState' | 'subscribe'>;
  notification: ServiceNotification;
  listen(): void;
  signalCannotListen(): void;
}

/** The system reports our own change a moment later. */
const OWN_CHANGE_MS = 700;
/** A paused drive can be resumed by voice for this long; then the service and its notice go. */
const PAUSED_GRACE_MS = 30 * 60_000;

/** Starts listening on a double press of Volume Up. */
export class VolumeShortcut {
  private readonly detector: DoublePressDetector;
  private stopWatching: Unsubscribe | null = null;
  private cancelGrace: Cancel | null = null;
  private playbackActive = false;
  private ownChangeUntil = 0;

  constructor(private readonly deps: Dependencies) {
    this.detector = new DoublePressDetector(deps.clock, () => this.trigger());
  }

  get available(): boolean {
    return this.deps.keys !== null;
  }

  get worksOnLockedPhone(): boolean {
    return Boolean(this.deps.keys?.microphoneService);
  }

  isOn(setting = this.deps.settings.values.volumeShortcut): boolean {
    return this.deps.keys !== null && (setting ?? this.deps.keys.onByDefault);
  }

  setLockedPhoneVoice(on: boolean): Promise<void> {
    return this.deps.settings.update({ lockedPhoneVoice: on });
  }

  start(): void {
    const { lifecycle, settings, playback } = this.deps;
    lifecycle.onVisibilityChange(() => this.update());
    settings.store.subscribe(() => this.update());
    playback.subscribe(({ status }, before) => {
      if (status !== before.status) this.followPlayback(status);
    });
    this.update();
  }

  /** The same volume, but a change made through it is never taken for a press. */
  unwatched(volume: SystemVolume): SystemVolume {
    return {
      read: () => volume.read(),
      setStep: (step) => {
        this.ownChangeUntil = this.deps.clock.now() + OWN_CHANGE_MS;
        return volume.setStep(step);
      },
    };
  }

  private followPlayback(status: string): void {
    this.cancelGrace?.();
    if (status === 'playing' || status === 'loading') this.playbackActive = true;
    else if (this.playbackActive) {
      this.cancelGrace = this.deps.clock.after(PAUSED_GRACE_MS, () => {
        this.playbackActive = false;
        this.update();
      });
    }
    this.update();
  }

  private update(): void {
    const { keys, lifecycle, settings } = this.deps;
    if (!keys) return;
    const visible = lifecycle.isVisible();
    const offScreenToo = this.isOn() && this.worksOnLockedPhone && this.playbackActive;

    if (offScreenToo || (this.isOn() && visible)) {
      this.stopWatching ??= keys.subscribe((signal) => {
        if (this.deps.clock.now() >= this.ownChangeUntil) this.detector.take(signal);
      });
    } else {
      this.stopWatching?.();
      this.stopWatching = null;
      this.detector.reset();
    }

    const service = keys.microphoneService;
    if (!offScreenToo || !settings.values.lockedPhoneVoice) service?.stop();
    else if (visible && !service?.isRunning()) service?.start(this.deps.notification);
  }

  private trigger(): void {
    const { keys, lifecycle } = this.deps;
    if (lifecycle.isVisible() || keys?.microphoneService?.isRunning()) this.deps.listen();
    else this.deps.signalCannotListen();
  }
}
