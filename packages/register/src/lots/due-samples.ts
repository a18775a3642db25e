import { failedSampleBefore, gainsFromSample, readOutlook } from '@hei/shared';
import { openCycle } from '../commands/cycles';
import { listedIn, selectDocs, selectIds } from '../database/sql';
import type { OnProgress } from '../import/import.types';
import { dueCondition } from '../queries/equipment-filter';
import { IS_INELIGIBLE } from '../queries/lot-list';
import type { Reader, Register } from '../register';
import { loadRounds } from '../schedule/load-rounds';

/**
 * The eligible lots with no open cycle where a sample would postpone a member that is due, or a failed sample calls
 * for the full cycle. Sampling any other would only add inspections.
 */
async function dueLotIds({ db, today }: Reader): Promise<string[]> {
  const [overdue, soon] = [dueCondition('overdue', today), dueCondition('due-soon', today)];
  const withDueMembers = await selectDocs<[lotId: string, outlooks: string[]]>(
    db,
    `SELECT json_array(lotId, json_group_array(DISTINCT outlook)) AS doc FROM schedule
     WHERE (${overdue.sql} OR ${soon.sql})
       AND +lotId IN (SELECT id FROM lot_state JOIN lot USING (id) WHERE openPicks IS NULL AND NOT doc->>'deleted')
     GROUP BY +lotId`,
    [...overdue.params, ...soon.params],
  );
  const rounds = await loadRounds(db, new Map(withDueMembers).keys());
  const wanted = withDueMembers.filter(
    ([id, outlooks]) =>
      failedSampleBefore(rounds.get(id) ?? []) || outlooks.some((text) => gainsFromSample(readOutlook(text), today)),
  );
  return selectIds(
    db,
    `SELECT lot.id FROM ${listedIn('lot', 'lot.id')} CROSS JOIN schedule ON schedule.lotId = lot.id AND dueOn NOTNULL
     GROUP BY lot.id HAVING NOT (${IS_INELIGIBLE})`,
    [JSON.stringify(wanted.map(([id]) => id))],
  );
}

export async function countDueSamples(register: Register): Promise<number> {
  return (await register.read(dueLotIds)).length;
}

/** Opens a cycle in every lot whose sample is due, or in none. */
export function generateDueSamples(
  register: Register,
  onProgress?: OnProgress,
): Promise<{ lots: number; picks: number }> {
  return register.write(async (tx) => {
    const ids = await dueLotIds(tx);
    let picks = 0;
    for (const [index, id] of ids.entries()) {
      picks += (await openCycle(tx, id)).length;
      onProgress?.((index + 1) / ids.length);
    }
    return { lots: ids.length, picks };
  });
}
