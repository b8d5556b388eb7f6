const HASH_MULTIPLIER = 65_599;
// The largest prime below 2^32, which keeps every product below 2^53.
const HASH_MODULUS = 4_294_967_291;

/** Returns a 32-bit checksum that is the same on every device. It is not cryptographic. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}
