import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, MAX_NAME_LENGTH, oneOf, requiredText, sha256Schema } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** A file on one item, area or certificate. Its bytes are stored, sent and backed up as a photo's are. */
const attachmentSchema = envelopeSchema.extend({
  equipmentId: idSchema.optional(),
  areaId: idSchema.optional(),
  certificateId: idSchema.optional(),
  name: requiredText(MAX_NAME_LENGTH),
  format: oneOf(['pdf', 'jpg', 'png']),
  hash: sha256Schema,
  /** In bytes. */
  size: z.int().positive(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentType: RecordType<Attachment> = {
  schema: attachmentSchema,
  merge: { kind: 'editable', only: { fields: ['deleted', 'areaId'], refusal: t('attachments.unchangeable') } },
  plural: 'attachments',
  kindName: (count) => t('attachments.record.kind', { count }),
  name({ equipmentId, areaId, certificateId = '' }) {
    if (equipmentId) return { entity: 'equipment', id: equipmentId };
    return areaId ? { entity: 'area', id: areaId } : { entity: 'certificate', id: certificateId };
  },
  title: (name) => t('attachments.record.title', { name }),
  refersTo: { equipmentId: 'equipment', areaId: 'area', certificateId: 'certificate' },
  foundBy: ['equipmentId', 'areaId', 'certificateId'],
  affects: () => [],
  photos: ({ hash }) => [hash],
};
