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

/** Where each inspection was made, by its id. One stored in format 1 does not say, so the edit history is asked. */
export async function placesOf(db: Database, inspections: readonly Inspection[]): Promise<Map<string, ReportedPlace>> {
  const unplaced = inspections.filter(({ place }) => !place);
  const instants = unplaced.map(({ performedAt }) => performedAt);
  const items = await recordsAt(
    db,
    'equipment',
    unplaced.map(({ equipmentId }) => equipmentId),
    instants,
  );
  const areas = await recordsAt(
    db,
    'area',
    items.map((item) => item?.areaId),
    instants,
  );
  const sites = await recordsAt(
    db,
    'site',
    areas.map((area) => area?.siteId),
    instants,
  );

  const places = new Map<string, ReportedPlace>(
    unplaced.map(({ id }, index) => [
      id,
      { siteId: areas[index]?.siteId, siteName: sites[index]?.name, area: areas[index] },
    ]),
  );
  for (const { id, place } of inspections) {
    if (place)
      places.set(id, {
        siteId: place.siteId,
        siteName: place.siteName,
        area: { name: place.areaName, zone: place.zone },
      });
  }
  const keptIds = await keptSiteIds(db, [...places.values()]);
  for (const place of places.values()) place.siteId = keptIds.get(place.siteId) ?? place.siteId;
  return places;
}
