import {
  assessRisk,
  byId,
  GRADES,
  groupBy,
  suitabilityOf,
  type CustomFieldId,
  type Day,
  type Equipment,
  type TrackedFault,
} from '@hei/shared';
import { listCustomFields } from '../commands/custom-fields';
import { readTogether } from '../database/read-together';
import { docOfColumns, listedIn, selectDocs } from '../database/sql';
import { loadOpenFaults } from '../faults/load-faults';
import { columnName, GRADE_FIELDS, TEMPLATE_FIELDS, WORKED_OUT_COLUMNS } from '../import/import-fields';
import type { ImportField, OnProgress } from '../import/import.types';
import { defectText, isDateField } from '../import/read-cells';
import { currentDeferrals } from '../planning/deferrals';
import type { Reader, Register } from '../register';
import { readLastVisits } from '../schedule/last-visits';
import { factsOf, loadFacts, loadPlacing, NO_HISTORY, type ItemFacts } from '../schedule/load-facts';
import { dueOfRow, type ScheduleRow } from '../schedule/schedule-rows';
import { findRecords } from '../store/read-records';
import type { CsvCell } from './csv';
import { withCurrentDueDates } from './current-due-dates';
import { inOrderOf, loadInBatches, readInBatches } from './read-in-batches';
import type { ExportColumn, ExportTable } from './table-file';

type Cells = Partial<Record<ImportField | CustomFieldId | (typeof WORKED_OUT_COLUMNS)[number], unknown>>;

interface ExportRow {
  equipment: Equipment;
  /** Those that are not just a field of the item. */
  cells: Cells;
}

const SCHEDULED = [
  'id',
  'band',
  'intervalMonths',
  'dueOn',
  'detailedBy',
  'routineGrade',
  'hasHighFault',
  'worstFault',
  'lastVisits',
] as const;
type Scheduled = Pick<ScheduleRow, (typeof SCHEDULED)[number]>;

function cellsOf(
  facts: ItemFacts,
  schedule: Scheduled,
  faults: TrackedFault[],
  deferredUntil: Day | undefined,
  today: Day,
): Cells {
  const { equipment, site, area, lot } = facts;
  const due = dueOfRow(schedule, today);
  const suitability = suitabilityOf(facts);
  const last = readLastVisits(schedule.lastVisits);
  const cells: Cells = {
    lastInspectionAt: last.countedOn,
    lastInspectionGrade: last.countedGrade,
    result: last.result,
    inspector: last.inspector,
    defects: faults
      .map(({ title, severity, raisedOn }) => defectText({ description: title, severity, day: raisedOn }))
      .join('\n'),
    defectStatus: faults.length > 0 ? 'open' : last.result === 'fail' ? 'closed' : undefined,
    site: site?.name,
    area: area?.name,
    zone: area?.zone,
    environment: area?.environment,
    areaGroup: [area?.gasGroup, area?.dustGroup].filter(Boolean).join(' '),
    areaTempClass: area?.tempClass,
    areaMaxSurfaceTemp: area?.maxSurfaceTemp,
    areaAmbientMin: area?.ambientMin,
    areaAmbientMax: area?.ambientMax,
    protection: equipment.protection.join(' '),
    eplInferred: equipment.eplInferred ? 'yes' : undefined,
    lastEditedAt: equipment.updatedAt,
    lot: lot?.name,
    riskScore: assessRisk(facts.factors, facts.surroundings).score,
    band: schedule.band,
    intervalMonths: schedule.intervalMonths,
    nextDueAt: due?.nextDueAt,
    nextGrade: due?.nextGrade,
    dueStatus: due?.status,
    suitability: suitability.status,
    suitabilityReason: suitability.reasons.join(' '),
    deferredUntil,
  };
  GRADES.forEach((grade, index) => (cells[GRADE_FIELDS[grade].day] = last.days[index]));
  return cells;
}

/** Gives the way to make each row, which is left until SQLite has the next batch to read. */
async function loadRows({ db, today }: Reader, ids: string[]): Promise<(() => ExportRow)[]> {
  const { records, schedules } = await readTogether(db, (together) => ({
    records: findRecords(together, 'equipment', 'id', ids),
    schedules: selectDocs<Scheduled>(together, `SELECT ${docOfColumns(SCHEDULED)} FROM ${listedIn('schedule', 'id')}`, [
      JSON.stringify(ids),
    ]).then(byId),
  }));
  // An item whose deletion is disputed is still scheduled.
  const items = inOrderOf(ids, records, ({ id }) => id).filter(
    ({ id, deleted }) => !deleted || schedules.get(id)?.dueOn,
  );
  const place = await loadPlacing(db, items, factsOf);
  const placed = items.map((item) => place(item, NO_HISTORY));
  // Which reading of a dispute applies depends on the item's history.
  const disputed = await loadFacts(
    db,
    placed.flatMap((facts) => (facts.disputed ? facts.equipment : [])),
  );
  const faulty = ids.filter((id) => schedules.get(id)?.worstFault);
  const faults = groupBy(await loadOpenFaults(db, faulty), ({ equipmentId }) => equipmentId);
  const deferrals = await currentDeferrals({ db, today }, ids);
  return inOrderOf(ids, [...placed, ...disputed], ({ equipment }) => equipment.id).map((facts) => () => {
    const { id } = facts.equipment;
    const cells = cellsOf(facts, schedules.get(id) as Scheduled, faults.get(id) ?? [], deferrals.get(id)?.until, today);
    return { equipment: facts.equipment, cells };
  });
}

async function* readRows(
  register: Register,
  onProgress?: OnProgress,
  ids?: readonly string[],
): AsyncGenerator<ExportRow[]> {
  const order = `(SELECT doc->>'name' FROM site WHERE site.id = siteId), tagKey`;
  const batches = ids
    ? loadInBatches(register, ids, loadRows, onProgress)
    : readInBatches(register, () => ({ from: { sql: 'schedule', params: [] }, order }), loadRows, onProgress);
  for await (const batch of batches) yield batch.map((makeRow) => makeRow());
}

/** The first release's columns keep their places, for those who read an export by position. */
const COLUMNS = [
  ...new Set([
    ...TEMPLATE_FIELDS.slice(0, TEMPLATE_FIELDS.indexOf('areaTempClass') + 1),
    ...WORKED_OUT_COLUMNS.flatMap((name) =>
      name === 'dueStatus' ? (['nextDueAt', 'nextGrade', name] as const) : name,
    ),
    ...TEMPLATE_FIELDS,
    'lastEditedAt' as const,
  ]),
];

/** The items with their schedules, in columns that the importer reads back. Without `ids`: all, by site and tag. */
export async function registerTable(
  register: Register,
  onProgress?: OnProgress,
  ids?: readonly string[],
): Promise<ExportTable<ExportRow>> {
  const column = (heading: string, key: keyof Cells, isDate: boolean): ExportColumn<ExportRow> => ({
    heading,
    isDate,
    cellOf: ({ equipment, cells }) => (key in cells ? cells : (equipment as Cells))[key] as CsvCell,
  });
  const custom = (await listCustomFields(register)).map(({ id, name, kind }) => column(name, id, kind === 'date'));
  return {
    columns: [...COLUMNS.map((name) => column(columnName(name), name, isDateField(name as ImportField))), ...custom],
    batches: withCurrentDueDates(register, readRows(register, onProgress, ids)),
  };
}
