import { t } from '../i18n';
import type { ChangeEntry } from '../types/change.types';
import { RECORD_SCHEMAS, type Entity } from '../types/records.types';
import { keyOf, recordsOf } from './versions';

function schemaProblem(entity: Entity, record: unknown): string | undefined {
  const [issue] = RECORD_SCHEMAS[entity].safeParse(record).error?.issues ?? [];
  return issue && t('changes.invalid', { entity, field: issue.path.join('.'), problem: issue.message });
}

/** Why the entry cannot be accepted, whatever the backend holds. */
export function entryProblem(entry: ChangeEntry): string | undefined {
  const records = recordsOf(entry);
  for (const { entity, payload } of records) {
    const problem =
      schemaProblem(entity, payload) ??
      (entity === 'conflict' ? schemaProblem(payload.entity, payload.loser) : undefined);
    if (problem) return problem;
  }
  const namesItsRecord = entry.entityId === entry.payload.id && (entry.op === 'delete') === entry.payload.deleted;
  const repeats = records.length > 1 && new Set(records.map(keyOf)).size < records.length;
  return namesItsRecord && !repeats ? undefined : t('changes.mismatched');
}
