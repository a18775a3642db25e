import type { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, noteText, oneOf } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const MISSED_VISIT_REASONS = ['no-access', 'not-found', 'cannot-isolate'] as const;

/** "Could not inspect". It moves no date and completes no pick. */
export const missedVisitSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  reason: oneOf(MISSED_VISIT_REASONS),
  note: noteText.optional(),
  on: daySchema,
  orderAt: instantSchema,
});
export type MissedVisit = z.infer<typeof missedVisitSchema>;

export const missedVisitType: RecordType<MissedVisit> = {
  schema: missedVisitSchema,
  merge: { kind: 'written-once' },
  plural: 'missed-visits',
  kindName: (count) => t('schedule.missedVisit.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('schedule.missedVisit.title', { name }),
  refersTo: { equipmentId: 'equipment' },
  foundBy: ['equipmentId'],
  affects: () => [],
  photos: () => [],
};
