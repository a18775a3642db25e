import { counts } from '@hei/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import * as api from '..';
import { planInstallation } from '../commands/installations';
import { pastInspectionEdits } from '../commands/past-inspections';
import { commit } from '../store/commit';
import { storeRecords } from '../store/store-records';
import { addLot, addPlant, AGREED, allRecords, inspect, listedDue, openTestRegister } from '../testing';
import { importFile } from '../testing/test-import';
import { loadItemFacts } from './load-facts';

let register, plant, id;

beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 2);
  [id] = plant.items;
});

const detail = () => api.getEquipmentDetail(register, id);
const edit = (fields) => api.updateEquipment(register, id, fields, AGREED);
const past = (day, grade, defects = []) => api.enterPastInspection(register, id, { day, grade, defects });
const verdicts = async () => (await detail()).inspections.map(counts).reverse();

async function due(item = id) {
  const { nextDueAt, nextGrade } = await listedDue(register, item);
  return `${nextDueAt} ${nextGrade}`;
}

/** Stores a record again with other fields, as an older release or another device would have written it. */
async function rewrite(recordId, fields) {
  const { entity, payload } = (await allRecords(register)).find((record) => record.payload.id === recordId);
  await register.write((tx) => storeRecords(tx, [{ entity, payload: { ...payload, ...fields } }]));
}

async function arriveWith(entry) {
  await edit({ enteredDetailedAt: undefined });
  const { equipment } = await detail();
  await register.write(async (tx) => {
    const facts = await loadItemFacts(tx.db, equipment);
    await commit(tx, [pastInspectionEdits(tx, facts, { source: 'import', arrival: 'lone', defects: [], ...entry })]);
  });
}

describe('a verdict', () => {
  it('stands when the risk changes, even through a later void', async () => {
    register.setToday('2028-06-01');
    await inspect(register, id, 'close');
    await edit({ likelihood: 5 });
    await api.voidInspection(register, await past('2026-01-01', 'visual'), 'Wrong item');
    expect(await verdicts()).toEqual([true, false, true]);
  });

  const CHANGES = {
    risk: (isStrict) => edit({ likelihood: isStrict ? 5 : 3 }),
    movability: (isStrict) => edit({ movable: isStrict ? 'opened-often' : undefined }),
    zone: (isStrict) => api.updateArea(register, plant.areaId, { zone: isStrict ? 0 : 1 }, AGREED),
    async lot(isStrict) {
      const { lotId } = (await detail()).equipment;
      if (isStrict) await api.updateLot(register, await addLot(register, plant), { intervalMonths: 12 }, AGREED);
      else await api.deleteLot(register, lotId, AGREED);
    },
  };

  it.each(Object.keys(CHANGES))(
    'on paper goes by the %s of its own day, though that was relaxed since',
    async (what) => {
      await CHANGES[what](true);
      register.setToday('2028-03-01');
      await CHANGES[what](false);
      const paper = await past('2028-02-01', 'close');
      await api.correctPastInspection(register, paper, { day: '2028-02-02' }, 'Misread');
      await importFile(register, 'site,tagNo,lastCloseAt\nTerminal,E00,2028-02-03');
      expect(await due()).toBe('2027-01-06 close');
      await past('2028-03-01', 'close');
      expect(await due()).toBe('2030-03-01 visual');
    },
  );

  it('on paper counts as it would have on its day, though the risk was raised since', async () => {
    register.setToday('2028-03-01');
    await edit({ likelihood: 5 });
    await past('2028-02-01', 'close');
    expect(await verdicts()).toEqual([true, true]);
  });

  it('stands when only the inspector’s name is corrected', async () => {
    await edit({ likelihood: 5, enteredDetailedAt: '2023-01-06' });
    const paper = await past('2026-02-01', 'close');
    await edit({ likelihood: 3 });
    await api.correctPastInspection(register, paper, { inspector: 'Contractor' }, 'Unsigned');
    expect(await due()).toBe('2025-01-06 close');
  });

  it('changes when an earlier inspection arrives', async () => {
    await inspect(register, id, 'visual');
    expect(await due()).toBe('2027-01-06 close');
    await past('2026-01-06', 'close');
    expect(await due()).toBe('2029-01-06 close');
  });

  it('lets a lone inspection count, until an earlier one is known', async () => {
    await arriveWith({ day: '2026-06-01', grade: 'visual' });
    expect(await verdicts()).toEqual([true]);
    await past('2024-06-01', 'detailed');
    expect(await verdicts()).toEqual([true, false]);
  });

  it('of format 1 stands as stored, until an inspection before it is voided', async () => {
    const made = [await inspect(register, id, 'close')];
    register.setToday('2027-01-07');
    made.push(await inspect(register, id, 'visual'));
    for (const each of made) await rewrite(each, { terms: undefined, orderAt: undefined, unit: undefined });
    await edit({ likelihood: 5 });
    expect(await verdicts()).toEqual([true, true, true]);
    await rewrite(made[0], { voided: { at: '2027-01-08T12:00:00.000Z', by: 'Engineer', reason: 'Wrong item' } });
    expect(await verdicts()).toEqual([true, false, false]);
  });
});

