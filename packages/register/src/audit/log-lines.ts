import {
  authorAndSender,
  dotted,
  formatDay,
  keyOf,
  t,
  valuesOfEdit,
  whatHappened,
  type Equipment,
  type Inspection,
  type Instant,
  type Revision,
  type TypedRecord,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectDocs } from '../database/sql';
import { fieldLabel, fieldText } from '../sync/record-labels';
import { loadSubjects, type Subject } from './subjects';

/** One thing that someone did, in plain words. */
export interface LogLine extends Subject {
  id: string;
  at: Instant;
  by: string;
  /** One line for each field that changed. */
  what: string;
  why: string | undefined;
}

type Account = Pick<LogLine, 'what'> & { why?: string };

/** A fault of format 1 holds only the healthy statement that failed, so its defect is read from the cache. */
async function loadFaultTitles(db: Database, ids: readonly string[]): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const sql = `SELECT json_array(fault_state.id, title) AS doc FROM ${listedIn('fault_state', 'fault_state.id')}`;
  return new Map(await selectDocs<[string, string]>(db, sql, [JSON.stringify(ids)]));
}

function ofNewRecord({ entity, payload }: TypedRecord, faultTitles: Map<string, string>): Account {
  const added = t('activity.added');
  switch (entity) {
    case 'inspection': {
      const { grade, performedOn, result, notes } = payload;
      const words = { grade: t(`terms.grade.${grade}`), day: formatDay(performedOn) };
      return { what: t('activity.inspected', { ...words, result: t(`terms.answer.${result}`) }), why: notes };
    }
    case 'fault': {
      const raised = t('faults.event.raised', { severity: t(`terms.severity.${payload.severity}`).toLowerCase() });
      return { what: dotted(raised, faultTitles.get(payload.id)), why: payload.note };
    }
    case 'faultEvent':
      return { what: whatHappened(payload), why: payload.note };
    case 'deferral':
      return {
        what: t('activity.deferred', { due: formatDay(payload.dueOn), until: formatDay(payload.until) }),
        why: dotted(payload.reason, payload.precautions),
      };
    case 'review':
      return { what: t(`review.outcome.${payload.outcome}`), why: payload.comment };
    case 'attachment':
      return { what: dotted(added, payload.name) };
    default:
      return { what: added, why: (payload as { note?: string }).note };
  }
}

async function ofEdit(db: Database, revision: Revision): Promise<Account> {
  const { entity, changes, createdAt, reason, source } = revision;
  const { deleted, mergedInto, voided, verdict } = valuesOfEdit(revision, 'to') as Partial<Equipment & Inspection>;
  const why = dotted(reason ?? voided?.reason ?? verdict?.reference, source && t('activity.imported')) || undefined;
  if (deleted) return { what: t(mergedInto ? 'activity.merged' : 'activity.deleted'), why };
  if (voided) return { what: t('activity.voided'), why };

  const lines: string[] = deleted === false ? [t('activity.broughtBack')] : [];
  for (const { field, ...change } of changes) {
    if (field === 'deleted') continue;
    const label = await fieldLabel(db, field, createdAt);
    const from = await fieldText(db, entity, field, change.from, createdAt);
    const to = await fieldText(db, entity, field, change.to, createdAt);
    lines.push(t('activity.change', { label, from, to }));
  }
  return { what: lines.join('\n'), why };
}

/** In the order given. */
export async function logLinesOf(db: Database, records: readonly TypedRecord[]): Promise<LogLine[]> {
  const subjectOf = await loadSubjects(db, records);
  const faultIds = records.flatMap(({ entity, payload }) => (entity === 'fault' ? payload.id : []));
  const faultTitles = await loadFaultTitles(db, faultIds);
  // A bulk edit makes the same change to thousands of items.
  const described = new Map<string, Account>();
  async function accountOf(record: TypedRecord): Promise<Account> {
    if (record.entity !== 'revision') return ofNewRecord(record, faultTitles);
    const { entity, changes, createdAt, reason, source } = record.payload;
    const key = JSON.stringify([entity, changes, createdAt, reason, source]);
    const account = described.get(key) ?? (await ofEdit(db, record.payload));
    described.set(key, account);
    return account;
  }

  const lines: LogLine[] = [];
  for (const record of records) {
    const { createdAt: at, createdBy, sentBy } = record.payload;
    const { what, why } = await accountOf(record);
    lines.push({
      id: keyOf(record),
      at,
      by: authorAndSender(createdBy || t('common.notRecorded'), sentBy),
      what,
      why,
      ...subjectOf(record),
    });
  }
  return lines;
}
