import { isRemoteArtwork, type CoverStore } from '../library/coverStore';
import type { Account } from './account/account';

type CoverUrls = Pick<CoverStore, 'urlOf'>;

/**
 * A streaming track's cover is an address at Spotify. Favorites outlive the account, and without
 * one the app must send nothing there.
 */
export function withStreamingCovers(stored: CoverUrls, account: Account): CoverUrls {
  return {
    async urlOf(artwork) {
      if (!isRemoteArtwork(artwork)) return stored.urlOf(artwork);
      return (await account.isLinked()) ? artwork : null;
    },
  };
}
