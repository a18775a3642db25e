import assert from 'node:assert/strict';
import { countToSettle } from '@hei/register';
import { listedDue } from '@hei/register/testing';
import {
  groupBy,
  localDay,
  type Day,
  type Entity,
  type Inspection,
  type RecordOf,
  type TypedRecord,
} from '@hei/shared';
import type { Device } from './device';
import type { World } from './world.types';

/** Works from the records alone, not through the scheduling rules, so that it can disagree with them. */
export async function checkSafety({ note }: World, { register, disk }: Device, records: TypedRecord[]): Promise<void> {
  const all = <E extends Entity>(entity: E): RecordOf<E>[] =>
    records.flatMap((record) => (record.entity === entity ? [record.payload as RecordOf<E>] : []));
  const items = all('equipment').filter(({ deleted }) => !deleted);
  const inspections = all('inspection').filter(({ voided }) => !voided);

  async function checkDueBy(day: Day, equipmentId: string, cause: string): Promise<void> {
    if (!items.some(({ id }) => id === equipmentId)) return;
    const due = await listedDue(register, equipmentId);
    assert.ok(due && due.nextDueAt <= day, `Item ${equipmentId} is due ${due?.nextDueAt}, despite ${cause}.`);
  }

  async function checkFailedSample(failed: Inspection): Promise<void> {
    const cycle = all('cycle').find(({ id }) => id === failed.cycleId);
    const lot = all('lot').find(({ id }) => id === cycle?.lotId);
    assert.ok(cycle && lot, `The cycle of inspection ${failed.id} was lost.`);
    note('failed sample checked');
    const [state] = await disk.query<{ samplePercent: number }>('SELECT * FROM lot_state WHERE id = ?', [lot.id]);
    if (!lot.settledFailureIds.includes(failed.id))
      assert.equal(state?.samplePercent, 100, 'A failed lot is below 100%.');

    for (const id of cycle.percent < 100 ? cycle.memberIds : [failed.equipmentId]) {
      const seenSince = inspections.some(
        ({ equipmentId, performedAt, recallIds }) =>
          equipmentId === id && (performedAt > failed.performedAt || recallIds?.includes(failed.id)),
      );
      if (!seenSince) await checkDueBy(failed.performedOn, id, 'a failed sample');
    }
  }

  for (const { status, severity, equipmentId } of all('fault')) {
    if (status !== 'open' || severity !== 'high') continue;
    note('open high fault checked');
    await checkDueBy(localDay(register.clock()), equipmentId, 'an open high fault');
  }
  for (const inspection of inspections) {
    if (inspection.result === 'fail' && inspection.cycleId) await checkFailedSample(inspection);
  }

  const marks = items.flatMap(({ tagNo, rfidUid }) => (rfidUid ? [tagNo, rfidUid] : [tagNo]));
  const duplicates = [...groupBy(marks, String).values()].filter((alike) => alike.length > 1).length;
  const listed = await countToSettle(register);
  assert.equal(listed.duplicates, duplicates, 'A duplicate tag is not listed.');
  if (listed.duplicates > 0) note('ended with duplicates');
  if (listed.conflicts > 0) note('ended with conflicts');
}
