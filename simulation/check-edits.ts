// Works from what people wrote, and not through the merge, so that it can disagree with it.

import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { differences, keyOf, recordKey, valuesIn, versionsOf } from '@hei/shared';
import type { Conflict, Envelope, Revision, TypedRecord } from '@hei/shared';
import type { World } from './world.types';

type Values = Record<string, unknown>;

/** One version that a person wrote. A new record has no changes. */
interface Written {
  record: Envelope & Values;
  changes: Revision['changes'];
}

const knew = (later: Written, earlier: Written): boolean => versionsOf(later.record).includes(earlier.record.version);
const crossed = (a: Written, b: Written): boolean => !knew(a, b) && !knew(b, a);
const wrote = ({ changes }: Written, field: string): boolean =>
  changes.length === 0 || changes.some((change) => change.field === field);

/** Each field's edit stands, was overwritten by someone who saw it, or is in a conflict. */
function checkFields(world: World, key: string, all: Written[], final: Values, conflicts: Conflict[]): void {
  for (const edit of all) {
    for (const [field, value] of Object.entries(differences(...beforeAndAfter(edit)))) {
      const isIt = (other: unknown): boolean => isDeepStrictEqual(other, value);
      const overwrites = (other: Written): boolean =>
        !knew(edit, other) && other.changes.some((change) => change.field === field && isIt(change.from));
      const holdsIt = ({ deleted, fields, loser }: Conflict): boolean =>
        !deleted && !!fields?.includes(field) && isIt(loser[field]);
      if (isIt(final[field]) && all.some((other) => crossed(edit, other))) world.note('crossed edit stands');
      assert.ok(
        isIt(final[field]) || all.some(overwrites) || conflicts.some(holdsIt),
        `${key}: the ${field} that ${edit.record.version} wrote was overwritten with no conflict.`,
      );
    }
  }
}

function beforeAndAfter({ changes }: Written): [Values, Values] {
  const side = (name: 'from' | 'to'): Values =>
    Object.fromEntries(changes.map((change) => [change.field, change[name]]));
  return [side('from'), side('to')];
}

/** Each value is one that somebody wrote, and that nobody who knew of it then changed. */
function checkValues(key: string, all: Written[], final: Values, conflicts: Conflict[]): void {
  for (const field of new Set(all.flatMap(({ record }) => Object.keys(differences(record, final))))) {
    const writers = all.filter((one) => wrote(one, field));
    const isLast = (one: Written): boolean => !writers.some((other) => other !== one && knew(other, one));
    const isDisputed = conflicts.some(({ fields }) => fields?.includes(field));
    assert.ok(
      writers.some((one) => isDeepStrictEqual(one.record[field], final[field]) && (isDisputed || isLast(one))),
      `${key}: its ${field} is a value that nobody wrote, or one that had been changed.`,
    );
  }
}

/** A server that lost revisions, or rejected an edit that others were made on, may have to merge whole. */
function checkConflictsAreNeeded({ ledger }: World, key: string, all: Written[], conflicts: Conflict[]): void {
  for (const { id, fields = [] } of conflicts) {
    const wasMadeByMerging = ledger.versions.get(recordKey('conflict', id))?.[0]?.baseVersion === null;
    const isAnyEdit = ledger.wasRestored || ledger.hasRejected || fields.includes('deleted');
    const edits = all.filter((one) => isAnyEdit || fields.some((field) => wrote(one, field)));
    const collided = edits.some((one) => edits.some((other) => crossed(one, other)));
    assert.ok(wasMadeByMerging || collided, `${key}: ${fields.join()} is a conflict, though no edits of it crossed.`);
  }
}

/** Each place in a cycle's lists is edited by itself, so it is checked as a field of its own. */
function byPlace<Stored extends Values>(values: Stored): Stored {
  const entries = Object.entries(values).flatMap(([field, value]) =>
    Array.isArray(value) && field.endsWith('Ids')
      ? value.map((id, place) => [`${field}.${place}`, id])
      : [[field, value]],
  );
  return Object.fromEntries(entries) as Stored;
}

function cycleByPlace(all: Written[], final: Values, conflicts: Conflict[]): [Written[], Values, Conflict[]] {
  const edits = all.map((edit) => {
    const [before, after] = beforeAndAfter(edit).map(byPlace) as [Values, Values];
    const changes = Object.entries(differences(before, after)).map(([field, to]) => ({
      field,
      from: before[field],
      to,
    }));
    return { record: byPlace(edit.record), changes };
  });
  const disputes = conflicts.map((conflict) => ({
    ...conflict,
    loser: byPlace(conflict.loser),
    fields: Object.keys(byPlace(valuesIn(conflict.loser, conflict.fields ?? []))),
  }));
  return [edits, byPlace(final), disputes];
}

export function checkNothingLost(world: World, records: TypedRecord[]): void {
  const { ledger } = world;
  const conflicts = records.flatMap(({ entity, payload }) => (entity === 'conflict' ? [payload] : []));
  const revisions = records.flatMap(({ entity, payload }) => (entity === 'revision' ? [payload] : []));
  const held = new Map(records.map((record) => [keyOf(record), record.payload]));
  for (const [key, versions] of ledger.versions) {
    const final = held.get(key);
    assert.ok(final, `${key} was lost.`);
    if (key.startsWith('checklist/') || key.startsWith('conflict/')) continue;
    const isAbout = ({ entity, entityId }: Conflict | Revision): boolean => recordKey(entity, entityId) === key;
    const all = versions.map(({ payload: record, baseVersion }) => ({
      record,
      changes: (baseVersion && revisions.find((one) => one.version === record.version && isAbout(one))?.changes) || [],
    }));
    const own = conflicts.filter(isAbout);
    const [edits, values, disputes] = key.startsWith('cycle/') ? cycleByPlace(all, final, own) : [all, final, own];
    checkFields(world, key, edits, values, disputes);
    checkValues(key, edits, values, disputes);
    checkConflictsAreNeeded(world, key, all, own);
  }
  for (const record of records) {
    const key = keyOf(record);
    const written = ledger.versions.get(key);
    // The server tells of an edit itself if the record comes before its revision.
    const isMadeUpFor = ledger.wasRestored && record.payload.version.startsWith('untold:');
    if (record.entity !== 'conflict') assert.ok(written ?? isMadeUpFor, `${key} was made by nobody.`);
    else if (written?.some(({ baseVersion }) => baseVersion))
      assert.notEqual(record.payload.status, 'open', `${key} was settled, and is open again.`);
    else assert.ok(record.payload.status === 'open' || record.payload.deleted, `${key} was settled by nobody.`);
  }
}
