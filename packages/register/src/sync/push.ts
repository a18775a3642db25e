import { t, type Checkpoint, type PushReply } from '@hei/shared';
import { startedEarly } from '../database/read-ahead';
import type { Transaction } from '../register';
import { hasBacklog } from '../schedule/backlog';
import { countWaitingEntries, removeEntries, setRejection } from './change-log';
import { acceptRecords, releaseHeldBack } from './held-back';
import { call, slowDownIfUnanswered, contentRefusalOf, type SyncContext, type Timed } from './sync-context';
import { REQUEST_TARGET_MS } from './pace';
import { readPushBatch, type PushBatch } from './push-batch';
import { keepSenderNames } from './sender-names';
import { caughtUp, keepReceipt, checkpointOf, readSyncState, type Answered } from './sync-state';

function nextBatch({ register, paces }: SyncContext, afterSeq: number): Promise<PushBatch> {
  return register.read(({ db }) => readPushBatch(db, afterSeq, paces.push.size));
}

async function send(
  context: SyncContext,
  checkpoint: Checkpoint,
  { seqs, json }: PushBatch,
): Promise<Timed<PushReply>> {
  const request = { size: json.length, divisible: seqs.length > 1 };
  const reply = await call(context, context.paces.push, request, (options) =>
    context.backend.push(checkpoint, json, options),
  );
  if (reply.results.length !== seqs.length) throw new Error(t('changes.badReply'));
  context.paces.push.learn(json.length, reply.elapsedMs / REQUEST_TARGET_MS);
  return reply;
}

/** Says whether the push was all that the device had left to pull. */
async function keepReply(tx: Transaction, { seqs }: PushBatch, reply: Answered<PushReply>): Promise<boolean> {
  const accepted: number[] = [];
  for (const [index, { status, reason = '' }] of reply.results.entries()) {
    const seq = seqs[index] as number;
    if (status === 'rejected') await setRejection(tx.db, seq, reason);
    else accepted.push(seq);
  }
  await removeEntries(tx.db, accepted);
  // The reply is newer than whatever was put aside for these entries.
  await releaseHeldBack(tx.db);
  await acceptRecords(tx, await keepSenderNames(tx.db, reply.records));

  const upToDate = (await readSyncState(tx.db)).cursor === reply.cursorBefore;
  await keepReceipt(tx.db, reply, upToDate ? caughtUp(reply) : {});
  // Only a pull finishes the work that a failed one has left.
  return upToDate && !(await hasBacklog(tx.db));
}

/** Sends what waits in the ChangeLog, oldest first. Says whether the replies showed that there is nothing to pull. */
export async function pushChanges(context: SyncContext): Promise<boolean> {
  const { register, paces } = context;
  const total = await register.read(({ db }) => countWaitingEntries(db));
  if (total === 0) return false;
  context.report({ phase: 'pushing', progress: { done: 0, total } });
  await slowDownIfUnanswered(context, paces.push);

  let { checkpoint } = await register.read(({ db }) => readSyncState(db));
  let done = 0;
  let upToDate = false;
  let batch = await nextBatch(context, 0);
  let sending: Promise<Timed<PushReply>> | undefined;
  while (batch.seqs.length > 0) {
    const sent = batch;
    const lastSeq = sent.seqs.at(-1) as number;
    let reply: Timed<PushReply>;
    try {
      reply = await (sending ?? send(context, checkpoint, sent));
    } catch (error) {
      const reason = contentRefusalOf(error);
      if (!reason) throw error;
      if (sent.seqs.length > 1) paces.push.halve(sent.json.length);
      else await register.write(({ db }) => setRejection(db, lastSeq, reason), 'sync');
      batch = await nextBatch(context, 0);
      sending = undefined;
      continue;
    }

    // The backend works on the next batch while this one is struck off.
    checkpoint = checkpointOf(reply);
    batch = await nextBatch(context, lastSeq);
    sending = batch.seqs.length > 0 ? startedEarly(send(context, checkpoint, batch)) : undefined;
    upToDate = await register.writeSyncPage((tx) => keepReply(tx, sent, reply));
    done += sent.seqs.length;
    context.report({ progress: { done, total: Math.max(done, total) } });
  }
  await register.commitSyncPages();
  return upToDate;
}
