import type { z } from 'zod';
import { t } from '../i18n';
import { MAX_NAME_LENGTH, requiredText, sha256Schema, wholeNumber } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** The days allowed to fix a fault of one severity. Left out, `DEFAULT_FIX_DAYS` applies. */
const fixDays = wholeNumber(0, 1825).optional();
/** How long one inspection of a grade takes. Left out, `DEFAULT_MINUTES` applies. */
const minutes = wholeNumber(1, 1440).optional();

export const siteSchema = envelopeSchema.extend({
  name: requiredText(MAX_NAME_LENGTH),
  highFixDays: fixDays,
  mediumFixDays: fixDays,
  lowFixDays: fixDays,
  /** A JPEG, for the head of its documents. */
  logo: sha256Schema.optional(),
  visualMinutes: minutes,
  closeMinutes: minutes,
  detailedMinutes: minutes,
  /** The hours that its crew has for inspections in a month. */
  crewHours: wholeNumber(0, 100_000).optional(),
});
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
  photos: ({ logo }) => (logo ? [logo] : []),
};
