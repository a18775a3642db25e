import {
  asScheduled,
  byId,
  groupBy,
  hasPart,
  isReturnToService,
  judgeHistory,
  orderOf,
  severityRank,
  WORST_SURROUNDINGS,
  type Area,
  type Equipment,
  type Inspection,
  type Membership,
  type ScheduleFacts,
  type Severity,
  type Site,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectDocs } from '../database/sql';
import { worstOpenFaults } from '../faults/fault-cache';
import { findRecords } from '../store/read-records';
import { loadDisputes, strictestFacts } from './disputes';
import { byItem } from './load-histories';
import { findCycleMembers, loadRounds } from './load-rounds';

export interface ItemFacts extends ScheduleFacts {
  site: Site | undefined;
  worstFault: Severity | undefined;
  /** Its inspections as they are stored, with no verdict. */
  recorded: readonly Inspection[];
}

type Records = Omit<ItemFacts, 'inspections' | 'factors' | 'surroundings' | 'hasHighFault'>;

/** Works out an item's facts from its records. To try another version of one, pass `{ ...facts, equipment }`. */
function factsOf(records: Records): ItemFacts {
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

/** For an item that is not stored yet. */
export function newItemFacts(equipment: Equipment, area: Area | undefined, site: Site | undefined): ItemFacts {
  const nothing = { recorded: [], installations: [], highFaults: [], rounds: [], returns: [] };
  return factsOf({ equipment, area, site, lot: undefined, worstFault: undefined, ...nothing });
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

async function loadMemberships(db: Database, ids: string[]): Promise<Map<string, Membership[]>> {
  const members = await findCycleMembers(db, 'equipmentId', ids);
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

/** Gathers what each item's schedule depends on, in a fixed number of queries. */
export async function loadFacts(db: Database, items: readonly Equipment[]): Promise<ItemFacts[]> {
  const ids = items.map((item) => item.id);
  const disputes = await loadDisputes(db, items);
  const areaIds = items.map((item) => item.areaId);
  const lotIds = items.flatMap((item) => item.lotId ?? []);

  const areas = byId(await findRecords(db, 'area', 'id', areaIds));
  const siteIds = [...areas.values()].map(({ siteId }) => siteId);
  const sites = byId(await findRecords(db, 'site', 'id', siteIds));
  const lots = byId((await findRecords(db, 'lot', 'id', lotIds)).filter((lot) => !lot.deleted));
  const inspections = byItem(await findRecords(db, 'inspection', 'equipmentId', ids));
  const installations = byItem(await findRecords(db, 'installation', 'equipmentId', ids));
  const worstFaults = await worstOpenFaults(db, ids);
  const highFaults = byItem(await findHighFaults(db, ids));
  const memberships = await loadMemberships(db, ids);
  const absentIds = ids.filter((id) => memberships.get(id)?.some(missedAFailure));
  const revisions = await findRecords(db, 'revision', 'entityId', absentIds);
  const returns = groupBy(revisions.filter(isReturnToService), ({ entityId }) => entityId);

  return items.map((equipment) => {
    const { id, areaId, lotId } = equipment;
    const area = areas.get(areaId);
    const facts = factsOf({
      equipment,
      area,
      site: area && sites.get(area.siteId),
      lot: lotId ? lots.get(lotId) : undefined,
      recorded: inspections.get(id) ?? [],
      installations: installations.get(id) ?? [],
      worstFault: worstFaults.get(id),
      highFaults: highFaults.get(id) ?? [],
      rounds: memberships.get(id) ?? [],
      returns: returns.get(id)?.map((edit) => orderOf(edit.orderAt ?? edit.updatedAt, edit.receivedAt)) ?? [],
    });
    return strictestFacts(facts, disputes.get(id), factsOf);
  });
}

export async function loadItemFacts(db: Database, equipment: Equipment): Promise<ItemFacts> {
  const [facts] = (await loadFacts(db, [equipment])) as [ItemFacts];
  return facts;
}
