import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SPACE, TYPE, useTheme } from '../../theme';
import { Field, useControlStyle, type FieldProps } from './Field';

interface Props extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string | undefined;
  onChange(text: string): void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  disabled,
  value,
  onChange,
  style,
  ...input
}: Props): ReactElement {
  const { colors } = useTheme();
  const box = useControlStyle({ error, disabled });
  return (
    <Field label={label} optional={optional} hint={hint} error={error} testID={input.testID}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        readOnly={disabled}
        placeholderTextColor={colors.secondary}
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        style={[styles.input, box as object, { color: colors.text }, input.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...TYPE.input, paddingVertical: SPACE.md },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
