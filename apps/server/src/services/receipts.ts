import { markRefusal, type Instant, type Mark, type Receipt } from '@hei/shared';
import type { Head } from '../db/head';
import { ServiceError } from './errors';

export const instantOf = (time: number): Instant => new Date(time).toISOString();

export function requireFittingMark(mark: Mark, head: Head): void {
  const refusal = markRefusal(mark, head);
  if (refusal) throw new ServiceError(409, refusal.code, refusal.message);
}

export function receiptOf({ registerId, token, now }: Head): Receipt {
  return { registerId, token, serverTime: instantOf(now) };
}
