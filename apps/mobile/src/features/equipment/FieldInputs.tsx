import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EQUIPMENT_FIELDS, isCustomFieldId, type Field, type FieldSection } from '@hei/shared';
import { Card, DateField, DropdownField, TextField } from '../../components';
import type { FieldBinding } from '../../hooks/useForm';
import { scalable, SPACE } from '../../theme';
import { NumberField, SIGNED_KEYPAD } from './NumberField';

/** The control for a built-in or custom field, by its kind. A `special` one has none. */
export function FieldInput({
  field,
  value,
  ...binding
}: { field: Field } & FieldBinding<unknown>): ReactElement | null {
  const { t } = useTranslation();
  const { name, kind, label, unit, hint, schema, options = [] } = field;
  const props = {
    ...binding,
    label: unit ? t('fields.labelWithUnit', { label, unit }) : label,
    optional: [undefined, ''].some((blank) => schema.safeParse(blank).success),
    hint,
  };
  const text = value as string | undefined;
  switch (kind) {
    case 'text':
      return <TextField {...props} value={text} autoCorrect={false} multiline={field.isLong} />;
    case 'number':
      if (isCustomFieldId(name)) return <TextField {...props} value={text} keyboardType={SIGNED_KEYPAD} />;
      return <NumberField {...props} value={value as number | undefined} />;
    case 'date':
      return <DateField {...props} value={text} />;
    case 'choice': {
      // An item keeps a custom value whose option was taken away.
      const kept = text && !options.some((option) => option.value === text) ? [{ value: text, label: text }] : [];
      return <DropdownField {...props} value={text} options={[...kept, ...options]} noneLabel={field.blankLabel} />;
    }
    case 'special':
      return null;
  }
}

interface CardProps {
  section: FieldSection;
  form: { field(name: never): FieldBinding<unknown> };
  /** The section's built-in fields, unless given. */
  fields?: readonly Field[];
  /** By field name, the controls that are not the usual one for their kind. Each takes a whole line. */
  controls?: Record<string, ReactNode>;
  children?: ReactNode;
}

/** One section of the equipment form. */
export function FieldsCard({
  section,
  form,
  fields = EQUIPMENT_FIELDS,
  controls = {},
  children,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const shown = fields.filter(
    (field) => field.section === section && (field.kind !== 'special' || controls[field.name]),
  );
  return (
    <Card title={t(`equipment.section.${section}`)}>
      <View style={styles.grid}>
        {shown.map((field) => (
          <View key={field.name} style={controls[field.name] || field.isLong ? styles.line : styles.cell}>
            {controls[field.name] ?? <FieldInput field={field} {...form.field(field.name as never)} />}
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(200) },
  line: { width: '100%', gap: SPACE.md },
});
