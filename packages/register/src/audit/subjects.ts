import { groupBy, keyOf, recordKey, recordType, t, type RecordRef, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { findRecords } from '../store/read-records';

/** What a record is about. */
export interface Subject {
  /** Such as "Inspection of M-101". For an edit, that of the edited record. */
  title: string;
  /** The record, then each that it belongs to, as far as its site. */
  path: TypedRecord[];
  siteId: string | undefined;
  siteName: string | undefined;
}

function ownerOf({ entity, payload }: TypedRecord): RecordRef | undefined {
  if (entity === 'equipment') return { entity: 'area', id: payload.areaId };
  if (entity === 'faultEvent') return { entity: 'fault', id: payload.faultId };
  const name = recordType(entity).name(payload);
  if (typeof name !== 'string') return name;
  return 'siteId' in payload && payload.siteId ? { entity: 'site', id: payload.siteId } : undefined;
}

export async function findReferred(db: Database, wanted: readonly RecordRef[]): Promise<TypedRecord[]> {
  const found: TypedRecord[] = [];
  for (const [entity, refs] of groupBy(wanted, (ref) => ref.entity)) {
    const ids = refs.map(({ id }) => id);
    for (const payload of await findRecords(db, entity, 'id', ids)) found.push({ entity, payload } as TypedRecord);
  }
  return found;
}

/** Reads what these records belong to, a level at a time, and gives the way to ask about each. */
export async function loadSubjects(
  db: Database,
  records: readonly TypedRecord[],
): Promise<(record: TypedRecord) => Subject> {
  const known = new Map(records.map((record) => [keyOf(record), record]));
  for (let level = records; level.length > 0;) {
    const owners = level.flatMap((record) => ownerOf(record) ?? []);
    const unread = owners.filter(({ entity, id }) => !known.has(recordKey(entity, id)));
    const found = await findReferred(db, unread);
    for (const record of found) known.set(keyOf(record), record);
    level = found;
  }

  return (record) => {
    const steps = new Set([record]);
    for (const step of steps) {
      const ref = ownerOf(step);
      const owner = ref && known.get(recordKey(ref.entity, ref.id));
      if (owner) steps.add(owner);
    }
    const path = [...steps];
    const names = path.map(({ entity, payload }) => recordType(entity).name(payload));
    const name = names.find((one) => typeof one === 'string') ?? t('changes.unnamed');
    const site = path.find((step) => step.entity === 'site')?.payload;
    const { title } = recordType(record.entity === 'revision' ? record.payload.entity : record.entity);
    return { title: title(name), path, siteId: site?.id, siteName: site?.name };
  };
}
