import {
  compareNames,
  daysBetween,
  isLate,
  NO_OWNER,
  searchKey,
  severityRank,
  withCorrectedIds,
  FAULT_STATES,
  type Day,
  type FaultFilter,
  type Inspection,
  type TrackedFault,
} from '@hei/shared';
import { selectCount, selectIds } from '../database/sql';
import { inOrderOf, readPage, type Selection } from '../export/read-in-batches';
import { COUNTED, keyOf } from '../faults/fault-cache';
import { loadPlacedFaults, type PlacedFault } from '../faults/load-faults';
import type { Reader, Register } from '../register';
import { findRecord, findRecords, requireRecord } from '../store/read-records';
import { where, type Condition } from './equipment-filter';
import type { Page } from './paging';

export interface FaultSummary extends PlacedFault {
  /** Until today, or until it ended. */
  daysOpen: number;
  /** Zero unless it is late. */
  daysLate: number;
}

export interface FaultDetail extends FaultSummary {
  /** The one that raised it. */
  inspection: Inspection | undefined;
  /** The other times that the same check failed on the same unit, newest first. */
  repeats: TrackedFault[];
}

export async function summariseFaults({ db, today }: Reader, ids: string[]): Promise<FaultSummary[]> {
  return inOrderOf(ids, await loadPlacedFaults(db, 'id', ids), ({ fault }) => fault.id).map(({ fault, ...place }) => ({
    fault,
    ...place,
    daysOpen: Math.max(0, daysBetween(fault.raisedOn, fault.ending?.on ?? today)),
    daysLate: isLate(fault, today) ? daysBetween(fault.fixBy, today) : 0,
  }));
}

function matching(filter: FaultFilter, today: Day): Condition {
  const {
    show = 'open',
    state,
    siteId,
    areaId,
    severity,
    owner,
    late,
    checkId,
    equipmentId,
    manufacturer,
    model,
  } = filter;
  const words = (filter.search ?? '').split(/\s+/).map(searchKey).filter(Boolean);
  const conditions = [
    state ? where('state = ?', state) : show !== 'all' && where(`isOpen = ${Number(show === 'open')}`),
    // The plus keeps SQLite from the site's index, which would have it visit most of the table out of order.
    siteId && where('+siteId = ?', siteId),
    areaId && where('areaId = ?', areaId),
    severity && where('severity = ?', severityRank(severity)),
    owner && where('+owner IS ? COLLATE NOCASE', owner === NO_OWNER ? null : owner),
    late !== undefined && where('(isOpen AND fixBy < ?) = ?', today, Number(late)),
    checkId && where('checkId = ?', checkId),
    equipmentId && where('equipmentId = ?', equipmentId),
    (manufacturer || model) && where('makerKey IS ?', keyOf(manufacturer) ?? null),
    model && where('modelKey IS ?', keyOf(model) ?? null),
    filter.counted && where(COUNTED),
    ...words.map((word) => where('instr(searchText, ?)', word)),
  ].filter((condition) => typeof condition === 'object');
  // Closed faults pile up over the years, so a search of the open ones has an index of its own.
  const searched = show === 'open' && !state ? 'INDEXED BY fault_state_open_text' : 'NOT INDEXED';
  return {
    sql: `fault_state ${words.length > 0 ? searched : ''} WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'true'}`,
    params: conditions.flatMap(({ params }) => params),
  };
}

const SORT_KEYS = new Map([
  ['equipment', 'tagKey'],
  ['fault', 'title'],
  ['severity', '-severity'],
  ['state', `instr('${FAULT_STATES.join()}', state)`],
  ['fixBy', 'fixBy'],
  ['found', 'raisedOn'],
  ['ended', 'endedAt'],
  ['owner', 'owner'],
  ['workOrder', 'workOrderKey'],
]);

function orderOf({ sort = '', show }: FaultFilter): string {
  const key = SORT_KEYS.get(sort.replace(/^-/, ''));
  if (key) return `${key} ${sort.startsWith('-') ? 'DESC' : 'ASC'} NULLS LAST, fixBy, rowid`;
  return show === 'closed' ? 'endedAt DESC, rowid DESC' : 'isOpen DESC, severity DESC, fixBy, tagKey, rowid';
}

export function selectFaults(filter: FaultFilter): (reader: Reader) => Selection {
  return ({ today }) => ({ from: matching(filter, today), order: orderOf(filter) });
}

/** Unless it is sorted otherwise: open faults by severity and then deadline, and closed ones newest first. */
export async function listFaults(register: Register, filter: FaultFilter, offset = 0): Promise<Page<FaultSummary>> {
  const page = await readPage(register, selectFaults(filter), summariseFaults, offset);
  if (offset > 0) return page;
  if (page.nextOffset === null) return { ...page, total: page.items.length };
  return register.read(async ({ db, today }) => {
    const { sql, params } = matching(filter, today);
    return { ...page, total: await selectCount(db, sql, params) };
  });
}

export function listFaultIds(register: Register, filter: FaultFilter): Promise<string[]> {
  return register.read(({ db, today }) => {
    const { sql, params } = matching(filter, today);
    return selectIds(db, `SELECT id FROM ${sql}`, params);
  });
}

/** The inspection, or else the latest correction of it. */
async function findAsCorrected(db: Reader['db'], id: string | undefined): Promise<Inspection | undefined> {
  const found = await findRecord(db, 'inspection', id);
  if (!found?.voided?.correctedBy) return found;
  const all = await findRecords(db, 'inspection', 'equipmentId', [found.equipmentId]);
  return all.find((made) => !made.voided?.correctedBy && withCorrectedIds(made.id, all).includes(found.id)) ?? found;
}

export function getFault(register: Register, id: string): Promise<FaultDetail> {
  return register.read(async (reader) => {
    const { db } = reader;
    const { equipmentId, inspectionId } = await requireRecord(db, 'fault', id);
    const others = await db.query<{ id: string }>(
      `SELECT id FROM fault_state WHERE equipmentId = ? AND id != ? AND ${COUNTED}
         AND checkId = (SELECT checkId FROM fault_state WHERE id = ? AND ${COUNTED}) ORDER BY raisedOn DESC`,
      [equipmentId, id, id],
    );
    const [summary, ...repeats] = await summariseFaults(reader, [id, ...others.map((other) => other.id)]);
    return {
      ...(summary as FaultSummary),
      inspection: await findAsCorrected(db, inspectionId),
      repeats: repeats.map(({ fault }) => fault),
    };
  });
}

export interface FaultChoices {
  owners: string[];
  checks: { id: string; title: string }[];
}

/** The owners and the failed checks that there are to filter by. */
export function listFaultChoices(register: Register): Promise<FaultChoices> {
  return register.read(async ({ db }) => ({
    owners: (await selectIds(db, 'SELECT DISTINCT owner AS id FROM fault_state WHERE owner IS NOT NULL')).sort(
      compareNames,
    ),
    checks: await db.query<FaultChoices['checks'][number]>(
      // It steps through the index from one check to the next, so the number of faults does not matter.
      `WITH RECURSIVE checks (failed) AS (
         SELECT '' UNION ALL
         SELECT (SELECT min(checkId) FROM fault_state WHERE checkId > failed) FROM checks WHERE failed IS NOT NULL
       ) SELECT failed AS id, (SELECT title FROM fault_state WHERE checkId = failed) AS title
       FROM checks WHERE failed > '' ORDER BY title`,
    ),
  }));
}
