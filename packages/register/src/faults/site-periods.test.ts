import { expect, it } from 'vitest';
import * as app from '..';
import { AGREED, syncInTurn, twoDevices } from '../testing';

it('applies the shorter period while a site’s periods are in conflict, and asks why before ending that', async () => {
  const { a, b, plant, item } = await twoDevices();
  const defects = [{ description: 'Cracked glass', severity: 'medium' }];
  await app.enterPastInspection(a, item, { day: '2026-12-01', grade: 'close', defects });
  await app.updateSite(a, plant.siteId, { mediumFixDays: 30 });
  await app.updateSite(b, plant.siteId, { mediumFixDays: 60 });
  await syncInTurn(b, a, b);
  const deadline = async (device) => [
    (await app.getEquipmentDetail(device, item)).openFaults[0].fixBy,
    (await app.getHomeCounts(device)).lateFaults,
  ];
  for (const device of [a, b]) expect(await deadline(device)).toEqual(['2026-12-31', 1]);

  const [{ id }] = (await app.listConflicts(b)).items;
  await expect(app.keepCurrent(b, id)).rejects.toMatchObject({ problems: [{ code: 'needs-reason' }] });
  await app.keepCurrent(b, id, AGREED);
  await syncInTurn(b, a);
  for (const device of [a, b]) expect(await deadline(device)).toEqual(['2027-01-30', 0]);
});
