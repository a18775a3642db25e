import {
  checkEntries,
  completeShortEntries,
  makersOf,
  mergePush,
  type ChangeEntry,
  type Checkpoint,
  type Person,
  type PullQuery,
  type PullReply,
  type PushReply,
  type Sender,
} from '@hei/shared';
import type { Database } from '../db/database';
import { lockHead } from '../db/head';
import { findPeople } from '../db/people';
import { mergeSource, readPage, storeMerge } from '../db/records';
import type { ServerContext } from './context';
import { ServiceError } from './errors';
import { instantOf, receiptOf, requireKnownCheckpoint } from './receipts';
import { roleOf } from './roles';

export async function acceptShortForm(database: Database, person: Person, body: unknown): Promise<void> {
  const problem = await completeShortEntries(mergeSource(await database.connect()), body, person.name, Date.now());
  if (problem) throw new ServiceError(400, 'invalid', problem);
}

async function senderOf({ config, database }: ServerContext, person: Person, entries: ChangeEntry[]): Promise<Sender> {
  const ids = new Set(entries.flatMap(makersOf));
  ids.delete(person.id);
  const others = ids.size > 0 ? await findPeople(await database.connect(), [...ids]) : [];
  const described = others.map(
    ({ id, name, app_role, revoked }) =>
      [id, { name, role: revoked ? undefined : roleOf(config, id, app_role) }] as const,
  );
  return { ...person, others: new Map(described) };
}

/** Resolves after the commit. */
export async function push(
  context: ServerContext,
  person: Person,
  checkpoint: Checkpoint,
  entries: ChangeEntry[],
): Promise<PushReply> {
  const checked = checkEntries(entries);
  const sender = await senderOf(context, person, entries);
  return (await context.database.connect()).transaction().execute(async (tx) => {
    const before = await lockHead(tx, checkpoint.token);
    requireKnownCheckpoint(checkpoint, before);
    const merge = await mergePush(mergeSource(tx), checked, instantOf(before.now), sender);
    const after = merge.accepted.length > 0 ? await storeMerge(tx, before, merge, person.id) : before;
    const cursors = { cursorBefore: instantOf(before.changedAt), cursor: instantOf(after.changedAt) };
    return { ...receiptOf(after), person, ...cursors, results: merge.results, records: merge.replyRecords };
  });
}

/** Gives a `PullReply` as JSON, so that the records go out as they are stored, unparsed. */
export async function pull(database: Database, person: Person, query: PullQuery): Promise<string> {
  const page = await readPage(await database.connect(), { ...query, since: Date.parse(query.since) });
  requireKnownCheckpoint(query, page);
  const rest: Omit<PullReply, 'records'> = {
    ...receiptOf(page),
    person,
    cursor: instantOf(page.more ? page.last : page.changedAt),
    more: page.more,
    remaining: page.remaining ?? undefined,
  };
  return `{"records":[${page.docs}],${JSON.stringify(rest).slice(1)}`;
}
