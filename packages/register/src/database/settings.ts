import type { Database } from './database.types';
import { selectDocs } from './sql';

export async function readSetting<Value>(db: Database, name: string): Promise<Value | undefined> {
  return (await selectDocs<Value>(db, 'SELECT value AS doc FROM setting WHERE name = ?', [name]))[0];
}

export async function writeSetting(db: Database, name: string, value: unknown): Promise<void> {
  await db.query('INSERT OR REPLACE INTO setting (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
}

/** The name that goes on inspections and edits. */
export const AUTHOR_SETTING = 'author';
/** Who is signed in, with their role. */
export const PERSON_SETTING = 'person';
/** Milliseconds to add to this device's clock to get the server's. */
export const CLOCK_OFFSET_SETTING = 'clockOffset';
/** True once the sample plant has been loaded. */
export const SAMPLE_SETTING = 'sample';
