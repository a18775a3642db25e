import {
  areaSchema,
  byId,
  equipmentSchema,
  groupBy,
  stricterFactors,
  stricterSurroundings,
  WORST_SURROUNDINGS,
  type Area,
  type Conflict,
  type Equipment,
  type RiskFactors,
  type ScheduleFacts,
  type Severity,
  type Surroundings,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectDocs } from '../database/sql';
import { worstOpenFaults } from '../faults/fault-cache';
import { findRecords } from '../store/read-records';
import { loadRounds, type RoundsByLot } from './load-rounds';

export interface ItemFacts extends ScheduleFacts {
  /** Missing while the item has arrived ahead of its area. */
  area: Area | undefined;
  worstFault: Severity | undefined;
}

export function openConflicts(db: Database): Promise<Conflict[]> {
  return selectDocs(db, `SELECT doc FROM conflict WHERE status = 'open' ORDER BY id`);
}

/** The versions that lost an unreviewed conflict, by record id. */
async function loadRivals(db: Database): Promise<{ items: Map<string, Equipment[]>; areas: Map<string, Area[]> }> {
  const losers = groupBy(await openConflicts(db), (conflict) => conflict.entity);
  const items = (losers.get('equipment') ?? []).flatMap(({ loser }) => equipmentSchema.safeParse(loser).data ?? []);
  const areas = (losers.get('area') ?? []).flatMap(({ loser }) => areaSchema.safeParse(loser).data ?? []);
  return { items: groupBy(items, ({ id }) => id), areas: groupBy(areas, ({ id }) => id) };
}

/** Gathers what each item's schedule depends on, in a fixed number of queries. */
export async function loadFacts(
  db: Database,
  items: readonly Equipment[],
  knownRounds?: RoundsByLot,
): Promise<ItemFacts[]> {
  const ids = items.map((item) => item.id);
  const idList = [JSON.stringify([...new Set(ids)])];
  const rivals = await loadRivals(db);
  const areaIds = [...items, ...[...rivals.items.values()].flat()].map((item) => item.areaId);
  const lotIds = items.flatMap((item) => item.lotId ?? []);

  const areas = byId(await findRecords(db, 'area', 'id', areaIds));
  const lots = byId((await findRecords(db, 'lot', 'id', lotIds)).filter((lot) => !lot.deleted));
  const inspections = groupBy(await findRecords(db, 'inspection', 'equipmentId', ids), (made) => made.equipmentId);
  const worstFaults = await worstOpenFaults(db, ids);
  const memberships = await selectDocs<[equipmentId: string, lotId: string]>(
    db,
    `SELECT json_array(equipmentId, lotId) AS doc FROM ${listedIn('cycle_member', 'equipmentId')}`,
    idList,
  );
  const sampledIn = groupBy(memberships, ([equipmentId]) => equipmentId);
  const rounds = await loadRounds(
    db,
    memberships.map(([, lotId]) => lotId),
    knownRounds,
  );

  const surroundingsOf = ({ areaId }: Equipment): Surroundings =>
    (rivals.areas.get(areaId) ?? []).reduce<Surroundings>(
      stricterSurroundings,
      areas.get(areaId) ?? WORST_SURROUNDINGS,
    );

  return items.map((equipment) => {
    const otherVersions = rivals.items.get(equipment.id) ?? [];
    return {
      equipment,
      area: areas.get(equipment.areaId),
      factors: otherVersions.reduce<RiskFactors>(stricterFactors, equipment),
      surroundings: otherVersions.map(surroundingsOf).reduce(stricterSurroundings, surroundingsOf(equipment)),
      lot: equipment.lotId ? lots.get(equipment.lotId) : undefined,
      inspections: inspections.get(equipment.id) ?? [],
      hasHighFault: worstFaults.get(equipment.id) === 'high',
      worstFault: worstFaults.get(equipment.id),
      rounds: (sampledIn.get(equipment.id) ?? []).flatMap(([, lotId]) => rounds.get(lotId) ?? []),
    };
  });
}

export async function loadItemFacts(db: Database, equipment: Equipment): Promise<ItemFacts> {
  const [facts] = (await loadFacts(db, [equipment])) as [ItemFacts];
  return facts;
}
