import type { CoverStore } from '../coverStore';
import { LIMITS } from '../limits';
import type { MusicSource } from '../musicSource';
import { remembering } from '../remembering';
import { mimeTypeOf } from '../tags/fileType';
import { pictureSize } from '../tags/pictureSize';
import { readCompanion } from '../withFile';

/** The longest side of a stored cover: about the width of a phone's screen. */
const COVER_PIXELS = 1000;
const HASHED_BYTES = 1024;

/** The same picture gets the same name, from FNV-1a over bytes spread through it. */
function nameOf(picture: Uint8Array): string {
  const stride = Math.ceil(picture.length / HASHED_BYTES);
  let hash = 0x811c9dc5;
  for (let at = 0; at < picture.length; at += stride) {
    hash = Math.imul(hash ^ (picture[at] ?? 0), 0x01000193);
  }
  return `${picture.length.toString(36)}-${(hash >>> 0).toString(36)}`;
}

export function isTooLarge(picture: Uint8Array): boolean {
  const { width = 0, height = 0 } = pictureSize(picture) ?? {};
  return picture.length > LIMITS.coverBytes || width * height > LIMITS.coverPixels;
}

/** Stores each picture of one scan once. Its answers are names, or null for no usable picture. */
export class CoverKeeper {
  private readonly stored = new Map<string, Promise<string | null>>();

  readonly keepFile = remembering(async (path: string) =>
    this.keep(await readCompanion(this.source, path, LIMITS.coverBytes)),
  );

  constructor(
    private readonly covers: CoverStore,
    private readonly source: MusicSource,
  ) {}

  async keep(picture: Uint8Array | null): Promise<string | null> {
    if (!picture || isTooLarge(picture)) return null;
    const name = nameOf(picture);
    // A song is worth listing even when its cover cannot be decoded or stored.
    const saving = this.stored.get(name) ?? this.save(name, picture).catch(() => null);
    this.stored.set(name, saving);
    return saving;
  }

  private async save(name: string, picture: Uint8Array): Promise<string | null> {
    const size = pictureSize(picture);
    if (!size?.width || !size.height) return null;
    const scale = COVER_PIXELS / Math.max(size.width, size.height);
    const shrinkTo =
      scale < 1
        ? { width: Math.ceil(size.width * scale), height: Math.ceil(size.height * scale) }
        : null;
    const fileName = `${name}.${shrinkTo || mimeTypeOf(picture) === 'image/jpeg' ? 'jpg' : 'png'}`;
    await this.covers.save(fileName, picture, shrinkTo);
    return fileName;
  }
}
