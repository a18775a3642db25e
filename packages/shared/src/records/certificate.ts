import { z } from 'zod';
import { t } from '../i18n';
import { MAX_NAME_LENGTH, noteText, requiredText, text } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const certificateInputSchema = z.object({
  number: requiredText(MAX_NAME_LENGTH),
  issuer: text(MAX_NAME_LENGTH).optional(),
  product: text(MAX_NAME_LENGTH).optional(),
  specialConditions: noteText.optional(),
});
export type CertificateInput = z.infer<typeof certificateInputSchema>;

/** Its id comes from its number, so devices that add it unaware of each other make one record. */
const certificateSchema = envelopeSchema.extend(certificateInputSchema.shape);
export type Certificate = z.infer<typeof certificateSchema>;

export const certificateType: RecordType<Certificate> = {
  schema: certificateSchema,
  merge: { kind: 'editable' },
  plural: 'certificates',
  kindName: (count) => t('certificates.record.kind', { count }),
  name: ({ number }) => number,
  title: (name) => t('certificates.record.title', { name }),
  refersTo: {},
  foundBy: [],
  affects: () => [],
  photos: () => [],
};
