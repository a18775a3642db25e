import { addDays, addMonths, dueAsOf } from '@hei/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cancelCycle, generateSample } from '../commands/cycles';
import { createEquipment, updateEquipment } from '../commands/equipment';
import { closeFault, raiseFault } from '../commands/faults';
import { createLot, deleteLot } from '../commands/lots';
import { createArea, createSite, updateSite } from '../commands/places';
import { getEquipmentDetail } from '../queries/equipment-detail';
import { AGREED } from '../testing/agreed';
import { addLot, addPlant } from '../testing/test-plant';
import { equipmentInput, inspect, openTestRegister } from '../testing/test-register';
import { getForecast } from './forecast';
import { getPlan, getShutdownWork, listPlannedIds } from './plan';

const TODAY = '2027-01-06';
const UNTIL = '2031-01-01';

// Few distinct days, so that some items are alike. Two of them fall on a month's last day.
const daysAgo = fc.oneof(fc.constantFrom(128, 371, 730), fc.integer({ min: 70, max: 2400 }));
const item = fc.record({
  likelihood: fc.integer({ min: 1, max: 4 }),
  detailed: fc.option(daysAgo, { freq: 8 }),
  movable: fc.constantFrom(...Array(10).fill(undefined), 'yes', 'opened-often'),
  lot: fc.constantFrom(0, 0, 0, 1, 1, undefined),
  earlier: fc.constantFrom(undefined, undefined, undefined, 'close', 'visual', 'removed'),
  trouble: fc.constantFrom(...Array(6).fill(undefined), 'high fault', 'unsuitable'),
  imported: fc.oneof(
    { weight: 3, arbitrary: fc.constant({}) },
    fc.record({
      importedDueOn: fc.integer({ min: -100, max: 900 }).map((days) => addDays(TODAY, days)),
      importedDueGrade: fc.constantFrom(undefined, 'close', 'detailed'),
    }),
  ),
});
const lot = fc.record({
  samplePercent: fc.constantFrom(20, 20, 35, 60, 100),
  intervalMonths: fc.integer({ min: 7, max: 36 }),
  cycle: fc.constantFrom('none', 'open', 'half done', 'clean', 'failed'),
});
const plant = fc.record({
  environment: fc.constantFrom('moderate', 'harsh'),
  items: fc.array(item, { minLength: 6, maxLength: 14 }),
  lots: fc.tuple(lot, lot),
  withLots: fc.constantFrom(true, true, true, false),
});

const query = (register, sql) => register.read(({ db }) => db.query(sql));
const rate = (register, id, epl) => updateEquipment(register, id, { epl }, AGREED);
const isPicked = ({ limits }) => limits.some(({ kind }) => kind === 'pick');
const gradeDue = async (register, id) => (await getEquipmentDetail(register, id)).due.nextGrade;

async function build({ environment, items, lots }) {
  const register = await openTestRegister();
  register.setToday(addDays(TODAY, -60));
  const siteId = await createSite(register, { name: 'Site' });
  const areaId = await createArea(register, { siteId, name: 'Area', zone: 1, environment });
  const members = [[], []];
  const troubles = [];
  for (const [index, { likelihood, detailed, movable, lot, earlier, trouble, imported }] of items.entries()) {
    const enteredDetailedAt = detailed ? addDays(TODAY, -detailed) : undefined;
    const id = await createEquipment(
      register,
      equipmentInput(areaId, `E-${index}`, { likelihood, enteredDetailedAt, movable, ...imported }),
    );
    if (earlier === 'removed') await updateEquipment(register, id, { status: 'removed' }, AGREED);
    else if (earlier) await inspect(register, id, earlier);
    if (trouble && earlier !== 'removed') troubles.push([id, trouble]);
    if (likelihood < 4 && !movable && earlier !== 'removed') members[lot]?.push(id);
  }
  for (const [index, { cycle, ...fields }] of lots.entries()) {
    if (members[index].length === 0) continue;
    // The first lot's picks are overdue by today, and the second's are not.
    register.setToday(addDays(TODAY, index === 0 ? -45 : -10));
    const input = { ...fields, siteId, name: `Lot ${index}`, memberIds: members[index] };
    const id = await createLot(register, input, AGREED);
    const nothingDue = (error) => (expect(error.problems[0].code).toBe('nothing-due'), []);
    const picks = cycle === 'none' ? [] : await generateSample(register, id).catch(nothingDue);
    for (const pick of picks.slice(0, { open: 0, clean: picks.length }[cycle] ?? 1))
      await inspect(register, pick, await gradeDue(register, pick), cycle === 'failed' ? 'low' : undefined);
  }
  register.setToday(TODAY);
  for (const [id, trouble] of troubles) {
    if (trouble === 'unsuitable') await rate(register, id, 'Gc');
    else await raiseFault(register, { equipmentId: id, defect: 'Lid missing', severity: 'high' });
  }
  return register;
}

