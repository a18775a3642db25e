import { useEffect, useRef, useState } from 'react';
import type { BackupJob, BackupProgress, Register } from '@hei/register';
import type { Problem } from '@hei/shared';
import { useCommand } from '../../hooks/useCommand';
import { useStopBeforeWipe } from '../../hooks/useMode';
import { warnBeforeUnload } from '../../platform/unload';

export interface BackupJobState {
  /** Gives `undefined` if the work failed or was cancelled. */
  run<Result>(work: (register: Register, job: BackupJob) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
  pending: boolean;
  /** Set once the work has begun in earnest. */
  progress?: BackupProgress;
  problems: Problem[];
}

/** One long piece of backup work at a time, which stops when its screen closes or the app is reset. */
export function useBackupJob(): BackupJobState {
  const { run, pending, problems } = useCommand({ inline: true });
  const [progress, setProgress] = useState<BackupProgress>();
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
        const result = work(register, { signal: controller.signal, onProgress: setProgress });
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
