import { beforeEach, expect, it } from 'vitest';
import { generateSample, getLotDetail, listEquipment, updateLot } from '..';
import { storeRecords } from '../store/store-records';
import { addLot, addPlant, allRecords, inspect, listedDue, openTestRegister } from '../testing';

let a, b, plant, lotId;

const store = (register, records) => register.write((tx) => storeRecords(tx, records));

/** Hands over the records that the other lacks. */
async function hand(from, to, alter = (record) => record) {
  const held = new Set((await allRecords(to)).map(({ payload }) => payload.id));
  await store(to, (await allRecords(from)).filter(({ payload }) => !held.has(payload.id)).map(alter));
}

async function cleanCycle(register, day, grade) {
  register.setToday(day);
  for (const pick of await generateSample(register, lotId)) await inspect(register, pick, grade);
}

const dueDates = async (register) => (await listEquipment(register, {})).items.map(({ due }) => due.nextDueAt);

beforeEach(async () => {
  [a, b] = [await openTestRegister(), await openTestRegister()];
  plant = await addPlant(a, 5);
  lotId = await addLot(a, plant, 40);
  await hand(a, b);
});

it('gives a late failure the effect that it would have had at the time', async () => {
  await cleanCycle(a, '2027-01-06', 'close');
  expect(await dueDates(a)).toEqual(Array(5).fill('2029-01-06'));

  b.setToday('2027-01-07');
  await generateSample(b, lotId);
  await inspect(b, plant.items[1], 'close', 'low');
  await hand(b, a);

  expect(await dueDates(a)).toEqual(['2027-01-07', '2027-01-07', '2027-01-06', '2027-01-06', '2027-01-06']);
  expect(await getLotDetail(a, lotId)).toMatchObject({ samplePercent: 100, cycles: [{ status: 'failed' }] });
});

it('counts two cycles opened offline as one', async () => {
  await Promise.all([generateSample(a, lotId), generateSample(b, lotId)]);
  await inspect(a, plant.items[0], 'close');
  await inspect(b, plant.items[1], 'close');
  await hand(b, a);
  expect(await getLotDetail(a, lotId)).toMatchObject({
    cycles: [{ status: 'clean', saved: 3 }],
    lowering: { allowed: false },
  });
});

it('recalls the lot when a pick fails on a device that had not heard of the cycle', async () => {
  await generateSample(a, lotId);
  b.setToday('2027-01-07');
  await inspect(b, plant.items[0], 'detailed', 'low');
  await hand(b, a);
  expect(await listedDue(a, plant.items[4])).toMatchObject({ nextGrade: 'detailed' });
  expect((await getLotDetail(a, lotId)).samplePercent).toBe(100);
});

it('undoes a lowering that was made without knowing of a failure', async () => {
  await generateSample(b, lotId);
  await inspect(b, plant.items[0], 'close', 'low');
  await cleanCycle(a, '2027-01-06', 'close');
  await cleanCycle(a, '2029-01-06', 'close');
  await updateLot(a, lotId, { samplePercent: 20 });
  await hand(b, a);
  expect(await getLotDetail(a, lotId)).toMatchObject({ samplePercent: 100, lowering: { allowed: false } });
});

it('does not let an earlier inspection from a clock a year ahead lift a recall', async () => {
  b.setToday('2028-01-06');
  await inspect(b, plant.items[4], 'close');
  await generateSample(a, lotId);
  await inspect(a, plant.items[0], 'close', 'low');
  const clampedByServer = ({ entity, payload }) => ({
    entity,
    payload: { ...payload, updatedAt: '2027-01-06T12:01:00.000Z', receivedAt: '2027-01-06T12:01:00.000Z' },
  });
  await hand(b, a, clampedByServer);
  expect((await listedDue(a, plant.items[4])).nextDueAt).toBe('2027-01-06');

  await inspect(a, plant.items[4], 'close');
  expect((await listedDue(a, plant.items[4])).nextDueAt).toBe('2029-01-06');
});

it('schedules by the stricter version until a conflict is reviewed', async () => {
  const records = await allRecords(a);
  const conflictWith = (id, fields) => {
    const { entity, payload } = records.find((record) => record.payload.id === id);
    return {
      ...payload,
      id: `conflict-${entity}`,
      entity,
      entityId: id,
      loser: { ...payload, ...fields },
      status: 'open',
    };
  };
  const conflicts = [
    conflictWith(plant.items[0], { likelihood: 5 }),
    conflictWith(plant.areaId, { environment: 'harsh' }),
  ];
  const intervals = async (status) => {
    await store(
      a,
      conflicts.map((conflict) => ({ entity: 'conflict', payload: { ...conflict, status } })),
    );
    return (await listEquipment(a, {})).items.map((item) => item.intervalMonths);
  };
  expect(await intervals('open')).toEqual([9, 18, 18, 18, 18]);
  expect(await intervals('kept')).toEqual([24, 24, 24, 24, 24]);
});

it('keeps nothing of a failure whose transaction was rolled back', async () => {
  const [pick] = await generateSample(a, lotId);
  await hand(a, b);
  await inspect(b, pick, 'close', 'low');
  const records = await allRecords(b);

  const cutShort = a.write((tx) => storeRecords(tx, records).then(() => Promise.reject(new Error('Disk full'))));
  await expect(cutShort).rejects.toThrow('Disk full');
  expect(await getLotDetail(a, lotId)).toMatchObject({ samplePercent: 40, cycles: [{ status: 'open' }] });
});
