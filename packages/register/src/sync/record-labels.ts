import {
  daySchema,
  formatDay,
  formatInstant,
  i18n,
  instantSchema,
  recordType,
  t,
  type Entity,
  type TypedRecord,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { findRecord } from '../store/read-records';

const VOCABULARIES: Record<string, string> = { environment: 'terms.environment', status: 'changes.status' };

async function nameById(db: Database, entity: Entity, id: string): Promise<string> {
  const payload = await findRecord(db, entity, id);
  return payload ? nameOf(db, { entity, payload } as TypedRecord) : t('changes.unnamed');
}

async function nameOf(db: Database, { entity, payload }: TypedRecord): Promise<string> {
  const name = recordType(entity).name(payload);
  return typeof name === 'string' ? name : nameById(db, name.entity, name.id);
}

export async function recordLabel(db: Database, record: TypedRecord): Promise<string> {
  return recordType(record.entity).title(await nameOf(db, record));
}

/** What a newer release added has no wording here, and is shown as it is. */
function wording(group: string, word: string): string {
  const found: unknown = i18n.getResource('en', 'translation', `${group}.${word}`);
  return typeof found === 'string' ? found : word;
}

export function fieldLabel(field: string): string {
  return wording('changes.field', field);
}

function plainText(value: unknown): string {
  if (value === undefined || value === null || value === '') return t('changes.blank');
  if (typeof value === 'boolean') return t(value ? 'changes.yes' : 'changes.no');
  if (typeof value === 'object') return Object.values(value).map(plainText).join(', ');
  if (daySchema.safeParse(value).success) return formatDay(String(value));
  return instantSchema.safeParse(value).success ? formatInstant(String(value)) : String(value);
}

export async function fieldText(db: Database, entity: Entity, field: string, value: unknown): Promise<string> {
  if (field === 'settledFailureIds' && Array.isArray(value)) return String(value.length);
  if (typeof value !== 'string') return plainText(value);
  const referred = recordType(entity).refersTo[field];
  if (referred) return nameById(db, referred, value);
  return VOCABULARIES[field] ? wording(VOCABULARIES[field], value) : plainText(value);
}
