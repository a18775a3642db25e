import { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, MAX_NOTE_LENGTH, oneOf, requiredText } from '../types/fields';
import { GRADES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const deferralInputSchema = z.object({
  reason: requiredText(MAX_NOTE_LENGTH),
  precautions: requiredText(MAX_NOTE_LENGTH),
  /** The last day on which the item shows as deferred. */
  until: daySchema,
});
export type DeferralInput = z.infer<typeof deferralInputSchema>;

/** An engineer's decision that an inspection must wait. It moves no date. */
const deferralSchema = envelopeSchema.extend({
  ...deferralInputSchema.shape,
  equipmentId: idSchema,
  deferredOn: daySchema,
  orderAt: instantSchema,
  /** The inspection that was to wait. */
  dueOn: daySchema,
  dueGrade: oneOf(GRADES),
  /** Set if an engineer ended it early. */
  endedOn: daySchema.optional(),
});
export type Deferral = z.infer<typeof deferralSchema>;

export const deferralType: RecordType<Deferral> = {
  schema: deferralSchema,
  merge: {
    kind: 'editable',
    isFinal: ({ endedOn }) => endedOn !== undefined,
    only: { fields: ['endedOn'], refusal: t('deferrals.record.unchangeable') },
  },
  plural: 'deferrals',
  kindName: (count) => t('deferrals.record.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('deferrals.record.title', { name }),
  refersTo: { equipmentId: 'equipment' },
  foundBy: ['equipmentId'],
  affects: ({ equipmentId }) => [{ scope: 'item', id: equipmentId }],
  photos: () => [],
};
