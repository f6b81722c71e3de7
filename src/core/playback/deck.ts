import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import { Emitter } from '../emitter';
import type { Loudness, Track } from '../library/track';
import type { Settings } from '../settings';
import type { AudioOutput, OutputEvent, OutputItem, OutputStart } from './audioOutput';
import { type GainInputs, outputGain } from './gain';
import { ListeningTime } from './listeningTime';
import type { Progress } from './playerState';

export type Outputs = Record<Track['source'], AudioOutput>;

export interface DeckItem extends OutputItem {
  loudness: Loudness;
}

export type DeckEvent =
  | Exclude<OutputEvent, { type: 'progressed' | 'playingChanged' | 'released' }>
  | { type: 'statusChanged' }
  | { type: 'durationKnown'; track: Track; durationMs: number }
  | { type: 'heardEnough'; track: Track; positionMs: number };

type Mix = Omit<GainInputs, 'loudness'>;

/** Sounds one item at a time, on whichever output it belongs to. It knows nothing of the queue. */
export class Deck {
  readonly progress: StoreApi<Progress> = createStore(() => ({ positionMs: 0, durationMs: 0 }));
  private readonly events = new Emitter<DeckEvent>();
  readonly subscribe = this.events.subscribe;

  /** What the listener last asked for, which sound follows with some delay. */
  wantsSound = false;
  /** Null while the next item is being looked up. */
  private item: DeckItem | null = null;
  private output: AudioOutput | null = null;
  /** Whether `output` holds `item`. */
  private loaded = false;
  private chosen: boolean | undefined;
  private sound: 'coming' | 'on' | 'off' = 'off';
  private othersSilent: Promise<unknown> = Promise.resolve();
  private listening: ListeningTime | null = null;
  private mix: Mix = { byAlbum: false, ducked: false, muted: false, fade: 1, volume: 1 };

  constructor(private readonly deps: { clock: Clock; settings: Settings; outputs: Outputs }) {
    for (const output of Object.values(deps.outputs)) {
      output.subscribe((event) => this.onOutputEvent(output, event));
    }
    deps.settings.store.subscribe(() => this.applySettings());
  }

  get status(): 'loading' | 'playing' | 'paused' {
    if (!this.shouldSound || this.sound === 'off') return 'paused';
    return this.sound === 'on' ? 'playing' : 'loading';
  }

  get volume(): number {
    return this.mix.volume;
  }

  get hasItem(): boolean {
    return this.item !== null;
  }

  /** Lets go of the current item. Until `load`, commands only change how the next one starts. */
  cue(start: OutputStart): void {
    this.chosen = start.chosen;
    this.item = null;
    this.loaded = false;
    this.progress.setState({ positionMs: start.positionMs });
    this.want(start.play);
  }

  async load(item: DeckItem): Promise<void> {
    this.take(item);
    // A restored session touches no output until it is played.
    if (this.wantsSound || this.output) await this.handOver(item);
  }

  /** After a launch: the restored item may have gone on sounding without the app. */
  async rejoin(): Promise<void> {
    const { item } = this;
    const output = item && this.deps.outputs[item.track.source];
    if (!item || !output || this.output || !(await output.isSounding?.(item.track))) return;
    if (this.item === item && !this.output) await this.play();
    else if (this.output !== output) await output.stop();
  }

  /** The output has gone on to `item` by itself. */
  follow(item: DeckItem): void {
    this.progress.setState({ positionMs: 0 });
    this.take(item);
  }

  setUpcoming(items: readonly OutputItem[]): void {
    if (this.loaded) this.output?.setUpcoming?.(items);
  }

  async play(): Promise<void> {
    this.chosen = true;
    this.want(true);
    if (this.item && !this.loaded) await this.handOver(this.item);
    else if (this.loaded && this.shouldSound) await this.output?.play();
  }

  async reclaimSound(): Promise<void> {
    if (this.loaded && this.shouldSound && this.sound === 'off') await this.play();
  }

  /** It reaches the output even when already silent, which cancels the resume after a call. */
  async pause(): Promise<void> {
    this.want(false);
    await this.output?.pause();
  }

  async seek(positionMs: number): Promise<void> {
    this.progress.setState({ positionMs });
    this.listening?.skipTo(positionMs, this.deps.clock.now());
    if (this.loaded) await this.output?.seek(positionMs);
  }

  /** Unloads the output. An item that is still cued is loaded again by `play`. */
  async stop(): Promise<void> {
    this.loaded = false;
    this.want(false);
    await this.switchTo(null);
  }

