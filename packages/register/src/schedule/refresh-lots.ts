import { chunks, currentPercent, openRound, type LotHistory } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, replaceRows } from '../database/sql';
import { findRecords } from '../store/read-records';
import { loadLotHistories } from './load-rounds';

const LOTS_AT_ONCE = 500;

/** Recomputes what lists show of these lots. It reads their members' schedules, so it goes last. */
export async function refreshLots(db: Database, lotIds: Iterable<string>): Promise<void> {
  for (const ids of chunks([...new Set(lotIds)], LOTS_AT_ONCE)) {
    const lots = await findRecords(db, 'lot', 'id', ids);
    const histories = await loadLotHistories(db, lots);
    const rows = lots.map((lot, index) => {
      const history = histories[index] as LotHistory;
      const open = openRound(history.rounds);
      return [lot.id, currentPercent(lot, history), open?.picks, open?.picksDone];
    });
    if (lots.length < ids.length)
      await db.query(`DELETE FROM lot_state WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
    await replaceRows(db, 'lot_state', ['id', 'samplePercent', 'openPicks', 'openPicksDone'], rows);
  }
}
