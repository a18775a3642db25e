import { compareText, nameKey, personKey, GRADES, type Grade, type WorkPack } from '@hei/shared';
import { AUTHOR_SETTING, readSetting } from '../database/settings';
import { selectDocs, selectIds } from '../database/sql';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Reader, Register } from '../register';

const RECENT_INSPECTIONS = 1000;

export interface PackSummary extends Omit<WorkPack, 'equipmentIds'> {
  /** `waiting`, `done`, `covered` and `outOfService` add up to its items. */
  waiting: number;
  done: number;
  covered: number;
  outOfService: number;
  /** Of those done. */
  failed: number;
  /** Of those waiting, how many could not be inspected at the last try. */
  missed: number;
  status: 'open' | 'late' | 'done';
}

const IS_WAITING = `result = '' AND dueOn IS NOT NULL`;
const HAS_WORK_LEFT = `EXISTS (SELECT 1 FROM pack_item CROSS JOIN schedule ON schedule.id = equipmentId
  WHERE packId = pack_state.id AND ${IS_WAITING})`;

/** `rest` follows `FROM pack_state`. */
async function readPacks({ db, today }: Reader, rest: string, params: (string | number)[]): Promise<PackSummary[]> {
  const rows = await db.query<{ head: string; counts: string }>(
    `SELECT head, (
       SELECT json_object('waiting', count(*) FILTER (WHERE ${IS_WAITING}),
         'done', count(*) FILTER (WHERE result IN ('pass', 'fail')),
         'covered', count(*) FILTER (WHERE result = 'covered'),
         'outOfService', count(*) FILTER (WHERE result = '' AND dueOn IS NULL),
         'failed', count(*) FILTER (WHERE result = 'fail'),
         'missed', count(*) FILTER (WHERE ${IS_WAITING} AND equipmentId IN (SELECT equipmentId FROM unsettled_visit)))
       FROM pack_item LEFT JOIN schedule ON schedule.id = iif(result = '', equipmentId, NULL) WHERE packId = pack.id
     ) AS counts FROM (SELECT id, head FROM pack_state ${rest}) pack`,
    params,
  );
  return rows.map(({ head, counts }) => {
    const pack = { ...JSON.parse(head), ...JSON.parse(counts) } as PackSummary;
    return { ...pack, status: pack.waiting === 0 ? 'done' : pack.finishBy < today ? 'late' : 'open' };
  });
}

/** Null once it is deleted. */
export function getWorkPack(register: Register, id: string): Promise<PackSummary | null> {
  return register.read(async (reader) => (await readPacks(reader, 'WHERE id = ?', [id]))[0] ?? null);
}

/** Open ones by their date, and finished ones latest first. */
export function listWorkPacks(register: Register, which: 'open' | 'done', offset = 0): Promise<Page<PackSummary>> {
  const [test, direction] = which === 'open' ? [HAS_WORK_LEFT, 'ASC'] : [`NOT ${HAS_WORK_LEFT}`, 'DESC'];
  const rest = `WHERE ${test} ORDER BY head->>'finishBy' ${direction}, id LIMIT ? OFFSET ?`;
  return register.read(async (reader) => pageOf(await readPacks(reader, rest, [PAGE_SIZE + 1, offset]), offset));
}

/** The unfinished packs of whoever is using the device, by their date. */
export function listMyWork(register: Register): Promise<PackSummary[]> {
  return register.read(async (reader) => {
    const names = await selectIds(reader.db, `SELECT head->>'inspector' AS id FROM pack_state`);
    if (names.length === 0) return [];
    const me = personKey((await readSetting<string>(reader.db, AUTHOR_SETTING)) ?? '');
    const rest = `WHERE head->>'inspector' IN (SELECT value FROM json_each(?)) AND ${HAS_WORK_LEFT}`;
    const packs = await readPacks(reader, rest, [JSON.stringify(names.filter((name) => personKey(name) === me))]);
    return packs.sort((a, b) => compareText(a.finishBy, b.finishBy) || compareText(a.id, b.id));
  });
}

/** Of the packs that have begun and still wait for this item, the one that asks for the deepest grade. */
export async function findPackGrade(
  { db, today }: Reader,
  equipmentId: string,
): Promise<{ name: string; grade: Grade } | undefined> {
  const packs = await db.query<{ name: string; grade: Grade }>(
    `SELECT head->>'name' AS name, head->>'grade' AS grade FROM pack_item CROSS JOIN pack_state ON id = packId
     WHERE equipmentId = ? AND result = '' AND grade IS NOT NULL AND head->>'countsFrom' <= ?`,
    [equipmentId, today],
  );
  return packs.sort((a, b) => GRADES.indexOf(b.grade) - GRADES.indexOf(a.grade))[0];
}

/** Names to give a pack to: this device's, and those on earlier packs and on recent inspections made in the app. */
export function listInspectorNames(register: Register): Promise<string[]> {
  return register.read(async ({ db }) => {
    const names = await selectDocs<string>(
      db,
      `SELECT head->'inspector' AS doc FROM pack_state UNION SELECT doc->'inspector'
       FROM (SELECT doc FROM inspection ORDER BY performedOn DESC LIMIT ?) WHERE doc->'past' IS NULL`,
      [RECENT_INSPECTIONS],
    );
    names.push((await readSetting<string>(db, AUTHOR_SETTING)) ?? '');
    const distinct = new Map(names.filter(Boolean).map((name) => [nameKey(name), name]));
    return [...distinct].sort(([a], [b]) => compareText(a, b)).map(([, name]) => name);
  });
}
