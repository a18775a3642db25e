import { expect, test } from 'vitest';
import { deleteEquipment, updateEquipment } from '../commands/equipment';
import { actOnFault, raiseFault } from '../commands/faults';
import { addFoundEquipment, correctNameplate } from '../commands/field-changes';
import { recordNoAccess } from '../commands/no-access';
import { getPerson, setPerson } from '../commands/person';
import { replaceUnit } from '../commands/replace-unit';
import { linkTag } from '../commands/tags';
import { listEdits } from '../queries/edit-history';
import { addPlant, AGREED, allRecords, backupOf, createMemoryBackend, inspect, openTestDevice } from '../testing';
import { restoreInto, syncInTurn } from '../testing';
import { countUnsent } from './counts';
import { approveChanges } from './others-work';
import { discardChange, retryChange } from './settle-changes';
import { listRejectedChanges } from './unsent-changes';

const [ENGINEER, SECOND_ENGINEER, INSPECTOR, VIEWER] = [
  { id: 'engineer', name: 'Plant engineer', role: 'Engineer' },
  { id: 'second', name: 'Second engineer', role: 'Engineer' },
  { id: 'inspector', name: 'Field inspector', role: 'Inspector' },
  { id: 'viewer', name: 'Auditor', role: 'Viewer' },
];
const UID = 'E004010000000001';

/** An engineer's desk and a shared phone, both synced, with one item scored 3 × 4. */
async function setUp(firstUser) {
  let time = Date.parse('2027-01-06T12:00:00Z');
  const clock = () => time++;
  const backend = createMemoryBackend(clock);
  async function open(person) {
    const connection = {};
    const device = await openTestDevice(connection, person.name, clock);
    device.signIn = (next) => (Object.assign(connection, backend.as(next)), setPerson(device, next));
    await device.signIn(person);
    await syncInTurn(device);
    return device;
  }
  const desk = await open(ENGINEER);
  const [item] = (await addPlant(desk, 1)).items;
  await syncInTurn(desk);
  const held = async (entity) =>
    (await backend.pull({})).records.filter((record) => record.entity === entity).map(({ payload }) => payload);
  return { backend, desk, item, open, held, phone: await open(firstUser) };
}

const reasons = async (device) => (await listRejectedChanges(device)).items.map(({ reason }) => reason);
const expectAllSent = async (device) => expect(await countUnsent(device)).toMatchObject({ pending: 0, rejected: 0 });

/** The second engineer lowers a risk and links a tag, and is made an Inspector before the phone next syncs. */
async function demoted() {
  const plant = await setUp(SECOND_ENGINEER);
  const { backend, phone, item } = plant;
  await updateEquipment(phone, item, { likelihood: 1 }, AGREED);
  await linkTag(phone, item, UID);
  backend.as({ ...SECOND_ENGINEER, role: 'Inspector' });
  await syncInTurn(phone);
  return plant;
}

test('a command refuses what the role may not do, says who can, and changes nothing', async () => {
  const { phone, item } = await setUp(INSPECTOR);
  await expect(updateEquipment(phone, item, { likelihood: 1 })).rejects.toThrow(
    'Only an Engineer or an Admin can set risk scores. Your role is Inspector.',
  );
  await phone.signIn(VIEWER);
  const device = { register: phone, photos: phone.photos };
  await expect(restoreInto(device, (await backupOf(device)).bytes)).rejects.toThrow(/can restore a backup/);
  await expect(inspect(phone, item, 'close')).rejects.toThrow(/Only an Inspector, an Engineer or an Admin/);
  await expectAllSent(phone);
});

test('the backend takes all that the commands let an Inspector do', async () => {
  const { phone, desk, item, held } = await setUp(INSPECTOR);
  const [{ areaId, tagNo }] = await held('equipment');
  await deleteEquipment(desk, item, AGREED);
  await syncInTurn(desk, phone);
  for (const tag of [tagNo, 'Unlisted']) {
    await addFoundEquipment(phone, { areaId, tagNo: tag, description: '', protection: ['d'], epl: 'Gc' }, AGREED);
  }
  await correctNameplate(phone, item, { epl: 'Gb' }, AGREED);
  await recordNoAccess(phone, { equipmentId: item, reason: 'no-access' });
  const fault = await raiseFault(phone, { equipmentId: item, defect: 'Cracked', severity: 'high' });
  await actOnFault(phone, fault, { does: 'close', note: 'New cover', recheck: 'pass' });
  await inspect(phone, item, 'close', 'high');
  await linkTag(phone, item, UID);
  await expect(replaceUnit(phone, item, { protection: ['d'], epl: 'Gb' }, AGREED)).rejects.toThrow(/nameplate/);
  await replaceUnit(phone, item, { serial: 'New', protection: ['e'], epl: 'Gb' }, AGREED);
  await syncInTurn(phone);
  await expectAllSent(phone);
});

