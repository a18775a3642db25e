import { checklistFor } from '@hei/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import * as api from '..';
import { findRecords } from '../store/read-records';
import { storeRecords } from '../store/store-records';
import { addLot, addPlant, AGREED, allRecords, equipmentInput, inspect, listedDue, openTestRegister } from '../testing';

let register, plant, first;

const refusal = (problem) => ({ problems: [expect.objectContaining(problem)] });

beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 5);
  [first] = plant.items;
});

describe('equipment', () => {
  it.each([
    [{ tagNo: '  ' }, { field: 'tagNo', code: 'invalid' }],
    [{ tagNo: 'x'.repeat(41) }, { field: 'tagNo', message: 'Use 40 characters or fewer.' }],
    [{ tagNo: 'e01' }, { field: 'tagNo', code: 'tag-taken' }],
    [{ installedAt: '2026-02-31' }, { field: 'installedAt', code: 'invalid' }],
    [{ enteredDetailedAt: '2027-01-07' }, { field: 'enteredDetailedAt', code: 'implausible-date' }],
    [{ ambientMin: 40, ambientMax: -20 }, { field: 'ambientMax' }],
    [{ likelihood: 6 }, { field: 'likelihood' }],
  ])('refuses %j at its field', async (fields, problem) => {
    const input = equipmentInput(plant.areaId, 'NEW', fields);
    await expect(api.createEquipment(register, input)).rejects.toMatchObject(refusal(problem));
  });

  it('names the holder of a UID, which is free again once the holder is deleted', async () => {
    const rfidUid = 'E00401007E113CAD';
    await api.updateEquipment(register, first, { rfidUid });
    const link = () => api.updateEquipment(register, plant.items[1], { rfidUid });
    await expect(link()).rejects.toMatchObject(refusal({ relatedId: first, message: expect.stringContaining('E00') }));
    await api.deleteEquipment(register, first, AGREED);
    await expect(link()).resolves.toBeUndefined();
  });

  it('locks the typed Detailed date once one is recorded', async () => {
    await inspect(register, first, 'detailed');
    const redate = api.updateEquipment(register, first, { enteredDetailedAt: '2026-01-01' });
    await expect(redate).rejects.toMatchObject(refusal({ code: 'detailed-locked' }));
  });

  it('keeps who changed what, and fields that a newer release added', async () => {
    const { equipment } = await api.getEquipmentDetail(register, first);
    await register.write((tx) => storeRecords(tx, [{ entity: 'equipment', payload: { ...equipment, colour: 'red' } }]));
    await api.updateEquipment(register, first, { likelihood: 2, enteredDetailedAt: undefined, consequence: 4 });
    await api.updateEquipment(register, first, { likelihood: 2 });

    const [revision, ...others] = await register.read(({ db }) => findRecords(db, 'revision', 'entityId', [first]));
    expect(others).toEqual([]);
    expect(revision.createdBy).toBe('Inspector');
    expect(revision.changes).toEqual([
      { field: 'likelihood', from: 3, to: 2 },
      { field: 'enteredDetailedAt', from: '2025-01-06' },
    ]);
    expect((await api.getEquipmentDetail(register, first)).equipment.colour).toBe('red');
  });

  it('stores any text as it was typed, and searches for it literally', async () => {
    const description = `a\u0000b \ud800 '); DROP TABLE equipment; -- "\\ 😀`;
    const id = await api.createEquipment(register, equipmentInput(plant.areaId, 'Ü_100%', { description }));
    const found = async (search) => (await api.listEquipment(register, { search })).items.map((item) => item.equipment);
    expect(await found('ü_')).toMatchObject([{ id, description }]);
    expect(await found('E%4')).toEqual([]);
  });

  it('explains its due date', async () => {
    await inspect(register, first, 'detailed');
    expect((await api.getEquipmentDetail(register, first)).due.explanation).toBe(
      'Close, due 6 Jan 2029: 24 months after the Detailed of 6 Jan 2027.',
    );
  });
});

