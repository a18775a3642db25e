import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, MAX_LOT_MEMBERS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, requiredText } from './fields';
import { areaSchema, equipmentSchema, lotSchema, siteSchema, type CustomValues } from '../records';

// What a person enters. Forms, the importer and the commands all check it with these.

const ENVELOPE = {
  id: true,
  version: true,
  lineage: true,
  createdAt: true,
  createdBy: true,
  updatedAt: true,
  updatedBy: true,
  sentBy: true,
  editSentBy: true,
  receivedAt: true,
  needsRecheck: true,
  deleted: true,
  knownWork: true,
  mergedFrom: true,
  mergedInto: true,
} as const;

export const ENVELOPE_FIELDS: readonly string[] = Object.keys(ENVELOPE);

export const siteInputSchema = siteSchema.omit(ENVELOPE);
export const areaInputSchema = areaSchema.omit(ENVELOPE);
export const equipmentInputSchema = equipmentSchema.omit({ ...ENVELOPE, createdOn: true });

const PERCENT_RANGE = t('validation.wholeNumber', { min: 20, max: 100 });

export const lotInputSchema = lotSchema.pick({ siteId: true, name: true, intervalMonths: true }).extend({
  // The floor is a lot rule, with its own explanation.
  samplePercent: z.int(PERCENT_RANGE).max(100, PERCENT_RANGE),
  memberIds: z.array(idSchema).max(MAX_LOT_MEMBERS, t('validation.tooManyMembers', { max: MAX_LOT_MEMBERS })),
});

export const personNameSchema = requiredText(MAX_NAME_LENGTH);
export const explanationSchema = requiredText(MAX_NOTE_LENGTH);

export type SiteInput = z.infer<typeof siteInputSchema>;
export type AreaInput = z.infer<typeof areaInputSchema>;
export type EquipmentInput = z.infer<typeof equipmentInputSchema> & CustomValues;
export type LotInput = z.infer<typeof lotInputSchema>;
