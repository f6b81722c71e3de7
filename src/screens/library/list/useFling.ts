import { startTransition, useEffect, useRef, useState } from 'react';

/** About two windowfuls a second, at which a row's small cover cannot be made out. */
const FLING_PIXELS_PER_MS = 1.5;
const SETTLED_AFTER_MS = 150;

/** Whether a list is flying past. Give `onMoved` each scroll position. */
export function useFling() {
  const [isFlinging, setFlinging] = useState(false);
  const last = useRef({ y: 0, at: 0 });
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);

  const onMoved = (y: number) => {
    const at = Date.now();
    const isFast = Math.abs(y - last.current.y) > FLING_PIXELS_PER_MS * (at - last.current.at);
    last.current = { y, at };
    if (!isFast) return;
    startTransition(() => setFlinging(true));
    clearTimeout(settling.current);
    settling.current = setTimeout(
      () => startTransition(() => setFlinging(false)),
      SETTLED_AFTER_MS,
    );
  };
  return [isFlinging, onMoved] as const;
}
