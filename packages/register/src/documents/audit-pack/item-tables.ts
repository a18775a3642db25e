import {
  assessSuitability,
  authorAndSender,
  chunks,
  daysBetween,
  describeSuitability,
  dotted,
  formatDay,
  groupBy,
  suitabilityOf,
  t,
  type MissedVisit,
} from '@hei/shared';
import { listedIn, selectDocs } from '../../database/sql';
import { dueCondition, where, type Condition } from '../../queries/equipment-filter';
import type { EquipmentSummary } from '../../queries/equipment-list';
import { summariseIds } from '../../queries/summarise-ids';
import type { Reader, Register } from '../../register';
import { loadDisputes } from '../../schedule/disputes';
import { loadFacts } from '../../schedule/load-facts';
import { column, lines, table, type TableColumn } from '../blocks';
import { ITEM_COLUMNS, TAGS_IN_A_ROW } from '../common-parts';
import type { DocumentJob, Table } from '../document.types';
import { partOf, readAll } from '../job';
import { atSite, type PackScope } from './scope';

interface ListedItem extends EquipmentSummary {
  daysOverdue: number;
  missed: MissedVisit | undefined;
}

type AssessedItem = EquipmentSummary & { why: string };

async function loadListed(reader: Reader, ids: string[]): Promise<ListedItem[]> {
  const sql = `SELECT doc FROM ${listedIn('unsettled_visit', 'unsettled_visit.equipmentId')}
    CROSS JOIN missedVisit ON id = visitId`;
  const visits = await selectDocs<MissedVisit>(reader.db, sql, [JSON.stringify(ids)]);
  const missed = new Map(visits.map((visit) => [visit.equipmentId, visit]));
  return (await summariseIds(reader, ids)).map((item) => ({
    ...item,
    daysOverdue: daysBetween(item.due?.nextDueAt ?? reader.today, reader.today),
    missed: missed.get(item.equipment.id),
  }));
}

async function loadAssessed(reader: Reader, ids: string[]): Promise<AssessedItem[]> {
  const items = await summariseIds(reader, ids);
  const records = items.map(({ equipment }) => equipment);
  // Only an item in dispute needs more than its own record and its area.
  const disputes = await loadDisputes(reader.db, records);
  const facts = await loadFacts(
    reader.db,
    records.filter(({ id }) => disputes.has(id)),
  );
  const disputed = new Map(facts.map((item) => [item.equipment.id, suitabilityOf(item)]));
  return items.map((item) => {
    const suitability = disputed.get(item.equipment.id) ?? assessSuitability(item.equipment, item.area);
    return { ...item, why: describeSuitability(suitability, item.equipment, item.area).message };
  });
}

function whyNotDone({ deferral, missed, isNotYetInstalled }: ListedItem): string {
  return lines(
    isNotYetInstalled && t('equipment.detail.notInstalled'),
    deferral && t('documents.deferred', { day: formatDay(deferral.until), reason: deferral.reason }),
    missed &&
      dotted(
        t('documents.missed', { reason: t(`fieldWork.missed.reasons.${missed.reason}`), day: formatDay(missed.on) }),
        authorAndSender(missed.createdBy, missed.sentBy),
        missed.note,
      ),
  );
}

const { tagNo, description, site, area, zone, due, grade } = ITEM_COLUMNS;
const REMARKS = column(t('documents.label.remarks'), 22, whyNotDone);

const IDENTITY = [site, tagNo, description, area, zone];

/** The longest overdue first. */
export async function readOverdue(
  register: Register,
  scope: PackScope,
  job: DocumentJob,
): Promise<{ table: Table; ages: number[] }> {
  const items = await readAll(
    register,
    ({ today }) => ({ from: atSite(scope, 'schedule', dueCondition('overdue', today)), order: 'dueOn, tagKey' }),
    loadListed,
    job,
  );
  const days = column<ListedItem>(t('reports.column.daysOverdue'), 10, ({ daysOverdue }) => daysOverdue, {
    isNumber: true,
  });
  return {
    table: table<ListedItem>([...IDENTITY, due, grade, days, REMARKS], items, {
      empty: t('auditPack.none'),
    }),
    ages: items.map(({ daysOverdue }) => daysOverdue),
  };
}

/** One blank in an area's classification can leave thousands of items unknown, so those alike share a row. */
function gatheredByReason(items: AssessedItem[], names: Pick<Table, 'title' | 'empty'>): Table {
  const groups = [...groupBy(items, ({ equipment, why }) => equipment.areaId + why).values()];
  const rows = groups.flatMap((alike) =>
    [...chunks(alike, TAGS_IN_A_ROW)].map((some) => ({
      ...alike[0],
      tags: some.map(({ equipment }) => equipment.tagNo),
    })),
  );
  const columns: TableColumn<(typeof rows)[number]>[] = [
    site,
    area,
    zone,
    column(t('documents.label.why'), 34, ({ why }) => why),
    column(t('documents.lot.items'), 8, ({ tags }) => tags.length, { isNumber: true }),
    column(t('documents.lot.tags'), 55, ({ tags }) => tags.join(', ')),
  ];
  return table(columns, rows, names);
}

const GAPS = {
  unsuitable: `suitability = 'unsuitable'`,
  unassessed: 'needsAssessment',
  unknown: `suitability = 'unknown' AND NOT needsAssessment`,
  neverInspected: 'lastCountedOn IS NULL',
  missed: 'id IN (SELECT equipmentId FROM unsettled_visit)',
};
type Gap = keyof typeof GAPS;

/** The items in service whose evidence is bad or lacking. */
export async function readGaps(register: Register, scope: PackScope, job: DocumentJob): Promise<Record<Gap, Table>> {
  const names = Object.keys(GAPS);
  async function list<Item extends EquipmentSummary>(
    gap: Gap,
    load: (reader: Reader, ids: string[]) => Promise<Item[]>,
    columns: TableColumn<Item>[],
    shorten?: (items: Item[], names: Pick<Table, 'title' | 'empty'>) => Table,
  ): Promise<Table> {
    const from: Condition = atSite(scope, 'schedule', where(`dueOn IS NOT NULL AND ${GAPS[gap]}`));
    const part = partOf(job, names.indexOf(gap) / names.length, (names.indexOf(gap) + 1) / names.length);
    const items = await readAll(register, () => ({ from, order: 'tagKey' }), load, part);
    const words = { title: t(`auditPack.${gap}`), empty: t('auditPack.none') };
    return { ...table<Item>([...IDENTITY, ...columns], items, words), onPaper: shorten && [shorten(items, words)] };
  }
  const why = [column<AssessedItem>(t('documents.label.why'), 55, (item) => item.why)];
  return {
    unsuitable: await list('unsuitable', loadAssessed, why),
    unassessed: await list('unassessed', loadAssessed, why, gatheredByReason),
    unknown: await list('unknown', loadAssessed, why, gatheredByReason),
    neverInspected: await list('neverInspected', loadListed, [due, grade, REMARKS]),
    missed: await list('missed', loadListed, [due, grade, REMARKS]),
  };
}
