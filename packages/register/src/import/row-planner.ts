import {
  enteredDateProblems,
  formatDay,
  isDetailedLocked,
  t,
  type Day,
  type Equipment,
  type Problem,
} from '@hei/shared';
import { itemKey, type Holders } from './find-holders';
import type { ImportField, Question, QuestionId, Reading, ReadRow, RowValues } from './import.types';
import { itemChanges, rememberingMarkings, type ItemFields } from './plan-item';
import type { Place, PlacePlanner } from './plan-places';
import { missingColumnQuestion, standInValues, uidOrderQuestion } from './questions';

export interface PlannedRow {
  row: number;
  action: 'create' | 'update' | 'unchanged';
  /** Incomplete only while a question is open. So are `changes`. */
  place: Partial<Place>;
  current: Equipment | undefined;
  changes: ItemFields;
}

const PLACE_FIELDS = ['site', 'area', 'zone', 'environment'] as const;
const NEEDED_OF_AN_ITEM = ['tagNo', 'protection', 'epl', 'likelihood', 'consequence'] as const;
const NEW_ITEM: ItemFields = { description: '', status: 'active' };

/** Decides, row after row, what the import does with each, and gathers the questions that come up. */
export class RowPlanner {
  readonly questions = new Map<QuestionId, Question>();
  readonly standIns: RowValues;
  private readonly rowsByTag = new Map<string, number>();
  private readonly rowsByUid = new Map<string, number>();
  private readonly readMarking = rememberingMarkings();

  constructor(
    private readonly reading: Reading,
    private readonly places: PlacePlanner,
    private readonly today: Day,
  ) {
    this.standIns = standInValues(reading);
  }

  /** Gives the reasons when the row cannot load. */
  plan({ row, values: given }: ReadRow, holders: Holders): PlannedRow | Problem[] {
    const key = itemKey(given.site, given.tagNo ?? '');
    const [facts, twin] = holders.byTag.get(key) ?? [];
    const current = facts?.equipment;
    // A value given for a missing column never overwrites what an item already has.
    const values = {
      ...(facts ? { lastInspectionGrade: this.standIns.lastInspectionGrade } : this.standIns),
      ...given,
    };
    const here = facts?.area && this.places.placeOf(facts.area);
    const place: Partial<Place> = {
      site: values.site,
      area: values.area ?? here?.area,
      zone: values.zone ?? here?.zone,
      environment: values.environment ?? here?.environment,
    };
    const changes = itemChanges(values, place.zone, facts, this.readMarking);

    const missing: ImportField[] = [
      ...PLACE_FIELDS.filter((field) => place[field] === undefined),
      ...(current ? [] : NEEDED_OF_AN_ITEM.filter((field) => changes[field] === undefined)),
    ];
    if (values.lastInspectionAt && !values.lastInspectionGrade) missing.push('lastInspectionGrade');
    const hasRecordedDetailed = isDetailedLocked(facts?.inspections ?? []);
    const problems = [
      ...this.missingProblems(missing, values),
      ...this.tagProblems(given.tagNo ? key : undefined, row, twin !== undefined),
      ...this.uidProblems(values, row, current, holders),
      ...datedProblems(changes, this.today, hasRecordedDetailed),
    ];
    if (problems.length > 0) return problems;

    const rfidUid = this.chooseUid(values, row, current);
    if (rfidUid) changes.rfidUid = rfidUid;
    if (PLACE_FIELDS.every((field) => place[field] !== undefined)) {
      const areaId = this.places.areaIdFor(place as Place, facts?.area, values);
      if (areaId !== current?.areaId) changes.areaId = areaId;
    }
    if (!current) return { row, action: 'create', place, current, changes: { ...NEW_ITEM, ...changes } };
    return { row, action: Object.keys(changes).length > 0 ? 'update' : 'unchanged', place, current, changes };
  }

  /** A value is asked for when its whole column is missing, and is the row's own problem when its cell is blank. */
  private missingProblems(missing: ImportField[], { marking, protection }: RowValues): Problem[] {
    const { columns } = this.reading.layout;
    // With no tag, it is a note or a heading as often as an item, and one cause is enough.
    const fields = missing.includes('tagNo') && columns.includes('tagNo') ? (['tagNo'] as const) : missing;
    const isRated = (field: ImportField): boolean => field === 'protection' || field === 'epl';
    const problems: Problem[] = [];
    for (const field of fields) {
      const sources: ImportField[] = isRated(field) ? [field, 'marking', 'protection'] : [field];
      if (!sources.some((source) => columns.includes(source))) {
        this.questions.set(field, this.questions.get(field) ?? missingColumnQuestion(field, this.standIns));
      } else if (field !== 'epl' || !missing.includes('protection')) {
        const text = marking ?? protection;
        const message =
          isRated(field) && text
            ? t(`importing.notInMarking.${field as 'protection' | 'epl'}`, { text })
            : t('importing.blank', { field: t(`importing.field.${field}`) });
        problems.push({ code: 'missing', field, message });
      }
    }
    return problems;
  }

  private tagProblems(key: string | undefined, row: number, isHeldTwice: boolean): Problem[] {
    if (key === undefined) return [];
    const first = this.rowsByTag.get(key);
    if (first === undefined) this.rowsByTag.set(key, row);
    const message = first ? t('importing.duplicateTag', { row: first }) : isHeldTwice && t('importing.heldTwice');
    return message ? [{ code: 'duplicate-tag', field: 'tagNo', message }] : [];
  }

  private uidProblems(
    { rfidUid: forms = [] }: RowValues,
    row: number,
    current: Equipment | undefined,
    holders: Holders,
  ): Problem[] {
    if (forms.includes(current?.rfidUid ?? '')) return [];
    for (const uid of forms) {
      const [holder] = holders.byUid.get(uid) ?? [];
      if (holder) {
        const message = t('refusals.uidTaken', { tagNo: holder.tagNo });
        return [{ code: 'uid-taken', field: 'rfidUid', relatedId: holder.id, message }];
      }
      const first = this.rowsByUid.get(uid);
      if (first)
        return [{ code: 'duplicate-uid', field: 'rfidUid', message: t('importing.duplicateUid', { row: first }) }];
      this.rowsByUid.set(uid, row);
    }
    return [];
  }

  private chooseUid(
    { rfidUid: forms = [] }: RowValues,
    row: number,
    current: Equipment | undefined,
  ): string | undefined {
    if (forms.includes(current?.rfidUid ?? '')) return undefined;
    if (forms.length < 2) return forms[0];
    const { answers } = this.reading;
    if (!this.questions.has('uidOrder')) this.questions.set('uidOrder', uidOrderQuestion(row, forms, answers));
    return answers.uidOrder && forms[answers.uidOrder === 'reversed' ? 1 : 0];
  }
}

function datedProblems(changes: ItemFields, today: Day, hasRecordedDetailed: boolean): Problem[] {
  return enteredDateProblems(changes, today, hasRecordedDetailed).map(({ code, field: stored, message }) => {
    const isDetailed = stored === 'enteredDetailedAt';
    const field = isDetailed ? 'lastDetailedAt' : 'lastInspectionAt';
    const day = (isDetailed ? changes.enteredDetailedAt : changes.importedInspection?.day) ?? '';
    return { code, field, message: `${t(`importing.field.${field}`)} “${formatDay(day)}”: ${message}` };
  });
}
