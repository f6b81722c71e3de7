/** A checksum that is shifted out from its high bit, as FLAC's two are. */
export function crc(bits, polynomial) {
  const mask = 2 ** bits - 1;
  const table = Uint16Array.from({ length: 256 }, (_, byte) => {
    let value = byte << (bits - 8);
    for (let bit = 0; bit < 8; bit++)
      value = (value << 1) ^ ((value >> (bits - 1)) & 1 ? polynomial : 0);
    return value & mask;
  });
  return (bytes) => {
    let value = 0;
    for (let i = 0; i < bytes.length; i++) {
      value = ((value << 8) & mask) ^ table[(value >> (bits - 8)) ^ bytes[i]];
    }
    return value;
  };
}
