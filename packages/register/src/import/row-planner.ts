import {
  changedFields,
  compareText,
  computeSchedule,
  formatDay,
  isCustomFieldId,
  t,
  worstSeverity,
  zoneLevel,
  type Area,
  type CustomValues,
  type Day,
  type Equipment,
  type Problem,
  type Severity,
} from '@hei/shared';
import { undoneFields, valuesEditedAway } from './app-edits';
import { describeEdit, describePlace } from './describe-row';
import type { Holder, Holders } from './find-holders';
import { isExport } from './find-layout';
import { ofRow, type ItemRows } from './group-rows';
import type { Question, Reading, RowProblem, RowValues } from './import.types';
import { faultsOf, planHistory, type PlannedHistory } from './plan-history';
import { itemFields, type ItemFields } from './plan-item';
import { demandsOf, type Place, type PlacePlanner } from './plan-places';
import { UidPlanner } from './plan-uids';
import { yesOrNoQuestion } from './questions';
import type { StandIns } from './stand-ins';

export interface PlannedRow {
  row: number;
  action: 'create' | 'update' | 'unchanged';
  /** Incomplete only while a question is open. So are `changes`. */
  place: Partial<Place>;
  /** Where the item is now. */
  from: Place | undefined;
  current: Equipment | undefined;
  changes: ItemFields;
  history: PlannedHistory;
  /** Of the faults that the item has open, and those that the row raises. */
  worstFault: Severity | undefined;
}

type Note = (message: string) => void;

const PLACE_FIELDS = ['site', 'area', 'zone', 'environment'] as const;

/** Decides, item after item, what the import does with each, and gathers the questions and notes that come up. */
export class RowPlanner {
  readonly notes: RowProblem[] = [];
  private readonly uids: UidPlanner;
  private readonly rowsThatUndoEdits = new Set<number>();
  private rowsWithOlderDates = 0;
  private readonly isExport: boolean;
  private readonly causeColumn: number;
  private readonly hasPlainAreaColumn: boolean;

  constructor(
    private readonly reading: Reading,
    private readonly places: PlacePlanner,
    private readonly standIns: StandIns,
    private readonly today: Day,
  ) {
    this.uids = new UidPlanner(reading.choices.answers);
    this.isExport = isExport(reading.layout);
    this.hasPlainAreaColumn = reading.layout.headers.some((heading) => /^area( name)?$/i.test(heading));
    this.causeColumn = reading.layout.headers.indexOf(t('importing.refusedFile.cause'));
  }

  questions(): Question[] {
    const { answers } = this.reading.choices;
    const counts = [
      ['undoEdits', this.rowsThatUndoEdits.size],
      ['correctDates', this.rowsWithOlderDates],
    ] as const;
    return [
      ...this.uids.questions,
      ...counts.flatMap(([id, count]) => (count > 0 ? yesOrNoQuestion(id, count, answers) : [])),
    ];
  }

