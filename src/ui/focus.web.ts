import { useEffect, useRef, useState, type RefObject } from 'react';

const DIALOG = '[aria-modal]';

/** Where the focus has lately been, newest first. */
let trail: HTMLElement[] = [];
const TRAIL_LENGTH = 30;

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement) || target.closest(DIALOG)) return;
  // react-native-web brackets a dialog with two such elements to keep the focus inside it.
  if (target.role === 'presentation' || target.role === 'none') return;
  const others = trail.filter((element) => element !== target && element.isConnected);
  trail = [target, ...others].slice(0, TRAIL_LENGTH);
});

const canTakeFocus = (element: Element) => element.isConnected && !element.closest('[inert]');

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || !canTakeFocus(activeElement);
}

/**
 * Gives the focus back when a dialog closes. react-native-web fails to when the dialog began with
 * a focused field, or took the place of a menu.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => trail[0]);
  useEffect(
    () => () => {
      if (!isFocusLost() || document.querySelector(DIALOG)) return;
      const target = opener && canTakeFocus(opener) ? opener : trail.find(canTakeFocus);
      target?.focus({ preventScroll: true });
    },
    [opener],
  );
}

/** Moves a focus that was left on a covered page to what led away from this one, or to its top. */
export function usePageFocus(page: RefObject<unknown>, shown: boolean): void {
  const ledAway = useRef<HTMLElement | undefined>(undefined);
  useEffect(() => {
    if (!shown) ledAway.current = trail[0];
    else if (isFocusLost()) {
      const target =
        ledAway.current && canTakeFocus(ledAway.current) ? ledAway.current : page.current;
      if (target instanceof HTMLElement) target.focus({ preventScroll: true });
    }
  }, [page, shown]);
}
