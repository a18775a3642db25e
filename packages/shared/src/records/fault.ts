import type { z } from 'zod';
import { photoList, photosIn } from '../checklists/findings';
import { t } from '../i18n';
import { daySchema, idSchema, instantSchema, noteText, oneOf, personText, sha256Schema } from '../types/fields';
import { SEVERITIES } from '../types/vocabulary.types';
import { envelopeSchema } from './envelope';
import type { RecordType } from './record-type';

/** What was found. All that happens to it afterwards is a `FaultEvent`, so read its state with `trackFault`. */
export const faultSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  inspectionId: idSchema.optional(),
  checkId: idSchema.optional(),
  /** The wording of the check that failed, or else the defect. */
  description: noteText,
  /** What is wrong. Only a fault of format 1 lacks it. */
  defect: noteText.optional(),
  note: noteText.optional(),
  photos: photoList.optional(),
  /** As it was raised. */
  severity: oneOf(SEVERITIES),
  raisedAt: instantSchema,
  /** The day on which it was found. */
  raisedOn: daySchema,
  /** Its deadline when it was raised. Format 1 lacks it, and had no site periods. */
  firstFixBy: daySchema.optional(),

  // Format 1 kept one photo, and closed a fault by editing it. The status of a newer fault always reads `open`.
  photo: sha256Schema.optional(),
  status: oneOf(['open', 'closed']),
  closedAt: instantSchema.optional(),
  closedOn: daySchema.optional(),
  closedBy: personText.optional(),
  rectification: noteText.optional(),
});
export type Fault = z.infer<typeof faultSchema>;

export const CLOSING_FIELDS: (keyof Fault)[] = ['status', 'closedAt', 'closedOn', 'closedBy', 'rectification'];

export const faultType: RecordType<Fault> = {
  schema: faultSchema,
  merge: {
    kind: 'editable',
    groups: [CLOSING_FIELDS],
    isFinal: ({ status }) => status !== 'open',
    only: {
      fields: CLOSING_FIELDS,
      refusal: t('faults.refusals.edited'),
    },
  },
  plural: 'faults',
  kindName: (count) => t('records.fault.kind', { count }),
  name: ({ equipmentId }) => ({ entity: 'equipment', id: equipmentId }),
  title: (name) => t('records.fault.title', { name }),
  refersTo: { equipmentId: 'equipment', inspectionId: 'inspection' },
  foundBy: ['equipmentId'],
  affects: ({ equipmentId }) => [{ scope: 'sampled-item', id: equipmentId }],
  photos: photosIn,
};
