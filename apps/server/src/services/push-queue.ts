// A push within every limit on its size can still be built to cost far more to check or merge than any real one. So the
// process gives its pushes, in turn, to a thread that has a heap of its own and can be stopped.

import { Mutex } from 'async-mutex';
import { startThread, type Thread } from '../threads';
import { ServiceError, tooLarge } from './errors';
import type { PushJobs } from './push-thread';

const HEAP_MB = 512;
/** Less than PostgreSQL lets a transaction stand idle. */
export const MAX_STEP_MS = 25_000;

type PushThread = Thread<PushJobs>;

/** The work may end its turn after its last call, so that the next push is checked while this one is stored. */
type PushQueue = <Result>(work: (call: PushThread['call'], endTurn: () => void) => Promise<Result>) => Promise<Result>;

const tooCostly = (): ServiceError => tooLarge('The push takes more memory or time than the backend gives to one.');

function explain(error: Error & Partial<ServiceError>): Error {
  const { status, code = '', message, details } = error;
  if (code === 'ERR_WORKER_OUT_OF_MEMORY') return tooCostly();
  // An error loses its class on the way out of a thread.
  return status ? new ServiceError(status, code, message, details) : error;
}

function withTimeLimit(thread: PushThread): PushThread['call'] {
  return (name, ...args) => {
    const deadline = setTimeout(() => void thread.stop(tooCostly()), MAX_STEP_MS);
    const finish = (): void => clearTimeout(deadline);
    const result = thread.call(name, ...args);
    void (result as Promise<unknown>).then(finish, finish);
    return result;
  };
}

export function createPushQueue(heapMb: number): PushQueue {
  const turn = new Mutex();
  let running: PushThread | undefined;
  return async (work) => {
    const endTurn = await turn.acquire();
    try {
      if (!running || running.failure()) {
        running = startThread<PushJobs>('push-thread', import.meta.url, { maxOldGenerationSizeMb: heapMb });
        await running.call('start');
      }
      return await work(withTimeLimit(running), endTurn);
    } catch (error) {
      throw explain(error as Error);
    } finally {
      endTurn();
    }
  };
}

export const inPushThread = createPushQueue(HEAP_MB);

/** So that the first push need not wait for it. */
export function startPushThread(): Promise<void> {
  return inPushThread(async () => undefined);
}
