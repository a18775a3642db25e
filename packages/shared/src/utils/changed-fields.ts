import { dequal } from 'dequal';

/** The fields of `after` that differ from `before`. One that was cleared is there as `undefined`. */
export function changedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const fields = Object.keys({ ...before, ...after }) as (keyof Fields)[];
  const changed: Partial<Fields> = {};
  for (const field of fields) if (!dequal(before[field], after[field])) changed[field] = after[field];
  return changed;
}
