export const ascii = (bytes: Uint8Array, start: number, length: number) =>
  Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + length)) as string;

/** An unsigned number, high byte first. ID3 sizes use only seven bits of each byte. */
export const bigEndian = (bytes: Uint8Array, start: number, length: number, bitsPerByte = 8) =>
  bytes.subarray(start, start + length).reduce((sum, byte) => sum * 2 ** bitsPerByte + byte, 0);
