import { beforeEach, describe, expect, it } from 'vitest';
import * as api from '..';
import { addLot, addPlant, AGREED, inspect, listedDue, openTestRegister } from '../testing';

let register, plant, items, lotId;

beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 5);
  items = plant.items;
  lotId = await addLot(register, plant);
});

const lot = (id = lotId) => api.getLotDetail(register, id);
const sample = (id = lotId) => api.generateSample(register, id);
const edit = (id, fields) => api.updateEquipment(register, id, fields, AGREED);
const dueOn = async (id) => (await listedDue(register, id)).nextDueAt;
const past = (id, day, defects = []) =>
  api.enterPastInspection(register, id, { day, grade: 'detailed', defects }, AGREED);
const CRACK = [{ description: 'Cracked case', severity: 'low' }];

async function cleanCycle(id = lotId) {
  for (const pick of await sample(id)) await inspect(register, pick, 'detailed');
}

async function failSample() {
  await sample();
  return inspect(register, items[0], 'close', 'low');
}

describe('saved', () => {
  it('is nothing while every other member still needs its first Detailed', async () => {
    for (const id of items) await edit(id, { enteredDetailedAt: undefined });
    await cleanCycle();
    await sample();
    expect((await lot()).cycles).toMatchObject([
      { status: 'open', saved: 0 },
      { status: 'clean', saved: 0 },
    ]);
  });

  it('leaves out a member that was inspected anyway or is held by a fault, and stays as later cycles pass', async () => {
    await api.raiseFault(register, { equipmentId: items[3], defect: 'Lid missing', severity: 'high' });
    await sample();
    await inspect(register, items[4], 'close');
    await inspect(register, items[0], 'close');
    expect((await lot()).cycles).toMatchObject([{ saved: 2 }]);
    register.setToday('2031-01-06');
    await cleanCycle();
    expect((await lot()).cycles[1]).toMatchObject({ saved: 2 });
  });
});

describe('a pick', () => {
  const moveTo = async (siteId, zone) =>
    edit(items[0], {
      areaId: await api.createArea(register, { siteId, name: 'Jetty', zone, environment: 'moderate' }),
    });

  it.each([
    ['in another zone', () => moveTo(plant.siteId, 2), true],
    ['on another site', async () => moveTo(await api.createSite(register, { name: 'Depot' }), 1), true],
    ['in the High band', () => edit(items[0], { likelihood: 5 }), true],
    ['another unit', () => api.replaceUnit(register, items[0], { protection: ['d'], epl: 'Gb', serial: 'B' }), false],
  ])('covers nobody once it is %s', async (_, change, isIneligible) => {
    await sample();
    await change();
    await inspect(register, items[0], 'detailed');
    expect((await lot()).openCycle).toMatchObject({ doneIds: [], strandedIds: [items[0]] });
    expect(await dueOn(items[4])).toBe('2027-01-06');
    expect((await api.listLots(register)).items).toMatchObject([{ isIneligible }]);
  });

  it('is done by a past inspection only from the day that the cycle opened', async () => {
    await sample();
    register.setToday('2027-01-10');
    await past(items[0], '2027-01-05', CRACK);
    expect((await lot()).cycles).toMatchObject([{ status: 'open' }]);
    await past(items[0], '2027-01-06');
    expect((await lot()).cycles).toMatchObject([{ status: 'clean' }]);
  });

  it('fails a finished cycle when paper shows that it failed during it', async () => {
    await sample();
    register.setToday('2027-01-10');
    await inspect(register, items[0], 'close');
    await past(items[0], '2027-01-08', CRACK);
    expect(await lot()).toMatchObject({ samplePercent: 100, cycles: [{ status: 'failed', saved: 0 }] });
  });

  it('stays in its cycle’s counts when it is deleted, and can no longer be done', async () => {
    await sample();
    await api.deleteEquipment(register, items[0], AGREED);
    expect(await lot()).toMatchObject({
      activeMembers: 4,
      openCycle: { members: 5, picks: 1, strandedIds: [items[0]] },
    });
  });

  it('is chosen by tag number as people count', async () => {
    await edit(items[3], { tagNo: 'A-10' });
    await edit(items[4], { tagNo: 'A-2' });
    expect(await sample()).toEqual([items[4]]);
  });
});

