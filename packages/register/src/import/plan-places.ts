import { byId, groupBy, nameKey, t, type Area, type AreaInput, type Revision, type Site } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs } from '../database/sql';
import { created, edited, type Edit } from '../store/edits';
import { findRecords } from '../store/read-records';
import { valuesEditedAway } from './app-edits';
import type { CellValues, RowValues } from './import.types';

export type Place = Pick<CellValues, 'site' | 'area' | 'zone' | 'environment'>;

/** What an area demands of its equipment, and which way each figure is stricter. Groups and classes sort so as text. */
const DEMANDS = {
  gasGroup: 'higher',
  dustGroup: 'higher',
  tempClass: 'higher',
  maxSurfaceTemp: 'lower',
  ambientMin: 'lower',
  ambientMax: 'higher',
} as const;
type Demand = keyof typeof DEMANDS;
type Demands = Pick<AreaInput, Demand>;
const DEMAND_NAMES = Object.keys(DEMANDS) as Demand[];

export interface PlaceChanges {
  newSites: number;
  newAreas: number;
  changedAreas: number;
  edits: Edit[];
}

/** Deleted ones too. */
export async function loadPlaces(db: Database): Promise<{ sites: Map<string, Site>; areas: Map<string, Area> }> {
  const sites = byId(await selectDocs<Site>(db, 'SELECT doc FROM site'));
  return { sites, areas: byId(await selectDocs<Area>(db, 'SELECT doc FROM area')) };
}

export function demandsOf(values: RowValues): Demands {
  return {
    gasGroup: values.areaGroup?.gasGroup,
    dustGroup: values.areaGroup?.dustGroup,
    tempClass: values.areaTempClass,
    maxSurfaceTemp: values.areaMaxSurfaceTemp,
    ambientMin: values.areaAmbientMin ?? values.areaAmbient?.ambientMin,
    ambientMax: values.areaAmbientMax ?? values.areaAmbient?.ambientMax,
  };
}

/** Finds each row's site and area, and plans those that the register lacks. A name is one area for each zone and environment. */
export class PlacePlanner {
  private readonly keys = new Map<string, string>();
  private readonly siteIds = new Map<string, string>();
  private readonly areaIds = new Map<string, string>();
  /** The present names of renamed sites, by the keys of their former ones. */
  private readonly renamedSites = new Map<string, string>();
  private readonly newSites: Edit[] = [];
  private readonly newAreas = new Map<string, AreaInput>();
  private readonly raised = new Map<string, Demands>();

  private constructor(
    readonly sites: Map<string, Site>,
    private readonly areas: Map<string, Area>,
    private readonly revisions: Map<string, Revision[]>,
    private readonly newId: () => string,
  ) {
    const liveSites = [...sites.values()].filter(({ deleted }) => !deleted);
    for (const { id, name } of liveSites) {
      this.siteIds.set(this.keyOf(name), id);
      for (const former of this.editedAway(id, 'name')) this.renamedSites.set(this.keyOf(String(former)), name);
    }
    const liveAreas = [...areas.values()].filter((area) => !area.deleted && sites.get(area.siteId)?.deleted === false);
    // A former name still finds an area, unless another has it now.
    for (const area of liveAreas) {
      for (const former of this.editedAway(area.id, 'name'))
        this.areaIds.set(this.areaKey({ ...this.placeOf(area), area: String(former) }), area.id);
    }
    for (const area of liveAreas) this.areaIds.set(this.areaKey(this.placeOf(area)), area.id);
  }

  static async load(db: Database, newId: () => string): Promise<PlacePlanner> {
    const { sites, areas } = await loadPlaces(db);
    const revisions = await findRecords(db, 'revision', 'entityId', [...sites.keys(), ...areas.keys()]);
    return new PlacePlanner(
      sites,
      areas,
      groupBy(revisions, ({ entityId }) => entityId),
      newId,
    );
  }

  /** The `nameKey`, worked out once for each of a file's few names. */
  keyOf(name = ''): string {
    let key = this.keys.get(name);
    if (key === undefined) this.keys.set(name, (key = nameKey(name)));
    return key;
  }

  /** The name that a site has now, if it has been renamed. */
  presentName(site: string): string {
    const key = this.keyOf(site);
    return this.siteIds.has(key) ? site : (this.renamedSites.get(key) ?? site);
  }

