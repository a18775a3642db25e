import { expect, it } from 'vitest';
import {
  countEquipment,
  createLot,
  createSite,
  generateSample,
  getInspectionDetail,
  getTaggingRound,
  listDrafts,
  listLots,
  saveDraft,
} from '..';
import { addLot, addPlant, inspect, openTestRegister, passingForm } from '../testing';
import { previewFile } from '../testing/test-import';

it('counts the matches of any mix of filters', async () => {
  const register = await openTestRegister();
  const plant = await addPlant(register, 60);
  const lotId = await addLot(register, { ...plant, items: plant.items.slice(0, 5) });
  const total = (filter) => countEquipment(register, filter);

  expect(await total({})).toBe(60);
  expect(await total({ search: 'e1' })).toBe(10);
  expect(await total({ areaId: plant.areaId, lotId: 'none', due: 'due-soon' })).toBe(55);
  expect(await total({ areaId: plant.areaId, lotId, due: 'due-soon' })).toBe(5);
  expect(await total({ lotId, due: 'later' })).toBe(0);
});

it('pages lots by name without gaps or repeats, though names are shared', async () => {
  const register = await openTestRegister();
  for (let index = 0; index < 60; index++) {
    const siteId = await createSite(register, { name: `Site ${index}` });
    const name = index % 2 ? 'Pumps' : 'lights';
    await createLot(register, { siteId, name, memberIds: [], samplePercent: 100, intervalMonths: 24 });
  }
  const first = await listLots(register);
  const lots = [...first.items, ...(await listLots(register, undefined, first.nextOffset)).items];
  expect(lots.map(({ name }) => name)).toEqual([...Array(30).fill('lights'), ...Array(30).fill('Pumps')]);
  expect(new Set(lots.map(({ id }) => id)).size).toBe(60);
});

it("says after each pick what is left of its cycle, and the item's next date", async () => {
  const register = await openTestRegister();
  const picks = await generateSample(register, await addLot(register, await addPlant(register, 10)));
  const outcome = async (pick) => getInspectionDetail(register, await inspect(register, pick, 'close'));

  expect(await outcome(picks[0])).toMatchObject({ sample: { picksLeft: 1, isClean: false } });
  expect(await outcome(picks[1])).toMatchObject({
    sample: { picksLeft: 0, isClean: true },
    due: { nextDueAt: '2029-01-06' },
  });
});

it('gives an item’s worst open fault with its draft, in a tagging round and in an import’s preview', async () => {
  const register = await openTestRegister();
  const { areaId, items } = await addPlant(register, 2);
  await inspect(register, items[0], 'close', 'medium');
  await saveDraft(register, await passingForm(register, items[0], 'close'));
  expect(await listDrafts(register)).toMatchObject([{ worstFault: 'medium' }]);
  expect((await getTaggingRound(register, areaId, [])).next.worstFault).toBe('medium');
  const file = 'site,tagNo,defects,severity\nTerminal,E00,Label faded,low\nTerminal,E01,Lens cracked,high';
  expect((await previewFile(register, file)).rows.map(({ worstFault }) => worstFault)).toEqual(['medium', 'high']);
});
