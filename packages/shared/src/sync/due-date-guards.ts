// What the backend checks of the app's guards against a later due date, for both forms of entry. The rest of those
// guards need a record's inspections, which only a device has at hand.

import { t } from '../i18n';
import type { Equipment, Lot } from '../records';
import { enteredDateProblems } from '../rules/entered-dates';
import type { Instant } from '../types/vocabulary.types';
import { addDays } from '../utils/days';
import type { RecordPlan } from './merge-record';
import { differences, recordKey, unseenVersions } from './versions';

type Guarded = Partial<Pick<Equipment, 'enteredDetailedAt' | 'importedInspection'> & Pick<Lot, 'chosenPercent'>>;

function futureDateProblem(stored: Guarded | undefined, next: Guarded, now: Instant): string | undefined {
  if ((next.enteredDetailedAt ?? '') < now && (next.importedInspection?.day ?? '') < now) return undefined;
  // The sender's today can be a day ahead of the backend's.
  const today = addDays(now.slice(0, 10), 1);
  return enteredDateProblems(stored ? differences(stored, next) : next, today, false)[0]?.message;
}

function relaxedFields(stored: Guarded, next: Guarded): (keyof Guarded)[] {
  const isRelaxed: Record<keyof Guarded, boolean> = {
    chosenPercent: Number(next.chosenPercent) < Number(stored.chosenPercent),
    enteredDetailedAt: (next.enteredDetailedAt ?? '') > (stored.enteredDetailedAt ?? ''),
    importedInspection: (next.importedInspection?.day ?? '') > (stored.importedInspection?.day ?? ''),
  };
  return (Object.keys(isRelaxed) as (keyof Guarded)[]).filter((field) => isRelaxed[field]);
}

/** `isInHistory` says whether the change of a field is on record, as it is when the app has checked and made it. */
export function dueDateProblem(
  stored: object | undefined,
  next: object,
  now: Instant,
  isInHistory: (field: string) => boolean = () => false,
): string | undefined {
  const field = stored && relaxedFields(stored, next).find((relaxed) => !isInHistory(relaxed));
  return futureDateProblem(stored, next, now) ?? (field && t(`access.onlyInTheApp.${field}`));
}

/** A record that is sent again after a restore travels apart from its revisions, as do edits that the backend lost. */
function hasEarlierHistory({ sent: { baseVersion, payload }, stored }: RecordPlan): boolean {
  if (!stored || !payload.lineage?.length) return false;
  return baseVersion === null || unseenVersions(payload, stored.payload).length > 1;
}

export function entryDueDateProblem(plans: readonly RecordPlan[], now: Instant): string | undefined {
  let revised: Set<string> | undefined;
  const listRevised = (): string[] =>
    plans.flatMap(({ sent: { entity, payload } }) =>
      entity === 'revision'
        ? payload.changes.map(({ field }) => `${recordKey(payload.entity, payload.entityId)}/${field}`)
        : [],
    );
  for (const plan of plans) {
    const isInHistory = (field: string): boolean =>
      (revised ??= new Set(listRevised())).has(`${plan.key}/${field}`) || hasEarlierHistory(plan);
    const problem = plan.merge.next && dueDateProblem(plan.stored?.payload, plan.merge.next, now, isInHistory);
    if (problem) return problem;
  }
  return undefined;
}
