import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../components';

export function PinField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField secureTextEntry inputMode="numeric" autoComplete="off" submitBehavior="submit" {...props} />;
}
