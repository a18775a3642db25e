import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, noteText, oneOf } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** One step in the review of an inspection. It moves no date. */
const reviewSchema = envelopeSchema.extend({
  inspectionId: idSchema,
  outcome: oneOf(['signed-off', 'sent-back', 'answered']),
  comment: noteText.optional(),
  /** The earlier steps that its device held. They show, with no clock, what its author knew. */
  after: z.array(idSchema).max(1000),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewType: RecordType<Review> = {
  schema: reviewSchema,
  merge: { kind: 'written-once' },
  plural: 'reviews',
  kindName: (count) => t('review.record.kind', { count }),
  name: ({ inspectionId }) => ({ entity: 'inspection', id: inspectionId }),
  title: (name) => t('review.record.title', { name }),
  refersTo: { inspectionId: 'inspection' },
  foundBy: ['inspectionId'],
  affects: () => [],
  photos: () => [],
};
