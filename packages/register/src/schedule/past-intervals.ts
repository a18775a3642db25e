import {
  asScheduled,
  assessRisk,
  byId,
  groupBy,
  recordBefore,
  WORST_SURROUNDINGS,
  type Day,
  type Envelope,
  type InspectionTerms,
  type Revision,
} from '@hei/shared';
import { endOf } from '../as-at/rewind';
import type { Database } from '../database/database.types';
import { findRecords } from '../store/read-records';
import type { ItemFacts } from './load-facts';

type Interval = Pick<InspectionTerms, 'intervalMonths' | 'movable'>;

export interface FactsWithPast extends ItemFacts {
  /** Gives nothing for a day before the item was entered, which the register knows nothing of. */
  intervalOn?(day: Day): Interval | undefined;
}

async function revisionsOf(db: Database, ids: string[]): Promise<Map<string, Revision[]>> {
  return groupBy(await findRecords(db, 'revision', 'entityId', ids), ({ entityId }) => entityId);
}

/** Adds each item's interval on a past day, found by undoing the later edits of the item, its area and its lot. */
export async function withPastIntervals(db: Database, items: readonly ItemFacts[]): Promise<FactsWithPast[]> {
  const scheduled = items.map(asScheduled);
  const itemEdits = await revisionsOf(
    db,
    items.map(({ equipment }) => equipment.id),
  );
  const changes = [...itemEdits.values()].flat().flatMap((revision) => revision.changes);
  const formerIds = (name: string): string[] =>
    changes.flatMap(({ field, from }) => (field === name && typeof from === 'string' ? from : []));
  const areas = byId([
    ...(await findRecords(db, 'area', 'id', formerIds('areaId'))),
    ...scheduled.flatMap(({ area }) => area ?? []),
  ]);
  const lots = byId([
    ...(await findRecords(db, 'lot', 'id', formerIds('lotId'))),
    ...scheduled.flatMap(({ lot }) => lot ?? []),
  ]);
  const edits = new Map([...itemEdits, ...(await revisionsOf(db, [...areas.keys(), ...lots.keys()]))]);

  function intervalOn(facts: ItemFacts, day: Day): Interval | undefined {
    if (day < facts.equipment.createdOn) return undefined;
    const asItWas = <Stored extends Envelope | undefined>(record: Stored): Stored =>
      record && recordBefore(record, edits.get(record.id) ?? [], endOf(day));
    const item = asItWas(asScheduled(facts).equipment);
    const [area = WORST_SURROUNDINGS, lot] = [asItWas(areas.get(item.areaId)), asItWas(lots.get(item.lotId ?? ''))];
    const { intervalMonths } = assessRisk(item, area, lot?.deleted ? undefined : lot?.intervalMonths);
    return { intervalMonths, movable: item.movable };
  }
  return items.map((facts) => ({ intervalOn: (day) => intervalOn(facts, day), ...facts }));
}
