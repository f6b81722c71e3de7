import { ensureString } from 'ensure-string';
import type { IAudioMetadata } from 'music-metadata';
import { LIMITS } from './limits';
import { parseLyrics, type Lyrics } from './lyrics';
import type { FileRef, MusicSource } from './musicSource';
import { withoutExtension } from './paths';
import { readMetadata } from './tags/readTags';
import { readCompanion, withFile } from './withFile';

const SYLT_IN_MILLISECONDS = 2;
const LYRICS_FIELD = /(^|:)(U(SLT|LT)|©lyr|(WM\/|(UN)?SYNCED ?)?LYRICS(-\w+)?)$/i;

/** From the raw fields, because music-metadata's own reading of LRC drops repeated lines. */
function lyricsInTags({ native, common }: IAudioMetadata): (Lyrics | null)[] {
  const texts = Object.values(native)
    .flat()
    .filter(({ id }) => LYRICS_FIELD.test(id))
    .map(({ value }) => (value instanceof Object && 'text' in value ? value.text : value))
    .filter((text) => typeof text === 'string');
  const synchronised = (common.lyrics ?? [])
    .filter((tag) => tag.timeStampFormat === SYLT_IN_MILLISECONDS && tag.syncText?.length)
    .map(({ syncText }) => ({
      lines: syncText.map(({ text, timestamp = 0 }) => ({ text: text.trim(), atMs: timestamp })),
    }));
  return [...texts.map(parseLyrics), ...synchronised];
}

/** Read when asked for, so an edit shows at once. Timed lyrics win, and then the .lrc file's. */
export async function readLyrics(source: MusicSource, song: FileRef): Promise<Lyrics | null> {
  const name = withoutExtension(song.path ?? song.uri);
  const read = (path: string) => readCompanion(source, path, LIMITS.lyricsBytes);
  const lrc = (await read(`${name}.lrc`)) ?? (await read(`${name}.LRC`));
  const metadata = await withFile(source, song, readMetadata).catch(() => null);
  const found = [
    lrc && parseLyrics(ensureString(lrc)),
    ...(metadata ? lyricsInTags(metadata) : []),
  ];
  return found.find((lyrics) => lyrics?.lines[0]?.atMs != null) ?? found.find(Boolean) ?? null;
}
