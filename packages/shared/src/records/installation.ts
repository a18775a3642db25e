import { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, noteText, oneOf, sha256Schema } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** Another unit took an item's place, or the same one was installed elsewhere. Earlier inspections stop applying. */
const installationSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  kind: oneOf(['replacement', 'reinstallation']),
  installedOn: daySchema,
  orderAt: instantSchema,
  /** The fields of the unit that was taken out. */
  oldNameplate: z.looseObject({ photo: sha256Schema.optional() }).optional(),
  note: noteText.optional(),
});
export type Installation = z.infer<typeof installationSchema>;

export const installationType: RecordType<Installation> = {
  schema: installationSchema,
  merge: { kind: 'written-once' },
  plural: 'installations',
  kindName: (count) => t('schedule.installation.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('schedule.installation.title', { name }),
  refersTo: { equipmentId: 'equipment' },
  foundBy: ['equipmentId'],
  affects: ({ equipmentId }) => [{ scope: 'sampled-item', id: equipmentId }],
  photos: ({ oldNameplate }) => (oldNameplate?.photo ? [oldNameplate.photo] : []),
};
