import { FULL_PERCENT, groupBy, prospectOf, readOutlook, type Prospect } from '@hei/shared';
import { selectDocs, selectIds } from '../database/sql';
import { inSteps } from '../import/steps';
import { readInBatches } from '../planning/read-in-batches';
import type { Reader, Register } from '../register';
import { failuresBrought, findCycleMembers } from '../schedule/load-rounds';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { allLeftWhileHeld } from './left-while-held';

const KINDS_AT_ONCE = 10;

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

export type Candidate = Pick<ScheduleRow, 'id' | 'tagKey'> & { prospect: Prospect };

/** Items that are alike in every field by which the suggestions are split. */
export interface Kind extends Pick<
  ScheduleRow,
  'siteId' | 'areaId' | 'zone' | 'environment' | 'protection' | 'type' | 'maker'
> {
  bar: LeftOutReason | null;
  items: Candidate[];
}

type StoredKind = Omit<Kind, 'items'> & { items: [id: string, tagKey: string, outlook: string][] };

/** The items in no lot that would bring a hold at 100% into their next. Such a hold is still on the lot it came from. */
async function findHeld({ db }: Reader): Promise<Set<string>> {
  const ids = await selectIds(
    db,
    `SELECT schedule.id FROM lot_state CROSS JOIN cycle_member ON cycle_member.lotId = lot_state.id
     CROSS JOIN schedule ON schedule.id = equipmentId WHERE samplePercent = ? AND lotKey IS NULL`,
    [FULL_PERCENT],
  );
  const histories = groupBy(await findCycleMembers(db, 'equipmentId', ids), ({ equipmentId }) => equipmentId);
  const held = new Set(await allLeftWhileHeld(db));
  for (const alike of groupBy(histories, ([, rows]) => rows.map(({ lotId, parts }) => lotId + parts).join()).values()) {
    const [[firstId]] = alike;
    if ((await failuresBrought(db, [firstId])).length > 0) for (const [id] of alike) held.add(id);
  }
  return held;
}

function readBatch({ db, today }: Reader, after: number, last: number, byMaker: boolean): Promise<StoredKind[]> {
  const maker = byMaker ? 'maker' : 'NULL';
  return selectDocs(
    db,
    `SELECT json_object('siteId', siteId, 'areaId', areaId, 'zone', zone, 'environment', environment,
       'protection', protection, 'type', type, 'maker', ${maker}, 'bar', bar,
       'items', json_group_array(json_array(id, tagKey, outlook))) AS doc
     FROM (
       SELECT *, CASE WHEN band = 'high' THEN 'high-band' WHEN lotBar NOTNULL THEN lotBar
         WHEN suitability = 'unsuitable' THEN suitability WHEN installsOn > ? THEN 'not-installed' END AS bar
       FROM schedule NOT INDEXED WHERE rowid > ? AND rowid <= ? AND dueOn NOTNULL AND lotKey IS NULL
     ) GROUP BY areaId, protection, type, ${maker}, bar`,
    [today, after, last],
  );
}

/** Every item in service and in no lot. Makers are told apart only on request, since they multiply the kinds. */
export async function readCandidates(register: Register, byMaker: boolean): Promise<Kind[]> {
  const { held, today } = await register.read(async (reader) => ({
    held: await findHeld(reader),
    today: reader.today,
  }));
  const prospects = new Map<string, Prospect>();
  function candidateOf([id, tagKey, outlook]: StoredKind['items'][number]): Candidate {
    let prospect = prospects.get(outlook);
    if (!prospect) prospects.set(outlook, (prospect = prospectOf(readOutlook(outlook), today)));
    return { id, tagKey, prospect };
  }

  const kinds: Kind[] = [];
  function sort(stored: StoredKind[]): void {
    for (const kind of stored) {
      const barOf = ({ id }: Candidate): Kind['bar'] => kind.bar ?? (held.has(id) ? 'held' : null);
      for (const [bar, items] of groupBy(kind.items.map(candidateOf), barOf)) kinds.push({ ...kind, bar, items });
    }
  }
  await readInBatches(
    register,
    (reader, after, last) => readBatch(reader, after, last, byMaker),
    async (batch) => {
      for await (const step of inSteps(batch, undefined, KINDS_AT_ONCE)) sort(step);
    },
  );
  return kinds;
}
