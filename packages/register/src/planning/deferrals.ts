import {
  addMonths,
  deferralInputSchema,
  formatDay,
  newestDeferralFirst,
  parseOrRefuse,
  refuse,
  t,
  type Deferral,
  type DeferralInput,
} from '@hei/shared';
import { listedIn, selectDocs } from '../database/sql';
import type { Reader, Register } from '../register';
import { scheduleRows } from '../schedule/lot-members';
import { dueOfRow } from '../schedule/schedule-rows';
import { commit } from '../store/commit';
import { created, edited } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';

/** The longest interval. It also catches a mistyped year. */
const MAX_DEFERRAL_MONTHS = 36;
const MAX_DEFERRED_AT_ONCE = 5000;

/** Records one deferral for each item. It takes the place of any earlier one. */
export function deferInspections(
  register: Register,
  equipmentIds: readonly string[],
  input: DeferralInput,
): Promise<void> {
  return register.write(async (tx) => {
    const { today, orderAt } = tx;
    const fields = parseOrRefuse(deferralInputSchema, input);
    if (fields.until < today) refuse('in-the-past', t('packs.past'), 'until');
    if (fields.until > addMonths(today, MAX_DEFERRAL_MONTHS))
      refuse('too-far', t('deferrals.tooFar', { months: MAX_DEFERRAL_MONTHS }), 'until');
    if (equipmentIds.length > MAX_DEFERRED_AT_ONCE)
      refuse('too-many', t('deferrals.tooMany', { max: MAX_DEFERRED_AT_ONCE }));

    const rows = await scheduleRows(tx, equipmentIds);
    if (rows.length < new Set(equipmentIds).size) refuse('gone', t('refusals.gone'));
    const items = rows.map((row) => {
      const { id, tagNo } = row;
      return { id, tagNo, ...(dueOfRow(row, today) ?? refuse('removed', t('deferrals.notInService', { tagNo }))) };
    });
    const notDue = items.filter(({ nextDueAt }) => nextDueAt >= fields.until);
    if (notDue[0]) {
      const { tagNo, nextDueAt } = notDue[0];
      refuse('not-due', t('deferrals.notDue', { count: notDue.length, tagNo, day: formatDay(nextDueAt) }), 'until');
    }
    const actions = items.map(({ id, nextDueAt, nextGrade }) => {
      const waiting = { equipmentId: id, dueOn: nextDueAt, dueGrade: nextGrade };
      return [created('deferral', tx.newId(), { ...fields, ...waiting, deferredOn: today, orderAt })];
    });
    await commit(tx, actions);
  });
}

export function endDeferral(register: Register, id: string): Promise<void> {
  return register.write(async (tx) => {
    const deferral = await requireLive(tx.db, 'deferral', id);
    await commit(tx, [[edited('deferral', deferral, { endedOn: deferral.endedOn ?? tx.today })]]);
  });
}

/** By item id, the deferrals that apply today. */
export async function currentDeferrals({ db, today }: Reader, ids: readonly string[]): Promise<Map<string, Deferral>> {
  const deferrals = await selectDocs<Deferral>(
    db,
    `SELECT doc FROM ${listedIn('deferred_item', 'deferred_item.equipmentId')}
     CROSS JOIN deferral ON deferral.id = deferralId CROSS JOIN schedule ON schedule.id = listed
     WHERE until >= ? AND schedule.dueOn IS NOT NULL`,
    [JSON.stringify([...new Set(ids)]), today],
  );
  return new Map(deferrals.map((deferral) => [deferral.equipmentId, deferral]));
}

/** The one that applies today, and the others, newest first. */
export function getDeferrals(
  register: Register,
  equipmentId: string,
): Promise<{ current: Deferral | undefined; earlier: Deferral[] }> {
  return register.read(async (reader) => {
    const all = await findRecords(reader.db, 'deferral', 'equipmentId', [equipmentId]);
    const current = all.length > 0 ? (await currentDeferrals(reader, [equipmentId])).get(equipmentId) : undefined;
    return { current, earlier: all.filter(({ id }) => id !== current?.id).sort(newestDeferralFirst) };
  });
}
