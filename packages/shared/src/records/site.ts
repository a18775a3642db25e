import type { z } from 'zod';
import { t } from '../i18n';
import { MAX_NAME_LENGTH, requiredText } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const siteSchema = envelopeSchema.extend({ name: requiredText(MAX_NAME_LENGTH) });
export type Site = z.infer<typeof siteSchema>;

export const siteType: RecordType<Site> = {
  schema: siteSchema,
  merge: { kind: 'editable' },
  plural: 'sites',
  kindName: (count) => t('records.site.kind', { count }),
  name: ({ name }) => name,
  title: (name) => t('records.site.title', { name }),
  refersTo: {},
  foundBy: [],
  affects: ({ id }) => [{ scope: 'site', id }],
  photos: () => [],
};
