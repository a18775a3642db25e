import {
  compareNames,
  customFieldId,
  customFieldInputSchema,
  EQUIPMENT_FIELDS,
  nameKey,
  parseOrRefuse,
  Refusal,
  t,
  type CustomField,
  type CustomFieldId,
  type CustomFieldInput,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs } from '../database/sql';
import type { Register } from '../register';
import { commit } from '../store/commit';
import { created, deleted, edited, type Edit } from '../store/edits';
import { liveRecords, requireLive } from '../store/read-records';
import { patched } from './patch';
import { refuseTakenName } from './places';

/** Deleted ones too. */
export function allCustomFields(db: Database): Promise<CustomField[]> {
  return selectDocs(db, 'SELECT doc FROM customField');
}

/** By name. */
export async function liveCustomFields(db: Database): Promise<CustomField[]> {
  return (await liveRecords(db, 'customField')).sort((a, b) => compareNames(a.name, b.name));
}

export function listCustomFields(register: Register): Promise<CustomField[]> {
  return register.read(({ db }) => liveCustomFields(db));
}

/** Adds a field under a name that no live one has. A deleted one of that name comes back, and its values with it. */
export function planCustomField(
  all: readonly CustomField[],
  fields: CustomFieldInput,
): { id: CustomFieldId; edit: Edit } {
  const former = all.find((field) => field.deleted && nameKey(field.name) === nameKey(fields.name));
  if (former) return { id: former.id, edit: edited('customField', former, { ...fields, deleted: false }) };
  const taken = new Set(all.map((field) => field.id));
  let id = customFieldId(fields.name);
  // A renamed field keeps the id of its first name.
  while (taken.has(id)) id = customFieldId(id);
  return { id, edit: created('customField', id, fields) };
}

function refuseTakenLabel(name: string, id: string, all: readonly CustomField[]): void {
  const builtIn = EQUIPMENT_FIELDS.map((field) => ({ id: field.name, name: field.label }));
  refuseTakenName(name, id, [...builtIn, ...all.filter((field) => !field.deleted)]);
}

function refuseEmptyChoice({ kind, options }: CustomFieldInput): void {
  if (kind === 'choice' && !options?.length)
    throw new Refusal([{ code: 'invalid', field: 'options', message: t('customFields.noOptions') }]);
}

export function createCustomField(register: Register, input: CustomFieldInput): Promise<CustomFieldId> {
  return register.write(async (tx) => {
    const fields = parseOrRefuse(customFieldInputSchema, input);
    const all = await allCustomFields(tx.db);
    refuseTakenLabel(fields.name, '', all);
    refuseEmptyChoice(fields);
    const { id, edit } = planCustomField(all, fields);
    await commit(tx, [[edit]]);
    return id;
  });
}

export function updateCustomField(register: Register, id: string, patch: Partial<CustomFieldInput>): Promise<void> {
  return register.write(async (tx) => {
    const field = await requireLive(tx.db, 'customField', id);
    const { next, changed } = patched(customFieldInputSchema, field, patch);
    if (changed.name) refuseTakenLabel(changed.name, id, await allCustomFields(tx.db));
    refuseEmptyChoice(next);
    await commit(tx, [[edited('customField', field, changed)]]);
  });
}

/** Items keep their values, unseen. */
export function deleteCustomField(register: Register, id: string): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [[deleted('customField', await requireLive(tx.db, 'customField', id))]]),
  );
}
