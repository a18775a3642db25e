import { byId, daysBetween, type Area, type Equipment, type Fault } from '@hei/shared';
import type { Reader, Register } from '../register';
import { findRecords, requireRecord } from '../store/read-records';
import { PAGE_SIZE, pageOf, type Page } from './paging';

export interface FaultSummary {
  fault: Fault;
  /** Can be a tombstone: deleting equipment closes no fault. */
  equipment: Equipment | undefined;
  area: Area | undefined;
  /** Until today, or until it was closed. */
  daysOpen: number;
}

async function summariseFaults({ db, today }: Reader, faults: readonly Fault[]): Promise<FaultSummary[]> {
  const equipmentIds = faults.map((fault) => fault.equipmentId);
  const items = byId(await findRecords(db, 'equipment', 'id', equipmentIds));
  const areaIds = [...items.values()].map((item) => item.areaId);
  const areas = byId(await findRecords(db, 'area', 'id', areaIds));
  return faults.map((fault) => {
    const equipment = items.get(fault.equipmentId);
    const daysOpen = Math.max(0, daysBetween(fault.raisedOn, fault.closedOn ?? today));
    return { fault, equipment, area: equipment && areas.get(equipment.areaId), daysOpen };
  });
}

/** Open faults by severity and then age; closed ones newest first. */
export function listFaults(register: Register, status: Fault['status'], offset = 0): Promise<Page<FaultSummary>> {
  return register.read(async (reader) => {
    const order = status === 'open' ? 'urgency, raisedOn, rowid' : 'closedAt DESC, rowid DESC';
    const rows = await reader.db.query<{ doc: string }>(
      `SELECT doc FROM fault WHERE status = ? ORDER BY ${order} LIMIT ? OFFSET ?`,
      [status, PAGE_SIZE + 1, offset],
    );
    const faults = rows.map(({ doc }) => JSON.parse(doc) as Fault);
    return pageOf(await summariseFaults(reader, faults), offset);
  });
}

export function getFault(register: Register, id: string): Promise<FaultSummary> {
  return register.read(async (reader) => {
    const [summary] = await summariseFaults(reader, [await requireRecord(reader.db, 'fault', id)]);
    return summary as FaultSummary;
  });
}
