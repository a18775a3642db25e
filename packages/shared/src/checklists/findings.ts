import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, MAX_NOTE_LENGTH, noteText, oneOf, requiredText, sha256Schema, text } from '../types/fields';
import { ANSWERS, GRADES, SEVERITIES } from '../types/vocabulary.types';

// What an inspector finds: first as an inspection record stores it, then as the form holds it.

export const MAX_PHOTOS = 10;
export const MAX_OTHER_DEFECTS = 20;
export const MAX_UNIT_LENGTH = 12;

export const photoList = z.array(sha256Schema).max(MAX_PHOTOS, t('photos.tooMany', { max: MAX_PHOTOS }));

/** Kept as typed, since a tester may show a bound (">200") and not a number. */
const READING = /^([<>] ?)?-?(\d{1,9}|\d{0,9}[.,]\d{1,6})$/;

export const remarkSchema = z.object({
  checkId: idSchema,
  /** The wording of a check that is not on the inspection's checklist. */
  text: noteText.optional(),
  note: noteText.optional(),
  /** Format 1 kept one photo. `photosIn` reads both forms. */
  photo: sha256Schema.optional(),
  photos: photoList.optional(),
  reading: z.object({ value: text(20), unit: text(MAX_UNIT_LENGTH) }).optional(),
  severityReason: noteText.optional(),
  /** Why the check cannot apply to this type of equipment. */
  notApplicable: noteText.optional(),
});
export type Remark = z.infer<typeof remarkSchema>;

export const otherDefectSchema = z.object({
  description: requiredText(MAX_NOTE_LENGTH),
  severity: z.literal(SEVERITIES, t('inspection.problems.chooseSeverity')),
  photos: photoList.optional(),
});
export type OtherDefect = z.infer<typeof otherDefectSchema>;

export const answerInputSchema = remarkSchema
  .pick({ note: true, photo: true, photos: true, severityReason: true })
  .extend({
    answer: oneOf(ANSWERS).optional(),
    /** The answer came from Pass the rest. */
    withTheRest: z.boolean().optional(),
    /** For a Fail. Left out, it is the check's suggested one. */
    severity: oneOf(SEVERITIES).optional(),
    reading: z
      .string()
      .trim()
      .refine((typed) => typed === '' || READING.test(typed), t('inspection.problems.reading'))
      .optional(),
  });
export type AnswerInput = z.infer<typeof answerInputSchema>;

const repairInputSchema = z.object({ isRepaired: z.boolean(), note: z.string().trim().optional() });
export type RepairInput = z.infer<typeof repairInputSchema>;

export const inspectionInputSchema = z.object({
  /** Chosen when the form opens, so that submitting twice makes one inspection. */
  id: idSchema,
  equipmentId: idSchema,
  /** The item's latest replacement or move when the form was begun. */
  installationId: idSchema.optional(),
  grade: oneOf(GRADES),
  /** By check id. */
  answers: z.record(z.string(), answerInputSchema),
  otherDefects: z.array(otherDefectSchema).max(MAX_OTHER_DEFECTS).optional(),
  /** By the id of an open fault whose check was passed. A fault that is not named here stays open. */
  repairs: z.record(z.string(), repairInputSchema).optional(),
  notes: noteText.optional(),
  photos: photoList.optional(),
  fromScan: z.boolean(),
});

/** A form in progress is the same shape: what is missing is only refused on submission. */
export type InspectionInput = Omit<z.infer<typeof inspectionInputSchema>, 'otherDefects'> & {
  otherDefects?: Partial<OtherDefect>[];
};

export function photosIn({ photo, photos }: Pick<Remark, 'photo' | 'photos'>): string[] {
  return photos ?? (photo ? [photo] : []);
}
