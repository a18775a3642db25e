import { localDay, Refusal, t, type Day, type Instant } from '@hei/shared';
import type { Database } from './database/database.types';
import { migrate } from './database/migrate';
import { readTogether } from './database/read-together';
import { AUTHOR_SETTING, readSetting } from './database/settings';
import { SharedCommits } from './database/shared-commits';
import { Transactions } from './database/transactions';
import { WaitingReads } from './database/waiting-reads';
import { nextOrderStamp, readClockCorrection } from './device-time';
import { clearBacklog, hasBacklog } from './schedule/backlog';
import { areCachesCurrent, rebuildCaches } from './schedule/rebuild-caches';

export interface RegisterOptions {
  database: Database;
  /** The device's own time, in milliseconds. */
  clock: () => number;
  newId: () => string;
  /** True in Synchronised mode, where each change waits in the ChangeLog until the backend has it. */
  keepsChangeLog: boolean;
  /** Called with the share done, while a launch after an upgrade or a killed sync works out the due dates. */
  onUpgrade?: (fraction: number) => void;
}

export interface Reader {
  db: Database;
  today: Day;
}

export interface Transaction extends Reader, Pick<RegisterOptions, 'newId' | 'keepsChangeLog'> {
  /** Corrected by the server's clock, once that is known. */
  now: number;
  /** This action's place in the order of actions: now, or else just after every record that the device holds. */
  orderAt: Instant;
  /** Empty until a name is given. */
  author: string;
}

/** Tells listeners what a write was: a person's change, the sync loop's, or one that only this device keeps. */
export type WriteKind = 'edit' | 'sync' | 'draft';

export interface Register extends Pick<RegisterOptions, 'clock' | 'newId' | 'keepsChangeLog'> {
  /** The time by the backend's clock, once that is known. The register takes its day from it. */
  now: () => number;
  /** Work runs one piece at a time, so it must not wait on another `read` or `write`. */
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** A `read` for one batch of a long job, which gives way to screens. */
  readLong<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** A `read` that sees every write asked for before it, even on a screen. For a form that will save what it reads. */
  readSaved<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /**
   * The register for a screen's queries. Its `read` does not wait for an import or a sync page to end, so it can see
   * their work half done. Listeners are told when that is committed or undone. Nothing read here may be stored or sent.
   */
  forScreens(): Register;
  /** One transaction: if the work throws, nothing is changed. */
  write<Result>(work: (tx: Transaction) => Promise<Result>, kind?: WriteKind): Promise<Result>;
  /** A `write` that takes seconds, during which screens can still read. */
  writeLong<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * For a page of a long sync, which can be had again if it is lost. Pages share a transaction, which is committed every
   * 5 to 30 seconds, and before any `write`. If a page throws, those not yet committed are undone too. If other work
   * undoes them, the next page throws, or else `commitSyncPages` does.
   */
  writeSyncPage<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  commitSyncPages(): Promise<void>;
  /** Called after each commit. Returns the way to stop. */
  subscribe(listener: (kind: WriteKind) => void): () => void;
  /** Finishes the queued work, and refuses any that comes later. */
  close(): Promise<void>;
}

export async function openRegister(options: RegisterOptions): Promise<Register> {
  const { database: db, clock, newId, keepsChangeLog, onUpgrade } = options;
  await migrate(db);

  const listeners = new Set<(kind: WriteKind) => void>();
  const screenReads = new WaitingReads();
  const transactions = new Transactions(db, () => announce('sync'));
  let corrected = await readClockCorrection(db);
  const now = (): number => corrected(clock());
  // A backlog is left by a sync that was killed.
  const repair = !(await areCachesCurrent(db)) ? rebuildCaches : (await hasBacklog(db)) && clearBacklog;
  if (repair) {
    await transactions.run(() => repair({ db, today: localDay(now()) }, onUpgrade));
    await transactions.commit();
  }

  const syncPages = new SharedCommits(transactions, clock, () => announce('sync'));
  let waitingWrites = 0;
  let queue: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | undefined;

  function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    if (closing) return Promise.reject(new Refusal([{ code: 'closed', message: t('refusals.closed') }]));
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  async function begin(): Promise<Transaction> {
    const time = now();
    const { author = '', orderAt } = await readTogether(db, (together) => ({
      author: readSetting<string>(together, AUTHOR_SETTING),
      orderAt: nextOrderStamp(together, time),
    }));
    return { db, newId, keepsChangeLog, author, now: time, today: localDay(time), orderAt };
  }

  async function perform<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const result = await work(await begin());
    // The work may have heard from the backend.
    if (keepsChangeLog) corrected = await readClockCorrection(db);
    return result;
  }

  function announce(kind: WriteKind): void {
    for (const listener of listeners) listener(kind);
  }

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    await syncPages.commitBeforeOtherWork();
    const result = await transactions.run(() => perform(work));
    await transactions.commit();
    return result;
  }

  function givingWay<Job extends Reader, Result>(work: (job: Job) => Promise<Result>): (job: Job) => Promise<Result> {
    return (job) => work({ ...job, db: screenReads.givingWay(db) });
  }

  async function write<Result>(work: (tx: Transaction) => Promise<Result>, kind: WriteKind = 'edit'): Promise<Result> {
    const result = await enqueue(() => transact(work));
    announce(kind);
    return result;
  }

  const readNow: Register['read'] = (work) => transactions.read(() => work({ db, today: localDay(now()) }));
  const read: Register['read'] = (work) => enqueue(() => readNow(work));
  const readSoon: Register['read'] = (work) => screenReads.add(() => readNow(work), enqueue);

  const register: Register = {
    clock,
    now,
    newId,
    keepsChangeLog,
    read,
    readLong: (work) => read(givingWay(work)),
    readSaved: read,
    forScreens: () => forScreens,
    write(work, kind) {
      waitingWrites += 1;
      return write(work, kind).finally(() => (waitingWrites -= 1));
    },
    writeLong: (work) => write(givingWay(work)),
    writeSyncPage: (work) => enqueue(() => syncPages.add(() => perform(givingWay(work)))),
    commitSyncPages: () => enqueue(() => syncPages.commit()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => (closing ??= enqueue(() => syncPages.commitBeforeOtherWork().finally(() => db.close()))),
  };
  const forScreens: Register = {
    ...register,
    read: readSoon,
    readSaved: (work) => (waitingWrites > 0 ? read(work) : readSoon(work)),
  };
  return register;
}
