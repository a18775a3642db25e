import { chunks, Refusal, t } from '@hei/shared';
import type { ModePlatform } from './mode.types';
import { savePin } from './pin';
import { matchesHash, saltedHash } from './salted-hash';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 80 bits are too many to guess, so wrong tries bring no wait. */
const CODE_LENGTH = 16;
const GROUP_LENGTH = 4;

export function newRecoveryCode({ randomBytes }: ModePlatform): string {
  const characters = Array.from(randomBytes(CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]);
  return Array.from(chunks(characters, GROUP_LENGTH), (group) => group.join('')).join('-');
}

/** Forgives what copying by hand does to a code. */
function plainCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export async function saveRecoveryCode(platform: ModePlatform, code: string): Promise<void> {
  await platform.recoveryStore.write(await saltedHash(platform, plainCode(code)));
}

/** Sets a new PIN for whoever has the recovery code, and ends any wait. */
export async function recoverPin(platform: ModePlatform, code: string, pin: string): Promise<void> {
  const stored = await platform.recoveryStore.read();
  if (!stored || !(await matchesHash(platform, plainCode(code), stored))) {
    const message = t(stored ? 'pin.recovery.wrong' : 'pin.recovery.neverMade');
    throw new Refusal([{ code: 'wrong-recovery-code', message, field: 'code' }]);
  }
  await savePin(platform, pin);
  await platform.secrets.remove('pinTries');
}
