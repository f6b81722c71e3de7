import * as z from 'zod/mini';
import { CONTEXT_TYPES } from '../../playback/context';
import { settingsSchema } from '../../settings';
import { LIMITS } from '../limits';
import { lengthProblem, nameKey, tidyName } from '../playlistName';
import { Refusal } from '../refusal';

export const BACKUP_FORMAT = 'voice-music-player-backup';
export const BACKUP_VERSION = 1;

// A bound string would be cut at a NUL.
const text = z.string().check(z.regex(/^[^\0]*$/));
const count = z.int().check(z.gte(0));
/** Milliseconds since 1970, within what a `Date` can hold. */
const time = z.int().check(z.gte(0), z.lte(8.64e15));

/** Stops at the first bad item: listing every fault of a huge file would exhaust the memory. */
function listOf<Item>(item: z.ZodMiniType<Item>) {
  return z.pipe(
    z.custom<unknown[]>(Array.isArray),
    z.transform((values, context) => {
      const items: Item[] = [];
      for (const value of values) {
        const { success, data, error } = item.safeParse(value);
        if (!success) {
          const path = [items.length, ...(error.issues[0]?.path ?? [])];
          context.issues.push({ code: 'custom', input: value, path });
          break;
        }
        items.push(data);
      }
      return items;
    }),
  );
}

/** The app loads and opens these addresses, so a file may not point them anywhere else. */
const spotifyAddress = z.catch(
  z.nullable(z.string().check(z.regex(/^https:\/\/[\w.-]+\.(scdn\.co|spotify(cdn)?\.com)\//))),
  null,
);

const tags = { title: text, artist: text, album: z.nullable(text), durationMs: z.nullable(count) };
const localSong = z.object({
  source: z.literal('local'),
  path: text.check(z.minLength(1)),
  size: z.nullable(count),
  ...tags,
});
const streamSong = z.object({
  source: z.literal('stream'),
  uri: z.string().check(z.regex(/^spotify:track:[\w-]+$/)),
  artwork: spotifyAddress,
  link: spotifyAddress,
  ...tags,
});

/** The others belong to one device: its first launch, and its consent to the microphone. */
export const portableSettings = z.partial(
  z.omit(settingsSchema, { onboarded: true, lockedPhoneVoice: true }),
);

/** `song` is always an index into `songs`. */
const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: time,
  songs: listOf(z.discriminatedUnion('source', [localSong, streamSong])),
  playlists: listOf(
    z.object({
      name: z.string().check(
        z.overwrite(tidyName),
        z.refine((name) => lengthProblem(name) === null),
      ),
      createdAt: time,
      updatedAt: time,
      songs: z.pipe(
        z.custom((songs) => Array.isArray(songs) && songs.length <= LIMITS.playlistEntries),
        listOf(count),
      ),
    }),
  ),
  favorites: listOf(z.object({ song: count, createdAt: time })),
  history: listOf(
    z.object({
      song: count,
      playedAt: time,
      positionMs: count,
      contextType: z.enum(CONTEXT_TYPES),
      contextLabel: text,
    }),
  ),
  playCounts: listOf(z.object({ song: count, plays: count })),
  excludedFolders: listOf(text),
  settings: portableSettings,
});

export type BackupFile = z.infer<typeof backupSchema>;
export type BackupSong = BackupFile['songs'][number];
export type LocalBackupSong = z.infer<typeof localSong>;

const anyBackup = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerBackup = z.object({ version: z.number().check(z.gt(BACKUP_VERSION)) });

/** More than fit in the largest real backup. Millions of empty ones would exhaust the memory. */
const MAX_OBJECTS = 1_000_000;

function parseJson(content: string): unknown {
  if (content.split(/[{[]/, MAX_OBJECTS).length === MAX_OBJECTS) {
    throw new Refusal({ cause: 'notBackup' });
  }
  try {
    return JSON.parse(content);
  } catch {
    throw new Refusal({ cause: 'backupCutOff' });
  }
}

/** The first field that names no song, or a playlist that came before. */
function findContradiction(backup: BackupFile): string | undefined {
  const isUnknown = (song: number) => song >= backup.songs.length;
  const names = new Set<string>();
  for (const [index, { name, songs }] of backup.playlists.entries()) {
    if (names.has(nameKey(name))) return `playlists.${index}.name`;
    if (songs.some(isUnknown)) return `playlists.${index}.songs`;
    names.add(nameKey(name));
  }
  return (['favorites', 'history', 'playCounts'] as const).find((list) =>
    backup[list].some(({ song }) => isUnknown(song)),
  );
}

/** Accepts the whole file or none of it. */
export function readBackupFile(content: string): BackupFile {
  if (!content.includes(BACKUP_FORMAT)) throw new Refusal({ cause: 'notBackup' });
  const json = parseJson(content);
  if (!anyBackup.safeParse(json).success) throw new Refusal({ cause: 'notBackup' });
  if (newerBackup.safeParse(json).success) throw new Refusal({ cause: 'backupNewer' });

  const { data, error } = backupSchema.safeParse(json);
  const field = data ? findContradiction(data) : error.issues[0]?.path.join('.');
  if (!data || field) throw new Refusal({ cause: 'backupInvalid', field: field ?? '' });
  return data;
}
