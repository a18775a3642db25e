import { beforeEach, describe, expect, it } from 'vitest';
import * as api from '..';
import { addLot, addPlant, AGREED, inspect, listedDue, openTestRegister } from '../testing';

let register, plant, items;

beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 10);
  items = plant.items;
});

const edit = (id, fields) => api.updateEquipment(register, id, fields, AGREED);
const suggest = (splitBy = []) => api.suggestLots(register, { splitBy, samplePercent: 20 });
const accept = (lots) =>
  api.acceptLots(
    register,
    lots.map(({ lot }) => lot),
  );
const lotOf = (from, to) => addLot(register, { ...plant, items: items.slice(from, to) });
const dues = () => Promise.all(items.map((id) => listedDue(register, id)));

describe('suggested lots', () => {
  /** Passes every inspection on its day for six years, taking each sample that is due. */
  async function workSixYears() {
    const work = { inspections: 0, minutes: 0 };
    for (;;) {
      const [day] = (await dues()).map(({ nextDueAt }) => nextDueAt).sort();
      if (day >= '2033-01-06') return work;
      register.setToday(day);
      await api.generateDueSamples(register);
      const [lot] = (await api.listLots(register)).items;
      const picks = lot && (await api.getLotDetail(register, lot.id)).openCycle?.pickIds;
      for (const [index, { nextDueAt, nextGrade }] of (await dues()).entries()) {
        if (picks ? !picks.includes(items[index]) : nextDueAt > day) continue;
        await inspect(register, items[index], nextGrade);
        work.inspections++;
        work.minutes += { visual: 5, close: 15, detailed: 45 }[nextGrade];
      }
    }
  }

  async function stagger() {
    await edit(items[2], { enteredDetailedAt: '2025-09-01' });
    await edit(items[5], { enteredDetailedAt: '2026-04-01', likelihood: 1 });
    await edit(items[7], { enteredDetailedAt: undefined });
  }

  it('save what they promise, and move no date when accepted', async () => {
    await stagger();
    const alone = await workSixYears();
    register = await openTestRegister();
    ({ items } = await addPlant(register, 10));
    await stagger();

    const [{ lots }, before] = [await suggest(), await dues()];
    await accept(lots);
    expect(await dues()).toEqual(before);
    expect(await suggest()).toEqual({ lots: [], leftOut: [] });
    const sampled = await workSixYears();
    expect(lots).toMatchObject([
      {
        inspectionsWithoutLot: alone.inspections,
        inspectionsSaved: alone.inspections - sampled.inspections,
        minutesSaved: alone.minutes - sampled.minutes,
      },
    ]);
  });

  it.each([
    [[], ['Ex d, Zone 1, Moderate: 10']],
    [['area'], ['Tank farm, Ex d, Zone 1, Moderate: 8', 'Jetty, Ex d, Zone 1, Moderate: 2']],
    [['type'], ['Ex d, Zone 1, Moderate: 7', 'Motor, Ex d, Zone 1, Moderate: 3']],
    [['maker'], ['Ex d, Zone 1, Moderate: 8', 'ACME, Ex d, Zone 1, Moderate: 2']],
  ])('are split by %j', async (splitBy, expected) => {
    const jetty = { siteId: plant.siteId, name: 'Jetty', zone: 1, environment: 'moderate' };
    const areaId = await api.createArea(register, jetty);
    for (const id of items.slice(0, 2)) await edit(id, { areaId });
    for (const id of items.slice(2, 5)) await edit(id, { type: 'motor' });
    await edit(items[8], { manufacturer: 'ACME' });
    await edit(items[9], { manufacturer: 'Acme' });
    expect((await suggest(splitBy)).lots.map(({ lot }) => `${lot.name}: ${lot.memberIds.length}`)).toEqual(expected);
  });

  it('say why each other item is left out', async () => {
    const failing = await lotOf(5, 6);
    await api.generateSample(register, failing);
    await inspect(register, items[5], 'close', 'low');
    await api.deleteLot(register, failing, AGREED);
    await edit(items[0], { likelihood: 5 });
    await edit(items[1], { movable: 'yes' });
    await edit(items[2], { protection: [] });
    await edit(items[3], { epl: 'Gc' });
    await edit(items[4], { enteredDetailedAt: undefined, installedAt: '2027-06-01' });
    await edit(items[6], { protection: ['e'] });

    const { lots, leftOut } = await suggest();
    const reasons = ['high-band', 'movable', 'unrated', 'unsuitable', 'not-installed', 'held', 'alone'];
    expect(leftOut).toEqual(reasons.map((reason, index) => ({ reason, ids: [items[index]] })));
    expect(lots).toMatchObject([{ lot: { memberIds: items.slice(7) } }]);
    const atFull = await api.suggestLots(register, { splitBy: [], samplePercent: 100 });
    expect(atFull.leftOut.at(-1)).toEqual({ reason: 'no-saving', ids: items.slice(7) });
  });

  it('take no name that the site has', async () => {
    await api.updateLot(register, await lotOf(0, 2), { name: 'Ex d, zone 1, moderate' });
    expect((await suggest()).lots).toMatchObject([{ lot: { name: 'Ex d, Zone 1, Moderate (2)' } }]);
  });

  it('are all refused if a member of one has since joined a lot', async () => {
    for (const id of items.slice(7)) await edit(id, { protection: ['e'] });
    const { lots } = await suggest();
    await lotOf(9, 10);
    await expect(accept(lots)).rejects.toMatchObject({ problems: [{ code: 'suggestion-outdated' }] });
    expect((await api.listLots(register)).items).toHaveLength(1);
  });
});

