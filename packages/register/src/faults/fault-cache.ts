import {
  chunks,
  nameKey,
  searchKey,
  SEVERITIES,
  severityRank,
  type Day,
  type Equipment,
  type FixDays,
  type Severity,
  type TypedRecord,
} from '@hei/shared';
import type { Database, SqlValue } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { JSON_LIST, listedIn, replaceRows, selectCount, selectDocs, selectIds } from '../database/sql';
import type { Reader } from '../register';
import type { Relaxation } from '../schedule/schedule-effects';
import { findRecords } from '../store/read-records';
import { isRemovedOrDeleted, loadPlacedFaults, type PlacedFault } from './load-faults';
import { loadFixDays } from './site-periods';

const FAULTS_AT_ONCE = 5000;

export const FAULT_STATE_SQL = `
  -- One row for each fault, as its events leave it. Severity runs from 0 (low) to 2 (high).
  CREATE TABLE fault_state (
    id TEXT PRIMARY KEY,
    equipmentId TEXT NOT NULL,
    areaId TEXT,
    siteId TEXT,
    checkId TEXT,
    isOpen INTEGER NOT NULL,
    state TEXT NOT NULL,
    severity INTEGER NOT NULL,
    raisedOn TEXT NOT NULL,
    fixBy TEXT NOT NULL,
    endedAt TEXT,
    fixDays TEXT NOT NULL, -- the site's periods that fixBy rests on
    tagKey TEXT,
    title TEXT NOT NULL COLLATE NOCASE,
    owner TEXT COLLATE NOCASE,
    workOrderKey TEXT,
    makerKey TEXT,
    modelKey TEXT,
    isOfPresentUnit INTEGER NOT NULL,
    lacksChecklist INTEGER NOT NULL,
    wasSetAside INTEGER NOT NULL,
    searchText TEXT NOT NULL
  );
  CREATE INDEX fault_state_by_item ON fault_state (equipmentId, isOpen, severity);
  CREATE INDEX fault_state_by_area ON fault_state (areaId, siteId);
  CREATE INDEX fault_state_by_site ON fault_state (siteId, fixDays);
  -- The trailing columns let filters, counts and rates be answered without visiting the table.
  CREATE INDEX fault_state_by_urgency ON fault_state (isOpen DESC, severity DESC, fixBy, tagKey, state, siteId, checkId, owner);
  CREATE INDEX fault_state_by_check ON fault_state (checkId, equipmentId, isOfPresentUnit, state, makerKey, modelKey, areaId, raisedOn);
  CREATE INDEX fault_state_open_text ON fault_state (severity DESC, fixBy, tagKey, searchText) WHERE isOpen = 1;
  CREATE INDEX fault_state_by_ending ON fault_state (isOpen, endedAt);
  CREATE INDEX fault_state_by_owner ON fault_state (owner) WHERE owner IS NOT NULL;
  CREATE INDEX fault_state_set_aside ON fault_state (equipmentId) WHERE wasSetAside = 1;
  CREATE INDEX fault_state_lacking ON fault_state (lacksChecklist) WHERE lacksChecklist = 1;
  -- Counts the items of each manufacturer and model, for the failure rates.
  DROP INDEX IF EXISTS equipment_by_make;
  CREATE INDEX equipment_by_make ON equipment (doc->>'manufacturer', doc->>'model') WHERE NOT doc->>'deleted';`;

/** The faults that repeats and rates count. */
export const COUNTED = `isOfPresentUnit AND state != 'withdrawn'`;

export const keyOf = (name: string | null | undefined): string | undefined => nameKey(name ?? '') || undefined;

function searchTextOf({ fault, equipment }: PlacedFault): string {
  const texts = [equipment?.tagNo, equipment?.description, fault.title, fault.note, fault.owner, fault.workOrder];
  return [...texts, ...fault.events.map(({ note }) => note)].flatMap((text) => (text ? searchKey(text) : [])).join(' ');
}

const fixDaysKey = ({ high, medium, low }: FixDays): string => [high, medium, low].join();

const COLUMNS: Record<string, (placed: PlacedFault) => SqlValue | undefined> = {
  id: ({ fault }) => fault.id,
  equipmentId: ({ fault }) => fault.equipmentId,
  areaId: ({ equipment }) => equipment?.areaId,
  siteId: ({ area }) => area?.siteId,
  checkId: ({ fault }) => fault.checkId,
  isOpen: ({ fault }) => Number(fault.isOpen),
  state: ({ fault }) => fault.state,
  severity: ({ fault }) => severityRank(fault.severity),
  raisedOn: ({ fault }) => fault.raisedOn,
  fixBy: ({ fault }) => fault.fixBy,
  endedAt: ({ fault }) => fault.ending?.createdAt,
  fixDays: ({ fixDays }) => fixDaysKey(fixDays),
  tagKey: ({ equipment }) => keyOf(equipment?.tagNo),
  title: ({ fault }) => fault.title,
  owner: ({ fault }) => fault.owner,
  workOrderKey: ({ fault }) => keyOf(fault.workOrder),
  makerKey: ({ equipment }) => keyOf(equipment?.manufacturer),
  modelKey: ({ equipment }) => keyOf(equipment?.model),
  isOfPresentUnit: ({ isOfPresentUnit }) => Number(isOfPresentUnit),
  lacksChecklist: ({ lacksChecklist }) => Number(lacksChecklist),
  wasSetAside: ({ fault }) => Number(fault.events.some(({ kind }) => kind === 'set-aside')),
  searchText: searchTextOf,
};

interface CachedDeadline {
  id: string;
  fixBy: Day;
  fixDays: string;
}

/**
 * The faults whose item or place these records change. Renaming a place touches none: only rows that hold another site,
 * or other periods, are out of date.
 */
