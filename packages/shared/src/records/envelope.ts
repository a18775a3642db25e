import { z } from 'zod';
import { idSchema, instantSchema, MAX_LINEAGE, personText } from '../types/fields';

/** The fields that every record has. The write path fills them in. */
export const envelopeSchema = z.object({
  id: idSchema,
  /** The id of the change that wrote this version. */
  version: idSchema,
  /** The versions that this one was edited from, oldest first. It tells an older copy from a concurrent edit. */
  lineage: z.array(idSchema).max(MAX_LINEAGE).optional(),
  createdAt: instantSchema,
  createdBy: personText,
  updatedAt: instantSchema,
  updatedBy: personText,
  /** Set by the backend, where whoever sent the record, or its last edit, is not the author named above. */
  sentBy: personText.optional(),
  editSentBy: personText.optional(),
  /** Set by the backend on a record that reached it with a time or day still to come. */
  receivedAt: instantSchema.optional(),
  /** Set by the backend on a high fault whose closure, in the manner of format 1, no Engineer answers for. */
  needsRecheck: z.boolean().optional(),
  deleted: z.boolean(),
  /** What belonged to it, as far as its device knew, when it was last deleted. */
  knownWork: z.array(idSchema).optional(),
  /** The duplicates that were merged into it, and on each of those, this record. */
  mergedFrom: z.array(idSchema).optional(),
  mergedInto: idSchema.optional(),
});
export type Envelope = z.infer<typeof envelopeSchema>;
