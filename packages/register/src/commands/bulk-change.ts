import {
  changedFields,
  compareText,
  describeCustomField,
  equipmentSchema,
  eligibilityProblems,
  followZone,
  lotInputSchema,
  parseOrRefuse,
  Refusal,
  refuseIfAny,
  t,
  type CustomFieldId,
  type Equipment,
} from '@hei/shared';
import { z } from 'zod';
import { JSON_LIST, listedIn, selectDocs } from '../database/sql';
import { withWriteBehind } from '../database/write-behind';
import type { OnProgress } from '../import/import.types';
import { inSteps } from '../import/steps';
import type { Register, Transaction } from '../register';
import { activeMembers, memberRows, scheduleRows } from '../schedule/lot-members';
import { commitInSteps, type CommitOptions } from '../store/commit';
import { edited, type Edit } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';
import { checkMembershipChange } from './lot-membership';
import { withUnitChanges } from './unit-changes';

const MAX_ITEMS = 20_000;
const ITEMS_NAMED = 10;

/** A score that is left out stays as it is. A lot or a custom value that is left out is cleared. */
export type BulkChange =
  | { kind: 'risk'; likelihood?: number; consequence?: number }
  | { kind: 'area'; areaId?: string }
  | { kind: 'lot'; lotId?: string }
  | { kind: 'status'; status?: Equipment['status'] }
  | { kind: 'custom'; fieldId?: CustomFieldId; value?: string };

export interface BulkOptions extends CommitOptions {
  onProgress?: OnProgress;
}

/** One action for each item that would differ, so that a backend which rejects one of them keeps the rest. */
function editEach(items: Equipment[], patchOf: (item: Equipment) => Partial<Equipment>): Edit[][] {
  return items.flatMap((item) => {
    const patch = patchOf(item);
    const before = Object.fromEntries(Object.keys(patch).map((name) => [name, item[name as keyof Equipment]]));
    const changed = changedFields(before as typeof patch, patch);
    return Object.keys(changed).length > 0 ? [[edited('equipment', item, changed)]] : [];
  });
}

/** Only items that come from another site can bring a tag number that the site already has. */
async function refuseSharedTags({ db }: Transaction, items: Equipment[], siteId: string): Promise<void> {
  const ids = JSON.stringify(items.map(({ id }) => id));
  const tagNos = await selectDocs<string>(
    db,
    `SELECT DISTINCT json_quote(tagNo) AS doc FROM ${listedIn('schedule', 'id')}
     WHERE siteId IS NOT ? AND EXISTS (
       SELECT 1 FROM schedule AS other INDEXED BY schedule_by_tag
       WHERE other.tagKey = schedule.tagKey AND other.id != schedule.id AND (other.siteId = ? OR other.id IN ${JSON_LIST})
     ) LIMIT ${ITEMS_NAMED}`,
    [ids, siteId, siteId, ids],
  );
  if (tagNos.length === 0) return;
  throw new Refusal([
    { code: 'tag-taken', field: 'areaId', message: t('bulkChange.sharedTags', { tagNos: tagNos.join(', ') }) },
  ]);
}

async function planLotChange(tx: Transaction, items: Equipment[], lotId: string | undefined): Promise<Edit[][]> {
  if (items.length === 0) return [];
  const lot = lotId === undefined ? undefined : await requireLive(tx.db, 'lot', lotId, 'lotId');
  const { problems, hold } = await checkMembershipChange(tx, lot, items);
  if (lot) {
    const rows = [
      ...(await memberRows(tx, lot.id)),
      ...(await scheduleRows(
        tx,
        items.map(({ id }) => id),
      )),
    ];
    parseOrRefuse(
      lotInputSchema.shape.memberIds,
      rows.map(({ id }) => id),
    );
    problems.push(...eligibilityProblems(lot.siteId, activeMembers(tx, rows)));
  }
  refuseIfAny(problems.slice(0, ITEMS_NAMED));
  const moves = editEach(items, () => ({ lotId }));
  return lot && hold ? [[edited('lot', lot, hold), ...moves.flat()]] : moves;
}

/** Checks the change once for all the items, where `planEquipmentUpdate` would take several queries for each. */
export async function planBulkChange(
  tx: Transaction,
  ids: readonly string[],
  change: BulkChange,
  options: CommitOptions,
): Promise<Edit[][]> {
  if (ids.length > MAX_ITEMS)
    throw new Refusal([{ code: 'too-many', message: t('bulkChange.tooMany', { max: MAX_ITEMS, count: ids.length }) }]);
  const items = (await findRecords(tx.db, 'equipment', 'id', ids)).filter((item) => !item.deleted);
  // Each step refreshes the lots that it touches, so a lot's members are kept together.
  items.sort((a, b) => compareText(a.lotId ?? '', b.lotId ?? ''));

  switch (change.kind) {
    case 'risk': {
      const scores = parseOrRefuse(equipmentSchema.pick({ likelihood: true, consequence: true }).partial(), change);
      if (!scores.likelihood && !scores.consequence)
        throw new Refusal([{ code: 'invalid', field: 'likelihood', message: t('bulkChange.noScore') }]);
      return editEach(items, (item) => ({
        likelihood: scores.likelihood ?? item.likelihood,
        consequence: scores.consequence ?? item.consequence,
      }));
    }
    case 'status': {
      const patch = parseOrRefuse(equipmentSchema.pick({ status: true }), change);
      return editEach(items, () => patch);
    }
    case 'area': {
      const { areaId } = parseOrRefuse(equipmentSchema.pick({ areaId: true }), change);
      const area = await requireLive(tx.db, 'area', areaId, 'areaId');
      await refuseSharedTags(tx, items, area.siteId);
      const moving = items.filter((item) => item.areaId !== areaId);
      return withUnitChanges(
        tx,
        editEach(moving, (item) => ({ ...followZone(item, area.zone), areaId })),
        options,
      );
    }
    case 'lot':
      return planLotChange(
        tx,
        items.filter((item) => item.lotId !== change.lotId),
        change.lotId,
      );
    case 'custom': {
      const { fieldId } = parseOrRefuse(z.object({ fieldId: z.string(t('validation.choose')) }), change);
      const { name, schema } = describeCustomField(await requireLive(tx.db, 'customField', fieldId, 'fieldId'));
      const { value } = parseOrRefuse(z.object({ value: schema }), { value: change.value?.trim() || undefined });
      return editEach(items, () => ({ [name]: value }) as Partial<Equipment>);
    }
  }
}

/** How many items these actions edit. */
export function itemsEdited(actions: Edit[][]): number {
  return actions.flat().filter(({ entity }) => entity === 'equipment').length;
}

export function commitInBulk(tx: Transaction, actions: Edit[][], options: BulkOptions): Promise<void> {
  return withWriteBehind(tx.db, (db) => commitInSteps({ ...tx, db }, inSteps(actions, options.onProgress), options));
}

/** Changes all of the items or none. Gives how many differed. */
export function changeInBulk(
  register: Register,
  ids: readonly string[],
  change: BulkChange,
  options: BulkOptions = {},
): Promise<number> {
  return register.write(async (tx) => {
    const actions = await planBulkChange(tx, ids, change, options);
    await commitInBulk(tx, actions, options);
    return itemsEdited(actions);
  });
}
