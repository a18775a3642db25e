import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../components';

/** The hint gives way to an error, which says the same. */
export function PinField({ hint, ...props }: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      submitBehavior="submit"
      hint={props.error ? undefined : hint}
      {...props}
    />
  );
}
