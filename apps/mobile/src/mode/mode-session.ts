import { Refusal, t } from '@hei/shared';
import type { SecretStore } from '../platform/secrets.types';
import { settleWithin } from './settle-within';

/** Longer than a request may take, so that only work that has hung is left behind. */
const STOP_LIMIT_MS = 15_000;

/** The time from one wipe to the next. What it hands out stops working when it ends. */
export interface ModeSession {
  secrets: SecretStore;
  /** Adds work for the wipe to stop and await before it erases anything. Returns the way to withdraw it. */
  beforeWipe(stop: () => unknown): () => void;
  end(): Promise<void>;
}

export function beginModeSession(store: SecretStore): ModeSession {
  const stops = new Set<() => unknown>();
  let writes: Promise<unknown> = Promise.resolve();
  let ended = false;

  async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    if (ended) throw new Refusal([{ code: 'closed', message: t('refusals.closed') }]);
    const result = writes.then(work);
    writes = result.catch(() => undefined);
    return result;
  }

  return {
    secrets: {
      get: (name) => inTurn(() => store.get(name)),
      set: (name, value) => inTurn(() => store.set(name, value)),
      remove: (name) => inTurn(() => store.remove(name)),
    },
    beforeWipe(stop) {
      stops.add(stop);
      return () => stops.delete(stop);
    },
    async end() {
      const stopping = [...stops].map(async (stop) => stop());
      stops.clear();
      await settleWithin(STOP_LIMIT_MS, Promise.allSettled(stopping));
      ended = true;
      await writes;
    },
  };
}
