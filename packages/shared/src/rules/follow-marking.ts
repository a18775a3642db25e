import { dequal } from 'dequal';
import type { Zone } from '../types/vocabulary.types';
import { remembered } from '../utils/remembered';
import { atmosphereOf, readMarking, type MarkingReading } from './marking';

type Rated = Partial<Omit<MarkingReading, 'otherPlate'>> & { marking?: string };

const READ_FIELDS = ['protection', 'group', 'tempClass', 'surfaceTemp', 'ambientMin', 'ambientMax'] as const;

// A register holds few distinct markings, and reading one costs more than the rest of its suitability.
const readingsFor = remembered((zone: Zone) => remembered((marking: string) => readMarking(marking, zone)));

export function rememberedReading(marking: string, zone: Zone): Readonly<MarkingReading> {
  return readingsFor(zone)(marking);
}

/**
 * The fields to set as a marking is typed. Each follows only the part of the marking that changed, so that a value
 * chosen by hand stays, and one read from text that has since been deleted goes.
 */
export function followMarking(item: Rated, marking: string, zone: Zone | undefined): Rated {
  const before = readMarking(item.marking ?? '', zone);
  const after = readMarking(marking, zone);
  const follows = (field: keyof Rated & keyof MarkingReading): boolean => {
    const isStated = (after[field]?.toString() ?? '') !== '';
    return !dequal(before[field], after[field]) && (isStated || dequal(item[field], before[field]));
  };

  const changes: Rated = { marking };
  for (const field of READ_FIELDS) if (follows(field)) Object.assign(changes, { [field]: after[field] });
  if (follows('epl') || (after.epl && follows('eplInferred'))) {
    changes.epl = after.epl;
    changes.eplInferred = after.eplInferred || undefined;
  }
  return changes;
}

/** The fields to set for an item that was rated for gas and is now in dust, or the reverse, if its plate has both. */
export function followZone({ marking, epl }: Rated, zone: Zone): Rated {
  const atmosphere = atmosphereOf(zone);
  if (!marking || !epl || epl.startsWith(atmosphere)) return {};
  const reading = rememberedReading(marking, zone);
  if (!reading.epl?.startsWith(atmosphere)) return {};
  return { epl: reading.epl, eplInferred: reading.eplInferred || undefined, group: reading.group };
}
