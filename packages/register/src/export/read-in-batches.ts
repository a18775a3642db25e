import { chunks } from '@hei/shared';
import { readAhead } from '../database/read-ahead';
import { selectValue } from '../database/sql';
import type { OnProgress } from '../import/import.types';
import { pauseIfMany, ROWS_AT_ONCE } from '../import/steps';
import type { Condition } from '../queries/equipment-filter';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Reader, Register } from '../register';

/** The rows that a report or an export lists. */
export interface Selection {
  /** A table with an `id`, and what follows it up to ORDER BY. */
  from: Condition;
  order: string;
}

/** Other work goes on between batches, and SQLite starts on each while the one before it is written out. */
export async function* loadInBatches<Item>(
  register: Register,
  ids: readonly string[],
  load: (reader: Reader, ids: string[]) => Promise<Item[]>,
  onProgress?: OnProgress,
): AsyncGenerator<Item[]> {
  async function* batches(): AsyncGenerator<Item[]> {
    for (const batch of chunks(ids, ROWS_AT_ONCE)) yield register.readLong((reader) => load(reader, batch));
  }
  let done = 0;
  for await (const items of readAhead(batches())) {
    // Lets the request for the next batch reach SQLite before this thread gets busy.
    await pauseIfMany(ids.length);
    yield items;
    done = Math.min(done + ROWS_AT_ONCE, ids.length);
    onProgress?.(done / ids.length);
  }
}

/** The ids are fixed first, so that no edit meanwhile repeats or skips a row. */
export async function* readInBatches<Item>(
  register: Register,
  select: (reader: Reader) => Selection,
  load: (reader: Reader, ids: string[]) => Promise<Item[]>,
  onProgress?: OnProgress,
): AsyncGenerator<Item[]> {
  const ids = await register.read((reader) => {
    const { from, order } = select(reader);
    return selectValue<string>(
      reader.db,
      `SELECT json_group_array(id ORDER BY ${order}) FROM ${from.sql}`,
      from.params,
    );
  });
  yield* loadInBatches(register, JSON.parse(ids ?? '[]') as string[], load, onProgress);
}

export function readPage<Item>(
  register: Register,
  select: (reader: Reader) => Selection,
  load: (reader: Reader, ids: string[]) => Promise<Item[]>,
  offset: number,
): Promise<Page<Item>> {
  return register.read(async (reader) => {
    const { from, order } = select(reader);
    const rows = await reader.db.query<{ id: string }>(
      `SELECT id FROM ${from.sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
      [...from.params, PAGE_SIZE + 1, offset],
    );
    return pageOf(
      await load(
        reader,
        rows.map(({ id }) => id),
      ),
      offset,
    );
  });
}

export function inOrderOf<Item>(ids: readonly string[], items: Item[], idOf: (item: Item) => string): Item[] {
  const found = new Map(items.map((item) => [idOf(item), item]));
  return ids.flatMap((id) => found.get(id) ?? []);
}
