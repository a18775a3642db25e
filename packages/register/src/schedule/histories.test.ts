import {
  addDays,
  addMonths,
  byId,
  customFieldId,
  ENVIRONMENTS,
  GRADES,
  recordType,
  Refusal,
  SEVERITIES,
  ZONES,
} from '@hei/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as api from '..';
import { storeRecords } from '../store/store-records';
import { selectDocs } from '../database/sql';
import { BacklogPass } from './backlog';
import { CACHE_TABLES } from './cache-tables';
import { loadFacts } from './load-facts';
import { rebuildCaches } from './rebuild-caches';
import { scheduleRowOf } from './schedule-rows';
import { cacheContents as caches } from '../testing/cache-contents';
import { addLot, addPlant, AGREED, allRecords, inspect, openTestRegister } from '../testing';

const ITEMS = 7;

const step = fc.record({
  action: fc.oneof(
    ...Object.entries({
      wait: 8,
      sample: 8,
      finishCycle: 8,
      inspect: 8,
      past: 5,
      correct: 1,
      replace: 1,
      soon: 4,
      remake: 1,
      void: 4,
      closeFault: 3,
      cancel: 1,
      members: 3,
      percent: 2,
      rescore: 1,
      rezone: 1,
      move: 1,
      status: 1,
      redate: 1,
      deleteItem: 1,
      bringBack: 1,
      relabel: 2,
      pack: 1,
      defer: 2,
      miss: 2,
      review: 2,
      conflict: 3,
      placeConflict: 1,
      settle: 2,
      merge: 1,
    }).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  item: fc.nat(ITEMS - 1),
  lot: fc.nat(1),
  number: fc.noBias(fc.nat(999)),
  grade: fc.constantFrom(...GRADES),
  fail: fc.option(fc.constantFrom(...SEVERITIES), { nil: undefined, freq: 2 }),
});
const history = fc.array(step, { minLength: 25, maxLength: 50 });

/** As when another device's edit has lost to this version. */
function dispute(register, entity, record, lost) {
  const { version, createdAt, createdBy, updatedAt, updatedBy } = record;
  const envelope = { id: register.newId(), version, createdAt, createdBy, updatedAt, updatedBy, deleted: false };
  const about = { entity, entityId: record.id, loser: { ...record, ...lost }, fields: Object.keys(lost) };
  const payload = { ...envelope, ...about, status: 'open' };
  return register.write((tx) => storeRecords(tx, [{ entity: 'conflict', payload }]));
}

async function act(plant, { action, item, lot, number, grade, fail }) {
  const { register, items, lots, areas } = plant;
  const [id, lotId] = [items[item], lots[lot]];
  const detail = await api.getEquipmentDetail(register, id);
  const from = (values) => values[number % values.length];
  const earlier = addDays(plant.today, -from([0, 3, 15, 400, 900]));
  const later = addDays(plant.today, 60);
  const actions = {
    wait: () => register.setToday((plant.today = addDays(plant.today, number))),
    sample: () => api.generateSample(register, lotId),
    async finishCycle() {
      for (const pick of await api.generateSample(register, lotId)) {
        await inspect(register, pick, (await api.getEquipmentDetail(register, pick)).due?.nextGrade ?? grade);
      }
    },
    inspect: () => inspect(register, id, grade, fail),
    soon: () => register.setToday((plant.today = addDays(plant.today, number % 20))),
    past: () =>
      api.enterPastInspection(
        register,
        id,
        { day: earlier, grade, defects: fail ? [{ description: 'Cracked', severity: fail }] : [] },
        AGREED,
      ),
    correct: () =>
      from(detail.inspections) &&
      api.correctPastInspection(register, from(detail.inspections).id, { day: earlier }, 'Misread', AGREED),
    replace: () => api.replaceUnit(register, id, { ...detail.equipment, serial: `S${number}` }, AGREED),
    async remake() {
      const { lot: old, memberIds } = await api.getLotDetail(register, lotId);
      await api.deleteLot(register, lotId, AGREED);
      lots[lot] = await addLot(register, { siteId: old.siteId, items: [] });
      await api.updateLot(register, lots[lot], { memberIds }, AGREED);
    },
    void: () =>
      from(detail.inspections) &&
      api.voidInspection(register, from(detail.inspections).id, 'Wrong item', { ...AGREED, withdrawFaults: lot === 0 }),
    closeFault: () => from(detail.openFaults) && api.closeFault(register, from(detail.openFaults).id, 'Repaired'),
    cancel: () => api.cancelCycle(register, lotId),
    members: () => api.updateLot(register, lotId, { memberIds: items.filter((_, bit) => number & (1 << bit)) }, AGREED),
    percent: () =>
      api.updateLot(register, lotId, { samplePercent: from([20, 50, 100]), intervalMonths: from([6, 24]) }, AGREED),
    rescore: () => api.updateEquipment(register, id, { likelihood: from([1, 2, 3, 4, 5]) }, AGREED),
    rezone: () =>
      api.updateArea(register, areas[lot], { zone: from(ZONES), environment: ENVIRONMENTS[item % 3] }, AGREED),
    move: () => api.updateEquipment(register, id, { areaId: areas[lot] }, AGREED),
    status: () => api.updateEquipment(register, id, { status: from(['active', 'removed']) }, AGREED),
    redate: () => api.updateEquipment(register, id, { enteredDetailedAt: addDays(plant.today, -number) }, AGREED),
    deleteItem: () => number < 300 && api.deleteEquipment(register, id, { ...AGREED, openFaults: 'set-aside' }),
    bringBack: () => api.bringBackEquipment(register, id, AGREED),
    relabel: () =>
      lot === 0
        ? api.updateEquipment(register, id, { description: `Box ${number}` })
        : api.changeInBulk(register, items, { kind: 'custom', fieldId: customFieldId('Height'), value: `${number}` }),
    pack: () =>
      api.createWorkPack(register, { name: 'Pack', inspector: 'Day shift', finishBy: later }, items.slice(item)),
    defer: () => api.deferInspections(register, [id], { reason: 'Live', precautions: 'Gas tests', until: later }),
    miss: () => api.recordNoAccess(register, { equipmentId: id, reason: 'cannot-isolate' }),
    review: () =>
      from(detail.inspections) &&
      api.reviewInspections(register, [from(detail.inspections).id], ['signed-off', 'sent-back'][lot], 'Seen'),
    conflict: () =>
      dispute(
        register,
        'equipment',
        detail.equipment,
        from([
          { areaId: areas[lot] },
          { lotId },
          { likelihood: 5 },
          { deleted: !detail.equipment.deleted },
          { enteredDetailedAt: '2020-01-06' },
        ]),
      ),
    placeConflict: () =>
      detail.lot && lot === 0
        ? dispute(register, 'lot', detail.lot, { intervalMonths: 3 })
        : dispute(register, 'area', detail.area, { zone: 0 }),
    async settle() {
      const conflictId = from(await api.listConflictIds(register));
      if (conflictId) await [api.keepCurrent, api.restoreOther][lot](register, conflictId, AGREED);
    },
    merge: () => api.mergeDuplicates(register, 'equipment', id, [from(items)], AGREED),
  };
  try {
    await actions[action]();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

async function live(steps, afterStep) {
  const register = await openTestRegister();
  const { siteId, areaId, items } = await addPlant(register, ITEMS);
  await api.createCustomField(register, { name: 'Height', kind: 'number' });
  const plant = {
    register,
    items,
    today: '2027-01-06',
    areas: [areaId, await api.createArea(register, { siteId, name: 'Jetty', zone: 1, environment: 'moderate' })],
    lots: [
      await addLot(register, { siteId, areaId, items: items.slice(0, 4) }, 50),
      await addLot(register, { siteId, areaId, items: items.slice(4) }, 20),
    ],
  };
  for (const next of steps) {
    await act(plant, next);
    await afterStep(plant);
  }
  return register;
}

it('caches what a recomputation from the facts gives, after every step', async () => {
  // Emptied by a rollback after each use, which is far quicker than opening another.
  const fresh = await openTestRegister();
  const neverFilled = new Set(Object.keys(CACHE_TABLES));
  let recordsCompared = 0;
  const matchesRecomputation = async ({ register }) => {
    const records = await allRecords(register);
    // Every change adds a record, if only its revision.
    if (records.length === recordsCompared) return;
    recordsCompared = records.length;
    await fresh.read((reader) => reader.db.exec('BEGIN').then(() => storeRecords(reader, records)));
    const [kept, replayed] = [await caches(register), await caches(fresh)];
    await fresh.read(({ db }) => db.exec('ROLLBACK'));
    expect(kept).toEqual(replayed);
    for (const table of neverFilled) if (kept[table].length > 0) neverFilled.delete(table);
    await register.read(async ({ db }) => {
      const items = await selectDocs(db, 'SELECT doc FROM equipment JOIN schedule USING (id)');
      const fromWholeRecords = (await loadFacts(db, items)).map(scheduleRowOf);
      expect(byId(await db.query('SELECT * FROM schedule'))).toEqual(byId(fromWholeRecords));
    });
  };
  await fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const register = await live(steps, matchesRecomputation);
      const kept = await caches(register);
      await register.write((tx) => rebuildCaches(tx));
      expect(await caches(register)).toEqual(kept);
      await register.close();
    }),
    { seed: 1, numRuns: 25 },
  );
  // The backlog has its own test below, and the past counts have theirs in simulation/as-at.test.ts.
  expect([...neverFilled]).toEqual(['backlog', 'past_counts']);
});

