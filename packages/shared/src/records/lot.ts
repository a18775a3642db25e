import { z } from 'zod';
import { t } from '../i18n';
import { idSchema, MAX_NAME_LENGTH, requiredText, wholeNumber } from '../types/fields';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

export const lotSchema = envelopeSchema.extend({
  siteId: idSchema,
  name: requiredText(MAX_NAME_LENGTH),
  /** The engineer's choice. A failure overrides it: see `currentPercent`. */
  chosenPercent: wholeNumber(10, 100),
  intervalMonths: wholeNumber(1, 36),
  /** Failed inspections that were known when the percentage was last lowered. Any other holds the lot at 100%. */
  settledFailureIds: z.array(idSchema),
  /** It took members from a lot held at 100%, so it has to earn a lower percentage too. */
  inheritedHold: z.boolean(),
  /** Its last round before that. Only later ones earn the lower percentage. */
  heldAfterRound: z.int().nonnegative().optional(),
});
export type Lot = z.infer<typeof lotSchema>;

export const lotType: RecordType<Lot> = {
  schema: lotSchema,
  merge: { kind: 'editable', groups: [['chosenPercent', 'settledFailureIds', 'inheritedHold', 'heldAfterRound']] },
  plural: 'lots',
  kindName: (count) => t('records.lot.kind', { count }),
  name: ({ name }) => name,
  title: (name) => t('records.lot.title', { name }),
  refersTo: { siteId: 'site' },
  foundBy: ['siteId'],
  affects: ({ id }) => [{ scope: 'lot', id }],
  photos: () => [],
};
