import { createContext, startTransition, use, useEffect, useState } from 'react';
import type { CoverStore } from '../core/library/coverStore';

export const CoversContext = createContext<Pick<CoverStore, 'urlOf'> | null>(null);

/** Undefined while it is being looked up; null when there is no picture. */
export function useCoverUrl(artwork: string | null): string | null | undefined {
  const covers = use(CoversContext);
  const [found, setFound] = useState<{ artwork: string; url: string | null }>();

  useEffect(() => {
    if (artwork === null || !covers) return;
    let wanted = true;
    covers
      .urlOf(artwork)
      .catch(() => null)
      // As a transition, so that covers never hold up scrolling.
      .then((url) => wanted && startTransition(() => setFound({ artwork, url })));
    return () => {
      wanted = false;
    };
  }, [covers, artwork]);

  if (artwork === null || !covers) return null;
  return found?.artwork === artwork ? found.url : undefined;
}
