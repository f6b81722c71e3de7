import { startTransition, useEffect, useState } from 'react';
import type { ScrollPosition } from './scrollPosition';

/** About two windowfuls a second, at which a row's small cover cannot be made out. */
const FLING_PIXELS_PER_MS = 1.5;
const SETTLED_AFTER_MS = 150;

/** Whether a list is flying past. */
export function useFling(position: ScrollPosition): boolean {
  const [isFlinging, setFlinging] = useState(false);
  useEffect(() => {
    let movedAt = 0;
    let settling: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = position.subscribe((y, before) => {
      const isFast = Math.abs(y - before) > FLING_PIXELS_PER_MS * (Date.now() - movedAt);
      movedAt = Date.now();
      if (!isFast) return;
      startTransition(() => setFlinging(true));
      clearTimeout(settling);
      settling = setTimeout(() => startTransition(() => setFlinging(false)), SETTLED_AFTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(settling);
    };
  }, [position]);
  return isFlinging;
}
