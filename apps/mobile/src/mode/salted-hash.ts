import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { ModePlatform } from './mode.types';

const SALT_BYTES = 16;

type HashPlatform = Pick<ModePlatform, 'slowHash' | 'randomBytes'>;

interface SaltedHash {
  salt: string;
  rounds: number;
  hash: string;
}

async function derive({ slowHash }: HashPlatform, secret: string, salt: string, rounds: number): Promise<string> {
  return bytesToHex(await slowHash.derive(secret, new Uint8Array(hexToBytes(salt)), rounds));
}

/** Gives the text to store. */
export async function saltedHash(platform: HashPlatform, secret: string): Promise<string> {
  const salt = bytesToHex(platform.randomBytes(SALT_BYTES));
  const { rounds } = platform.slowHash;
  return JSON.stringify({ salt, rounds, hash: await derive(platform, secret, salt, rounds) } satisfies SaltedHash);
}

export async function matchesHash(platform: HashPlatform, secret: string, stored: string): Promise<boolean> {
  const { salt, rounds, hash } = JSON.parse(stored) as SaltedHash;
  return (await derive(platform, secret, salt, rounds)) === hash;
}
