import type { Transactions } from './transactions';

/** How much work a kill can undo. */
const SHORTEST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 30_000;
/** Where commits are slow they are further apart, so that they take about this much of the time. */
const SHARE_OF_TIME = 0.04;

/**
 * Lets pieces of work that can be repeated share a transaction, since on a large register each commit rewrites most
 * pages of its indexes.
 */
export class SharedCommits {
  private openedAt = 0;
  private waitMs = SHORTEST_WAIT_MS;
  private untoldFailure?: { error: unknown };

  constructor(
    private readonly transactions: Transactions,
    private readonly clock: () => number,
    private readonly onCommit: () => void,
  ) {}

  async add<Result>(work: () => Promise<Result>): Promise<Result> {
    this.tellFailure();
    if (!this.transactions.isOpen) this.openedAt = this.clock();
    const result = await this.transactions.run(work);
    if (Math.abs(this.clock() - this.openedAt) >= this.waitMs) await this.commit();
    return result;
  }

  async commit(): Promise<void> {
    this.tellFailure();
    await this.commitIfOpen();
  }

  /** If this fails, the next `add` or `commit` throws too, or the job would build on pieces that have been undone. */
  async commitBeforeOtherWork(): Promise<void> {
    try {
      await this.commitIfOpen();
    } catch (error) {
      this.untoldFailure = { error };
      throw error;
    }
  }

  private tellFailure(): void {
    const failure = this.untoldFailure;
    this.untoldFailure = undefined;
    if (failure) throw failure.error;
  }

  private async commitIfOpen(): Promise<void> {
    if (!this.transactions.isOpen) return;
    const startedAt = this.clock();
    await this.transactions.commit();
    this.waitMs = Math.min(Math.max(SHORTEST_WAIT_MS, (this.clock() - startedAt) / SHARE_OF_TIME), LONGEST_WAIT_MS);
    this.onCommit();
  }
}
