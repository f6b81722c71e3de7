import type { CoverStore } from '../../src/core/library/coverStore';

export const discardCovers: CoverStore = { save: async () => undefined, urlOf: async () => null };
