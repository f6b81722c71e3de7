/** The longest side of a stored cover, in pixels: the width of a phone's Player. */
export const COVER_PIXELS = 900;

export interface CoverStore {
  /** Keeps the picture at display size. Rejects when it is not a picture, or cannot be stored. */
  save(name: string, picture: Uint8Array): Promise<void>;
  /** Null when no such cover is stored. An https address is passed through. */
  urlOf(artwork: string): Promise<string | null>;
}

export const isRemoteArtwork = (artwork: string) => /^https?:\/\//.test(artwork);
