import { changedFields, withMergeGroups, type EquipmentInput } from '@hei/shared';

export type FieldValues = Partial<EquipmentInput>;

/** A form's first values, with a key for each of these fields. */
export function fieldValues(item: FieldValues, names: readonly (keyof FieldValues)[]): FieldValues {
  return Object.fromEntries(
    names.map((name) => [name, item[name] ?? (name === 'protection' ? [] : undefined)]),
  ) as FieldValues;
}

/** Trims typed text, and turns blank text into no value. */
export function withoutBlanks<Values extends object>(values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]: [string, unknown]) => [
      name,
      typeof value === 'string' ? value.trim() || undefined : value,
    ]),
  ) as Values;
}

/** What a person changed. Fields that belong together go together, so that they cannot mix with an edit that synced meanwhile. */
export function changedValues(before: FieldValues, after: FieldValues): FieldValues {
  return withMergeGroups(changedFields(before, after), after);
}
