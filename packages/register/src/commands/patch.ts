import { changedFields, parseOrRefuse } from '@hei/shared';
import type { z } from 'zod';

/**
 * Lays a patch over the stored fields and checks the result. Commands take only the fields that a person changed, so a
 * form that was open during a sync does not undo what arrived.
 */
export function patched<Input extends object>(
  schema: z.ZodType<Input>,
  stored: NoInfer<Input>,
  patch: Partial<NoInfer<Input>>,
): { next: Input; changed: Partial<Input> } {
  const next = parseOrRefuse(schema, { ...stored, ...patch });
  const changed = Object.entries(changedFields(stored, next)).filter(([field]) => field in patch);
  return { next, changed: Object.fromEntries(changed) as Partial<Input> };
}
