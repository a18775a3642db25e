import {
  asScheduled,
  byId,
  groupBy,
  hasPart,
  isReturnToService,
  judgedPartOf,
  judgeHistory,
  orderOf,
  severityRank,
  WORST_SURROUNDINGS,
  type Area,
  type Equipment,
  type Inspection,
  type JudgedBrief,
  type JudgedInspection,
  type Membership,
  type ScheduleFacts,
  type Severity,
  type Site,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { listedIn, selectDocs } from '../database/sql';
import { worstOpenFaults } from '../faults/fault-cache';
import { findRecords } from '../store/read-records';
import { loadDisputes, strictestFacts } from './disputes';
import { byItem } from './load-histories';
import { findCycleMembers, loadRounds, type CycleMember } from './load-rounds';
import { keepVerdicts } from './verdict-cache';

export interface ItemFacts extends ScheduleFacts {
  inspections: readonly JudgedInspection[];
  site: Site | undefined;
  worstFault: Severity | undefined;
  /** Its inspections as they are stored, with no verdict. */
  recorded: readonly Inspection[];
}

/** Enough to work out an item's cached rows. */
export type BriefFacts = ScheduleFacts & Omit<ItemFacts, 'inspections' | 'recorded'>;

type Records = Omit<ItemFacts, 'inspections' | 'factors' | 'surroundings' | 'hasHighFault'>;

/** Works out an item's facts from its records. To try another version of one, pass `{ ...facts, equipment }`. */
export function factsOf(records: Records): ItemFacts {
  const { equipment, area, site, lot, recorded, worstFault, highFaults, rounds, returns, disputed } = records;
  const applying = asScheduled(records);
  const { inspections, installations } = judgeHistory(applying.equipment, recorded, records.installations);
  return {
    equipment,
    area,
    site,
    lot,
    recorded,
    inspections,
    installations,
    disputed,
    factors: applying.equipment,
    surroundings: applying.area ?? WORST_SURROUNDINGS,
    worstFault,
    hasHighFault: worstFault === 'high',
    highFaults,
    rounds,
    returns,
  };
}

/** What has happened to an item, as against what and where it is. */
type History = Omit<Records, 'equipment' | 'area' | 'site' | 'lot' | 'disputed'>;

export const NO_HISTORY: History = {
  recorded: [],
  installations: [],
  worstFault: undefined,
  highFaults: [],
  rounds: [],
  returns: [],
};

/** For an item that is not stored yet. */
export function newItemFacts(equipment: Equipment, area: Area | undefined, site: Site | undefined): ItemFacts {
  return factsOf({ equipment, area, site, lot: undefined, ...NO_HISTORY });
}

function findHighFaults(
  db: Database,
  ids: string[],
): Promise<(ItemFacts['highFaults'][0] & { equipmentId: string })[]> {
  return selectDocs(
    db,
    `SELECT json_object('equipmentId', equipmentId, 'raisedOn', raisedOn,
       'endedOn', iif(isOpen, NULL, coalesce(substr(endedAt, 1, 10), raisedOn)),
       'inspectionId', (SELECT doc->>'inspectionId' FROM fault WHERE fault.id = fault_state.id)) AS doc
     FROM ${listedIn('fault_state INDEXED BY fault_state_by_item', 'equipmentId')}
     WHERE severity = ? AND state != 'withdrawn'`,
    [JSON.stringify([...new Set(ids)]), severityRank('high')],
  );
}

async function loadMemberships(db: Database, members: CycleMember[]): Promise<Map<string, Membership[]>> {
  const rounds = await loadRounds(
    db,
    members.map(({ lotId }) => lotId),
  );
  return new Map(
    [...byItem(members)].map(([id, lots]) => [
      id,
      lots.flatMap(({ lotId, parts }) => (rounds.get(lotId) ?? []).map((round) => ({ round, parts }))),
    ]),
  );
}

const missedAFailure = ({ round, parts }: Membership): boolean =>
  round.failureGroups.length > 0 && round.cycles.some((cycle) => hasPart(parts, cycle, 'outOfService'));

type Places = Pick<Records, 'equipment' | 'area' | 'site' | 'lot'>;

export async function loadPlaces(
  database: Database,
  items: readonly Equipment[],
): Promise<(equipment: Equipment) => Places> {
  const areaIds = [...new Set(items.map((item) => item.areaId))];
  const lotIds = items.flatMap((item) => item.lotId ?? []);
  const found = await readTogether(database, (db) => ({
    areas: findRecords(db, 'area', 'id', areaIds),
    sites: selectDocs<Site>(db, `SELECT doc FROM site WHERE id IN (SELECT siteId FROM ${listedIn('area', 'id')})`, [
      JSON.stringify(areaIds),
    ]),
    lots: findRecords(db, 'lot', 'id', lotIds),
  }));
  const [areas, sites, lots] = [byId(found.areas), byId(found.sites), byId(found.lots.filter((lot) => !lot.deleted))];
  return (equipment) => {
    const area = areas.get(equipment.areaId);
    return { equipment, area, site: area && sites.get(area.siteId), lot: lots.get(equipment.lotId ?? '') };
  };
}

/** Reads these items' areas, sites, lots and disputes. Gives the way to make an item's facts of them and its history. */
export async function loadPlacing<Facts extends Records & BriefFacts>(
  db: Database,
  items: readonly Equipment[],
  workOut: (records: Records) => Facts,
): Promise<(equipment: Equipment, history: History) => Facts> {
  const disputes = await loadDisputes(db, items);
  const placesOf = await loadPlaces(db, items);
  return (equipment, history) => {
    const { area, site, lot } = placesOf(equipment);
    return strictestFacts<Facts>(
      workOut({ equipment, area, site, lot, ...history }),
      disputes.get(equipment.id),
      workOut,
    );
  };
}

/** Reads the inspections of `inspectedIds` only. */
async function gatherFacts<Facts extends Records & BriefFacts>(
  database: Database,
  items: readonly Equipment[],
  inspectedIds: string[],
  workOut: (records: Records) => Facts,
): Promise<Facts[]> {
  if (items.length === 0) return [];
  const ids = items.map((item) => item.id);
  const place = await loadPlacing(database, items, workOut);
  const found = await readTogether(database, (db) => ({
    inspections: findRecords(db, 'inspection', 'equipmentId', inspectedIds).then(byItem),
    installations: findRecords(db, 'installation', 'equipmentId', ids).then(byItem),
    worstFaults: worstOpenFaults(db, ids),
    highFaults: findHighFaults(db, ids).then(byItem),
    members: findCycleMembers(db, 'equipmentId', ids),
  }));
  const memberships = await loadMemberships(database, found.members);
  const absentIds = ids.filter((id) => memberships.get(id)?.some(missedAFailure));
  const revisions = await findRecords(database, 'revision', 'entityId', absentIds);
  const returns = groupBy(revisions.filter(isReturnToService), ({ entityId }) => entityId);

  return items.map((equipment) => {
    const { id } = equipment;
    return place(equipment, {
      recorded: found.inspections.get(id) ?? [],
      installations: found.installations.get(id) ?? [],
      worstFault: found.worstFaults.get(id),
      highFaults: found.highFaults.get(id) ?? [],
      rounds: memberships.get(id) ?? [],
      returns: returns.get(id)?.map((edit) => orderOf(edit.orderAt ?? edit.updatedAt, edit.receivedAt)) ?? [],
    });
  });
}

/** Gathers what each item's schedule depends on, in a fixed number of queries. */
export function loadFacts(db: Database, items: readonly Equipment[]): Promise<ItemFacts[]> {
  return gatherFacts(
    db,
    items,
    items.map(({ id }) => id),
    factsOf,
  );
}

/** For the write path: takes the verdicts that are `cached`, and caches the others. It gives no promised order. */
export async function loadBriefFacts(
  db: Database,
  items: readonly Equipment[],
  cached: ReadonlyMap<string, JudgedBrief[]>,
): Promise<BriefFacts[]> {
  // Some reading of their disputes would give other verdicts.
  const misjudged = new Set<Equipment>();
  const unjudgedIds = items.map(({ id }) => id).filter((id) => !cached.has(id));
  const gathered = await gatherFacts(db, items, unjudgedIds, (records) => {
    const facts: Records & BriefFacts = factsOf(records);
    const { equipment, disputed } = records;
    const verdicts = cached.get(equipment.id);
    if (!verdicts) return facts;
    if (disputed && judgedPartOf(asScheduled(records).equipment) !== judgedPartOf(equipment)) misjudged.add(equipment);
    facts.inspections = verdicts;
    return facts;
  });
  await keepVerdicts(
    db,
    gathered.filter(({ equipment, disputed }) => !disputed && !cached.has(equipment.id)),
  );
  return [...gathered.filter(({ equipment }) => !misjudged.has(equipment)), ...(await loadFacts(db, [...misjudged]))];
}

export async function loadItemFacts(db: Database, equipment: Equipment): Promise<ItemFacts> {
  const [facts] = (await loadFacts(db, [equipment])) as [ItemFacts];
  return facts;
}
