import { useCallback, useRef, useState } from 'react';
import type { CommitOptions, Register } from '@hei/register';
import { messageOf, Refusal, t, type Problem } from '@hei/shared';
import { useConfirm, type Confirm } from './useConfirm';
import { useRegister } from './useRegister';

/** Pass `options` on to a command that can end sample cover. */
export type Work<Result> = (register: Register, options: CommitOptions) => Promise<Result>;

/** With no problems, the person declined or the tap was a repeat. */
export type Outcome<Result> = { ok: true; value: Result } | { ok: false; problems: Problem[] };

export interface Command {
  /** Never rejects. */
  run<Result>(work: Work<Result>): Promise<Outcome<Result>>;
  pending: boolean;
  /** Why the last run changed nothing. */
  problems: Problem[];
}

function problemsIn(error: unknown): Problem[] {
  if (error instanceof Refusal) return error.problems;
  return [{ code: 'write-failed', message: t('common.writeFailed', { cause: messageOf(error) }) }];
}

async function attempt<Result>(
  work: Work<Result>,
  register: Register,
  confirm: Confirm,
  options: CommitOptions = {},
): Promise<Outcome<Result>> {
  try {
    return { ok: true, value: await work(register, options) };
  } catch (error) {
    const problems = problemsIn(error);
    const endsCover = problems.find(({ code }) => code === 'ends-cover');
    if (!endsCover || options.endCover) return { ok: false, problems };
    const agreed = await confirm({
      title: t('common.endCover.title'),
      message: `${endsCover.message}\n\n${t('common.endCover.why')}`,
      confirmLabel: t('common.endCover.confirm'),
    });
    return agreed ? attempt(work, register, confirm, { endCover: true }) : { ok: false, problems: [] };
  }
}

/** Runs one write at a time. A failure opens a dialog, unless the screen shows `problems` itself and says `inline`. */
export function useCommand({ inline = false } = {}): Command {
  const register = useRegister();
  const confirm = useConfirm();
  const [state, setState] = useState<Omit<Command, 'run'>>({ pending: false, problems: [] });
  // A second tap can arrive before the first has been rendered.
  const isRunning = useRef(false);

  const run = useCallback<Command['run']>(
    async (work) => {
      if (isRunning.current) return { ok: false, problems: [] };
      isRunning.current = true;
      setState({ pending: true, problems: [] });
      const outcome = await attempt(work, register, confirm);
      const problems = outcome.ok ? [] : outcome.problems;
      isRunning.current = false;
      setState({ pending: false, problems });
      if (problems.length > 0 && !inline) {
        void confirm({ title: t('common.notChanged'), message: problems.map(({ message }) => message).join('\n\n') });
      }
      return outcome;
    },
    [register, confirm, inline],
  );

  return { ...state, run };
}
