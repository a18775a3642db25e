import { z } from 'zod';
import { MAX_UNIT_LENGTH } from '../checklists/findings';
import { t } from '../i18n';
import { idSchema, MAX_NAME_LENGTH, oneOf, requiredText, text } from '../types/fields';
import { CONCEPTS, EQUIPMENT_TYPES, GRADES, SEVERITIES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** No built-in check's id starts with this, so a site's check can never stand in for one. */
export const SITE_CHECK_PREFIX = 'site-';

export const siteCheckInputSchema = z.object({
  /** Left out, it is asked on every site. */
  siteId: idSchema.optional(),
  text: requiredText(500),
  /** The title of the fault that a Fail raises. */
  defect: requiredText(MAX_NAME_LENGTH),
  grade: oneOf(GRADES),
  severity: oneOf(SEVERITIES),
  /** An empty list means any. */
  concepts: z.array(oneOf(CONCEPTS)).max(CONCEPTS.length),
  types: z.array(oneOf(EQUIPMENT_TYPES)).max(EQUIPMENT_TYPES.length),
  isCore: z.boolean(),
  unit: text(MAX_UNIT_LENGTH).optional(),
});
export type SiteCheckInput = z.infer<typeof siteCheckInputSchema>;

/** A check that an engineer added to the built-in ones. */
const siteCheckSchema = envelopeSchema.extend({
  ...siteCheckInputSchema.shape,
  id: idSchema.startsWith(SITE_CHECK_PREFIX),
});
export type SiteCheck = z.infer<typeof siteCheckSchema>;

export const siteCheckType: RecordType<SiteCheck> = {
  schema: siteCheckSchema,
  merge: { kind: 'editable', groups: [['text', 'defect']] },
  plural: 'site-checks',
  kindName: (count) => t('inspection.siteChecks.kind', { count }),
  name: ({ text }) => text,
  title: (name) => t('inspection.siteChecks.record', { name }),
  refersTo: { siteId: 'site' },
  foundBy: [],
  affects: () => [],
  photos: () => [],
};
