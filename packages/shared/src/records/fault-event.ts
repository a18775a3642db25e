import { z } from 'zod';
import { photoList } from '../checklists/findings';
import { t } from '../i18n';
import { daySchema, idSchema, MAX_NAME_LENGTH, noteText, oneOf, personText, text } from '../types/fields';
import { SEVERITIES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

const KINDS = [
  'commented',
  'assigned',
  'work-order',
  'made-safe',
  'safeguard-lifted',
  'confirmed',
  'upgraded',
  'repaired',
  'recheck-passed',
  'recheck-failed',
  'closed',
  'replaced',
  'reopened',
  'downgraded',
  'extended',
  'withdrawn',
  // What became of the fault when its item was removed or deleted: left open, parked until it returns, or closed.
  'kept',
  'set-aside',
  'retired',
] as const;

export const SAFEGUARDS = ['isolated', 'permit'] as const;

/** What a person or a command says happened. */
const faultStepSchema = z.object({
  kind: oneOf(KINDS),
  /** Why, or what was done. */
  note: noteText.optional(),
  photos: photoList.optional(),
  /** For `confirmed`, `upgraded` and `downgraded`. For `extended`, the severity that the engineer had in mind. */
  severity: oneOf(SEVERITIES).optional(),
  /** For `assigned`. Left out, it clears the owner. */
  owner: personText.optional(),
  /** For `work-order`. Left out, it clears the reference. */
  workOrder: text(MAX_NAME_LENGTH).optional(),
  safeguard: oneOf(SAFEGUARDS).optional(),
  /** For `extended`. */
  fixBy: daySchema.optional(),
  /** The inspection in which it happened. */
  inspectionId: idSchema.optional(),
  /** The day on which it happened. Left out, it is today. */
  on: daySchema.optional(),
});
export type FaultStep = z.infer<typeof faultStepSchema>;
export type FaultEventKind = FaultStep['kind'];

const faultEventSchema = envelopeSchema.extend({
  ...faultStepSchema.shape,
  on: daySchema,
  faultId: idSchema,
  equipmentId: idSchema,
  /** The latest events that its device held. They show, with no clock, what its author knew. */
  after: z.array(idSchema).max(1000),
});
export type FaultEvent = z.infer<typeof faultEventSchema>;

export const faultEventType: RecordType<FaultEvent> = {
  schema: faultEventSchema,
  merge: { kind: 'written-once' },
  plural: 'fault-events',
  kindName: (count) => t('faults.eventRecord.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('faults.eventRecord.title', { name }),
  refersTo: { faultId: 'fault', equipmentId: 'equipment', inspectionId: 'inspection' },
  foundBy: ['faultId', 'equipmentId'],
  affects: ({ equipmentId }) => [{ scope: 'sampled-item', id: equipmentId }],
  photos: ({ photos = [] }) => photos,
};