  /** Gives the reasons when the item cannot load. */
  plan(item: ItemRows, holders: Holders): PlannedRow | Problem[] {
    const [first] = item.rows;
    const { row } = first;
    const [holder, twin] = holders.byTag.get(item.key) ?? [];
    const current = holder?.equipment;
    const rows = item.rows.map((read) => this.standIns.withGrade(read));
    rows.sort((a, b) => compareText(a.values.lastInspectionAt ?? '', b.values.lastInspectionAt ?? ''));
    // Of an item's several rows, the latest inspection's has the last word.
    const given: RowValues =
      rows.length === 1
        ? first.values
        : Object.fromEntries(
            rows.flatMap((read) => Object.entries(read.values).filter(([, value]) => value !== undefined)),
          );
    const values = holder ? given : this.standIns.fillIn(given);
    const custom: CustomValues =
      rows.length === 1 ? first.custom : Object.assign({}, ...rows.map((read) => read.custom));
    const inspected = first.blocks ? [...first.blocks.map((block) => this.standIns.withGrade(block)), ...rows] : rows;

    const problems = [
      ...this.standIns.problems(values, inspected, holder === undefined),
      ...this.tagProblems(row, holder, twin),
      ...this.uids.problems(values, row, current, holders),
    ];
    if (problems.length > 0) return problems;

    const note: Note = (message) => void this.notes.push(ofRow(first, { code: 'item', message }));
    const from = holder?.area && this.places.placeOf(holder.area);
    const place: Partial<Place> = {
      site: values.site,
      area: this.areaName(values, holder?.area, note),
      zone: values.zone ?? from?.zone,
      environment: values.environment ?? from?.environment,
    };
    const history = planHistory(inspected, holder, {
      today: this.today,
      isExport: this.isExport,
      severityFor: (own) => this.standIns.valueFor('severity', own),
      notesFor: (read) => (rows.length > 1 ? this.cellsThatDiffer(read.custom, custom) : undefined),
      note,
    });
    const worstFault = worstSeverity(
      faultsOf(history)
        .flatMap(({ severity }) => severity ?? [])
        .concat(holder?.worstFault ?? []),
    );
    const planned: PlannedRow = { row, action: 'create', place, from, current, changes: {}, history, worstFault };
    const areaId = this.placeItem(planned, values, holder, note);
    const fields = Object.assign(itemFields(values, planned.place.zone, current ?? {}, note), custom);
    if (values.movable === 'no') fields.movable = undefined;
    if (areaId) fields.areaId = areaId;
    const rfidUid = this.uids.choose(values, row, current);
    if (rfidUid) fields.rfidUid = rfidUid;

    if (!holder) return asNewItem(planned, Object.assign(fields, { createdOn: this.today }), values);
    if (fields.movable && current?.lotId && !current.movable)
      return [{ code: 'movable', field: 'movable', message: t('importing.movableInLot') }];
    return this.asUpdate(planned, fields, holder, values, note);
  }

  /** The first release took "Location" for the area unless a column was headed just "Area". Its items stay there. */
  private areaName({ area: named, location }: RowValues, area: Area | undefined, note: Note): string | undefined {
    if (!area || !named || !location || this.hasPlainAreaColumn) return named ?? area?.name;
    const everHad = (name: string): boolean =>
      this.places.describesFormerly({ ...this.places.placeOf(area), area: name }, area);
    if (everHad(named) || !everHad(location)) return named;
    note(t('importing.note.areaFromLocation', { app: location, file: named }));
    return location;
  }

  private tagProblems(row: number, holder: Holder | undefined, twin: Holder | undefined): Problem[] {
    // In the saved file of refused rows, a duplicate would otherwise pass for an update of the item that took its tag.
    const cause = holder && this.reading.layout.sheet.rows[row - 1]?.[this.causeColumn];
    const isStillDuplicate = cause?.includes(t('importing.duplicate'));
    if (!twin && !isStillDuplicate) return [];
    const message = twin ? t('importing.heldTwice') : `${t('importing.duplicate')} ${t('importing.stillDuplicate')}`;
    return [{ code: 'duplicate-tag', field: 'tagNo', message }];
  }

  /** Counts the row towards the question, and says whether the app's edit stays. */
  private keepsEdit(row: number): boolean {
    this.rowsThatUndoEdits.add(row);
    return this.reading.choices.answers.undoEdits !== 'yes';
  }

  private placeItem(
    planned: PlannedRow,
    values: RowValues,
    holder: Holder | undefined,
    note: Note,
  ): string | undefined {
    if (PLACE_FIELDS.some((field) => planned.place[field] === undefined)) return undefined;
    const place = planned.place as Place;
    if (holder && planned.from && this.undoesMove(place, holder, values) && this.keepsEdit(planned.row)) {
      note(t('importing.note.keptPlace', { file: describePlace(place), app: describePlace(planned.from) }));
      planned.place = planned.from;
      return undefined;
    }
    const area = holder?.equipment.deleted && holder.area?.deleted ? undefined : holder?.area;
    const areaId = this.places.areaIdFor(place, area);
    for (const refused of this.places.demand(areaId, demandsOf(values), () => !this.keepsEdit(planned.row)))
      note(t('importing.note.areaKeeps', refused));
    return areaId;
  }

