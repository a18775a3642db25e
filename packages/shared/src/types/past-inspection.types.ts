import { z } from 'zod';
import { otherDefectSchema } from '../checklists/findings';
import { daySchema, idSchema, noteText, oneOf, personText } from './fields';
import { GRADES } from './vocabulary.types';

export const pastInspectionInputSchema = z.object({
  /** Chosen when the form opens, so that saving twice makes one inspection. */
  id: idSchema.optional(),
  day: daySchema,
  grade: oneOf(GRADES),
  inspector: personText.optional(),
  notes: noteText.optional(),
  /** Each fails the inspection, and raises a fault found on its day. */
  defects: z.array(otherDefectSchema).max(500),
});
export type PastInspectionInput = z.infer<typeof pastInspectionInputSchema>;
