export type SqlValue = string | number | null;

/** One SQLite connection. The register queues its work, so calls never overlap. */
export interface Database {
  /** Runs any number of statements. */
  exec(sql: string): Promise<void>;
  /** Runs one statement with positional parameters, and gives its rows, if any. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** An empty database in memory, on a connection of its own. */
  openScratch(): Promise<Database>;
  close(): Promise<void>;
}
