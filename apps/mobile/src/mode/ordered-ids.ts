import { bytesToHex } from '@noble/hashes/utils.js';

const RANDOM_DIGITS = 20;
const BYTES_AT_ONCE = 1000;

/**
 * Makes record ids that sort in the order made. Such ids share index pages, so SQLite stores a large import with far
 * fewer writes. Each ends in 80 random bits, so that no other device can repeat or predict one.
 */
export function orderedIds(launchedAt: number, randomBytes: (count: number) => Uint8Array): () => string {
  const launch = launchedAt.toString(36);
  let count = 0;
  let digits = '';
  return () => {
    digits = digits.slice(RANDOM_DIGITS) || bytesToHex(randomBytes(BYTES_AT_ONCE));
    return `${launch}${(count++).toString(36).padStart(4, '0')}-${digits.slice(0, RANDOM_DIGITS)}`;
  };
}
