import { ApiError } from '@hei/shared';
import { describe, expect, it, vi } from 'vitest';
import * as app from '..';
import { addLot, AGREED, allRecords, equipmentInput, inspect, listedDue, syncInTurn, twoDevices } from '../testing';
import { cacheContents } from '../testing/cache-contents';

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

  it('is still rejected when a sync ends that brought another edit of its record', async () => {
    const { a, b, item } = await rejecting();
    await app.setPerson(a, { id: 'tenant:day', name: 'Day shift', role: 'Engineer' });
    await app.updateEquipment(a, item, { description: 'Refused' });
    await app.updateEquipment(b, item, { serial: 'Newer' });
    await syncInTurn(b, a);
    expect(await app.countUnsent(a)).toMatchObject({ pending: 0, rejected: 1 });
  });

  it('takes back the history that a merge gave an item, when the merge is discarded', async () => {
    const { a, b, item, plant } = await rejecting();
    const spare = plant.items[1]!;
    // Enough for the verdicts to be cached.
    for (let count = 0; count < 4; count++) await inspect(b, spare, 'detailed', 'low');
    await syncInTurn(b, a);
    await app.mergeDuplicates(a, 'equipment', item, [spare]);
    await syncInTurn(a);
    expect(await listedDue(a, item)).toMatchObject({ nextDueAt: '2029-01-06' });

    for (const { id } of (await app.listRejectedChanges(a)).items) await app.discardChange(a, id);
    await syncInTurn(a);
    expect(await listedDue(a, item)).toMatchObject({ nextDueAt: '2027-01-06' });
    expect(await cacheContents(a)).toEqual(await cacheContents(b));
  });

  it('leaves no trace in any cache when it is discarded, whatever it was', async () => {
    const { a, b, item, plant } = await rejecting();
    const lotId = await addLot(b, plant, 50);
    const seen = await inspect(b, plant.items[1]!, 'close', 'low');
    await syncInTurn(b, a);
    const until = '2027-03-01';
    const changes = {
      deferral: () => app.deferInspections(a, [item], { reason: 'Live', precautions: 'Gas tests', until }),
      pack: () => app.createWorkPack(a, { name: 'Pack', inspector: 'Relief', finishBy: until }, plant.items),
      missedVisit: () => app.recordNoAccess(a, { equipmentId: item, reason: 'cannot-isolate' }),
      sample: () => app.generateSample(a, lotId),
      review: () => app.reviewInspections(a, [seen], 'signed-off'),
      void: () => app.voidInspection(a, seen, 'Wrong item', { ...AGREED, withdrawFaults: true }),
      itemDeletion: () => app.deleteEquipment(a, plant.items[1]!, { ...AGREED, openFaults: 'set-aside' }),
      lotDeletion: () => app.deleteLot(a, lotId, AGREED),
      newLot: () => addLot(a, { ...plant, items: [] }),
    };
    for (const [name, change] of Object.entries(changes)) {
      await change();
      await syncInTurn(a);
      const { items } = await app.listRejectedChanges(a);
      expect(items, name).not.toEqual([]);
      for (const { id } of items) await app.discardChange(a, id);
      await syncInTurn(a);
      // `former_member` only says whose edits to read, so a spare row does no harm.
      const { former_member, ...expected } = await cacheContents(b);
      expect(await cacheContents(a), name).toMatchObject(expected);
    }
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
