import { byId, currentPercent, failureIds, openRound } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, replaceRows } from '../database/sql';
import { findRecords } from '../store/read-records';
import { loadRounds, type RoundsByLot } from './load-rounds';

/** Recomputes the lots' cached state. Gives those whose outcomes changed, since that reaches all of their members. */
export async function refreshLots(db: Database, lotIds: readonly string[], rounds: RoundsByLot): Promise<string[]> {
  await loadRounds(db, lotIds, rounds);
  const lots = byId(await findRecords(db, 'lot', 'id', lotIds));
  const before = byId(
    await db.query<{ id: string; outcomes: string }>(`SELECT id, outcomes FROM lot_state WHERE id IN ${JSON_LIST}`, [
      JSON.stringify(lotIds),
    ]),
  );

  const changed: string[] = [];
  const rows = lotIds.map((id) => {
    const lot = lots.get(id);
    const history = rounds.get(id) ?? [];
    const open = openRound(history);
    const failedAt = history.flatMap((round) => round.failures.map(({ inspection }) => inspection.performedAt));
    const outcomes = [history.map((round) => round.status), failureIds(history), failedAt].join(';');
    if (before.get(id)?.outcomes !== outcomes) changed.push(id);
    return [id, lot && currentPercent(lot, history), open?.picks.size, open?.done.size, outcomes];
  });
  await replaceRows(db, 'lot_state', ['id', 'samplePercent', 'openPicks', 'openPicksDone', 'outcomes'], rows);
  return changed;
}
