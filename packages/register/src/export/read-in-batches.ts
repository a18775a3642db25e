import { selectValue } from '../database/sql';
import type { OnProgress } from '../import/import.types';
import { inSteps } from '../import/steps';
import type { Condition } from '../queries/equipment-filter';
import { PAGE_SIZE, pageOf, type Page } from '../queries/paging';
import type { Reader, Register } from '../register';

/** The rows that a report or an export lists. */
export interface Selection {
  /** A table with an `id`, and what follows it up to ORDER BY. */
  from: Condition;
  order: string;
}

/** Other work goes on between batches. The ids are fixed first, so that no edit meanwhile repeats or skips a row. */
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
  for await (const batch of inSteps(JSON.parse(ids ?? '[]') as string[], onProgress)) {
    yield register.read((reader) => load(reader, batch));
  }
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