describe('the hold at 100% of a member that was not in the failed cycle', () => {
  let lotId;
  beforeEach(async () => void (lotId = await lotOf(0, 5)));
  const fail = async () => inspect(register, (await api.generateSample(register, lotId))[0], 'close', 'low');
  const heldIds = async () => (await suggest()).leftOut.find(({ reason }) => reason === 'held')?.ids ?? [];

  it.each([
    ['its lot is deleted', () => api.deleteLot(register, lotId, AGREED)],
    ['it is first taken out', () => edit(items[5], { lotId: undefined })],
  ])('follows it when %s', async (_, leave) => {
    await fail();
    await edit(items[5], { lotId });
    await leave();
    await expect(lotOf(5, 10)).rejects.toThrow('100%');
    expect(await heldIds()).toContain(items[5]);
    await accept((await suggest()).lots);
  });

  it('follows it from a lot that had inherited the hold, but not if it left before the hold came', async () => {
    const second = await lotOf(5, 8);
    await edit(items[4], { lotId: undefined });
    await fail();
    await edit(items[5], { lotId: undefined });
    await edit(items[1], { lotId: second });
    await api.deleteLot(register, second, AGREED);
    expect(new Set(await heldIds())).toEqual(new Set([items[1], items[6], items[7]]));
    await expect(lotOf(6, 8)).rejects.toThrow('100%');
    expect((await api.getLotDetail(register, await lotOf(4, 6))).samplePercent).toBe(20);
  });

  it('ends when the lot that it left has earned a lower percentage', async () => {
    await fail();
    for (const next of [lotId, undefined]) await edit(items[5], { lotId: next });
    for (const day of ['2027-01-07', '2029-01-07']) {
      register.setToday(day);
      for (const id of await api.generateSample(register, lotId)) await inspect(register, id, 'detailed');
    }
    await api.updateLot(register, lotId, { samplePercent: 20 }, AGREED);
    expect((await api.getLotDetail(register, await lotOf(5, 10))).samplePercent).toBe(20);
  });
});

describe('due samples', () => {
  it('leave out a lot that is open, ineligible, not due, or due only what no sample covers', async () => {
    const lots = [];
    for (const from of [0, 2, 4, 6, 8]) lots.push(await lotOf(from, from + 2));
    await api.generateSample(register, lots[0]);
    await edit(items[2], { protection: ['e'] });
    for (const id of items.slice(4, 7)) await edit(id, { enteredDetailedAt: '2026-01-06' });
    await edit(items[7], { enteredDetailedAt: undefined });

    expect(await api.countDueSamples(register)).toEqual({ due: 1, withoutGain: 1 });
    expect(await api.generateDueSamples(register)).toEqual({ lots: 1, picks: 1 });
    expect((await api.getLotDetail(register, lots[4])).openCycle.pickIds).toEqual([items[8]]);
    expect(await api.countDueSamples(register)).toEqual({ due: 0, withoutGain: 1 });
  });

  it('include the full cycle after a failed sample', async () => {
    const [pick] = await api.generateSample(register, await lotOf(0, 5));
    await lotOf(5, 10);
    await inspect(register, pick, 'close', 'low');
    expect(await api.generateDueSamples(register)).toEqual({ lots: 2, picks: 6 });
  });
});

it.each([
  ['-lot', ['Lot 3', 'Lot 2', 'Lot']],
  ['members', ['Lot 2', 'Lot 3', 'Lot']],
  ['-sample', ['Lot 3', 'Lot', 'Lot 2']],
  ['status', ['Lot 3', 'Lot', 'Lot 2']],
  ['constructor', ['Lot', 'Lot 2', 'Lot 3']],
])('sorts lots by %s', async (sort, names) => {
  await lotOf(0, 9);
  await lotOf(0, 0);
  await edit(items[9], { enteredDetailedAt: '2024-12-01' });
  await addLot(register, { ...plant, items: [items[9]] }, 100);
  expect((await api.listLots(register, sort)).items.map(({ name }) => name)).toEqual(names);
});
