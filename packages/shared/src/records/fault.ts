import type { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, noteText, oneOf, personText, sha256Schema } from '../types/fields';
import { SEVERITIES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const faultSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  inspectionId: idSchema,
  /** The wording of the check that failed. */
  description: noteText,
  note: noteText.optional(),
  photo: sha256Schema.optional(),
  severity: oneOf(SEVERITIES),
  status: oneOf(['open', 'closed']),
  raisedAt: instantSchema,
  raisedOn: daySchema,
  closedAt: instantSchema.optional(),
  closedOn: daySchema.optional(),
  closedBy: personText.optional(),
  rectification: noteText.optional(),
});
export type Fault = z.infer<typeof faultSchema>;

export const faultType: RecordType<Fault> = {
  schema: faultSchema,
  merge: { kind: 'editable', isFinal: ({ status }) => status !== 'open' },
  plural: 'faults',
  kindName: (count) => t('records.fault.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('records.fault.title', { name }),
  refersTo: { equipmentId: 'equipment', inspectionId: 'inspection' },
  foundBy: ['equipmentId'],
  affects: ({ equipmentId }) => [{ scope: 'item', id: equipmentId }],
  photos: ({ photo }) => (photo ? [photo] : []),
};
