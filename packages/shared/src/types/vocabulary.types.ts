export const ZONES = [0, 1, 2, 20, 21, 22] as const;
export const GAS_GROUPS = ['IIA', 'IIB', 'IIC'] as const;
export const DUST_GROUPS = ['IIIA', 'IIIB', 'IIIC'] as const;
/** A plate's plain II covers IIA to IIC. */
export const PLATE_GROUPS = [...GAS_GROUPS, 'II', ...DUST_GROUPS] as const;
export const TEMP_CLASSES = ['T1', 'T2', 'T3', 'T4', 'T5', 'T6'] as const;
export const CONCEPTS = ['d', 'e', 'i', 'p', 'n', 't', 'm', 'o', 'q'] as const;
export const EPLS = ['Ga', 'Gb', 'Gc', 'Da', 'Db', 'Dc'] as const;
export const EQUIPMENT_TYPES = [
  'motor',
  'luminaire',
  'junction-box',
  'instrument',
  'control-station',
  'panel',
  'actuator',
  'heater',
  'socket',
  'signal',
  'other',
] as const;
export const ANSWERS = ['pass', 'fail', 'na'] as const;

// These run from least to most demanding, and the rules rely on that order.
export const ENVIRONMENTS = ['benign', 'moderate', 'harsh'] as const;
export const GRADES = ['visual', 'close', 'detailed'] as const;
export const SEVERITIES = ['low', 'medium', 'high'] as const;

export type Zone = (typeof ZONES)[number];
export type GasGroup = (typeof GAS_GROUPS)[number];
export type DustGroup = (typeof DUST_GROUPS)[number];
export type PlateGroup = (typeof PLATE_GROUPS)[number];
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];
export type TempClass = (typeof TEMP_CLASSES)[number];
export type Concept = (typeof CONCEPTS)[number];
export type Epl = (typeof EPLS)[number];
export type Answer = (typeof ANSWERS)[number];
export type Environment = (typeof ENVIRONMENTS)[number];
export type Grade = (typeof GRADES)[number];
export type Severity = (typeof SEVERITIES)[number];
export type Band = 'low' | 'medium' | 'high';

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;
/** A UTC time as `toISOString` writes it. Instants compare correctly as strings. */
export type Instant = string;
