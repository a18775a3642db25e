import { chunks, type Equipment, type TypedRecord } from '@hei/shared';
import { refreshSetAside } from '../faults/fault-cache';
import { refreshPlannedWork } from '../planning/planning-cache';
import type { Reader } from '../register';
import { findRecords } from '../store/read-records';
import { refreshDeletedItems, refreshDeletedLots } from './dispute-cache';
import { loadBriefFacts } from './load-facts';
import { refreshMissedVisits } from './missed-visit-cache';
import { refreshLots } from './refresh-lots';
import { noEffects } from './schedule-effects';
import { scheduleRowOf } from './schedule-rows';
import { changesSearchText, indexForSearch } from './search-index';
import { dropSchedules, writeSchedules } from './write-schedules';

/** Bounds the facts held in memory, and how long the screen waits for its thread. */
const ITEMS_AT_ONCE = 1000;

/** Works out the cached rows of items, and then of their lots. The caches of faults and rounds must be current. */
export class ItemRefresh {
  readonly effects = noEffects();
  /** For `finishLots`. Each refreshed item adds its own. */
  readonly lotIds = new Set<string>();

  /** `records` have just been stored. `written` are the items among them, which need not be read again. */
  constructor(
    private readonly reader: Reader,
    private readonly records: readonly TypedRecord[] = [],
    private readonly written: ReadonlyMap<string, Equipment> = new Map(),
  ) {}

  async refresh(ids: string[]): Promise<void> {
    for (const some of chunks(ids, ITEMS_AT_ONCE)) await this.refreshSome(some);
    await refreshMissedVisits(this.reader.db, ids, this.records);
  }

  async finishLots(others: Iterable<string>): Promise<void> {
    for (const id of others) this.lotIds.add(id);
    const outdated = await refreshDeletedLots(this.reader.db, this.lotIds);
    if (outdated.length > 0) await this.refresh(outdated);
    await refreshLots(this.reader.db, this.lotIds);
  }

  private async refreshSome(ids: string[]): Promise<void> {
    const { reader, written, effects } = this;
    const { db } = reader;
    const unread = ids.filter((id) => !written.has(id));
    const items = [
      ...ids.flatMap((id) => written.get(id) ?? []),
      ...(await findRecords(db, 'equipment', 'id', unread)),
    ];
    for (const { lotId } of items) if (lotId) this.lotIds.add(lotId);

    const deleted = await refreshDeletedItems(db, items);
    await refreshSetAside(db, items);
    await dropSchedules(reader, [...deleted], effects);

    const live = items.filter((item) => !deleted.has(item));
    const facts = await loadBriefFacts(db, live);
    const addedIds = await writeSchedules(reader, facts.map(scheduleRowOf), effects);
    const hasNewText = changesSearchText(this.records);
    const unindexed = facts.filter(({ equipment }) => addedIds.has(equipment.id) || hasNewText(equipment));
    await indexForSearch(db, unindexed);
    await refreshPlannedWork(db, facts, deleted);
  }
}
