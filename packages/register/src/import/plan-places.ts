import { byId, type Area, type AreaInput, type Site } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs } from '../database/sql';
import { nameKey } from '../schedule/schedule-rows';
import { created, edited, type Edit } from '../store/edits';
import type { CellValues, RowValues } from './import.types';

export type Place = Pick<CellValues, 'site' | 'area' | 'zone' | 'environment'>;
type Demands = Pick<AreaInput, 'gasGroup' | 'dustGroup' | 'tempClass'>;

/** An accent can be stored as one character or two, and pasted text brings no-break and double spaces. */
export const placeKey = (name: string): string => nameKey(name.normalize().replace(/\s+/g, ' '));
const areaKey = ({ site, area, zone, environment }: Place): string =>
  [placeKey(site), placeKey(area), zone, environment].join('\0');

export interface PlaceChanges {
  newSites: number;
  newAreas: number;
  changedAreas: number;
  edits: Edit[];
}

/** Finds each row's site and area, and plans those that the register lacks. A name is one area for each zone and environment. */
export class PlacePlanner {
  private readonly siteIds = new Map<string, string>();
  private readonly areaIds = new Map<string, string>();
  private readonly newSites: Edit[] = [];
  private readonly newAreas = new Map<string, AreaInput>();
  private readonly demands = new Map<string, Demands>();

  private constructor(
    readonly sites: Map<string, Site>,
    readonly areas: Map<string, Area>,
    private readonly newId: () => string,
  ) {
    for (const site of sites.values()) if (!site.deleted) this.siteIds.set(placeKey(site.name), site.id);
    for (const area of areas.values()) {
      if (!area.deleted && sites.get(area.siteId)?.deleted === false)
        this.areaIds.set(areaKey(this.placeOf(area)), area.id);
    }
  }

  static async load(db: Database, newId: () => string): Promise<PlacePlanner> {
    const sites = byId(await selectDocs<Site>(db, 'SELECT doc FROM site'));
    return new PlacePlanner(sites, byId(await selectDocs<Area>(db, 'SELECT doc FROM area')), newId);
  }

  placeOf({ siteId, name, zone, environment }: Area): Place {
    return { site: this.sites.get(siteId)?.name ?? '', area: name, zone, environment };
  }

  /** An item stays in its own area when the row describes that one, even if another is just like it. */
  areaIdFor(place: Place, current: Area | undefined, { areaGroup, areaTempClass }: RowValues): string {
    const key = areaKey(place);
    const stays = current && areaKey(this.placeOf(current)) === key;
    const id = stays ? current.id : (this.areaIds.get(key) ?? this.addArea(key, place));
    if (areaGroup || areaTempClass) this.demand(id, { ...areaGroup, tempClass: areaTempClass });
    return id;
  }

  changes(): PlaceChanges {
    const newAreas = [...this.newAreas].map(([id, area]) => created('area', id, { ...area, ...this.demands.get(id) }));
    const changedAreas = [...this.demands].flatMap(([id, demands]) => {
      const area = this.areas.get(id);
      const differs = area && Object.entries(demands).some(([field, value]) => area[field as keyof Demands] !== value);
      return differs ? edited('area', area, demands) : [];
    });
    return {
      newSites: this.newSites.length,
      newAreas: newAreas.length,
      changedAreas: changedAreas.length,
      edits: [...this.newSites, ...newAreas, ...changedAreas],
    };
  }

  private addArea(key: string, { site, area: name, zone, environment }: Place): string {
    const id = this.newId();
    this.areaIds.set(key, id);
    this.newAreas.set(id, { siteId: this.siteIds.get(placeKey(site)) ?? this.addSite(site), name, zone, environment });
    return id;
  }

  private addSite(name: string): string {
    const id = this.newId();
    this.siteIds.set(placeKey(name), id);
    this.newSites.push(created('site', id, { name }));
    return id;
  }

  /** Where an area's rows disagree, the most demanding holds. Groups and classes sort that way as text. */
  private demand(id: string, stated: Demands): void {
    const demands: Record<string, string | undefined> = this.demands.get(id) ?? {};
    for (const [field, value] of Object.entries(stated))
      if (value && value > (demands[field] ?? '')) demands[field] = value;
    this.demands.set(id, demands);
  }
}
