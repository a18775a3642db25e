import type { TypedRecord } from '../records';
import { dayNotAfter } from '../rules/moments';
import type { Instant } from '../types/vocabulary.types';

const TIME_FIELDS = ['orderAt', 'performedAt', 'openedAt'] as const;
const DAY_FIELDS = ['performedOn', 'openedOn', 'installedOn', 'createdOn'] as const;

type Dated = Partial<Record<(typeof TIME_FIELDS | typeof DAY_FIELDS)[number], string>>;

function hasLaterDay(record: Dated, now: Instant): boolean {
  return DAY_FIELDS.some((field) => record[field] !== undefined && dayNotAfter(record[field], now) !== record[field]);
}

function isAhead(record: Dated, now: Instant): boolean {
  return TIME_FIELDS.some((field) => (record[field] ?? now) > now) || hasLaterDay(record, now);
}

/** Format 1 showed an arrival only by pulling `updatedAt` back, which the next edit would overwrite. */
function arrivalOf({ payload }: TypedRecord): Instant | undefined {
  return payload.receivedAt ?? (hasLaterDay(payload as Dated, payload.updatedAt) ? payload.updatedAt : undefined);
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
    ? arrivalOf(stored)
    : (claimed ?? (payload.receivedAt || isAhead(payload as Dated, now) ? now : undefined));
  return receivedAt === payload.receivedAt ? record : { ...record, payload: { ...payload, receivedAt } };
}