describe('a recall', () => {
  it('is lifted by a past inspection only from the day after the failure', async () => {
    await failSample();
    register.setToday('2027-01-10');
    await past(items[1], '2027-01-06');
    await past(items[2], '2027-01-07');
    expect([await dueOn(items[1]), await dueOn(items[2])]).toEqual(['2027-01-06', '2029-01-07']);
  });

  it('reaches a member that came back during the cycle, and not one that came back after it', async () => {
    for (const id of items.slice(3)) await edit(id, { status: 'removed', enteredDetailedAt: '2026-06-01' });
    await sample();
    await edit(items[3], { status: 'active' });
    await failSample();
    await edit(items[4], { status: 'active' });
    expect([await dueOn(items[3]), await dueOn(items[4])]).toEqual(['2027-01-06', '2028-06-01']);
  });

  it('goes when a void withdraws the fault, even one that was closed', async () => {
    const failed = await failSample();
    const [fault] = (await api.getEquipmentDetail(register, items[0])).openFaults;
    await api.closeFault(register, fault.id, 'Repaired', 'pass');
    await api.voidInspection(register, failed, 'Wrong item', { withdrawFaults: true });
    expect(await lot()).toMatchObject({ samplePercent: 20, cycles: [{ status: 'open' }] });
  });

  it('still spares those done when a failed full cycle is cancelled', async () => {
    await api.updateLot(register, lotId, { samplePercent: 100 });
    await sample();
    await inspect(register, items[1], 'close');
    await failSample();
    await api.cancelCycle(register, lotId);
    expect([await dueOn(items[1]), await dueOn(items[0])]).toEqual(['2029-01-06', '2027-01-06']);
  });

  it('still calls for the full cycle after one is cancelled, and work done since counts in the next', async () => {
    await failSample();
    await sample();
    await inspect(register, items[1], 'close');
    await api.cancelCycle(register, lotId);
    expect((await lot()).followsFailedSample).toBe(true);
    register.setToday('2027-01-10');
    await past(items[2], '2027-01-08');
    await sample();
    expect(new Set((await lot()).openCycle.doneIds)).toEqual(new Set(items.slice(1, 3)));
  });

  it('stays for a member whose work carries over but was shallower than the failure', async () => {
    await sample();
    register.setToday('2027-01-08');
    await inspect(register, items[1], 'close');
    await past(items[0], '2027-01-07', CRACK);
    await sample();
    expect((await lot()).openCycle.doneIds).toEqual([items[1]]);
    expect(await listedDue(register, items[1])).toMatchObject({ nextDueAt: '2027-01-07', nextGrade: 'detailed' });
  });

  it('counts towards the full cycle for 30 days, unless the member failed', async () => {
    await failSample();
    await inspect(register, items[1], 'close');
    register.setToday('2027-01-07');
    await inspect(register, items[2], 'close');
    await inspect(register, items[3], 'close', 'low');
    await inspect(register, items[3], 'detailed');
    register.setToday('2027-02-06');
    await sample();
    expect((await lot()).openCycle.doneIds).toEqual([items[2]]);
  });
});

