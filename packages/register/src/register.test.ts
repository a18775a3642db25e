import { describe, expect, it } from 'vitest';
import { getHomeCounts, listEquipment } from '.';
import { selectValue } from './database/sql';
import { addPlant, allRecords, inspect, openNodeDatabase, openTestRegister } from './testing';

it('changes nothing when a write fails at any statement', async () => {
  const real = openNodeDatabase();
  let statementsLeft = Infinity;
  const query = (sql, params) =>
    statementsLeft-- === 0 ? Promise.reject(new Error('disk full')) : real.query(sql, params);
  const register = await openTestRegister({ database: { ...real, query }, keepsChangeLog: true });
  const { items } = await addPlant(register, 1);
  const state = async () => [
    await allRecords(register),
    await getHomeCounts(register),
    await real.query('SELECT * FROM change_log'),
  ];
  const before = await state();

  let failAt = 0;
  for (; ; failAt++) {
    statementsLeft = failAt;
    const outcome = await inspect(register, items[0], 'close', 'high').catch((error) => error);
    statementsLeft = Infinity;
    if (!(outcome instanceof Error)) break;
    expect(outcome.message).toBe('disk full');
    expect(await state()).toEqual(before);
  }
  expect(failAt).toBeGreaterThan(20);
  expect((await getHomeCounts(register)).highFaults).toBe(1);
});

it('commits the parts of a sync every few seconds and before any write, whose refusal leaves them be', async () => {
  const database = openNodeDatabase();
  let time = 0;
  const register = await openTestRegister({ database, clock: () => time });
  const commits = [];
  register.subscribe((kind) => commits.push(kind));
  const part = (name) => register.writeSyncPage(({ db }) => db.query(`INSERT INTO draft VALUES (?, '', '')`, [name]));
  const held = () => register.read(({ db }) => selectValue(db, 'SELECT group_concat(equipmentId) FROM draft'));

  await part('a');
  expect([await held(), commits]).toEqual(['a', []]);
  time += 5000;
  await part('b');
  expect(commits).toEqual(['sync']);

  await part('c');
  await expect(register.write(() => Promise.reject(new Error('refused')))).rejects.toThrow('refused');
  await part('d');
  await expect(part('d')).rejects.toThrow('UNIQUE');
  expect(await held()).toBe('a,b,c');

  await part('e');
  await register.commitSyncPages();
  await expect(database.exec('ROLLBACK')).rejects.toThrow('no transaction is active');
  expect(await held()).toBe('a,b,c,e');
});

it('lets only screens read during a long write, and tells them when it is undone', async () => {
  const register = await openTestRegister();
  const told = [];
  register.subscribe((kind) => told.push(kind));
  const count = ({ db }) => selectValue(db, 'SELECT count(*) FROM draft');
  const add = ({ db }, name) => db.query(`INSERT INTO draft VALUES (?, '', '')`, [name]);
  let reads;

  const job = register.writeLong(async (tx) => {
    await add(tx, 'a');
    await add(tx, 'b');
    const toSend = register.read(count);
    const saving = register.write((later) => add(later, 'answer'), 'draft');
    reads = [register.forScreens().read(count), toSend, register.forScreens().readSaved(count), saving];
    await add(tx, 'c');
    throw new Error('refused');
  });
  await expect(job).rejects.toThrow('refused');
  const [onScreen, toSend, inForm] = await Promise.all(reads);
  expect({ onScreen, toSend, inForm }).toEqual({ onScreen: 2, toSend: 0, inForm: 1 });
  expect(told).toEqual(['sync', 'draft']);
});

describe('when the disk fills during a long job', () => {
  const add = ({ db }, name) => db.query(`INSERT INTO draft VALUES (?, '', '')`, [name]);
  const held = ({ db }) => selectValue(db, 'SELECT group_concat(equipmentId) FROM draft');
  /** As SQLite does when a read has to write changed pages out of its cache, and cannot. */
  const readOnFullDisk = ({ db }) => db.exec('ROLLBACK').then(() => Promise.reject(new Error('disk full')));

  it.each([
    ['keeps none of it if a screen’s read undid its first part', readOnFullDisk, 'disk full', null],
    ['keeps all of it if a screen’s read only failed', ({ db }) => db.query('SELECT nonsense'), 'done', 'a,b'],
  ])('%s', async (_, read, outcome, kept) => {
    const register = await openTestRegister();
    const job = register.writeLong(async (tx) => {
      await add(tx, 'a');
      await Promise.all([expect(register.forScreens().read(read)).rejects.toThrow(), add(tx, 'b')]);
      return 'done';
    });
    expect([await job.catch(({ message }) => message), await register.read(held)]).toEqual([outcome, kept]);
  });

  it.each([
    ['a read', (register) => register.forScreens().read(readOnFullDisk)],
    ['the commit before a save', (register) => register.write((tx) => add(tx, 'answer'))],
  ])('tells the sync and the screens that %s undid its pages', async (_, interrupt) => {
    const real = openNodeDatabase();
    let isFull = false;
    const exec = (sql) => (isFull && sql === 'COMMIT' ? Promise.reject(new Error('disk full')) : real.exec(sql));
    const register = await openTestRegister({ database: { ...real, exec } });
    const told = [];
    register.subscribe((kind) => told.push(kind));
    await register.writeSyncPage((tx) => add(tx, 'a'));
    expect(await register.forScreens().read(held)).toBe('a');

    isFull = true;
    await expect(interrupt(register)).rejects.toThrow('disk full');
    isFull = false;
    await expect(register.writeSyncPage((tx) => add(tx, 'b'))).rejects.toThrow('disk full');
    expect([await register.read(held), told]).toEqual([null, ['sync']]);

    await register.writeSyncPage((tx) => add(tx, 'c'));
    await register.commitSyncPages();
    expect(await register.read(held)).toBe('c');
  });
});

it('leaves a database from a newer release untouched', async () => {
  const database = openNodeDatabase();
  await database.exec('PRAGMA user_version = 99');
  await expect(openTestRegister({ database })).rejects.toMatchObject({ problems: [{ code: 'newer-database' }] });
  expect(await database.query('SELECT * FROM sqlite_schema')).toEqual([]);
});

it('finishes queued work on closing, and refuses more', async () => {
  const register = await openTestRegister();
  const queued = getHomeCounts(register);
  await register.close();
  expect((await queued).equipment).toBe(0);
  await expect(getHomeCounts(register)).rejects.toMatchObject({ problems: [{ code: 'closed' }] });
});

it('pages a list without gaps or repeats', async () => {
  const register = await openTestRegister();
  const { items } = await addPlant(register, 100);
  const first = await listEquipment(register, { due: 'due-soon' });
  const second = await listEquipment(register, { due: 'due-soon' }, first.nextOffset);
  expect([...first.items, ...second.items].map((item) => item.equipment.id)).toEqual(items);
  expect(second.nextOffset).toBeNull();
});