test('on a shared phone, work goes with the next person if their role allows, and otherwise waits for its maker', async () => {
  const { phone, item, held } = await setUp(ENGINEER);
  const id = await inspect(phone, item, 'close');
  await updateEquipment(phone, item, { likelihood: 1 }, AGREED);
  await phone.signIn(VIEWER);
  await syncInTurn(phone);
  expect(await reasons(phone)).toHaveLength(2);
  await expect(discardChange(phone, (await listRejectedChanges(phone)).items[0].id)).rejects.toThrow(
    /Only an Engineer/,
  );

  await phone.signIn(INSPECTOR);
  await syncInTurn(phone);
  expect(await held('inspection')).toContainEqual(
    expect.objectContaining({ id, inspector: ENGINEER.name, sentBy: INSPECTOR.name }),
  );
  expect(await held('equipment')).toMatchObject([{ likelihood: 3 }]);

  await phone.signIn(ENGINEER);
  await syncInTurn(phone);
  expect(await held('equipment')).toMatchObject([{ likelihood: 1 }]);
  await expectAllSent(phone);
});

test('rejected work does not slip through with an engineer’s sign-in or edit, only with their approval', async () => {
  const { phone, desk, item, held } = await demoted();
  expect(await getPerson(phone)).toMatchObject({ role: 'Inspector' });
  await phone.signIn(ENGINEER);
  await updateEquipment(phone, item, { description: 'Pump motor' });
  await syncInTurn(phone);
  expect(await reasons(phone)).toEqual(
    Array(3).fill(expect.stringContaining('Second engineer, whose role is Inspector')),
  );
  expect(await held('equipment')).toMatchObject([{ likelihood: 3 }]);

  await approveChanges(phone);
  await syncInTurn(phone, desk);
  expect(await held('equipment')).toMatchObject([{ likelihood: 1, rfidUid: UID, description: 'Pump motor' }]);
  const both = 'Second engineer (sent by Plant engineer)';
  expect((await listEdits(desk, item)).map(({ by }) => by)).toEqual([ENGINEER.name, both, both]);
  expect(await allRecords(phone)).toEqual(await allRecords(desk));
});

test('discarding a rejected edit frees the allowed one that was made on top of it', async () => {
  const { phone, desk, held } = await demoted();
  await discardChange(phone, (await listRejectedChanges(phone)).items[0].id);
  await retryChange(phone, (await listRejectedChanges(phone)).items[0].id);
  await syncInTurn(phone, desk);
  expect(await held('equipment')).toMatchObject([{ likelihood: 3, rfidUid: UID }]);
  expect(await allRecords(phone)).toEqual(await allRecords(desk));
});

test('an engineer’s edit on top of an Inspector’s allowed one is not held to the Inspector’s role', async () => {
  const { phone, item } = await setUp(INSPECTOR);
  await linkTag(phone, item, UID);
  await phone.signIn(ENGINEER);
  await updateEquipment(phone, item, { likelihood: 1 }, AGREED);
  await syncInTurn(phone);
  await expectAllSent(phone);
});

test('after a server restore, an Inspector’s phone heals what it may, and the rest clears once an engineer has synced', async () => {
  const { backend, desk, phone, item, held } = await setUp(INSPECTOR);
  const restore = backend.backUp();
  await updateEquipment(desk, item, { likelihood: 1 }, AGREED);
  const id = await inspect(desk, item, 'close');
  await syncInTurn(desk, phone);
  restore();

  await syncInTurn(phone);
  expect(await held('inspection')).toContainEqual(expect.objectContaining({ id, sentBy: INSPECTOR.name }));
  expect(await held('equipment')).toMatchObject([{ likelihood: 3 }]);

  await syncInTurn(desk, phone, phone);
  expect(await held('equipment')).toMatchObject([{ likelihood: 1 }]);
  await expectAllSent(phone);
  expect(await allRecords(phone)).toEqual(await allRecords(desk));
});

test('what an Inspector restores from a backup beyond their role waits for an engineer’s approval', async () => {
  const { desk, phone, item, held } = await setUp(INSPECTOR);
  await updateEquipment(desk, item, { likelihood: 1 }, AGREED);
  await restoreInto(
    { register: phone, photos: phone.photos },
    (await backupOf({ register: desk, photos: desk.photos })).bytes,
  );
  await phone.signIn(SECOND_ENGINEER);
  await syncInTurn(phone);
  expect(await held('equipment')).toMatchObject([{ likelihood: 3 }]);

  await approveChanges(phone);
  await syncInTurn(phone);
  expect(await held('equipment')).toMatchObject([
    { likelihood: 1, updatedBy: ENGINEER.name, editSentBy: SECOND_ENGINEER.name },
  ]);
  await expectAllSent(phone);
});
