// Work that could hold up every request, or end the server, runs in a thread or a process of its own. Each takes one
// call at a time.

import { fork, type Serializable } from 'node:child_process';
import { once, type EventEmitter } from 'node:events';
import { extname } from 'node:path';
import { parentPort, Worker } from 'node:worker_threads';

/** A job may put questions to its caller, one at a time. */
type Jobs = Record<string, (input: never, ask: never) => Promise<unknown>>;
type Message = { question: unknown } | { result: unknown } | { error: object; isFatal?: true };

export interface JobWorker<Offered extends Jobs> {
  call<Name extends keyof Offered>(name: Name, ...args: Parameters<Offered[Name]>): ReturnType<Offered[Name]>;
  /** Why it ended, once it has. */
  failure(): Error | undefined;
  /** The call under way, and any later one, fails with the reason. */
  stop(reason?: Error): Promise<void>;
}

/** What a thread and a process have in common. */
interface Running {
  worker: EventEmitter & { ref(): void; unref(): void };
  post(message: unknown): void;
  terminate(): unknown;
}

export const OUT_OF_MEMORY = 'out-of-memory';
/** How Node ends when its heap is full: by a signal, or on Windows with this exit code. */
const ABORTED: unknown[] = ['SIGABRT', 134];

/** A checkout runs from its TypeScript, and a worker does not inherit the loader for that. */
const needsLoader = (besideUrl: string): boolean => extname(besideUrl) === '.ts';
const urlOf = (name: string, besideUrl: string): URL => new URL(name + extname(besideUrl), besideUrl);

/** Starts the module of this name, which calls `offerJobs`. */
export function startThread<Offered extends Jobs>(name: string, besideUrl: string): JobWorker<Offered> {
  const url = urlOf(name, besideUrl);
  const loader = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(url)})))`;
  const worker = new Worker(needsLoader(besideUrl) ? loader : url, { execArgv: [], eval: needsLoader(besideUrl) });
  return callerOf(name, {
    worker,
    post: (message) => worker.postMessage(message),
    terminate: () => worker.terminate(),
  });
}

/** The same, for work that may fill its heap. A thread that does so with one large value ends its whole process. */
export function startProcess<Offered extends Jobs>(
  name: string,
  besideUrl: string,
  heapMb: number,
): JobWorker<Offered> {
  const worker = fork(urlOf(name, besideUrl), {
    execArgv: [`--max-old-space-size=${heapMb}`, ...(needsLoader(besideUrl) ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  worker.channel?.unref();
  return callerOf(name, {
    worker,
    post: (message) => worker.send(message as Serializable),
    terminate: () => worker.kill('SIGKILL'),
  });
}

/** The worker keeps the server alive only during a call. */
function callerOf<Offered extends Jobs>(name: string, running: Running): JobWorker<Offered> {
  const { worker } = running;
  let failure: Error | undefined;
  let wake: (message?: Message) => void = () => undefined;
  worker.on('message', (message: Message) => wake(message));
  worker.on('error', (error: Error) => (failure ??= error));
  const ended = new Promise<unknown[]>((resolve) => {
    // A process that could not be started only closes.
    for (const event of ['exit', 'close']) worker.once(event, (...codeAndSignal: unknown[]) => resolve(codeAndSignal));
  }).then((codeAndSignal) => {
    const code = codeAndSignal.some((one) => ABORTED.includes(one)) ? OUT_OF_MEMORY : undefined;
    failure ??= Object.assign(new Error(`The ${name} has stopped.`), { code });
    wake();
  });

  async function stop(reason?: Error): Promise<void> {
    failure ??= reason;
    worker.ref();
    running.terminate();
    await ended;
  }

  async function exchange(sent: unknown): Promise<Message> {
    if (failure) throw failure;
    running.post(sent);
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

  return { call: call as unknown as JobWorker<Offered>['call'], failure: () => failure, stop };
}

/** Posting an error as it is would drop its code. */
const fieldsOf = (error: Error): object => ({ ...error, message: error.message, stack: error.stack });

function tellCaller(message: Message): void {
  if (parentPort) parentPort.postMessage(message);
  else process.send?.(message);
}

export function offerJobs(jobs: Jobs): void {
  const port = (parentPort ?? process) as EventEmitter;
  // A signal to the whole group must not cut short what the server is finishing. The process ends once the server has.
  if (!parentPort) for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  async function ask(question: unknown): Promise<unknown> {
    tellCaller({ question });
    const [reply] = await once(port, 'message');
    // A new job in place of the answer means that the caller gave this one up.
    return 'answer' in reply ? reply.answer : new Promise(() => undefined);
  }
  port.on('message', ({ job = '', input }: { job?: string; input: never }) => {
    jobs[job]?.(input, ask as never).then(
      (result) => tellCaller({ result }),
      (error: Error) => tellCaller({ error: fieldsOf(error) }),
    );
  });
}

/** Ends this thread at once, whatever would catch an exception. The process goes on. */
export function endThread(error: Error): never {
  tellCaller({ error: fieldsOf(error), isFatal: true });
  process.exit(1);
}
