import {
  assessSuitability,
  compareText,
  EQUIPMENT_MERGE_GROUPS,
  SUITABILITIES,
  type Area,
  type Equipment,
  type Instant,
  type Revision,
} from '@hei/shared';
import type { ItemFields } from './plan-item';

/** The values that a field had before it was edited in the app, since an import last set it, and since `after`. */
export function valuesEditedAway(revisions: readonly Revision[], field: string, after: Instant = ''): unknown[] {
  const edits = revisions
    .filter(({ changes }) => changes.some((change) => change.field === field))
    .sort((a, b) => compareText(a.updatedAt, b.updatedAt));
  return edits
    .slice(edits.findLastIndex(({ source, updatedAt }) => source === 'import' || updatedAt <= after) + 1)
    .map(({ changes }) => changes.find((change) => change.field === field)?.from);
}

interface EditedItem {
  equipment: Equipment;
  area: Area | undefined;
  revisions: readonly Revision[];
}

function isStricter(fields: string[], changes: ItemFields, { equipment, area }: EditedItem): boolean {
  const [field] = fields;
  if (field === 'likelihood' || field === 'consequence') return (changes[field] ?? 0) > equipment[field];
  const rank = (item: Equipment): number => SUITABILITIES.indexOf(assessSuitability(item, area).status);
  return fields.length > 1 && rank({ ...equipment, ...changes }) < rank(equipment);
}

/**
 * The fields among `changes` that would undo an edit made in the app. A stricter value that the item never had undoes
 * nothing. `after` is the last edit that the file already has, if it is an export.
 */
export function undoneFields(changes: ItemFields, item: EditedItem, after?: Instant): (keyof ItemFields)[] {
  if (item.revisions.length === 0) return [];
  return (Object.keys(changes) as (keyof ItemFields)[]).filter((changed) => {
    const fields = EQUIPMENT_MERGE_GROUPS.find((group) => group.some((field) => field === changed)) ?? [changed];
    const former = fields.flatMap((field) =>
      valuesEditedAway(item.revisions, field, after).map((value) => ({ field, value })),
    );
    const goesBack = former.some(({ field, value }) => field in changes && String(value) === String(changes[field]));
    return former.length > 0 && (goesBack || !isStricter(fields, changes, item));
  });
}
