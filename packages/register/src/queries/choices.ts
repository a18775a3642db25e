import { byId, type Area, type Lot } from '@hei/shared';
import { selectDocs } from '../database/sql';
import type { Register } from '../register';
import { findRecords, liveRecords } from '../store/read-records';
import { byName } from './overview';

// What dropdowns offer. These count nothing, so they cost the same however much equipment there is.

export type AreaChoice = Area & { siteName: string };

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
    return areas
      .map((area) => ({ ...area, siteName: sites.get(area.siteId)?.name ?? '' }))
      .sort((a, b) => byName({ name: a.siteName }, { name: b.siteName }) || byName(a, b) || a.zone - b.zone);
  });
}

export function listLotChoices(register: Register, siteId?: string): Promise<Lot[]> {
  return register.read(async ({ db }) => {
    const lots = siteId ? await findRecords(db, 'lot', 'siteId', [siteId]) : await liveRecords(db, 'lot');
    return lots.filter((lot) => !lot.deleted).sort(byName);
  });
}
