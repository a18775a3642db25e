import { z } from 'zod';
import { parseOrRefuse, Refusal, t } from '@hei/shared';
import type { ModePlatform } from './mode.types';
import { matchesHash, saltedHash } from './salted-hash';

export const PIN_LENGTH = { min: 4, max: 12 };
const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;

export const pinSchema = z
  .string()
  .regex(new RegExp(`^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`), t('pin.badForm', PIN_LENGTH));

type PinPlatform = Pick<ModePlatform, 'secrets' | 'slowHash' | 'clock' | 'randomBytes'>;

interface WrongTries {
  count: number;
  lastAt: number;
}

function waitAfter(wrongTries: number): number {
  return wrongTries < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_MS);
}

async function readTries({ secrets, clock }: PinPlatform): Promise<WrongTries> {
  const json = await secrets.get('pinTries');
  const tries = json ? (JSON.parse(json) as WrongTries) : { count: 0, lastAt: 0 };
  if (tries.lastAt <= clock()) return tries;
  // The clock was put back. Starting the wait again keeps its owner from being shut out until it catches up.
  const restarted = { ...tries, lastAt: clock() };
  await secrets.set('pinTries', JSON.stringify(restarted));
  return restarted;
}

function nextTryAfter({ count, lastAt }: WrongTries): number {
  return lastAt + waitAfter(count);
}

/** The time from which the PIN may be tried again. */
export async function nextTryAt(platform: PinPlatform): Promise<number> {
  return nextTryAfter(await readTries(platform));
}

export async function savePin(platform: PinPlatform, pin: string): Promise<void> {
  await platform.secrets.set('pin', await saltedHash(platform, parseOrRefuse(pinSchema, pin)));
}

function refuse(code: string, message: string, field = 'pin'): never {
  throw new Refusal([{ code, message, field }]);
}

/** Resolves only for the right PIN, outside a wait. */
export async function checkPin(platform: PinPlatform, pin: string): Promise<void> {
  const { secrets, clock } = platform;
  // A slip that cannot be a PIN costs no try.
  parseOrRefuse(pinSchema, pin);
  const tries = await readTries(platform);
  if (clock() < nextTryAfter(tries)) refuse('pin-wait', t('pin.mustWait'));
  const json = (await secrets.get('pin')) ?? refuse('pin-lost', t('modes.blocked.pin-lost.title'));

  // Counted before the answer is known, so that killing the app at the right moment wins no free try.
  const count = tries.count + 1;
  await secrets.set('pinTries', JSON.stringify({ count, lastAt: clock() } satisfies WrongTries));
  if (!(await matchesHash(platform, pin, json)))
    refuse('wrong-pin', count < FREE_TRIES ? t('pin.wrongWithTries', { count: FREE_TRIES - count }) : t('pin.wrong'));
  await secrets.remove('pinTries');
}

export async function changePin(platform: PinPlatform, current: string, next: string): Promise<void> {
  await checkPin(platform, current);
  if (next === current) refuse('same-pin', t('pin.same'), 'newPin');
  await savePin(platform, next);
}
