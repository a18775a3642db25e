// What the backend checks of the app's guards against a later due date, for both forms of entry. The rest of those
// guards need a record's inspections, which only a device has at hand.

import { t } from '../i18n';
import type { Equipment, Fault } from '../records';
import { enteredDateProblems } from '../rules/entered-dates';
import type { PercentFields } from '../rules/percent';
import type { Instant } from '../types/vocabulary.types';
import { addDays } from '../utils/days';
import { groupsOf } from './field-groups';
import type { RecordPlan } from './merge-record';
import { differences, recordKey, unseenVersions } from './versions';

const REFUSAL_OF_FIELD = {
  chosenPercent: 'chosenPercent',
  settledFailureIds: 'hold',
  inheritedHold: 'hold',
  enteredDetailedAt: 'enteredDetailedAt',
  importedInspection: 'importedInspection',
  status: 'highFault',
} as const;

export type GuardedField = keyof typeof REFUSAL_OF_FIELD;
type Guarded = Partial<Pick<Equipment, 'enteredDetailedAt' | 'importedInspection'> & PercentFields & Fault>;

function futureDateProblem(stored: object | undefined, next: Guarded, now: Instant): string | undefined {
  if ((next.enteredDetailedAt ?? '') < now && (next.importedInspection?.day ?? '') < now) return undefined;
  // The sender's today can be a day ahead of the backend's.
  const today = addDays(now.slice(0, 10), 1);
  return enteredDateProblems(stored ? differences(stored, next) : next, today, false)[0]?.message;
}

/** Devices let such a closure stand, since format 1 had no re-check. For a newer fault they take it as a repair only. */
export function closesWithoutRecheck({ status, severity, defect }: Partial<Fault>, next: Partial<Fault>): boolean {
  return status === 'open' && severity === 'high' && defect === undefined && next.status === 'closed';
}

/** Either can be any value: a short entry gets here before its schema is checked. */
function addsTo(list: unknown, next: unknown): boolean {
  return Array.isArray(list) && Array.isArray(next) && new Set(list.concat(next)).size > new Set(list).size;
}

export function relaxedFields(before: object, after: object): GuardedField[] {
  const [stored, next]: [Guarded, Guarded] = [before, after];
  const isRelaxed: Record<GuardedField, boolean> = {
    status: closesWithoutRecheck(stored, next),
    settledFailureIds: addsTo(stored.settledFailureIds, next.settledFailureIds),
    inheritedHold: stored.inheritedHold === true && next.inheritedHold === false,
    chosenPercent: Number(next.chosenPercent) < Number(stored.chosenPercent),
    enteredDetailedAt: (next.enteredDetailedAt ?? '') > (stored.enteredDetailedAt ?? ''),
    importedInspection: (next.importedInspection?.day ?? '') > (stored.importedInspection?.day ?? ''),
  };
  return (Object.keys(isRelaxed) as GuardedField[]).filter((field) => isRelaxed[field]);
}

const refusalOf = (field: GuardedField | undefined): string | undefined =>
  field && t(`access.onlyInTheApp.${REFUSAL_OF_FIELD[field]}`);

/** For a change that comes with no history. */
export function dueDateProblem(stored: object | undefined, next: object, now: Instant): string | undefined {
  return futureDateProblem(stored, next, now) ?? refusalOf(stored && relaxedFields(stored, next)[0]);
}

/** A record that is sent again after a restore travels apart from its revisions, as do edits that the backend lost. */
function hasEarlierHistory({ sent: { baseVersion, payload }, stored }: RecordPlan): boolean {
  if (!stored || !payload.lineage?.length) return false;
  return baseVersion === null || unseenVersions(payload, stored.payload).length > 1;
}

/** Each as `<record key>/<field>`. An edit that wins over another takes a whole group of fields with it. */
function revisedFields(plans: readonly RecordPlan[]): string[] {
  return plans.flatMap(({ sent }) => {
    if (sent.entity !== 'revision') return [];
    const { entity, entityId, changes } = sent.payload;
    const changed = changes.map(({ field }) => field);
    return groupsOf(entity, changed).flatMap((group) =>
      group.map((field) => `${recordKey(entity, entityId)}/${field}`),
    );
  });
}

/** Refuses what does not even claim to come from the app. `missingRevision` sees to a claim that is not borne out. */
export function entryDueDateProblem(plans: readonly RecordPlan[], now: Instant): string | undefined {
  let revised: Set<string> | undefined;
  for (const plan of plans) {
    const { key, stored, merge, relaxed } = plan;
    const unclaimed = relaxed.find(
      (field) => !(revised ??= new Set(revisedFields(plans))).has(`${key}/${field}`) && !hasEarlierHistory(plan),
    );
    const problem = (merge.next && futureDateProblem(stored?.payload, merge.next, now)) ?? refusalOf(unclaimed);
    if (problem) return problem;
  }
  return undefined;
}
