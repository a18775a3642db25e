import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, oneOf } from '../types/fields';
import { ENTITIES } from './entities';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** An edit that lost to another, made unaware of it. */
export const conflictSchema = envelopeSchema.extend({
  entity: oneOf(ENTITIES),
  entityId: idSchema,
  loser: z.record(z.string(), z.unknown()),
  /** The paths in dispute. Only these are read from `loser`. */
  fields: z.array(z.string()).optional(),
  status: oneOf(['open', 'kept', 'restored']),
});
export type Conflict = z.infer<typeof conflictSchema>;

export const conflictType: RecordType<Conflict> = {
  schema: conflictSchema,
  merge: { kind: 'editable', isFinal: ({ status }) => status !== 'open' },
  plural: 'conflicts',
  kindName: (count) => t('records.conflict.kind', { count }),
  name: ({ entity, entityId }) => ({ entity, id: entityId }),
  title: (name) => t('records.conflict.title', { name }),
  refersTo: {},
  foundBy: ['status', 'entityId'],
  affects: ({ entity, entityId, loser }, affectedBy) => affectedBy(entity, { ...loser, id: entityId }),
  photos: () => [],
};
