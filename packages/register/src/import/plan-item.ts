import {
  changedFields,
  computeSchedule,
  conceptKey,
  readMarking,
  type EquipmentInput,
  type MarkingReading,
  type Zone,
} from '@hei/shared';
import type { ItemFacts } from '../schedule/load-facts';
import type { RowValues } from './import.types';

export type ItemFields = Partial<EquipmentInput>;
type MarkingReader = typeof readMarking;

const COPIED = [
  'tagNo',
  'description',
  'manufacturer',
  'model',
  'serial',
  'certNo',
  'likelihood',
  'consequence',
  'installedAt',
  'status',
] as const;

function withoutBlanks<Fields extends object>(fields: Fields): Partial<Fields> {
  const filled: Partial<Fields> = {};
  for (const field in fields) if (fields[field] !== undefined) filled[field] = fields[field];
  return filled;
}

/** A register repeats a few markings many times. */
export function rememberingMarkings(): MarkingReader {
  const readings = new Map<string, MarkingReading>();
  return (marking, zone) => {
    const key = `${zone} ${marking}`;
    const reading = readings.get(key) ?? readMarking(marking, zone);
    readings.set(key, reading);
    return reading;
  };
}

type Level = Pick<ItemFields, 'epl' | 'eplInferred'>;

/** The EPL column's reading. A category there yields to an EPL that is printed, and takes its atmosphere if it has none. */
function columnLevel(text: string, zone: Zone | undefined, known: Level, read: MarkingReader): Level | undefined {
  const level = read(/^\d$/.test(text) ? text + (known.epl?.[0] ?? '') : text, zone);
  return level.eplInferred && known.epl && !known.eplInferred ? undefined : level;
}

/** A column wins over the marking. A marking that the item already has is not read again, so corrections stay. */
function rating(values: RowValues, zone: Zone | undefined, current: ItemFields, read: MarkingReader): ItemFields {
  const listed = values.protection === undefined ? undefined : read(values.protection, zone);
  const listsWholeMarking = listed && (listed.group ?? listed.tempClass ?? (listed.epl && !listed.eplInferred));
  const marking = values.marking ?? (listsWholeMarking ? values.protection : undefined);
  const plate = marking === undefined || marking === current.marking ? undefined : read(marking, zone);

  const concepts = listed?.protection ?? (plate?.protection.length ? plate.protection : undefined);
  const hasNewConcepts = concepts && conceptKey(concepts) !== conceptKey(current.protection ?? []);
  const source = plate?.epl ? plate : hasNewConcepts && (!current.epl || current.eplInferred) ? listed : undefined;
  const column = values.epl === undefined ? undefined : columnLevel(values.epl, zone, source ?? current, read);
  const { epl, eplInferred } = column ?? source ?? {};
  const isInferred = values.eplInferred ?? (eplInferred || (column && epl === current.epl && current.eplInferred));

  const fields = withoutBlanks<ItemFields>({
    marking,
    protection: hasNewConcepts ? concepts : undefined,
    epl,
    eplInferred: epl && Boolean(isInferred) !== Boolean(current.eplInferred) ? Boolean(isInferred) : undefined,
    group: values.group === undefined ? plate?.group : read(values.group, zone).group,
    tempClass: values.tempClass ?? plate?.tempClass,
  });
  // What only the replaced marking said no longer holds.
  const replaced = plate && current.marking ? read(current.marking, zone) : undefined;
  for (const part of ['group', 'tempClass'] as const)
    if (replaced?.[part] && replaced[part] === current[part]) fields[part] ??= undefined;
  return fields;
}

/** Leaves out what the item's history already says, so that an export imports back unchanged. */
function pastInspections(values: RowValues, facts: ItemFacts | undefined): ItemFields {
  const { lastInspectionAt: day, lastInspectionGrade: grade, lastDetailedAt } = values;
  const last = day && grade ? { day, grade } : undefined;
  // The next import may replace the last inspection, so the date of a Detailed is kept in its own field too.
  const detailedAt = last?.grade === 'detailed' && last.day > (lastDetailedAt ?? '') ? last.day : lastDetailedAt;
  if (!facts || (!last && !detailedAt)) return { enteredDetailedAt: detailedAt, importedInspection: last };

  const isKnown =
    facts.inspections.some((made) => !made.voided && made.performedOn === day && made.grade === grade) ||
    (grade === 'detailed' && day === facts.equipment.enteredDetailedAt);
  return {
    enteredDetailedAt: detailedAt === computeSchedule(facts).lastDetailedAt ? undefined : detailedAt,
    importedInspection: isKnown ? undefined : last,
  };
}

/** The fields that a row changes, or all that it gives for a new item. A blank cell changes nothing. */
export function itemChanges(
  values: RowValues,
  zone: Zone | undefined,
  facts: ItemFacts | undefined,
  read: MarkingReader,
): ItemFields {
  const current: ItemFields = facts?.equipment ?? {};
  const given: Record<string, unknown> = {
    ...rating(values, zone, current, read),
    ...withoutBlanks(pastInspections(values, facts)),
  };
  for (const field of COPIED) if (values[field] !== undefined) given[field] = values[field];
  return facts ? changedFields(current, { ...current, ...given }) : (given as ItemFields);
}
