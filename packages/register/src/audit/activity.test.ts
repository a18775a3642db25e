import { expect, it } from 'vitest';
import * as commands from '..';
import { AUTHOR_SETTING, writeSetting } from '../database/settings';
import { addPlant, AGREED, equipmentInput, inspect, listedDue, openTestRegister } from '../testing';

async function busyPlant() {
  const register = await openTestRegister();
  const plant = await addPlant(register, 3);
  const [first, second, third] = plant.items as [string, string, string];
  await inspect(register, first, 'close', 'medium');
  const faultId = (await commands.listFaultIds(register, {}))[0]!;
  await commands.setAuthor(register, 'Åsa');
  const steps = [
    () => commands.updateEquipment(register, second, { likelihood: 5 }),
    () => commands.updateEquipment(register, second, { likelihood: 4 }),
    () => commands.updateArea(register, plant.areaId, { zone: 2 }, { ...AGREED, reason: '100% ventilated' }),
    () => commands.actOnFault(register, faultId, { does: 'regrade', severity: 'low', note: 'Cosmetic' }),
    () => commands.actOnFault(register, faultId, { does: 'extend', fixBy: '2028-06-01', note: 'Spares' }),
    () => commands.actOnFault(register, faultId, { does: 'withdraw', note: '=Not ours' }),
    () =>
      commands.deferInspections(register, [second], {
        reason: 'Running',
        precautions: 'Gas tests',
        until: '2027-06-01',
      }),
    () => commands.deleteEquipment(register, third, { ...AGREED, reason: 'Scrapped' }),
  ];
  for (const [index, step] of steps.entries()) {
    register.setToday(`2027-02-0${index + 1}`);
    await step();
  }
  return { register, ...plant };
}

it('lists each decision that relaxed something, with who and why, for a site and period', async () => {
  const { register, siteId } = await busyPlant();
  const scope = { siteId, from: '2027-02-01', to: '2027-02-08' };
  const decisions = await commands.listDecisions(register, scope);
  expect(decisions.map(({ kind, title, why }) => [kind, title, why])).toEqual([
    ['risk', 'Equipment E01', undefined],
    ['zone', 'Area Tank farm', '100% ventilated'],
    ['severity', expect.stringContaining('E00'), 'Cosmetic'],
    ['extension', expect.stringContaining('E00'), 'Spares'],
    ['withdrawal', expect.stringContaining('E00'), '=Not ours'],
    ['deferral', expect.stringContaining('E01'), 'Running · Gas tests'],
    ['deletion', 'Equipment E02', 'Scrapped'],
  ]);
  expect(decisions[0]).toMatchObject({ by: 'Åsa', siteName: 'Terminal', what: expect.stringContaining('5 → 4') });
  expect(await commands.listDecisions(register, { from: '2027-02-03', to: '2027-02-04' })).toHaveLength(2);
  expect(await commands.listDecisions(register, { ...scope, siteId: 'other' })).toEqual([]);
});

it('leaves a decision with the site where it was made, after the item moves', async () => {
  const { register, siteId, items } = await busyPlant();
  register.setToday('2027-03-01');
  const jetty = await commands.createSite(register, { name: 'Jetty' });
  const areaId = await commands.createArea(register, {
    siteId: jetty,
    name: 'Berth',
    zone: 1,
    environment: 'moderate',
  });
  await commands.updateEquipment(register, items[1]!, { areaId }, { ...AGREED, unitChange: 'real' });
  const period = { from: '2027-02-01', to: '2027-02-08' };
  expect(await commands.listDecisions(register, { ...period, siteId })).toHaveLength(7);
  expect(await commands.listDecisions(register, { ...period, siteId: jetty })).toEqual([]);
});

it('lets a device with no name tighten, but not relax or delete', async () => {
  const register = await openTestRegister();
  await register.write(({ db }) => writeSetting(db, AUTHOR_SETTING, ''));
  const item = (await addPlant(register, 1)).items[0]!;
  await commands.updateEquipment(register, item, { likelihood: 5 });
  const refusal = { problems: [{ code: 'needs-name' }] };
  await expect(commands.updateEquipment(register, item, { likelihood: 4 })).rejects.toMatchObject(refusal);
  await expect(commands.deleteEquipment(register, item, AGREED)).rejects.toMatchObject(refusal);
  await commands.setAuthor(register, 'Åsa');
  await commands.deleteEquipment(register, item, AGREED);
  expect(await commands.listDecisions(register, { from: '2027-01-06', to: '2027-01-06' })).toMatchObject([
    { by: 'Åsa' },
  ]);
});

it('searches and exports the log, newest first', async () => {
  const { register } = await busyPlant();
  const found = async (filter: commands.ActivityFilter) => (await commands.listActivity(register, filter)).items;
  expect((await found({ search: 'e-02' })).map(({ what }) => what)).toEqual(['Deleted', 'Added']);
  expect(await found({ search: 'åSA' })).toHaveLength(8);
  expect(await found({ search: '%' })).toMatchObject([{ title: 'Area Tank farm' }]);
  expect(await found({ search: 'likelihood', to: '2027-02-01' })).toHaveLength(1);
  expect(await found({ kind: 'inspection' })).toMatchObject([{ title: 'Inspection of E00', by: 'Inspector' }]);

  let csv = '';
  for await (const part of commands.tableFile(commands.activityTable(register, {}), 'csv')) csv += String(part);
  expect(csv.trim().split('\r\n')).toHaveLength((await found({})).length + 1);
  expect(csv).toContain(`'=Not ours`);
});

it('pages through records of one instant without losing or repeating any', async () => {
  const register = await openTestRegister();
  await addPlant(register, 60);
  const pages = [await commands.listActivity(register, {}), await commands.listActivity(register, {}, 50)];
  expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(62);
});

it('finds a deleted item, and brings it back with its history, area and site', async () => {
  const register = await openTestRegister();
  const { items, areaId, siteId } = await addPlant(register, 1);
  const item = items[0]!;
  await inspect(register, item, 'close');
  const due = await listedDue(register, item);
  await commands.deleteEquipment(register, item, AGREED);
  await commands.deleteArea(register, areaId);
  await commands.deleteSite(register, siteId);
  expect((await commands.listActivity(register, { kind: 'deleted', search: 'E00' })).items).toHaveLength(1);

  await commands.bringBackEquipment(register, item);
  expect(await listedDue(register, item)).toEqual(due);
  expect(await commands.listSites(register)).toMatchObject([{ id: siteId }]);
  expect((await commands.listActivity(register, { kind: 'deleted' })).items).toEqual([]);
});

it('does not bring back an item whose tag another has taken', async () => {
  const register = await openTestRegister();
  const { items, areaId } = await addPlant(register, 1);
  await commands.deleteEquipment(register, items[0]!, AGREED);
  const other = await commands.createEquipment(register, equipmentInput(areaId, 'Other'));
  await commands.updateEquipment(register, other, { tagNo: 'E00' }, AGREED);
  await expect(commands.bringBackEquipment(register, items[0]!)).rejects.toMatchObject({
    problems: [{ code: 'tag-taken' }],
  });
});
