import { createContext, startTransition, use, useEffect, useState } from 'react';
import { isRemoteArtwork, type CoverStore } from '../core/library/coverStore';

/** Remembers where covers are, so that one that was found before is there in the first drawing. */
export function createCoverUrls(covers: Pick<CoverStore, 'urlOf'>) {
  const known = new Map<string, string>();
  const lookups = new Map<string, Promise<string | null>>();
  async function find(artwork: string) {
    const url = await covers.urlOf(artwork).catch(() => null);
    // Whether a streaming cover may be fetched depends on the account.
    if (url !== null && !isRemoteArtwork(artwork)) known.set(artwork, url);
    else lookups.delete(artwork);
    return url;
  }
  return {
    known: (artwork: string) => known.get(artwork),
    lookUp(artwork: string): Promise<string | null> {
      const lookup = lookups.get(artwork) ?? find(artwork);
      lookups.set(artwork, lookup);
      return lookup;
    },
  };
}

export const CoversContext = createContext<ReturnType<typeof createCoverUrls> | null>(null);

/** True while covers that are not yet known should wait. */
export const CoversWaitContext = createContext(false);

/** Undefined while it is being looked up; null when there is no picture. */
export function useCoverUrl(artwork: string | null): string | null | undefined {
  const covers = use(CoversContext);
  const waits = use(CoversWaitContext);
  const [found, setFound] = useState<{ artwork: string; url: string | null }>();
  const known = artwork === null || !covers ? null : covers.known(artwork);

  useEffect(() => {
    if (artwork === null || known !== undefined || waits) return;
    let wanted = true;
    void covers
      ?.lookUp(artwork)
      // As a transition, so that covers never hold up scrolling.
      .then((url) => wanted && startTransition(() => setFound({ artwork, url })));
    return () => {
      wanted = false;
    };
  }, [covers, artwork, known, waits]);

  return found?.artwork === artwork ? found.url : known;
}

/** Looks up the covers of items that are about to be drawn. */
export function useCoversAhead(items: unknown[]) {
  const covers = use(CoversContext);
  useEffect(() => {
    for (const item of items) {
      if (item instanceof Object && 'artwork' in item && typeof item.artwork === 'string')
        void covers?.lookUp(item.artwork);
    }
  }, [covers, items]);
}
