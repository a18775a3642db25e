import { ApiError, MAX_PULL_RECORDS, t, type CallOptions, type Receipt } from '@hei/shared';
import { Pace } from './pace';
import type { Answered } from './sync-state';
import type { SyncOptions, SyncStatus } from './sync.types';

const KIB = 1024;

/** What the steps of a sync share. */
export interface Link extends SyncOptions {
  signal: AbortSignal;
  /** Pushes are measured in characters, and pulls in records. A photo cannot be divided. */
  paces: Record<'push' | 'pull' | 'photo', Pace>;
  report(change: Partial<SyncStatus>): void;
}

export type Timed<Reply> = Answered<Reply> & { elapsedMs: number };

export function createPaces(): Link['paces'] {
  return { push: new Pace(256 * KIB, 4096 * KIB), pull: new Pace(500, MAX_PULL_RECORDS), photo: new Pace(1, 1) };
}

/** An empty page tells a slow link from a dead one, for which sizes and the ordinary time-out stay as they are. */
export async function easeIfUnanswered({ backend, signal }: Link, pace: Pace): Promise<void> {
  if (!pace.unanswered) return;
  await backend.pull({ limit: 0 }, { signal });
  pace.ease();
}

/** Sends a request, and notes its fate for the next. */
export async function call<Reply extends Receipt>(
  { register, signal, report }: Link,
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
    if (error instanceof ApiError && error.kind === 'unreachable' && !faultOfContent(error)) pace.unanswered = request;
    throw error;
  }
}

/** The reason, when a request was refused for what it carried, so that sending it again cannot help. */
export function faultOfContent(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.status === 413) return t('changes.tooLarge');
  if (error.kind !== 'refused' || error.status !== 400) return undefined;
  return [error.message, ...(error.details.errors ?? []).map(({ field, message }) => `${field}: ${message}`)].join(' ');
}

/** For a request made ahead of need, whose failure is met later or not at all. */
export function ahead<Reply>(request: Promise<Reply>): Promise<Reply> {
  request.catch(() => undefined);
  return request;
}
