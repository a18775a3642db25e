import { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, MAX_LOT_MEMBERS, conceptList, oneOf, wholeNumber } from '../types/fields';
import { ENVIRONMENTS, ZONES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

const memberIds = z.array(idSchema).max(MAX_LOT_MEMBERS);

export const cycleSchema = envelopeSchema.extend({
  lotId: idSchema,
  /** Cycles that devices opened unaware of each other share a round, and count as one. */
  round: z.int().positive(),
  openedAt: instantSchema,
  openedOn: daySchema,
  /** Its place in the order of actions. In format 1, `openedAt` serves. */
  orderAt: instantSchema.optional(),
  percent: wholeNumber(20, 100),
  memberIds,
  pickIds: memberIds,
  /** Members left out because they were not in service. A failure recalls those that come back in time. */
  outOfServiceIds: z.array(idSchema).optional(),
  zone: oneOf(ZONES),
  environment: oneOf(ENVIRONMENTS),
  protection: conceptList,
  /** In the order of actions. */
  cancelledAt: instantSchema.optional(),
  cancelledOn: daySchema.optional(),
});
export type Cycle = z.infer<typeof cycleSchema>;

/** Merging duplicates puts the kept item in the spare's place, so an item can be in these twice. */
const ITEM_LISTS = ['memberIds', 'pickIds', 'outOfServiceIds'] as const;

export const cycleType: RecordType<Cycle> = {
  schema: cycleSchema,
  merge: {
    kind: 'editable',
    groups: [['cancelledAt', 'cancelledOn'], ITEM_LISTS],
    fixedLists: ITEM_LISTS,
    isFinal: ({ cancelledAt }) => cancelledAt !== undefined,
  },
  plural: 'cycles',
  kindName: (count) => t('records.cycle.kind', { count }),
  name: ({ lotId }) => ({ entity: 'lot', id: lotId }),
  title: (name) => t('records.cycle.title', { name }),
  refersTo: { lotId: 'lot' },
  foundBy: ['lotId'],
  affects: ({ lotId }) => [{ scope: 'lot', id: lotId }],
  photos: () => [],
};
