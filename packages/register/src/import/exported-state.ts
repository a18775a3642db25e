// An export's worked-out columns are not imported as they stand. But what they show of a lot or of an engineer's doubt
// is kept for a new item, which would otherwise be due later, or look more suitable, than where it came from.

import { FULL_PERCENT, lotSchema, MAX_LOT_MEMBERS, t, type Equipment, type Lot } from '@hei/shared';
import type { Database } from '../database/database.types';
import { unguard } from '../export/csv';
import { created, type Edit } from '../store/edits';
import { liveRecords } from '../store/read-records';
import { isExport } from './find-layout';
import type { WORKED_OUT_COLUMNS } from './import-fields';
import type { Layout, RowProblem } from './import.types';
import type { PlacePlanner } from './plan-places';
import type { PlannedRow } from './row-planner';

/** By the words that the export gives as the reason. A file is no evidence for a verdict, so an engineer judges again. */
const DOUBTS: [reason: string, toAssess: Equipment['toAssess']][] = [
  [t('suitability.toAssess.added-in-field'), 'added-in-field'],
  [t('suitability.toAssess.nameplate-corrected'), 'nameplate-corrected'],
  [t('suitability.toAssess.not-cleared'), 'not-cleared'],
  [t('suitability.judgedUnsuitable'), 'not-cleared'],
  [t('suitability.lapsed'), 'not-cleared'],
];

const exportedLotSchema = lotSchema.pick({ name: true, intervalMonths: true });

interface NewLot extends Pick<Lot, 'id' | 'siteId' | 'name' | 'intervalMonths'> {
  members: number;
}

export class ExportedState {
  readonly notes: RowProblem[] = [];
  private readonly lots = new Map<string, NewLot>();
  private readonly takenNames: Set<string>;

  private constructor(
    private readonly layout: Layout,
    private readonly places: PlacePlanner,
    existing: readonly Lot[],
    private readonly newId: () => string,
  ) {
    this.takenNames = new Set(existing.map(({ siteId, name }) => this.keyOf(siteId, name)));
  }

  /** Gives nothing for a file that this app did not write. */
  static async load(
    db: Database,
    layout: Layout,
    places: PlacePlanner,
    newId: () => string,
  ): Promise<ExportedState | undefined> {
    return isExport(layout) ? new ExportedState(layout, places, await liveRecords(db, 'lot'), newId) : undefined;
  }

  addTo(newItem: PlannedRow): void {
    const { row, place, changes } = newItem;
    const reasons = this.cell(row, 'suitabilityReason');
    const [, toAssess] = DOUBTS.find(([reason]) => reasons.includes(reason)) ?? [];
    if (toAssess) changes.toAssess = toAssess;

    const [siteId, name] = [this.places.siteIdOf(place.site), this.cell(row, 'lot')];
    if (!siteId || !name) return;
    const lotId = this.join(siteId, name, Number(this.cell(row, 'intervalMonths')));
    if (lotId) changes.lotId = lotId;
    else
      this.notes.push({
        row,
        tagNo: changes.tagNo ?? '',
        code: 'item',
        message: t('importing.note.notInLot', { name }),
      });
  }

  /** The cycles that earned a lower percentage are not in the file. */
  lotEdits(): Edit[] {
    return [...this.lots.values()].map(({ id, members, ...lot }) =>
      created('lot', id, { ...lot, chosenPercent: FULL_PERCENT, settledFailureIds: [], inheritedHold: false }),
    );
  }

  /** A lot that the register already has may be in a cycle, so its members are changed only in its editor. */
  private join(siteId: string, name: string, intervalMonths: number): string | undefined {
    const key = this.keyOf(siteId, name);
    const given = exportedLotSchema.safeParse({ name, intervalMonths }).data;
    if (!given || this.takenNames.has(key)) return undefined;
    const lot = this.lots.get(key) ?? { id: this.newId(), siteId, ...given, members: 0 };
    if (lot.members === MAX_LOT_MEMBERS) return undefined;
    this.lots.set(key, lot);
    lot.members += 1;
    // A member's interval is the shorter of its own and the lot's, so the longest of them leaves each as it was.
    lot.intervalMonths = Math.max(lot.intervalMonths, intervalMonths);
    return lot.id;
  }

  private cell(row: number, column: (typeof WORKED_OUT_COLUMNS)[number]): string {
    const { sheet, headers } = this.layout;
    return unguard(sheet.rows[row - 1]?.[headers.indexOf(column)]?.trim() ?? '');
  }

  private keyOf(siteId: string, name: string): string {
    return `${siteId} ${this.places.keyOf(name)}`;
  }
}
