import {
  areaLabel,
  daySchema,
  EQUIPMENT_FIELDS,
  formatDay,
  formatFieldValue,
  formatInstant,
  i18n,
  instantSchema,
  isCustomFieldId,
  recordBefore,
  recordType,
  t,
  type Entity,
  type Equipment,
  type Instant,
  type RecordOf,
  type TypedRecord,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { findRecord, findRecords } from '../store/read-records';

/** These are shown as counts. */
const ID_LISTS = ['settledFailureIds', 'knownWork', 'mergedFrom', 'memberIds', 'pickIds', 'equipmentIds'];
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

/** The record as it was at the time of an edit, so that a later rename does not rewrite history. */
async function recordAt<E extends Entity>(
  db: Database,
  entity: E,
  id: string,
  at?: Instant,
): Promise<RecordOf<E> | undefined> {
  const record = await findRecord(db, entity, id);
  if (!record || !at || record.updatedAt < at) return record;
  return recordBefore(record, await findRecords(db, 'revision', 'entityId', [id]), at);
}

async function referenceText(db: Database, entity: Entity, id: string, at?: Instant): Promise<string> {
  const payload = await recordAt(db, entity, id, at);
  if (!payload) return t('changes.unnamed');
  const record = { entity, payload } as TypedRecord;
  if (record.entity !== 'area') return nameOf(db, record);
  return areaLabel(record.payload, await referenceText(db, 'site', record.payload.siteId, at));
}

export async function fieldLabel(db: Database, field: string, at?: Instant): Promise<string> {
  return isCustomFieldId(field) ? referenceText(db, 'customField', field, at) : wording('changes.field', field);
}

function plainText(value: unknown): string {
  if (value === undefined || value === null || value === '') return t('changes.blank');
  if (typeof value === 'boolean') return t(value ? 'changes.yes' : 'changes.no');
  if (typeof value === 'object') return Object.values(value).map(plainText).join(', ');
  if (daySchema.safeParse(value).success) return formatDay(String(value));
  return instantSchema.safeParse(value).success ? formatInstant(String(value)) : String(value);
}

function equipmentText(name: string, value: unknown): string | undefined {
  const verdict = name === 'verdict' && (value as Equipment['verdict']);
  const imported = name === 'importedInspection' && (value as Equipment['importedInspection']);
  if (verdict)
    return t('suitability.verdict.summary', { ...verdict, status: t(`suitability.verdict.${verdict.status}`) });
  if (imported)
    return t('equipment.history.inspection', {
      grade: t(`terms.grade.${imported.grade}`),
      day: formatDay(imported.day),
    });
  const field = EQUIPMENT_FIELDS.find((candidate) => candidate.name === name);
  if (!field || !(field.options ?? field.unit)) return undefined;
  return typeof value === 'string' || typeof value === 'number' ? formatFieldValue(field, value) : undefined;
}

/** A value in plain words. With `at`, another record is named as it was then. */
export async function fieldText(
  db: Database,
  entity: Entity,
  field: string,
  value: unknown,
  at?: Instant,
): Promise<string> {
  const described = entity === 'equipment' && equipmentText(field, value);
  if (described) return described;
  if (ID_LISTS.includes(field) && Array.isArray(value)) return String(value.length);
  if (typeof value !== 'string') return plainText(value);
  // The start of its hash tells one photo from the next.
  if (field === 'photo' || field === 'logo') return t('equipment.edits.photo', { hash: value.slice(0, 6) });
  const referred = field === 'mergedInto' ? entity : recordType(entity).refersTo[field];
  if (referred) return referenceText(db, referred, value, at);
  return VOCABULARIES[field] ? wording(VOCABULARIES[field], value) : plainText(value);
}
