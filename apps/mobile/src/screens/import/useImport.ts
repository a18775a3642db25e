import { useRef, useState } from 'react';
import { previewImport, runImport, type ImportChoices, type ImportPlan, type Sheet } from '@hei/register';
import { Refusal, t, type Problem } from '@hei/shared';
import { useCommand } from '../../hooks/useCommand';
import { useRegister } from '../../hooks/useRegister';
import { pickFile } from '../../platform/files';
import type { PickedFile } from '../../platform/files.types';
import { readSheets } from '../../platform/spreadsheet';

export interface OpenFile {
  picked: PickedFile;
  /** The one that the person chose, if any. */
  encoding?: string;
  sheets: Sheet[];
  choices: ImportChoices;
}

interface ImportState {
  file?: OpenFile;
  /** Stays on screen while a newer one is being made. */
  plan?: ImportPlan;
  work?: { step: 'reading' | 'checking' | 'loading'; done: number };
  isLoaded?: boolean;
  problems?: Problem[];
}

export interface Importer extends ImportState {
  pick(): Promise<void>;
  choose(choices: ImportChoices): void;
  chooseEncoding(encoding: string | undefined): void;
  load(): Promise<void>;
}

export function useImport(): Importer {
  const register = useRegister();
  const command = useCommand({ inline: true });
  const [state, setState] = useState<ImportState>({});
  const latest = useRef<OpenFile>(undefined);
  const update = (changes: ImportState): void => setState((before) => ({ ...before, ...changes }));

  function fail(error: unknown): void {
    const message = t('importScreen.failed', { cause: (error as Error).message });
    setState({ problems: error instanceof Refusal ? error.problems : [{ code: 'unreadable', message }] });
  }

  async function preview(file: OpenFile, problems?: Problem[]): Promise<void> {
    latest.current = file;
    const updateIfLatest = (changes: ImportState): unknown => latest.current === file && update(changes);
    const showProgress = (done: number): unknown => updateIfLatest({ work: { step: 'checking', done } });
    update({ file, problems });
    showProgress(0);
    updateIfLatest({ plan: await previewImport(register, file.sheets, file.choices, showProgress), work: undefined });
  }

  async function pick(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    latest.current = undefined;
    setState({ work: { step: 'reading', done: 0 } });
    await preview({ picked, sheets: await readSheets(picked), choices: { answers: {} } });
  }

  async function readAgain(file: OpenFile, encoding: string | undefined): Promise<void> {
    update({ work: { step: 'reading', done: 0 } });
    const sheets = await readSheets(file.picked, encoding);
    if (latest.current?.picked === file.picked) await preview({ ...latest.current, encoding, sheets });
  }

  async function load(): Promise<void> {
    const { file, plan } = state;
    if (!file || !plan) return;
    const onProgress = (done: number): void => update({ work: { step: 'loading', done }, problems: undefined });
    const outcome = await command.run((_, options) => {
      onProgress(0);
      return runImport(register, plan, { ...options, onProgress }).finally(() => update({ work: undefined }));
    });
    if (outcome.ok) update({ isLoaded: true });
    else if (outcome.problems.length > 0) await preview(file, outcome.problems);
  }

  return {
    ...state,
    pick: () => pick().catch(fail),
    choose: (choices) => void (state.file && preview({ ...state.file, choices }).catch(fail)),
    chooseEncoding: (encoding) => void (state.file && readAgain(state.file, encoding).catch(fail)),
    load: () => load().catch(fail),
  };
}
