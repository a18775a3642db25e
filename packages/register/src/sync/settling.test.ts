import { ApiError } from '@hei/shared';
import { describe, expect, it, vi } from 'vitest';
import * as app from '..';
import { addPlant, allRecords, createMemoryBackend, equipmentInput, inspect, listedDue } from '../testing';
import { openTestDevice, syncInTurn } from '../testing';

async function twoDevices() {
  let now = Date.parse('2027-01-06T12:00:00Z');
  const clock = () => (now += 1000);
  const backend = createMemoryBackend(clock);
  const a = await openTestDevice(backend, 'Day shift', clock);
  const b = await openTestDevice(backend, 'Night shift', clock);
  const plant = await addPlant(a, 2);
  await syncInTurn(a, b);
  return { backend, a, b, plant, item: plant.items[0]! };
}

describe('a conflict', () => {
  async function conflicting() {
    const { a, b, plant, item } = await twoDevices();
    const areaId = await app.createArea(a, { siteId: plant.siteId, name: 'Jetty', zone: 1, environment: 'moderate' });
    await app.updateEquipment(a, item, { likelihood: 5, areaId });
    await app.updateEquipment(a, item, { serial: 'S1' });
    await app.updateEquipment(b, item, { likelihood: 1 });
    await syncInTurn(b, a, b);
    const { items } = await app.listConflicts(b);
    return { a, b, item, conflicts: items, id: items[0]!.id };
  }
  const bandOf = async (device: app.Register, id: string) =>
    (await app.listEquipment(device, { ids: [id] })).items[0]!.band;

  it('is one for a run of edits, shown field by field, and holds the stricter risk until it is kept', async () => {
    const { a, b, item, conflicts, id } = await conflicting();
    expect(conflicts).toMatchObject([
      { label: 'Equipment E00', current: { by: 'Night shift' }, other: { by: 'Day shift' } },
    ]);
    expect(conflicts[0]!.fields.map(({ label, current, other }) => [label, current, other])).toEqual([
      ['Likelihood', '1', '5'],
    ]);
    expect([await bandOf(a, item), await bandOf(b, item)]).toEqual(['high', 'high']);

    await app.keepCurrent(b, id);
    await syncInTurn(b, a);
    expect(await bandOf(a, item)).toBe('low');
    await expect(app.restoreOther(a, id)).rejects.toThrow('already settled');
  });

  it('is restored as one new edit, which raises no other', async () => {
    const { a, b, item, id } = await conflicting();
    await app.restoreOther(b, id);
    expect((await app.listWaitingChanges(b)).items).toMatchObject([{ label: 'Conflict over E00 settled' }]);
    await syncInTurn(b, a);
    expect((await app.getEquipmentDetail(a, item)).equipment).toMatchObject({ likelihood: 5, serial: 'S1' });
    expect((await app.countToSettle(a)).conflicts).toBe(0);
  });

  it('brings back an item that a later delete removed', async () => {
    const { a, b, item } = await twoDevices();
    await app.updateEquipment(a, item, { likelihood: 5 });
    await app.deleteEquipment(b, item);
    await syncInTurn(a, b, a);
    expect(await listedDue(a, item)).toBeUndefined();
    await app.restoreOther(a, (await app.listConflicts(a)).items[0]!.id);
    expect(await bandOf(a, item)).toBe('high');
  });
});

it('lists duplicates made offline until one of the items is corrected', async () => {
  const { a, b, plant } = await twoDevices();
  const rfidUid = 'E004015000000001';
  const elsewhere = await app.createSite(a, { name: 'Mill' });
  const areaId = await app.createArea(a, { siteId: elsewhere, name: 'Silo', zone: 1, environment: 'benign' });
  await app.createEquipment(a, equipmentInput(areaId, 'P-1'));
  await app.createEquipment(a, equipmentInput(plant.areaId, 'P-1', { rfidUid }));
  const second = await app.createEquipment(b, equipmentInput(plant.areaId, 'p-1', { rfidUid }));
  await syncInTurn(a, b);
  const listed = async () =>
    (await app.listDuplicates(b)).items.map(({ kind, value, items }) => [kind, value, items.length]);
  expect(await listed()).toEqual([
    ['rfidUid', rfidUid, 2],
    ['tagNo', 'P-1', 2],
  ]);
  await app.updateEquipment(b, second, { tagNo: 'P-2' });
  expect(await listed()).toEqual([['rfidUid', rfidUid, 2]]);
  expect((await app.countToSettle(b)).duplicates).toBe(1);
});

describe.each(['entry by entry', 'by refusing the request'])('a change rejected %s', (how) => {
  /** The backend will not take what Day shift does, until `relent`. */
  async function rejecting() {
    const devices = await twoDevices();
    const { push } = devices.backend;
    const spy = vi.spyOn(devices.backend, 'push').mockImplementation(async (checkpoint, json) => {
      const spoilt = json.replaceAll('"updatedBy":"Day shift"', '"updatedBy":0');
      if (how === 'entry by entry' || spoilt === json) return push(checkpoint, spoilt);
      throw new ApiError('refused', { status: 400, code: 'invalid', message: 'Bad updatedBy.' });
    });
    return { ...devices, relent: () => spy.mockRestore() };
  }

  it('stays with its reason, blocks nothing, and goes when it is retried', async () => {
    const { a, b, item, plant, relent } = await rejecting();
    await inspect(a, item, 'close', 'high');
    await app.setAuthor(a, 'Relief');
    await app.updateEquipment(a, plant.items[1]!, { serial: 'S2' });
    await syncInTurn(a, b);
    expect((await app.getEquipmentDetail(b, plant.items[1]!)).equipment.serial).toBe('S2');
    expect(await app.countUnsent(a)).toMatchObject({ pending: 0, rejected: 1 });
    const [rejected] = (await app.listRejectedChanges(a)).items;
    expect(rejected).toMatchObject({ label: 'Inspection of E00 added', reason: expect.stringContaining('updatedBy') });

    relent();
    await app.retryChange(a, rejected!.id);
    await syncInTurn(a, b);
    expect((await app.getHomeCounts(b)).highFaults).toBe(1);
  });

  it.each(['oldest', 'newest'])('leaves the device as the backend has it, when discarded %s first', async (order) => {
    const { a, b, item, plant } = await rejecting();
    const added = await app.createEquipment(a, equipmentInput(plant.areaId, 'P-1'));
    await app.updateEquipment(a, added, { likelihood: 5 });
    await app.updateEquipment(a, item, { likelihood: 5 });
    await app.updateEquipment(a, item, { consequence: 5 });
    await inspect(a, item, 'close', 'high');
    await syncInTurn(a);
    await app.updateEquipment(b, item, { serial: 'Newer' });
    await syncInTurn(b, a);
    expect((await app.getEquipmentDetail(a, item)).equipment.likelihood).toBe(5);

    const { items } = await app.listRejectedChanges(a);
    for (const { id } of order === 'oldest' ? items : items.toReversed()) await app.discardChange(a, id);
    await syncInTurn(a);
    const facts = async (device: app.Register) =>
      (await allRecords(device)).filter(({ entity }) => entity !== 'checklist');
    expect(await facts(a)).toEqual(await facts(b));
    expect(await app.listEquipment(a, {})).toEqual(await app.listEquipment(b, {}));
  });
});
