import { useEffect, useMemo, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import {
  previewImport,
  runImport,
  type ImportChoices,
  type ImportPlan,
  type Register,
  type Sheet,
} from '@hei/register';
import { Refusal, t, type Problem } from '@hei/shared';
import { paced } from '../../hooks/paced';
import { useCommand } from '../../hooks/useCommand';
import { useAsk } from '../../hooks/useConfirm';
import { useRegister } from '../../hooks/useRegister';
import { pickFile } from '../../platform/files';
import type { PickedFile } from '../../platform/files.types';
import { prepareToReadSheets, readSheets } from '../../platform/spreadsheet';
import { showToast } from '../../platform/toast';

export interface OpenFile {
  picked: PickedFile;
  /** The one that the person chose, if any. */
  encoding?: string;
  sheets: Sheet[];
  choices: ImportChoices;
}

export type Step = 'reading' | 'checking' | 'loading';

interface ImportState {
  file?: OpenFile;
  /** Stays on screen while a newer one is being made. */
  plan?: ImportPlan;
  work?: { step: Step; done: number };
  isLoaded?: boolean;
  problems?: Problem[];
}

export interface ImportActions {
  pick(): Promise<void>;
  choose(choices: ImportChoices): void;
  chooseEncoding(encoding: string | undefined): void;
  /** Shows why nothing was loaded, over a fresh preview. */
  previewAgain(problems: Problem[]): void;
}

export interface Importer extends ImportState {
  actions: ImportActions;
  load(): Promise<void>;
}

function importActions(register: Register, setState: Dispatch<SetStateAction<ImportState>>): ImportActions {
  let latest: OpenFile | undefined;
  const update = (changes: ImportState): void => setState((before) => ({ ...before, ...changes }));

  function fail(error: unknown): void {
    const message = t('importScreen.failed', { cause: (error as Error).message });
    setState({ problems: error instanceof Refusal ? error.problems : [{ code: 'unreadable', message }] });
  }

  async function preview(file: OpenFile, problems?: Problem[]): Promise<void> {
    latest = file;
    const updateIfLatest = (changes: ImportState): unknown => latest === file && update(changes);
    const showProgress = paced((done: number) => updateIfLatest({ work: { step: 'checking', done } }));
    update({ file, problems });
    showProgress(0);
    updateIfLatest({ plan: await previewImport(register, file.sheets, file.choices, showProgress), work: undefined });
  }

  async function pick(): Promise<void> {
    prepareToReadSheets();
    const picked = await pickFile();
    if (!picked) return;
    latest = undefined;
    setState({ work: { step: 'reading', done: 0 } });
    await preview({ picked, sheets: await readSheets(picked), choices: { answers: {} } });
  }

  async function readAgain({ picked }: OpenFile, encoding: string | undefined): Promise<void> {
    update({ work: { step: 'reading', done: 0 } });
    const sheets = await readSheets(picked, encoding);
    if (latest?.picked === picked) await preview({ ...latest, encoding, sheets });
  }

  return {
    pick: () => pick().catch(fail),
    choose: (choices) => void (latest && preview({ ...latest, choices }).catch(fail)),
    chooseEncoding: (encoding) => void (latest && readAgain(latest, encoding).catch(fail)),
    previewAgain: (problems) => void (latest && preview({ ...latest }, problems).catch(fail)),
  };
}

export function useImport(): Importer {
  const register = useRegister();
  const command = useCommand({ inline: true });
  const [state, setState] = useState<ImportState>({});
  const actions = useMemo(() => importActions(register, setState), [register]);
  const update = (changes: ImportState): void => setState((before) => ({ ...before, ...changes }));
  const ask = useAsk();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function load(): Promise<void> {
    const { plan } = state;
    if (!plan) return;
    const outcome = await command.run((_, options) => {
      const onProgress = paced((done: number) => update({ work: { step: 'loading', done }, problems: undefined }));
      onProgress(0);
      return runImport(register, plan, { ...options, onProgress });
    });
    update({ work: undefined, isLoaded: outcome.ok });
    // The load goes on if the screen is left, and its outcome must still be told.
    if (outcome.ok && !isOpen.current)
      showToast(t('importScreen.done', { count: plan.counts.create + plan.counts.update }));
    if (outcome.ok || outcome.problems.length === 0) return;
    if (isOpen.current) return actions.previewAgain(outcome.problems);
    await ask({
      title: t('importScreen.notLoaded'),
      message: outcome.problems.map(({ message }) => message).join('\n\n'),
    });
  }

  return { ...state, actions, load };
}
