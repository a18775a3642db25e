import { randomUUID } from 'node:crypto';
import {
  ApiError,
  can,
  checkpointRefusal,
  completeShortEntries,
  mergePush,
  pushBodySchema,
  sha256Hex,
  START_OF_TIME,
  t,
  whyNot,
  type ChangeEntry,
  type Checkpoint,
  type MergeSource,
  type Person,
  type ProvisionReply,
  type Receipt,
  type SyncBackend,
  type TypedRecord,
} from '@hei/shared';
import { runningClock } from './test-register';

export interface MemoryBackend extends SyncBackend {
  /** While it is set, every call fails in that way. */
  failure: 'time-out' | '401' | undefined;
  provision(): Promise<ProvisionReply>;
  /** The backend as this person sees it. Calling it again with their id changes their role. */
  as(person: Person): SyncBackend;
  /** Takes a backup, and gives the way to restore it. */
  backUp(): () => void;
}

/** The caller, for tests that are not about roles. */
const NAMELESS_ADMIN: Person = { id: 'nameless', name: '', role: 'Admin' };

const instantOf = (time: number): string => new Date(time).toISOString();
const refused = (status: number, code: string, message: string): ApiError =>
  new ApiError('refused', { status, code, message });

/** The backend's routes over maps, with the server's own merge rules. It starts out provisioned. */
export function createMemoryBackend(clock: () => number = runningClock): MemoryBackend {
  const registerId = randomUUID();
  let held = {
    changedAt: 0,
    tokens: [randomUUID()] as string[],
    entryIds: new Set<string>(),
    records: new Map<string, { changedAt: number; doc: string }>(),
    photos: new Map<string, Uint8Array>(),
  };
  const people = new Map<string, Person>();
  let queue: Promise<unknown> = Promise.resolve();

  const parse = ({ doc }: { doc: string }): TypedRecord => JSON.parse(doc);
  const receipt = (now = clock()): Receipt => ({ registerId, token: held.tokens.at(-1)!, serverTime: instantOf(now) });
  const source: MergeSource = async (ids, keys) => ({
    knownEntryIds: ids.filter((id) => held.entryIds.has(id)),
    records: keys.flatMap((key) => held.records.get(key) ?? []).map(parse),
  });

  /** One call at a time, as under the server's lock. */
  function serve<Reply>(checkpoint: Checkpoint, work: () => Reply | Promise<Reply>): Promise<Reply> {
    const reply = queue.then(() => {
      const { failure } = backend;
      if (failure === 'time-out') throw new ApiError('unreachable', { code: 'timeout', message: t('access.timeout') });
      if (failure)
        throw new ApiError('signed-out', { status: 401, code: 'signed-out', message: t('access.signedOut') });
      const refusal = checkpointRefusal(checkpoint, {
        registerId,
        knowsToken: held.tokens.includes(checkpoint.token ?? ''),
      });
      if (refusal) throw refused(409, refusal.code, refusal.message);
      return work();
    });
    queue = reply.catch(() => undefined);
    return reply;
  }

  const routesFor = (caller: () => Person): SyncBackend => ({
    push: (checkpoint, entriesJson) =>
      serve(checkpoint, async () => {
        const [now, person, sent] = [clock(), caller(), { entries: JSON.parse(entriesJson) }];
        const problem = await completeShortEntries(source, sent, person.name, now);
        if (problem) throw refused(400, 'invalid', problem);
        const body = pushBodySchema.safeParse(sent);
        if (!body.success) throw refused(400, 'invalid', body.error.message);
        const sender = { ...person, others: people };
        const entries = body.data.entries as unknown as ChangeEntry[];
        const { results, accepted, changed, replyRecords } = await mergePush(source, entries, instantOf(now), sender);

        const cursorBefore = instantOf(held.changedAt);
        const firstTime = Math.max(held.changedAt + 1, now);
        for (const { id } of accepted) held.entryIds.add(id);
        for (const [key, { record, step }] of changed) {
          held.records.set(key, { changedAt: firstTime + step, doc: JSON.stringify(record) });
        }
        if (accepted.length > 0) {
          held.changedAt = firstTime + accepted.length - 1;
          held.tokens.push(randomUUID());
        }
        return {
          ...receipt(now),
          person,
          results,
          records: replyRecords,
          cursorBefore,
          cursor: instantOf(held.changedAt),
        };
      }),

    pull: ({ since = START_OF_TIME, limit = 1000, count, ...checkpoint }) =>
      serve(checkpoint, () => {
        const later = [...held.records.values()]
          .filter(({ changedAt }) => changedAt > Date.parse(since))
          .sort((a, b) => a.changedAt - b.changedAt);
        const last = later.slice(0, limit).at(-1)?.changedAt ?? Date.parse(since);
        const records = later.filter(({ changedAt }) => changedAt <= last).map(parse);
        const remaining = later.length - records.length;
        const cursor = instantOf(remaining > 0 ? last : held.changedAt);
        return {
          ...receipt(),
          person: caller(),
          records,
          cursor,
          more: remaining > 0,
          remaining: count ? remaining : undefined,
        };
      }),

    putPhoto: (checkpoint, hash, bytes) =>
      serve(checkpoint, () => {
        if (sha256Hex(bytes) !== hash) throw refused(400, 'photo-damaged', t('changes.photoDamaged'));
        if (held.photos.has(hash)) return receipt();
        const { role } = caller();
        if (!can(role, 'attach-file')) throw refused(403, 'not-allowed', whyNot(role, 'attach-file'));
        held.tokens.push(randomUUID());
        held.photos.set(hash, new Uint8Array(bytes));
        return receipt();
      }),

    getPhoto: (hash) =>
      serve({}, () => {
        const bytes = held.photos.get(hash);
        if (!bytes) throw refused(404, 'photo-not-sent', t('changes.photoNotSent'));
        return bytes;
      }),
  });

  const backend: MemoryBackend = {
    ...routesFor(() => NAMELESS_ADMIN),
    failure: undefined,

    as(person) {
      people.set(person.id, person);
      return routesFor(() => people.get(person.id)!);
    },

    provision: () =>
      serve({}, () => ({
        steps: (['sign-in', 'schema', 'connection'] as const).map((step) => ({ step, message: 'Held in memory.' })),
      })),

    backUp() {
      const copy = structuredClone(held);
      return () => void (held = structuredClone(copy));
    },
  };
  return backend;
}
