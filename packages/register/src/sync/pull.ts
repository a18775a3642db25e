import type { Instant, Checkpoint, PullReply } from '@hei/shared';
import { forgetUnfinishedCounts } from '../dashboard/trend-cache';
import { LARGE_CACHE, USUAL_CACHE } from '../database/large-cache';
import { startedEarly } from '../database/read-ahead';
import { withWriteBehind } from '../database/write-behind';
import type { Register, Transaction } from '../register';
import { BacklogPass, hasBacklog } from '../schedule/backlog';
import { acceptRecords } from './held-back';
import { call, slowDownIfUnanswered, type SyncContext, type Timed } from './sync-context';
import { REQUEST_TARGET_MS } from './pace';
import { retryRejectedOver } from './retry-rejected';
import { caughtUp, keepReceipt, checkpointOf, readSyncState, type Answered } from './sync-state';

/** A tap that saves something waits behind the page that is being stored. */
const STORE_TARGET_MS = 150;
/** Even a small page touches most pages of a large register's indexes, so a smaller one is hardly stored sooner. */
const SMALL_PAGE = 2000;

function fetchPage(
  context: SyncContext,
  checkpoint: Checkpoint,
  since: Instant,
  count: boolean,
): Promise<Timed<PullReply>> {
  const limit = context.paces.pull.size;
  return call(context, context.paces.pull, { size: limit, divisible: limit > 1 }, (options) =>
    context.backend.pull({ ...checkpoint, since, limit, count }, options),
  );
}

/** Stores nothing if the cursor was moved back in the meantime, and says so. */
async function keepPage(
  tx: Transaction,
  since: Instant,
  page: Answered<PullReply>,
  isOnlyPage: boolean,
): Promise<boolean> {
  if ((await readSyncState(tx.db)).cursor !== since) return false;
  await withWriteBehind(tx.db, (db) => acceptRecords({ ...tx, db }, page.records, isOnlyPage ? undefined : 'history'));
  await retryRejectedOver(tx.db, page.records);
  if (page.more) await forgetUnfinishedCounts(tx.db);
  await keepReceipt(tx.db, page, page.more ? { cursor: page.cursor, catchingUp: true } : caughtUp(page));
  return true;
}

async function pullPages(context: SyncContext): Promise<void> {
  const { register, paces } = context;
  context.report({ phase: 'pulling', progress: undefined });
  await slowDownIfUnanswered(context, paces.pull);

  const state = await register.read(({ db }) => readSyncState(db));
  let since = state.cursor;
  let fetching: Promise<Timed<PullReply>> | undefined = fetchPage(context, state.checkpoint, since, true);
  let done = 0;
  let total = 0;
  while (fetching) {
    const page: Timed<PullReply> = await fetching;
    const { length } = page.records;
    fetching = page.more ? startedEarly(fetchPage(context, checkpointOf(page), page.cursor, false)) : undefined;
    total = Math.max(total, done + length + (page.remaining ?? 0));
    if (page.more) context.report({ catchingUp: true, progress: { done, total } });
    if (page.more && done === 0) await register.read(({ db }) => db.exec(LARGE_CACHE));

    const startedAt = register.clock();
    const isOnlyPage = done === 0 && !page.more;
    const keep = (tx: Transaction): Promise<boolean> => keepPage(tx, since, page, isOnlyPage);
    const kept = await (isOnlyPage
      ? register.write(keep, length > 0 ? 'sync' : 'draft')
      : register.writeSyncPage(keep));
    if (!kept) return pullPages(context);
    const storeLoad = Math.min((register.clock() - startedAt) / STORE_TARGET_MS, length / SMALL_PAGE);
    if (page.more) paces.pull.learn(length, Math.max(page.elapsedMs / REQUEST_TARGET_MS, storeLoad));
    since = page.cursor;
    done += length;
  }
}

/** Works out the due dates that the pages have left undone, in steps that let taps through. */
async function catchUp(register: Register): Promise<void> {
  const pass = new BacklogPass();
  while (await register.read(({ db }) => hasBacklog(db))) await register.writeSyncPage((tx) => pass.step(tx));
  await register.commitSyncPages();
}

export async function pullChanges(context: SyncContext): Promise<void> {
  // If the link fails, what has arrived must still take effect.
  await pullPages(context)
    .finally(() => catchUp(context.register))
    .finally(() => context.register.read(({ db }) => db.exec(USUAL_CACHE)));
}
