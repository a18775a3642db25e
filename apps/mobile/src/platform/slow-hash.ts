import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { SlowHash } from './slow-hash.types';

/** Hermes has no native hashing, and interprets every round. */
export const slowHash: SlowHash = {
  rounds: 10_000,
  derive: (text, salt, rounds) => pbkdf2Async(sha256, text, salt, { c: rounds, dkLen: 32 }),
};
