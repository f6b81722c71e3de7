import type { Subscribe } from '../emitter';
import type { Lifecycle } from '../lifecycle';

export type LinkAction = { type: 'listen' } | { type: 'resume' } | { type: 'play'; name: string };

const MAX_NAME_LENGTH = 200;
const LINK = /^voicemusic:\/{0,3}(listen|resume|play)\/?(?:\?([^#]*))?(?:#.*)?$/is;

/** Null for any other address, such as the return from Spotify's sign-in. */
export function parseLink(url: string): LinkAction | null {
  const [, verb, query] = LINK.exec(url) ?? [];
  if (verb === undefined) return null;
  if (verb.toLowerCase() === 'listen') return { type: 'listen' };
  const name = new URLSearchParams(query).get('name')?.trim().slice(0, MAX_NAME_LENGTH);
  return verb.toLowerCase() === 'play' && name ? { type: 'play', name } : { type: 'resume' };
}

interface Dependencies {
  /** Gives the link that opened the app, and every later one. */
  onLink: Subscribe<string>;
  lifecycle: Lifecycle;
  run(action: LinkAction): void;
}

/** Call it once the screens are mounted, so that the microphone never opens without the overlay. */
export function followLinks({ onLink, lifecycle, run }: Dependencies): () => void {
  let listenOnReturn = false;
  const stopLinks = onLink((url) => {
    const action = parseLink(url);
    // A link arrives just before the app comes to the front.
    listenOnReturn = action?.type === 'listen' && !lifecycle.isVisible();
    if (action && !listenOnReturn) run(action);
  });
  const stopVisibility = lifecycle.onVisibilityChange((visible) => {
    if (visible && listenOnReturn) run({ type: 'listen' });
    listenOnReturn = false;
  });
  return () => {
    stopLinks();
    stopVisibility();
  };
}
