import { withDeadline } from '@hei/shared';

/** Waits for the work to succeed, fail or run out of time, whichever comes first. */
export async function settleWithin(limitMs: number, work: Promise<unknown>): Promise<void> {
  await Promise.allSettled([withDeadline(work, limitMs, Error)]);
}
