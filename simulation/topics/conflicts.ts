import assert from 'node:assert/strict';
import * as commands from '@hei/register';
import { equipmentInput } from '@hei/register/testing';
import { byId, groupBy, nameKey, recordKey } from '@hei/shared';
import { AGREED } from '../agreed';
import type { Ending, Person, Topic } from '../topic.types';

async function settle({ register, dice }: Person): Promise<void> {
  const open = await commands.listConflictIds(register);
  const chosen = open.filter(() => dice.chance(50));
  await commands.settleConflicts(register, chosen, dice.pick(['kept', 'restored'] as const), AGREED);
}

/** Devices that do this unaware of each other leave duplicates of all three. */
async function addSite({ register }: Person): Promise<void> {
  const siteId = await commands.createSite(register, { name: 'Mill' });
  const areaId = await commands.createArea(register, { siteId, name: 'Silo', zone: 1, environment: 'benign' });
  await commands.createEquipment(register, equipmentInput(areaId, 'M-1'), AGREED);
}

async function merge({ register, any }: Person): Promise<void> {
  const groups = (await commands.listDuplicates(register)).items.map((duplicate) =>
    'items' in duplicate
      ? { entity: 'equipment' as const, ids: duplicate.items.map(({ equipment }) => equipment.id) }
      : { entity: duplicate.kind, ids: duplicate.places.map(({ id }) => id) },
  );
  // Duplicates are rare, so where there is none, any two items stand in for them.
  const { entity = 'equipment', ids = [any('equipment').id, any('equipment').id] } = groups[0] ?? {};
  const kept = any(entity, ({ id }) => ids.includes(id));
  await commands.mergeDuplicates(register, entity, kept.id, ids, AGREED);
}

async function checkDuplicatesAreListed({ world, device, all }: Ending, scheduled: Set<string>): Promise<void> {
  const areas = byId(all('area'));
  const marks = [
    ...all('site').flatMap(({ deleted, name }) => (deleted ? [] : nameKey(name))),
    ...all('area').flatMap((area) =>
      area.deleted ? [] : [area.siteId, area.name, area.zone, area.environment].join(),
    ),
    ...all('equipment')
      .filter(({ id }) => scheduled.has(id))
      .flatMap(({ areaId, tagNo, rfidUid }) => [
        `${areas.get(areaId)?.siteId} ${tagNo}`,
        ...(rfidUid ? [rfidUid] : []),
      ]),
  ];
  const duplicates = [...groupBy(marks, String).values()].filter((alike) => alike.length > 1).length;
  const listed = await commands.countToSettle(device.register);
  assert.equal(listed.duplicates, duplicates, 'A duplicate is not listed.');
  if (listed.duplicates > 0) world.note('ended with duplicates');
  if (listed.conflicts > 0) world.note('ended with conflicts');
}

/** An item leaves the schedule only if, for each of its inspections, someone deleted it who had seen that one. */
async function checkDeletionsWereInformed({ world, device, all }: Ending, scheduled: Set<string>): Promise<void> {
  for (const { id } of all('equipment').filter(({ deleted }) => deleted)) {
    const seen = world.ledger.seenWhenDeleting.get(recordKey('equipment', id));
    // The first release did not record what its deletions knew.
    if (!seen || all('inspection').every((made) => made.equipmentId !== id || seen.has(made.id))) continue;
    world.note('crossed deletion checked');
    assert.ok(scheduled.has(id), `Item ${id} left the schedule with an inspection that nobody saw.`);
    const conflicts = await commands.listItemConflicts(device.register, id);
    assert.ok(
      conflicts.some(({ deletedIn }) => deletedIn),
      `The deletion of item ${id} is not listed as a conflict.`,
    );
  }
}

export const conflicts: Topic = {
  actions: {
    'settle conflicts': [3, settle],
    'delete lot': [1, (p) => commands.deleteLot(p.register, p.any('lot').id, AGREED)],
    'add a site': [2, addSite],
    'merge duplicates': [2, merge],
  },
  async check(ending) {
    const rows = await ending.device.disk.query<{ id: string }>('SELECT id FROM schedule');
    const scheduled = new Set(rows.map(({ id }) => id));
    await checkDuplicatesAreListed(ending, scheduled);
    await checkDeletionsWereInformed(ending, scheduled);
  },
};
