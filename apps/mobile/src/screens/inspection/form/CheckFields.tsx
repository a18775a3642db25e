import type { PreviousReading } from '@hei/register';
import {
  answerInputSchema,
  failSeverity,
  formatDay,
  mustFail,
  needsSeverityReason,
  t,
  type Answer,
  type AnswerInput,
  type Check,
  type RepairInput,
  type TrackedFault,
} from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { Callout, ChoiceField, TextField } from '../../../components';
import { SEVERITY_OPTIONS } from '../../../features/inspection/options';
import { NoteField } from './NoteField';

interface Props {
  check: Check;
  given: AnswerInput;
  testID: string;
  onChange(changed: AnswerInput): void;
}

export function ReadingField({
  check,
  given,
  previous,
  testID,
  onChange,
}: Props & { previous: PreviousReading | undefined }): ReactElement {
  // "0." is on its way to a number, so an error waits until the field is left.
  const [isTyping, setIsTyping] = useState(false);
  return (
    <TextField
      optional
      label={t('inspection.form.reading', { unit: check.unit ?? '' })}
      hint={previous && t('inspection.form.previous', { ...previous, on: formatDay(previous.on) })}
      error={isTyping ? undefined : answerInputSchema.shape.reading.safeParse(given.reading).error?.issues[0]?.message}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={given.reading}
      testID={`${testID}-reading`}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      onChange={(reading) => onChange({ reading })}
    />
  );
}

export function SeverityFields({
  check,
  given,
  isUnsuitable,
  testID,
  onChange,
}: Props & { isUnsuitable: boolean }): ReactElement {
  const severity = failSeverity(check, given, isUnsuitable);
  return (
    <>
      <ChoiceField
        label={t('inspection.form.severity')}
        hint={severity === 'high' ? t('inspection.form.highHint') : undefined}
        options={SEVERITY_OPTIONS}
        value={severity}
        disabled={mustFail(check, isUnsuitable)}
        testID={`${testID}-severity`}
        onChange={(chosen) => onChange({ severity: chosen })}
      />
      {needsSeverityReason(check, given, isUnsuitable) && (
        <NoteField
          optional={false}
          multiline={false}
          label={t('inspection.form.severityReason', { suggested: t(`terms.severity.${check.severity}`) })}
          value={given.severityReason}
          testID={`${testID}-severity-reason`}
          onChange={(severityReason) => onChange({ severityReason })}
        />
      )}
    </>
  );
}

const REPAIR_OPTIONS = [
  { value: true, label: t('inspection.form.repaired') },
  { value: false, label: t('inspection.form.notRepaired') },
];

interface OpenFaultProps {
  fault: TrackedFault;
  answer: Answer | undefined;
  repair: RepairInput | undefined;
  onChange(repair: RepairInput): void;
}

/** Under the check that raised it. A Fail confirms it, and a Pass asks whether it was repaired. */
export function OpenFault({ fault, answer, repair, onChange }: OpenFaultProps): ReactElement {
  const testID = `check-${fault.checkId}`;
  return (
    <>
      <Callout
        tone="warning"
        title={t('inspection.form.faultSince', {
          severity: t(`terms.severity.${fault.severity}`),
          day: formatDay(fault.raisedOn),
        })}
        message={answer === 'fail' ? t('inspection.form.confirms') : undefined}
        testID={`${testID}-open-fault`}
      />
      {answer === 'pass' && (
        <ChoiceField
          label={t('inspection.form.wasRepaired')}
          hint={repair && t(repair.isRepaired ? 'inspection.form.closes' : 'inspection.form.staysOpen')}
          options={REPAIR_OPTIONS}
          value={repair?.isRepaired}
          testID={`${testID}-repaired`}
          onChange={(isRepaired) => onChange({ ...repair, isRepaired })}
        />
      )}
      {answer === 'pass' && repair?.isRepaired && !fault.repair && (
        <NoteField
          optional={false}
          label={t('inspection.form.repairNote')}
          value={repair.note}
          testID={`${testID}-repair-note`}
          onChange={(note) => onChange({ ...repair, note })}
        />
      )}
    </>
  );
}
