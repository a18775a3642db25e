import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { t } from '../i18n';
import { daySchema, idSchema, MAX_NAME_LENGTH, noteText, oneOf, requiredText } from '../types/fields';
import { sha256Hex } from '../utils/hash';
import { cleanName } from '../utils/text-keys';
import { envelopeSchema } from './envelope';
import type { Field } from './field';
import type { RecordType } from './record-type';

export const CUSTOM_FIELD_KINDS = ['text', 'number', 'date', 'choice'] as const;
const MAX_OPTIONS = 200;
const PREFIX = 'custom:';

export type CustomFieldId = `${typeof PREFIX}${string}`;

/**
 * An item holds each custom value as a field of its own, named by the custom field's id. So each is edited, merged and
 * kept in history like a built-in one. All are text (`12.5`, `2027-01-06`), so changing a field's kind loses nothing.
 */
export type CustomValues = { [id: CustomFieldId]: string | undefined };

export function isCustomFieldId(name: string): name is CustomFieldId {
  return name.startsWith(PREFIX);
}

/** Made from the name, so that devices which add the same field unaware of each other add one record. */
export function customFieldId(name: string): CustomFieldId {
  const key = cleanName(name).toLowerCase();
  return `${PREFIX}${sha256Hex(utf8ToBytes(key)).slice(0, 12)}`;
}

/** Checks the custom values beside the schema's own fields. Parsing keeps every other key too. */
export function withCustomValues<Schema extends z.ZodObject>(
  schema: Schema,
): z.ZodType<z.infer<Schema> & CustomValues> {
  return schema.loose().superRefine((record, context) => {
    for (const name of Object.keys(record)) {
      if (!isCustomFieldId(name) || record[name] === undefined) continue;
      const message = noteText.safeParse(record[name]).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  }) as z.ZodType as z.ZodType<z.infer<Schema> & CustomValues>;
}

export const customFieldInputSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  kind: oneOf(CUSTOM_FIELD_KINDS),
  /** What a choice offers. */
  options: z
    .array(requiredText(MAX_NAME_LENGTH))
    .max(MAX_OPTIONS, t('validation.tooManyOptions', { max: MAX_OPTIONS }))
    .optional(),
});
export type CustomFieldInput = z.infer<typeof customFieldInputSchema>;

const customFieldSchema = envelopeSchema.extend({
  ...customFieldInputSchema.shape,
  id: idSchema.startsWith(PREFIX) as z.ZodType as z.ZodType<CustomFieldId>,
});
export type CustomField = z.infer<typeof customFieldSchema>;

const VALUE_SCHEMAS = {
  text: noteText,
  number: noteText.regex(/^-?\d+(\.\d+)?$/, t('validation.number')),
  date: daySchema,
};

/** In the shape of a built-in field's description, so that the same code shows, edits and checks both. */
export function describeCustomField({
  id,
  name,
  kind,
  options = [],
}: CustomFieldInput & { id: CustomFieldId }): Field<CustomFieldId> {
  return {
    name: id,
    label: name,
    kind,
    section: 'custom',
    headings: '',
    schema: (kind === 'choice' ? z.enum(options, t('validation.choose')) : VALUE_SCHEMAS[kind]).optional(),
    options: kind === 'choice' ? options.map((value) => ({ value, label: value })) : undefined,
  };
}

export const customFieldType: RecordType<CustomField> = {
  schema: customFieldSchema,
  merge: { kind: 'editable' },
  plural: 'custom-fields',
  kindName: (count) => t('records.customField.kind', { count }),
  name: ({ name }) => name,
  title: (name) => t('records.customField.title', { name }),
  refersTo: {},
  foundBy: [],
  affects: () => [],
  photos: () => [],
};
