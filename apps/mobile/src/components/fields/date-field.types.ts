import type { Day } from '@hei/shared';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: Day | undefined;
  onChange(day: Day | undefined): void;
  /** The last day that the picker offers. */
  max?: Day;
}
