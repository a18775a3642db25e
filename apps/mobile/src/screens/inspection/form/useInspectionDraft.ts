import { discardDraft, saveDraft, type InspectionFormData } from '@hei/register';
import { deeperGrade, type AnswerInput, type Grade, type InspectionInput } from '@hei/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { useRegister } from '../../../hooks/useRegister';

export type SetAnswer = (checkId: string, changed: AnswerInput) => void;

interface Options {
  data: InspectionFormData;
  dueGrade: Grade;
  scanned: boolean;
  onSubmit(values: InspectionInput): Promise<void>;
}

export interface InspectionDraft {
  values: InspectionInput;
  /** It began from what an earlier visit left. */
  isRestored: boolean;
  /** The last change could not be written. */
  isUnsaved: boolean;
  /** Stays the same function between renders, and leaves the other answers the same objects. */
  setAnswer: SetAnswer;
  change(changed: Partial<InspectionInput>): void;
  startAgain(): Promise<void>;
  submit(): void;
}

/** The form's values, written to the register with every change. */
export function useInspectionDraft({ data, dueGrade, scanned, onSubmit }: Options): InspectionDraft {
  const register = useRegister();
  const { run } = useCommand();
  const { draft, equipment } = data.detail;
  const blank = (): InspectionInput => ({
    id: register.newId(),
    equipmentId: equipment.id,
    installationId: data.installationId,
    grade: deeperGrade(dueGrade, data.pack?.grade ?? dueGrade),
    answers: {},
    fromScan: scanned,
  });
  const [initialValues] = useState(() => (draft ? { ...draft, fromScan: draft.fromScan || scanned } : blank()));
  const [isRestored, setIsRestored] = useState(draft !== undefined);
  const [isUnsaved, setIsUnsaved] = useState(false);
  const { values, setValues } = useFormik({ initialValues, validateOnChange: false, onSubmit });
  // Formik's values lag by a render, and two changes can come within one.
  const latest = useRef<InspectionInput>(initialValues);

  // Back can come before the last write ends, and the screen beneath must still show the draft.
  const client = useQueryClient();
  const lastSave = useRef<Promise<void>>(undefined);
  useEffect(
    () => () => {
      void lastSave.current?.then(() =>
        client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
      );
    },
    [client],
  );

  const change = useCallback(
    (changed: Partial<InspectionInput>) => {
      latest.current = { ...latest.current, ...changed };
      void setValues(latest.current);
      lastSave.current = saveDraft(register, latest.current).then(
        () => setIsUnsaved(false),
        () => setIsUnsaved(true),
      );
    },
    [register, setValues],
  );

  return {
    values,
    isRestored,
    isUnsaved,
    change,
    setAnswer: useCallback(
      (checkId, changed) => {
        const { answers } = latest.current;
        change({ answers: { ...answers, [checkId]: { ...answers[checkId], ...changed } } });
      },
      [change],
    ),
    async startAgain() {
      if (!(await run(() => discardDraft(register, equipment.id))).ok) return;
      setIsRestored(false);
      latest.current = blank();
      await setValues(latest.current);
    },
    // Not Formik's submit, which would first draw the form twice more for a validation that it does not do here.
    submit: () => void onSubmit({ ...latest.current, fromScan: latest.current.fromScan || scanned }),
  };
}
