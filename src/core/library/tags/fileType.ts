import { ascii } from './bytes';

// Also stands in for the package file-type, which music-metadata imports and Hermes cannot compile.

/** Matched against a file's first twelve bytes. */
const SIGNATURES: [RegExp, string][] = [
  [/^fLaC/, 'audio/flac'],
  [/^OggS/, 'audio/ogg'],
  [/^....ftyp/s, 'audio/mp4'],
  [/^RIFF....WAVE/s, 'audio/wav'],
  [/^FORM....AIF[FC]/s, 'audio/aiff'],
  [/^0&\xb2u/, 'audio/ms-wma'],
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  // FF FE is left out, since UTF-16 text starts with it.
  [/^(ID3|\xff[\xe2-\xfd])/, 'audio/mpeg'],
];

export function mimeTypeOf(start: Uint8Array): string | undefined {
  const text = ascii(start, 0, 12);
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1];
}

export async function fileTypeFromBuffer(start: Uint8Array) {
  const mime = mimeTypeOf(start);
  return mime === undefined ? undefined : { mime };
}
