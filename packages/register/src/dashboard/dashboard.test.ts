import { addDays, addMonths } from '@hei/shared';
import { describe, expect, it } from 'vitest';
import {
  advanceTrend,
  countEquipment,
  createEquipment,
  getCompliance,
  getEquipmentAsAt,
  getRegisterAsAt,
  getTrend,
  heatLevelOf,
  percentInDate,
  updateEquipment,
  type Register,
} from '..';
import {
  addPlant,
  AGREED,
  createMemoryBackend,
  equipmentInput,
  inspect,
  openTestDevice,
  openTestRegister,
  syncInTurn,
} from '../testing';

async function overdueTrend(register: Register) {
  while ((await advanceTrend(register)) !== undefined);
  return (await getTrend(register)).slice(-4).map(({ counts }) => counts?.overdue);
}

/** Two devices with the same items, which are overdue from the start. */
async function overduePlant(count = 2) {
  let now = Date.parse('2027-01-06T12:00:00');
  const clock = () => ++now;
  const backend = createMemoryBackend(clock);
  const [a, b] = [await openTestDevice(backend, 'A', clock), await openTestDevice(backend, 'B', clock)];
  const { items } = await addPlant(a, count, { enteredDetailedAt: '2020-01-06' });
  await syncInTurn(a, b);
  return { a, b, item: items[0]!, goTo: (day: string) => (now = Date.parse(`${day}T12:00:00`)) };
}

describe('the trend', () => {
  it("is kept through today's work, and a new month adds only its own point", async () => {
    const { a, item, goTo } = await overduePlant();
    goTo('2027-04-10');
    expect(await overdueTrend(a)).toEqual([0, 2, 2, 2]);
    await inspect(a, item, 'detailed');
    await updateEquipment(a, item, { description: 'Pump' });
    await syncInTurn(a);
    expect(await advanceTrend(a)).toBeUndefined();
    goTo('2027-05-01');
    expect((await getTrend(a)).filter(({ counts }) => !counts)).toEqual([{ day: '2027-04-30' }]);
    expect(await overdueTrend(a)).toEqual([2, 2, 2, 1]);
  });

  it('drops a step that is stopped partway, and takes it again later', async () => {
    const { a, goTo } = await overduePlant();
    goTo('2027-04-10');
    await advanceTrend(a);
    let looks = 0;
    const signal = {
      get aborted() {
        return ++looks > 5;
      },
    };
    expect(await advanceTrend(a, signal as AbortSignal)).toBe(0);
    expect(await overdueTrend(a)).toEqual([0, 2, 2, 2]);
  });

  it.each([2, 9])('takes in old work that arrives after %i steps', async (steps) => {
    const { a, b, item, goTo } = await overduePlant();
    goTo('2027-02-10');
    await inspect(b, item, 'detailed');
    goTo('2027-04-10');
    for (let step = 0; step < steps; step++) await advanceTrend(a);
    await syncInTurn(b, a);
    expect((await getTrend(a)).at(-1)?.counts).toBeUndefined();
    expect(await overdueTrend(a)).toEqual([0, 2, 1, 1]);
  });
});

describe('as at', () => {
  it('adds up its batches, reports progress, and refuses a day to come', async () => {
    const { a, goTo } = await overduePlant(450);
    goTo('2027-02-10');
    const progress: number[] = [];
    const { counts, items } = await getRegisterAsAt(a, '2027-01-31', { onProgress: (done) => progress.push(done) });
    expect([counts.overdue, items.length, progress]).toEqual([450, 450, [0.5, 1]]);
    expect((await getRegisterAsAt(a, '2027-01-31', { siteId: 'another' })).items).toEqual([]);
    await expect(getRegisterAsAt(a, '2027-02-11')).rejects.toThrow('today or an earlier day');
    await expect(getRegisterAsAt(a, '2027-01-31', { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
  });

  it('shows an edit until the day that an offline edit replaced it', async () => {
    const { a, b, item, goTo } = await overduePlant();
    goTo('2027-02-01');
    await updateEquipment(a, item, { description: 'First' });
    await syncInTurn(a);
    goTo('2027-02-10');
    await updateEquipment(b, item, { description: 'Second' });
    await syncInTurn(b, a);
    expect((await getEquipmentAsAt(a, item, '2027-02-09')).equipment.description).toBe('First');
    expect((await getEquipmentAsAt(a, item, '2027-02-10')).equipment.description).toBe('Second');
  });
});

describe('the present figures', () => {
  it('put each overdue item in one age, whose list holds as many', async () => {
    const register = await openTestRegister();
    const { areaId } = await addPlant(register, 0);
    for (const days of [0, 1, 30, 31, 90, 91, 365, 366]) {
      const enteredDetailedAt = addMonths(addDays('2027-01-06', -days), -24);
      await createEquipment(register, equipmentInput(areaId, `P-${days}`, { enteredDetailedAt }));
    }
    const { overdueByAge, sites } = await getCompliance(register);
    expect(overdueByAge.map(({ count }) => count)).toEqual([2, 2, 2, 1]);
    for (const { age, count } of overdueByAge) expect(await countEquipment(register, { overdueBy: age })).toBe(count);
    expect(sites).toMatchObject([{ equipment: 8, overdue: 7, areas: [{ id: areaId, equipment: 8, overdue: 7 }] }]);
  });

  it('never look better than they are', async () => {
    expect(percentInDate({ equipment: 100_000, overdue: 1 })).toBe(99);
    expect(percentInDate({ equipment: 0, overdue: 0 })).toBeUndefined();
    const register = await openTestRegister();
    const { items } = await addPlant(register, 1);
    await inspect(register, items[0]!, 'detailed', 'low');
    const area = (await getCompliance(register)).sites[0]!.areas[0]!;
    expect([area.openFaults, heatLevelOf({ ...area, suitabilityUnknown: 0 })]).toEqual([1, 'open']);
  });

  it('show an area as clear only once its items are known to be suitable', async () => {
    const register = await openTestRegister();
    const { items } = await addPlant(register, 1);
    const level = async () => heatLevelOf((await getCompliance(register)).sites[0]!.areas[0]!);
    expect(await level()).toBe('open');
    await updateEquipment(register, items[0]!, { group: 'IIC', tempClass: 'T6' }, AGREED);
    expect(await level()).toBe('clear');
  });
});
