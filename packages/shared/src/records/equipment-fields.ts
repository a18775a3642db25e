import { z } from 'zod';
import { t } from '../i18n';
import {
  ambientSchema,
  daySchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_LENGTH,
  noteText,
  oneOf,
  personText,
  requiredText,
  sha256Schema,
  surfaceTempSchema,
  text,
  uidSchema,
  wholeNumber,
} from '../types/fields';
import { CONCEPTS, EPLS, EQUIPMENT_TYPES, GRADES, PLATE_GROUPS, TEMP_CLASSES } from '../types/vocabulary.types';
import type { FieldDescription, FieldOption } from './field';

const shortText = { kind: 'text', schema: text(MAX_NAME_LENGTH).optional() } as const;
const celsius = { kind: 'number', unit: t('fields.celsius') } as const;
const score = { kind: 'number', schema: wholeNumber(1, 5), section: 'risk' } as const;
/** The marking, and what is read from it. */
const rating = { section: 'protection', mergeGroup: 'rating' } as const;

function optionalChoice<const Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string = String,
): { kind: 'choice'; schema: z.ZodOptional<z.ZodLiteral<Value>>; options: FieldOption[] } {
  const options = values.map((value) => ({ value, label: labelOf(value) }));
  return { kind: 'choice', schema: oneOf(values).optional(), options };
}

const status = optionalChoice(['active', 'removed'], (value) => t(`changes.status.${value}`));

const verdictSchema = z.object({
  status: oneOf(['suitable', 'unsuitable']),
  /** The document that the verdict rests on. */
  reference: requiredText(MAX_NOTE_LENGTH),
  by: personText,
  at: instantSchema,
  /** A hash of the nameplate and area classification that were judged. The verdict lapses when they differ. */
  basis: idSchema,
});

/** The scores come with it for an item that was added in the field, and has had the highest until now. */
export const verdictInputSchema = verdictSchema
  .omit({ by: true, at: true })
  .extend({ likelihood: score.schema.optional(), consequence: score.schema.optional() });
export type VerdictInput = z.infer<typeof verdictInputSchema>;

/**
 * Every field of an item, in the order of the form. A new text, number, date or choice field needs an entry here and a
 * label in the catalogue's `fields.label`, and nothing else. It must be optional, so that stored records still pass.
 */
