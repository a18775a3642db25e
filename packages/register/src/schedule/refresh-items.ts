import { chunks, type Equipment, type JudgedBrief, type TypedRecord } from '@hei/shared';
import { nextTask } from '../database/next-task';
import type { Database } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { refreshSetAside } from '../faults/fault-cache';
import { refreshPlannedWork } from '../planning/planning-cache';
import type { Reader } from '../register';
import { findRecords } from '../store/read-records';
import { refreshDeletedItems, refreshDeletedLots } from './dispute-cache';
import { keepFieldValues } from './field-values';
import { loadBriefFacts, loadPlaces } from './load-facts';
import { refreshMissedVisits } from './missed-visit-cache';
import { refreshLots } from './refresh-lots';
import { noEffects } from './schedule-effects';
import { scheduleRowOf } from './schedule-rows';
import { changesSearchText, indexForSearch } from './search-index';
import { findVerdicts } from './verdict-cache';
import { dropSchedules, findCachedRows, writeSchedules, type CachedRows } from './write-schedules';

/** Bounds the facts held in memory, and how long the screen waits for its thread. */
const ITEMS_AT_ONCE = 500;

/** The long reads of a batch of items. No other item's refresh alters them. */
interface Stored {
  items: Equipment[];
  verdicts: Map<string, JudgedBrief[]>;
  rows: CachedRows;
}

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
    const batches = [...chunks(ids, ITEMS_AT_ONCE)];
    let stored = await this.read(batches.shift());
    while (stored) stored = await this.refreshSome(stored, batches.shift());
    await refreshMissedVisits(this.reader.db, ids, this.records);
  }

  async finishLots(others: Iterable<string>): Promise<void> {
    for (const id of others) this.lotIds.add(id);
    const outdated = await refreshDeletedLots(this.reader.db, this.lotIds);
    if (outdated.length > 0) await this.refresh(outdated);
    await refreshLots(this.reader.db, this.lotIds);
  }

  private async read(ids: string[] | undefined): Promise<Stored | undefined> {
    if (!ids) return undefined;
    const { reader, written } = this;
    const unread = ids.filter((id) => !written.has(id));
    const found = await readTogether(reader.db, (db) => ({
      items: findRecords(db, 'equipment', 'id', unread),
      verdicts: findVerdicts(db, ids),
      rows: findCachedRows(db, ids),
    }));
    return { ...found, items: [...ids.flatMap((id) => written.get(id) ?? []), ...found.items] };
  }

  /** Gives what is stored of the next items, which SQLite's thread reads while this one works out the schedules. */
  private async refreshSome(stored: Stored, nextIds: string[] | undefined): Promise<Stored | undefined> {
    const { reader, written, effects } = this;
    const { db } = reader;
    const { items } = stored;
    for (const { lotId } of items) if (lotId) this.lotIds.add(lotId);

    const deleted = await refreshDeletedItems(db, items);
    await refreshSetAside(db, items);
    await dropSchedules(reader, [...deleted], stored.rows, effects);

    const live = items.filter((item) => !deleted.has(item));
    const facts = await loadBriefFacts(db, live, stored.verdicts);
    const [next, rows] = await Promise.all([
      this.read(nextIds),
      Promise.resolve(nextIds && nextTask()).then(() => facts.map(scheduleRowOf)),
    ]);
    await writeSchedules(reader, rows, stored.rows, effects);
    const isNew = ({ id }: Equipment): boolean => !stored.rows.has(id);
    const hasNewText = changesSearchText(this.records);
    await indexForSearch(
      db,
      facts.filter(({ equipment }) => isNew(equipment) || hasNewText(equipment)),
    );
    await keepFieldValues(
      db,
      facts.filter(({ equipment }) => isNew(equipment) || written.has(equipment.id)),
    );
    await refreshPlannedWork(db, facts, deleted);
    return next;
  }
}

/** For items that were edited only in fields which no schedule reads. */
export async function refreshLabels(db: Database, items: readonly Equipment[]): Promise<void> {
  if (items.length === 0) return;
  const placed = items.map(await loadPlaces(db, items));
  await indexForSearch(db, placed);
  await keepFieldValues(db, placed);
}
