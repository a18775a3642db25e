import {
  computeSchedule,
  counts,
  dueAsOf,
  GRADES,
  groupBy,
  isScheduled,
  suitabilityOf,
  type CustomFieldId,
  type Day,
  type TrackedFault,
} from '@hei/shared';
import { listCustomFields } from '../commands/custom-fields';
import { loadOpenFaults } from '../faults/load-faults';
import { columnName, GRADE_FIELDS, TEMPLATE_FIELDS, WORKED_OUT_COLUMNS } from '../import/import-fields';
import type { ImportField, OnProgress } from '../import/import.types';
import { defectText, isDateField } from '../import/read-cells';
import { inSteps } from '../import/steps';
import { currentDeferrals } from '../planning/deferrals';
import type { Reader, Register } from '../register';
import { loadFacts, type ItemFacts } from '../schedule/load-facts';
import { findRecords } from '../store/read-records';
import type { CsvCell } from './csv';
import { inOrderOf, readInBatches } from './read-in-batches';
import type { ExportColumn, ExportTable } from './table-file';

type ExportRow = Partial<Record<ImportField | CustomFieldId | (typeof WORKED_OUT_COLUMNS)[number], unknown>>;

/** The last inspections of the unit that is there now, and its open faults. */
function historyCells({ inspections }: ItemFacts, faults: TrackedFault[]): ExportRow {
  const standing = inspections.filter(({ applies, voided }) => applies && !voided);
  const [latest, counted] = [standing.at(-1), standing.findLast(counts)];
  const cells: ExportRow = {
    lastInspectionAt: counted?.performedOn,
    lastInspectionGrade: counted?.grade,
    result: latest?.past && !latest.inspector && latest.result === 'pass' ? undefined : latest?.result,
    inspector: latest?.inspector,
    defects: faults
      .map(({ title, severity, raisedOn }) => defectText({ description: title, severity, day: raisedOn }))
      .join('\n'),
    defectStatus: faults.length > 0 ? 'open' : latest?.result === 'fail' ? 'closed' : undefined,
  };
  for (const grade of GRADES)
    cells[GRADE_FIELDS[grade].day] = standing.findLast((made) => made.grade === grade)?.performedOn;
  return cells;
}

function rowOf(facts: ItemFacts, faults: TrackedFault[], today: Day): ExportRow {
  const { equipment, site, area, lot } = facts;
  const schedule = computeSchedule(facts);
  const due = isScheduled(facts) ? dueAsOf(schedule, today) : undefined;
  const suitability = suitabilityOf(facts);
  return {
    ...equipment,
    ...historyCells(facts, faults),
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
    riskScore: schedule.score,
    band: schedule.band,
    intervalMonths: schedule.intervalMonths,
    nextDueAt: due?.nextDueAt,
    nextGrade: due?.nextGrade,
    dueStatus: due?.status,
    suitability: suitability.status,
    suitabilityReason: suitability.reasons.join(' '),
  };
}

async function loadRows({ db, today }: Reader, ids: string[]): Promise<ExportRow[]> {
  const items = inOrderOf(ids, await findRecords(db, 'equipment', 'id', ids), ({ id }) => id);
  // An item whose deletion is disputed is still scheduled.
  const facts = (await loadFacts(db, items)).filter((item) => !item.equipment.deleted || isScheduled(item));
  const faults = groupBy(await loadOpenFaults(db, ids), ({ equipmentId }) => equipmentId);
  const deferrals = await currentDeferrals({ db, today }, ids);
  return facts.map((item) => {
    const { id } = item.equipment;
    return Object.assign(rowOf(item, faults.get(id) ?? [], today), { deferredUntil: deferrals.get(id)?.until });
  });
}

async function* readRows(
  register: Register,
  onProgress?: OnProgress,
  ids?: readonly string[],
): AsyncGenerator<ExportRow[]> {
  const order = `(SELECT doc->>'name' FROM site WHERE site.id = siteId), tagKey`;
  if (!ids)
    yield* readInBatches(register, () => ({ from: { sql: 'schedule', params: [] }, order }), loadRows, onProgress);
  else for await (const step of inSteps(ids, onProgress)) yield register.read((reader) => loadRows(reader, step));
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
  const column = (heading: string, key: keyof ExportRow, isDate: boolean): ExportColumn<ExportRow> => ({
    heading,
    isDate,
    cellOf: (row) => row[key] as CsvCell,
  });
  const custom = (await listCustomFields(register)).map(({ id, name, kind }) => column(name, id, kind === 'date'));
  return {
    columns: [...COLUMNS.map((name) => column(columnName(name), name, isDateField(name as ImportField))), ...custom],
    batches: readRows(register, onProgress, ids),
  };
}
