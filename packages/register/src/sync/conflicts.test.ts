import { describe, expect, it, vi } from 'vitest';
import * as app from '..';
import { addLot, AGREED, listedDue, syncInTurn, twoDevices } from '../testing';

const edit = (device, id, patch) => app.updateEquipment(device, id, patch, AGREED);
const stored = async (device, id) => (await app.getEquipmentDetail(device, id)).equipment;
const conflictsOf = async (device) => (await app.listConflicts(device)).items;
const disputed = async (device) =>
  (await conflictsOf(device)).map(({ fields }) =>
    fields.map(({ field, current, other }) => `${field}: ${current} | ${other}`).join('; '),
  );
const rowOf = async (device, id) =>
  (await device.read(({ db }) => db.query('SELECT * FROM schedule WHERE id = ?', [id])))[0];

describe.each(['earlier', 'later'])('when the %s of two edits arrives first', (first) => {
  const sync = (a, b) => (first === 'earlier' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));

  it('both stand if they are of different fields, custom ones too', async () => {
    const { a, b, item } = await twoDevices(1, { model: 'M1' });
    await edit(a, item, { description: 'Pump', 'custom:one': '1', model: undefined });
    await edit(b, item, { serial: 'S1', 'custom:two': '2' });
    await edit(a, item, { circuit: 'DB-4' });
    await sync(a, b);
    expect(await stored(a, item)).toEqual(await stored(b, item));
    expect(await stored(a, item)).toMatchObject({
      description: 'Pump',
      serial: 'S1',
      circuit: 'DB-4',
      'custom:one': '1',
      'custom:two': '2',
    });
    expect(await stored(a, item)).not.toHaveProperty('model');
    expect(await conflictsOf(a)).toEqual([]);
  });

  it('the later edit of a field wins it, and Restore leaves the other fields alone', async () => {
    const { a, b, item } = await twoDevices();
    await edit(a, item, { likelihood: 4, model: 'M1' });
    await edit(a, item, { likelihood: 5 });
    await edit(b, item, { likelihood: 1, description: 'Pump' });
    await edit(a, item, { serial: 'S1' });
    await sync(a, b);
    expect(await disputed(b)).toEqual(['likelihood: 1 | 5']);
    const [conflict] = await conflictsOf(b);
    expect(conflict).toMatchObject({
      label: 'Equipment E00',
      current: { by: 'Night shift' },
      other: { by: 'Day shift' },
    });
    expect(await app.listItemConflicts(a, item)).toEqual([conflict]);

    await app.restoreOther(b, conflict.id);
    expect((await app.listWaitingChanges(b)).items).toMatchObject([{ label: 'Conflict over E00 settled' }]);
    await syncInTurn(b, a);
    expect(await stored(a, item)).toMatchObject({ likelihood: 5, serial: 'S1', model: 'M1', description: 'Pump' });
    expect(await conflictsOf(a)).toEqual([]);
    await expect(app.keepCurrent(a, conflict.id)).rejects.toThrow('already settled');
  });

  it('a field that was changed and changed back still collides', async () => {
    const { a, b, item } = await twoDevices(1, { likelihood: 3 });
    await edit(a, item, { likelihood: 1 });
    await edit(b, item, { likelihood: 5 });
    await edit(b, item, { likelihood: 3 });
    await sync(a, b);
    expect(await disputed(a)).toEqual(['likelihood: 3 | 1']);
  });

  it('two ratings are never mixed', async () => {
    const { a, b, item } = await twoDevices(1, { group: 'IIA', tempClass: 'T3' });
    await edit(a, item, { group: 'IIC' });
    await edit(b, item, { tempClass: 'T6' });
    await sync(a, b);
    expect(await disputed(a)).toEqual(['group: IIA | IIC; tempClass: T6 | T3']);
  });

  it('the history marks the change that lost, and no other', async () => {
    const { a, b, item } = await twoDevices();
    await edit(a, item, { description: 'Earlier', model: 'M1' });
    await edit(b, item, { description: 'Later' });
    await sync(a, b);
    const lost = async () =>
      (await app.listEdits(a, item)).flatMap(({ changes }) => changes.filter((change) => change.lost));
    expect(await lost()).toMatchObject([{ to: 'Earlier', lost: 'open' }]);
    await app.keepCurrent(a, (await conflictsOf(a))[0].id);
    expect(await lost()).toMatchObject([{ to: 'Earlier', lost: 'kept' }]);
  });
});

