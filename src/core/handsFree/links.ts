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
