import { discardDraft, saveDraft, type EquipmentDetail } from '@hei/register';
import type { AnswerInput, Grade, InspectionInput } from '@hei/shared';
import { useFormik } from 'formik';
import { useCallback, useEffect, useState } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { useRegister } from '../../../hooks/useRegister';

export type SetAnswer = <Part extends keyof AnswerInput>(checkId: string, part: Part, value: AnswerInput[Part]) => void;

interface Options {
  detail: EquipmentDetail;
  dueGrade: Grade;
  scanned: boolean;
  onSubmit(values: InspectionInput): Promise<void>;
}

interface InspectionDraft {
  values: InspectionInput;
  /** It began from what an earlier visit left. */
  isRestored: boolean;
  /** The last change could not be written. */
  isUnsaved: boolean;
  /** Stays the same function between renders, and leaves the other answers the same objects. */
  setAnswer: SetAnswer;
  setGrade(grade: Grade): void;
  setNotes(notes: string): void;
  startAgain(): Promise<void>;
  submit(): void;
}

/** The form's values, written to the register after every change. */
export function useInspectionDraft({ detail, dueGrade, scanned, onSubmit }: Options): InspectionDraft {
  const register = useRegister();
  const { run } = useCommand();
  const { draft, equipment } = detail;
  const blank = (): InspectionInput => ({
    id: register.newId(),
    equipmentId: equipment.id,
    grade: dueGrade,
    answers: {},
    fromScan: scanned,
  });
  const [initialValues] = useState(() => (draft ? { ...draft, fromScan: draft.fromScan || scanned } : blank()));
  const [isRestored, setIsRestored] = useState(draft !== undefined);
  const [isEdited, setIsEdited] = useState(false);
  const [isUnsaved, setIsUnsaved] = useState(false);
  const { values, setFieldValue, setValues } = useFormik({
    initialValues,
    validateOnChange: false,
    onSubmit,
  });

  useEffect(() => {
    if (!isEdited) return;
    saveDraft(register, values).then(
      () => setIsUnsaved(false),
      () => setIsUnsaved(true),
    );
  }, [register, values, isEdited]);

  const change = useCallback(
    (path: string, value: unknown) => {
      setIsEdited(true);
      void setFieldValue(path, value);
    },
    [setFieldValue],
  );

  return {
    values,
    isRestored,
    isUnsaved,
    setAnswer: useCallback((checkId, part, value) => change(`answers.${checkId}.${part}`, value), [change]),
    setGrade: (grade) => change('grade', grade),
    setNotes: (notes) => change('notes', notes),
    async startAgain() {
      if (!(await run(() => discardDraft(register, equipment.id))).ok) return;
      setIsEdited(false);
      setIsRestored(false);
      await setValues(blank());
    },
    // Formik's own submit would draw the form twice more first, to run a validation that is not Formik's here.
    submit: () => void onSubmit(values),
  };
}
