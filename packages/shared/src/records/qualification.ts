import { z } from 'zod';
import { t } from '../i18n';
import { daySchema, MAX_NAME_LENGTH, noteText, oneOf, requiredText, text } from '../types/fields';
import { GRADES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

const FIELDS = {
  /** The name on the person's inspections. It needs no sign-in behind it. */
  person: requiredText(MAX_NAME_LENGTH),
  /** Other spellings of that name, with semicolons between. */
  otherNames: text(MAX_NAME_LENGTH).optional(),
  employer: text(MAX_NAME_LENGTH).optional(),
  qualification: requiredText(MAX_NAME_LENGTH),
  number: text(MAX_NAME_LENGTH).optional(),
  scope: noteText.optional(),
  highestGrade: oneOf(GRADES),
  validFrom: daySchema,
  /** The last day on which it holds. */
  expiresOn: daySchema,
};

export const qualificationInputSchema = z.object(FIELDS).refine(({ validFrom, expiresOn }) => validFrom <= expiresOn, {
  path: ['expiresOn'],
  error: t('competence.expiresFirst'),
});
export type QualificationInput = z.infer<typeof qualificationInputSchema>;

const qualificationSchema = envelopeSchema.extend(FIELDS);
export type Qualification = z.infer<typeof qualificationSchema>;

export const qualificationType: RecordType<Qualification> = {
  schema: qualificationSchema,
  merge: { kind: 'editable', groups: [['validFrom', 'expiresOn']] },
  plural: 'qualifications',
  kindName: (count) => t('competence.record.kind', { count }),
  name: ({ person }) => person,
  title: (name) => t('competence.record.title', { name }),
  refersTo: {},
  foundBy: [],
  affects: () => [],
  photos: () => [],
};