  siteKeyOfArea(areaId: string): string {
    return this.keyOf(this.sites.get(this.areas.get(areaId)?.siteId ?? '')?.name);
  }

  /** Of a site that the register has, or that an earlier row adds. */
  siteIdOf(name: string | undefined): string | undefined {
    return this.siteIds.get(this.keyOf(name));
  }

  siteIdsOf(keys: ReadonlySet<unknown>): string[] {
    return [...this.sites.values()].filter(({ name }) => keys.has(this.keyOf(name))).map(({ id }) => id);
  }

  placeOf({ siteId, name, zone, environment }: Area): Place {
    return { site: this.sites.get(siteId)?.name ?? '', area: name, zone, environment };
  }

  /** An item stays in its own area when the row describes that one, even if another is just like it. */
  findArea(place: Place, current: Area | undefined): string | undefined {
    const key = this.areaKey(place);
    return current && this.areaKey(this.placeOf(current)) === key ? current.id : this.areaIds.get(key);
  }

  /** The row describes the area as it was before someone edited it. */
  describesFormerly(place: Place, area: Area): boolean {
    const everHad = (field: 'name' | 'zone' | 'environment', value: unknown): boolean =>
      [area[field], ...this.editedAway(area.id, field)].some(
        (held) => this.keyOf(String(held)) === this.keyOf(String(value)),
      );
    return (
      this.keyOf(place.site) === this.siteKeyOfArea(area.id) &&
      everHad('name', place.area) &&
      everHad('zone', place.zone) &&
      everHad('environment', place.environment)
    );
  }

  /** Finds or plans the area. One that is made by moving items to another zone keeps the demands of the old one. */
  areaIdFor(place: Place, from: Area | undefined): string {
    const id = this.findArea(place, from) ?? this.addArea(place);
    if (from && this.newAreas.has(id) && this.keyOf(from.name) === this.keyOf(place.area))
      this.demand(id, from, () => false);
    return id;
  }

  /** The most demanding value holds, unless the app edited it away. Gives the values that were not taken. */
  demand(id: string, stated: Demands, undoesEdit: () => boolean): Record<'stated' | 'held', string | number>[] {
    const refused = [];
    const area = this.areas.get(id);
    for (const name of DEMAND_NAMES) {
      const value = stated[name];
      const held = this.raised.get(id)?.[name] ?? area?.[name];
      if (value === undefined || value === held) continue;
      const isStricter = held === undefined || value > held === (DEMANDS[name] === 'higher');
      if (isStricter && (!this.editedAway(id, name).includes(value) || undoesEdit()))
        this.raised.set(id, { ...this.raised.get(id), [name]: value });
      else refused.push({ stated: value, held: held ?? t('importing.describe.blank') });
    }
    return refused;
  }

  changes(): PlaceChanges {
    const newAreas = [...this.newAreas].map(([id, area]) => created('area', id, { ...area, ...this.raised.get(id) }));
    const changedAreas = [...this.raised].flatMap(([id, demands]) => {
      const area = this.areas.get(id);
      return area ? edited('area', area, demands) : [];
    });
    return {
      newSites: this.newSites.length,
      newAreas: newAreas.length,
      changedAreas: changedAreas.length,
      edits: [...this.newSites, ...newAreas, ...changedAreas],
    };
  }

  private editedAway(id: string, field: string): unknown[] {
    return valuesEditedAway(this.revisions.get(id) ?? [], field);
  }

  private areaKey({ site, area, zone, environment }: Place): string {
    return `${this.keyOf(site)}\0${this.keyOf(area)}\0${zone}\0${environment}`;
  }

  private addArea(place: Place): string {
    const { site, area: name, zone, environment } = place;
    const id = this.newId();
    this.areaIds.set(this.areaKey(place), id);
    this.newAreas.set(id, {
      siteId: this.siteIdOf(site) ?? this.addSite(site),
      name,
      zone,
      environment,
    });
    return id;
  }

  private addSite(name: string): string {
    const id = this.newId();
    this.siteIds.set(this.keyOf(name), id);
    this.newSites.push(created('site', id, { name }));
    return id;
  }
}
