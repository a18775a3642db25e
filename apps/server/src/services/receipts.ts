import { checkpointRefusal, type Instant, type Checkpoint, type Receipt } from '@hei/shared';
import type { Head } from '../db/head';
import { ServiceError } from './errors';

export const instantOf = (time: number): Instant => new Date(time).toISOString();

export function requireKnownCheckpoint(checkpoint: Checkpoint, head: Head): void {
  const refusal = checkpointRefusal(checkpoint, head);
  if (refusal) throw new ServiceError(409, refusal.code, refusal.message);
}

export function receiptOf({ registerId, token, now }: Head): Receipt {
  return { registerId, token, serverTime: instantOf(now) };
}
