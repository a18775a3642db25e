import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import type { CommitOptions, Register } from '@hei/register';
import { problemsOf, type Problem } from '@hei/shared';
import { useCommand } from './useCommand';

interface FormOptions<Values, Input, Result> {
  /** What the fields hold, with a key for each. Read once, so a sync cannot replace what is being typed. */
  initialValues: Values;
  schema: z.ZodType<Input>;
  /** Turns the fields into what `schema` checks, where they differ: text into a number, blank into `undefined`. */
  toInput?(values: Values): unknown;
  save(register: Register, input: Input, options: CommitOptions): Promise<Result>;
  /** Called once the form no longer guards against leaving. */
  onSaved(result: Result): void;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
  testID: string;
}

export interface FormStatus {
  submit(): void;
  pending: boolean;
  hasUnsavedChanges: boolean;
  /** What stopped the last save and has not been edited since, at a field or not. */
  problems: Problem[];
  /** Those of `problems` that belong to no field of this form. */
  generalProblems: Problem[];
  /** Counts the saves that were stopped. */
  failures: number;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  setValues(values: Partial<Values>): void;
  /** Spread onto a field: `<TextField label="Name" {...form.field('name')} />`. Its testID is `field-name`. */
  field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
}

const fieldOf = (problem: Problem): string => problem.field?.split('.')[0] ?? '';
const kebabCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** Formik holds the values, the register's own zod schema checks them, and a refusal lands on the field that it names. */
export function useForm<Values extends object, Input, Result>({
  initialValues,
  schema,
  toInput = (values) => values,
  save,
  onSaved,
}: FormOptions<Values, Input, Result>): Form<Values> {
  const command = useCommand({ inline: true });
  const [startValues] = useState(initialValues);
  const [{ problems, failures }, setStopped] = useState({ problems: [] as Problem[], failures: 0 });
  const [saved, setSaved] = useState<{ result: Result }>();
  const stop = (found: Problem[]): void => setStopped((last) => ({ problems: found, failures: last.failures + 1 }));

  const formik = useFormik({
    initialValues: startValues,
    validateOnChange: false,
    async onSubmit(values) {
      if (saved) return;
      const parsed = schema.safeParse(toInput(values));
      if (!parsed.success) return stop(problemsOf(parsed.error));
      const outcome = await command.run((register, options) => save(register, parsed.data, options));
      if (outcome.ok) setSaved({ result: outcome.value });
      else if (outcome.problems.length > 0) stop(outcome.problems);
    },
  });

  const announceSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) announceSaved(saved.result);
  }, [saved]);

  function setValues(changed: Partial<Values>): void {
    void formik.setValues((values) => ({ ...values, ...changed }));
    setStopped((last) => ({ ...last, problems: last.problems.filter((problem) => !(fieldOf(problem) in changed)) }));
  }

  return {
    values: formik.values,
    setValues,
    field: (name) => ({
      value: formik.values[name],
      onChange: (value) => setValues({ [name]: value } as object),
      error: [...new Set(problems.flatMap((p) => (fieldOf(p) === name ? p.message : [])))].join('\n') || undefined,
      testID: `field-${kebabCase(name)}`,
    }),
    submit: () => void formik.submitForm(),
    pending: command.pending,
    hasUnsavedChanges: formik.dirty && !saved,
    problems: saved ? [] : problems,
    generalProblems: saved ? [] : problems.filter((problem) => !(fieldOf(problem) in startValues)),
    failures,
  };
}
