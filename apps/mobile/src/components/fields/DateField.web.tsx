import { useEffect, useRef, type ReactElement } from 'react';
import { SPACE, TYPE, useTheme } from '../../theme';
import type { DateFieldProps } from './date-field.types';
import { Field, useControlStyle } from './Field';

// A browser gives no value for a half-typed or impossible date. This one fails the form's check, where a blank would pass.
const UNFINISHED = '0000-00-00';

export function DateField({ value, onChange, max = '2999-12-31', ...field }: DateFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const { paddingHorizontal, ...box } = useControlStyle(field);
  const input = useRef<HTMLInputElement>(null);

  // Set by hand, since React would wipe the parts typed so far.
  useEffect(() => {
    if (input.current && value !== UNFINISHED && input.current.value !== (value ?? ''))
      input.current.value = value ?? '';
  }, [value]);

  function report({ currentTarget }: { currentTarget: HTMLInputElement }): void {
    const day = currentTarget.validity.badInput ? UNFINISHED : currentTarget.value || undefined;
    if (day !== value) onChange(day);
  }

  return (
    <Field {...field}>
      <input
        ref={input}
        type="date"
        aria-label={field.label}
        aria-invalid={field.error !== undefined}
        data-testid={field.testID}
        disabled={field.disabled}
        max={max}
        onChange={report}
        onBlur={report}
        style={{
          ...(box as object),
          ...TYPE.input,
          boxSizing: 'border-box',
          width: '100%',
          padding: `${SPACE.sm}px ${String(paddingHorizontal)}px`,
          borderStyle: 'solid',
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </Field>
  );
}
