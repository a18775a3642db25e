import { assessSuitability, verdictBasis } from '@hei/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import * as api from '..';
import { addPlant, AGREED, equipmentInput, inspect, listedDue, openTestRegister } from '../testing';

let register, plant, item;
beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 5);
  [item] = plant.items;
});

const refusal = (code, message) => ({ problems: [{ code, message: expect.stringMatching(message) }] });
const stored = async (id = item) => (await api.getEquipmentDetail(register, id)).equipment;
const addArea = (fields) =>
  api.createArea(register, { siteId: plant.siteId, name: 'Tank farm', zone: 1, environment: 'moderate', ...fields });

describe('relaxing', () => {
  test.each([
    [{ likelihood: 1 }, /^E00 will be due on 6 Jan 2028 instead of 6 Jan 2027\.$/],
    [{ enteredDetailedAt: '2027-01-06' }, /due on 6 Jan 2029/],
    [{ status: 'removed' }, /will have no due date/],
    [{ group: 'IIC', tempClass: 'T6' }, /to “Suitable for its area”/],
  ])('%j shows its effect, and the history keeps the reason', async (patch, effect) => {
    await expect(api.updateEquipment(register, item, patch)).rejects.toMatchObject(refusal('needs-reason', effect));
    await expect(api.updateEquipment(register, item, patch, { reason: ' ' })).rejects.toThrow('Fill this in.');
    expect(await listedDue(register, item)).toMatchObject({ nextDueAt: '2027-01-06' });
    await api.updateEquipment(register, item, patch, { reason: 'Survey 14' });
    expect(await api.listEdits(register, item)).toMatchObject([{ reason: 'Survey 14' }]);
  });

  test('an area asks once for all of its items, and a deletion asks too', async () => {
    await api.updateArea(register, plant.areaId, { environment: 'harsh' });
    await expect(api.updateArea(register, plant.areaId, { environment: 'moderate' })).rejects.toMatchObject(
      refusal('needs-reason', /^5 items will be due later\.\n5 items will no longer be overdue\.$/),
    );
    await expect(api.deleteEquipment(register, item)).rejects.toMatchObject(refusal('needs-reason', /no due date/));
  });

  test('tightening, and an inspection, ask nothing', async () => {
    await api.updateEquipment(register, item, { likelihood: 5, description: 'Pump' });
    await inspect(register, item, 'detailed');
    expect(await listedDue(register, item)).toMatchObject({ nextDueAt: '2028-01-06' });
  });
});

describe('a change of unit', () => {
  const nextVisit = async () =>
    Object.values(await listedDue(register, item))
      .slice(0, 2)
      .join(' ');
  beforeEach(async () => {
    await inspect(register, item, 'detailed', 'low');
    await api.updateEquipment(register, item, { serial: 'S1', manufacturer: 'Northlight' });
  });

  test.each([{ serial: 'S2' }, { manufacturer: undefined }, { protection: ['e'] }])(
    '%j is a correction or a replacement',
    async (patch) => {
      await expect(api.updateEquipment(register, item, patch)).rejects.toMatchObject(refusal('is-correction', /^E00/));
      await api.updateEquipment(register, item, patch, { unitChange: 'real' });
      expect(await nextVisit()).toBe('2027-01-06 detailed');
      expect((await api.getEquipmentDetail(register, item)).openFaults).toEqual([]);
    },
  );

  test('a correction keeps the inspections, and a reinstallation keeps the faults', async () => {
    await api.updateEquipment(register, item, { serial: 'S2' }, { unitChange: 'correction' });
    expect(await nextVisit()).toBe('2029-01-06 close');
    await api.updateEquipment(register, item, { areaId: await addArea({ name: 'Jetty' }) }, { unitChange: 'real' });
    expect(await nextVisit()).toBe('2027-01-06 detailed');
    expect((await api.getEquipmentDetail(register, item)).openFaults).toHaveLength(1);
  });

  test('an item that was never inspected is not asked about', async () => {
    const id = await api.createEquipment(register, equipmentInput(plant.areaId, 'New', { serial: 'S1' }));
    await api.updateEquipment(register, id, { serial: 'S2' });
    expect(await stored(id)).toMatchObject({ serial: 'S2' });
  });
});

test('Last Detailed corrects the past inspection that gave it, and asks why if it is then due later', async () => {
  const id = await api.createEquipment(register, equipmentInput(plant.areaId, 'New'));
  await api.enterPastInspection(register, id, { day: '2026-06-01', grade: 'detailed', defects: [] });
  const redate = (enteredDetailedAt) => api.updateEquipment(register, id, { enteredDetailedAt });
  await expect(redate('2027-01-06')).rejects.toMatchObject(refusal('needs-reason', /6 Jan 2029/));
  await redate('2022-06-01');
  expect(await listedDue(register, id)).toMatchObject({ nextDueAt: '2024-06-01', status: 'overdue' });
  await expect(redate(undefined)).rejects.toMatchObject(refusal('needs-reason', /no longer be overdue/));
  await api.updateEquipment(register, id, { enteredDetailedAt: undefined }, AGREED);
  expect((await api.getEquipmentDetail(register, id)).schedule.lastDetailedAt).toBeUndefined();
});

