import { formatDay, groupBy, t, type Day, type Inspection, type Problem, type SuitabilityStatus } from '@hei/shared';
import type { Relaxation } from '../schedule/schedule-effects';
import type { Edit } from './edits';

const ITEMS_NAMED = 3;
/** An item's own fields that stand in for an inspection record. */
const TYPED_DATES = ['enteredDetailedAt', 'importedInspection'];

/** The item that an inspection, a fault, a replacement or their like is about. */
function subjectOf({ previous, fields }: Edit): string | undefined {
  return ((previous ?? fields) as { equipmentId?: string }).equipmentId;
}

/**
 * The relaxations that need a reason. A record about an item, such as an inspection, is its own reason, and so is a
 * verdict. But a longer interval or a changed date is not excused by an inspection that is saved beside it.
 */
export function unexplained(relaxations: Relaxation[], edits: Edit[]): Relaxation[] {
  if (relaxations.length === 0) return [];
  const plainEdits = edits.filter((edit) => edit.previous && !subjectOf(edit));
  if (plainEdits.length === 0) return [];

  const idsWhere = (matches: (fields: Record<string, unknown>) => unknown): Set<string> =>
    new Set(plainEdits.filter(({ fields }) => matches(fields as Record<string, unknown>)).map(({ id }) => id));
  const judged = idsWhere(({ verdict }) => verdict);
  const redated = idsWhere((fields) => TYPED_DATES.some((name) => fields[name]));
  for (const edit of edits) {
    const { past, voided } = edit.fields as Partial<Inspection>;
    if (past?.corrects ?? voided) redated.add(subjectOf(edit) ?? '');
  }
  const recorded = new Set(edits.map(subjectOf));
  const installed = new Set(edits.filter(({ entity }) => entity === 'installation').map(subjectOf));

  return relaxations.filter(({ id, kind, hasLongerInterval }) => {
    if (kind === 'unscheduled' || kind === 'fixLater') return true;
    if (installed.has(id)) return false;
    if (kind === 'moreSuitable') return !judged.has(id);
    return !recorded.has(id) || redated.has(id) || hasLongerInterval;
  });
}

function describe({ kind, tagNo, from, to = from }: Relaxation): string {
  const format =
    kind === 'moreSuitable' ? (status: string) => t(`suitability.title.${status as SuitabilityStatus}`) : formatDay;
  return t(`reasons.item.${kind}`, { tagNo, from: format(from), to: format(to) });
}

/** Shows the effect: item by item if there are few, or else as counts. */
export function reasonNeeded(relaxations: Relaxation[], today: Day): Problem {
  const lines = [...groupBy(relaxations, ({ kind }) => kind)].flatMap(([kind, items]) =>
    items.length <= ITEMS_NAMED ? items.map(describe) : t(`reasons.items.${kind}`, { count: items.length }),
  );
  const count = relaxations.filter(
    ({ kind, from, to = today }) => (kind === 'later' || kind === 'unscheduled') && from < today && to >= today,
  ).length;
  if (count > 0) lines.push(t('reasons.noLongerOverdue', { count }));
  return { code: 'needs-reason', message: lines.join('\n') };
}
