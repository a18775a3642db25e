import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, instantSchema, noteText, oneOf } from '../types/fields';
import type { Instant } from '../types/vocabulary.types';
import { ENTITIES } from './entities';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** One edit of one record. `createdAt` is when, and `updatedAt` puts a record’s edits in order. A missing value was blank. */
export const revisionSchema = envelopeSchema.extend({
  entity: oneOf(ENTITIES),
  entityId: idSchema,
  changes: z.array(z.object({ field: z.string(), from: z.unknown().optional(), to: z.unknown().optional() })),
  /** Asked for when the edit relaxed a due date or a suitability. */
  reason: noteText.optional(),
  /** Its place in the order of actions. */
  orderAt: instantSchema.optional(),
  source: oneOf(['import']).optional(),
});
export type Revision = z.infer<typeof revisionSchema>;

/** The record as it was just before an instant, by undoing its revisions from then on. */
export function recordBefore<Stored extends object>(
  record: Stored,
  revisions: readonly Revision[],
  instant: Instant,
): Stored {
  const undone = revisions
    .filter(({ createdAt }) => createdAt >= instant)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .flatMap(({ changes }) => changes.map(({ field, from }) => [field, from]));
  return { ...record, ...(Object.fromEntries(undone) as object) };
}

export function isReturnToService({ entity, changes }: Revision): boolean {
  return (
    entity === 'equipment' &&
    changes.some(({ field, to }) => (field === 'status' && to === 'active') || (field === 'deleted' && !to))
  );
}

export const revisionType: RecordType<Revision> = {
  schema: revisionSchema,
  merge: { kind: 'written-once' },
  plural: 'revisions',
  kindName: (count) => t('records.revision.kind', { count }),
  name: ({ entity, entityId }) => ({ entity, id: entityId }),
  title: (name) => t('records.revision.title', { name }),
  refersTo: {},
  foundBy: ['entityId'],
  affects: (edit) => (isReturnToService(edit) ? [{ scope: 'item', id: edit.entityId }] : []),
  photos: () => [],
};
