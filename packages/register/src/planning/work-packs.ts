import {
  dueSoonHorizon,
  MAX_PACK_ITEMS,
  parseOrRefuse,
  refuse,
  t,
  workPackInputSchema,
  type Day,
  type WorkPackInput,
} from '@hei/shared';
import { patched } from '../commands/patch';
import type { Database } from '../database/database.types';
import { JSON_LIST, listedIn, selectCount, selectIds } from '../database/sql';
import { findDueLots } from '../lots/due-samples';
import type { Register } from '../register';
import { commit } from '../store/commit';
import { created, deleted, edited, type Edit } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';

function refuseIfPast(finishBy: Day | undefined, today: Day): void {
  if (finishBy && finishBy < today) refuse('in-the-past', t('packs.past'), 'finishBy');
}

function refuseIfNothingCounts({ countsFrom, finishBy }: WorkPackInput): void {
  if (countsFrom && countsFrom > finishBy) refuse('counts-too-late', t('packs.countsTooLate'), 'countsFrom');
}

async function packableIds(db: Database, itemIds: readonly string[]): Promise<string[]> {
  const sql = `SELECT id FROM ${listedIn('schedule', 'id')} WHERE dueOn IS NOT NULL`;
  const ids = await selectIds(db, sql, [JSON.stringify([...new Set(itemIds)])]);
  if (ids.length === 0) refuse('empty-pack', t('packs.nothingInService'));
  if (ids.length > MAX_PACK_ITEMS) refuse('too-many', t('packs.tooMany', { max: MAX_PACK_ITEMS, count: ids.length }));
  return ids;
}

/** The items that a pack would take, and what an engineer should know of them first. */
export function previewWorkPack(
  register: Register,
  itemIds: readonly string[],
): Promise<{ ids: string[]; alreadyPacked: number; unsampled: number }> {
  return register.read(async (reader) => {
    const ids = await packableIds(reader.db, itemIds);
    const count = (test: string, ...params: string[]): Promise<number> =>
      selectCount(reader.db, `${listedIn('schedule', 'id')} WHERE ${test}`, [JSON.stringify(ids), ...params]);
    const { withoutGain } = await findDueLots(reader);
    return {
      ids,
      alreadyPacked: await count(`EXISTS (SELECT 1 FROM pack_item WHERE equipmentId = listed AND result = '')`),
      // An item that is due need not wait for a sample that would save nothing.
      unsampled: await count(
        `lotId IN (SELECT id FROM lot_state WHERE openPicks IS NULL) AND NOT (dueOn <= ? AND lotId IN ${JSON_LIST})`,
        dueSoonHorizon(reader.today),
        JSON.stringify(withoutGain),
      ),
    };
  });
}

/** Takes those of the items that are in service, and gives the pack's id. */
export function createWorkPack(register: Register, input: WorkPackInput, itemIds: readonly string[]): Promise<string> {
  return register.write(async (tx) => {
    const { db, today, orderAt } = tx;
    const fields = parseOrRefuse(workPackInputSchema, input);
    refuseIfPast(fields.finishBy, today);
    refuseIfNothingCounts(fields);
    const equipmentIds = await packableIds(db, itemIds);
    const pack = created('workPack', tx.newId(), {
      ...fields,
      countsFrom: fields.countsFrom ?? today,
      orderAt,
      equipmentIds,
    });
    await commit(tx, [[pack]]);
    return pack.id;
  });
}

export function updateWorkPack(register: Register, id: string, patch: Partial<WorkPackInput>): Promise<void> {
  return register.write(async (tx) => {
    const pack = await requireLive(tx.db, 'workPack', id);
    const { next, changed } = patched(workPackInputSchema, pack, {
      ...patch,
      countsFrom: patch.countsFrom ?? pack.countsFrom,
    });
    refuseIfPast(changed.finishBy, tx.today);
    refuseIfNothingCounts(next);
    await commit(tx, [[edited('workPack', pack, changed)]]);
  });
}

export function deleteWorkPack(register: Register, id: string): Promise<void> {
  return register.write(async (tx) => commit(tx, [[deleted('workPack', await requireLive(tx.db, 'workPack', id))]]));
}

/** Puts each item that is kept from a merge in the packs of its spare. */
export async function planPackMerge(db: Database, keptIds: Map<string, string>): Promise<Edit[]> {
  const sql = `SELECT packId AS id FROM ${listedIn('pack_item', 'equipmentId')}`;
  const packs = await findRecords(
    db,
    'workPack',
    'id',
    await selectIds(db, sql, [JSON.stringify([...keptIds.keys()])]),
  );
  return packs.map((pack) =>
    edited('workPack', pack, { equipmentIds: [...new Set(pack.equipmentIds.map((id) => keptIds.get(id) ?? id))] }),
  );
}
