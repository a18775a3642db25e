import {
  listConflicts,
  listDuplicates,
  listRejectedChanges,
  listWaitingChanges,
  type ChangeSummary,
  type ConflictSummary,
  type Duplicate,
  type Page,
  type Register,
} from '@hei/register';

/** In the order in which they are put before a person. */
export const TO_SETTLE = ['conflicts', 'duplicates', 'rejected'] as const;
export const SYNC_LISTS = ['waiting', ...TO_SETTLE] as const;
export type SyncList = (typeof SYNC_LISTS)[number];

export type SyncItem = { key: string } & (
  { change: ChangeSummary } | { conflict: ConflictSummary } | { duplicate: Duplicate }
);

const mapPage = <Item>(page: Page<Item>, toItem: (item: Item) => SyncItem): Page<SyncItem> => ({
  ...page,
  items: page.items.map(toItem),
});

/** The four lists as one, so that the screen keeps its place and focus when another is chosen. */
export async function listSyncItems(register: Register, list: SyncList, offset: number): Promise<Page<SyncItem>> {
  if (list === 'conflicts') {
    return mapPage(await listConflicts(register, offset), (conflict) => ({ key: conflict.id, conflict }));
  }
  if (list === 'duplicates') {
    return mapPage(await listDuplicates(register, offset), (duplicate) => ({
      key: `${duplicate.kind}:${('items' in duplicate ? duplicate.items[0]?.equipment : duplicate.places[0])?.id}`,
      duplicate,
    }));
  }
  const listChanges = list === 'waiting' ? listWaitingChanges : listRejectedChanges;
  return mapPage(await listChanges(register, offset), (change) => ({ key: change.id, change }));
}
