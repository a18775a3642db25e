import { beforeEach, expect, it } from 'vitest';
import * as api from '.';
import { addLot, addPlant, inspect, listedDue, openTestRegister } from './testing';
import { createMemoryBackend } from './testing/memory-backend';
import { openTestDevice, syncInTurn } from './testing/test-device';

const YEAR = 365 * 86_400_000;
let time, error, office, phone, plant;

const now = () => (time += 10);
const dueOn = async (register, id) => (await listedDue(register, id)).nextDueAt;
const dayOf = (register) => register.read(async ({ today }) => today);

beforeEach(async () => {
  [time, error] = [new Date('2027-01-06T12:00:00Z').getTime(), 0];
  const backend = createMemoryBackend(now);
  office = await openTestDevice(backend, 'Engineer', now);
  phone = await openTestDevice(backend, 'Inspector', () => now() + error);
  plant = await addPlant(office, 5);
  await api.generateSample(office, await addLot(office, plant));
  await syncInTurn(office, phone);
});

it('takes its day from the backend, before and after its own clock is put right', async () => {
  error = YEAR;
  await syncInTurn(phone);
  await inspect(phone, plant.items[4], 'close');
  expect(await dueOn(phone, plant.items[4])).toBe('2029-01-06');
  error = 0;
  expect(await dayOf(phone)).toBe('2027-01-06');
});

it('counts an inspection from no later than the day it reached the backend', async () => {
  error = YEAR;
  await inspect(phone, plant.items[4], 'close');
  await syncInTurn(phone, office);
  for (const device of [phone, office]) expect(await dueOn(device, plant.items[4])).toBe('2029-01-06');
});

it('keeps the order of a wrong clock’s actions, and their day when one is voided much later', async () => {
  error = YEAR;
  await inspect(phone, plant.items[3], 'close');
  const failed = await inspect(phone, plant.items[0], 'close', 'low');
  error = 0;
  await inspect(phone, plant.items[4], 'close');
  await syncInTurn(phone);
  await inspect(phone, plant.items[2], 'close');
  await syncInTurn(phone, office);
  time += 2 * YEAR;
  await api.voidInspection(office, failed, 'Wrong grade');
  await syncInTurn(office, phone);
  for (const device of [phone, office]) {
    const dates = await Promise.all(plant.items.slice(2).map((id) => dueOn(device, id)));
    expect(dates).toEqual(['2029-01-06', '2027-01-06', '2029-01-06']);
  }
});

it('orders by action on a single device whose clock goes back, and shows each time as it was', async () => {
  const register = await openTestRegister({ clock: () => time });
  const own = await addPlant(register, 5);
  await api.generateSample(register, await addLot(register, own));
  await inspect(register, own.items[4], 'close');
  time -= 60_000;
  const failed = await inspect(register, own.items[0], 'close', 'low');
  expect(await dueOn(register, own.items[4])).toBe('2027-01-06');
  expect((await api.getInspectionDetail(register, failed)).inspection.performedAt).toBe(new Date(time).toISOString());
});
