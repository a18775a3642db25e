import { ENTITIES, recordType, type Entity } from '@hei/shared';

const ALWAYS_SHOWN: Entity[] = ['site', 'equipment', 'lot', 'inspection', 'fault'];

interface RecordCount {
  entity: Entity;
  label: string;
  count: number;
}

/** The main record types, and every other of which there is at least one. */
export function shownCounts(counts: Record<Entity, number>): RecordCount[] {
  return ENTITIES.filter((entity) => counts[entity] > 0 || ALWAYS_SHOWN.includes(entity)).map((entity) => ({
    entity,
    label: recordType(entity).kindName(counts[entity]),
    count: counts[entity],
  }));
}