describe('Last Detailed, corrected to four years earlier, makes the item overdue', () => {
  const imported = { day: '2026-06-01', grade: 'detailed' };
  it.each([
    ['kept on the item', () => edit({ enteredDetailedAt: imported.day, importedInspection: imported })],
    ['kept as a record', () => arriveWith(imported)],
  ])('when it is %s', async (_, bringIn) => {
    await bringIn();
    expect(await due()).toBe('2028-06-01 close');
    await api.updateEquipment(register, id, { enteredDetailedAt: '2022-06-01' });
    expect(await due()).toBe('2024-06-01 close');
    await expect(api.updateEquipment(register, id, { enteredDetailedAt: '2027-01-06' })).rejects.toMatchObject({
      problems: [{ code: 'needs-reason' }],
    });
  });
});

describe('a correction', () => {
  it('keeps the wrong entry and its fault in the history', async () => {
    const wrong = await past('2026-12-01', 'close', [{ description: 'Loose gland', severity: 'low' }]);
    const right = await api.correctPastInspection(register, wrong, { day: '2026-02-01' }, 'Misread');
    const { inspections, openFaults } = await detail();
    expect(inspections.slice(0, 2)).toMatchObject([
      { id: wrong, voided: { reason: 'Misread', correctedBy: right } },
      { id: right, result: 'fail', past: { corrects: wrong } },
    ]);
    expect([await due(), openFaults.length]).toEqual(['2028-02-01 visual', 1]);
  });

  it('takes over the fault, however often it is made, so that voiding it can withdraw the fault', async () => {
    let entry = await past('2026-12-01', 'close', [{ description: 'Loose gland', severity: 'high' }]);
    for (const day of ['2026-02-01', '2026-03-01'])
      entry = await api.correctPastInspection(register, entry, { day }, 'Misread');
    const [fault] = (await api.getInspectionDetail(register, entry)).faults.raised;
    expect((await api.getFault(register, fault.id)).inspection.id).toBe(entry);
    await api.voidInspection(register, entry, 'Wrong item', { withdrawFaults: true });
    expect((await api.getFault(register, fault.id)).fault.state).toBe('withdrawn');
  });

  it('works on a typed date, and not on an inspection made in the app', async () => {
    await api.correctPastInspection(register, (await detail()).inspections[0].id, { day: '2024-01-06' }, 'Misread');
    expect([await due(), await verdicts()]).toEqual(['2026-01-06 close', [true]]);
    expect((await api.listEdits(register, id))[0].changes).toMatchObject([
      { label: 'Last Detailed', to: '6 Jan 2024 (a past Detailed)' },
    ]);
    const made = await inspect(register, id, 'close');
    await expect(api.correctPastInspection(register, made, { grade: 'detailed' }, 'Deeper')).rejects.toThrow(
      'Only a past',
    );
  });
});

describe('a new installation', () => {
  it('takes nothing from a paper Detailed of the unit before it', async () => {
    await api.replaceUnit(register, id, { protection: ['e'], epl: 'Gb', serial: 'B' });
    await past('2027-01-05', 'detailed');
    expect(await due()).toBe('2027-01-06 detailed');
    expect((await detail()).installations).toMatchObject([{ oldNameplate: { protection: ['d'] } }]);
    await past('2027-01-06', 'detailed');
    expect(await due()).toBe('2029-01-06 close');
  });

  it.each([
    ['replacement', '2027-02-01 detailed', 0],
    ['reinstallation', '2027-01-06 detailed', 1],
  ])('by %s of a recalled unit is due %s, with %i faults', async (kind, expected, faults) => {
    await api.generateSample(register, await addLot(register, plant));
    await inspect(register, id, 'close', 'low');
    register.setToday('2027-02-01');
    const { equipment } = await detail();
    await register.write(async (tx) => commit(tx, [await planInstallation(tx, equipment, kind)]));
    expect([await due(), (await detail()).openFaults.length]).toEqual([expected, faults]);
  });
});

it('refuses an installation over 12 months ahead, and reads a stored one as the day of entry', async () => {
  await edit({ enteredDetailedAt: undefined, installedAt: '2028-01-06' });
  expect([await due(), (await api.getHomeCounts(register)).notYetInstalled]).toEqual(['2028-01-06 detailed', 1]);
  await expect(edit({ installedAt: '2028-01-07' })).rejects.toThrow('12 months');
  await rewrite(id, { installedAt: '2072-03-01' });
  expect([await due(), (await api.getHomeCounts(register)).notYetInstalled]).toEqual(['2027-01-06 detailed', 0]);
});

it('reports an inspection under the place where it was made', async () => {
  await inspect(register, id, 'close');
  await api.updateArea(register, plant.areaId, { name: 'Yard', zone: 2 }, AGREED);
  const { items } = await api.listInspectionReport(register, { from: '2027-01-06', to: '2027-01-06' });
  expect(items).toMatchObject([{ inspection: { place: { siteName: 'Terminal', areaName: 'Tank farm', zone: 1 } } }]);
});
