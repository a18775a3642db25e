import { formatUid, parseOrRefuse, refuseIfAny, t, uidSchema, type Equipment, type Problem } from '@hei/shared';
import { holderRows } from '../queries/tags';
import type { Register } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { commit } from '../store/commit';
import { edited } from '../store/edits';
import { findRecord, requireLive, requireRecord } from '../store/read-records';
import { planEquipmentUpdate } from './equipment';

/** A refusal that is a question: ask, then link again with these as `agreed`. */
interface LinkQuestion extends Problem {
  code: 'moves-tag' | 'replaces-tag';
}

export function isLinkQuestion(problem: Problem): problem is LinkQuestion {
  return problem.code === 'moves-tag' || problem.code === 'replaces-tag';
}

function linkQuestions({ tagNo, rfidUid }: Equipment, removedHolders: readonly ScheduleRow[]): LinkQuestion[] {
  const questions = removedHolders.map((holder): LinkQuestion => ({
    code: 'moves-tag',
    message: t('scan.link.moves-tag.message', { from: holder.tagNo, to: tagNo }),
  }));
  if (!rfidUid) return questions;
  const message = t('scan.link.replaces-tag.message', { tagNo, uid: formatUid(rfidUid) });
  return [...questions, { code: 'replaces-tag', message }];
}

/** What a link changed, so that it can be undone. */
export interface TagLink {
  equipmentId: string;
  uid: string;
  /** The tag that the item had before. */
  formerUid: string | undefined;
  /** The removed equipment that the tag was moved from. */
  formerHolderId?: string;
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
): Promise<TagLink> {
  return register.write(async (tx) => {
    const rfidUid = parseOrRefuse(uidSchema, uid);
    const equipment = await requireLive(tx.db, 'equipment', equipmentId);
    const link = { equipmentId, uid: rfidUid, formerUid: equipment.rfidUid };
    if (equipment.rfidUid === rfidUid) return link;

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
    return { ...link, formerHolderId: holders[0]?.id };
  });
}

/** Puts both tags back where they were, except where a sync has since given one of them another place. */
export function undoLink(register: Register, { equipmentId, uid, formerUid, formerHolderId }: TagLink): Promise<void> {
  return register.write(async (tx) => {
    const equipment = await requireRecord(tx.db, 'equipment', equipmentId);
    if (equipment.deleted || equipment.rfidUid !== uid || uid === formerUid) return;
    const isFormerFree = formerUid && (await holderRows(tx.db, formerUid)).length === 0;
    const edits = [edited('equipment', equipment, { rfidUid: isFormerFree ? formerUid : undefined })];
    const holder = await findRecord(tx.db, 'equipment', formerHolderId);
    if (holder && !holder.deleted && !holder.rfidUid) edits.push(edited('equipment', holder, { rfidUid: uid }));
    await commit(tx, [edits]);
  });
}

/** Takes off this tag and no other, so that a late Undo cannot remove one that a sync has brought since. */
export function unlinkTag(register: Register, equipmentId: string, uid: string): Promise<void> {
  return register.write(async (tx) => {
    const { rfidUid, deleted } = await requireRecord(tx.db, 'equipment', equipmentId);
    if (rfidUid === uid && !deleted)
      await commit(tx, [await planEquipmentUpdate(tx, equipmentId, { rfidUid: undefined })]);
  });
}