/** A crew that works through the real commands, and knows only what the register shows it on each day. */
async function liveThrough(register, seen) {
  const made = [];
  const rows = () => query(register, 'SELECT * FROM schedule WHERE dueOn IS NOT NULL ORDER BY dueOn');
  for (let day = TODAY; day < UNTIL; day = (await rows())[0]?.dueOn ?? UNTIL) {
    register.setToday(day);
    const pass = async (id) => {
      const { due, equipment, schedule } = await getEquipmentDetail(register, id);
      // An unsuitable item cannot pass. A pick is rated higher for its visit, or it would fail the sample.
      const isUnsuitable = equipment.epl === 'Gc';
      if (isUnsuitable && isPicked(schedule)) await rate(register, id, 'Gb');
      await inspect(register, id, due.nextGrade);
      if (isUnsuitable || schedule.hasHighFault) {
        await rate(register, id, 'Gb');
        const { openFaults } = await getEquipmentDetail(register, id);
        for (const fault of openFaults) await closeFault(register, fault.id, 'Repaired', 'pass');
        await rate(register, id, equipment.epl);
      }
      made.push(`${day} ${due.nextGrade} ${due.status === 'overdue'} ${id}`);
    };
    const sample = async (lotId) => {
      for (const id of await generateSample(register, lotId)) {
        const { schedule } = await getEquipmentDetail(register, id);
        if (isPicked(schedule)) await pass(id);
      }
    };
    const dueNow = async () => (await rows()).filter((row) => dueAsOf(row, day).nextDueAt <= day);

    for (const { id } of await query(register, 'SELECT id FROM lot_state WHERE openPicks')) {
      await sample(id);
      seen.finished++;
    }
    for (const { id, lotId, suitability } of await dueNow()) {
      const { schedule } = await getEquipmentDetail(register, id);
      const isOnlyRoutine = schedule.detailedBy > day && schedule.limits.every(({ dueOn }) => dueOn > day);
      if (!lotId || schedule.dueOn > day || !isOnlyRoutine || schedule.hasHighFault || suitability === 'unsuitable')
        continue;
      await sample(lotId);
      seen.sampled++;
    }
    for (const { id } of await dueNow()) await pass(id);
    expect(await dueNow(), `Still due after the work of ${day}`).toEqual([]);
  }
  return made.sort();
}

it('forecasts what the register does when every inspection is passed on its day', { timeout: 120_000 }, async () => {
  const seen = { sampled: 0, finished: 0 };
  const property = fc.asyncProperty(plant, async (described) => {
    const register = await build(described);
    const { visits } = await getForecast(register, described.withLots, TODAY, UNTIL);
    const forecast = visits.flatMap(({ day, grade, isBacklog, items }) =>
      items.map(({ id }) => `${day} ${grade} ${isBacklog} ${id}`),
    );
    if (!described.withLots)
      for (const { id } of await query(register, 'SELECT id FROM lot')) {
        await cancelCycle(register, id, AGREED);
        await deleteLot(register, id, AGREED);
      }
    expect(forecast.sort()).toEqual(await liveThrough(register, seen));
    await register.close();
  });
  await fc.assert(property, { seed: 16, numRuns: 30, endOnFailure: true });
  expect(seen.sampled).toBeGreaterThan(30);
  expect(seen.finished).toBeGreaterThan(3);
});

