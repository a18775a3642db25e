import { searchKey } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectCount, selectDocs } from '../database/sql';
import type { Register } from '../register';
import { holdsAll } from '../schedule/search-index';

/** Up to this many matches are quicker to fetch and sort. With more, a walk in tag order soon fills a page. */
const FEW_MATCHES = 2000;

/** What a search was taken to mean. */
export interface Search {
  /** Search keys that an item must all hold. */
  keys: string[];
  /** The schedule rows that hold them, unless they are many. */
  rowids?: number[];
}

/** Reads the search index into SQLite's cache, so that the first keystroke does not wait for the disk. */
export function prepareSearch(register: Register): Promise<number> {
  return register.read(({ db }) => selectCount(db, 'search_index NOT INDEXED'));
}

async function lookUp(db: Database, keys: string[]): Promise<Search> {
  if (keys.length === 0) return { keys };
  const { sql, params } = holdsAll(keys);
  const rowids = await selectDocs<number>(db, `SELECT item AS doc FROM search_index WHERE ${sql} LIMIT ?`, [
    ...params,
    FEW_MATCHES + 1,
  ]);
  return rowids.length > FEW_MATCHES ? { keys } : { keys, rowids };
}

/**
 * Looks for the whole text within one field. If no item has that, each word may be in a different field, as in
 * "northlight junction". `required` are other texts that a match must hold.
 */
export async function findMatches(db: Database, text: string, required: readonly string[]): Promise<Search> {
  const keysOf = (parts: string[]): string[] => [...parts, ...required].map(searchKey).filter(Boolean);
  const whole = await lookUp(db, keysOf([text]));
  const words = keysOf(text.split(/\s+/));
  // A number after a space is most likely part of a tag, and "JB 7" should not find every JB with a 7 in its serial.
  const isTagLike = /(^|\s)\d{1,3}(\s|$)/.test(text);
  return whole.rowids?.length === 0 && words.length > whole.keys.length && !isTagLike ? lookUp(db, words) : whole;
}
