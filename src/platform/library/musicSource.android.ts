import { File } from 'expo-file-system';
import {
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
} from 'expo-media-library';
import {
  FileUnavailable,
  type AudioFormat,
  type FileRef,
  type ListedFile,
  type Listing,
  type MusicSource,
} from '../../core/library/musicSource';
import { nameOf } from '../../core/library/paths';
import { isAudioPath } from '../../core/library/walkFolders';
import { addressOf } from '../phonePath';
import { openForReading } from './phoneFile';

/** Media3 has no extractor for WMA and AIFF, and Android promises no ALAC decoder. */
const UNPLAYABLE: AudioFormat[] = ['wma', 'aiff', 'alac'];

const ROWS_PER_QUERY = 2000;
/** A file that is deleted between two queries moves every later one up. */
const OVERLAPPING_ROWS = 50;
const ROWS_PER_PART = 50;

const fileAtPath = (path: string) => new File(addressOf('file:///', path));

const isGranted = async () => (await getPermissionsAsync(false, ['audio'])).granted;

async function requestAccess() {
  await requestPermissionsAsync(false, ['audio']);
}

/** MediaStore gives paths only one query at a time, so a path that is still right is reused. */
async function describe(asset: AssetMetadata, listing: Listing): Promise<ListedFile> {
  const stamp = `${asset.modificationTime} ${asset.duration}`;
  const last = listing.lastPathOf(asset.id, stamp);
  const path =
    last !== undefined && nameOf(last) === asset.filename && fileAtPath(last).exists
      ? last
      : decodeURIComponent((await new Asset(asset.id).getUri()).replace(/^file:\/\//, ''));
  return { uri: asset.id, path, stamp, durationMs: asset.duration };
}

async function list(listing: Listing) {
  for (let offset = 0; ; offset += ROWS_PER_QUERY - OVERLAPPING_ROWS) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.AUDIO)
      .orderBy(AssetField.MODIFICATION_TIME)
      .offset(offset)
      .limit(ROWS_PER_QUERY)
      .exeForMetadata();
    for (let start = 0; start < assets.length; start += ROWS_PER_PART) {
      const part = assets.slice(start, start + ROWS_PER_PART);
      const files = await Promise.all(part.map((asset) => describe(asset, listing)));
      await listing.add(files.filter(({ path }) => isAudioPath(path)));
    }
    if (assets.length < ROWS_PER_QUERY) return;
  }
}

async function read({ uri }: FileRef) {
  try {
    return openForReading(uri.startsWith('content://') ? new File(uri) : fileAtPath(uri));
  } catch {
    throw new FileUnavailable((await isGranted()) ? 'missing' : 'denied');
  }
}

/** The audio files in MediaStore. A cover.jpg is left alone: it needs the permission for photos. */
export function createMusicSource(): MusicSource {
  return {
    kind: 'permission',
    status: async () => ({ access: (await isGranted()) ? 'granted' : 'denied', name: null }),
    requestAccess,
    addMusic: requestAccess,
    list,
    read,
    async open(file) {
      (await read(file)).close();
      return { url: file.uri, release: () => undefined };
    },
    canPlay: (format) => !UNPLAYABLE.includes(format),
  };
}
