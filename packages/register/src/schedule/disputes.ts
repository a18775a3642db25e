// While a conflict is open, the value that gives the earlier due date or the worse suitability applies. No list says
// which value that is for each field: the rules are run on each way of reading the records, and the results compared.

import {
  assessSuitability,
  byId,
  compareText,
  computeSchedule,
  disputedFields,
  GRADES,
  groupBy,
  isCustomFieldId,
  isScheduled,
  SUITABILITIES,
  valuesIn,
  zoneLevel,
  type Area,
  type Conflict,
  type Entity,
  type Envelope,
  type Equipment,
  type Lot,
  type Schedule,
  type ScheduleFacts,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectDocs, selectIds, selectValue } from '../database/sql';
import { findRecords } from '../store/read-records';

/** Each conflict doubles the readings. Past this many, only the strictest so far are taken further. */
const MOST_READINGS = 64;
/** No rule reads these. Leaving a field off the list only costs time. */
const LABEL_FIELDS = ['name', 'tagNo', 'description', 'location', 'circuit', 'photo', 'rfidUid'];

type Reading = NonNullable<ScheduleFacts['disputed']>;

/** Other values that one record might have. */
interface Alternative {
  record: Envelope;
  values: object;
}

interface ItemDisputes {
  conflicts: Conflict[];
  areas: Area[];
  lots: Lot[];
  alternatives: Alternative[];
}

/** By the id of the record in dispute. */
export async function openConflictsOver(
  db: Database,
  entity: Entity,
  records: readonly Envelope[],
): Promise<Map<string, Conflict[]>> {
  if (records.length === 0) return new Map();
  const sql = `SELECT doc FROM ${listedIn('conflict INDEXED BY conflict_by_entityId', 'entityId')} WHERE status = 'open'`;
  const found = await selectDocs<Conflict>(db, sql, [JSON.stringify([...new Set(records.map(({ id }) => id))])]);
  const own = found.filter((conflict) => conflict.entity === entity).sort((a, b) => compareText(a.id, b.id));
  return groupBy(own, ({ entityId }) => entityId);
}

function alternativesOf(record: Envelope, conflicts: Map<string, Conflict[]>): Alternative[] {
  return (conflicts.get(record.id) ?? []).flatMap((conflict) => {
    const fields = disputedFields(conflict, record).filter(
      (name) => !LABEL_FIELDS.includes(name) && !isCustomFieldId(name),
    );
    return fields.length > 0 ? { record, values: valuesIn(conflict.loser, fields) } : [];
  });
}

/** Those with a deletion in dispute, or an open conflict over them, their area or their lot. */
async function itemsInDispute(db: Database, items: readonly Equipment[]): Promise<Equipment[]> {
  const anyDispute = `SELECT 1 FROM conflict WHERE status = 'open' UNION ALL SELECT 1 FROM disputed_deletion LIMIT 1`;
  if (items.length === 0 || (items.length > 1 && !(await selectValue(db, anyDispute)))) return [];
  const idsOf = ({ id, areaId, lotId = '' }: Equipment): string[] => [id, areaId, lotId];
  const sql = `SELECT value AS id FROM json_each(?)
    WHERE EXISTS (SELECT 1 FROM conflict INDEXED BY conflict_by_entityId WHERE entityId = value AND status = 'open')
    OR EXISTS (SELECT 1 FROM disputed_deletion WHERE equipmentId = value)`;
  const found = new Set(await selectIds(db, sql, [JSON.stringify([...new Set(items.flatMap(idsOf))])]));
  return items.filter((item) => idsOf(item).some((id) => found.has(id)));
}

