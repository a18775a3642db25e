import { NO_OWNER, parseFaultFilter, type FaultFilter, type Severity } from '@hei/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import * as api from '..';
import { rebuildCaches } from '../schedule/rebuild-caches';
import { storeRecords } from '../store/store-records';
import {
  addPlant,
  AGREED,
  allRecords,
  inspect,
  listedDue,
  openTestRegister,
  passingForm,
  syncInTurn,
  twoDevices,
  type TestPlant,
  type TestRegister,
} from '../testing';

let register: TestRegister;
let plant: TestPlant;
let item: string;

beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 4, { enteredDetailedAt: '2026-12-01', manufacturer: 'Acme', model: 'JB' });
  item = plant.items[0]!;
});

const raise = (severity: Severity, checkId = 'case-sound', equipmentId = item) =>
  api.raiseFault(register, { equipmentId, checkId, severity, note: 'Seen in passing' });
const tracked = async (id: string) => (await api.getFault(register, id)).fault;
const listed = async (filter: FaultFilter) =>
  (await api.listFaults(register, filter)).items.map(({ fault }) => fault.id);
const refusal = (code: string, field?: string) => ({ problems: [field ? { code, field } : { code }] });
const cachedRows = (of: api.Register) => of.read(({ db }) => db.query('SELECT * FROM fault_state ORDER BY id'));

describe('a high fault', () => {
  it('holds its item due until a re-check passes, and again once reopened', async () => {
    const id = await raise('high');
    await api.actOnFault(register, id, { does: 'make-safe', safeguard: 'isolated', note: 'Lock 4' });
    await api.actOnFault(register, id, { does: 'extend', fixBy: '2027-03-01', note: 'Parts on order' });
    await expect(api.closeFault(register, id, 'Fixed')).rejects.toMatchObject(refusal('needs-recheck'));
    await api.actOnFault(register, id, { does: 'repair', note: 'New lid' });
    expect(await listedDue(register, item)).toMatchObject({ nextDueAt: '2027-01-06' });

    await api.actOnFault(register, id, { does: 'close', recheck: 'pass' });
    expect(await tracked(id)).toMatchObject({
      title: 'Case, window or lens damaged',
      state: 'closed',
      repair: { note: 'New lid' },
    });
    expect(await listedDue(register, item)).toMatchObject({ nextDueAt: '2028-12-01' });
    await api.actOnFault(register, id, { does: 'reopen', note: 'Cracked again' });
    expect(await listedDue(register, item)).toMatchObject({ nextDueAt: '2027-01-06' });
  });

  it('cannot pass its re-check of suitability while the item is unsuitable', async () => {
    await api.updateEquipment(register, item, { epl: 'Gc' }, AGREED);
    await expect(raise('low', 'suits-zone')).rejects.toMatchObject(refusal('unsuitable'));
    const id = await raise('high', 'suits-zone');
    await expect(api.closeFault(register, id, 'Looks fine', 'pass')).rejects.toMatchObject(refusal('unsuitable'));
  });

  it.each([
    { does: 'regrade', severity: 'low' },
    { does: 'extend', fixBy: '2027-03-01' },
    { does: 'withdraw' },
  ] as const)('needs an engineer and a reason for %j', async (action) => {
    const id = await raise('high');
    await expect(api.actOnFault(register, id, { ...action, note: ' ' })).rejects.toMatchObject(
      refusal('invalid', 'note'),
    );
    await api.setPerson(register, { id: 'person', name: 'Inspector', role: 'Inspector' });
    await expect(api.actOnFault(register, id, { ...action, note: 'Minor' })).rejects.toThrow('Only an Engineer');
    await api.closeFault(register, id, 'New lid', 'pass');
    expect((await tracked(id)).state).toBe('closed');
  });
});

it('confirms the open fault of a check, and raises no twin', async () => {
  const id = await raise('medium');
  expect(await raise('high')).toBe(id);
  expect(await tracked(id)).toMatchObject({ severity: 'high', raisedSeverity: 'medium' });
});

it('follows its site’s periods, and asks why they are made longer', async () => {
  const id = await raise('medium');
  register.setToday('2027-01-20');
  await api.updateSite(register, plant.siteId, { mediumFixDays: 10 });
  expect(await listed({ late: true })).toEqual([id]);
  await expect(api.updateSite(register, plant.siteId, { mediumFixDays: undefined })).rejects.toThrow(
    'fixed by 6 Apr 2027 instead of 16 Jan 2027',
  );
  await api.updateSite(register, plant.siteId, { mediumFixDays: 14 }, AGREED);
  expect(await api.getHomeCounts(register)).toMatchObject({ openFaults: 1, lateFaults: 0 });
});

it('keeps the first deadline when its site’s periods change', async () => {
  const early = await raise('medium');
  await api.updateSite(register, plant.siteId, { mediumFixDays: 10 });
  const later = await raise('medium', 'corrosion');
  await api.updateSite(register, plant.siteId, { mediumFixDays: 200 }, AGREED);
  expect(await tracked(early)).toMatchObject({ firstFixBy: '2027-04-06', fixBy: '2027-07-25' });
  expect(await tracked(later)).toMatchObject({ firstFixBy: '2027-01-16', fixBy: '2027-07-25' });
});

