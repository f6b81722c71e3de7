import type { Cancel, Clock } from '../../clock';
import type { WebApi } from '../api/webApi';
import { problemOf, type SpotifyProblem } from '../problem';
import { SLACK_MS } from './verdict';

const FIRST_TRY_MS = 2000;
const LONGEST_BETWEEN_TRIES_MS = 15_000;
/** By then the listener has stopped it by hand, or is content. */
const GIVE_UP_AFTER_MS = 15 * 60_000;

/** The track that was last known to sound, and when it would end if left alone. */
interface Sounding {
  deviceId: string;
  uri: string;
  endsAt: number;
}

interface OwedPauseDeps {
  api: WebApi;
  clock: Clock;
  inTurn(task: () => Promise<void>): Promise<void>;
  onPaused(): void;
}

const mayPass = ({ kind }: SpotifyProblem) =>
  kind === 'offline' || kind === 'unavailable' || kind === 'rateLimited';

/** A pause that could not be sent. It is sent once Spotify can be reached again. */
export class OwedPause {
  private owed: (Sounding & { giveUpAt: number }) | null = null;
  private cancelTry: Cancel | undefined;

  constructor(private readonly deps: OwedPauseDeps) {}

  owe(sounding: Sounding, problem: SpotifyProblem): void {
    this.drop();
    this.owed = { ...sounding, giveUpAt: this.deps.clock.now() + GIVE_UP_AFTER_MS };
    this.tryLater(problem, FIRST_TRY_MS);
  }

  drop(): void {
    this.cancelTry?.();
    this.owed = null;
  }

  private tryLater(problem: SpotifyProblem, delayMs: number): void {
    const { clock, inTurn } = this.deps;
    const { owed } = this;
    const at = problem.kind === 'rateLimited' ? problem.until : clock.now() + delayMs;
    if (!owed || !mayPass(problem) || at > owed.giveUpAt) return this.drop();
    this.cancelTry = clock.after(at - clock.now(), () => {
      inTurn(async () => (this.owed === owed ? this.settle(owed) : undefined)).catch((error) => {
        const nextDelayMs = Math.min(delayMs * 1.5, LONGEST_BETWEEN_TRIES_MS);
        if (this.owed === owed) this.tryLater(problemOf(error), nextDelayMs);
      });
    });
  }

  private async settle({ deviceId, uri, endsAt }: Sounding): Promise<void> {
    const { api, clock, onPaused } = this.deps;
    const state = await api.playerState();
    // Before our track's end, another is the listener's own choice. After it, it is Autoplay's.
    const isOurs = state?.item?.uri === uri || clock.now() >= endsAt - SLACK_MS;
    if (state?.playing && state.deviceId === deviceId && isOurs) {
      await api.pause(deviceId);
      onPaused();
    }
    this.drop();
  }
}
