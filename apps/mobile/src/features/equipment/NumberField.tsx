import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../components';
import type { FieldProps } from '../../components/fields/Field';

/** iOS's number pads have no minus sign. */
export const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

interface Props extends FieldProps {
  value: number | undefined;
  /** Text that is no number gives NaN, for the form's schema to refuse. */
  onChange(value: number | undefined): void;
}

function numberIn(text: string): number | undefined {
  return text.trim() === '' ? undefined : Number(text.replace(',', '.'));
}

export function NumberField({ value, onChange, ...field }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  // Half-typed text such as "-" stays, unless the value has been set from elsewhere.
  const text = Object.is(numberIn(typed), value) ? typed : String(value ?? '');
  function type(next: string): void {
    setTyped(next);
    onChange(numberIn(next));
  }
  return <TextField {...field} keyboardType={SIGNED_KEYPAD} value={text} onChange={type} />;
}
