import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../clock';
import type { Lifecycle } from '../../lifecycle';
import type { Device, WebApi } from '../api/webApi';
import { SpotifyError } from '../problem';
import type { SpotifyPlatform } from '../spotifyPlatform';
import { waitUnlessAborted } from '../waitUnlessAborted';

/** Spotify's app can take this long after a cold start to join the list. */
const LOOK_FOR_MS = 18_000;
const LOOK_EVERY_MS = 2000;
/** A question that nobody asked for must not hold up the queue of someone who is driving. */
const UNPROMPTED_QUESTION_MS = 20_000;

/** What to do when it is not plain which device should play. */
export type WhenUnsure = 'ask' | 'askBriefly' | 'fail';

export interface DeviceState {
  /** Where Spotify tracks play. */
  current: Device | null;
  /** Present while the listener is being asked. */
  question: { devices: Device[]; looking: boolean; holdsUpPlayback: boolean } | null;
}

interface DeviceChooserDeps {
  api: WebApi;
  clock: Clock;
  lifecycle: Lifecycle;
  thisPhone: SpotifyPlatform['thisPhone'];
}

export class DeviceChooser {
  readonly store = createStore<DeviceState>(() => ({ current: null, question: null }));
  /** Known again by name and type, because ids change. */
  private lastUsed: Device | null = null;
  private open: {
    answer(device: Device | null): void;
    keepOpen(): void;
    signal: AbortSignal;
  } | null = null;

  constructor(private readonly deps: DeviceChooserDeps) {}

  /** Rejects with `noDevice` when none is found or picked. */
  async choose(whenUnsure: WhenUnsure, signal: AbortSignal): Promise<Device> {
    const { current } = this.store.getState();
    if (current) return current;

    const devices = await this.deps.api.devices(signal);
    let device = this.plainChoice(devices);
    if (!device && whenUnsure !== 'fail' && this.deps.lifecycle.isVisible()) {
      const timeLimitMs = whenUnsure === 'askBriefly' ? UNPROMPTED_QUESTION_MS : null;
      device = await this.ask({ devices, holdsUpPlayback: true }, { signal, timeLimitMs });
    }
    if (!device) throw new SpotifyError({ kind: 'noDevice' });
    this.use(device);
    return device;
  }

  /** Lets the listener pick from every device. False when nothing changed. */
  async chooseAgain(): Promise<boolean> {
    const device = await this.ask({
      devices: await this.deps.api.devices(),
      holdsUpPlayback: false,
    });
    if (!device || device.id === this.store.getState().current?.id) return false;
    this.use(device);
    return true;
  }

  /** The current device no longer answers. */
  forget(): void {
    this.store.setState({ current: null });
  }

  /** Null closes the question without a choice. */
  answer(device: Device | null): void {
    this.open?.answer(device);
  }

  /** Watches the list while Spotify's app starts up. */
  async lookAgain(): Promise<void> {
    const { api, clock } = this.deps;
    const { open } = this;
    const { question } = this.store.getState();
    if (!open || !question || question.looking) return;
    open.keepOpen();

    let { devices } = question;
    const until = clock.now() + LOOK_FOR_MS;
    while (!open.signal.aborted) {
      const looking = clock.now() < until;
      this.store.setState({ question: { ...question, devices, looking } });
      if (!looking) return;
      await waitUnlessAborted(clock, LOOK_EVERY_MS, open.signal);
      devices = await api.devices(open.signal).catch(() => devices);
      const device = question.holdsUpPlayback && this.plainChoice(devices);
      if (device) open.answer(device);
    }
  }

  private use(device: Device) {
    this.lastUsed = device;
    this.store.setState({ current: device });
  }

  private plainChoice(devices: Device[]): Device | null {
    const { lastUsed } = this;
    const { thisPhone } = this.deps;
    const phones = thisPhone ? devices.filter(({ type }) => type === 'Smartphone') : [];
    return (
      devices.find(({ name, type }) => name === lastUsed?.name && type === lastUsed.type) ??
      phones.find(({ name }) => name === thisPhone?.name) ??
      onlyOne(phones) ??
      // When the phone drops off the list, the music must not jump to the speaker at home.
      (lastUsed ? null : onlyOne(devices))
    );
  }

  private ask(
    question: { devices: Device[]; holdsUpPlayback: boolean },
    { signal, timeLimitMs }: { signal?: AbortSignal; timeLimitMs?: number | null } = {},
  ): Promise<Device | null> {
    const { clock, lifecycle } = this.deps;
    this.answer(null);
    return new Promise((resolve) => {
      if (signal?.aborted) return resolve(null);
      const closed = new AbortController();
      const answer = (device: Device | null) => {
        if (closed.signal.aborted) return;
        closed.abort();
        keepOpen();
        stopWatching();
        this.open = null;
        this.store.setState({ question: null });
        resolve(device);
      };
      const keepOpen = timeLimitMs ? clock.after(timeLimitMs, () => answer(null)) : () => undefined;
      const stopWatching = lifecycle.onVisibilityChange((visible) => {
        if (visible) void this.lookAgain();
      });
      signal?.addEventListener('abort', () => answer(null));
      this.open = { answer, keepOpen, signal: closed.signal };
      this.store.setState({ question: { ...question, looking: false } });
    });
  }
}

function onlyOne(devices: Device[]): Device | null {
  return devices.length === 1 ? (devices[0] ?? null) : null;
}
