import { useCallback, useRef, useState } from 'react';
import { setAuthor, type CommitOptions, type Register } from '@hei/register';
import { messageOf, Refusal, t, type Problem } from '@hei/shared';
import { useAsk, type Ask } from './useConfirm';
import { useRegister } from './useRegister';

/** Pass `options` on to the command: they hold the person's answers to what it asked. */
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

type Asker = (ask: Ask, message: string, register: Register) => Promise<CommitOptions | undefined>;

/** Refusals that are questions, by code. Each gives the options to try again with, unless the person declines. */
const QUESTIONS: Record<string, Asker> = {
  async 'needs-name'(ask, message, register) {
    const name = await ask({
      title: t('activity.whoAreYou'),
      message,
      field: { label: t('inspection.yourName'), hint: t('inspection.nameHint') },
      confirmLabel: t('reasons.confirm'),
    });
    if (!name) return undefined;
    await setAuthor(register, name);
    return {};
  },
  async 'is-correction'(ask, message) {
    const options = (['correction', 'real'] as const).map((value) => ({
      value,
      label: t(`reasons.unitChange.${value}`),
    }));
    const answer = await ask({
      title: t('reasons.unitChange.title'),
      message,
      field: { label: t('reasons.unitChange.label'), options },
      confirmLabel: t('reasons.confirm'),
    });
    return answer ? { unitChange: answer as CommitOptions['unitChange'] } : undefined;
  },
  async 'open-faults'(ask, message) {
    const options = (['keep', 'set-aside', 'close'] as const).map((value) => ({
      value,
      label: t(`faults.outcome.${value}`),
    }));
    const answer = await ask({
      title: t('faults.outcome.title'),
      message,
      field: { label: t('faults.outcome.label'), options },
      confirmLabel: t('reasons.confirm'),
    });
    return answer ? { openFaults: answer as CommitOptions['openFaults'] } : undefined;
  },
  async 'ends-cover'(ask, message) {
    const answer = await ask({
      title: t('common.endCover.title'),
      message: `${message}\n\n${t('common.endCover.why')}`,
      confirmLabel: t('common.endCover.confirm'),
    });
    return answer === undefined ? undefined : { endCover: true };
  },
  async 'tightens-lot'(ask, message) {
    const answer = await ask({
      title: t('lotRules.warnings.title'),
      message,
      confirmLabel: t('lotRules.warnings.confirm'),
    });
    return answer === undefined ? undefined : { tightenLot: true };
  },
  async 'needs-reason'(ask, message) {
    const reason = await ask({
      title: t('reasons.title'),
      message,
      field: { label: t('reasons.label'), hint: t('reasons.hint') },
      confirmLabel: t('reasons.confirm'),
    });
    return reason ? { reason } : undefined;
  },
};

async function attempt<Result>(work: Work<Result>, register: Register, ask: Ask): Promise<Outcome<Result>> {
  const asked = new Set<string>();
  let options: CommitOptions = {};
  for (;;) {
    try {
      return { ok: true, value: await work(register, options) };
    } catch (error) {
      const problems = problemsIn(error);
      for (const { code, message } of problems) {
        const question = QUESTIONS[code];
        if (!question || asked.has(code)) return { ok: false, problems };
        asked.add(code);
        const answer = await question(ask, message, register);
        if (!answer) return { ok: false, problems: [] };
        options = { ...options, ...answer };
      }
    }
  }
}

/** Runs one write at a time. A failure opens a dialog, unless the screen shows `problems` itself and says `inline`. */
export function useCommand({ inline = false } = {}): Command {
  const register = useRegister();
  const ask = useAsk();
  const [state, setState] = useState<Omit<Command, 'run'>>({ pending: false, problems: [] });
  // A second tap can arrive before the first has been rendered.
  const isRunning = useRef(false);

  const run = useCallback<Command['run']>(
    async (work) => {
      if (isRunning.current) return { ok: false, problems: [] };
      isRunning.current = true;
      setState({ pending: true, problems: [] });
      const outcome = await attempt(work, register, ask).catch((error: unknown) => ({
        ok: false as const,
        problems: problemsIn(error),
      }));
      const problems = outcome.ok ? [] : outcome.problems;
      isRunning.current = false;
      setState({ pending: false, problems });
      if (problems.length > 0 && !inline) {
        void ask({ title: t('common.notChanged'), message: problems.map(({ message }) => message).join('\n\n') });
      }
      return outcome;
    },
    [register, ask, inline],
  );

  return { ...state, run };
}
