import { t } from '../i18n';

/** Far above any real list. A longer one is refused unread, since checking it could cost an error for each item. */
const MAX_LIST_ITEMS = 50_000;
/** In characters of JSON. It holds the longest list of ids, and is five times the cycle of a full lot. */
export const MAX_RECORD_LENGTH = 2 * 1024 * 1024;
/** The longest that a device can be given, since merging can join two records that are each within the limit. */
export const MAX_MERGED_RECORD_LENGTH = 2 * MAX_RECORD_LENGTH;

function listItemsIn(value: unknown): number {
  let count = 0;
  const waiting = [value];
  while (waiting.length > 0) {
    const next = waiting.pop();
    if (Array.isArray(next) && (count += next.length) > MAX_LIST_ITEMS) break;
    if (typeof next === 'object' && next) for (const inner of Object.values(next)) waiting.push(inner);
  }
  return count;
}

/** The field, if any, whose lists hold too many items for the record to be given to its schema. */
export function overlongField(record: unknown): string | undefined {
  if (typeof record !== 'object') return undefined;
  for (const field in record) {
    const value = (record as Record<string, unknown>)[field];
    if (typeof value === 'object' && listItemsIn(value) > MAX_LIST_ITEMS) return field;
  }
  return undefined;
}

/** Takes one from the allowance for each value, and for each character of a key or text. Stops once it is overdrawn. */
function allowanceLeft(value: unknown, allowance: number): number {
  let left = allowance - 1;
  if (typeof value === 'string') return left - value.length;
  if (Array.isArray(value)) {
    for (let index = 0; index < value.length && left >= 0; index++) left = allowanceLeft(value[index], left);
  } else if (typeof value === 'object') {
    for (const key in value) {
      left = allowanceLeft((value as Record<string, unknown>)[key], left - key.length);
      if (left < 0) break;
    }
  }
  return left;
}

/** Every device has to download and hold each record, so none may be huge. */
export function sizeProblem(entity: string, record: object): string | undefined {
  // Spares nearly every record the exact measures: no value or character takes over 32 characters of JSON.
  if (allowanceLeft(record, Math.min(MAX_LIST_ITEMS, MAX_RECORD_LENGTH / 32)) >= 0) return undefined;
  const field = overlongField(record);
  if (field) return t('changes.invalid', { entity, field, problem: t('changes.listTooLong', { max: MAX_LIST_ITEMS }) });
  const isTooLong = JSON.stringify(record).length > MAX_RECORD_LENGTH;
  return isTooLong ? t('access.recordTooLong', { entity, max: MAX_RECORD_LENGTH }) : undefined;
}
