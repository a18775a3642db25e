import { failedSampleBefore, gainsFromSample, readOutlook } from '@hei/shared';
import { openCycle } from '../commands/cycles';
import { selectDocs, selectIds } from '../database/sql';
import type { OnProgress } from '../import/import.types';
import { dueCondition } from '../queries/equipment-filter';
import { IS_INELIGIBLE, LISTED_LOTS } from '../queries/lot-list';
import type { Reader, Register } from '../register';
import { loadRounds } from '../schedule/load-rounds';

/** Of the lots with a member due and no open cycle. */
interface DueLots {
  /** The eligible ones where a sample would postpone a due member, or a failed sample calls for the full cycle. */
  ids: string[];
  /** Those that would gain nothing, since their due members need inspecting anyway. */
  withoutGain: string[];
}

export async function findDueLots({ db, today }: Reader): Promise<DueLots> {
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
  const ids = await selectIds(
    db,
    `SELECT lot.id FROM ${LISTED_LOTS} CROSS JOIN schedule ON schedule.lotId = lot.id AND dueOn NOTNULL
     GROUP BY lot.id HAVING NOT (${IS_INELIGIBLE})`,
    [JSON.stringify(wanted.map(([id]) => id))],
  );
  const isWanted = new Set(wanted);
  return { ids, withoutGain: withDueMembers.filter((lot) => !isWanted.has(lot)).map(([id]) => id) };
}

export async function countDueSamples(register: Register): Promise<{ due: number; withoutGain: number }> {
  const { ids, withoutGain } = await register.read(findDueLots);
  return { due: ids.length, withoutGain: withoutGain.length };
}

/** Opens a cycle in every lot whose sample is due, or in none. */
export function generateDueSamples(
  register: Register,
  onProgress?: OnProgress,
): Promise<{ lots: number; picks: number }> {
  return register.write(async (tx) => {
    const { ids } = await findDueLots(tx);
    let picks = 0;
    for (const [index, id] of ids.entries()) {
      picks += (await openCycle(tx, id)).length;
      onProgress?.((index + 1) / ids.length);
    }
    return { lots: ids.length, picks };
  });
}
