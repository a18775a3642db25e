import { createSyncer, openRegister, setPerson } from '@hei/register';
import type { Database, Register, SyncLoop, SyncStatus } from '@hei/register';
import { createMemoryPhotoStore, openNodeDatabase } from '@hei/register/testing';
import { createApiClient, createMemoryTokenStore, createSyncApi, keyOf, recordsOf } from '@hei/shared';
import type { ApiClient, ChangeEntry } from '@hei/shared';
import { signInClient, type AccountName } from '../apps/server/src/testing';
import { connect, type Connection } from './network';
import type { World } from './world.types';

/** The app's own register, sync and API client, on a disk that outlives the process. */
export class Device {
  readonly photos = createMemoryPhotoStore();
  readonly disk = openNodeDatabase();
  readonly connection: Connection;
  clockError = 0;
  syncing = false;
  register!: Register;
  syncer!: SyncLoop;
  private readonly tokens = createMemoryTokenStore();
  private client!: ApiClient;
  /** Counts down to the statement at which the process dies. */
  private statementsLeft = Infinity;
  private notedSeq = 0;

  constructor(
    private readonly world: World,
    readonly name: string,
    readonly account: AccountName,
  ) {
    this.connection = connect(world, name);
  }

  get doomed(): boolean {
    return this.statementsLeft !== Infinity;
  }

  async launch(): Promise<void> {
    this.statementsLeft = Infinity;
    const alive = (): Database => {
      if (--this.statementsLeft < 0) throw new Error('The device was killed.');
      return this.disk;
    };
    const database: Database = {
      exec: async (sql) => alive().exec(sql),
      query: async (sql, params) => alive().query(sql, params),
      openScratch: () => alive().openScratch(),
      close: async () => undefined,
    };
    const clock = (): number => Date.now() + this.clockError;
    this.register = await openRegister({ database, clock, newId: this.world.dice.id, keepsChangeLog: true });
    const { tokens, photos, register, connection } = this;
    this.client = createApiClient({ baseUrl: 'http://127.0.0.1', tokens, clock, adapter: connection.adapter });
    this.syncer = createSyncer({ register, photos, backend: createSyncApi(this.client) });
  }

  async signIn(): Promise<void> {
    await setPerson(this.register, await signInClient(this.client, this.account));
  }

  async sync(): Promise<SyncStatus> {
    this.syncing = true;
    const status = await this.syncer.syncNow();
    await this.connection.drained();
    this.syncing = false;
    await this.checkPendingEdits();
    return status;
  }

  /** Whatever a sync brought, the person still sees each edit that has yet to be sent. */
  private async checkPendingEdits(): Promise<void> {
    const written = (await this.entriesAfter(0)).flatMap(({ entry }) => recordsOf(entry));
    for (const [key, { entity, payload }] of new Map(written.map((record) => [keyOf(record), record]))) {
      const [row] = await this.disk.query<{ doc: string }>(`SELECT doc FROM ${entity} WHERE id = ?`, [payload.id]);
      // A rejected edit stays unsent even when a later one, made on top of it, has been accepted.
      const wasEditedFurther =
        this.world.ledger.hasRejected && row && JSON.parse(row.doc).lineage?.includes(payload.version);
      if (entity !== 'checklist' && !wasEditedFurther && row?.doc !== JSON.stringify(payload)) {
        this.world.ledger.violations.push(`${this.name} lost sight of its pending edit of ${key}.`);
      }
    }
  }

  private async entriesAfter(afterSeq: number): Promise<{ seq: number; entry: ChangeEntry }[]> {
    const rows = await this.disk.query<{ seq: number; entry: string }>(
      'SELECT seq, entry FROM change_log WHERE seq > ? AND resentId IS NULL ORDER BY seq',
      [afterSeq],
    );
    return rows.map(({ seq, entry }) => ({ seq, entry: JSON.parse(entry) as ChangeEntry }));
  }

  /** Sends entries that are not in the ChangeLog, as a request from long ago would. */
  async push(entries: ChangeEntry[]): Promise<void> {
    await createSyncApi(this.client).push({}, JSON.stringify(entries));
  }

  /** Dies at a statement of the next sync, as likely as not inside a transaction, and starts again. */
  async syncAndDie(atStatement: number): Promise<void> {
    this.statementsLeft = atStatement;
    await this.sync();
    await this.syncer.stop();
    // What SQLite does with the journal of a process that died.
    await this.disk.exec('ROLLBACK').catch(() => undefined);
    await this.launch();
  }

  /** Copies what the person has just done into the ledger, before a sync can strike it off. */
  async noteNewEntries(): Promise<ChangeEntry[]> {
    const rows = await this.entriesAfter(this.notedSeq);
    for (const { seq, entry } of rows) {
      this.world.ledger.noteEntry(entry);
      this.notedSeq = seq;
    }
    return rows.map(({ entry }) => entry);
  }
}