describe('places', () => {
  it('are not deleted while they hold equipment', async () => {
    const held = refusal({ code: 'holds-equipment' });
    await expect(api.deleteSite(register, plant.siteId)).rejects.toMatchObject(held);
    await expect(api.deleteArea(register, plant.areaId)).rejects.toMatchObject(held);
    for (const id of plant.items) await api.deleteEquipment(register, id, AGREED);
    await api.deleteSite(register, plant.siteId);
    expect(await api.listSites(register)).toEqual([]);
  });

  it('stay listed when deleted elsewhere with equipment still in them', async () => {
    const places = (await allRecords(register)).filter(({ entity }) => entity === 'site' || entity === 'area');
    const tombstones = places.map(({ entity, payload }) => ({ entity, payload: { ...payload, deleted: true } }));
    await register.write((tx) => storeRecords(tx, tombstones));
    expect(await api.listSites(register)).toMatchObject([{ areas: 1, equipment: 5 }]);
    expect(await api.listAreas(register, plant.siteId)).toMatchObject([{ equipment: 5 }]);
  });
});

describe('inspections', () => {
  const form = (answer, overrides = {}) => ({
    id: 'form',
    equipmentId: first,
    grade: 'close',
    fromScan: false,
    answers: {
      ...Object.fromEntries(checklistFor({ protection: ['d'] }, 'close').map(({ id }) => [id, { answer }])),
      ...overrides,
    },
  });

  it('keep the day on which a draft was started, until it is discarded', async () => {
    await api.saveDraft(register, form('na'));
    register.setToday('2027-04-20');
    await api.saveDraft(register, { ...form('pass'), grade: 'detailed' });
    expect(await api.listDrafts(register)).toEqual([
      { equipmentId: first, tagNo: 'E00', grade: 'detailed', startedOn: '2027-01-06', worstFault: null },
    ]);

    await api.discardDraft(register, first);
    await api.saveDraft(register, form('pass'));
    expect((await api.getEquipmentDetail(register, first)).draft.startedOn).toBe('2027-04-20');
  });

  it('make one record from a double tap, with a fault for each Fail and the wording asked', async () => {
    const filled = form('pass', { 'd-gap': { answer: 'fail', note: '0.4 mm' }, dirt: { answer: 'fail' } });
    await api.saveDraft(register, filled);
    await Promise.all([
      api.submitInspection(register, filled),
      api.submitInspection(register, filled),
      api.saveDraft(register, filled),
    ]);

    const { inspections, openFaults, draft } = await api.getEquipmentDetail(register, first);
    expect([inspections.filter(({ past }) => !past).length, draft]).toEqual([1, undefined]);
    expect(openFaults.map((fault) => fault.severity).sort()).toEqual(['high', 'low']);
    expect((await api.getInspectionDetail(register, 'form')).answers).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('feeler gauge'), answer: 'fail', note: '0.4 mm' }),
    );
  });

  it.each([
    ['unanswered', () => form('pass', { dirt: {} })],
    ['core-check', () => form('pass', { 'case-sound': { answer: 'na' } })],
    ['hidden-fail', () => form('pass', { 'd-flamepaths': { answer: 'fail' } })],
  ])('are refused when %s', async (code, filled) => {
    await expect(api.submitInspection(register, filled())).rejects.toMatchObject(refusal({ code }));
  });

  it('count for nothing once voided, while their faults stay open', async () => {
    await api.voidInspection(register, await inspect(register, first, 'close', 'low'), 'Wrong item');
    expect(await listedDue(register, first)).toMatchObject({ nextDueAt: '2027-01-06', nextGrade: 'close' });
    await api.deleteEquipment(register, first, AGREED);
    expect((await api.listFaults(register, {})).items).toMatchObject([{ equipment: { tagNo: 'E00' } }]);
  });
});