async function faultsInChangedPlaces(
  db: Database,
  records: readonly TypedRecord[],
): Promise<Map<string, CachedDeadline>> {
  const itemIds = new Set<string>();
  const siteOfArea: Record<string, string> = {};
  const siteIds: string[] = [];
  for (const { entity, payload } of records) {
    if (entity === 'equipment') itemIds.add(payload.id);
    else if (entity === 'installation') itemIds.add(payload.equipmentId);
    else if (entity === 'area') siteOfArea[payload.id] = payload.siteId;
    else if (entity === 'site') siteIds.push(payload.id);
    else if (entity === 'conflict' && payload.entity === 'site') siteIds.push(payload.entityId);
  }
  const periods = await loadFixDays(db, await findRecords(db, 'site', 'id', siteIds));
  const periodsOfSite = Object.fromEntries([...periods].map(([id, days]) => [String(id), fixDaysKey(days)]));
  const lookups: [from: string, wanted: object][] = [
    [listedIn('fault_state', 'equipmentId'), [...itemIds]],
    ['json_each(?) CROSS JOIN fault_state ON areaId = key AND siteId IS NOT value', siteOfArea],
    ['json_each(?) CROSS JOIN fault_state ON siteId = key AND fixDays != value', periodsOfSite],
  ];
  const found = new Map<string, CachedDeadline>();
  for (const [from, wanted] of lookups) {
    if (Object.keys(wanted).length === 0) continue;
    const sql = `SELECT json_object('id', fault_state.id, 'fixBy', fixBy, 'fixDays', fixDays) AS doc FROM ${from}`;
    for (const row of await selectDocs<CachedDeadline>(db, sql, [JSON.stringify(wanted)])) found.set(row.id, row);
  }
  return found;
}

async function changedFaultIds(db: Database, records: readonly TypedRecord[]): Promise<string[]> {
  const ids = records.flatMap(({ entity, payload }) =>
    entity === 'fault' ? payload.id : entity === 'faultEvent' ? payload.faultId : [],
  );
  if (!records.some(({ entity }) => entity === 'inspection' || entity === 'checklist')) return ids;
  return ids.concat(await selectIds(db, 'SELECT id FROM fault_state WHERE lacksChecklist = 1'));
}

async function cacheFaults(
  db: Database,
  faultIds: Iterable<string>,
  onEach?: (placed: PlacedFault) => void,
): Promise<void> {
  const cells = Object.values(COLUMNS);
  for (const ids of chunks([...faultIds], FAULTS_AT_ONCE)) {
    const faults = await loadPlacedFaults(db, 'id', ids);
    if (onEach) faults.forEach(onEach);
    const rows = faults.map((placed) => cells.map((cell) => cell(placed)));
    // A fault whose rejected change was discarded has no record any more.
    if (rows.length < ids.length)
      await db.query(`DELETE FROM fault_state WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
    await replaceRows(db, 'fault_state', Object.keys(COLUMNS), rows);
  }
}

/**
 * Brings `fault_state` up to date with these records. Schedules read it, so it goes first. Gives the deadlines that moved
 * later because other periods now apply, whether the site's were changed or the item went to another site.
 */
export async function refreshFaults(db: Database, records: readonly TypedRecord[]): Promise<Relaxation[]> {
  const before = await faultsInChangedPlaces(db, records);
  const outdated = new Set([...before.keys(), ...(await changedFaultIds(db, records))]);
  const postponed: Relaxation[] = [];
  await cacheFaults(db, outdated, ({ fault, equipment, fixDays }) => {
    const old = before.get(fault.id);
    if (!old || !equipment || fault.ending || fault.fixBy <= old.fixBy || old.fixDays === fixDaysKey(fixDays)) return;
    postponed.push({ kind: 'fixLater', id: equipment.id, tagNo: equipment.tagNo, from: old.fixBy, to: fault.fixBy });
  });
  return postponed;
}

/** A dispute can put these items back in service with no change to their own records. */
export async function refreshSetAside(db: Database, items: readonly Equipment[]): Promise<void> {
  const equipmentIds = items.filter(isRemovedOrDeleted).map(({ id }) => id);
  if (equipmentIds.length === 0) return;
  const from = listedIn('fault_state INDEXED BY fault_state_set_aside', 'equipmentId');
  await cacheFaults(
    db,
    await selectIds(db, `SELECT id FROM ${from} WHERE wasSetAside = 1`, [JSON.stringify(equipmentIds)]),
  );
}

/** The severity of each item's worst open fault, from the index alone. An item with none is left out. */
export async function worstOpenFaults(db: Database, equipmentIds: Iterable<string>): Promise<Map<string, Severity>> {
  const found = await selectDocs<[equipmentId: string, rank: 0 | 1 | 2]>(
    db,
    `SELECT json_array(equipmentId, max(severity)) AS doc
     FROM ${listedIn('fault_state INDEXED BY fault_state_by_item', 'equipmentId')} WHERE isOpen = 1 GROUP BY equipmentId`,
    [JSON.stringify([...new Set(equipmentIds)])],
  );
  return new Map(found.map(([id, rank]) => [id, SEVERITIES[rank]]));
}

export interface FaultCounts {
  openFaults: number;
  highFaults: number;
  lateFaults: number;
}

export function countFaults({ db, today }: Reader): Promise<FaultCounts> {
  const open = 'fault_state WHERE isOpen = 1';
  return readTogether(db, (together) => ({
    openFaults: selectCount(together, open),
    highFaults: selectCount(together, `${open} AND severity = ?`, [severityRank('high')]),
    lateFaults: selectCount(together, `${open} AND fixBy < ?`, [today]),
  }));
}
