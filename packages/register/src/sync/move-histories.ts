import { ENTITIES, groupBy, recordType, t, type Entity, type Fault, type Inspection } from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectIds } from '../database/sql';
import { planFaultsOfVoid } from '../faults/fault-edits';
import { planPackMerge } from '../planning/work-packs';
import type { Transaction } from '../register';
import { edited, editedAs, type Edit } from '../store/edits';
import { findRecords } from '../store/read-records';

/** For each spare item's id, that of the item which is kept. */
type KeptIds = Map<string, string>;

export function typesFoundBy(field: string): Entity[] {
  return ENTITIES.filter((entity) => recordType(entity).foundBy.includes(field));
}

/** A sample goes on standing for a merged member, and its failure goes on failing the sample. */
async function cycleEdits(db: Database, keptIds: KeptIds): Promise<Edit[]> {
  const sql = `SELECT lotId AS id FROM ${listedIn('cycle_member', 'equipmentId')}`;
  const cycles = await findRecords(
    db,
    'cycle',
    'lotId',
    await selectIds(db, sql, [JSON.stringify([...keptIds.keys()])]),
  );
  const moved = (ids: string[]): string[] => ids.map((id) => keptIds.get(id) ?? id);
  return cycles.map((cycle) =>
    edited('cycle', cycle, {
      memberIds: moved(cycle.memberIds),
      pickIds: moved(cycle.pickIds),
      outOfServiceIds: cycle.outOfServiceIds && moved(cycle.outOfServiceIds),
    }),
  );
}

/**
 * The spares' past inspections that the kept items have too, as when two devices import one file. One whose faults have
 * been worked on is no mere repeat.
 */
async function findRepeats(db: Database, keptIds: KeptIds): Promise<{ inspection: Inspection; faults: Fault[] }[]> {
  const itemIds = [...keptIds].flat();
  const past = (await findRecords(db, 'inspection', 'equipmentId', itemIds)).filter((one) => one.past && !one.voided);
  const faults = groupBy(await findRecords(db, 'fault', 'equipmentId', itemIds), ({ inspectionId }) => inspectionId);
  const events = await findRecords(db, 'faultEvent', 'equipmentId', keptIds.keys());
  const workedOn = new Set(events.map(({ faultId }) => faultId));

  function contentOf({ id, equipmentId, performedOn, grade, result, inspector, notes }: Inspection): string {
    const defects = (faults.get(id) ?? []).map(({ severity, description }) => `${severity} ${description}`).sort();
    return JSON.stringify([
      keptIds.get(equipmentId) ?? equipmentId,
      performedOn,
      grade,
      result,
      inspector,
      notes,
      defects,
    ]);
  }
  const held = new Set(past.filter(({ equipmentId }) => !keptIds.has(equipmentId)).map(contentOf));
  return past
    .filter((inspection) => keptIds.has(inspection.equipmentId) && held.has(contentOf(inspection)))
    .map((inspection) => ({ inspection, faults: faults.get(inspection.id) ?? [] }))
    .filter((repeat) => !repeat.faults.some(({ id }) => workedOn.has(id)));
}

/** Gives the kept items all that was recorded of the spares. A repeat stays behind, voided, so it is not counted twice. */
export async function planHistoryMove(tx: Transaction, keptIds: KeptIds): Promise<Edit[]> {
  const edits = [...(await cycleEdits(tx.db, keptIds)), ...(await planPackMerge(tx.db, keptIds))];
  const staying = new Set<string>();
  const reason = t('conflicts.merge.repeat');
  const voided = { at: new Date(tx.now).toISOString(), by: tx.author, reason };
  for (const { inspection, faults } of await findRepeats(tx.db, keptIds)) {
    for (const { id } of [inspection, ...faults]) staying.add(id);
    edits.push(edited('inspection', inspection, { voided }));
    if (faults.length > 0) edits.push(...(await planFaultsOfVoid(tx, inspection, { withdraw: true, reason })));
  }
  for (const entity of typesFoundBy('equipmentId')) {
    for (const record of await findRecords(tx.db, entity as 'inspection', 'equipmentId', keptIds.keys())) {
      if (!staying.has(record.id))
        edits.push(editedAs(entity, record, { equipmentId: keptIds.get(record.equipmentId) }));
    }
  }
  return edits;
}
