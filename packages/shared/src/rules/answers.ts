import type { z } from 'zod';
import {
  answerInputSchema,
  otherDefectSchema,
  photosIn,
  type AnswerInput,
  type Check,
  type FormChecks,
  type InspectionInput,
  type Remark,
} from '../checklists';
import type { TrackedFault } from '../faults/track-fault';
import { t } from '../i18n';
import { noteText } from '../types/fields';
import { ANSWERS, SEVERITIES, type Answer, type Severity } from '../types/vocabulary.types';
import type { Problem } from '../utils/refusal';

type Answers = InspectionInput['answers'];

/** These compare the nameplate with the area, so on an unsuitable item none is passed unseen. */
const RATING_CHECKS = ['group-and-class', 't-ratings'];

export function mustFail({ id }: Check, isUnsuitable: boolean): boolean {
  return isUnsuitable && id === 'suits-zone';
}

export function allowedAnswers(check: Check, isUnsuitable: boolean): readonly Answer[] {
  if (mustFail(check, isUnsuitable)) return ['fail'];
  return check.isCore ? ['pass', 'fail'] : ANSWERS;
}

/** The inspector's answer, or else the N/A that the equipment's type gives. */
export function answerTo(check: Check, given: AnswerInput | undefined): Answer | undefined {
  return given?.answer ?? (check.notApplicable ? 'na' : undefined);
}

export function failSeverity(check: Check, given: AnswerInput, isUnsuitable: boolean): Severity {
  return mustFail(check, isUnsuitable) ? 'high' : (given.severity ?? check.severity);
}

export function needsSeverityReason(check: Check, given: AnswerInput, isUnsuitable: boolean): boolean {
  const severity = failSeverity(check, given, isUnsuitable);
  return given.answer === 'fail' && SEVERITIES.indexOf(severity) < SEVERITIES.indexOf(check.severity);
}

function holdsFinding(given: AnswerInput = {}): boolean {
  return given.answer === 'fail' || !!given.note?.trim() || !!given.reading?.trim() || photosIn(given).length > 0;
}

/** Checks that are no longer asked, but have a Fail, note, reading or photo, which must not vanish with them. */
export function leftoverChecks({ deeper, foreign }: FormChecks, answers: Answers): Check[] {
  return [...deeper, ...foreign].filter(({ id }) => holdsFinding(answers[id]));
}

/** False for a form on which only the grade was chosen. */
export function holdsWork({ answers, otherDefects, notes, photos }: InspectionInput): boolean {
  const isAnswered = Object.values(answers).some((given) => given.answer !== undefined || holdsFinding(given));
  return isAnswered || !!otherDefects?.length || !!notes || !!photos?.length;
}

export interface FormProgress {
  /** The checks that are answered one by one: core ones, and those with an open fault. */
  oneByOne: Check[];
  rest: Check[];
  /** The first of `oneByOne` that lacks its answer, or the answer to "was it repaired?". */
  next: Check | undefined;
  /** How many checks Pass the rest would answer. */
  restLeft: number;
  done: number;
  failed: number;
}

export function formProgress(
  { asked, isUnsuitable }: FormChecks,
  { answers, repairs = {} }: InspectionInput,
  openFaults: readonly TrackedFault[],
): FormProgress {
  const faultsOf = ({ id }: Check): TrackedFault[] => openFaults.filter(({ checkId }) => checkId === id);
  const oneByOne = asked.filter(
    (check) => check.isCore || faultsOf(check).length > 0 || (isUnsuitable && RATING_CHECKS.includes(check.id)),
  );
  const rest = asked.filter((check) => !oneByOne.includes(check));
  const left = asked.filter((check) => {
    const answer = answerTo(check, answers[check.id]);
    if (!answer || !allowedAnswers(check, isUnsuitable).includes(answer)) return true;
    return answer === 'pass' && faultsOf(check).some(({ id }) => !repairs[id]);
  });
  return {
    oneByOne,
    rest,
    next: left.find((check) => oneByOne.includes(check)),
    restLeft: left.filter((check) => rest.includes(check)).length,
    done: asked.length - left.length,
    failed: asked.filter(({ id }) => answers[id]?.answer === 'fail').length,
  };
}

