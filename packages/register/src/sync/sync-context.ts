import { ApiError, MAX_PULL_RECORDS, t, type CallOptions, type Receipt } from '@hei/shared';
import { Pace } from './pace';
import type { Answered } from './sync-state';
import type { SyncOptions, SyncStatus } from './sync.types';

const KIB = 1024;

/** What the steps of a sync share. */
export interface SyncContext extends SyncOptions {
  signal: AbortSignal;
  /** Pushes are measured in characters, and pulls in records. A photo cannot be divided. */
  paces: Record<'push' | 'pull' | 'photo', Pace>;
  report(change: Partial<SyncStatus>): void;
}

export type Timed<Reply> = Answered<Reply> & { elapsedMs: number };

export function createPaces(): SyncContext['paces'] {
  return { push: new Pace(256 * KIB, 4096 * KIB), pull: new Pace(500, MAX_PULL_RECORDS), photo: new Pace(1, 1) };
}

/** After a request got no answer, asks for an empty page. If that arrives, the connection is slow and not dead. */
export async function slowDownIfUnanswered({ backend, signal }: SyncContext, pace: Pace): Promise<void> {
  if (!pace.unanswered) return;
  await backend.pull({ limit: 0 }, { signal });
  pace.slowDown();
}

/** Sends a request, and tells the pace how it went, so that the next one can be sized to fit. */
export async function call<Reply extends Receipt>(
  { register, signal, report }: SyncContext,
  pace: Pace,
  request: { size: number; divisible: boolean },
  send: (options: CallOptions) => Promise<Reply>,
): Promise<Timed<Reply>> {
  const startedAt = register.clock();
  try {
    const reply = await send({ signal, timeout: pace.timeout });
    const arrivedAt = register.clock();
    const elapsedMs = Math.max(0, arrivedAt - startedAt);
    pace.answered(elapsedMs);
    report({ problem: undefined });
    return { ...reply, elapsedMs, arrivedAt };
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'unreachable' && !contentRefusalOf(error))
      pace.unanswered = request;
    throw error;
  }
}

/** The reason, when a request was refused for what it carried, so that sending it again cannot help. */
export function contentRefusalOf(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.status === 413) return t('changes.tooLarge');
  if (error.code === 'not-allowed') return error.message;
  if (error.kind !== 'refused' || error.status !== 400) return undefined;
  return [error.message, ...(error.details.errors ?? []).map(({ field, message }) => `${field}: ${message}`)].join(' ');
}
