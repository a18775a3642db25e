// Merging moves everything that belongs to a spare record over to the one that is kept, and deletes the spare. These are
// ordinary edits, so they sync, and the history shows each of them.

import {
  agreeOn,
  chunks,
  differences,
  groupBy,
  groupsOf,
  nameKey,
  Refusal,
  SEVERITIES,
  t,
  valuesIn,
  type Area,
  type Conflict,
  type Entity,
  type Envelope,
  type Equipment,
  type TypedRecord,
} from '@hei/shared';
import { requireAction } from '../commands/person';
import type { Database } from '../database/database.types';
import { selectIds } from '../database/sql';
import type { Register, Transaction } from '../register';
import { openConflictsOver } from '../schedule/disputes';
import { commitInSteps, type CommitOptions } from '../store/commit';
import { created, edited, editedAs, type Edit } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';
import { areaIdentity } from './duplicates';
import { planHistoryMove, typesFoundBy } from './move-histories';
import { recordLabel } from './record-labels';

export type Mergeable = 'site' | 'area' | 'equipment';

/** Each step is stored before the next is planned. */
type Steps = AsyncGenerator<Edit[][]>;
type Values = Record<string, unknown>;

interface Pair {
  kept: Envelope;
  spare: Envelope;
}

const RECORDS_AT_ONCE = 500;
const HISTORIES_AT_ONCE = 100;
/** The person chose these in choosing which record to keep. */
const IDENTITY = ['name', 'tagNo', 'siteId', 'createdOn', 'deleted'];
/** A blank in these stands for the default period, which can disagree with the other record's as any value can. */
const FIX_PERIODS: readonly string[] = SEVERITIES.map((severity) => `${severity}FixDays`);

const isBlank = (value: unknown): boolean => value === undefined || String(value) === '';

/** The kept record takes the spare's values where it has none. Where they disagree, that becomes a conflict. */
function absorbOne(tx: Transaction, entity: Mergeable, { kept, spare }: Pair, earlier: Conflict[]): Edit[] {
  const fields: Values = {
    mergedFrom: [...new Set([...(kept.mergedFrom ?? []), spare.id, ...(spare.mergedFrom ?? [])])],
  };
  if (entity === 'equipment') [fields.createdOn] = [kept, spare].map((item) => (item as Equipment).createdOn).sort();
  const conflicts: Edit[] = [];
  const differing = Object.keys(differences(kept, spare)).filter((field) => !IDENTITY.includes(field));
  for (const group of groupsOf(entity, differing)) {
    const isBlankIn = (record: Values): boolean =>
      group.every((field) => isBlank(record[field]) && !FIX_PERIODS.includes(field));
    const wasRaised = earlier.some((one) => one.fields?.[0] === group[0] && agreeOn(group, one.loser, spare));
    if (isBlankIn(kept)) Object.assign(fields, valuesIn(spare, group));
    else if (!isBlankIn(spare) && !wasRaised) {
      const loser = { ...kept, ...valuesIn(spare, [...group, 'version', 'lineage', 'updatedAt', 'updatedBy']) };
      conflicts.push(
        created('conflict', tx.newId(), { entity, entityId: kept.id, loser, fields: [...group], status: 'open' }),
      );
    }
  }
  return [
    editedAs(entity, spare, { deleted: true, mergedInto: kept.id }),
    editedAs(entity, kept, fields),
    ...conflicts,
  ];
}

async function absorb(tx: Transaction, entity: Mergeable, pairs: Pair[]): Promise<Edit[]> {
  // A spare is merged a second time when work on it arrives late.
  const mergedAgain = pairs.filter(({ spare }) => spare.mergedInto).map(({ kept }) => kept.id);
  const earlier = groupBy(await findRecords(tx.db, 'conflict', 'entityId', mergedAgain), ({ entityId }) => entityId);
  return pairs.flatMap((pair) => absorbOne(tx, entity, pair, earlier.get(pair.kept.id) ?? []));
}

/** No record may be in two pairs. Each step is one action, so that no device sees a history half moved. */
async function* mergeItems(tx: Transaction, all: Pair[]): Steps {
  for (const pairs of chunks(all, HISTORIES_AT_ONCE)) {
    const keptIds = new Map(pairs.map(({ kept, spare }) => [spare.id, kept.id]));
    yield [[...(await absorb(tx, 'equipment', pairs)), ...(await planHistoryMove(tx, keptIds))]];
  }
}

async function itemsIn(db: Database, areaId: string): Promise<Equipment[]> {
  return findRecords(db, 'equipment', 'id', await selectIds(db, 'SELECT id FROM schedule WHERE areaId = ?', [areaId]));
}

