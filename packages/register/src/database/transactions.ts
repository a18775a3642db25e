import type { Database } from './database.types';

/** The connection's one transaction, which may stay open from one piece of work to the next. */
export class Transactions {
  isOpen = false;
  private wasRead = false;
  private undoneBy?: { error: unknown };

  constructor(
    private readonly db: Database,
    /** Called after the rollback of work that a `read` has seen. */
    private readonly onSeenWorkUndone?: () => void,
  ) {}

  /** Begins a transaction unless one is open. If the work throws, all that is not yet committed is undone. */
  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!this.isOpen) {
      await this.db.exec('BEGIN IMMEDIATE');
      this.isOpen = true;
      this.wasRead = false;
      this.undoneBy = undefined;
    }
    try {
      this.requireWhole();
      return await work().finally(() => this.requireWhole());
    } catch (error) {
      this.isOpen = false;
      // After a full disk SQLite has rolled back already, and the first error is the one to report.
      await this.db.exec('ROLLBACK').catch(() => undefined);
      if (this.wasRead) this.onSeenWorkUndone?.();
      throw error;
    }
  }

  /** Runs a read that is no part of the open transaction, if there is one, but shares its connection. */
  async read<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!this.isOpen) return work();
    this.wasRead = true;
    try {
      return await work();
    } catch (error) {
      // A read that meets a full disk or runs out of memory can make SQLite roll back. Only then does BEGIN succeed,
      // and it keeps the rest of the work from being stored statement by statement.
      await this.db.exec('BEGIN').then(
        () => (this.undoneBy = { error }),
        () => undefined,
      );
      throw error;
    }
  }

  async commit(): Promise<void> {
    await this.run(() => this.db.exec('COMMIT'));
    this.isOpen = false;
  }

  private requireWhole(): void {
    if (this.undoneBy) throw this.undoneBy.error;
  }
}
