import {
  compareNames,
  customFieldId,
  customFieldInputSchema,
  EQUIPMENT_FIELDS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  nameKey,
  t,
  type CustomField,
  type CustomFieldId,
  type CustomFieldInput,
  type CustomValues,
} from '@hei/shared';
import { planCustomField } from '../commands/custom-fields';
import { unguard } from '../export/csv';
import { edited, type Edit } from '../store/edits';
import { errorCause, isErrorCell, isPlaceholder, type CellReading } from './cell-reading';
import { dayIn, isWrittenDate, type DateOrder } from './read-dates';

/** A leading zero makes it a code. */
const NUMBER = /^-?(0|[1-9]\d{0,14})(\.\d+)?$/;
/** Three digits after a comma may be thousands, so such a column stays text. */
const DECIMAL_COMMA = /^-?(0|[1-9]\d*),\d{1,2}$/;
const MOST_TEXTS_LOOKED_AT = 1000;
const CHOICE = { mostOptions: 12, leastUsesOfEach: 5, longestOption: 40 };
/** Leaves room for a number that tells two columns with one heading apart. */
const LONGEST_NAME = MAX_NAME_LENGTH - 20;

/** The kind of custom field that fits a column's cells. */
export function kindOfColumn(cells: readonly string[]): Omit<CustomFieldInput, 'name'> {
  const distinct = new Set<string>();
  for (const cell of cells) if (distinct.add(cell.trim()).size > MOST_TEXTS_LOOKED_AT) break;
  const texts = [...distinct].filter((text) => text && !isErrorCell(text));
  const allAre = (test: (text: string) => boolean): boolean =>
    texts.every((text) => test(text) || isPlaceholder(text)) && texts.some(test);
  if (allAre((text) => NUMBER.test(text) || DECIMAL_COMMA.test(text))) return { kind: 'number' };
  if (allAre(isWrittenDate)) return { kind: 'date' };
  const isChoice =
    texts.length > 1 &&
    texts.length <= CHOICE.mostOptions &&
    texts.every((text) => text.length <= CHOICE.longestOption) &&
    cells.filter(Boolean).length >= texts.length * CHOICE.leastUsesOfEach;
  return isChoice ? { kind: 'choice', options: [] } : { kind: 'text' };
}

/** A value that does not fit the field's kind is kept as it is written. */
export function readCustomCell(kind: CustomFieldInput['kind'], cell: string, order?: DateOrder): CellReading<string> {
  const text = unguard(cell.trim());
  if (text === '') return {};
  if (isErrorCell(text)) return { note: errorCause(text) };
  if (text.length > MAX_NOTE_LENGTH)
    return { value: text.slice(0, MAX_NOTE_LENGTH).trim(), note: t('importing.note.cut', { max: MAX_NOTE_LENGTH }) };
  if (kind === 'text' || kind === 'choice') return { value: text };
  if (isPlaceholder(text)) return {};
  if (kind === 'date') return { value: dayIn(text, order) ?? text };
  return { value: DECIMAL_COMMA.test(text) ? text.replace(',', '.') : text };
}

/** Gives each kept column a custom field: the register's own of that name, or else a new one. */
export class CustomColumns {
  readonly fields = new Map<CustomFieldId, CustomFieldInput>();

  constructor(private readonly existing: readonly CustomField[]) {}

  add(heading: string, kind: () => Omit<CustomFieldInput, 'name'>): CustomFieldInput & { id: CustomFieldId } {
    const plain = unguard(heading).slice(0, LONGEST_NAME).trim();
    const isBuiltIn = EQUIPMENT_FIELDS.some(({ label }) => nameKey(label) === nameKey(plain));
    const first = isBuiltIn ? t('importing.asWritten', { heading: plain }) : plain;
    const live = this.existing.filter(({ deleted }) => !deleted);
    for (let copy = 1; ; copy++) {
      const name = copy === 1 ? first : `${first} (${copy})`;
      // A renamed field keeps the id of its first name, so either name finds it.
      const held =
        live.find((field) => nameKey(field.name) === nameKey(name)) ??
        live.find(({ id }) => id === customFieldId(name));
      const id = held?.id ?? planCustomField(this.existing, { name, kind: 'text' }).id;
      if (this.fields.has(id)) continue;
      const field = held ? { name: held.name, kind: held.kind, options: held.options } : { name, ...kind() };
      this.fields.set(id, field);
      return { ...field, id };
    }
  }
}

/** Adds the fields that the loading items have values for, and the options that their choices lack. */
export function customFieldEdits(
  fields: ReadonlyMap<CustomFieldId, CustomFieldInput>,
  existing: readonly CustomField[],
  items: readonly CustomValues[],
): Edit[] {
  return [...fields].flatMap(([id, field]) => {
    if (!items.some((item) => item[id])) return [];
    const held = existing.find((known) => known.id === id && !known.deleted);
    let input = field;
    if (field.kind === 'choice') {
      const known = held?.options ?? [];
      const added = [...new Set(items.flatMap((item) => item[id] ?? []))].filter((value) => !known.includes(value));
      // A choice that has outgrown its list becomes text.
      const grown = customFieldInputSchema.safeParse({
        ...field,
        options: [...known, ...added.sort(compareNames)],
      }).data;
      if (added.length > 0) input = grown ?? { name: field.name, kind: 'text', options: undefined };
    }
    if (!held) return planCustomField(existing, input).edit;
    return input === field ? [] : edited('customField', held, input);
  });
}
