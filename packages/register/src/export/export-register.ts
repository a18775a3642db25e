import { assessSuitability, byId, computeSchedule, counts, dueAsOf, type Day, type Grade } from '@hei/shared';
import { IMPORT_FIELDS } from '../import/headings';
import type { ImportField, OnProgress } from '../import/import.types';
import type { Reader, Register } from '../register';
import { loadFacts, type ItemFacts } from '../schedule/load-facts';
import { findRecords } from '../store/read-records';
import { csvFile, type CsvCell } from './csv';
import { inOrderOf, readInBatches } from './read-in-batches';

const WORKED_OUT = [
  'lot',
  'riskScore',
  'band',
  'intervalMonths',
  'nextDueAt',
  'nextGrade',
  'dueStatus',
  'suitability',
  'suitabilityReason',
] as const;
const COLUMNS = [...IMPORT_FIELDS, ...WORKED_OUT];

type ExportRow = Partial<Record<ImportField | (typeof WORKED_OUT)[number], CsvCell>>;

/** The grade of the counting inspection on that day, whether it was recorded here, typed or imported. */
function gradeOn(day: Day, { inspections, equipment }: ItemFacts): Grade | undefined {
  const recorded = inspections.filter((made) => made.performedOn === day && counts(made));
  const entered = equipment.enteredDetailedAt === day ? 'detailed' : equipment.importedInspection?.grade;
  return recorded.at(-1)?.grade ?? entered;
}

function rowOf(facts: ItemFacts, site: string | undefined, today: Day): ExportRow {
  const { equipment, area, lot } = facts;
  const schedule = computeSchedule(facts);
  const due = equipment.status === 'active' ? dueAsOf(schedule, today) : undefined;
  const suitability = assessSuitability(equipment, area);
  return {
    ...equipment,
    site,
    area: area?.name,
    zone: area?.zone,
    environment: area?.environment,
    areaGroup: [area?.gasGroup, area?.dustGroup].filter(Boolean).join(' '),
    areaTempClass: area?.tempClass,
    protection: equipment.protection.join(' '),
    eplInferred: equipment.eplInferred ? 'yes' : undefined,
    lastDetailedAt: schedule.lastDetailedAt,
    lastInspectionAt: schedule.lastCountedOn,
    lastInspectionGrade: schedule.lastCountedOn && gradeOn(schedule.lastCountedOn, facts),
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
  const facts = await loadFacts(
    db,
    items.filter((item) => !item.deleted),
  );
  const sites = byId(
    await findRecords(
      db,
      'site',
      'id',
      facts.flatMap(({ area }) => area?.siteId ?? []),
    ),
  );
  return facts.map((item) => rowOf(item, sites.get(item.area?.siteId ?? '')?.name, today));
}

/** Every item, by site and tag, in the import's columns and then its schedule and suitability. */
export function registerCsv(register: Register, onProgress?: OnProgress): AsyncIterable<string> {
  const order = `(SELECT doc->>'name' FROM site WHERE site.id = siteId), tagKey`;
  const batches = readInBatches(
    register,
    () => ({ from: { sql: 'schedule', params: [] }, order }),
    loadRows,
    onProgress,
  );
  return csvFile(COLUMNS, batches, (row) => COLUMNS.map((column) => row[column]));
}
