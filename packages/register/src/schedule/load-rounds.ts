import {
  belongedToLot,
  byId,
  disputedFields,
  failuresOf,
  groupBy,
  valuesIn,
  type Failure,
  type Lot,
  type LotHistory,
  type Parts,
  type Round,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { docOfColumns, listedIn, selectDocs } from '../database/sql';
import { findRecords } from '../store/read-records';
import { openConflictsOver } from './disputes';

export type RoundsByLot = Map<string, Round[]>;

export interface CycleMember {
  equipmentId: string;
  lotId: string;
  parts: Parts;
}

export async function findCycleMembers(
  db: Database,
  by: 'equipmentId' | 'lotId',
  ids: Iterable<string>,
): Promise<CycleMember[]> {
  const wanted = [...new Set(ids)];
  if (wanted.length === 0) return [];
  const columns = docOfColumns(['equipmentId', 'lotId', 'parts']);
  return selectDocs(db, `SELECT ${columns} FROM ${listedIn('cycle_member', by)}`, [JSON.stringify(wanted)]);
}

/** Each lot's rounds from the cache, oldest first. A lot that has had no cycle is left out. */
export async function loadRounds(db: Database, lotIds: Iterable<string>): Promise<RoundsByLot> {
  const wanted = [...new Set(lotIds)];
  if (wanted.length === 0) return new Map();
  const rounds = await selectDocs<Round>(db, `SELECT doc FROM ${listedIn('lot_round', 'lotId')}`, [
    JSON.stringify(wanted),
  ]);
  return groupBy(
    rounds.sort((a, b) => a.number - b.number),
    (round) => round.lotId,
  );
}

export async function roundsOf(db: Database, lotId: string): Promise<Round[]> {
  return (await loadRounds(db, [lotId])).get(lotId) ?? [];
}

/**
 * The failures in other lots that still hold these items at 100%. One is settled for an item when a lot that has had
 * the item in a cycle was lowered knowing of it.
 */
export async function failuresBrought(db: Database, itemIds: Iterable<string>, lot?: Lot): Promise<Failure[]> {
  const members = await findCycleMembers(db, 'equipmentId', itemIds);
  const lotIds = members.map(({ lotId }) => lotId);
  const rounds = await loadRounds(
    db,
    lotIds.filter((id) => id !== lot?.id),
  );
  const failed = [...rounds.values()].flat().filter((round) => round.failureGroups.length > 0);
  if (failed.length === 0) return [];

  const lots = byId(await findRecords(db, 'lot', 'id', lotIds));
  const items = groupBy(members, ({ equipmentId }) => equipmentId).values();
  const brought = new Map<string, Failure>();
  // Items that have been through the same lots have had the same failures settled.
  for (const alike of groupBy(items, (rows) => rows.map(({ lotId }) => lotId).join()).values()) {
    const settled = new Set(alike[0].flatMap(({ lotId }) => lots.get(lotId)?.settledFailureIds ?? []));
    for (const id of lot?.settledFailureIds ?? []) settled.add(id);
    const rows = alike.flat();
    for (const round of failed) {
      if (!rows.some(({ lotId, parts }) => lotId === round.lotId && belongedToLot({ round, parts }))) continue;
      for (const failure of failuresOf(round)) if (!settled.has(failure.id)) brought.set(failure.id, failure);
    }
  }
  return [...brought.values()];
}

/** The rounds of these lots, and the holds that their present members have brought. */
export async function loadLotHistories(db: Database, lots: readonly Lot[]): Promise<LotHistory[]> {
  const ids = lots.map(({ id }) => id);
  const rounds = await loadRounds(db, ids);
  const sampledElsewhere = await selectDocs<[lotId: string, equipmentId: string]>(
    db,
    `SELECT json_array(schedule.lotId, id) AS doc
     FROM ${listedIn('schedule INDEXED BY schedule_from_other_lot', 'schedule.lotId')}
     CROSS JOIN cycle_member ON equipmentId = id AND cycle_member.lotId != schedule.lotId WHERE wasInOtherLot`,
    [JSON.stringify(ids)],
  );
  const newcomers = groupBy(sampledElsewhere, ([lotId]) => lotId);
  const conflicts = await openConflictsOver(db, 'lot', lots);
  const histories: LotHistory[] = [];
  for (const lot of lots) {
    const itemIds = (newcomers.get(lot.id) ?? []).map(([, id]) => id);
    const rivals = conflicts.get(lot.id)?.map((one) => ({ ...lot, ...valuesIn(one.loser, disputedFields(one, lot)) }));
    histories.push({ rivals, rounds: rounds.get(lot.id) ?? [], brought: await failuresBrought(db, itemIds, lot) });
  }
  return histories;
}

export async function loadLotHistory(db: Database, lot: Lot): Promise<LotHistory> {
  const [history] = (await loadLotHistories(db, [lot])) as [LotHistory];
  return history;
}
