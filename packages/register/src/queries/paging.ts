export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  /** Where the next page starts, or null after the last. */
  nextOffset: number | null;
  /** How many all the pages hold, where the query counts them. */
  total?: number;
}

/** Ask SQL for `PAGE_SIZE + 1` rows: the extra one only shows that there are more. */
export function pageOf<Item>(items: Item[], offset: number): Page<Item> {
  return { items: items.slice(0, PAGE_SIZE), nextOffset: items.length > PAGE_SIZE ? offset + PAGE_SIZE : null };
}
