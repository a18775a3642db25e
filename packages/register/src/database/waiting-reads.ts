import type { Database, SqlValue } from './database.types';

/** Long enough for a screen to draw what it has read, and to ask for what it needs next. */
const TIME_TO_DRAW_MS = 40;

/** The reads that screens are waiting for. A long job lets them in between two of its statements. */
export class WaitingReads {
  private readonly waiting = new Set<() => Promise<unknown>>();

  /** Runs the read once: when `enqueue` gives it its turn, or earlier if a job gives way. */
  add<Result>(read: () => Promise<Result>, enqueue: (turn: () => Promise<void>) => Promise<void>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run = async (): Promise<void> => {
        if (this.waiting.delete(run)) await Promise.resolve().then(read).then(resolve, reject);
      };
      this.waiting.add(run);
      enqueue(run).catch(reject);
    });
  }

  /** The database for a job that gives way. */
  givingWay(db: Database): Database {
    const query = <Row>(sql: string, params?: SqlValue[]): Promise<Row[]> =>
      this.waiting.size > 0 ? this.admit().then(() => db.query(sql, params)) : db.query(sql, params);
    return { ...db, query };
  }

  private async admit(): Promise<void> {
    while (this.waiting.size > 0) {
      for (const run of this.waiting) await run();
      await new Promise((resume) => setTimeout(resume, TIME_TO_DRAW_MS));
    }
  }
}
