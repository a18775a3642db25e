import { areaLabel, byId, compareText, nameKey, type Area, type CustomField, type Lot } from '@hei/shared';
import { selectDocs } from '../database/sql';
import type { Register } from '../register';
import { findRecords, liveRecords, requireRecord } from '../store/read-records';

// What dropdowns offer. These count nothing, so they cost the same however much equipment there is.

export type AreaChoice = Area & {
  siteName: string;
  /** No two areas have the same one. */
  label: string;
};

/** Works out each name's key once, and not at every comparison. Items with the same names keep their order. */
function inNameOrder<Item>(items: Item[], namesOf: (item: Item) => string[]): Item[] {
  return items
    .map((item) => ({ item, key: namesOf(item).map(nameKey).join('\0') }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);
}

/** By site and then name. `currentId` is listed even if another device deleted it. */
export function listAreaChoices(register: Register, currentId?: string): Promise<AreaChoice[]> {
  return register.read(async ({ db }) => {
    const areas = await selectDocs<Area>(db, `SELECT doc FROM area WHERE NOT doc->>'deleted' OR id = ?`, [
      currentId ?? null,
    ]);
    const sites = byId(
      await findRecords(
        db,
        'site',
        'id',
        areas.map((area) => area.siteId),
      ),
    );
    const sorted = inNameOrder(
      areas
        .map((area) => ({ ...area, siteName: sites.get(area.siteId)?.name ?? '' }))
        .sort((a, b) => a.zone - b.zone || compareText(a.id, b.id)),
      ({ siteName, name }) => [siteName, name],
    );
    const seen = new Map<string, number>();
    return sorted.map((area) => {
      const label = areaLabel(area, area.siteName);
      // A corrected zone, or two devices offline, can leave areas that are alike in every way.
      const count = (seen.get(label) ?? 0) + 1;
      seen.set(label, count);
      return { ...area, label: count > 1 ? `${label} (${count})` : label };
    });
  });
}

export function listLotChoices(register: Register, siteId?: string): Promise<Lot[]> {
  return register.read(async ({ db }) => {
    const lots = siteId ? await findRecords(db, 'lot', 'siteId', [siteId]) : await liveRecords(db, 'lot');
    return inNameOrder(
      lots.filter((lot) => !lot.deleted),
      ({ name }) => [name],
    );
  });
}

export function getCustomField(register: Register, id: string): Promise<CustomField> {
  return register.read(({ db }) => requireRecord(db, 'customField', id));
}