describe('a deleted tag', () => {
  test('comes back with its history and its high fault', async () => {
    await inspect(register, item, 'close', 'high');
    await api.deleteEquipment(register, item, AGREED);
    expect(await api.isDeletedTag(register, { siteName: 'Terminal', tagNo: 'e00' })).toBe(true);
    expect(await api.createEquipment(register, equipmentInput(plant.areaId, 'e00'))).toBe(item);
    expect(await api.getEquipmentDetail(register, item)).toMatchObject({
      equipment: { deleted: false, enteredDetailedAt: '2025-01-06' },
      openFaults: [{ severity: 'high' }],
      due: { nextDueAt: '2027-01-06' },
    });
  });

  test('stays deleted for another site, but not for its own site deleted and added again', async () => {
    for (const id of plant.items) await api.deleteEquipment(register, id, AGREED);
    await api.deleteSite(register, plant.siteId);
    const addOn = async (name) =>
      api.createEquipment(
        register,
        equipmentInput(await addArea({ siteId: await api.createSite(register, { name }) }), 'E00'),
        AGREED,
      );
    expect(await addOn('Jetty')).not.toBe(item);
    expect(await addOn('Terminal')).toBe(item);
  });
});

test('a copy takes the next free tag, and nothing that is true of one unit only', async () => {
  await api.updateEquipment(register, item, { serial: 'S1', model: 'M', rfidUid: 'E004015000000001' });
  await api.deleteEquipment(register, plant.items[4], AGREED);
  const copy = await api.getEquipmentCopy(register, item);
  expect(copy).toEqual({ ...equipmentInput(plant.areaId, 'E05', { model: 'M' }), status: undefined });
});

test('a move between gas and dust reads the marking again', async () => {
  await api.updateEquipment(register, item, { marking: 'Ex db IIB T4 Gb; Ex tc IIIB T90°C Dc', group: 'IIB' });
  await api.updateEquipment(register, item, { areaId: await addArea({ zone: 22 }) }, AGREED);
  expect(await stored()).toMatchObject({ epl: 'Dc', group: 'IIIB' });
});

test('history tells areas of one name apart, and a rename does not rewrite it', async () => {
  const areaId = await addArea({ zone: 2 });
  await api.updateEquipment(register, item, { areaId }, AGREED);
  register.setToday('2027-01-07');
  await api.updateArea(register, areaId, { name: 'Bund', zone: 0 });
  await api.updateSite(register, plant.siteId, { name: 'Depot' });
  expect((await api.listEdits(register, item))[0].changes).toEqual(
    [
      { label: 'Area', from: 'Terminal › Tank farm (Zone 1, moderate)', to: 'Terminal › Tank farm (Zone 2, moderate)' },
    ].map((change) => expect.objectContaining(change)),
  );
});

test('no two areas look the same in a dropdown', async () => {
  await addArea({ environment: 'harsh' });
  await api.updateArea(register, await addArea({ zone: 2 }), { zone: 1 });
  expect(new Set((await api.listAreaChoices(register)).map(({ label }) => label)).size).toBe(3);
});

describe('a verdict', () => {
  async function verdict(fields = {}) {
    const { equipment, area } = await api.getEquipmentDetail(register, item);
    return { status: 'suitable', reference: 'Report 7', basis: verdictBasis(equipment, area), ...fields };
  }

  test('settles Needs assessment, and lapses when the zone changes', async () => {
    const suitability = async () => assessSuitability(await stored(), await api.getArea(register, plant.areaId));
    await api.updateEquipment(register, item, { toAssess: 'added-in-field' });
    await api.recordVerdict(register, item, await verdict({ likelihood: 4 }));
    expect(await suitability()).toMatchObject({ status: 'suitable', verdict: { by: 'Inspector' } });
    expect(await stored()).toMatchObject({ likelihood: 4 });
    await api.updateArea(register, plant.areaId, { gasGroup: 'IIC' });
    expect(await suitability()).toMatchObject({ status: 'unknown', needsAssessment: true });
  });

  test('needs a reference, the plate that was seen, and no known shortfall', async () => {
    await expect(api.recordVerdict(register, item, await verdict({ reference: '' }))).rejects.toThrow('Fill this in.');
    const early = await verdict();
    await api.updateEquipment(register, item, { epl: 'Gc' });
    await expect(api.recordVerdict(register, item, early)).rejects.toThrow('changed while this was open');
    await expect(api.recordVerdict(register, item, await verdict())).rejects.toThrow('needs at least EPL Gb');
  });
});
