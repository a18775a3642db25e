/** What a person can do to a fault: the input of each action, when it applies, and the events that it adds. */
import { z } from 'zod';
import { photoList } from '../checklists/findings';
import { t } from '../i18n';
import { SAFEGUARDS, type FaultStep } from '../records';
import {
  daySchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  noteText,
  oneOf,
  personText,
  requiredText,
  text,
} from '../types/fields';
import { SEVERITIES, type Day } from '../types/vocabulary.types';
import { addMonths, formatDay } from '../utils/days';
import { parseOrRefuse, refuse } from '../utils/refusal';
import { severityRank, type TrackedFault } from './track-fault';

/** A mistyped year must not put a fault out of sight. */
const MAX_EXTENSION_YEARS = 5;

const note = noteText.optional();
const reason = requiredText(MAX_NOTE_LENGTH);
const photos = photoList.optional();
const recheck = oneOf(['pass', 'fail']);

export const faultInputSchema = z.object({
  /** Chosen when the form opens, so that submitting twice raises one fault. */
  id: idSchema.optional(),
  equipmentId: idSchema,
  /** One of the item's checks. Without it, `defect` says what is wrong. */
  checkId: idSchema.optional(),
  defect: text(MAX_NAME_LENGTH).optional(),
  severity: oneOf(SEVERITIES),
  note,
  photos,
});
export type FaultInput = z.infer<typeof faultInputSchema>;

export const faultActionSchema = z.discriminatedUnion('does', [
  z.object({ does: z.literal('comment'), note, photos }),
  z.object({ does: z.literal('assign'), owner: personText, note }),
  z.object({ does: z.literal('work-order'), workOrder: text(MAX_NAME_LENGTH), note }),
  z.object({ does: z.literal('make-safe'), safeguard: oneOf(SAFEGUARDS), note: reason, photos }),
  z.object({ does: z.literal('lift-safeguard'), note: reason }),
  z.object({ does: z.literal('regrade'), severity: oneOf(SEVERITIES), note: reason }),
  z.object({ does: z.literal('extend'), fixBy: z.string(t('validation.required')).pipe(daySchema), note: reason }),
  z.object({ does: z.literal('repair'), note: reason, photos, on: daySchema.optional() }),
  z.object({ does: z.literal('close'), note, photos, recheck: recheck.optional() }),
  z.object({ does: z.literal('reopen'), note: reason, photos }),
  z.object({ does: z.literal('withdraw'), note: reason }),
]);
export type FaultAction = z.infer<typeof faultActionSchema>;
type ActionOf<Does> = Extract<FaultAction, { does: Does }>;

/** The repair, unless one is recorded already, and then the re-check. Only a passed one closes the fault. */
export function recheckSteps(
  fault: TrackedFault,
  result: 'pass' | 'fail',
  evidence: Pick<FaultStep, 'note' | 'photos'>,
): FaultStep[] {
  const kind = result === 'pass' ? 'recheck-passed' : 'recheck-failed';
  const steps: FaultStep[] = fault.repair ? [{ kind, ...evidence }] : [{ kind: 'repaired', ...evidence }, { kind }];
  return result === 'pass' ? [...steps, { kind: 'closed' }] : steps;
}

function closingSteps(fault: TrackedFault, action: ActionOf<'close'>): FaultStep[] {
  const evidence = { note: action.note, photos: action.photos };
  if (!action.note && (!fault.repair || action.recheck === 'fail')) refuse('invalid', t('validation.required'), 'note');
  if (action.recheck) return recheckSteps(fault, action.recheck, evidence);
  if (fault.severity === 'high') refuse('needs-recheck', t('faults.refusals.needsRecheck'), 'recheck');
  return [{ kind: 'closed', ...evidence }];
}

function checkExtension(fault: TrackedFault, fixBy: Day, today: Day): void {
  if (fixBy <= fault.fixBy)
    refuse('not-later', t('faults.refusals.notLater', { day: formatDay(fault.fixBy) }), 'fixBy');
  if (fixBy < today) refuse('past-date', t('faults.refusals.pastDeadline'), 'fixBy');
  if (fixBy > addMonths(today, 12 * MAX_EXTENSION_YEARS)) {
    refuse('implausible-date', t('faults.refusals.tooFar', { years: MAX_EXTENSION_YEARS }), 'fixBy');
  }
}

/** A repair cannot answer a defect that was seen after it. */
function checkRepairDay({ lastFoundOn }: TrackedFault, on: Day, today: Day): void {
  if (on > today) refuse('future-date', t('faults.refusals.futureRepair'), 'on');
  if (on < lastFoundOn) refuse('early-repair', t('faults.refusals.earlyRepair', { day: formatDay(lastFoundOn) }), 'on');
}

/** The events that an action adds, which are none if it changes nothing. Throws a `Refusal` if it does not apply. */
export function stepsFor(fault: TrackedFault, input: FaultAction, today: Day): FaultStep[] {
  const action = parseOrRefuse(faultActionSchema, input);
  const { does, ...details } = action;
  if (fault.ending && does !== 'comment' && does !== 'reopen') refuse('already-closed', t('refusals.alreadyClosed'));

  switch (action.does) {
    case 'comment':
      if (!action.note && !action.photos?.length) refuse('invalid', t('validation.required'), 'note');
      return [{ kind: 'commented', ...details }];
    case 'assign':
      return action.owner === (fault.owner ?? '')
        ? []
        : [{ kind: 'assigned', ...details, owner: action.owner || undefined }];
    case 'work-order':
      if (action.workOrder === (fault.workOrder ?? '')) return [];
      return [{ kind: 'work-order', ...details, workOrder: action.workOrder || undefined }];
    case 'make-safe':
      return [{ kind: 'made-safe', ...details }];
    case 'lift-safeguard':
      return fault.madeSafe ? [{ kind: 'safeguard-lifted', ...details }] : [];
    case 'regrade': {
      const change = severityRank(action.severity) - severityRank(fault.severity);
      if (change === 0) refuse('same-severity', t('faults.refusals.sameSeverity'), 'severity');
      return [{ kind: change > 0 ? 'upgraded' : 'downgraded', ...details }];
    }
    case 'extend':
      checkExtension(fault, action.fixBy, today);
      return [{ kind: 'extended', ...details, severity: fault.severity }];
    case 'repair':
      if (action.on) checkRepairDay(fault, action.on, today);
      return [{ kind: 'repaired', ...details }];
    case 'close':
      return closingSteps(fault, action);
    case 'reopen':
      if (!fault.ending) refuse('already-open', t('faults.refusals.alreadyOpen'));
      return [{ kind: 'reopened', ...details }];
    case 'withdraw':
      return [{ kind: 'withdrawn', ...details }];
  }
}
