import { z } from 'zod';
import { t } from '../i18n';
import type { ChangeEntry } from '../types/change.types';
import { recordType, type Entity } from '../records';
import { sizeProblem } from './record-size';
import { keyOf, recordsOf } from './versions';

/** Eight times as fast. Made on first use, because only a backend checks entries, and the app may not generate code. */
const compiledSchemas: Partial<Record<Entity, z.ZodType>> = {};

function schemaProblem(entity: Entity, record: Record<string, unknown>): string | undefined {
  const schema = (compiledSchemas[entity] ??= z.compile(recordType(entity).schema));
  if (z.validate(schema, record)) return undefined;
  const [issue] = schema.safeParse(record).error?.issues ?? [];
  return issue && t('changes.invalid', { entity, field: issue.path.join('.'), problem: issue.message });
}

/** Why the entry cannot be accepted, whatever the backend holds. */
export function entryProblem(entry: ChangeEntry): string | undefined {
  const records = recordsOf(entry);
  for (const { entity, payload } of records) {
    const problem =
      sizeProblem(entity, payload) ??
      schemaProblem(entity, payload) ??
      (entity === 'conflict' ? schemaProblem(payload.entity, payload.loser) : undefined);
    if (problem) return problem;
  }
  const namesItsRecord = entry.entityId === entry.payload.id && (entry.op === 'delete') === entry.payload.deleted;
  const repeats = records.length > 1 && new Set(records.map(keyOf)).size < records.length;
  return namesItsRecord && !repeats ? undefined : t('changes.mismatched');
}