/** By item id, for those of these items that have any. It reads no other item's conflicts. */
export async function loadDisputes(db: Database, all: readonly Equipment[]): Promise<Map<string, ItemDisputes>> {
  const disputes = new Map<string, ItemDisputes>();
  const items = await itemsInDispute(db, all);
  if (items.length === 0) return disputes;

  const overItems = await openConflictsOver(db, 'equipment', items);
  const deletions = groupBy(
    await db.query<{ equipmentId: string; entity: Entity; entityId: string }>(
      `SELECT equipmentId, entity, entityId FROM ${listedIn('disputed_deletion', 'equipmentId')}`,
      [JSON.stringify([...new Set(items.map(({ id }) => id))])],
    ),
    ({ equipmentId }) => equipmentId,
  );
  const placed = items.map((item) => {
    const undone = deletions.get(item.id) ?? [];
    const own = alternativesOf(item, overItems);
    for (const { entity, entityId } of undone) {
      if (entity === 'equipment') own.unshift({ record: item, values: { deleted: false } });
      else if (!item.lotId) own.push({ record: item, values: { lotId: entityId } });
    }
    const versions = [item, ...own.map(({ values }) => values as Partial<Equipment>)];
    const idsOf = (field: 'areaId' | 'lotId'): string[] => [...new Set(versions.flatMap((one) => one[field] ?? []))];
    return { item, own, undone, areaIds: idsOf('areaId'), lotIds: idsOf('lotId') };
  });

  const allAreas = await findRecords(
    db,
    'area',
    'id',
    placed.flatMap(({ areaIds }) => areaIds),
  );
  const allLots = await findRecords(
    db,
    'lot',
    'id',
    placed.flatMap(({ lotIds }) => lotIds),
  );
  const [overAreas, overLots] = [
    await openConflictsOver(db, 'area', allAreas),
    await openConflictsOver(db, 'lot', allLots),
  ];
  const [areaById, lotById] = [byId(allAreas), byId(allLots)];
  for (const { item, own, undone, areaIds, lotIds } of placed) {
    const areas = areaIds.flatMap((id) => areaById.get(id) ?? []);
    const lots = lotIds.flatMap((id) => lotById.get(id) ?? []);
    const conflicts = [
      ...(overItems.get(item.id) ?? []),
      ...areas.flatMap(({ id }) => overAreas.get(id) ?? []),
      ...lots.flatMap(({ id }) => overLots.get(id) ?? []),
    ];
    if (conflicts.length + undone.length === 0) continue;
    const revived = lots.filter(({ id, deleted }) => deleted && undone.some(({ entityId }) => entityId === id));
    const alternatives = [
      ...revived.map((record) => ({ record, values: { deleted: false } })),
      ...own,
      ...areas.flatMap((area) => alternativesOf(area, overAreas)),
      ...lots.flatMap((lot) => alternativesOf(lot, overLots)),
    ];
    disputes.set(item.id, { conflicts, areas, lots, alternatives });
  }
  return disputes;
}

function readingWith(item: Equipment, { areas, lots }: ItemDisputes, chosen: Alternative[]): Reading {
  const valuesFor = (stored: Envelope): object =>
    Object.assign({}, ...chosen.filter(({ record }) => record === stored).map(({ values }) => values)) as object;
  const overlaid = <Stored extends Envelope>(stored?: Stored): Stored | undefined =>
    stored && { ...stored, ...valuesFor(stored) };
  const values = valuesFor(item);
  const equipment = { ...item, ...values };
  const area = overlaid(areas.find(({ id }) => id === equipment.areaId));
  const lot = overlaid(lots.find(({ id }) => id === equipment.lotId));
  return { values, area, lot: lot?.deleted ? undefined : lot, suitability: assessSuitability(equipment, area) };
}

interface Candidate<Facts = ScheduleFacts> {
  chosen: Alternative[];
  reading: Reading;
  facts: Facts;
  schedule: Schedule;
}

const byUrgency = (a: Candidate, b: Candidate): number =>
  Number(isScheduled(b.facts)) - Number(isScheduled(a.facts)) ||
  compareText(a.schedule.dueOn, b.schedule.dueOn) ||
  GRADES.indexOf(b.schedule.routineGrade) - GRADES.indexOf(a.schedule.routineGrade) ||
  compareText(a.schedule.detailedBy, b.schedule.detailedBy) ||
  a.schedule.intervalMonths - b.schedule.intervalMonths ||
  b.schedule.score - a.schedule.score ||
  zoneLevel(a.facts.surroundings.zone) - zoneLevel(b.facts.surroundings.zone);

const bySuitability = (
  { reading: { suitability: a } }: Candidate,
  { reading: { suitability: b } }: Candidate,
): number =>
  SUITABILITIES.indexOf(a.status) - SUITABILITIES.indexOf(b.status) ||
  Number(b.needsAssessment) - Number(a.needsAssessment);

/** The facts under the most urgent reading. Where readings tie, the stored values stay. */
export function strictestFacts<Facts extends ScheduleFacts>(
  stored: Facts,
  disputes: ItemDisputes | undefined,
  rework: (facts: Facts) => Facts,
): Facts {
  if (!disputes?.alternatives.length) return stored;
  const candidateOf = (chosen: Alternative[]): Candidate<Facts> => {
    const reading = readingWith(stored.equipment, disputes, chosen);
    const facts = rework({ ...stored, disputed: reading });
    return { chosen, reading, facts, schedule: computeSchedule(facts) };
  };

  let candidates = [candidateOf([])];
  const first = (count: number, order: typeof byUrgency): Candidate<Facts>[] =>
    [...candidates].sort(order).slice(0, count);
  for (const alternative of disputes.alternatives) {
    if (candidates.length > MOST_READINGS) {
      candidates = [...new Set([byUrgency, bySuitability].flatMap((order) => first(MOST_READINGS / 2, order)))];
    }
    candidates = [...candidates, ...candidates.map(({ chosen }) => candidateOf([...chosen, alternative]))];
  }
  const [urgent, worst] = [...first(1, byUrgency), ...first(1, bySuitability)] as [Candidate<Facts>, Candidate<Facts>];
  return { ...urgent.facts, disputed: { ...urgent.reading, suitability: worst.reading.suitability } };
}
