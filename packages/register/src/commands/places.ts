import {
  ambientProblems,
  areaInputSchema,
  nameKey,
  parseOrRefuse,
  Refusal,
  refuseIfAny,
  siteInputSchema,
  t,
  type Area,
  type AreaInput,
  type Site,
  type SiteInput,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectCount } from '../database/sql';
import type { Register } from '../register';
import { commit, type CommitOptions } from '../store/commit';
import { created, deleted, edited, type Edit } from '../store/edits';
import { findRecords, liveRecords, requireLive, requireRecord } from '../store/read-records';
import { patched } from './patch';

export function refuseTakenName(name: string, id: string, siblings: { id: string; name: string }[]): void {
  const holder = siblings.find((other) => other.id !== id && nameKey(other.name) === nameKey(name));
  if (!holder) return;
  throw new Refusal([
    { code: 'name-taken', field: 'name', relatedId: holder.id, message: t('refusals.nameTaken', { name }) },
  ]);
}

async function refuseIfHoldsEquipment(db: Database, name: string, areas: Area[]): Promise<void> {
  const count = await selectCount(db, `schedule WHERE areaId IN ${JSON_LIST}`, [
    JSON.stringify(areas.map(({ id }) => id)),
  ]);
  if (count > 0)
    throw new Refusal([{ code: 'holds-equipment', message: t('refusals.holdsEquipment', { name, count }) }]);
}

export function createSite(register: Register, input: SiteInput): Promise<string> {
  return register.write(async (tx) => {
    const id = tx.newId();
    const fields = parseOrRefuse(siteInputSchema, input);
    refuseTakenName(fields.name, id, await liveRecords(tx.db, 'site'));
    await commit(tx, [[created('site', id, fields)]]);
    return id;
  });
}

export async function planSiteUpdate(db: Database, site: Site, patch: Partial<SiteInput>): Promise<Edit> {
  const { changed } = patched(siteInputSchema, site, patch);
  if (changed.name) refuseTakenName(changed.name, site.id, await liveRecords(db, 'site'));
  return edited('site', site, { ...changed, deleted: false });
}

/** Saving a site that another device deleted brings it back. */
export function updateSite(
  register: Register,
  id: string,
  patch: Partial<SiteInput>,
  options?: CommitOptions,
): Promise<void> {
  return register.write(async (tx) => {
    await commit(tx, [[await planSiteUpdate(tx.db, await requireRecord(tx.db, 'site', id), patch)]], options);
  });
}

export async function planSiteDeletion(db: Database, site: Site): Promise<Edit[]> {
  const areas = await findRecords(db, 'area', 'siteId', [site.id]);
  await refuseIfHoldsEquipment(db, site.name, areas);
  const lots = await findRecords(db, 'lot', 'siteId', [site.id]);
  const contents = [...areas.map((area) => deleted('area', area)), ...lots.map((lot) => deleted('lot', lot))];
  return [deleted('site', site), ...contents.filter(({ previous }) => !previous?.deleted)];
}

/** Its empty areas and lots go with it. */
export function deleteSite(register: Register, id: string): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [await planSiteDeletion(tx.db, await requireRecord(tx.db, 'site', id))]),
  );
}

/** One location can span several zones, so a name is only taken within a zone and environment. */
async function refuseTakenAreaName(
  db: Database,
  id: string,
  { siteId, name, zone, environment }: AreaInput,
): Promise<void> {
  const areas = await findRecords(db, 'area', 'siteId', [siteId]);
  const alike = areas.filter((area) => !area.deleted && area.zone === zone && area.environment === environment);
  refuseTakenName(name, id, alike);
}

export function createArea(register: Register, input: AreaInput): Promise<string> {
  return register.write(async (tx) => {
    const id = tx.newId();
    const fields = parseOrRefuse(areaInputSchema, input);
    await requireLive(tx.db, 'site', fields.siteId, 'siteId');
    refuseIfAny(ambientProblems(fields));
    await refuseTakenAreaName(tx.db, id, fields);
    await commit(tx, [[created('area', id, fields)]]);
    return id;
  });
}

export async function planAreaUpdate(db: Database, area: Area, patch: Partial<AreaInput>): Promise<Edit> {
  const { next, changed } = patched(areaInputSchema, area, { ...patch, siteId: area.siteId });
  refuseIfAny(ambientProblems(next));
  // Correcting a zone is never blocked, so only a new name is checked.
  if ('name' in changed) await refuseTakenAreaName(db, area.id, next);
  return edited('area', area, { ...changed, deleted: false });
}

/** Saving an area that another device deleted brings it back. */
export function updateArea(
  register: Register,
  id: string,
  patch: Partial<Omit<AreaInput, 'siteId'>>,
  options?: CommitOptions,
): Promise<void> {
  return register.write(async (tx) => {
    await commit(tx, [[await planAreaUpdate(tx.db, await requireRecord(tx.db, 'area', id), patch)]], options);
  });
}

export async function planAreaDeletion(db: Database, area: Area): Promise<Edit> {
  await refuseIfHoldsEquipment(db, area.name, [area]);
  return deleted('area', area);
}

export function deleteArea(register: Register, id: string): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [[await planAreaDeletion(tx.db, await requireRecord(tx.db, 'area', id))]]),
  );
}
