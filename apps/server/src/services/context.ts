import { randomBytes } from 'node:crypto';
import type { Config } from '../config';
import { createDatabase, type Database } from '../db/database';
import { shareSigningSecret } from '../db/sign-in';

export interface ServerContext {
  config: Config;
  database: Database;
  /** Generated once, and kept in the database for every instance. */
  signingSecret(): Promise<Uint8Array>;
}

export function createContext(config: Config, database: Database = createDatabase(config)): ServerContext {
  let secret: Uint8Array | undefined;
  async function loadSecret(): Promise<Uint8Array> {
    return Buffer.from(await shareSigningSecret(await database.connect(), randomBytes(32).toString('hex')), 'hex');
  }
  return { config, database, signingSecret: async () => (secret ??= await loadSecret()) };
}
