import {
  atmosphereOf,
  CONCEPTS,
  conceptKey,
  followZone,
  readMarking,
  rememberedReading,
  t,
  type EquipmentInput,
  type MarkingReading,
  type Zone,
} from '@hei/shared';
import { IMPORTED_EQUIPMENT_FIELDS, importFieldLabel } from './import-fields';
import type { RowValues } from './import.types';

export type ItemFields = Partial<EquipmentInput>;
type Note = (message: string) => void;

/** The fields that a cell sets as it is. */
const COPIED = IMPORTED_EQUIPMENT_FIELDS.filter(({ kind, mergeGroup }) => kind !== 'special' && !mergeGroup).map(
  ({ name }) => name,
);

const isForDust = (zone: Zone | undefined): boolean => zone !== undefined && atmosphereOf(zone) === 'D';

/** The higher, the more capable. A rating for the other atmosphere is the least capable of all. */
const CAPABILITY = {
  epl: (epl, zone) => (isForDust(zone) ? ['Dc', 'Db', 'Da'] : ['Gc', 'Gb', 'Ga']).indexOf(String(epl)),
  group: (group, zone) =>
    (isForDust(zone) ? ['IIIA', 'IIIB', 'IIIC'] : ['IIA', 'IIB', 'IIC']).indexOf(
      group === 'II' ? 'IIC' : String(group),
    ),
  tempClass: (tempClass) => Number(String(tempClass).slice(1)),
  surfaceTemp: (degrees) => -Number(degrees),
  ambientMin: (degrees) => -Number(degrees),
  ambientMax: Number,
} satisfies Record<string, (value: unknown, zone: Zone | undefined) => number>;
type Part = keyof typeof CAPABILITY;
const PARTS = Object.keys(CAPABILITY) as Part[];

const read = (text: string, zone: Zone | undefined): Readonly<MarkingReading> =>
  zone === undefined ? readMarking(text) : rememberedReading(text, zone);

/** What the row's own columns say, apart from its marking. */
function columnRatings(
  values: RowValues,
  zone: Zone | undefined,
  knownEpl: string | undefined,
): Pick<ItemFields, Part | 'eplInferred'> {
  // A bare category takes its atmosphere from the plate, or else from the zone.
  const atmosphere = knownEpl?.[0] ?? (isForDust(zone) ? 'D' : 'G');
  const level =
    values.epl === undefined ? undefined : read(/^\d$/.test(values.epl) ? values.epl + atmosphere : values.epl, zone);
  return {
    epl: level?.epl,
    eplInferred: level?.eplInferred,
    group: values.group === undefined ? undefined : read(values.group, zone).group,
    tempClass: values.tempClass,
    surfaceTemp: values.surfaceTemp,
    ambientMin: values.ambientMin ?? values.ambient?.ambientMin,
    ambientMax: values.ambientMax ?? values.ambient?.ambientMax,
  };
}

/** A column of concepts may hold the whole marking, or all that is known of a plate such as "Ex s". */
function markingOf({ marking, protection }: RowValues, zone: Zone | undefined): string | undefined {
  if (marking !== undefined || protection === undefined) return marking;
  const { group, tempClass, otherPlate, epl, eplInferred } = read(protection, zone);
  return (group ?? tempClass ?? otherPlate ?? (epl && !eplInferred)) ? protection : undefined;
}

function disagreement(
  field: Part | 'protection',
  ...[marked = '', listed = '', held = '']: (string | number | undefined)[]
): string {
  return t('importing.note.disagrees', { field: importFieldLabel(field), marked, listed, held });
}

/**
 * Where the marking and a column disagree, the less capable rating holds. What the item already has is not read again,
 * so corrections stay.
 */
function rating(values: RowValues, zone: Zone | undefined, current: ItemFields, note: Note): ItemFields {
  const marking = markingOf(values, zone) ?? current.marking;
  const isNewPlate = marking !== current.marking;
  const plate = read(marking ?? '', zone);
  const oldPlate = read(current.marking ?? '', zone);
  const fields: ItemFields = isNewPlate ? { marking } : zone === undefined ? {} : followZone(current, zone);

  const listed = read(values.protection ?? '', zone);
  const listsOthers = (concepts: readonly string[] = []): boolean =>
    listed.protection.some((concept) => !concepts.includes(concept));
  const hasNewList =
    listed.protection.length > 0 && conceptKey(listed.protection) !== conceptKey(current.protection ?? []);
  if (isNewPlate || hasNewList) {
    const concepts = CONCEPTS.filter(
      (concept) => plate.protection.includes(concept) || listed.protection.includes(concept),
    );
    if (concepts.length > 0 || oldPlate.protection.length > 0) fields.protection = concepts;
    if (plate.protection.length > 0 && listsOthers(plate.protection))
      note(disagreement('protection', plate.protection.join(' '), listed.protection.join(' '), concepts.join(' ')));
  }

  const columns = columnRatings(values, zone, plate.epl ?? listed.epl ?? current.epl);
  // With no EPL column, the concepts that the marking lacks say what the EPL can be at best.
  const mayInfer = isNewPlate || (hasNewList && (!current.epl || current.eplInferred));
  if (!columns.epl && mayInfer && listsOthers(plate.protection))
    Object.assign(columns, { epl: listed.epl, eplInferred: true });

  for (const part of PARTS) {
    const [marked, column] = [plate[part], columns[part]];
    if (!isNewPlate && (column === undefined || column === current[part])) continue;
    const capability: (value: unknown, zone: Zone | undefined) => number = CAPABILITY[part];
    const lead = marked === undefined || column === undefined ? 0 : capability(column, zone) - capability(marked, zone);
    const source = marked === undefined || lead < 0 ? columns : plate;
    if (lead !== 0) note(disagreement(part, marked, column, source[part]));
    // What only the replaced marking said no longer holds.
    if (source[part] === undefined && (current[part] === undefined || oldPlate[part] !== current[part])) continue;
    Object.assign(fields, { [part]: source[part] });
    const isStated = [plate, columns].some(({ epl, eplInferred }) => epl === source.epl && !eplInferred);
    if (part === 'epl') fields.eplInferred = !isStated || undefined;
  }
  if (values.eplInferred !== undefined && ('epl' in fields || values.epl))
    fields.eplInferred = values.eplInferred || undefined;
  return fields;
}

/** The built-in fields that a row gives. A blank cell gives nothing. */
export function itemFields(values: RowValues, zone: Zone | undefined, current: ItemFields, note: Note): ItemFields {
  const fields = rating(values, zone, current, note);
  for (const field of COPIED)
    if (values[field] !== undefined) (fields as Record<string, unknown>)[field] = values[field];
  return fields;
}
