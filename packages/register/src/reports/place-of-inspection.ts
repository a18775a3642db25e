import { byId, groupBy, recordBefore, type Area, type Inspection, type Instant, type RecordOf } from '@hei/shared';
import type { Database } from '../database/database.types';
import { findRecords } from '../store/read-records';
import { successorOf } from '../sync/successor';

export interface ReportedPlace {
  siteId?: string;
  siteName?: string;
  area?: Pick<Area, 'name' | 'zone'>;
}

/** Each record as it was at its instant, found by undoing the edits made since. */
async function recordsAt<E extends 'equipment' | 'area' | 'site'>(
  db: Database,
  entity: E,
  ids: readonly (string | undefined)[],
  instants: readonly Instant[],
): Promise<(RecordOf<E> | undefined)[]> {
  const known = ids.flatMap((id) => id ?? []);
  const records = byId(await findRecords(db, entity, 'id', known));
  const revisions = groupBy(await findRecords(db, 'revision', 'entityId', known), ({ entityId }) => entityId);
  return instants.map((instant, index) => {
    const record = records.get(ids[index] ?? '');
    return record && recordBefore(record, revisions.get(record.id) ?? [], instant);
  });
}

/** For each of these sites that was merged as a duplicate, the id of the one that was kept. */
async function keptSiteIds(db: Database, places: readonly ReportedPlace[]): Promise<Map<string | undefined, string>> {
  const keptIds = new Map<string | undefined, string>();
  const siteIds = places.flatMap(({ siteId }) => siteId ?? []);
  for (const site of await findRecords(db, 'site', 'id', siteIds)) {
    const kept = await successorOf(db, 'site', site);
    if (kept) keptIds.set(site.id, kept.id);
  }
  return keptIds;
}

async function withKeptSites(db: Database, places: readonly ReportedPlace[]): Promise<ReportedPlace[]> {
  const keptIds = await keptSiteIds(db, places);
  return places.map((place) => ({ ...place, siteId: keptIds.get(place.siteId) ?? place.siteId }));
}

/** Where each item was at its instant, by the edit history. */
export async function placesAt(
  db: Database,
  itemIds: readonly (string | undefined)[],
  instants: readonly Instant[],
): Promise<ReportedPlace[]> {
  const areaIds = (await recordsAt(db, 'equipment', itemIds, instants)).map((item) => item?.areaId);
  const areas = await recordsAt(db, 'area', areaIds, instants);
  const siteIds = areas.map((area) => area?.siteId);
  const sites = await recordsAt(db, 'site', siteIds, instants);
  const places = areas.map((area, index) => ({ siteId: area?.siteId, siteName: sites[index]?.name, area }));
  return withKeptSites(db, places);
}

/** Where each inspection was made, by its id. One stored in format 1 does not say, so the edit history is asked. */
export async function placesOf(db: Database, inspections: readonly Inspection[]): Promise<Map<string, ReportedPlace>> {
  const inferred = await placesAt(
    db,
    inspections.map(({ place, equipmentId }) => (place ? undefined : equipmentId)),
    inspections.map(({ performedAt }) => performedAt),
  );
  const stated = await withKeptSites(
    db,
    inspections.map(({ place }) =>
      place ? { siteId: place.siteId, siteName: place.siteName, area: { name: place.areaName, zone: place.zone } } : {},
    ),
  );
  return new Map(inspections.map(({ id, place }, index) => [id, (place ? stated : inferred)[index] ?? {}]));
}

/** Those of these inspections that were made at the site, wherever their items are now. With no site, all of them. */
export async function madeAtSite(db: Database, ids: string[], siteId: string | undefined): Promise<string[]> {
  if (!siteId) return ids;
  const places = await placesOf(db, await findRecords(db, 'inspection', 'id', ids));
  return ids.filter((id) => places.get(id)?.siteId === siteId);
}
