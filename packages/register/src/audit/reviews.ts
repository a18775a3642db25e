import {
  byId,
  compareText,
  explanationSchema,
  groupBy,
  parseOrRefuse,
  refuse,
  t,
  type Equipment,
  type Inspection,
  type Review,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { AUTHOR_SETTING, readSetting } from '../database/settings';
import { docOfColumns, listedIn, selectDocs, selectIds, selectValue } from '../database/sql';
import { inOrderOf, readPage } from '../export/read-in-batches';
import { where, type Condition } from '../queries/equipment-filter';
import type { Page } from '../queries/paging';
import type { Reader, Register } from '../register';
import { commit } from '../store/commit';
import { created } from '../store/edits';
import { findRecords } from '../store/read-records';
import { concernsIn, inspectorNames, type Concern } from './review-cache';

export const MAX_REVIEWED_AT_ONCE = 5000;

export const REVIEW_STATUSES = ['waiting', 'sent-back', 'signed-off'] as const;
type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export interface ReviewState {
  id: string;
  status: ReviewStatus;
  concerns: Concern[];
  /** Oldest first. */
  steps: Review[];
}

async function loadStates(db: Database, inspectionIds: readonly string[]): Promise<ReviewState[]> {
  const rows = await selectDocs<{ id: string; status: ReviewStatus; concerns: string }>(
    db,
    `SELECT ${docOfColumns(['id', 'status', 'concerns'])} FROM ${listedIn('review_state', 'id')}`,
    [JSON.stringify(inspectionIds)],
  );
  const reviews = await findRecords(db, 'review', 'inspectionId', inspectionIds);
  reviews.sort((a, b) => a.after.length - b.after.length || compareText(a.createdAt, b.createdAt));
  const steps = groupBy(reviews, ({ inspectionId }) => inspectionId);
  return rows.map((row) => ({ ...row, concerns: concernsIn(row.concerns), steps: steps.get(row.id) ?? [] }));
}

/** Records the same step for each inspection, or for none. Only a sign-off needs no comment. */
export function reviewInspections(
  register: Register,
  inspectionIds: readonly string[],
  outcome: Review['outcome'],
  note = '',
): Promise<void> {
  return register.write(async (tx) => {
    const ids = [...new Set(inspectionIds)];
    if (ids.length > MAX_REVIEWED_AT_ONCE) refuse('too-many', t('review.tooMany', { max: MAX_REVIEWED_AT_ONCE }));
    const comment = outcome === 'signed-off' && !note.trim() ? undefined : parseOrRefuse(explanationSchema, note);
    const states = await loadStates(tx.db, ids);
    if (states.length < ids.length) refuse('not-reviewable', t('review.notReviewable'));
    const sentBack = states.filter(({ status }) => status === 'sent-back').length;
    if (outcome === 'answered' && sentBack < ids.length) refuse('not-sent-back', t('review.notSentBack'));
    if (outcome === 'signed-off' && sentBack > 0 && ids.length > 1) refuse('sent-back', t('review.sentBackMeanwhile'));

    const actions = states
      .filter(({ status }) => outcome !== 'signed-off' || status !== 'signed-off')
      .map(({ id: inspectionId, steps }) => [
        created('review', tx.newId(), { inspectionId, outcome, comment, after: steps.map(({ id }) => id) }),
      ]);
    await commit(tx, actions);
  });
}

/** Null for an inspection that is void, or was entered afterwards. */
export function getReview(register: Register, inspectionId: string): Promise<ReviewState | null> {
  return register.read(async ({ db }) => (await loadStates(db, [inspectionId]))[0] ?? null);
}

export interface ReviewFilter {
  /** Left out, it is those that wait. */
  status?: ReviewStatus;
  inspector?: string;
}

export interface ReviewSummary extends ReviewState {
  inspection: Inspection;
  equipment: Equipment | undefined;
}

function queue({ status = 'waiting', inspector }: ReviewFilter): Condition {
  const sql = 'review_state INDEXED BY review_queue WHERE status = ?';
  return inspector ? where(`${sql} AND inspector = ?`, status, inspector) : where(sql, status);
}

const QUEUE_ORDER = 'concerns DESC, performedAt DESC';

async function loadSummaries({ db }: Reader, ids: string[]): Promise<ReviewSummary[]> {
  const inspections = byId(await findRecords(db, 'inspection', 'id', ids));
  const itemIds = [...inspections.values()].map(({ equipmentId }) => equipmentId);
  const items = byId(await findRecords(db, 'equipment', 'id', itemIds));
  return inOrderOf(ids, await loadStates(db, ids), ({ id }) => id).map((state) => {
    const inspection = inspections.get(state.id) as Inspection;
    return { ...state, inspection, equipment: items.get(inspection.equipmentId) };
  });
}

async function countQueue(db: Database, { status = 'waiting', inspector }: ReviewFilter): Promise<number> {
  const sql = 'SELECT sum(total) FROM review_count WHERE status = ? AND inspector = ifnull(?, inspector)';
  return (await selectValue<number | null>(db, sql, [status, inspector || null])) ?? 0;
}

/** Those with the weightiest concern come first, and of those the newest. */
export async function listReviews(register: Register, filter: ReviewFilter, offset = 0): Promise<Page<ReviewSummary>> {
  const page = await readPage(register, () => ({ from: queue(filter), order: QUEUE_ORDER }), loadSummaries, offset);
  return { ...page, total: await register.read(({ db }) => countQueue(db, filter)) };
}

/** As many from the head of the list as can be reviewed at once. */
export function listReviewIds(register: Register, filter: ReviewFilter): Promise<string[]> {
  const { sql, params } = queue(filter);
  return register.read(({ db }) =>
    selectIds(db, `SELECT id FROM ${sql} ORDER BY ${QUEUE_ORDER} LIMIT ${MAX_REVIEWED_AT_ONCE}`, params),
  );
}

/** `sentBack` counts only the inspections of the person at this device, who is `author`. */
export function countReviews(register: Register): Promise<{ waiting: number; sentBack: number; author?: string }> {
  return register.read(async ({ db }) => {
    const author = await readSetting<string>(db, AUTHOR_SETTING);
    const sentBack = author ? await countQueue(db, { status: 'sent-back', inspector: author }) : 0;
    return { waiting: await countQueue(db, {}), sentBack, author };
  });
}

export function listReviewedInspectors(register: Register): Promise<string[]> {
  return register.read(({ db }) => inspectorNames(db));
}