/** Two items with one tag number may still be two units. Those are left for a person to judge. */
function areOneUnit(a: Equipment, b: Equipment): boolean {
  const agree = (field: 'serial' | 'rfidUid'): boolean => !a[field] || !b[field] || agreeOn([field], a, b);
  return !a.deleted && !b.deleted && agree('serial') && agree('rfidUid');
}

/** Pairs each spare record with the kept one that it repeats. One with an open conflict is left as a duplicate. */
async function pairUp<Stored extends Envelope>(
  db: Database,
  entity: Entity,
  [kept, spares]: [Stored[], Stored[]],
  keyOf: (record: Stored) => string,
): Promise<{ kept: Stored; spare: Stored }[]> {
  const disputed = await openConflictsOver(db, entity, spares);
  const unpaired = groupBy(kept, keyOf);
  return spares.flatMap((spare) => {
    const twin = disputed.has(spare.id) ? undefined : unpaired.get(keyOf(spare))?.shift();
    return twin ? { kept: twin, spare } : [];
  });
}

async function* mergeAreas(tx: Transaction, { kept, spare }: Pair): Steps {
  const staying = await itemsIn(tx.db, kept.id);
  const moving = await itemsIn(tx.db, spare.id);
  for (const items of chunks(moving, RECORDS_AT_ONCE)) {
    yield [items.map((item) => edited('equipment', item, { areaId: kept.id }))];
  }
  const moved = await findRecords(
    tx.db,
    'equipment',
    'id',
    moving.map(({ id }) => id),
  );
  const pairs = await pairUp(tx.db, 'equipment', [staying, moved], ({ tagNo }) => nameKey(tagNo));
  yield* mergeItems(
    tx,
    pairs.filter((pair) => areOneUnit(pair.kept, pair.spare)),
  );
  const files = await findRecords(tx.db, 'attachment', 'areaId', [spare.id]);
  const refiled = files.map((file) => edited('attachment', file, { areaId: kept.id }));
  yield [[...(await absorb(tx, 'area', [{ kept, spare }])), ...refiled]];
}

async function* mergeSites(tx: Transaction, { kept, spare }: Pair): Steps {
  const areasOf = async ({ id }: Envelope): Promise<Area[]> =>
    (await findRecords(tx.db, 'area', 'siteId', [id])).filter((area) => !area.deleted);
  const pairs = await pairUp(tx.db, 'area', [await areasOf(kept), await areasOf(spare)], areaIdentity);
  for (const pair of pairs) yield* mergeAreas(tx, pair);

  const edits = await absorb(tx, 'site', [{ kept, spare }]);
  for (const entity of typesFoundBy('siteId')) {
    for (const record of await findRecords(tx.db, entity as 'area', 'siteId', [spare.id])) {
      edits.push(editedAs(entity, record, { siteId: kept.id }));
    }
  }
  yield [edits];
}

export function mergeSteps(tx: Transaction, entity: Mergeable, pair: Pair): Steps {
  if (entity === 'equipment') return mergeItems(tx, [pair]);
  return entity === 'area' ? mergeAreas(tx, pair) : mergeSites(tx, pair);
}

/** Merges the records of `ids` into the one of them that is kept. `onProgress` counts the records saved. */
export function mergeDuplicates(
  register: Register,
  entity: Mergeable,
  keptId: string,
  ids: readonly string[],
  { onProgress, ...options }: CommitOptions & { onProgress?(saved: number): void } = {},
): Promise<void> {
  async function* steps(tx: Transaction): Steps {
    let saved = 0;
    for (const id of ids.filter((one) => one !== keptId)) {
      const [kept, spare] = [await requireLive(tx.db, entity, keptId), await requireLive(tx.db, entity, id)];
      if ((await openConflictsOver(tx.db, entity, [spare])).size > 0) {
        const label = await recordLabel(tx.db, { entity, payload: spare } as TypedRecord);
        throw new Refusal([{ code: 'unsettled', relatedId: id, message: t('conflicts.merge.unsettled', { label }) }]);
      }
      for await (const actions of mergeSteps(tx, entity, { kept, spare })) {
        yield actions;
        onProgress?.((saved += actions.flat().length));
      }
    }
  }
  return register.write(async (tx) => {
    await requireAction(tx.db, 'settle-conflict');
    // A spare leaves the schedule only in name, since the kept record takes its place. So the reason is known.
    await commitInSteps(tx, steps(tx), { reason: t('conflicts.merge.reason'), openFaults: 'keep', ...options });
  });
}
