export interface PictureSize {
  width: number;
  height: number;
}

export interface CoverStore {
  /** With `shrinkTo` the picture is stored as a JPEG of that size, and otherwise as it is. */
  save(name: string, picture: Uint8Array, shrinkTo: PictureSize | null): Promise<void>;
  /** Null when no such cover is stored. A streaming track's address is passed through. */
  urlOf(artwork: string): Promise<string | null>;
}

export const COVER_JPEG_QUALITY = 0.85;

export const isRemoteArtwork = (artwork: string) => /^https?:\/\//.test(artwork);
