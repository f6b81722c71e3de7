import { tiles } from './tokens';

/** The same name always gets the same colours. */
export function tileFor(name: string): (typeof tiles)[number] {
  let hash = 0;
  for (let at = 0; at < name.length; at++) hash = (hash * 31 + name.charCodeAt(at)) % 65_521;
  return tiles[hash % tiles.length] ?? tiles[0];
}

/** The first letter or digit of the first two words. Scripts without capitals have no initials, and give one. */
export function initialsOf(name: string): string {
  const firsts = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const count = /\p{Lo}/u.test(firsts[0] ?? '') ? 1 : 2;
  return firsts.slice(0, count).join('').toUpperCase() || '♪';
}
