import { useEffect, useRef, useState } from 'react';
import type { Register } from '@hei/register';
import type { Problem } from '@hei/shared';
import { paced } from './paced';
import { useCommand } from './useCommand';
import { useStopBeforeWipe } from './useMode';
import { warnBeforeUnload } from '../platform/unload';

export interface JobState<Progress> {
  /** Gives `undefined` if the work failed or was cancelled. */
  run<Result>(
    work: (register: Register, job: { signal: AbortSignal; onProgress(progress: Progress): void }) => Promise<Result>,
  ): Promise<Result | undefined>;
  cancel(): void;
  pending: boolean;
  /** Set once the work has begun in earnest. */
  progress?: Progress;
  problems: Problem[];
}

/** One long piece of work at a time, which stops when its screen closes or the app is reset. */
export function useJob<Progress>(): JobState<Progress> {
  const { run, pending, problems } = useCommand({ inline: true });
  const [progress, setProgress] = useState<Progress>();
  const running = useRef<{ controller: AbortController; result: Promise<unknown> }>(undefined);
  const cancel = (): void => running.current?.controller.abort();

  useEffect(() => (pending ? warnBeforeUnload() : undefined), [pending]);
  useEffect(() => cancel, []);
  useStopBeforeWipe(() => {
    cancel();
    return Promise.allSettled([running.current?.result]);
  });

  return {
    async run(work) {
      const outcome = await run((register) => {
        const controller = new AbortController();
        const result = work(register, { signal: controller.signal, onProgress: paced(setProgress) });
        running.current = { controller, result };
        return result.finally(() => setProgress(undefined));
      });
      return outcome.ok ? outcome.value : undefined;
    },
    cancel,
    pending,
    progress,
    problems: problems.filter(({ code }) => code !== 'cancelled'),
  };
}
