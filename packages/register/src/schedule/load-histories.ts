import {
  enteredInspectionSource,
  groupBy,
  judgeHistory,
  type Inspection,
  type ItemHistory,
  type JudgedInspection,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { findRecord, findRecords, requireRecord } from '../store/read-records';

export function byItem<Row extends { equipmentId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  return groupBy(rows, ({ equipmentId }) => equipmentId);
}

/** Each item's own history, judged. One that has not reached this device is left out. */
export async function loadHistories(
  database: Database,
  ids: readonly string[],
): Promise<ItemHistory<JudgedInspection>[]> {
  const { items, inspections, installations } = await readTogether(database, (db) => ({
    items: findRecords(db, 'equipment', 'id', ids),
    inspections: findRecords(db, 'inspection', 'equipmentId', ids).then(byItem),
    installations: findRecords(db, 'installation', 'equipmentId', ids).then(byItem),
  }));
  return items.map((item) => judgeHistory(item, inspections.get(item.id) ?? [], installations.get(item.id) ?? []));
}

export async function findJudgedInspections(
  db: Database,
  equipmentIds: readonly string[],
): Promise<JudgedInspection[]> {
  return (await loadHistories(db, equipmentIds)).flatMap(({ inspections }) => inspections);
}

/** One inspection with its verdict, or as it was stored if its item has not arrived. It may be a date kept on an item. */
export async function requireInspection(db: Database, id: string): Promise<Inspection & Partial<JudgedInspection>> {
  const source = enteredInspectionSource(id) ?? (await findRecord(db, 'inspection', id));
  const judged = source ? await findJudgedInspections(db, [source.equipmentId]) : [];
  return judged.find((inspection) => inspection.id === id) ?? requireRecord(db, 'inspection', id);
}
