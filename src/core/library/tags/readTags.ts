import { ensureString } from 'ensure-string';
import type { IAudioMetadata } from 'music-metadata';
import type { AudioFormat, OpenFile } from '../musicSource';
import type { Song } from '../song';
import { ascii, bigEndian } from './bytes';
import { cleanTags, formatOf } from './cleanTags';
import { readLayout, type Layout } from './layout';
import { NO_CUT, RangedFile, ReadFailure } from './rangedFile';

export interface FileTags {
  /** Null when they are damaged or cut off. */
  tags: Partial<Song> | null;
  format: AudioFormat;
  durationMs: number | null;
  picture: Uint8Array | null;
}

const MAX_OGG_PAGE_BYTES = 65_307;
const OPUS_CLOCK_HZ = 48_000;

/** Loaded on first use, so that a launch with nothing new to read does not pay for it. */
let parser: Promise<typeof import('music-metadata')> | undefined;
const loadParser = () =>
  (parser ??= import('music-metadata').catch((error: unknown) => {
    parser = undefined;
    throw error;
  }));

async function parse(
  file: RangedFile,
  layout: Layout,
  { withCover = false, wholeFile = false } = {},
) {
  const blob = file.asBlob(layout.mimeType, withCover ? NO_CUT : layout.cover);
  return (await loadParser()).parseBlob(blob, { skipCovers: !withCover, duration: wholeFile });
}

/** The last page says how many samples precede it, which spares reading all the others. */
async function oggSeconds(file: RangedFile, { format }: IAudioMetadata) {
  const tail = await file.bytes(Math.max(0, file.size - MAX_OGG_PAGE_BYTES), MAX_OGG_PAGE_BYTES);
  const page = tail.findLastIndex((byte, at) => byte === 0x4f && ascii(tail, at, 5) === 'OggS\0');
  const rate = format.codec === 'Opus' ? OPUS_CLOCK_HZ : format.sampleRate;
  const samples = bigEndian(Uint8Array.from(tail.subarray(page + 6, page + 14)).reverse(), 0, 8);
  return page >= 0 && rate && Number.isSafeInteger(samples) ? samples / rate : undefined;
}

async function durationMsOf(file: RangedFile, layout: Layout, metadata: IAudioMetadata) {
  let seconds = metadata.format.duration;
  if (!seconds && layout.mimeType === 'audio/ogg') seconds = await oggSeconds(file, metadata);
  if (!seconds && layout.mimeType === 'audio/mpeg') {
    seconds = (await parse(file, layout, { wholeFile: true })).format.duration;
  }
  return seconds && seconds > 0 && Number.isFinite(seconds) ? Math.round(seconds * 1000) : null;
}

async function artistsAsTagged(file: RangedFile, { artistFrames }: Layout) {
  const texts: string[] = [];
  for (const { start, end } of artistFrames) {
    texts.push(ensureString(await file.bytes(start, end - start)));
  }
  return texts;
}

/** Null for a file that is not audio. Rejects only when the file itself cannot be read. */
export async function readTags(
  opened: OpenFile,
  { withCover, knownDurationMs }: { withCover: boolean; knownDurationMs?: number | null },
): Promise<FileTags | null> {
  const file = new RangedFile(opened);
  const layout = await readLayout(file);
  if (!layout) return null;
  const { selectCover } = await loadParser();
  try {
    const metadata = await parse(file, layout, { withCover });
    return {
      tags: cleanTags(metadata, await artistsAsTagged(file, layout)),
      format: formatOf(layout.mimeType, metadata.format.codec),
      durationMs: knownDurationMs || (await durationMsOf(file, layout, metadata)),
      picture: selectCover(metadata.common.picture)?.data ?? null,
    };
  } catch (error) {
    if (error instanceof ReadFailure) throw error;
    // A broken picture must not cost the song its title.
    if (withCover) return readTags(opened, { withCover: false, knownDurationMs });
    const format = formatOf(layout.mimeType);
    return { tags: null, format, durationMs: knownDurationMs || null, picture: null };
  }
}

/** Everything that music-metadata finds but the covers. Null for a file that is not audio. */
export async function readMetadata(opened: OpenFile): Promise<IAudioMetadata | null> {
  const file = new RangedFile(opened);
  const layout = await readLayout(file);
  return layout && parse(file, layout);
}
