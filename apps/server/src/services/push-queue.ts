// A push within every limit on its size can still be built to cost far more to check or merge than any real one. So the
// server gives its pushes, in turn, to a process that has a heap of its own and can be stopped.

import { getHeapStatistics } from 'node:v8';
import { Mutex } from 'async-mutex';
import { OUT_OF_MEMORY, startProcess, type JobWorker } from '../workers';
import { ServiceError, tooLarge } from './errors';
import type { PushJobs } from './push-process';

/** No more than the server itself was given. */
const HEAP_MB = Math.min(512, Math.floor(getHeapStatistics().heap_size_limit / 2 ** 20));
/** Less than PostgreSQL lets a transaction stand idle. */
export const MAX_STEP_MS = 25_000;

type PushProcess = JobWorker<PushJobs>;

/** The work may end its turn after its last call, so that the next push is checked while this one is stored. */
type PushQueue = <Result>(work: (call: PushProcess['call'], endTurn: () => void) => Promise<Result>) => Promise<Result>;

const tooCostly = (): ServiceError => tooLarge('The push takes more memory or time than the backend gives to one.');

function explain(error: Error & Partial<ServiceError>): Error {
  const { status, code = '', message, details } = error;
  if (code === OUT_OF_MEMORY) return tooCostly();
  // An error loses its class on the way out of a worker.
  return status ? new ServiceError(status, code, message, details) : error;
}

function withTimeLimit(worker: PushProcess): PushProcess['call'] {
  return (name, ...args) => {
    const deadline = setTimeout(() => void worker.stop(tooCostly()), MAX_STEP_MS);
    const finish = (): void => clearTimeout(deadline);
    const result = worker.call(name, ...args);
    void (result as Promise<unknown>).then(finish, finish);
    return result;
  };
}

export function createPushQueue(heapMb: number): PushQueue {
  const turn = new Mutex();
  let running: PushProcess | undefined;
  return async (work) => {
    const endTurn = await turn.acquire();
    try {
      if (!running || running.failure()) {
        running = startProcess<PushJobs>('push-process', import.meta.url, heapMb);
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

export const inPushProcess = createPushQueue(HEAP_MB);

/** So that the first push need not wait for it. */
export function startPushProcess(): Promise<void> {
  return inPushProcess(async () => undefined);
}
