// Kotlin paths in comments are inside expo-media-library's android/…/medialibrary/next.
import type * as Expo from 'expo-media-library';
import { MediaType } from '../../../node_modules/expo-media-library/src/next/types';
import { contentUriOf, disk, fileUriOf, pathOf } from '../support/disk';
import { onReset } from '../support/phone';

export { AssetField, MediaType } from '../../../node_modules/expo-media-library/src/next/types';

export const mediaLibraryModel = { pathQueries: 0 };

onReset(() => (mediaLibraryModel.pathQueries = 0));

// permissions/SystemPermissionsDelegate.kt: asking for a kind that the manifest lacks throws.
export const getPermissionsAsync: typeof Expo.getPermissionsAsync = async (writeOnly, kinds) => {
  if (writeOnly || kinds?.join() !== 'audio') throw new Error('Only audio is in the manifest');
  const { granted } = disk.audioPermission;
  const status = (granted ? 'granted' : 'denied') as Expo.PermissionStatus;
  return { granted, status, canAskAgain: true, expires: 'never' };
};

export const requestPermissionsAsync: typeof Expo.requestPermissionsAsync = (...request) => {
  const permission = disk.audioPermission;
  if (!permission.granted) permission.prompts++;
  permission.granted ||= permission.answer;
  return getPermissionsAsync(...request);
};

export class Asset implements Pick<Expo.Asset, 'id' | 'getUri'> {
  constructor(readonly id: string) {}

  // objects/asset/delegates/AssetModernDelegate.kt:120-126: one query, and an encoded file address.
  async getUri() {
    mediaLibraryModel.pathQueries++;
    if (!disk.files.has(pathOf(this.id))) throw new Error('Uri not found');
    return fileUriOf(pathOf(this.id));
  }
}

export class Query implements Pick<Expo.Query, 'exeForMetadata'> {
  private range = { offset: 0, limit: Infinity };

  eq = () => this;
  orderBy = () => this;

  offset(offset: number) {
    this.range.offset = offset;
    return this;
  }

  limit(limit: number) {
    this.range.limit = limit;
    return this;
  }

  // objects/query/Query.kt:115-130 checks no permission: without it there are simply no rows.
  async exeForMetadata(): Promise<Expo.AssetMetadata[]> {
    const { offset, limit } = this.range;
    return [...disk.files]
      .filter(([, { media }]) => media && disk.audioPermission.granted)
      .sort(([, a], [, b]) => a.modifiedAt - b.modifiedAt)
      .slice(offset, offset + limit)
      .map(([path, { media, modifiedAt }]) => ({
        id: contentUriOf(media!.id),
        filename: path.slice(path.lastIndexOf('/') + 1),
        mediaType: MediaType.AUDIO,
        // AssetMapper.kt:172-173: milliseconds, and null for 0.
        duration: media!.durationMs || null,
        modificationTime: modifiedAt,
        creationTime: null,
        width: null,
        height: null,
        isFavorite: false,
      }));
  }
}