describe('while a conflict is open, the stricter value applies', () => {
  const onItem =
    (patch) =>
    (device, { item }) =>
      edit(device, item, patch);
  const onArea =
    (patch) =>
    (device, { plant }) =>
      app.updateArea(device, plant.areaId, patch, AGREED);
  const onLot =
    (patch) =>
    (device, { lotId }) =>
      app.updateLot(device, lotId, patch, AGREED);
  const outcomeOf = async (device, id) => {
    const { dueOn, detailedBy, suitability } = await rowOf(device, id);
    const detail = await app.getEquipmentDetail(device, id);
    return { dueOn, detailedBy, suitability, shown: [detail.due?.nextDueAt, detail.suitability.status] };
  };

  it.each([
    ['likelihood', onItem({ likelihood: 5, consequence: 5 }), onItem({ likelihood: 2, consequence: 2 })],
    ['Last Detailed', onItem({ enteredDetailedAt: '2024-01-06' }), onItem({ enteredDetailedAt: '2026-01-06' })],
    ['movable', onItem({ movable: 'opened-often' }), onItem({ movable: 'yes' })],
    ['rating', onItem({ epl: 'Gc' }), onItem({ tempClass: 'T5' })],
    ['zone', onArea({ zone: 0 }), onArea({ zone: 2 })],
    ['environment', onArea({ environment: 'harsh' }), onArea({ environment: 'benign' })],
    ['gas group', onArea({ gasGroup: 'IIC' }), onArea({ gasGroup: 'IIA' })],
    ['lot interval', onLot({ intervalMonths: 6 }), onLot({ intervalMonths: 18 })],
  ])('for %s', async (_name, strict, lax) => {
    const devices = await twoDevices(2, { group: 'IIB', tempClass: 'T6' });
    const { a, b, item, plant } = devices;
    const scene = { ...devices, lotId: await addLot(a, plant) };
    await syncInTurn(a, b);
    await strict(a, scene);
    await lax(b, scene);
    const [stricter, laxer] = [await outcomeOf(a, item), await outcomeOf(b, item)];
    expect(stricter).not.toEqual(laxer);
    await syncInTurn(a, b, a);
    expect([await outcomeOf(a, item), await outcomeOf(b, item)]).toEqual([stricter, stricter]);

    const ids = await app.listConflictIds(b);
    await expect(app.settleConflicts(b, ids, 'kept')).rejects.toMatchObject({ problems: [{ code: 'needs-reason' }] });
    await app.settleConflicts(b, ids, 'kept', AGREED);
    await syncInTurn(b, a);
    expect(await outcomeOf(a, item)).toEqual(laxer);
  });

  it('from each side, where each lost one field', async () => {
    const { a, b, item } = await twoDevices();
    await edit(a, item, { likelihood: 5 });
    await edit(b, item, { likelihood: 1, consequence: 5 });
    await edit(a, item, { consequence: 1 });
    await syncInTurn(a, b);
    expect(await app.getEquipmentDetail(b, item)).toMatchObject({
      equipment: { likelihood: 1, consequence: 1 },
      schedule: { score: 25 },
    });
  });

  it('and follows a later change to the area that lost', async () => {
    const { a, b, item, plant } = await twoDevices();
    const addArea = (name) => app.createArea(a, { siteId: plant.siteId, name, zone: 1, environment: 'moderate' });
    const [jetty, silo] = [await addArea('Jetty'), await addArea('Silo')];
    await syncInTurn(a, b);
    await edit(a, item, { areaId: jetty });
    await edit(b, item, { areaId: silo });
    await syncInTurn(a, b);
    await app.updateArea(b, jetty, { zone: 0 });
    expect(await rowOf(b, item)).toMatchObject({ areaId: silo, zone: 0, suitability: 'unsuitable' });
  });

  it('for the percentage of a lot', async () => {
    const { a, b, plant } = await twoDevices(10);
    const lotId = await addLot(a, plant);
    await syncInTurn(a, b);
    await app.updateLot(a, lotId, { samplePercent: 80 }, AGREED);
    await app.updateLot(b, lotId, { samplePercent: 30 }, AGREED);
    await syncInTurn(a, b);
    expect(await app.generateSample(b, lotId)).toHaveLength(8);
    await app.restoreOther(b, (await conflictsOf(b))[0].id);
    expect((await app.getLotDetail(b, lotId)).samplePercent).toBe(80);
  });

  it('and an unrelated item reads none of it', async () => {
    const { a, b, item, plant } = await twoDevices();
    await edit(a, item, { likelihood: 5 });
    await edit(b, item, { likelihood: 1 });
    await syncInTurn(a, b);
    const query = vi.spyOn(await b.read(async ({ db }) => db), 'query');
    const readsLoser = async (id) => {
      query.mockClear();
      await edit(b, id, { consequence: 5 });
      return JSON.stringify(query.mock.settledResults).includes('loser');
    };
    expect([await readsLoser(plant.items[1]), await readsLoser(item)]).toEqual([false, true]);
  });
});

