import {
  byId,
  compareText,
  DEFAULT_FIX_DAYS,
  groupBy,
  severityRank,
  trackFault,
  type Area,
  type Checklist,
  type Equipment,
  type Fault,
  type FixDays,
  type Installation,
  type Site,
  type TrackedFault,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { listedIn, selectIds } from '../database/sql';
import { loadDisputes } from '../schedule/disputes';
import { byItem } from '../schedule/load-histories';
import { findRecords } from '../store/read-records';
import { loadFixDays } from './site-periods';

/** Each record around the fault can be a tombstone, or not have reached this device yet. */
export interface PlacedFault {
  fault: TrackedFault;
  equipment: Equipment | undefined;
  area: Area | undefined;
  site: Site | undefined;
  fixDays: FixDays;
  /** The unit on which it was found has been neither replaced nor deleted. */
  isOfPresentUnit: boolean;
  /** A fault of format 1 that arrived ahead of its inspection, so that its check is not known yet. */
  lacksChecklist: boolean;
}

/** Format 1 kept the wording of the failed check, and not its id. The inspection's checklist has both. */
async function checklistsByInspection(
  db: Database,
  faults: readonly Fault[],
): Promise<Map<string | undefined, Checklist | undefined>> {
  const inspectionIds = faults.flatMap(({ defect, inspectionId }) => (defect === undefined && inspectionId) || []);
  const inspections = await findRecords(db, 'inspection', 'id', inspectionIds);
  const checklistIds = inspections.flatMap(({ checklistId }) => checklistId ?? []);
  const checklists = byId(await findRecords(db, 'checklist', 'id', checklistIds));
  return new Map(inspections.map(({ id, checklistId }) => [id, checklists.get(checklistId ?? '')]));
}

function isOfEarlierUnit({ raisedOn, raisedAt, ending }: TrackedFault, installations: Installation[] = []): boolean {
  const cameLater = ({ installedOn, createdAt }: Installation): boolean =>
    installedOn === raisedOn ? createdAt > raisedAt : installedOn > raisedOn;
  return ending?.kind === 'replaced' || installations.some((each) => each.kind === 'replacement' && cameLater(each));
}

export const isRemovedOrDeleted = ({ deleted, status }: Equipment): boolean => deleted || status !== 'active';

/** An item whose removal or deletion is in dispute is still in service, so nothing on it is set aside. */
async function outOfServiceIds(db: Database, items: Equipment[]): Promise<Set<string>> {
  const out = items.filter(isRemovedOrDeleted);
  const disputes = await loadDisputes(db, out);
  const mayBeIn = ({ id }: Equipment): boolean | undefined =>
    disputes
      .get(id)
      ?.alternatives.some(({ record, values }) => record.id === id && ('deleted' in values || 'status' in values));
  return new Set(out.filter((item) => !mayBeIn(item)).map(({ id }) => id));
}

/** Works out the state of these faults from their records, in a fixed number of queries and in no promised order. */
export async function loadPlacedFaults(
  db: Database,
  by: 'id' | 'equipmentId',
  ids: Iterable<string>,
): Promise<PlacedFault[]> {
  const faults = await findRecords(db, 'fault', by, ids);
  const faultIds = faults.map(({ id }) => id);
  const itemIds = faults.map(({ equipmentId }) => equipmentId);
  const { events, items, installations } = await readTogether(db, (together) => ({
    events: findRecords(together, 'faultEvent', 'faultId', faultIds).then((all) =>
      groupBy(all, ({ faultId }) => faultId),
    ),
    items: findRecords(together, 'equipment', 'id', itemIds).then(byId),
    installations: findRecords(together, 'installation', 'equipmentId', itemIds).then(byItem),
  }));
  const areaIds = [...items.values()].map(({ areaId }) => areaId);
  const areas = byId(await findRecords(db, 'area', 'id', areaIds));
  const siteIds = [...areas.values()].map(({ siteId }) => siteId);
  const sites = byId(await findRecords(db, 'site', 'id', siteIds));
  const periods = await loadFixDays(db, [...sites.values()]);
  const outOfService = await outOfServiceIds(db, [...items.values()]);
  const checklists = await checklistsByInspection(db, faults);

  return faults.map((found) => {
    const equipment = items.get(found.equipmentId);
    const area = equipment && areas.get(equipment.areaId);
    const site = area && sites.get(area.siteId);
    const fixDays = periods.get(site?.id) ?? DEFAULT_FIX_DAYS;
    const checklist = checklists.get(found.inspectionId);
    const fault = trackFault(found, events.get(found.id) ?? [], {
      fixDays,
      isOutOfService: outOfService.has(found.equipmentId),
      checkId: checklist?.checks.find(({ text }) => text === found.description)?.id,
    });
    const isOfPresentUnit = equipment?.deleted === false && !isOfEarlierUnit(fault, installations.get(equipment.id));
    return {
      fault,
      equipment,
      area,
      site,
      fixDays,
      isOfPresentUnit,
      lacksChecklist: found.defect === undefined && !checklist,
    };
  });
}

const worstFirst = (a: TrackedFault, b: TrackedFault): number =>
  severityRank(b.severity) - severityRank(a.severity) ||
  compareText(a.raisedOn, b.raisedOn) ||
  compareText(a.title, b.title) ||
  compareText(a.id, b.id);

/** Faults in any state: the worst first, and then the oldest. */
export async function loadFaults(
  db: Database,
  by: 'id' | 'equipmentId',
  ids: Iterable<string>,
): Promise<TrackedFault[]> {
  return (await loadPlacedFaults(db, by, ids)).map(({ fault }) => fault).sort(worstFirst);
}

/** The open faults of these items, in the same order. It does not read those that have ended. */
export async function loadOpenFaults(db: Database, equipmentIds: Iterable<string>): Promise<TrackedFault[]> {
  const ids = await selectIds(
    db,
    `SELECT id FROM ${listedIn('fault_state INDEXED BY fault_state_by_item', 'equipmentId')} WHERE isOpen = 1`,
    [JSON.stringify([...new Set(equipmentIds)])],
  );
  return loadFaults(db, 'id', ids);
}
