import type { SpotifyProblem } from './problem';

export type SpotifyNotice =
  | { kind: 'spotifyTrackSkipped'; title: string; problem: SpotifyProblem }
  | { kind: 'spotifyTracksSkipped'; problem: SpotifyProblem }
  | { kind: 'spotifyCommandFailed'; problem: SpotifyProblem };
