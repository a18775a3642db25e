import type { Checkpoint, Person, PullQuery, PullReply, PushReply, Sender } from '@hei/shared';
import type { Database, Db } from '../db/database';
import { lockHead, type Head } from '../db/head';
import { findPeople } from '../db/people';
import { findStored, readPage, storeMerge, type Found, type Wanted } from '../db/records';
import type { ServerContext } from './context';
import { inPushProcess } from './push-queue';
import { instantOf, receiptOf, requireKnownCheckpoint } from './receipts';
import { roleOf } from './roles';

async function senderOf({ config, database }: ServerContext, person: Person, makerIds: string[]): Promise<Sender> {
  const ids = makerIds.filter((id) => id !== person.id);
  const others = ids.length > 0 ? await findPeople(await database.connect(), ids) : [];
  const described = others.map(
    ({ id, name, app_role, revoked }) =>
      [id, { name, role: revoked ? undefined : roleOf(config, id, app_role) }] as const,
  );
  return { ...person, others: new Map(described) };
}

/** Waits for a push that is being stored, since a short entry takes the fields that it leaves out from there. */
function findCommitted(db: Db, wanted: Wanted): Promise<Found> {
  return db.transaction().execute(async (tx) => {
    await lockHead(tx, undefined);
    return findStored(tx, wanted);
  });
}

/** A reply as JSON. Its `lists` are JSON already, joined by commas, and go out unparsed. */
function replyOf(lists: Record<string, Uint8Array>, rest: object): Buffer {
  const parts = Object.entries(lists).flatMap(([name, items]) => [
    Buffer.from(`"${name}":[`),
    items,
    Buffer.from('],'),
  ]);
  return Buffer.concat([Buffer.from('{'), ...parts, Buffer.from(JSON.stringify(rest).slice(1))]);
}

/** Takes the request's body unchecked, and gives a `PushReply` after the commit. */
export function push(
  context: ServerContext,
  person: Person,
  checkpoint: Checkpoint,
  json: Uint8Array,
): Promise<Buffer> {
  const { database } = context;
  return inPushProcess(async (call, endTurn) => {
    const db = await database.connect();
    const sent = { json, senderName: person.name, now: Date.now() };
    const sender = await senderOf(context, person, await call('read', sent, (wanted) => findCommitted(db, wanted)));

    return db.transaction().execute(async (tx) => {
      const before = await lockHead(tx, checkpoint.token);
      requireKnownCheckpoint(checkpoint, before);
      const now = instantOf(before.now);
      const { rows, lists } = await call('merge', { now, sender }, (wanted) => findStored(tx, wanted));
      endTurn();
      let after: Head = before;
      if (rows.entryCount > 0) {
        database.requireRoom(rows.docs.length + rows.entryDocs.length);
        after = await storeMerge(tx, before, rows, person.id);
      }
      const cursors = { cursorBefore: instantOf(before.changedAt), cursor: instantOf(after.changedAt) };
      return replyOf(lists, { ...receiptOf(after), person, ...cursors } satisfies Omit<PushReply, keyof typeof lists>);
    });
  });
}

/** Gives a `PullReply`. */
export async function pull(database: Database, person: Person, query: PullQuery): Promise<Buffer> {
  const page = await readPage(await database.connect(), { ...query, since: Date.parse(query.since) });
  requireKnownCheckpoint(query, page);
  const rest: Omit<PullReply, 'records'> = {
    ...receiptOf(page),
    person,
    cursor: instantOf(page.more ? page.last : page.changedAt),
    more: page.more,
    remaining: page.remaining ?? undefined,
  };
  return replyOf({ records: Buffer.from(page.docs) }, rest);
}
