import { createHash } from 'node:crypto';

/** Numbers from 0 up to 1, the same ones for the same name. */
export function randomFrom(name) {
  let count = 0;
  return () => createHash('sha256').update(`${count++} ${name}`).digest().readUInt32BE() / 2 ** 32;
}

export const pick = (random, choices) => choices[Math.floor(random() * choices.length)];
