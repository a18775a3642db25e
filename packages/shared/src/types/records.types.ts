import { z } from 'zod';
import { t } from '../i18n';
import {
  daySchema,
  idSchema,
  instantSchema,
  MAX_LINEAGE,
  MAX_LOT_MEMBERS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_LENGTH,
  oneOf,
  requiredText,
  sha256Schema,
  text,
  uidSchema,
  wholeNumber,
} from './fields';
import {
  ANSWERS,
  CONCEPTS,
  DUST_GROUPS,
  ENVIRONMENTS,
  EPLS,
  GAS_GROUPS,
  GRADES,
  SEVERITIES,
  TEMP_CLASSES,
  ZONES,
} from './vocabulary.types';

// Records are the facts that are stored, synchronised and backed up. Use these schemas to check a record, then keep
// the original object: parsing strips the fields that a newer release added.

export const ENTITIES = [
  'site',
  'area',
  'equipment',
  'lot',
  'cycle',
  'checklist',
  'inspection',
  'fault',
  'revision',
  'conflict',
] as const;
export type Entity = (typeof ENTITIES)[number];

const person = text(MAX_NAME_LENGTH);
const note = text(MAX_NOTE_LENGTH);
const concepts = z.array(oneOf(CONCEPTS)).min(1, t('validation.chooseConcept')).max(CONCEPTS.length);
const memberIds = z.array(idSchema).max(MAX_LOT_MEMBERS);

const envelopeSchema = z.object({
  id: idSchema,
  /** The id of the change that wrote this version. */
  version: idSchema,
  /** The versions that this one was edited from, oldest first. It tells an older copy from a concurrent edit. */
  lineage: z.array(idSchema).max(MAX_LINEAGE).optional(),
  createdAt: instantSchema,
  createdBy: person,
  updatedAt: instantSchema,
  updatedBy: person,
  deleted: z.boolean(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export const siteSchema = envelopeSchema.extend({ name: requiredText(MAX_NAME_LENGTH) });

export const areaSchema = envelopeSchema.extend({
  siteId: idSchema,
  name: requiredText(MAX_NAME_LENGTH),
  zone: oneOf(ZONES),
  environment: oneOf(ENVIRONMENTS),
  gasGroup: oneOf(GAS_GROUPS).optional(),
  dustGroup: oneOf(DUST_GROUPS).optional(),
  tempClass: oneOf(TEMP_CLASSES).optional(),
});

export const equipmentSchema = envelopeSchema.extend({
  areaId: z.string(t('validation.choose')).min(1, t('validation.choose')).max(120),
  tagNo: requiredText(MAX_TAG_LENGTH),
  description: note,
  manufacturer: text(MAX_NAME_LENGTH).optional(),
  model: text(MAX_NAME_LENGTH).optional(),
  serial: text(MAX_NAME_LENGTH).optional(),
  protection: concepts,
  epl: oneOf(EPLS),
  /** The EPL was worked out from a marking that prints none. */
  eplInferred: z.boolean().optional(),
  group: oneOf([...GAS_GROUPS, ...DUST_GROUPS]).optional(),
  tempClass: oneOf(TEMP_CLASSES).optional(),
  marking: note.optional(),
  certNo: text(MAX_NAME_LENGTH).optional(),
  rfidUid: uidSchema.optional(),
  likelihood: wholeNumber(1, 5),
  consequence: wholeNumber(1, 5),
  lotId: idSchema.optional(),
  status: oneOf(['active', 'removed']),
  createdOn: daySchema,
  installedAt: daySchema.optional(),
  /** A typed or imported last Detailed. The schedule's `lastDetailedAt` also takes in those recorded here. */
  enteredDetailedAt: daySchema.optional(),
  importedInspection: z.object({ day: daySchema, grade: oneOf(GRADES) }).optional(),
});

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
});

const cycleSchema = envelopeSchema.extend({
  lotId: idSchema,
  /** Cycles that devices opened unaware of each other share a round, and count as one. */
  round: z.int().positive(),
  openedAt: instantSchema,
  openedOn: daySchema,
  percent: wholeNumber(20, 100),
  memberIds,
  pickIds: memberIds,
  zone: oneOf(ZONES),
  environment: oneOf(ENVIRONMENTS),
  protection: concepts,
  cancelledAt: instantSchema.optional(),
});

/** The wording that was asked. Its id is a hash of the checks, so inspections share one copy that never changes. */
const checklistSchema = envelopeSchema.extend({
  checks: z.array(z.object({ id: idSchema, text: note })).max(500),
});

const inspectionSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  grade: oneOf(GRADES),
  dueGrade: oneOf(GRADES),
  inspector: person,
  performedAt: instantSchema,
  performedOn: daySchema,
  result: oneOf(['pass', 'fail']),
  /** The open cycle that had picked the item. An inspection that has one is sampled. */
  cycleId: idSchema.optional(),
  /** The failed inspections that had the item recalled when this one was made. */
  recallIds: z.array(idSchema).optional(),
  fromScan: z.boolean(),
  notes: note.optional(),
  checklistId: idSchema,
  /** One for each check of the checklist, in its order. */
  answers: z.array(oneOf(ANSWERS)).max(500),
  remarks: z.array(z.object({ checkId: idSchema, note: note.optional(), photo: sha256Schema.optional() })).max(500),
  voided: z.object({ at: instantSchema, by: person, reason: note }).optional(),
});

const faultSchema = envelopeSchema.extend({
  equipmentId: idSchema,
  inspectionId: idSchema,
  /** The wording of the check that failed. */
  description: note,
  note: note.optional(),
  photo: sha256Schema.optional(),
  severity: oneOf(SEVERITIES),
  status: oneOf(['open', 'closed']),
  raisedAt: instantSchema,
  raisedOn: daySchema,
  closedAt: instantSchema.optional(),
  closedOn: daySchema.optional(),
  closedBy: person.optional(),
  rectification: note.optional(),
});

/** One edit of one record. The envelope says who made it and when; a missing `from` or `to` was blank. */
const revisionSchema = envelopeSchema.extend({
  entity: oneOf(ENTITIES),
  entityId: idSchema,
  changes: z.array(z.object({ field: z.string(), from: z.unknown().optional(), to: z.unknown().optional() })),
});

/** Two versions of a record that were edited unaware of each other. */
const conflictSchema = envelopeSchema.extend({
  entity: oneOf(ENTITIES),
  entityId: idSchema,
  loser: z.record(z.string(), z.unknown()),
  status: oneOf(['open', 'kept', 'restored']),
});

export const RECORD_SCHEMAS = {
  site: siteSchema,
  area: areaSchema,
  equipment: equipmentSchema,
  lot: lotSchema,
  cycle: cycleSchema,
  checklist: checklistSchema,
  inspection: inspectionSchema,
  fault: faultSchema,
  revision: revisionSchema,
  conflict: conflictSchema,
} satisfies Record<Entity, z.ZodType<Envelope>>;

export type RecordOf<E extends Entity> = z.infer<(typeof RECORD_SCHEMAS)[E]>;
export type Site = RecordOf<'site'>;
export type Area = RecordOf<'area'>;
export type Equipment = RecordOf<'equipment'>;
export type Lot = RecordOf<'lot'>;
export type Cycle = RecordOf<'cycle'>;
export type Checklist = RecordOf<'checklist'>;
export type Inspection = RecordOf<'inspection'>;
export type Fault = RecordOf<'fault'>;
export type Revision = RecordOf<'revision'>;
export type Conflict = RecordOf<'conflict'>;

export type TypedRecord = { [E in Entity]: { entity: E; payload: RecordOf<E> } }[Entity];
