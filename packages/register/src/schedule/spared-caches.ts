// A bulk change or a rezoning reaches thousands of items through one or two fields, which most caches do not read.

import { isCustomFieldId, judgedPartOf, type Entity, type Equipment, type TypedRecord } from '@hei/shared';
import type { Edit } from '../store/edits';

type Cache = 'schedules' | 'faults' | 'search';

const CUSTOM = 'custom';

/** The fields that each cache does not read. Leaving one off a list only costs time. */
const UNREAD: Partial<Record<Entity, Partial<Record<Cache, string[]>>>> = {
  equipment: {
    schedules: ['description', 'location', 'circuit', CUSTOM],
    faults: ['location', 'circuit', 'likelihood', 'consequence', 'lotId', CUSTOM],
    search: ['likelihood', 'consequence', 'status'],
  },
  area: { search: ['zone', 'environment'] },
};

/** Whether the edit that made this record cannot have altered that cache. */
export type Spares = (cache: Cache, record: TypedRecord) => boolean;

/** Each edit's `previous` must be the version that the caches were worked out from. */
export function sparedBy(edits: readonly Edit[]): Spares {
  const editOf = new Map<string, Edit>();
  for (const edit of edits) if (edit.previous) editOf.set(edit.id, edit);

  return (cache, { entity, payload }) => {
    const edit = editOf.get(payload.id);
    const unread = UNREAD[entity]?.[cache];
    if (!unread || edit?.entity !== entity || payload.deleted) return false;
    if (!Object.keys(edit.fields).every((name) => unread.includes(isCustomFieldId(name) ? CUSTOM : name))) return false;
    // The time of any edit can make a typed date believable.
    return cache !== 'schedules' || judgedPartOf(edit.previous as Equipment) === judgedPartOf(payload as Equipment);
  };
}
