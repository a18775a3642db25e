import type { SlowHash } from './slow-hash.types';

export const slowHash: SlowHash = {
  rounds: 600_000,
  async derive(text, salt, iterations) {
    const key = await crypto.subtle.importKey('raw', new TextEncoder().encode(text), 'PBKDF2', false, ['deriveBits']);
    const bits = await crypto.subtle.deriveBits({ name: 'PBKDF2', hash: 'SHA-256', salt, iterations }, key, 256);
    return new Uint8Array(bits);
  },
};
