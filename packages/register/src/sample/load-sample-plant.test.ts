import { counts, recordType, ENTITIES, FAULT_STATES } from '@hei/shared';
import { describe, expect, it } from 'vitest';
import {
  advanceTrend,
  countEquipment,
  createSite,
  generateSample,
  getAuthor,
  getHomeCounts,
  getLotDetail,
  getPlan,
  getTrend,
  holdsSampleData,
  listFaults,
  listLots,
  listSites,
  listWorkPacks,
  loadSamplePlant,
  openRegister,
  suggestLots,
} from '..';
import { selectDocs } from '../database/sql';
import { openNodeDatabase, openTestRegister } from '../testing';

function emptyRegister(day: string) {
  return openRegister({
    database: openNodeDatabase(),
    clock: () => new Date(`${day}T00:05:00`).getTime(),
    newId: () => crypto.randomUUID(),
    keepsChangeLog: false,
  });
}

describe('the sample plant', () => {
  it.each(['2027-01-06', '2027-01-31', '2027-03-31', '2028-02-29', '2029-02-16', '2030-12-31'])(
    'tells the same story on %s',
    async (day) => {
      const register = await emptyRegister(day);
      await loadSamplePlant(register);

      expect(await getHomeCounts(register)).toMatchObject({
        equipment: 53,
        overdue: 4,
        dueSoon: 20,
        openFaults: 5,
        lateFaults: 1,
        highFaults: 1,
      });
      const states = (await listFaults(register, { show: 'all' })).items.map(({ fault }) => fault.state);
      expect(new Set(states)).toEqual(new Set(FAULT_STATES));
      const [open, due, proven] = await Promise.all(
        (await listLots(register)).items.map(({ id }) => getLotDetail(register, id)),
      );
      expect(open!.openCycle).toMatchObject({ doneIds: { length: 1 }, pickIds: { length: 3 } });
      expect(proven!.cycles.map(({ status }) => status)).toEqual(['clean', 'clean']);
      expect(proven!.lowering.allowed).toBe(true);
      expect(due).toMatchObject({ activeMembers: 10, samplePercent: 20 });
      expect(await generateSample(register, due!.lot.id)).toHaveLength(2);
    },
  );

  it('holds only valid records and counting inspections, and names no author', async () => {
    const register = await emptyRegister('2027-01-06');
    await loadSamplePlant(register);
    const docsOf = (entity: string) => register.read(({ db }) => selectDocs<never>(db, `SELECT doc FROM ${entity}`));

    for (const entity of ENTITIES) {
      for (const doc of await docsOf(entity)) expect(recordType(entity).schema.safeParse(doc).error).toBeUndefined();
    }
    expect((await docsOf('inspection')).map(counts)).toEqual(Array(23).fill(true));
    expect(await docsOf('qualification')).toMatchObject([{ person: 'Day shift inspector' }]);
    expect(await docsOf('certificate')).toHaveLength(2);
    expect(await docsOf('review')).toHaveLength(19);
    expect(await getAuthor(register)).toBe('');
  });

  it('has a year of trend that dips and recovers, a work pack under way and a deferral', async () => {
    const register = await emptyRegister('2027-01-06');
    await loadSamplePlant(register);
    while ((await advanceTrend(register)) !== undefined);
    expect((await getTrend(register)).map(({ counts }) => counts?.overdue)).toEqual([
      0, 0, 4, 10, 7, 3, 0, 0, 0, 1, 3, 4,
    ]);
    expect((await listWorkPacks(register, 'open', 0)).items).toMatchObject([{ name: 'Mill switches', waiting: 3 }]);
    expect(await countEquipment(register, { deferred: true, due: 'overdue' })).toBe(1);
  });

  it('takes fewer inspections and hours with its lots than without, and suggests more by type', async () => {
    const register = await emptyRegister('2027-01-06');
    await loadSamplePlant(register);
    const work = async (withoutLots) =>
      (await getPlan(register, { withoutLots })).sites.map(
        ({ inspections, minutes }) => `${inspections} in ${minutes}`,
      );
    expect(await work(false)).toEqual(['22 in 200', '18 in 320', '15 in 225']);
    expect(await work(true)).toEqual(['33 in 335', '28 in 390', '15 in 225']);
    const { lots } = await suggestLots(register, { splitBy: ['type'], samplePercent: 20 });
    expect(lots[0].lot).toMatchObject({ name: 'Instrument, Ex i, Zone 1, Moderate', memberIds: { length: 10 } });
  });

  it('loads once, and never into a register that has its own data', async () => {
    const sample = await openTestRegister();
    await loadSamplePlant(sample);
    await loadSamplePlant(sample);
    expect(await listSites(sample)).toHaveLength(3);
    expect(await holdsSampleData(sample)).toBe(true);

    const real = await openTestRegister();
    await createSite(real, { name: 'North' });
    await expect(loadSamplePlant(real)).rejects.toThrow('empty register');
    expect(await holdsSampleData(real)).toBe(false);
  });
});
