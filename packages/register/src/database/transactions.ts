import type { Database } from './database.types';

/** The connection's one transaction, which may stay open from one piece of work to the next. */
export class Transactions {
  isOpen = false;

  constructor(
    private readonly db: Database,
    private readonly onRollback?: () => void,
  ) {}

  /** Begins a transaction unless one is open. If the work throws, all that is not yet committed is undone. */
  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!this.isOpen) await this.db.exec('BEGIN IMMEDIATE');
    this.isOpen = true;
    try {
      return await work();
    } catch (error) {
      this.isOpen = false;
      // After a full disk SQLite has rolled back already, and the first error is the one to report.
      await this.db.exec('ROLLBACK').catch(() => undefined);
      this.onRollback?.();
      throw error;
    }
  }

  async commit(): Promise<void> {
    await this.run(() => this.db.exec('COMMIT'));
    this.isOpen = false;
  }
}
