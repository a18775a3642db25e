import { z } from 'zod';
import { SEVERITIES } from '../types/vocabulary.types';
import { FAULT_STATES } from './track-fault';

const lenient = <Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> =>
  schema.optional().catch(undefined).optional();
const words = lenient(z.string());
const flag = lenient(z.boolean().or(z.stringbool()));

/** Stands for no owner in a filter. No owner is named so, because names are trimmed. */
export const NO_OWNER = ' ';

const faultFilterSchema = z.object({
  /** Open faults unless it says otherwise. `closed` is all that are not open. A `state` overrides it. */
  show: lenient(z.enum(['open', 'closed', 'all'])),
  state: lenient(z.enum(FAULT_STATES)),
  search: words,
  siteId: words,
  areaId: words,
  severity: lenient(z.enum(SEVERITIES)),
  owner: words,
  late: flag,
  checkId: words,
  // The lists behind the rows of Repeats.
  equipmentId: words,
  manufacturer: words,
  model: words,
  /** Only the faults that repeats and rates count: not withdrawn, and found on a unit that is still there. */
  counted: flag,
  /** A column's name, after a minus sign if descending. */
  sort: words,
});
export type FaultFilter = z.infer<typeof faultFilterSchema>;

/** Reads the parameters of a URL, and drops any that make no sense. */
export function parseFaultFilter(params: Record<string, unknown>): FaultFilter {
  return faultFilterSchema.parse(params);
}