describe('the hold at 100%', () => {
  it('follows the members through the deleting of their lot', async () => {
    await failSample();
    await api.deleteLot(register, lotId, AGREED);
    const input = { siteId: plant.siteId, name: 'Lot', memberIds: items, samplePercent: 20, intervalMonths: 24 };
    expect(await api.reviewLot(register, undefined, input)).toMatchObject({
      samplePercent: 100,
      warnings: [expect.stringContaining('100%')],
      problems: [{ code: 'needs-clean-cycles' }],
    });
  });

  it('follows a member that came back during the cycle, whose own high failure fails it', async () => {
    await edit(items[4], { status: 'removed' });
    await sample();
    await edit(items[4], { status: 'active' });
    await inspect(register, items[4], 'close', 'high');
    expect(await lot()).toMatchObject({ samplePercent: 100, cycles: [{ status: 'failed' }] });
    await api.deleteLot(register, lotId, AGREED);
    await expect(addLot(register, { ...plant, items: [items[4]] })).rejects.toThrow('100%');
  });

  it('is announced before one held member takes an unsampled lot to 100%', async () => {
    const unsampled = await addLot(register, { ...plant, items: [items[4]] });
    await failSample();
    const patch = { memberIds: items.slice(3) };
    expect(await api.reviewLot(register, unsampled, patch)).toMatchObject({ samplePercent: 100, inheritsHold: true });
    await expect(api.updateLot(register, unsampled, patch)).rejects.toThrow('goes to 100%');
    await api.updateLot(register, unsampled, patch, { tightenLot: true });
    expect((await lot(unsampled)).samplePercent).toBe(100);
  });

  it('follows one into a proven lot, which has to earn its percentage again', async () => {
    const proven = await addLot(register, { ...plant, items: [items[4]] }, 100);
    const lower = () => api.updateLot(register, proven, { samplePercent: 20 });
    for (const day of ['2027-01-06', '2029-01-06']) {
      register.setToday(day);
      await cleanCycle(proven);
    }
    await failSample();
    await edit(items[1], { lotId: undefined });
    await edit(items[1], { lotId: proven });
    for (const day of ['2031-01-06', '2033-01-06']) {
      await expect(lower()).rejects.toMatchObject({ problems: [{ code: 'needs-clean-cycles' }] });
      register.setToday(day);
      await cleanCycle(proven);
    }
    await lower();
    expect((await lot(proven)).samplePercent).toBe(20);
    expect((await lot(await addLot(register, { ...plant, items: [items[1]] }))).samplePercent).toBe(20);
  });
});

it('lists every cancelled cycle by itself', async () => {
  for (const samplePercent of [40, 60]) {
    await sample();
    await api.cancelCycle(register, lotId);
    await api.updateLot(register, lotId, { samplePercent });
  }
  await cleanCycle();
  const { cycles } = await lot();
  expect(cycles.map(({ status, picks }) => `${status} ${picks}`)).toEqual(['clean 3', 'cancelled 2', 'cancelled 1']);
  expect(await api.getCyclePicks(register, lotId, cycles[2].id)).toEqual({
    pickIds: [items[0]],
    doneIds: [],
    failedIds: [],
  });
});

it.each([
  [{ samplePercent: 50 }, 'cannot be undone'],
  [{ intervalMonths: 3 }, '5 members become overdue'],
])('asks before saving %j', async (patch, effect) => {
  await cleanCycle();
  register.setToday('2027-06-01');
  const before = await lot();
  await expect(api.updateLot(register, lotId, patch)).rejects.toThrow(effect);
  expect(await lot()).toEqual(before);
  await api.updateLot(register, lotId, patch, { tightenLot: true });
  expect(await lot()).not.toEqual(before);
});

it('marks a lot that has become ineligible in its editor, and still lets it be renamed', async () => {
  await edit(items[0], { movable: 'yes' });
  const review = await api.reviewLot(register, lotId, { name: 'Renamed' });
  expect(review).toMatchObject({ eligibility: [{ code: 'movable' }], problems: [] });
});

it('names the real range of the percentage', async () => {
  await expect(api.updateLot(register, lotId, { samplePercent: 101 })).rejects.toThrow('20 to 100');
});

it('refuses a name that another lot of the site has', async () => {
  const input = { siteId: plant.siteId, name: 'lot', memberIds: [], samplePercent: 20, intervalMonths: 24 };
  await expect(api.createLot(register, input)).rejects.toMatchObject({ problems: [{ field: 'name' }] });
});
