import type { z } from 'zod';
import { t } from '../i18n';
import { daySchema } from '../types/fields';
import { formatDay } from '../utils/days';

export interface FieldOption {
  value: string | number;
  label: string;
}

export type FieldSection = 'identity' | 'protection' | 'maker' | 'risk' | 'service' | 'custom';

/** All that the form, the facts card, import, export, history and merging know of an equipment field. */
export interface FieldDescription {
  schema: z.ZodType;
  /** The first four need no other code. A `special` field has its own control, and its own reader in the importer. */
  kind: 'text' | 'number' | 'date' | 'choice' | 'special';
  section: FieldSection;
  /** Its usual column headings besides its name and label: lower case, between commas, the surest first. */
  headings: string;
  /** Fields that only make sense together. An edit of one counts as an edit of all. */
  mergeGroup?: 'rating';
  options?: readonly FieldOption[];
  unit?: string;
  hint?: string;
  /** What no value means, where that is more than "not recorded". */
  blankLabel?: string;
  /** Text that can run to several lines. */
  isLong?: boolean;
  /** It is true of one item only, so a copy of the item starts without it. */
  isNotCopied?: boolean;
}

export interface Field<Name extends string = string> extends FieldDescription {
  name: Name;
  label: string;
}

/** A value as a person reads it. One that does not fit the field's kind, which a custom field can change, is shown as it is. */
export function formatFieldValue({ kind, options, unit }: FieldDescription, value: string | number): string {
  if (kind === 'date' && daySchema.safeParse(value).success) return formatDay(String(value));
  if (unit) return t('fields.withUnit', { value, unit });
  return options?.find((option) => option.value === value)?.label ?? String(value);
}
