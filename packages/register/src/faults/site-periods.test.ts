import { expect, it } from 'vitest';
import * as app from '..';
import { addPlant, AGREED, equipmentInput, openTestRegister, syncInTurn, twoDevices } from '../testing';
import { previewFile } from '../testing/test-import';

const FAILED = { day: '2026-12-01', grade: 'close', defects: [{ description: 'Cracked glass', severity: 'medium' }] };
const faultOn = async (register, item) => (await app.getEquipmentDetail(register, item)).openFaults[0];

it('applies the shorter period while a site’s periods are in conflict, and asks why before ending that', async () => {
  const { a, b, plant, item } = await twoDevices();
  await app.enterPastInspection(a, item, FAILED);
  await app.updateSite(a, plant.siteId, { mediumFixDays: 30 });
  await app.updateSite(b, plant.siteId, { mediumFixDays: 60 });
  await syncInTurn(b, a, b);
  const deadline = async (device) => [
    (await faultOn(device, item)).fixBy,
    (await app.getHomeCounts(device)).lateFaults,
  ];
  for (const device of [a, b]) expect(await deadline(device)).toEqual(['2026-12-31', 1]);

  const [{ id }] = (await app.listConflicts(b)).items;
  await expect(app.keepCurrent(b, id)).rejects.toMatchObject({ problems: [{ code: 'needs-reason' }] });
  await app.keepCurrent(b, id, AGREED);
  await syncInTurn(b, a);
  for (const device of [a, b]) expect(await deadline(device)).toEqual(['2027-01-30', 0]);
});

const MOVES = {
  'an edit': (register, item, areaId, options) => app.updateEquipment(register, item, { areaId }, options),
  'a bulk change': (register, item, areaId, options) =>
    app.changeInBulk(register, [item], { kind: 'area', areaId }, options),
};

it.each([
  ['an edit', 'correction'],
  ['an edit', 'real'],
  ['a bulk change', 'correction'],
])('asks why before %s (%s) moves a fault to a site that allows longer', async (way, unitChange) => {
  const register = await openTestRegister();
  const {
    siteId,
    items: [item],
  } = await addPlant(register, 1);
  await app.updateSite(register, siteId, { mediumFixDays: 30 });
  await app.enterPastInspection(register, item, FAILED);
  const mill = await app.createSite(register, { name: 'Mill' });
  const silo = await app.createArea(register, { siteId: mill, name: 'Silo', zone: 1, environment: 'moderate' });

  await expect(MOVES[way](register, item, silo, { unitChange })).rejects.toThrow(
    'A fault on E00 will have to be fixed by 1 Mar 2027 instead of 31 Dec 2026.',
  );
  await MOVES[way](register, item, silo, { unitChange, reason: 'Sent to the mill' });
  expect(await faultOn(register, item)).toMatchObject({ fixBy: '2027-03-01', firstFixBy: '2026-12-31' });
});

it('asks why before an import moves a fault back to a site that allows longer', async () => {
  const register = await openTestRegister();
  const {
    items: [item],
  } = await addPlant(register, 1);
  await app.enterPastInspection(register, item, FAILED);
  const siteId = await app.createSite(register, { name: 'Mill', mediumFixDays: 30 });
  const areaId = await app.createArea(register, { siteId, name: 'Silo', zone: 1, environment: 'moderate' });
  await app.updateEquipment(register, item, { areaId }, { unitChange: 'correction' });

  const plan = await previewFile(register, 'site,area,tagNo\nTerminal,Tank farm,E00', {
    answers: { undoEdits: 'yes' },
  });
  await expect(app.runImport(register, plan, { unitChange: 'correction' })).rejects.toThrow('fixed by 1 Mar 2027');
});

it.each([
  [180, undefined],
  [undefined, 180],
])('gives no fault longer by merging a site that allows %s days with one that allows %s', async (...days) => {
  const { a, b } = await twoDevices(0);
  const siteIds = [];
  const items = [];
  for (const [index, device] of [a, b].entries()) {
    const siteId = await app.createSite(device, { name: 'Mill', mediumFixDays: days[index] });
    const areaId = await app.createArea(device, { siteId, name: 'Silo', zone: 1, environment: 'benign' });
    items.push(await app.createEquipment(device, equipmentInput(areaId, `M-${index}`)));
    await app.enterPastInspection(device, items[index], FAILED);
    siteIds.push(siteId);
  }
  await syncInTurn(b, a);
  await app.mergeDuplicates(a, 'site', siteIds[0], siteIds);
  expect((await faultOn(a, items[days.indexOf(undefined)])).fixBy).toBe('2027-03-01');
  expect((await app.listConflicts(a)).items).toMatchObject([{ entityId: siteIds[0] }]);
});