it('reaches the same schedules whatever order valid records arrive in', async () => {
  const order = fc.infiniteStream(fc.noBias(fc.nat()));
  await fc.assert(
    fc.asyncProperty(history, order, async (steps, ranks) => {
      const register = await live(steps, () => {});
      const shuffled = (await allRecords(register)).map((record) => ({ record, rank: ranks.next().value }));
      const other = await openTestRegister();
      for (const { record } of shuffled.sort((a, b) => a.rank - b.rank)) {
        expect(recordType(record.entity).schema.safeParse(record.payload).error).toBeUndefined();
        await other.write((tx) => storeRecords(tx, [record]));
      }
      expect(await caches(other)).toEqual(await caches(register));
    }),
    { seed: 2, numRuns: 25 },
  );
});

it('reaches the same schedules when history is put off, however the backlog and other writes interleave', async () => {
  const dice = fc.infiniteStream(fc.noBias(fc.nat()));
  await fc.assert(
    fc.asyncProperty(history, dice, async (steps, rolls) => {
      const roll = (sides) => rolls.next().value % sides;
      const register = await live(steps, () => {});
      const ranked = (await allRecords(register)).map((record) => ({ record, rank: roll(1000) }));
      const records = ranked.sort((a, b) => a.rank - b.rank).map(({ record }) => record);
      const other = await openTestRegister();
      const pass = new BacklogPass();
      while (records.length > 0) {
        const putOff = ['history', 'history', 'history-and-new-items', undefined][roll(4)];
        await other.write((tx) => storeRecords(tx, records.splice(0, 1 + roll(12)), putOff));
        for (let turn = roll(4); turn > 0; turn--) await other.write((tx) => pass.step(tx));
      }
      // As after a kill.
      const reopened = await openTestRegister({ database: await other.read(async ({ db }) => db) });
      expect(await caches(reopened)).toEqual(await caches(register));
    }),
    { seed: 4, numRuns: 25 },
  );
});

