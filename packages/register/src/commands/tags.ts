import { formatUid, parseOrRefuse, refuseIfAny, t, uidSchema, type Equipment, type Problem } from '@hei/shared';
import { holderRows } from '../queries/tags';
import type { Register } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { commit } from '../store/commit';
import { edited } from '../store/edits';
import { requireLive } from '../store/read-records';
import { planEquipmentUpdate } from './equipment';

/** The code of a refusal that is a question: ask, then link again with its problems as `agreed`. */
export const LINK_QUESTION = 'link-question';

function linkQuestions({ tagNo, rfidUid }: Equipment, removedHolders: readonly ScheduleRow[]): Problem[] {
  const messages: string[] = removedHolders.map((holder) => t('scan.link.movesTag', { from: holder.tagNo, to: tagNo }));
  if (rfidUid) messages.push(t('scan.link.replacesTag', { tagNo, uid: formatUid(rfidUid) }));
  return messages.map((message) => ({ code: LINK_QUESTION, message }));
}

/**
 * Refused while equipment in service holds the tag. Replacing the item's own tag, or taking this one from removed
 * equipment, must be agreed first; an agreement lapses if a sync changes what was asked.
 */
export function linkTag(
  register: Register,
  equipmentId: string,
  uid: string,
  agreed: readonly Problem[] = [],
): Promise<void> {
  return register.write(async (tx) => {
    const rfidUid = parseOrRefuse(uidSchema, uid);
    const equipment = await requireLive(tx.db, 'equipment', equipmentId);
    if (equipment.rfidUid === rfidUid) return;

    const holders = await holderRows(tx.db, rfidUid);
    refuseIfAny(
      holders
        .filter(({ dueOn }) => dueOn !== null)
        .map(({ id, tagNo }) => ({ code: 'uid-taken', relatedId: id, message: t('refusals.uidTaken', { tagNo }) })),
    );
    const questions = linkQuestions(equipment, holders);
    if (!questions.every(({ message }) => agreed.some((answer) => answer.message === message))) refuseIfAny(questions);

    const edits = [edited('equipment', equipment, { rfidUid })];
    for (const { id } of holders) edits.push(...(await planEquipmentUpdate(tx, id, { rfidUid: undefined })));
    await commit(tx, [edits]);
  });
}

/** Takes off this tag and no other, so that a late Undo cannot remove one that a sync has brought since. */
export function unlinkTag(register: Register, equipmentId: string, uid: string): Promise<void> {
  return register.write(async (tx) => {
    const { rfidUid } = await requireLive(tx.db, 'equipment', equipmentId);
    if (rfidUid === uid) await commit(tx, [await planEquipmentUpdate(tx, equipmentId, { rfidUid: undefined })]);
  });
}