export const FIELD_DESCRIPTIONS = {
  tagNo: {
    kind: 'text',
    schema: requiredText(MAX_TAG_LENGTH),
    section: 'identity',
    isNotCopied: true,
    headings:
      'tag, tag id, asset tag, instrument tag, equipment no id, equipment id, equipment no, equipment number, equipment ref, asset id, asset, item id, kks, id, ref, reference',
  },
  description: {
    kind: 'text',
    schema: noteText,
    section: 'identity',
    headings:
      'description, desc, item description, asset description, tag description, service description, service, equipment name, equipment',
  },
  areaId: {
    kind: 'special',
    schema: z.string(t('validation.choose')).min(1, t('validation.choose')).max(120),
    section: 'identity',
    headings: '',
  },
  type: {
    ...optionalChoice(EQUIPMENT_TYPES, (value) => t(`fields.type.${value}`)),
    section: 'identity',
    headings: 'equipment type, type of equipment, item type, asset type, device type, apparatus type, equipment class',
  },
  location: {
    ...shortText,
    section: 'identity',
    isNotCopied: true,
    hint: t('fields.hint.location'),
    headings: 'location detail, location details, exact location, sub location, position, grid ref, elevation',
  },
  circuit: {
    ...shortText,
    section: 'identity',
    headings: 'circuit, circuit id, circuit ref, fed from, feeder, supply',
  },
  photo: { kind: 'special', schema: sha256Schema.optional(), section: 'identity', isNotCopied: true, headings: '' },

  marking: {
    ...rating,
    kind: 'text',
    schema: noteText.optional(),
    headings:
      'marking, markings, nameplate marking, gas marking, dust marking, nameplate, ex code, ex rating, ex classification, certification code, ex string, ex certification, certification',
  },
  /** Empty where the plate names none of the concepts that have checks here. */
  protection: {
    ...rating,
    kind: 'special',
    schema: z.array(oneOf(CONCEPTS)).max(CONCEPTS.length),
    headings:
      'protection, protection concept, protection concepts, protection type, type protection, protection method, method protection, protection technique, concept, concepts, ex type, technique, explosion protection, protection code, protection grp, ex method',
  },
  epl: {
    ...rating,
    ...optionalChoice(EPLS),
    headings: 'epl, protection level, atex category, atex cat, ex category, gas epl, dust epl',
  },
  /** The EPL was worked out from a marking that prints none. */
  eplInferred: { ...rating, kind: 'special', schema: z.boolean().optional(), headings: 'epl inferred' },
  group: {
    ...rating,
    ...optionalChoice(PLATE_GROUPS),
    headings: 'group, gas group, gas dust group, apparatus group, explosion group, dust group, gas grp',
  },
  tempClass: {
    ...rating,
    ...optionalChoice(TEMP_CLASSES),
    headings: 'temp class, temperature class, t class, t rating, temperature rating, temp rating, t code, temp code',
  },
  surfaceTemp: {
    ...rating,
    ...celsius,
    schema: surfaceTempSchema.optional(),
    hint: t('fields.hint.surfaceTemp'),
    headings:
      'surface temp, surface temperature, max surface temp, max surface temperature, dust temp, dust temperature',
  },
  ambientMin: {
    ...rating,
    ...celsius,
    schema: ambientSchema.optional(),
    headings: 'ambient min, min ambient, minimum ambient, min ambient temp, ta min, tamb min',
  },
  ambientMax: {
    ...rating,
    ...celsius,
    schema: ambientSchema.optional(),
    headings: 'ambient max, max ambient, maximum ambient, max ambient temp, ta max, tamb max',
  },
  ipRating: { ...shortText, section: 'protection', headings: 'ip, ip rating, ip code, ingress protection' },
  certNo: {
    ...shortText,
    section: 'protection',
    headings: 'cert, certificate, certification no, certification number, certificate ref, cert ref',
  },
  specialConditions: {
    kind: 'text',
    schema: noteText.optional(),
    section: 'protection',
    isLong: true,
    hint: t('fields.hint.specialConditions'),
    headings: 'special conditions, x conditions, conditions use, specific conditions use, special conditions use',
  },

  manufacturer: { ...shortText, section: 'maker', headings: 'manufacturer, make, maker, mfr, mfg, oem, brand, vendor' },
  model: { ...shortText, section: 'maker', headings: 'model, model type, type model, part' },
  serial: { ...shortText, section: 'maker', isNotCopied: true, headings: 'serial, s n' },

  likelihood: {
    ...score,
    hint: t('fields.hint.likelihood'),
    headings:
      'likelihood, likelihood failure, failure likelihood, likelihood ignition, ignition likelihood, probability, probability failure, probability ignition, pof, lof',
  },
  consequence: {
    ...score,
    hint: t('fields.hint.consequence'),
    headings: 'consequence, consequences, consequence failure, consequence ignition, cof, severity, impact',
  },

  movable: {
    ...optionalChoice(['yes', 'opened-often'], (value) => t(`fields.movable.${value}`)),
    section: 'service',
    blankLabel: t('fields.fixed'),
    hint: t('fields.hint.movable'),
    headings: 'movable, moveable, portable, fixed portable, fixed or portable, mobility',
  },
  installedAt: {
    kind: 'date',
    schema: daySchema.optional(),
    section: 'service',
    hint: t('fields.hint.installedAt'),
    headings:
      'installed, installation date, date of installation, install, commissioned, commissioning, in service date',
  },
  /** A typed or imported last Detailed. The schedule's `lastDetailedAt` also takes in inspection records. */
  enteredDetailedAt: {
    kind: 'special',
    schema: daySchema.optional(),
    section: 'service',
    isNotCopied: true,
    headings: '',
  },
  importedInspection: {
    kind: 'special',
    schema: z.object({ day: daySchema, grade: oneOf(GRADES) }).optional(),
    section: 'service',
    isNotCopied: true,
    headings: '',
  },
  /** The next-due date of the file that it came from. It is due no later, until its next counting inspection. */
  importedDueOn: { kind: 'special', schema: daySchema.optional(), section: 'service', isNotCopied: true, headings: '' },
  importedDueGrade: {
    kind: 'special',
    schema: oneOf(GRADES).optional(),
    section: 'service',
    isNotCopied: true,
    headings: '',
  },
  lotId: { kind: 'special', schema: idSchema.optional(), section: 'service', isNotCopied: true, headings: '' },
  rfidUid: {
    kind: 'special',
    schema: uidSchema.optional(),
    section: 'service',
    isNotCopied: true,
    hint: t('fields.hint.rfidUid'),
    headings:
      'rfid uid, rfid, uid, rfid tag, rfid id, rfid tag id, rfid tag uid, tag uid, nfc uid, nfc, nfc id, nfc tag',
  },
  status: {
    ...status,
    schema: status.schema.unwrap(),
    section: 'service',
    isNotCopied: true,
    hint: t('fields.hint.status'),
    headings: 'status, service status',
  },
  verdict: { kind: 'special', schema: verdictSchema.optional(), section: 'service', isNotCopied: true, headings: '' },
  /** Why it waits for an engineer's verdict, whatever its plate says. */
  toAssess: {
    ...optionalChoice(['added-in-field', 'nameplate-corrected', 'not-cleared'], (value) =>
      t(`fields.toAssess.${value}`),
    ),
    kind: 'special',
    section: 'service',
    isNotCopied: true,
    headings: '',
  },
} satisfies Record<string, FieldDescription>;
