import { byId, FULL_PERCENT, orderOf, unsettledFailures, type Order, type Revision } from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectDocs, selectIds } from '../database/sql';
import { loadRounds } from '../schedule/load-rounds';
import { findRecords } from '../store/read-records';

type Change = Revision['changes'][number] & { order: Order };

/** The latest edit of one field, for each of these records that has had one. */
async function lastChanges(db: Database, ids: readonly string[], field: string): Promise<Map<string, Change>> {
  const changes = new Map<string, Change>();
  if (ids.length === 0) return changes;
  const sql = `SELECT doc FROM ${listedIn('revision', 'entityId')} WHERE instr(doc, ?)`;
  const edits = await selectDocs<Revision>(db, sql, [JSON.stringify(ids), JSON.stringify(field)]);
  for (const edit of edits.sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt))) {
    const change = edit.changes.find((one) => one.field === field);
    const order = orderOf(edit.orderAt ?? edit.updatedAt, edit.receivedAt);
    if (change) changes.set(edit.entityId, { ...change, order });
  }
  return changes;
}

/**
 * Of these items in no lot, those whose last lot was held at 100% when they left it, and has not been lowered since.
 * They need not have been in the cycle that failed. Going back to that same lot brings it nothing new.
 */
export async function leftWhileHeld(db: Database, itemIds: readonly string[], nextLotId?: string): Promise<string[]> {
  const moves = [...(await lastChanges(db, itemIds, 'lotId'))].filter(
    ([, { from, to }]) => from && !to && from !== nextLotId,
  );
  const lotIds = [...new Set(moves.map(([, { from }]) => from as string))];
  if (lotIds.length === 0) return [];
  const lots = byId(await findRecords(db, 'lot', 'id', lotIds));
  const rounds = await loadRounds(db, lotIds);
  const inherited = await lastChanges(db, lotIds, 'inheritedHold');
  return moves.flatMap(([id, { from, order: leftAt }]) => {
    const lot = lots.get(from as string);
    if (!lot) return [];
    const failures = unsettledFailures(lot, { rounds: rounds.get(lot.id) ?? [], brought: [] });
    const heldSince = failures.map(({ order }) => order);
    // With no such edit, the lot was made with its hold.
    if (lot.inheritedHold) heldSince.push(inherited.get(lot.id)?.order ?? '');
    return heldSince.some((order) => order < leftAt) ? id : [];
  });
}

/** `leftWhileHeld` for the whole register. */
export async function allLeftWhileHeld(db: Database): Promise<string[]> {
  const sql = `SELECT DISTINCT equipmentId AS id FROM lot_state CROSS JOIN former_member ON lotId = lot_state.id
    WHERE samplePercent = ?`;
  return leftWhileHeld(db, await selectIds(db, sql, [FULL_PERCENT]));
}
