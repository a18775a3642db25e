// Work that could hold up every request, or end the process, runs in a thread. Each takes one call at a time.

import { once } from 'node:events';
import { extname } from 'node:path';
import { parentPort, Worker, type MessagePort, type ResourceLimits } from 'node:worker_threads';

/** A job may put questions to its caller, one at a time. */
type Jobs = Record<string, (input: never, ask: never) => Promise<unknown>>;
type Message = { question: unknown } | { result: unknown } | { error: object; isFatal?: true };

export interface Thread<Offered extends Jobs> {
  call<Name extends keyof Offered>(name: Name, ...args: Parameters<Offered[Name]>): ReturnType<Offered[Name]>;
  /** Why it ended, once it has. */
  failure(): Error | undefined;
  /** The call under way, and any later one, fails with the reason. */
  stop(reason?: Error): Promise<void>;
}

/** A checkout runs from its TypeScript, and a thread does not inherit the loader for that. */
function workerOf(name: string, besideUrl: string, resourceLimits?: ResourceLimits): Worker {
  const url = new URL(name + extname(besideUrl), besideUrl);
  const options = { resourceLimits, execArgv: [] };
  if (extname(besideUrl) !== '.ts') return new Worker(url, options);
  const loader = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(url)})))`;
  return new Worker(loader, { ...options, eval: true });
}

/** Starts the module of this name, which calls `offerJobs`. It keeps the process alive only during a call. */
export function startThread<Offered extends Jobs>(
  name: string,
  besideUrl: string,
  resourceLimits?: ResourceLimits,
): Thread<Offered> {
  const worker = workerOf(name, besideUrl, resourceLimits);
  let failure: Error | undefined;
  let wake: (message?: Message) => void = () => undefined;
  worker.on('message', (message: Message) => wake(message));
  worker.on('error', (error: Error) => (failure ??= error));
  worker.on('exit', () => {
    failure ??= new Error(`The ${name} has stopped.`);
    wake();
  });

  async function stop(reason?: Error): Promise<void> {
    failure ??= reason;
    await worker.terminate();
  }

  async function exchange(sent: unknown): Promise<Message> {
    if (failure) throw failure;
    worker.postMessage(sent);
    const message = await new Promise<Message | undefined>((resolve) => (wake = resolve));
    // Or it would keep the message, which can be large, until the next call.
    wake = () => undefined;
    if (!message) throw failure;
    return message;
  }

  async function call(job: string, input: unknown, answer: (question: unknown) => Promise<unknown>): Promise<unknown> {
    worker.ref();
    try {
      let message = await exchange({ job, input });
      while ('question' in message) message = await exchange({ answer: await answer(message.question) });
      if ('result' in message) return message.result;
      const error = Object.assign(new Error(), message.error);
      if (message.isFatal) await stop(error);
      throw error;
    } finally {
      worker.unref();
    }
  }

  return { call: call as unknown as Thread<Offered>['call'], failure: () => failure, stop };
}

/** Posting an error as it is would drop its code. */
const fieldsOf = (error: Error): object => ({ ...error, message: error.message, stack: error.stack });

export function offerJobs(jobs: Jobs): void {
  const port = parentPort as MessagePort;
  async function ask(question: unknown): Promise<unknown> {
    port.postMessage({ question });
    const [reply] = await once(port, 'message');
    // A new job in place of the answer means that the caller gave this one up.
    return 'answer' in reply ? reply.answer : new Promise(() => undefined);
  }
  port.on('message', ({ job = '', input }: { job?: string; input: never }) => {
    jobs[job]?.(input, ask as never).then(
      (result) => port.postMessage({ result }),
      (error: Error) => port.postMessage({ error: fieldsOf(error) }),
    );
  });
}

/** Ends this thread at once, whatever would catch an exception. The process goes on. */
export function endThread(error: Error): never {
  parentPort?.postMessage({ error: fieldsOf(error), isFatal: true });
  process.exit(1);
}