describe('lots', () => {
  it('say of a member that a sample may cover it, unless it is a pick, is recalled or has joined a failed lot', async () => {
    const mayBeCovered = async (id) => (await api.getEquipmentDetail(register, id)).mayBeCovered;
    const last = plant.items.at(-1);
    expect(await mayBeCovered(last)).toBe(false);
    const lotId = await addLot(register, plant);
    const [pick] = await api.generateSample(register, lotId);
    expect([await mayBeCovered(pick), await mayBeCovered(last)]).toEqual([false, true]);
    await inspect(register, pick, 'close', 'low');
    expect(await mayBeCovered(last)).toBe(false);
    const joiner = equipmentInput(plant.areaId, 'NEW', { enteredDetailedAt: '2025-01-06', lotId });
    expect(await mayBeCovered(await api.createEquipment(register, joiner))).toBe(false);
  });

  it('say how many items become overdue before an edit ends cover', async () => {
    const lotId = await addLot(register, plant);
    await inspect(register, (await api.generateSample(register, lotId))[0], 'close');
    register.setToday('2027-06-01');
    const rezone = (options) => api.updateArea(register, plant.areaId, { zone: 2 }, options);

    const message = 'This ends the sample cover of 4 items. Of those, 4 become overdue.';
    await expect(rezone()).rejects.toMatchObject(refusal({ code: 'ends-cover', message }));
    expect((await api.getHomeCounts(register)).overdue).toBe(0);
    await rezone({ endCover: true });
    expect((await api.getHomeCounts(register)).overdue).toBe(4);
  });

  it('cannot shed a failure by moving members to a new lot', async () => {
    const lotId = await addLot(register, plant);
    await inspect(register, (await api.generateSample(register, lotId))[0], 'close', 'low');
    await expect(addLot(register, plant, 20)).rejects.toMatchObject(refusal({ code: 'needs-clean-cycles' }));

    const newLotId = await addLot(register, { ...plant, items: [] }, 20);
    await api.updateEquipment(register, first, { lotId: newLotId });
    expect(await api.getLotDetail(register, newLotId)).toMatchObject({
      samplePercent: 100,
      lowering: { allowed: false },
    });
    expect((await listedDue(register, first)).nextDueAt).toBe('2027-01-06');
  });

  it('keep their members while a cycle is open, and flag a removed pick', async () => {
    const lotId = await addLot(register, plant);
    await api.generateSample(register, lotId);
    const open = refusal({ code: 'cycle-open' });
    await expect(api.updateEquipment(register, first, { lotId: undefined })).rejects.toMatchObject(open);
    await expect(addLot(register, plant)).rejects.toMatchObject(open);
    await expect(api.deleteLot(register, lotId)).rejects.toMatchObject(open);
    await api.updateEquipment(register, first, { status: 'removed' }, AGREED);
    expect((await api.getLotDetail(register, lotId)).openCycle.strandedIds).toEqual([first]);
  });

  it('stop picking an item that has left, when a void reopens their cycle', async () => {
    await api.updateEquipment(register, first, { enteredDetailedAt: '2026-06-01' }, AGREED);
    const oldLotId = await addLot(register, plant, 100);
    const made = [];
    for (const pick of await api.generateSample(register, oldLotId))
      made.push([pick, await inspect(register, pick, 'close')]);
    const newLotId = await addLot(register, plant, 100);
    for (const [, id] of made) await api.voidInspection(register, id, 'Wrong items');
    expect((await listedDue(register, first)).nextDueAt).toBe('2028-06-01');

    await api.generateSample(register, newLotId);
    const failed = await inspect(register, first, 'close', 'low');
    expect((await api.getInspectionDetail(register, failed)).sample.lotId).toBe(newLotId);
  });

  it('list who needs a Detailed regardless, and who has long been unseen', async () => {
    await api.updateEquipment(register, first, { enteredDetailedAt: '2022-01-06' });
    const detail = await api.getLotDetail(register, await addLot(register, plant));
    expect(detail).toMatchObject({ needDetailedIds: [first], longUnseenIds: [first] });
  });
});
