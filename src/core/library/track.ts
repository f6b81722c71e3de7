/** Minted once. It depends on neither tags nor path. */
export type TrackId = number;

export interface Track {
  id: TrackId;
  source: 'local' | 'stream';
  /** What the music source or the streaming service knows the track by. */
  uri: string;
  /** With forward slashes; null for a streaming track. */
  path: string | null;
  title: string;
  artist: string;
  album: string | null;
  albumId: number | null;
  artistId: number | null;
  trackNumber: number | null;
  discNumber: number | null;
  durationMs: number | null;
  /** A stored cover's name, or a streaming track's image address. */
  artwork: string | null;
  /** A streaming track's page at its service. */
  link: string | null;
  /** False for a format that this platform cannot play. */
  playable: boolean;
}

/** ReplayGain values: gains in dB, peaks as a share of full scale. */
export interface Loudness {
  trackGainDb: number | null;
  trackPeak: number | null;
  albumGainDb: number | null;
  albumPeak: number | null;
}