  async setMix(changes: Partial<Mix>): Promise<void> {
    const soundedBefore = this.shouldSound;
    const wasDucked = this.mix.ducked;
    this.mix = { ...this.mix, ...changes };
    this.applySettings();
    if (soundedBefore !== this.shouldSound) {
      this.want(this.wantsSound);
      if (this.loaded) await (this.shouldSound ? this.output?.play() : this.output?.pause());
    } else if (wasDucked && !this.mix.ducked && soundedBefore && this.sound === 'off') {
      // Unplugged meanwhile, or the system has yet to give the sound back.
      this.want(false);
    }
  }

  /** An output that cannot be turned down is paused instead. */
  private get shouldSound(): boolean {
    const quiet = this.mix.ducked || this.mix.muted;
    return this.wantsSound && !(quiet && this.output && !this.output.setGain);
  }

  private want(sound: boolean): void {
    this.wantsSound = sound;
    if (!this.shouldSound) this.sound = 'off';
    else if (this.sound === 'off' || !this.loaded) this.sound = 'coming';
    this.events.emit({ type: 'statusChanged' });
  }

  private take(item: DeckItem): void {
    const { positionMs } = this.progress.getState();
    this.item = item;
    this.listening = new ListeningTime({ positionMs, at: this.deps.clock.now() });
    this.progress.setState({ durationMs: item.track.durationMs ?? 0 });
    this.applySettings();
  }

  private async handOver(item: DeckItem): Promise<void> {
    const { outputs } = this.deps;
    const output = outputs[item.track.source];
    await this.switchTo(output);
    if (this.item !== item || this.output !== output || this.loaded) return;
    for (const other of Object.values(outputs)) if (other !== output) other.standBy?.(item.track);
    this.applySettings();
    this.want(this.wantsSound);
    this.loaded = true;
    const { positionMs } = this.progress.getState();
    await output.load(item, { positionMs, play: this.shouldSound, chosen: this.chosen });
  }

  private switchTo(output: AudioOutput | null): Promise<unknown> {
    const leaving = this.output;
    this.output = output;
    if (leaving && leaving !== output) {
      this.othersSilent = Promise.allSettled([this.othersSilent, leaving.stop()]);
    }
    return this.othersSilent;
  }

  private applySettings(): void {
    const { evenLoudness, playbackSpeed } = this.deps.settings.values;
    if (!this.item) return;
    const loudness = evenLoudness ? this.item.loudness : null;
    this.output?.setGain?.(outputGain({ ...this.mix, loudness }));
    this.output?.setSpeed?.(playbackSpeed);
  }

  private onOutputEvent(output: AudioOutput, event: OutputEvent): void {
    if (event.type === 'skipRequested' || event.type === 'toggleRequested') {
      return this.events.emit(event);
    }
    const { item } = this;
    if (output !== this.output || !item || !this.loaded) return;
    switch (event.type) {
      case 'playingChanged':
        return this.onSoundChanged(event.playing);
      case 'released':
        this.loaded = false;
        this.output = null;
        return this.want(false);
      case 'advanced':
        return this.events.emit(event);
      case 'progressed':
        if (event.entryId === item.entryId) this.onProgress(item.track, event);
        return;
      case 'ended':
      case 'failed':
        if (event.entryId === item.entryId) this.events.emit(event);
    }
  }

  private onSoundChanged(playing: boolean): void {
    const heldByUs = this.wantsSound && !this.shouldSound;
    this.sound = playing ? 'on' : 'off';
    // Android's recogniser silences music while it listens, which is not the listener pausing.
    if (playing || !(this.mix.ducked || heldByUs)) this.wantsSound = playing;
    this.listening?.skipTo(this.progress.getState().positionMs, this.deps.clock.now());
    this.events.emit({ type: 'statusChanged' });
  }

  private onProgress(track: Track, report: { positionMs: number; durationMs: number | null }) {
    const { clock, settings } = this.deps;
    const { positionMs, durationMs } = report;
    if (durationMs !== null && durationMs !== this.progress.getState().durationMs) {
      this.events.emit({ type: 'durationKnown', track, durationMs });
    }
    this.progress.setState(durationMs === null ? { positionMs } : { positionMs, durationMs });
    const speed = this.output?.setSpeed ? settings.values.playbackSpeed : 1;
    if (this.sound === 'on' && this.listening?.advance(positionMs, clock.now(), speed)) {
      this.events.emit({ type: 'heardEnough', track, positionMs });
    }
  }
}
