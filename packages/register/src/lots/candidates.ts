import { groupBy } from '@hei/shared';
import { selectDocs, selectValue } from '../database/sql';
import type { Reader, Register } from '../register';
import { failuresBrought, findCycleMembers } from '../schedule/load-rounds';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { allLeftWhileHeld } from './left-while-held';

const ITEMS_AT_ONCE = 5000;

/** Why an item in service and in no lot is in no suggestion either. */
export const LEFT_OUT_REASONS = [
  'high-band',
  'movable',
  'unrated',
  'unsuitable',
  'not-installed',
  'held',
  'alone',
  'no-saving',
] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

export type Candidate = Pick<ScheduleRow, 'id' | 'tagKey' | 'outlook'>;

/** Items that no choice of split can part. */
export interface Kind extends Pick<
  ScheduleRow,
  'siteId' | 'areaId' | 'zone' | 'environment' | 'protection' | 'type' | 'maker'
> {
  bar: LeftOutReason | null;
  items: Candidate[];
}

/** Those of the items that would bring a hold at 100% into their next lot. */
async function heldAmong({ db }: Reader, ids: string[]): Promise<Set<string>> {
  const histories = groupBy(await findCycleMembers(db, 'equipmentId', ids), ({ equipmentId }) => equipmentId);
  const held = new Set<string>();
  for (const alike of groupBy(histories, ([, rows]) => rows.map(({ lotId, parts }) => lotId + parts).join()).values()) {
    const [[firstId]] = alike;
    if ((await failuresBrought(db, [firstId])).length > 0) for (const [id] of alike) held.add(id);
  }
  return held;
}

async function readBatch(reader: Reader, after: number, leftHeld: ReadonlySet<string>): Promise<Kind[]> {
  const kinds = await selectDocs<Kind & { wasInCycle: 0 | 1 }>(
    reader.db,
    `SELECT json_object('siteId', siteId, 'areaId', areaId, 'zone', zone, 'environment', environment,
       'protection', protection, 'type', type, 'maker', maker, 'bar', bar,
       'wasInCycle', max(EXISTS (SELECT 1 FROM cycle_member WHERE equipmentId = id)),
       'items', json_group_array(json_object('id', id, 'tagKey', tagKey, 'outlook', outlook))) AS doc
     FROM (
       SELECT *, CASE WHEN band = 'high' THEN 'high-band' WHEN lotBar NOTNULL THEN lotBar
         WHEN suitability = 'unsuitable' THEN suitability WHEN installsOn > ? THEN 'not-installed' END AS bar
       FROM schedule NOT INDEXED WHERE rowid > ? AND rowid <= ? AND dueOn NOTNULL AND lotKey IS NULL
     ) GROUP BY areaId, protection, type, maker, bar`,
    [reader.today, after, after + ITEMS_AT_ONCE],
  );
  const held = await heldAmong(
    reader,
    kinds.flatMap(({ bar, wasInCycle, items }) => (wasInCycle && !bar ? items.map(({ id }) => id) : [])),
  );
  if (held.size + leftHeld.size === 0) return kinds;
  return kinds.flatMap((kind) =>
    [...groupBy(kind.items, ({ id }) => held.has(id) || leftHeld.has(id))].map(([isHeld, items]): Kind => ({
      ...kind,
      items,
      bar: isHeld ? 'held' : kind.bar,
    })),
  );
}

/** Every item in service and in no lot. It reads in batches, so that a tap meanwhile does not wait for them all. */
export async function readCandidates(register: Register): Promise<Kind[]> {
  const lastRow = await register.read(({ db }) => selectValue<number>(db, 'SELECT max(rowid) FROM schedule'));
  const leftHeld = new Set(await register.read(({ db }) => allLeftWhileHeld(db)));
  const batches: Kind[][] = [];
  for (let after = 0; after < (lastRow ?? 0); after += ITEMS_AT_ONCE) {
    batches.push(await register.read((reader) => readBatch(reader, after, leftHeld)));
  }
  return batches.flat();
}
