import { conceptKey, EQUIPMENT_FIELD, nameKey, Refusal, t, type Equipment, type Installation } from '@hei/shared';
import type { Transaction } from '../register';
import { findJudgedInspections } from '../schedule/load-histories';
import type { CommitOptions } from '../store/commit';
import type { Edit } from '../store/edits';
import { planInstallation } from './installations';

/** The fields that say which unit an item is and where it stands, each as text to compare. */
const UNIT_FIELDS = {
  serial: ({ serial = '' }: Equipment) => nameKey(serial),
  manufacturer: ({ manufacturer = '' }: Equipment) => nameKey(manufacturer),
  protection: ({ protection }: Equipment) => conceptKey(protection),
  areaId: ({ areaId }: Equipment) => areaId,
};
type UnitField = keyof typeof UNIT_FIELDS;

interface UnitChange {
  before: Equipment;
  fields: UnitField[];
  kind: Installation['kind'];
}

/** Filling in a blank is no change of unit. */
function unitChangeOf({ entity, previous, fields: patch }: Edit): UnitChange[] {
  if (entity !== 'equipment' || !previous) return [];
  const before = previous as Equipment;
  const fields = (Object.keys(UNIT_FIELDS) as UnitField[]).filter((name) => {
    const old = name in patch && UNIT_FIELDS[name](before);
    return old && old !== UNIT_FIELDS[name]({ ...before, ...patch });
  });
  if (fields.length === 0) return [];
  return [{ before, fields, kind: fields.some((name) => name !== 'areaId') ? 'replacement' : 'reinstallation' }];
}

function question(changes: UnitChange[]): Refusal {
  const fields = [...new Set(changes.flatMap((change) => change.fields))].map((name) => EQUIPMENT_FIELD[name].label);
  const paragraphs = [
    t('reasons.unitChange.asked', {
      count: changes.length,
      tagNo: changes[0]?.before.tagNo ?? '',
      fields: fields.join(', '),
    }),
    t('reasons.unitChange.correctionKeeps'),
    ...[...new Set(changes.map(({ kind }) => kind))].map((kind) => t(`reasons.unitChange.${kind}`)),
  ];
  return new Refusal([{ code: 'is-correction', message: paragraphs.join('\n\n') }]);
}

/**
 * Where actions change the serial, maker, concepts or area of inspected items, this refuses until the person has said
 * whether that is a correction. If it is not, each such action gains its replacement or reinstallation.
 */
export async function withUnitChanges(
  tx: Transaction,
  actions: Edit[][],
  options: CommitOptions = {},
): Promise<Edit[][]> {
  if (options.unitChange === 'correction') return actions;
  const candidates = actions.map((edits) => edits.flatMap(unitChangeOf));
  const ids = candidates.flat().map(({ before }) => before.id);
  if (ids.length === 0) return actions;

  const inspections = await findJudgedInspections(tx.db, ids);
  const inspected = new Set(
    inspections.flatMap(({ equipmentId, voided, applies }) => (applies && !voided ? equipmentId : [])),
  );
  if (inspected.size === 0) return actions;
  const changes = candidates.map((found) => found.filter(({ before }) => inspected.has(before.id)));
  if (!options.unitChange) throw question(changes.flat());

  const whole = actions.map((edits) => [...edits]);
  for (const [index, edits] of whole.entries()) {
    for (const { before, kind } of changes[index] ?? [])
      edits.push(...(await planInstallation(tx, before, kind, options.reason)));
  }
  return whole;
}
