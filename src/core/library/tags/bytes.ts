export const ascii = (bytes: Uint8Array, start: number, length: number) =>
  Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + length)) as string;

/** An unsigned number, high byte first. ID3 sizes use only seven bits of each byte. */
export const bigEndian = (bytes: Uint8Array, start: number, length: number, bitsPerByte = 8) =>
  bytes.subarray(start, start + length).reduce((sum, byte) => sum * 2 ** bitsPerByte + byte, 0);

export function toFourBytes(value: number, bitsPerByte = 8): number[] {
  const base = 2 ** bitsPerByte;
  return [3, 2, 1, 0].map((place) => Math.floor(value / base ** place) % base);
}