it('never puts an item past its Detailed deadline, leaves a high fault not due, or miscounts', async () => {
  const seen = { highFault: 0, covered: 0, recalled: 0 };
  const holds = async ({ register, today }) => {
    const { items } = await api.listEquipment(register, {});
    const scheduled = items.filter(({ due }) => due);
    for (const { equipment, due, intervalMonths } of scheduled) {
      const { inspections, openFaults, schedule } = await api.getEquipmentDetail(register, equipment.id);
      const detailed = inspections.filter(({ grade, voided, applies }) => grade === 'detailed' && !voided && applies);
      const lastDetailed = detailed
        .map((made) => made.performedOn)
        .sort()
        .at(-1);
      const deadline = lastDetailed ? addMonths(lastDetailed, 3 * intervalMonths) : today;
      expect(due.nextDueAt <= deadline).toBe(true);
      if (openFaults.some((fault) => fault.severity === 'high')) {
        seen.highFault++;
        expect(due.nextDueAt <= today).toBe(true);
      }
      if (schedule.coveredOn) seen.covered++;
      if (schedule.recallIds.length > 0) seen.recalled++;
    }
    expect(await api.getHomeCounts(register)).toMatchObject({
      equipment: scheduled.length,
      overdue: scheduled.filter(({ due }) => due.nextDueAt < today).length,
      dueSoon: scheduled.filter(({ due }) => due.nextDueAt >= today && due.nextDueAt <= addDays(today, 30)).length,
    });
  };
  await fc.assert(
    fc.asyncProperty(history, async (steps) => (await live(steps, holds)).close()),
    { seed: 3, numRuns: 30 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});
