import type { Area, Equipment, Lot } from '../records';
import { assessSuitability, type Suitability } from './suitability';

/** An item with the area and lot that it is in, as they are stored. */
export interface PlacedItem {
  equipment: Equipment;
  /** Missing while the item has arrived ahead of its area. */
  area: Area | undefined;
  lot: Lot | undefined;
  /** What `suitabilityOf` gives, set by a caller whose rules would otherwise work it out several times. */
  assessed?: Suitability;
  /** While conflicts are open: the way of reading them that makes the item due soonest. */
  disputed?: {
    /** Laid over the item's own. */
    values: Partial<Equipment>;
    area: Area | undefined;
    lot: Lot | undefined;
    /** The worst of any reading, which need not be this one. */
    suitability: Suitability;
  };
}

/** The facts with the stricter values in place. For rules only: what it gives must never be stored or exported. */
export function asScheduled<Facts extends PlacedItem>(facts: Facts): Facts {
  if (!facts.disputed) return facts;
  const { values, area, lot } = facts.disputed;
  return { ...facts, equipment: { ...facts.equipment, ...values }, area, lot };
}

/** A removed or deleted item has no due date, unless that is in dispute. */
export function isScheduled(facts: PlacedItem): boolean {
  const { status, deleted } = asScheduled(facts).equipment;
  return status === 'active' && !deleted;
}

export function suitabilityOf({ assessed, disputed, equipment, area }: PlacedItem): Suitability {
  return assessed ?? disputed?.suitability ?? assessSuitability(equipment, area);
}
