// Writes entries as the first release did: a revision has a random id, a tombstone lists no known work, a fault is closed
// by editing it, and nothing says which account made the change.

import { allRecords } from '@hei/register/testing';
import { lineageAfter, localDay, SEVERITIES, recordsOf } from '@hei/shared';
import type { ChangeEntry, Entity, TypedRecord, WrittenRecord } from '@hei/shared';
import { storeRecords } from '../packages/register/src/store/store-records';
import type { Device } from './device';
import type { World } from './world.types';

const AUTHOR = 'Not upgraded yet';

function oldEntry({ dice }: World, records: TypedRecord[], now: number): ChangeEntry {
  const [version, at, day] = [dice.id(), new Date(now).toISOString(), localDay(now)];
  const stamps = { version, updatedAt: at, updatedBy: AUTHOR };

  function added(entity: Entity, fields: object): WrittenRecord {
    const payload = { id: dice.id(), createdAt: at, createdBy: AUTHOR, ...stamps, deleted: false, ...fields };
    return { entity, payload, baseVersion: null } as WrittenRecord;
  }

  function edited({ entity, payload: before }: TypedRecord, fields: object): WrittenRecord[] {
    const changes = Object.entries(fields).map(([field, to]) => ({ field, from: before[field as 'id'], to }));
    const payload = { ...before, ...fields, ...stamps, lineage: lineageAfter(before) };
    return [
      { entity, payload, baseVersion: before.version } as WrittenRecord,
      added('revision', { entity, entityId: before.id, changes }),
    ];
  }

  function failedInspection(equipmentId: string): WrittenRecord[] {
    const checklist = added('checklist', { checks: [{ id: 'case-sound', text: 'The case is sound' }] });
    const form = { checklistId: checklist.payload.id, answers: ['fail'], remarks: [], fromScan: false, result: 'fail' };
    const visit = { grade: 'detailed', dueGrade: 'close', inspector: AUTHOR, performedAt: at, performedOn: day };
    const inspection = added('inspection', { equipmentId, ...form, ...visit });
    const found = { description: 'The case is sound', severity: dice.pick(SEVERITIES), raisedAt: at, raisedOn: day };
    return [
      inspection,
      checklist,
      added('fault', { equipmentId, inspectionId: inspection.payload.id, status: 'open', ...found }),
    ];
  }

  const item = dice.pick(
    records.flatMap((record) => (record.entity === 'equipment' && !record.payload.deleted ? record : [])),
  );
  const closing = { status: 'closed', closedAt: at, closedOn: day, closedBy: AUTHOR, rectification: 'Replaced' };
  const [main, ...carried] = dice.pick([
    () => edited(item, { description: dice.id() }),
    () => edited(item, { likelihood: (item.payload.likelihood % 5) + 1, model: dice.id() }),
    () => edited(item, { deleted: true }),
    () => failedInspection(item.payload.id),
    ...records.flatMap((record) =>
      record.entity === 'fault' && record.payload.status === 'open' ? () => edited(record, closing) : [],
    ),
  ])() as [WrittenRecord, ...WrittenRecord[]];
  const op = main.payload.deleted ? 'delete' : 'upsert';
  return { id: version, entityId: main.payload.id, op, createdAt: at, carried, ...main };
}

/** Leaves a few such entries unsent on a device that holds the plant. */
export async function leaveFormat1Work(world: World, device: Device): Promise<void> {
  const { register } = device;
  for (let count = world.dice.between(2, 5); count > 0; count--) {
    world.wait(1000);
    const entry = oldEntry(world, await allRecords(register), register.clock());
    await register.write(async (tx) => {
      await storeRecords(tx, recordsOf(entry));
      await tx.db.query('INSERT INTO change_log (version, entry) VALUES (?, ?)', [entry.id, JSON.stringify(entry)]);
    });
  }
  await device.noteNewEntries();
}