const busyMonths = ({ months }) =>
  months.filter(({ inspections }) => inspections).map(({ key, inspections, minutes }) => [key, inspections, minutes]);

it('adds up inspections and hours by month, with and without lots, and follows a change', async () => {
  const register = await openTestRegister();
  const plant = await addPlant(register, 10);
  await addLot(register, plant);
  expect(busyMonths(await getPlan(register, {}))).toEqual([
    ['2027-01', 2, 30],
    ['2029-01', 2, 30],
  ]);
  expect((await getPlan(register, {})).crewHours).toBeUndefined();

  await updateSite(register, plant.siteId, { closeMinutes: 20, visualMinutes: 3, crewHours: 40 });
  const without = await getPlan(register, { withoutLots: true });
  expect(busyMonths(without)).toEqual([
    ['2027-01', 10, 200],
    ['2029-01', 10, 30],
  ]);
  expect(without).toMatchObject({ crewHours: 40, sites: [{ name: 'Terminal', inspections: 20, minutes: 230 }] });
  expect(without.months).toHaveLength(36);
  expect(busyMonths(await getPlan(register, { withoutLots: true, grade: 'visual' }))).toEqual([['2029-01', 10, 30]]);
  expect(busyMonths(await getPlan(register, { siteId: 'another' }))).toEqual([]);
  expect((await listPlannedIds(register, {}, ['2029-01'])).sort()).toEqual(plant.items.slice(2, 4).sort());
});

it('keeps the backlog apart, and follows the day', async () => {
  const register = await openTestRegister();
  await addPlant(register, 3);
  expect((await getPlan(register, {})).backlog.inspections).toBe(0);
  register.setToday('2027-03-01');
  const plan = await getPlan(register, {});
  expect(plan).toMatchObject({ backlog: { inspections: 3 }, areas: [{ backlog: 3, inspections: 3 }] });
  expect(busyMonths(plan)).toEqual([['2029-03', 3, 15]]);
});

it('counts on no sample from a lot that is not eligible, or from a cycle that has lost its pick', async () => {
  const register = await openTestRegister();
  const plant = await addPlant(register, 5);
  const [pick] = await generateSample(register, await addLot(register, plant));
  await updateEquipment(register, pick, { status: 'removed' }, AGREED);
  expect(await listPlannedIds(register, {}, ['2027-01'])).toEqual([plant.items[1]]);

  await updateEquipment(register, plant.items[4], { protection: ['e'] }, AGREED);
  const plan = await getPlan(register, {});
  expect([plan.unsampledLots, plan.months[0].inspections]).toEqual([1, 4]);
});

it('lists for a shutdown the Detailed inspections that cannot wait for the next', async () => {
  const register = await openTestRegister();
  // Its Detailed deadline is 6 Jan 2031.
  const { items } = await addPlant(register, 1);
  const work = (from, next) => getShutdownWork(register, { from, to: addMonths(from, 1), next });
  expect(await work('2028-05-01', '2031-01-06')).toEqual({ during: [], before: [] });
  expect(await work('2028-05-01', '2031-01-07')).toEqual({ during: items, before: [] });
  expect(await work('2031-02-01', '2033-01-01')).toEqual({ during: [], before: items });
  await expect(work('2028-05-01', '2028-05-20')).rejects.toThrow('must start after this one ends');
  register.setToday('2031-01-20');
  expect(await work('2031-02-01', '2033-01-01')).toEqual({ during: items, before: [] });
});
