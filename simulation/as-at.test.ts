import {
  advanceTrend,
  createArea,
  createLot,
  getEquipmentAsAt,
  getEquipmentDetail,
  getHomeCounts,
  getRegisterAsAt,
  getTrend,
  listEquipment,
  type Register,
} from '@hei/register';
import { addPlant, allRecords, createMemoryBackend, openTestDevice, syncInTurn } from '@hei/register/testing';
import { addDays, byId, localDay } from '@hei/shared';
import { expect, it } from 'vitest';
import { act } from './actions';
import { AGREED } from './agreed';
import type { Device } from './device';
import { createDice } from './dice';
import { Ledger } from './ledger';
import type { World } from './world.types';

const SEEDS = Array.from({ length: Number(process.env.AS_AT_SEEDS ?? 4) }, (_, index) => index + 1);

function essentials(detail: Awaited<ReturnType<typeof getEquipmentDetail>>) {
  const { due, schedule, suitability, isPick, covers } = detail;
  return {
    ...{ due, schedule, suitability, isPick, covers },
    inspections: detail.inspections.map(({ id, dueGrade, voided, applies }) => [id, dueGrade, !!voided, applies]),
    faults: detail.openFaults.map(({ id, severity, state, fixBy }) => [id, severity, state, fixBy]),
  };
}

async function shownBy(register: Register) {
  const { items, nextOffset } = await listEquipment(register, {});
  expect(nextOffset).toBeNull();
  const list = items.flatMap(
    ({ equipment: { id, tagNo }, area, due, siteName, lotName, band, suitability, worstFault, deferral }) =>
      due
        ? {
            id,
            tagNo,
            areaName: area?.name,
            due,
            siteName,
            lotName,
            band,
            suitability,
            worstFault,
            deferral: deferral && { id: deferral.id },
          }
        : [],
  );
  const details = new Map<string, unknown>();
  for (const { id } of list) details.set(id, essentials(await getEquipmentDetail(register, id)));
  return { day: localDay(register.now()), counts: await getHomeCounts(register), list, details };
}

// Two devices take the simulation's actions apart all day, so conflicts and duplicates arise, and sync each evening.
it.each(SEEDS)('"as at" each day equals what the register showed on that day (seed %i)', async (seed) => {
  const dice = createDice(seed);
  let now = Date.parse('2027-01-06T08:00:00');
  const clock = () => (now += 10);
  const backend = createMemoryBackend(clock);
  const a = await openTestDevice(backend, 'Day shift', clock, dice.id);
  const b = await openTestDevice(backend, 'Night shift', clock, dice.id);
  const world = { dice, ledger: new Ledger(), note: () => undefined } as unknown as World;
  const devices = [a, b].map((register) => ({ register, photos: register.photos, noteNewEntries: async () => [] }));

  const { siteId, items } = await addPlant(a, 8);
  await createArea(a, { siteId, name: 'Jetty', zone: 2, environment: 'harsh' });
  await createLot(a, { siteId, name: 'Lot', memberIds: items.slice(2), samplePercent: 40, intervalMonths: 12 }, AGREED);
  await syncInTurn(a, b);

  const history = [];
  for (let days = 0; days < 10; days++) {
    for (let count = 0; count < 14; count++) await act(world, dice.pick(devices) as unknown as Device);
    await syncInTurn(a, b, a);
    history.push(await shownBy(a));
    now = Date.parse(`${addDays(localDay(now), dice.pick([1, 1, 20, 45, 200]))}T08:00:00`);
  }

  const before = await allRecords(b);
  for (const { day, counts, list, details } of history) {
    const past = await getRegisterAsAt(b, day);
    expect(counts, day).toMatchObject(past.counts);
    expect(past.items, day).toHaveLength(list.length);
    for (const item of list) {
      expect(byId(past.items).get(item.id), day).toMatchObject(item);
      expect(essentials(await getEquipmentAsAt(b, item.id, day)), day).toEqual(details.get(item.id));
    }
  }
  while ((await advanceTrend(b)) !== undefined);
  for (const { day, counts } of await getTrend(b)) expect(counts, day).toEqual((await getRegisterAsAt(a, day)).counts);
  expect(await allRecords(b)).toEqual(before);
});
