import { isRemoteArtwork, type CoverStore } from '../../core/library/coverStore';
import { blobs } from './blobs';
import { loadPicture } from './browserPictures';

export function createCoverStore(): CoverStore {
  const urls = new Map<string, string>();
  return {
    save: (name, picture, shrinkTo) => blobs.savePicture(name, picture, shrinkTo),
    async urlOf(artwork) {
      if (isRemoteArtwork(artwork)) return artwork;
      const picture = urls.has(artwork) ? undefined : await loadPicture(artwork);
      if (picture && !urls.has(artwork)) urls.set(artwork, URL.createObjectURL(picture));
      return urls.get(artwork) ?? null;
    },
  };
}
