import { dequal } from 'dequal';
import type { Zone } from '../types/vocabulary.types';
import { readMarking, type MarkingReading } from './marking';

type Rated = Partial<MarkingReading> & { marking?: string };

/**
 * The fields to set as a marking is typed. Each follows only the part of the marking that changed, so that a value
 * chosen by hand stays, and one read from text that has since been deleted goes.
 */
export function followMarking(item: Rated, marking: string, zone: Zone | undefined): Rated {
  const before = readMarking(item.marking ?? '', zone);
  const after = readMarking(marking, zone);
  const follows = (field: keyof MarkingReading): boolean => {
    const isStated = (after[field]?.toString() ?? '') !== '';
    return !dequal(before[field], after[field]) && (isStated || dequal(item[field], before[field]));
  };

  const changes: Rated = { marking };
  if (follows('protection')) changes.protection = after.protection;
  if (follows('group')) changes.group = after.group;
  if (follows('tempClass')) changes.tempClass = after.tempClass;
  if (follows('epl') || (after.epl && follows('eplInferred'))) {
    changes.epl = after.epl;
    changes.eplInferred = after.eplInferred || undefined;
  }
  return changes;
}
