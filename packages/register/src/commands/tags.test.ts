import type { Refusal } from '@hei/shared';
import { expect, test } from 'vitest';
import {
  deleteEquipment,
  getTaggingRound,
  identifyTag,
  linkTag,
  listAreasToTag,
  listSampleTags,
  listTagCandidates,
  undoLink,
  unlinkTag,
  updateEquipment,
  type Register,
} from '..';
import { selectCount } from '../database/sql';
import { commit } from '../store/commit';
import { edited } from '../store/edits';
import { requireRecord } from '../store/read-records';
import { addPlant, AGREED, openNodeDatabase, openTestRegister } from '../testing';

const UID = 'E00403501B3249E0';
const REVERSED = 'E049321B500304E0';
const OTHER = 'E00401007E113CAD';

async function plant(options = {}) {
  const register = await openTestRegister(options);
  const { items, areaId } = await addPlant(register, 3);
  return { register, areaId, items: items as [string, string, string] };
}

const problemsOf = (work: Promise<unknown>) =>
  work.then(
    () => [],
    (error: Refusal) => error.problems,
  );

async function holders(register: Register, ...readings: string[]) {
  const tags = await identifyTag(register, readings);
  return Object.fromEntries(tags.map((tag) => [tag.uid, tag.holders.map(({ equipment }) => equipment.tagNo)]));
}

test('a held tag is refused by name whatever was agreed, and is free once its holder is deleted', async () => {
  const { register, items } = await plant();
  await linkTag(register, items[0], UID);
  const problems = await problemsOf(linkTag(register, items[1], UID));
  expect(problems).toEqual([{ code: 'uid-taken', relatedId: items[0], message: expect.stringContaining('E00') }]);
  expect(await problemsOf(linkTag(register, items[1], UID, problems))).toEqual(problems);
  await deleteEquipment(register, items[0], AGREED);
  await linkTag(register, items[1], UID);
  expect(await holders(register, UID)).toEqual({ [UID]: ['E01'] });
});

test('moving a tag from removed equipment over another asks both questions, and is one change', async () => {
  const { register, items } = await plant({ keepsChangeLog: true });
  await updateEquipment(register, items[0], { rfidUid: UID, status: 'removed' }, AGREED);
  const askedBefore = await problemsOf(linkTag(register, items[1], UID));
  await linkTag(register, items[1], OTHER);

  const questions = await problemsOf(linkTag(register, items[1], UID, askedBefore));
  expect(questions.map(({ message }) => message)).toEqual([
    expect.stringMatching(/E00, which was removed/),
    expect.stringMatching(/E01 already has the tag E0 04 01 00/),
  ]);
  const changes = () => register.read(({ db }) => selectCount(db, 'change_log'));
  const before = await changes();
  const link = await linkTag(register, items[1], UID, questions);
  expect(await changes()).toBe(before + 1);
  expect(await holders(register, UID, OTHER)).toEqual({ [UID]: ['E01'] });

  await undoLink(register, link);
  await undoLink(register, link);
  expect(await holders(register, UID, OTHER)).toEqual({ [UID]: ['E00'], [OTHER]: ['E01'] });
});

test('an open byte order is settled by the register, and a duplicate shows both holders', async () => {
  const { register, items } = await plant();
  expect(await holders(register, REVERSED, UID)).toEqual({ [REVERSED]: [], [UID]: [] });
  await linkTag(register, items[0], UID);
  await register.write(async (tx) =>
    commit(tx, [[edited('equipment', await requireRecord(tx.db, 'equipment', items[2]), { rfidUid: UID })]]),
  );
  expect(await holders(register, REVERSED, UID)).toEqual({ [UID]: ['E00', 'E02'] });
  await unlinkTag(register, items[0], OTHER);
  await unlinkTag(register, items[2], UID);
  expect(await holders(register, UID)).toEqual({ [UID]: ['E00'] });
});

test('lists put untagged equipment first and leave out what was removed', async () => {
  const { register, areaId, items } = await plant();
  await linkTag(register, items[0], (await listSampleTags(register))[0]!.uid);
  await updateEquipment(register, items[1], { status: 'removed' }, AGREED);
  const found = async (search: string) =>
    (await listTagCandidates(register, search)).items.map(({ equipment }) => equipment.tagNo);
  expect([await found(''), await found('e00')]).toEqual([['E02', 'E00'], ['E00']]);
  expect(await listAreasToTag(register)).toEqual([
    { id: areaId, name: 'Tank farm', siteName: 'Terminal', untagged: 1 },
  ]);
  expect(await getTaggingRound(register, areaId, [])).toMatchObject({
    next: { equipment: { tagNo: 'E02' } },
    inService: 2,
  });
  expect(await getTaggingRound(register, areaId, [items[2]])).toMatchObject({ next: undefined, untagged: 1 });
  expect(await listSampleTags(register)).toEqual([
    { uid: 'E0040150AA000001', tagNo: 'E00' },
    { uid: 'E0040150AA000002' },
  ]);
});

test('no lookup reads the table, and only the holders of one tag are ever sorted', async () => {
  const database = openNodeDatabase();
  const statements: Parameters<typeof database.query>[] = [];
  const query: typeof database.query = (...args) => (statements.push(args), database.query(...args));
  const { register, areaId } = await plant({ database: { ...database, query } });
  statements.length = 0;
  await identifyTag(register, [UID]);
  await listTagCandidates(register, 'e0');
  await listAreasToTag(register);
  await getTaggingRound(register, areaId, []);

  for (const [sql, params] of statements.filter(([sql]) => sql.includes('FROM schedule'))) {
    const plan = (await database.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params))
      .map((row) => row.detail)
      .join();
    expect(plan, sql).toMatch(/schedule USING (COVERING )?INDEX/);
    if (!plan.includes('schedule_by_uid')) expect(plan, sql).not.toMatch(/TEMP B-TREE/);
  }
});