  private undoesMove(place: Place, { area, revisions, equipment }: Holder, { lastEditedAt }: RowValues): boolean {
    const target = this.places.findArea(place, area);
    if (!area || equipment.deleted || target === area.id) return false;
    if (this.places.describesFormerly(place, area)) return true;
    const former = valuesEditedAway(revisions, 'areaId', lastEditedAt);
    return former.includes(target) || (former.length > 0 && zoneLevel(place.zone) >= zoneLevel(area.zone));
  }

  private asUpdate(planned: PlannedRow, fields: ItemFields, holder: Holder, values: RowValues, note: Note): PlannedRow {
    const { equipment, revisions } = holder;
    const { history, row } = planned;
    const changes: ItemFields = changedFields<ItemFields>(equipment, { ...equipment, ...fields });
    for (const field of undoneFields(changes, holder, values.lastEditedAt)) {
      if (field === 'areaId' || !this.keepsEdit(row)) continue;
      note(t('importing.note.keptEdit', { edit: describeEdit(field, equipment, changes, this.reading) }));
      Reflect.deleteProperty(changes, field);
    }

    const correctedDays = valuesEditedAway(revisions, 'enteredDetailedAt', values.lastEditedAt);
    const corrected = history.visits.find(({ day, grade }) => grade === 'detailed' && correctedDays.includes(day));
    if (corrected && this.keepsEdit(row)) {
      const edit = describeEdit('enteredDetailedAt', equipment, { enteredDetailedAt: corrected.day }, this.reading);
      note(t('importing.note.keptEdit', { edit }));
      history.visits = history.visits.filter((visit) => visit !== corrected);
      history.corrections = history.corrections.filter(({ inspection }) => inspection.grade !== 'detailed');
      history.faults.push(...corrected.faults);
    }
    if (history.corrections.length > 0) this.rowsWithOlderDates += 1;
    if (this.reading.choices.answers.correctDates !== 'yes') history.corrections = [];

    const { nextDueAt } = values;
    if (
      nextDueAt &&
      !this.isExport &&
      nextDueAt !== equipment.importedDueOn &&
      nextDueAt !== computeSchedule(holder).dueOn
    )
      note(t('importing.note.ownDueDate', { day: formatDay(nextDueAt) }));
    if (equipment.deleted && fields.rfidUid) changes.rfidUid = fields.rfidUid;
    const isChanged =
      equipment.deleted || Object.keys(changes).length + history.visits.length + history.faults.length > 0;
    return { ...planned, changes, action: isChanged ? 'update' : 'unchanged' };
  }

  /** An earlier inspection's own cells, such as its report number, which the item's custom fields cannot hold too. */
  private cellsThatDiffer(own: CustomValues, kept: CustomValues): string {
    const ids = Object.keys(own)
      .filter(isCustomFieldId)
      .filter((id) => own[id] !== kept[id]);
    return ids.map((id) => `${this.reading.customFields.get(id)?.name}: ${own[id]}`).join('\n');
  }
}

function asNewItem(planned: PlannedRow, fields: ItemFields, { nextDueAt, nextGrade }: RowValues): PlannedRow {
  if (nextDueAt) Object.assign(fields, { importedDueOn: nextDueAt, importedDueGrade: nextGrade });
  fields.description ??= '';
  fields.status ??= 'active';
  fields.protection ??= [];
  // A Detailed of which nothing but the day is known is kept on the item, as one typed in the form is.
  const [visit, another] = planned.history.visits;
  if (visit?.grade === 'detailed' && !another && !visit.result && !visit.inspector) {
    fields.enteredDetailedAt = visit.day;
    planned.history.visits = [];
  }
  planned.changes = fields;
  return planned;
}
