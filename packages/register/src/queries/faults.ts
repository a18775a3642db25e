import { daysBetween } from '@hei/shared';
import { inOrderOf } from '../export/read-in-batches';
import { loadPlacedFaults, type PlacedFault } from '../faults/load-faults';
import type { Reader, Register } from '../register';
import { requireRecord } from '../store/read-records';
import { PAGE_SIZE, pageOf, type Page } from './paging';

export interface FaultSummary extends PlacedFault {
  /** Until today, or until it ended. */
  daysOpen: number;
}

async function summariseFaults({ db, today }: Reader, ids: string[]): Promise<FaultSummary[]> {
  return inOrderOf(ids, await loadPlacedFaults(db, 'id', ids), ({ fault }) => fault.id).map((placed) => ({
    ...placed,
    daysOpen: Math.max(0, daysBetween(placed.fault.raisedOn, placed.fault.ending?.on ?? today)),
  }));
}

export function listFaults(register: Register, status: 'open' | 'closed', offset = 0): Promise<Page<FaultSummary>> {
  return register.read(async (reader) => {
    const order = status === 'open' ? 'severity DESC, fixBy, rowid' : 'endedAt DESC, rowid DESC';
    const rows = await reader.db.query<{ id: string }>(
      `SELECT id FROM fault_state WHERE isOpen = ? ORDER BY ${order} LIMIT ? OFFSET ?`,
      [Number(status === 'open'), PAGE_SIZE + 1, offset],
    );
    return pageOf(
      await summariseFaults(
        reader,
        rows.map(({ id }) => id),
      ),
      offset,
    );
  });
}

export function getFault(register: Register, id: string): Promise<FaultSummary> {
  return register.read(async (reader) => {
    await requireRecord(reader.db, 'fault', id);
    const [summary] = await summariseFaults(reader, [id]);
    return summary as FaultSummary;
  });
}
