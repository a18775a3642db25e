// Both ends of a call to a browser's worker.

import { Refusal, t, type Problem } from '@hei/shared';

/** An error loses its class on the way, so a refusal goes as its problems. */
type Reply<Result> = { result: Result } | { problems: Problem[] } | { error: unknown };

/** In the page. A worker takes one request at a time. */
export function askWorker<Result>(worker: Worker, request: unknown): Promise<Result> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Reply<Result>>) => {
      if ('result' in data) resolve(data.result);
      else reject('problems' in data ? new Refusal(data.problems) : data.error);
    };
    worker.onerror = (event) => {
      // Otherwise the page would take it for a crash of its own.
      event.preventDefault();
      reject(new Error(event.message || t('importScreen.readerMissing')));
    };
    worker.postMessage(request);
  });
}

/** In the worker. */
export function answerWith<Request>(answer: (request: Request) => unknown): void {
  async function replyTo(request: Request): Promise<Reply<unknown>> {
    try {
      return { result: await answer(request) };
    } catch (error) {
      return error instanceof Refusal ? { problems: error.problems } : { error };
    }
  }
  self.onmessage = async ({ data }: MessageEvent<Request>) => self.postMessage(await replyTo(data));
}
