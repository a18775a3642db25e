import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, noteText } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** The wording that was asked. Its id is a hash of the checks, so inspections share one copy that never changes. */
export const checklistSchema = envelopeSchema.extend({
  checks: z.array(z.object({ id: idSchema, text: noteText })).max(500),
});
export type Checklist = z.infer<typeof checklistSchema>;

export const checklistType: RecordType<Checklist> = {
  schema: checklistSchema,
  merge: { kind: 'written-once' },
  plural: 'checklists',
  kindName: (count) => t('records.checklist.kind', { count }),
  name: () => '',
  title: () => t('records.checklist.title'),
  refersTo: {},
  foundBy: [],
  affects: () => [],
  photos: () => [],
};
