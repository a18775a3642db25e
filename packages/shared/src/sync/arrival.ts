import type { TypedRecord } from '../records';
import { dayNotAfter } from '../rules/moments';
import type { Instant } from '../types/vocabulary.types';

const TIME_FIELDS = ['orderAt', 'performedAt', 'openedAt'] as const;
const DAY_FIELDS = ['performedOn', 'openedOn', 'installedOn', 'createdOn'] as const;

type Dated = Partial<Record<(typeof TIME_FIELDS | typeof DAY_FIELDS)[number], string>>;

function isAhead(record: Dated, now: Instant): boolean {
  return (
    TIME_FIELDS.some((field) => (record[field] ?? now) > now) ||
    DAY_FIELDS.some((field) => record[field] !== undefined && dayNotAfter(record[field], now) !== record[field])
  );
}

/** Notes the time of arrival on a record that claims to be from after it. No later version can move that note. */
export function withArrival<Written extends TypedRecord>(
  record: Written,
  stored: TypedRecord | undefined,
  now: Instant,
): Written {
  const { payload } = record;
  const claimed = payload.receivedAt && payload.receivedAt <= now ? payload.receivedAt : undefined;
  const receivedAt = stored
    ? stored.payload.receivedAt
    : (claimed ?? (payload.receivedAt || isAhead(payload as Dated, now) ? now : undefined));
  return receivedAt === payload.receivedAt ? record : { ...record, payload: { ...payload, receivedAt } };
}
