import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import {
  COVER_JPEG_QUALITY,
  isRemoteArtwork,
  type CoverStore,
  type PictureSize,
} from '../../core/library/coverStore';

// Not among the caches, which the system empties, nor in iOS's Documents, which the Files app shows.
const coverFolder = () =>
  Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library/Application Support/Covers')
    : new Directory(Paths.document, 'covers');

async function shrink(original: File, size: PictureSize): Promise<File> {
  const context = ImageManipulator.manipulate(original.uri);
  try {
    const image = await context.resize(size).renderAsync();
    const saved = image.saveAsync({ format: SaveFormat.JPEG, compress: COVER_JPEG_QUALITY });
    return new File((await saved.finally(() => image.release())).uri);
  } finally {
    context.release();
    original.delete();
  }
}

export function createCoverStore(): CoverStore {
  return {
    // It is moved into place once whole, so a killed scan leaves no half of a picture.
    async save(name, picture, shrinkTo) {
      const original = new File(Paths.cache, name);
      await original.write(picture);
      const cover = shrinkTo ? await shrink(original, shrinkTo) : original;
      const folder = coverFolder();
      folder.create({ idempotent: true, intermediates: true });
      await cover.move(new File(folder, name), { overwrite: true });
    },
    async urlOf(artwork) {
      if (isRemoteArtwork(artwork)) return artwork;
      const cover = new File(coverFolder(), artwork);
      return cover.exists ? cover.uri : null;
    },
  };
}
