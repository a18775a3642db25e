import { describe, expect, it } from 'vitest';
import * as app from '..';
import { addLot, AGREED, equipmentInput, inspect, listedDue, syncInTurn, twoDevices } from '../testing';

const conflictsOf = async (device) => (await app.listConflicts(device)).items;
const membersOf = async (device, lotId) => (await app.getLotDetail(device, lotId)).memberIds.toSorted();

/** Settles the first conflict for the record or for its deletion, whichever side that is on. */
async function settle(device, outcome) {
  const [{ id, deletedIn }] = await conflictsOf(device);
  await ((deletedIn === 'current') === (outcome === 'delete') ? app.keepCurrent : app.restoreOther)(device, id, AGREED);
}

describe.each(['first', 'last'])('a deletion that arrives %s', (order) => {
  const sync = (a, b) => (order === 'first' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));

  it.each(['keep', 'delete'])('leaves an inspected item scheduled until someone chooses to %s it', async (outcome) => {
    const { a, b, item } = await twoDevices();
    await inspect(b, item, 'close', 'high');
    await app.deleteEquipment(a, item, AGREED);
    await sync(a, b);
    for (const device of [a, b]) {
      expect(await listedDue(device, item)).toMatchObject({ nextDueAt: '2027-01-06' });
      expect((await app.getEquipmentDetail(device, item)).due).toMatchObject({ nextDueAt: '2027-01-06' });
      expect(await conflictsOf(device)).toMatchObject([
        {
          current: { by: 'Day shift' },
          other: { by: 'Night shift' },
          work: ['Inspection of E00', expect.stringContaining('Fault')],
        },
      ]);
    }
    await settle(a, outcome);
    await syncInTurn(a, b);
    expect(await conflictsOf(b)).toEqual([]);
    expect((await listedDue(b, item)) !== undefined).toBe(outcome === 'keep');
  });

  it('raises nothing over work that its author had seen', async () => {
    const { a, b, item } = await twoDevices();
    await inspect(b, item, 'close', 'high');
    await syncInTurn(b, a);
    await app.deleteEquipment(a, item, AGREED);
    await sync(a, b);
    expect([await conflictsOf(b), await listedDue(b, item)]).toEqual([[], undefined]);
  });

  it('is one conflict with an edit and an inspection, and the item can still be inspected', async () => {
    const { a, b, item } = await twoDevices();
    await app.updateEquipment(b, item, { likelihood: 5 });
    await app.updateEquipment(b, item, { description: 'Pump' });
    await app.deleteEquipment(a, item, AGREED);
    await sync(a, b);
    expect((await app.listEquipment(a, { ids: [item] })).items).toMatchObject([{ band: 'high' }]);
    await inspect(a, item, 'close');
    expect(await conflictsOf(a)).toMatchObject([{ deletedIn: 'current', work: ['Inspection of E00'] }]);
    await settle(a, 'keep');
    expect((await app.getEquipmentDetail(a, item)).equipment).toMatchObject({ deleted: false, description: 'Pump' });
  });

  it('is a conflict with an area added to its site, which cannot stay deleted while it holds equipment', async () => {
    const { a, b, plant } = await twoDevices(0);
    await app.deleteSite(a, plant.siteId);
    const areaId = await app.createArea(b, { siteId: plant.siteId, name: 'Jetty', zone: 1, environment: 'harsh' });
    const item = await app.createEquipment(b, equipmentInput(areaId, 'P-1'));
    await sync(a, b);
    expect(await conflictsOf(a)).toMatchObject([{ entity: 'site', work: ['Area Jetty'] }]);
    expect(await listedDue(a, item)).toBeDefined();
    await expect(settle(a, 'delete')).rejects.toMatchObject({ problems: [{ code: 'holds-equipment' }] });
    await settle(a, 'keep');
    expect((await app.listAreaChoices(a)).map(({ id }) => id).toSorted()).toEqual([areaId, plant.areaId].toSorted());
    expect(await conflictsOf(a)).toEqual([]);
  });

  describe.each([
    ['edited before it', (b, lotId) => app.updateLot(b, lotId, { name: 'Pumps' })],
    ['edited after it', (b, lotId) => app.updateLot(b, lotId, { name: 'Pumps' })],
    ['sampled', (b, lotId) => app.generateSample(b, lotId)],
    ['given a member', (b, lotId, outsider) => app.updateEquipment(b, outsider, { lotId }, AGREED)],
  ])('of a lot that was %s', (name, act) => {
    async function crossed() {
      const { a, b, plant, item } = await twoDevices(4);
      const lotId = await addLot(a, { ...plant, items: plant.items.slice(0, 3) });
      await app.updateLot(a, lotId, { intervalMonths: 12 }, AGREED);
      await syncInTurn(a, b);
      if (name === 'edited after it') await app.deleteLot(a, lotId, AGREED);
      await act(b, lotId, plant.items[3]);
      if (name !== 'edited after it') await app.deleteLot(a, lotId, AGREED);
      const duesOf = (device) => Promise.all(plant.items.map((id) => listedDue(device, id)));
      const before = { members: await membersOf(b, lotId), withLot: await duesOf(b), without: await duesOf(a) };
      await sync(a, b);
      expect(before.withLot).not.toEqual(before.without);
      expect([await duesOf(a), await duesOf(b)]).toEqual([before.withLot, before.withLot]);
      expect(await app.listItemConflicts(a, item)).toMatchObject([{ entity: 'lot' }]);
      return { a, b, lotId, duesOf, ...before };
    }

    it('keeps its dates, and comes back with its members', async () => {
      const { a, b, lotId, members, duesOf, withLot } = await crossed();
      await settle(a, 'keep');
      await syncInTurn(a, b);
      expect([await membersOf(b, lotId), await duesOf(b), await conflictsOf(b)]).toEqual([members, withLot, []]);
    });

    it('lets go of its members once the deletion is confirmed', async () => {
      const { a, b, duesOf, without } = await crossed();
      await settle(a, 'delete');
      await syncInTurn(a, b);
      expect([await duesOf(b), await conflictsOf(b)]).toEqual([without, []]);
    });
  });
});

it('saving a lot keeps a member that was added while its editor was open', async () => {
  const { a, b, plant } = await twoDevices(5);
  const [leaving, staying, takenOut, addedByA, addedByB] = plant.items;
  const shownMemberIds = [leaving, staying, takenOut];
  const lotId = await addLot(a, { ...plant, items: shownMemberIds });
  await syncInTurn(a, b);
  await app.updateLot(b, lotId, { memberIds: [leaving, staying, addedByB] }, AGREED);
  await syncInTurn(b, a);
  await app.updateLot(a, lotId, { memberIds: [staying, takenOut, addedByA], shownMemberIds }, AGREED);
  expect(await membersOf(a, lotId)).toEqual([staying, addedByA, addedByB].toSorted());
});

it('reopens a fault that was closed with its item, when the item is kept after all', async () => {
  const { a, b, item } = await twoDevices();
  await inspect(a, item, 'close', 'high');
  await syncInTurn(a, b);
  await app.updateEquipment(b, item, { description: 'Pump' });
  await app.deleteEquipment(a, item, { ...AGREED, openFaults: 'close' });
  await syncInTurn(a, b);
  await settle(b, 'keep');
  expect((await app.getEquipmentDetail(b, item)).openFaults).toMatchObject([{ severity: 'high' }]);
});
