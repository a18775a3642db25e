import {
  CONCEPTS,
  daySchema,
  ENVIRONMENTS,
  equipmentSchema,
  GRADES,
  NAMEPLATE_FIELDS,
  SEVERITIES,
  ZONES,
} from '@hei/shared';
import type { EquipmentInput, UidSource } from '@hei/shared';
import { z } from 'zod';

/** Strict, so that a key which the runner would not check fails the case. */
function step<const Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
): z.ZodObject<
  { on: typeof daySchema; do: z.ZodLiteral<Kind>; refused: z.ZodOptional<z.ZodString> } & Shape,
  z.core.$strict
> {
  return z.strictObject({ on: daySchema, do: z.literal(kind), refused: z.string().optional(), ...shape });
}

const tag = z.string();
const tags = z.array(tag);
const grade = z.enum(GRADES);
const fail = z.enum(SEVERITIES).optional();
const number = z.number().optional();
const textOrNone = z.string().nullable().optional();
const { movable, status } = equipmentSchema.shape;
const nameplate = Object.fromEntries(NAMEPLATE_FIELDS.map((name) => [name, z.any().optional()])) as {
  [Name in 'protection' | 'epl']: z.ZodOptional<z.ZodType<EquipmentInput[Name]>>;
} & object;

export const stepSchema = z.discriminatedUnion('do', [
  step('area', { id: z.string(), zone: z.literal(ZONES).optional(), environment: z.enum(ENVIRONMENTS).optional() }),
  step('equipment', {
    ...nameplate,
    tag,
    area: z.string().optional(),
    likelihood: number,
    consequence: number,
    installedAt: textOrNone,
    lastDetailedAt: textOrNone,
    status: status.optional(),
    movable: movable.nullable(),
  }),
  step('lot', { id: z.string(), members: tags.optional(), samplePercent: number, intervalMonths: number }),
  step('sample', { lot: z.string(), picks: tags.optional() }),
  step('cancelCycle', { lot: z.string() }),
  step('inspect', { tag, grade, fail }),
  step('pastInspection', { tag, date: z.string(), grade, fail }),
  step('void', { tag, nth: z.int().positive(), withdrawFaults: z.boolean().default(true) }),
  step('replace', { ...nameplate, tag }),
  step('noAccess', { tag }),
  step('raiseFault', { tag, severity: z.enum(SEVERITIES) }),
  step('closeFaults', { tag }),
  step('import', {
    csv: z.array(z.string()),
    answers: z.record(z.string(), z.unknown()).optional(),
    asks: z.array(z.string()).optional(),
    refusedRows: z.array(z.int()).optional(),
  }),
  step('search', { text: z.string(), finds: tags }),
  step('readUid', { from: z.custom<UidSource>(), read: z.string(), stored: z.string().nullable() }),
  step('readMarking', {
    text: z.string(),
    protection: z.array(z.enum(CONCEPTS)).optional(),
    epl: textOrNone,
    group: textOrNone,
    tempClass: textOrNone,
  }),
  step('expect', {
    equipment: z.record(tag, z.unknown()).optional(),
    suitability: z.record(tag, z.string()).optional(),
    samplePercent: z.record(z.string(), z.number()).optional(),
    home: z.record(z.string(), z.number()).optional(),
    lateFaults: number,
  }),
]);

export type Step = z.infer<typeof stepSchema>;

export interface Case {
  name: string;
  steps: unknown[];
}
