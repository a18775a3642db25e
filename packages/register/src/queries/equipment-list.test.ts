import { customFieldId, GRADES } from '@hei/shared';
import { expect, test } from 'vitest';
import { createEquipment, deleteEquipment, getHomeCounts, listAreas, listSites, updateArea, updateEquipment } from '..';
import { searchTags } from '../cli/cases/search-step';
import { commit } from '../store/commit';
import { created } from '../store/edits';
import { addPlant, equipmentInput, inspect, openTestRegister } from '../testing';
import { countEquipment, countListed, listEquipment, listEquipmentIds } from './equipment-list';

const LOOP = customFieldId('Loop');
const AGREED = { reason: 'Agreed', endCover: true };

/** Each item's id is its position. */
async function plantOf(items) {
  const register = await openTestRegister();
  const { siteId, areaId } = await addPlant(register, 0);
  const edits = Object.entries(items).map(([tagNo, fields], index) => [
    created('equipment', String(index), { ...equipmentInput(areaId, tagNo, fields), createdOn: '2027-01-06' }),
  ]);
  await register.write((tx) => commit(tx, edits));
  async function tags(filter) {
    const listed = (await listEquipment(register, filter)).items.map(({ equipment }) => equipment.tagNo);
    expect(await countEquipment(register, filter)).toBe(listed.length);
    return listed;
  }
  return { register, siteId, areaId, tags };
}

test('a search finds any field, puts the exact tag first, and follows edits', async () => {
  const { register, areaId, tags } = await plantOf({
    'A-10': { manufacturer: 'Northlight', model: 'Boîte 4000' },
    'A-2': { location: 'Beside PT-1001', type: 'control-station', serial: '7' },
    'PT 1001': { [LOOP]: 'LS-0417', manufacturer: 'Northlight' },
    'PT-10010': {},
  });
  expect(await tags({ search: 'pt-1001' })).toEqual(['PT 1001', 'A-2', 'PT-10010']);
  expect(await tags({ search: 'ls 0417' })).toEqual(['PT 1001']);
  expect(await tags({ search: 'switch' })).toEqual(['A-2']);
  expect(await tags({ search: 'boite northlight' })).toEqual(['A-10']);
  expect(await tags({ search: 'A 7' })).toEqual([]);
  expect(await tags({ search: '*[%' })).toHaveLength(4);

  await updateEquipment(register, '0', { manufacturer: 'Southlight' });
  await updateArea(register, areaId, { name: 'Jetty' });
  expect(await tags({ search: 'northlight' })).toEqual(['PT 1001']);
  await deleteEquipment(register, '3', AGREED);
  expect(await tags({ search: 'jetty' })).toEqual(['A-2', 'A-10', 'PT 1001']);
});

test('a search with thousands of matches pages through each once', async () => {
  const others = Array.from({ length: 2100 }, (_, index) => `A-${index}`);
  const items = [...others.map((tag) => [tag, { model: 'M1' }]), ['M-1', {}], ['Z', {}]];
  const { register } = await plantOf(Object.fromEntries(items));
  expect(await searchTags(register, 'm1')).toEqual(['M-1', ...others]);
  expect(await countEquipment(register, { search: 'm1' })).toBe(2101);
  expect(await countEquipment(register, { search: 'm1', zone: 1 })).toBe(2101);
});

test('custom fields filter and sort by their kind', async () => {
  const values = ['10', '9.5', '-3', 'Été [a]', '2026-05-01', undefined];
  const { register, tags } = await plantOf(
    Object.fromEntries(values.map((value, index) => [`T${index}`, { [LOOP]: value }])),
  );
  expect(await tags({ [LOOP]: 'is:10' })).toEqual(['T0']);
  expect(await tags({ [LOOP]: 'is:' })).toEqual(['T5']);
  expect(await tags({ [LOOP]: 'has:éTÉ [' })).toEqual(['T3']);
  expect(await tags({ [LOOP]: 'in:-5~9,5' })).toEqual(['T1', 'T2']);
  expect(await tags({ [LOOP]: 'in:0~' })).toEqual(['T0', 'T1']);
  expect(await tags({ [LOOP]: 'in:~2026-05-01' })).toEqual(['T4']);
  expect(await tags({ sort: LOOP })).toEqual(['T2', 'T1', 'T0', 'T4', 'T3', 'T5']);
  expect(await listEquipmentIds(register, { sort: `-${LOOP}` })).toEqual(['3', '4', '0', '1', '2', '5']);
});

test('each filter and sort agrees with what the rows show', async () => {
  const { register, tags } = await plantOf({
    A: { enteredDetailedAt: '2026-06-01', type: 'motor', rfidUid: 'E004010000000001' },
    B: { enteredDetailedAt: '2026-01-01', likelihood: 5, consequence: 5 },
    C: { epl: 'Gc', installedAt: '2026-01-01' },
    D: { enteredDetailedAt: '2022-06-01' },
    E: { enteredDetailedAt: '2022-06-01' },
    F: { status: 'removed', epl: 'Gc' },
  });
  await inspect(register, '3', 'close', 'high');
  await inspect(register, '4', 'close', 'low');
  expect(await tags({ type: 'motor' })).toEqual(['A']);
  expect(await tags({ tagged: true })).toEqual(['A']);
  expect(await tags({ band: 'high' })).toEqual(['B']);
  expect(await tags({ suitability: 'unsuitable' })).toEqual(['C']);
  expect(await tags({ faults: 'open', sort: '-faults' })).toEqual(['E', 'D']);
  expect(await tags({ faults: 'none', tagged: false })).toEqual(['B', 'C', 'F']);
  expect(await tags({ sort: 'due' })).toEqual(['C', 'B', 'D', 'A', 'E', 'F']);
  for (const today of ['2027-01-06', '2028-04-01', '2032-05-01']) {
    register.setToday(today);
    const { items } = await listEquipment(register, {});
    for (const grade of GRADES) {
      const shown = items.filter(({ due }) => due?.nextGrade === grade);
      expect(await tags({ grade })).toEqual(shown.map(({ equipment }) => equipment.tagNo));
    }
  }
});

test('Home, sites, areas and lists all count removed items apart', async () => {
  const { register, siteId, areaId, tags } = await plantOf({ A: { epl: 'Gc' }, B: { status: 'removed', epl: 'Gc' } });
  await createEquipment(register, equipmentInput(areaId, 'C', { installedAt: '2027-03-01' }));
  const counts = { equipment: 2, removed: 1 };
  expect(await getHomeCounts(register)).toMatchObject({ equipment: 2, unsuitable: 1, notYetInstalled: 1 });
  expect(await listSites(register)).toMatchObject([counts]);
  expect(await listAreas(register, siteId)).toMatchObject([counts]);
  expect(await countListed(register, { areaId })).toEqual(counts);
  expect(await tags({ due: 'not-installed' })).toEqual(['C']);
  register.setToday('2027-03-01');
  expect((await getHomeCounts(register)).notYetInstalled).toBe(0);
});
