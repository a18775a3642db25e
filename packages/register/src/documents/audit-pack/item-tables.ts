import {
  authorAndSender,
  byId,
  daysBetween,
  describeSuitability,
  dotted,
  formatDay,
  suitabilityOf,
  t,
  type MissedVisit,
} from '@hei/shared';
import { listedIn, selectDocs } from '../../database/sql';
import { dueCondition, where, type Condition } from '../../queries/equipment-filter';
import type { EquipmentSummary } from '../../queries/equipment-list';
import { summariseIds } from '../../queries/summarise-ids';
import type { Reader, Register } from '../../register';
import { loadFacts } from '../../schedule/load-facts';
import { column, lines, table, type TableColumn } from '../blocks';
import { ITEM_COLUMNS } from '../common-parts';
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
  const facts = await loadFacts(
    reader.db,
    items.map(({ equipment }) => equipment),
  );
  const reasons = byId(
    facts.map((item) => ({
      id: item.equipment.id,
      ...describeSuitability(suitabilityOf(item), item.equipment, item.area),
    })),
  );
  return items.map((item) => ({ ...item, why: reasons.get(item.equipment.id)?.message ?? '' }));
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
  ): Promise<Table> {
    const from: Condition = atSite(scope, 'schedule', where(`dueOn IS NOT NULL AND ${GAPS[gap]}`));
    const part = partOf(job, names.indexOf(gap) / names.length, (names.indexOf(gap) + 1) / names.length);
    const items = await readAll(register, () => ({ from, order: 'tagKey' }), load, part);
    return table<Item>([...IDENTITY, ...columns], items, {
      title: t(`auditPack.${gap}`),
      empty: t('auditPack.none'),
    });
  }
  const why = [column<AssessedItem>(t('documents.label.why'), 55, (item) => item.why)];
  return {
    unsuitable: await list('unsuitable', loadAssessed, why),
    unassessed: await list('unassessed', loadAssessed, why),
    unknown: await list('unknown', loadAssessed, why),
    neverInspected: await list('neverInspected', loadListed, [due, grade, REMARKS]),
    missed: await list('missed', loadListed, [due, grade, REMARKS]),
  };
}