describe('taking an item out of service', () => {
  it('asks what becomes of its faults, and why they are closed', async () => {
    await raise('high');
    await expect(
      api.updateEquipment(register, item, { status: 'removed' }, { reason: 'Scrapped' }),
    ).rejects.toMatchObject(refusal('open-faults'));
    await api.updateEquipment(register, item, { status: 'removed' }, AGREED);
    await expect(api.deleteEquipment(register, item)).rejects.toMatchObject(refusal('open-faults'));
    await expect(api.deleteEquipment(register, item, { openFaults: 'close' })).rejects.toThrow('closed with no repair');
  });

  it.each([
    ['keep', 1, 1],
    ['set-aside', 0, 1],
    ['close', 0, 0],
  ] as const)('with %s leaves %i open, and %i once it is back', async (openFaults, whileOut, onceBack) => {
    await raise('high');
    await api.updateEquipment(register, item, { status: 'removed' }, { ...AGREED, openFaults });
    expect(await listed({})).toHaveLength(whileOut);
    await api.updateEquipment(register, item, { status: 'active' }, AGREED);
    expect(await api.getHomeCounts(register)).toMatchObject({ openFaults: onceBack, dueSoon: onceBack });
  });
});

it('sets nothing aside while the deletion of its item is in dispute', async () => {
  const { a, b, item: equipmentId } = await twoDevices();
  await api.raiseFault(a, { equipmentId, defect: 'Lid missing', severity: 'high' });
  await api.deleteEquipment(a, equipmentId, { ...AGREED, openFaults: 'set-aside' });
  await inspect(b, equipmentId, 'detailed');
  await syncInTurn(a, b, a);
  for (const device of [a, b]) expect(await listedDue(device, equipmentId)).toMatchObject({ nextDueAt: '2027-01-06' });
});

describe('the list', () => {
  it('searches, filters and sorts', async () => {
    const [low, medium, high] = [
      await raise('low', 'dirt'),
      await raise('medium', 'corrosion', plant.items[1]),
      await raise('high', 'case-sound', plant.items[2]),
    ];
    const closed = await raise('low', 'dirt', plant.items[3]);
    await api.closeFault(register, closed, 'Wiped');
    expect(await api.actOnFaults(register, [low, medium, closed], { does: 'assign', owner: 'Fitters' })).toBe(2);
    await api.actOnFault(register, medium, { does: 'work-order', workOrder: 'WO-10' });
    await api.actOnFault(register, low, { does: 'work-order', workOrder: 'WO-9' });
    register.setToday('2027-01-14');

    const expected: [FaultFilter, string[]][] = [
      [{}, [high, medium, low]],
      [{ show: 'closed' }, [closed]],
      [{ state: 'closed' }, [closed]],
      [{ show: 'all', checkId: 'dirt' }, [low, closed]],
      [{ severity: 'medium' }, [medium]],
      [{ owner: 'fitters' }, [medium, low]],
      [{ owner: NO_OWNER }, [high]],
      [{ late: false }, [medium, low]],
      [{ siteId: plant.siteId, areaId: plant.areaId, late: true }, [high]],
      [{ siteId: 'other' }, []],
      [{ search: 'wo10 CORROSION' }, [medium]],
      [{ search: 'e-02' }, [high]],
      [{ sort: 'workOrder' }, [low, medium, high]],
      [{ sort: '-workOrder' }, [medium, low, high]],
      [{ sort: 'equipment' }, [low, medium, high]],
      [parseFaultFilter({ late: 'true', severity: 'dire', sort: 'constructor' }), [high]],
    ];
    for (const [filter, ids] of expected) expect(await listed(filter), JSON.stringify(filter)).toEqual(ids);
  });

  it('counts repeats and rates, each with the list behind it', async () => {
    await api.updateEquipment(register, plant.items[1]!, { manufacturer: 'ACME', model: 'Other' }, AGREED);
    await api.closeFault(register, await raise('low', 'dirt'), 'Wiped');
    const again = await raise('low', 'dirt');
    await raise('low', 'dirt', plant.items[1]);
    await api.actOnFault(register, await raise('low', 'dirt', plant.items[2]), {
      does: 'withdraw',
      note: 'Wrong item',
    });

    expect((await api.getFault(register, again)).repeats).toHaveLength(1);
    const repeats = await api.listRepeatedFaults(register);
    expect(repeats).toMatchObject([{ tagNo: 'E00', title: 'Build-up of dirt', faults: 2 }]);
    const rates = await Promise.all(
      (['manufacturer', 'model', 'area'] as const).map((by) => api.listFailureRates(register, by)),
    );
    expect(rates.flat().map(({ name, failedItems, items, faults }) => [name, failedItems, items, faults])).toEqual([
      ['Acme', 2, 4, 3],
      ['ACME Other', 1, 1, 1],
      ['Acme JB', 1, 3, 2],
      ['Terminal', 2, 4, 3],
    ]);
    for (const { filter, faults } of [...repeats, ...rates.flat()]) expect(await listed(filter)).toHaveLength(faults);
  });
});

it('caches the same from a rebuild, and from records that arrive one by one, those of format 1 too', async () => {
  const form = await passingForm(register, item, 'close');
  await api.submitInspection(register, { ...form, answers: { ...form.answers, dirt: { answer: 'fail' } } });
  await api.closeFault(register, await raise('high'), 'New lid', 'pass');
  await api.updateSite(register, plant.siteId, { lowFixDays: 30 });
  const rows = await cachedRows(register);
  await register.write((tx) => rebuildCaches(tx));
  expect(await cachedRows(register)).toEqual(rows);

  const records = (await allRecords(register)).map((record) =>
    record.entity === 'fault' && record.payload.inspectionId
      ? { ...record, payload: { ...record.payload, checkId: undefined, defect: undefined } }
      : record,
  );
  const faultsFirst = records.reverse().sort((a, b) => Number(b.entity === 'fault') - Number(a.entity === 'fault'));
  const other = await openTestRegister();
  for (const record of faultsFirst) await other.write((tx) => storeRecords(tx, [record]));
  expect(await cachedRows(other)).toEqual(rows);
});
