import { refOfKey, t, type ChangeEntry, type Instant, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Register } from '../register';
import { requireRecord } from '../store/read-records';
import { isOthersWork } from './others-work';
import { recordLabel } from './record-labels';

export interface ChangeSummary {
  /** For `retryChange` and `discardChange`. */
  id: string;
  /** Such as "Inspection of M-101 added". */
  label: string;
  author: string;
  createdAt: Instant;
  /** Why the backend rejected it. */
  reason?: string;
  /** Only an Engineer can approve or discard it. */
  isOthersWork?: boolean;
}

interface Row {
  id: string;
  kind: 'own' | 'resent' | 'photo';
  reason: string | null;
  /** An entry without the records that it carries, or the key of a photo's record. */
  doc: string;
}

const EDITS = { inspection: 'voided', fault: 'closed', cycle: 'cancelled', conflict: 'settled' } as const;

const ENTRIES = `SELECT CAST(seq AS TEXT) AS id, iif(resentId IS NULL, 'own', 'resent') AS kind, reason,
  json_remove(entry, '$.carried') AS doc FROM change_log`;
const PHOTOS = `SELECT hash, 'photo', reason, max(owner) FROM photo_queue`;

async function summariseRow(db: Database, { id, kind, reason, doc }: Row): Promise<ChangeSummary> {
  const shared = { id, reason: reason ?? undefined };
  if (kind === 'photo') {
    const owner = refOfKey(doc);
    const payload = await requireRecord(db, owner.entity, owner.id);
    const label = t('changes.photo', {
      record: await recordLabel(db, { entity: owner.entity, payload } as TypedRecord),
    });
    return { ...shared, label, author: payload.updatedBy, createdAt: payload.updatedAt };
  }
  const entry = JSON.parse(doc) as ChangeEntry;
  const edit = entry.op === 'delete' ? 'deleted' : (EDITS[entry.entity as keyof typeof EDITS] ?? 'changed');
  const action = kind === 'resent' ? kind : entry.baseVersion === null ? 'added' : edit;
  const label = t(`changes.action.${action}`, { record: await recordLabel(db, entry) });
  return {
    ...shared,
    isOthersWork: await isOthersWork(db, entry),
    label,
    author: entry.payload.updatedBy,
    createdAt: entry.createdAt,
  };
}

function listRows(register: Register, query: string, offset: number): Promise<Page<ChangeSummary>> {
  return register.read(async ({ db }) => {
    const summaries: ChangeSummary[] = [];
    for (const row of await db.query<Row>(`${query} LIMIT ? OFFSET ?`, [PAGE_SIZE + 1, offset])) {
      summaries.push(await summariseRow(db, row));
    }
    return pageOf(summaries, offset);
  });
}

/** In the order in which they will be sent. */
export function listWaitingChanges(register: Register, offset = 0): Promise<Page<ChangeSummary>> {
  return listRows(register, `${ENTRIES} WHERE reason IS NULL ORDER BY seq`, offset);
}

/** Changes, oldest first, and then photos. */
export function listRejectedChanges(register: Register, offset = 0): Promise<Page<ChangeSummary>> {
  return listRows(
    register,
    `${ENTRIES} WHERE reason IS NOT NULL UNION ALL ${PHOTOS} WHERE reason IS NOT NULL GROUP BY hash`,
    offset,
  );
}
