import {
  checkEntries,
  mergePush,
  type ChangeEntry,
  type Checkpoint,
  type Person,
  type PullQuery,
  type PullReply,
  type PushReply,
} from '@hei/shared';
import type { Database } from '../db/database';
import { lockHead } from '../db/head';
import { mergeSource, readPage, storeMerge } from '../db/records';
import { instantOf, receiptOf, requireKnownCheckpoint } from './receipts';

/** Resolves after the commit. */
export async function push(
  database: Database,
  person: Person,
  checkpoint: Checkpoint,
  entries: ChangeEntry[],
): Promise<PushReply> {
  const checked = checkEntries(entries);
  return (await database.connect()).transaction().execute(async (tx) => {
    const before = await lockHead(tx, checkpoint.token);
    requireKnownCheckpoint(checkpoint, before);
    const merge = await mergePush(mergeSource(tx), checked, instantOf(before.now));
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
