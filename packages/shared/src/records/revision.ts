import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, noteText, oneOf } from '../types/fields';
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