describe('settling', () => {
  const [ONE, TWO] = ['E004015000000001', 'E004015000000002'];

  it('refuses to put one tag on two items, and names the holder', async () => {
    const { a, b, item, plant } = await twoDevices();
    await app.linkTag(a, item, ONE);
    await app.linkTag(b, item, TWO);
    await syncInTurn(a, b);
    await app.linkTag(b, plant.items[1], ONE);
    await expect(app.restoreOther(b, (await conflictsOf(b))[0].id)).rejects.toThrow('E01');
    expect(await app.countToSettle(b)).toMatchObject({ conflicts: 1, duplicates: 0 });
  });

  it('many at once checks each against those before it, and leaves the refused open', async () => {
    const { a, b, plant } = await twoDevices(3);
    const [first, second] = plant.items;
    for (const id of [first, second]) {
      await app.linkTag(a, id, ONE);
      await edit(b, id, { rfidUid: id === first ? TWO : 'E004015000000003' });
      await syncInTurn(a, b, a);
    }
    for (const id of plant.items) await edit(a, id, { description: 'Earlier', likelihood: 5 });
    for (const id of plant.items) await edit(b, id, { description: 'Later', likelihood: 1 });
    await syncInTurn(a, b);
    const due = await listedDue(b, first);

    const outcome = await app.settleConflicts(b, await app.listConflictIds(b), 'restored');
    expect(outcome).toMatchObject({ settled: 7, refused: [{ label: 'Equipment E01' }] });
    for (const id of plant.items) expect(await stored(b, id)).toMatchObject({ description: 'Earlier', likelihood: 5 });
    expect(await listedDue(b, first)).toEqual(due);
    expect(await app.countToSettle(b)).toMatchObject({ conflicts: 1, duplicates: 0 });
  });

  it('keeps its reason in the history of the item', async () => {
    const { a, b, item } = await twoDevices();
    await edit(a, item, { likelihood: 5 });
    await edit(b, item, { likelihood: 1 });
    await syncInTurn(a, b);
    await app.keepCurrent(b, (await conflictsOf(b))[0].id, { reason: 'Surveyed again' });
    expect((await app.listEdits(b, item))[0]).toMatchObject({
      reason: 'Surveyed again',
      changes: [{ label: 'Conflict over Likelihood' }],
    });
  });
});
