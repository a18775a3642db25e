import { chunks, groupBy, visitsOf, type ItemHistory, type JudgedBrief, type Severity, type Visit } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, listedIn, replaceRows, selectDocs } from '../database/sql';
import { loadHistories } from './load-histories';
import { findCycleMembers } from './load-rounds';
import { keepVerdicts } from './verdict-cache';

const ITEMS_AT_ONCE = 2000;

export interface LotVisit {
  lotId: string;
  visit: Visit;
}

type RaisedFault = [inspectionId: string, severity: Severity, state: string];

/** Format 1 kept a failure's severity only on its faults. And after a void, faults can still be withdrawn or reopened. */
function inLightOfFaults(inspection: JudgedBrief, faults: RaisedFault[] | undefined): JudgedBrief {
  if (!faults) return inspection;
  const { voided, worstSeverity } = inspection;
  const areWithdrawn = faults.every(([, , state]) => state === 'withdrawn');
  return {
    ...inspection,
    worstSeverity: faults.some(([, severity]) => severity === 'high') ? 'high' : worstSeverity,
    voided: voided?.keptFaults === undefined ? voided : { ...voided, keptFaults: !areWithdrawn },
  };
}

async function visitsByItem(db: Database, items: readonly ItemHistory[]): Promise<Map<string, Visit[]>> {
  const failedIds = items
    .filter(({ inspections }) => inspections.some(({ result }) => result === 'fail'))
    .map(({ equipment }) => equipment.id);
  const sql = `SELECT json_array(doc->>'inspectionId', doc->>'severity', state) AS doc
    FROM ${listedIn('fault_state', 'fault_state.equipmentId')} CROSS JOIN fault ON fault.id = fault_state.id`;
  const found = failedIds.length > 0 ? await selectDocs<RaisedFault>(db, sql, [JSON.stringify(failedIds)]) : [];
  const faults = groupBy(found, ([inspectionId]) => inspectionId);
  return new Map(
    items.map(({ equipment, installations, inspections: all }) => {
      const inspections = all.map((made) => inLightOfFaults(made, faults.get(made.id)));
      return [equipment.id, visitsOf({ equipment, installations, inspections })];
    }),
  );
}

const keyOf = ({ lotId, visit }: LotVisit): string => lotId + JSON.stringify(visit);

/** Judges these items' inspections again for every lot that has had them in a cycle. Gives what came and went. */
export async function refreshVisits(db: Database, itemIds: Iterable<string>): Promise<LotVisit[]> {
  const changed: LotVisit[][] = [];
  for (const ids of chunks([...new Set(itemIds)], ITEMS_AT_ONCE)) {
    const members = await findCycleMembers(db, 'equipmentId', ids);
    const sampledIds = [...new Set(members.map(({ equipmentId }) => equipmentId))];
    if (sampledIds.length === 0) continue;

    const histories = await loadHistories(db, sampledIds);
    await keepVerdicts(db, histories);
    const visits = await visitsByItem(db, histories);
    const cached = await selectDocs<LotVisit & { row: number }>(
      db,
      `SELECT json_object('row', lot_visit.rowid, 'lotId', lotId, 'visit', json(doc)) AS doc
       FROM ${listedIn('lot_visit', 'equipmentId')}`,
      [JSON.stringify(sampledIds)],
    );
    const outdated = new Map(cached.map((row) => [keyOf(row), row]));
    const added = members
      .flatMap(({ lotId, equipmentId }) => (visits.get(equipmentId) ?? []).map((visit) => ({ lotId, visit })))
      .filter((row) => !outdated.delete(keyOf(row)));

    const removed = [...outdated.values()];
    if (removed.length > 0) {
      await db.query(`DELETE FROM lot_visit WHERE rowid IN ${JSON_LIST}`, [
        JSON.stringify(removed.map(({ row }) => row)),
      ]);
    }
    await replaceRows(
      db,
      'lot_visit',
      ['lotId', 'equipmentId', 'position', 'cycleId', 'doc'],
      added.map(({ lotId, visit }) => [lotId, visit.equipmentId, visit.order, visit.cycleId, visit]),
    );
    changed.push(removed, added);
  }
  return changed.flat();
}
