import { z } from 'zod';
import { otherDefectSchema, photoList, photosIn, remarkSchema } from '../checklists/findings';
import { t } from '../i18n';
import {
  daySchema,
  idSchema,
  instantSchema,
  noteText,
  oneOf,
  personText,
  MAX_NAME_LENGTH,
  text,
  wholeNumber,
} from '../types/fields';
import { ANSWERS, CONCEPTS, ENVIRONMENTS, GRADES, SEVERITIES, ZONES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import { FIELD_DESCRIPTIONS } from './equipment-fields';
import type { RecordType } from './record-type';

const intervalSchema = wholeNumber(1, 36);

const limitSchema = z.object({
  kind: oneOf(['recall', 'pick', 'imported', 'high-fault']),
  dueOn: daySchema,
  since: daySchema,
  /** The least grade that it asks for. */
  grade: oneOf(GRADES).optional(),
  /** The one failed inspection behind it. Withdrawing that takes the limit away. */
  failureId: idSchema.optional(),
});

/** What set an item's date and grade on the day of an inspection, besides the inspections before it. */
const termsSchema = z.object({
  intervalMonths: intervalSchema,
  movable: FIELD_DESCRIPTIONS.movable.schema,
  /** The opening day of the latest clean sample that covered the item. */
  coveredOn: daySchema.optional(),
  limits: z.array(limitSchema).optional(),
});
export type InspectionTerms = z.infer<typeof termsSchema>;

export const inspectionSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  grade: oneOf(GRADES),
  /** As it stood when the record was made. A void or an earlier arrival can change it: see `judgeHistory`. */
  dueGrade: oneOf(GRADES),
  inspector: personText,
  performedAt: instantSchema,
  performedOn: daySchema,
  /** Its place in the order of actions, which is never shown. In format 1, `performedAt` serves. */
  orderAt: instantSchema.optional(),
  result: oneOf(['pass', 'fail']),
  worstSeverity: oneOf(SEVERITIES).optional(),
  terms: termsSchema.optional(),
  /** It was entered afterwards. The envelope says by whom and when. */
  past: z
    .object({
      source: oneOf(['typed', 'import']),
      /** It came with a new item. A `lone` one counts, since the visits before it are unknown. */
      arrival: oneOf(['with-item', 'lone']).optional(),
      corrects: z.string().max(MAX_NAME_LENGTH).optional(),
    })
    .optional(),
  /** Where it was made, under the names of that day. */
  place: z
    .object({
      siteId: idSchema,
      siteName: text(MAX_NAME_LENGTH).optional(),
      areaId: idSchema,
      areaName: text(MAX_NAME_LENGTH),
      zone: oneOf(ZONES),
    })
    .optional(),
  /** What the item then was, which decides whether it spoke for its lot. */
  unit: z
    .object({
      zone: oneOf(ZONES),
      environment: oneOf(ENVIRONMENTS),
      protection: z.array(oneOf(CONCEPTS)).max(CONCEPTS.length),
      band: oneOf(['low', 'medium', 'high']),
      isOffLotSite: z.boolean().optional(),
    })
    .optional(),
  /** The latest replacement or reinstallation that its device knew of. */
  installationId: idSchema.optional(),
  /** The open cycle that had picked the item. An inspection that has one is sampled. */
  cycleId: idSchema.optional(),
  /** The last failure behind each recall that stood when it was made. */
  recallIds: z.array(idSchema).optional(),
  fromScan: z.boolean(),
  notes: noteText.optional(),
  checklistId: idSchema.optional(),
  /** One for each check of the checklist, in its order. */
  answers: z.array(oneOf(ANSWERS)).max(500),
  remarks: z.array(remarkSchema).max(500),
  /** The places in `answers` that Pass the rest filled. */
  passedWithTheRest: z.array(z.int().nonnegative()).max(500).optional(),
  /** What no check names. Each fails the inspection and has a fault. */
  otherDefects: z.array(otherDefectSchema).max(500).optional(),
  photos: photoList.optional(),
  voided: z
    .object({
      at: instantSchema,
      by: personText,
      reason: noteText,
      /** Its faults were not withdrawn, so a failure goes on failing its cycle. Format 1 never set it. */
      keptFaults: z.boolean().optional(),
      /** The past inspection that took its place. */
      correctedBy: idSchema.optional(),
      /** The item's interval at the time, for judging later inspections that recorded no terms. */
      intervalMonths: intervalSchema.optional(),
    })
    .optional(),
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const inspectionType: RecordType<Inspection> = {
  schema: inspectionSchema,
  merge: {
    kind: 'editable',
    isFinal: ({ voided }) => voided !== undefined,
    only: { fields: ['voided'], refusal: t('changes.inspectionChanged') },
  },
  plural: 'inspections',
  kindName: (count) => t('records.inspection.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('records.inspection.title', { name }),
  refersTo: { equipmentId: 'equipment', cycleId: 'cycle', checklistId: 'checklist' },
  foundBy: ['equipmentId', 'performedOn'],
  affects: ({ equipmentId }) => [{ scope: 'sampled-item', id: equipmentId }],
  photos: ({ remarks, otherDefects = [], photos }) => [...remarks, ...otherDefects, { photos }].flatMap(photosIn),
};
