import { isRemoteArtwork, type CoverStore } from '../../core/library/coverStore';
import { fileWorker } from './fileWorker';

export const createCoverStore = (): CoverStore => ({
  save: (name, picture, shrinkTo) => fileWorker.savePicture(name, picture, shrinkTo),
  urlOf: async (artwork) => (isRemoteArtwork(artwork) ? artwork : fileWorker.pictureUrl(artwork)),
});