/** Passes those of `rest` that have no answer yet. */
export function passTheRest(rest: readonly Check[], answers: Answers): Answers {
  const passed = rest
    .filter((check) => !answerTo(check, answers[check.id]))
    .map(({ id }): [string, AnswerInput] => [id, { ...answers[id], answer: 'pass', withTheRest: true }]);
  return { ...answers, ...Object.fromEntries(passed) };
}

/** What the record keeps of a check besides its answer, if anything. */
export function remarkOn(check: Check, given: AnswerInput, isUnsuitable: boolean): Remark | undefined {
  const photos = photosIn(given);
  const parts = {
    note: given.note || undefined,
    photos: photos.length > 0 ? photos : undefined,
    reading: given.reading ? { value: given.reading, unit: check.unit ?? '' } : undefined,
    severityReason: needsSeverityReason(check, given, isUnsuitable) ? given.severityReason : undefined,
    notApplicable: answerTo(check, given) === 'na' ? check.notApplicable : undefined,
  };
  return Object.values(parts).some(Boolean) ? { checkId: check.id, ...parts } : undefined;
}

function problemAt(field: string, name: string, code: string, problem: string): Problem {
  return { code, field, message: t('inspection.problems.at', { name, problem }) };
}

/** Each problem names the part of the form that it is in, since that may be far off the screen. */
function invalidAt(field: string, name: string, schema: z.ZodType, value: unknown): Problem[] {
  return (schema.safeParse(value).error?.issues ?? []).map(({ message }) => problemAt(field, name, 'invalid', message));
}

function brokenRule(
  check: Check,
  given: AnswerInput,
  { asked, deeper, isUnsuitable }: FormChecks,
): 'hidden-fail' | 'severity-reason' | 'unsuitable' | 'core-check' | undefined {
  if (given.answer === 'fail' && deeper.includes(check)) return 'hidden-fail';
  if (needsSeverityReason(check, given, isUnsuitable) && !given.severityReason?.trim()) return 'severity-reason';
  if (!asked.includes(check)) return undefined;
  if (mustFail(check, isUnsuitable) && given.answer !== 'fail') return 'unsuitable';
  return check.isCore && (given.answer === 'na' || given.withTheRest) ? 'core-check' : undefined;
}

/** Why a form cannot be submitted. A problem at a check has the field `answers.<check id>`. */
export function answerProblems(
  checks: FormChecks,
  { answers, otherDefects = [], repairs = {}, notes }: InspectionInput,
  openFaults: readonly TrackedFault[],
): Problem[] {
  const count = checks.asked.filter((check) => !answerTo(check, answers[check.id])).length;
  if (count > 0) return [{ code: 'unanswered', field: 'answers', message: t('refusals.unanswered', { count }) }];

  const atChecks = [...checks.asked, ...leftoverChecks(checks, answers)].flatMap((check) => {
    const given = answers[check.id] ?? {};
    const [field, name] = [
      `answers.${check.id}`,
      t('inspection.problems.check', { text: check.text.replace(/\.$/, '') }),
    ];
    const code = brokenRule(check, given, checks);
    if (code) return problemAt(field, name, code, t(`inspection.problems.${code}`));
    const repaired = openFaults.filter(
      ({ id, checkId }) => checkId === check.id && given.answer === 'pass' && repairs[id]?.isRepaired,
    );
    if (repaired.some(({ id, repair }) => !repair && !repairs[id]?.note?.trim()))
      return problemAt(field, name, 'repair-note', t('inspection.problems.repairNote'));
    return [
      ...invalidAt(field, name, answerInputSchema, given),
      ...repaired.flatMap(({ id }) => invalidAt(field, name, noteText.optional(), repairs[id]?.note)),
    ];
  });
  const atDefects = otherDefects.flatMap((defect, index) =>
    invalidAt(`otherDefects.${index}`, t('inspection.defect.title', { number: index + 1 }), otherDefectSchema, defect),
  );
  return [...atChecks, ...atDefects, ...invalidAt('notes', t('inspection.notes'), noteText.optional(), notes)];
}
