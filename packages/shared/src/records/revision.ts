import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, noteText, oneOf } from '../types/fields';
import type { Instant } from '../types/vocabulary.types';
import { ENTITIES } from './entities';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** One edit of one record. The envelope says who made it and when; a missing `from` or `to` was blank. */
export const revisionSchema = envelopeSchema.extend({
  entity: oneOf(ENTITIES),
  entityId: idSchema,
  changes: z.array(z.object({ field: z.string(), from: z.unknown().optional(), to: z.unknown().optional() })),
  /** Asked for when the edit relaxed a due date or a suitability. */
  reason: noteText.optional(),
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
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .flatMap(({ changes }) => changes.map(({ field, from }) => [field, from]));
  return { ...record, ...(Object.fromEntries(undone) as object) };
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
  affects: () => [],
  photos: () => [],
};
