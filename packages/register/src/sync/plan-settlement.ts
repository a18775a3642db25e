// The edits that carry out a person's choice in a conflict. Each goes through the checks of the command that would make
// the same change.

import { isDeletion, recordType, Refusal, t } from '@hei/shared';
import type { Area, Entity, Envelope, Equipment, Lot, Site, TypedRecord } from '@hei/shared';
import { planCancel } from '../commands/cycles';
import { checkEquipmentChange, planEquipmentUpdate } from '../commands/equipment';
import { planLotDeletion, planLotRestore } from '../commands/lots';
import { planAreaDeletion, planAreaUpdate, planSiteDeletion, planSiteUpdate } from '../commands/places';
import type { Database } from '../database/database.types';
import { selectIds } from '../database/sql';
import { faultEvents } from '../faults/fault-edits';
import { loadFaults } from '../faults/load-faults';
import type { Transaction } from '../register';
import { edited, editedAs, type Edit } from '../store/edits';
import { findRecord, findRecords } from '../store/read-records';
import { mergeSteps, type Mergeable } from './merge-duplicates';
import { recordLabel } from './record-labels';
import { successorOf } from './successor';

async function planItemRestore(tx: Transaction, item: Equipment, values: Partial<Equipment>): Promise<Edit[]> {
  // Only the item's own date is in dispute. The form would take a new one for the correction of a past inspection.
  const { enteredDetailedAt, ...others } = values;
  if ('enteredDetailedAt' in values) await checkEquipmentChange(tx, item.id, item, { enteredDetailedAt });
  const [own, ...edits] = await planEquipmentUpdate(tx, item.id, others);
  return [edited('equipment', item, { ...values, ...own?.fields }), ...edits];
}

/** Gives the record the values that lost. Its own edit comes first. */
export async function planRestore(tx: Transaction, entity: Entity, record: Envelope, values: object): Promise<Edit[]> {
  if (Object.keys(values).length === 0) return [];
  if (entity === 'site') return [await planSiteUpdate(tx.db, record as Site, values)];
  if (entity === 'area') return [await planAreaUpdate(tx.db, record as Area, values)];
  if (entity === 'lot') return [await planLotRestore(tx, record as Lot, values)];
  // A deleted item is checked as a whole if it comes back.
  if (entity === 'equipment' && !record.deleted) return planItemRestore(tx, record as Equipment, values);
  return [editedAs(entity, record, values)];
}

/** Deletes it again, now knowing all that it holds. `closing` is saved with the first step. */
export async function* planDeletion(
  tx: Transaction,
  entity: Entity,
  record: Envelope,
  closing: Edit[],
): AsyncGenerator<Edit[][]> {
  const kept = await successorOf(tx.db, entity, record);
  if (kept) {
    yield [closing];
    yield* mergeSteps(tx, entity as Mergeable, { kept, spare: record });
  } else if (entity === 'lot') {
    yield [[...closing, ...(await planCancel(tx, record.id)), ...(await planLotDeletion(tx, record as Lot))]];
  } else if (entity === 'site') yield [[...closing, ...(await planSiteDeletion(tx.db, record as Site))]];
  else if (entity === 'area') yield [[...closing, await planAreaDeletion(tx.db, record as Area)]];
  else yield [[...closing, editedAs(entity, record, { deleted: true })]];
}

function undeleted(entity: Entity, previous: Envelope, fields?: object): Edit {
  return editedAs(entity, previous, { ...fields, deleted: false, mergedInto: undefined });
}

/** An item needs its area, and an area or a lot its site. */
async function returningPlaces(db: Database, entity: Entity, record: Record<string, unknown>): Promise<Edit[]> {
  for (const [field, kind] of Object.entries(recordType(entity).refersTo)) {
    if (kind !== 'area' && kind !== 'site') continue;
    const place = await findRecord(db, kind, record[field] as string | undefined);
    if (place?.deleted && !place.mergedInto)
      return [undeleted(kind, place), ...(await returningPlaces(db, kind, place))];
  }
  return [];
}

/** Those of a type that the record held when it was deleted. */
async function formerDependants<E extends Entity>(
  db: Database,
  entity: E,
  { id, knownWork }: Envelope,
): ReturnType<typeof findRecords<E>> {
  // The first release listed none, but the revisions of the deleting action name them.
  const sql = `SELECT entityId AS id FROM revision WHERE doc->>'version' IN (
    SELECT doc->>'version' FROM revision, json_each(doc, '$.changes') WHERE entityId = ? AND value->>'field' = 'deleted')`;
  return findRecords(db, entity, 'id', knownWork ?? (await selectIds(db, sql, [id])));
}

/** A site's areas and lots, or those of a lot's members that have not joined another. */
async function returningDependants(db: Database, entity: Entity, record: Envelope): Promise<Edit[]> {
  if (entity === 'lot') {
    const free = (await formerDependants(db, 'equipment', record)).filter((item) => !item.lotId && !item.deleted);
    return free.map((item) => edited('equipment', item, { lotId: record.id }));
  }
  const edits: Edit[] = [];
  for (const kind of entity === 'site' ? (['area', 'lot'] as const) : []) {
    const gone = (await formerDependants(db, kind, record)).filter((one) => one.deleted && one.siteId === record.id);
    edits.push(...gone.map((one) => undeleted(kind, one)));
  }
  return edits;
}

/** Reopens the faults that were closed only because their item was being deleted. */
async function returningFaults(tx: Transaction, { id }: Envelope): Promise<Edit[]> {
  const deletions = (await findRecords(tx.db, 'revision', 'entityId', [id])).filter(isDeletion);
  return (await loadFaults(tx.db, 'equipmentId', [id]))
    .filter(({ ending }) => ending?.kind === 'retired' && deletions.some(({ version }) => version === ending.version))
    .flatMap((fault) => faultEvents(tx, fault, [{ kind: 'reopened', note: t('conflicts.deletion.undone') }]));
}

/** Undoes a deletion and all that it took along, whether or not the deletion had won. */
export async function planReturn(tx: Transaction, entity: Entity, record: Envelope, values: object): Promise<Edit[]> {
  if (await successorOf(tx.db, entity, record)) {
    const label = await recordLabel(tx.db, { entity, payload: record } as TypedRecord);
    throw new Refusal([{ code: 'merged', message: t('conflicts.merge.alreadyMerged', { label }) }]);
  }
  const next = { ...record, ...values };
  if (entity === 'equipment' && record.deleted) {
    const item = next as Equipment;
    await checkEquipmentChange(tx, item.id, item, { ...values, tagNo: item.tagNo, rfidUid: item.rfidUid });
  }
  const [own, ...others] = await planRestore(tx, entity, record, values);
  return [
    undeleted(entity, record, own?.fields),
    ...others,
    ...(await returningPlaces(tx.db, entity, next)),
    ...(await returningDependants(tx.db, entity, record)),
    ...(entity === 'equipment' ? await returningFaults(tx, record) : []),
  ];
}
