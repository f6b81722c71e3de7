/** Why Spotify did not do what was asked. */
export type SpotifyProblem =
  | { kind: 'notLinked' }
  | { kind: 'offline' }
  /** Silence, a server error, or a reply that makes no sense. */
  | { kind: 'unavailable' }
  | { kind: 'rateLimited'; until: number }
  /** `code` is the API's `reason` or OAuth's `error`; `message` is in Spotify's own words. */
  | { kind: 'refused'; status: number; code: string | null; message: string }
  | { kind: 'noDevice' }
  | { kind: 'didNotStart' };

export class SpotifyError extends Error {
  override readonly name = 'SpotifyError';

  constructor(readonly problem: SpotifyProblem) {
    super(problem.kind === 'refused' ? problem.message : `Spotify: ${problem.kind}`);
  }
}

export function problemOf(error: unknown): SpotifyProblem {
  return error instanceof SpotifyError ? error.problem : { kind: 'unavailable' };
}

export function refusalOf(error: unknown) {
  const problem = problemOf(error);
  return problem.kind === 'refused' ? problem : null;
}

/** False when the next track may well play. */
export function coversEveryTrack(problem: SpotifyProblem): boolean {
  if (problem.kind === 'didNotStart') return false;
  if (problem.kind !== 'refused') return true;
  if (problem.status === 403) return problem.code === null || problem.code === 'PREMIUM_REQUIRED';
  return problem.status !== 400;
}
