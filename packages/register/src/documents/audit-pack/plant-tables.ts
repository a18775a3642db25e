import { byId, dotted, formatDay, t, type Lot, type Site } from '@hei/shared';
import { getRegisterAsAt, type PastItem } from '../../as-at/register-as-at';
import { selectDocs, selectIds } from '../../database/sql';
import { where } from '../../queries/equipment-filter';
import type { FaultSummary } from '../../queries/faults';
import { byName, listAreas, type AreaSummary, type SiteSummary } from '../../queries/overview';
import type { Register } from '../../register';
import { column, lines, section, table, type TableColumn } from '../blocks';
import { classificationOf, SEVERITY_TONES } from '../common-parts';
import type { DocumentJob, Section, Table } from '../document.types';
import { pause } from '../job';
import { loadNamedCycles, samplingTables, type NamedCycle } from '../sampling-tables';
import { atSite, type PackScope } from './scope';
import { figuresOf } from './summary';

const LOTS_AT_ONCE = 5;

type SitedArea = AreaSummary & { siteName: string };

const AREA_COLUMNS: TableColumn<SitedArea>[] = [
  column(t('reports.column.area'), 26, ({ name }) => name, { isStrong: true }),
  column(t('reports.column.site'), 22, ({ siteName }) => siteName, { isGroup: true }),
  column(t('auditPack.ratings'), 32, classificationOf),
  column(t('auditPack.figure.equipment'), 10, ({ equipment }) => equipment, { isNumber: true }),
  column(t('auditPack.figure.overdue'), 10, ({ overdue }) => overdue, {
    isNumber: true,
    toneOf: ({ overdue }) => overdue > 0 && 'fail',
  }),
];

export async function areasTable(register: Register, sites: SiteSummary[]): Promise<Table> {
  const areas: SitedArea[] = [];
  for (const { id, name } of sites)
    for (const area of await listAreas(register, id)) areas.push({ ...area, siteName: name });
  return table(AREA_COLUMNS, areas, { empty: t('auditPack.none') });
}

export function openFaultsTable(faults: FaultSummary[]): Table {
  const columns: TableColumn<FaultSummary>[] = [
    column(t('faults.field.tagNo'), 15, ({ equipment }) => equipment?.tagNo, { isStrong: true }),
    column(t('faults.field.site'), 16, ({ site }) => site?.name, { isGroup: true }),
    column(t('faults.field.area'), 16, ({ area }) => area?.name),
    column(t('faults.field.fault'), 28, ({ fault }) => fault.title),
    column(t('faults.field.severity'), 11.5, ({ fault }) => t(`terms.severity.${fault.severity}`), {
      toneOf: ({ fault }) => SEVERITY_TONES[fault.severity],
    }),
    column(t('faults.field.state'), 16, ({ fault }) =>
      lines(t(`faults.state.${fault.state}`), fault.owner, fault.workOrder),
    ),
    column(t('faults.field.found'), 16, ({ fault }) => fault.raisedOn, { isDate: true }),
    column(t('faults.field.fixBy'), 16, ({ fault }) => fault.fixBy, { isDate: true }),
    column(t('faults.field.daysLate'), 8.5, ({ daysLate }) => daysLate || undefined, {
      isNumber: true,
      toneOf: () => 'fail',
    }),
  ];
  return table(columns, faults, { empty: t('auditPack.none') });
}

/** Deleted lots too, since their cycles stood in for inspections. */
export async function lotTables(register: Register, scope: PackScope, job: DocumentJob): Promise<Table[]> {
  const { sql, params } = atSite(scope, 'lot', where('id IN (SELECT lotId FROM lot_round)'));
  const { lots, sites, covering } = await register.read(async ({ db }) => ({
    lots: await selectDocs<Lot>(db, `SELECT doc FROM ${sql}`, params),
    sites: byId(await selectDocs<Site>(db, 'SELECT doc FROM site')),
    covering: new Set(
      await selectIds(db, 'SELECT lotId || coveredOn AS id FROM schedule WHERE coveredOn > lastCountedOn'),
    ),
  }));
  const cycles: NamedCycle[] = [];
  for (const [index, { id, name, siteId }] of lots.sort(byName).entries()) {
    if (index % LOTS_AT_ONCE === 0) await pause(job, index / lots.length);
    // Two sites can each have a lot of the same name.
    const label = scope.siteId || sites.size === 1 ? name : dotted(name, sites.get(siteId)?.name);
    const all = await register.read((reader) => loadNamedCycles(reader, id, label));
    cycles.push(
      ...all.filter(
        ({ openedOn, status }) =>
          (openedOn >= scope.from && openedOn <= scope.to) || status === 'open' || covering.has(id + openedOn),
      ),
    );
  }
  return samplingTables(cycles, { namesLots: true });
}

const PAST_COLUMNS: TableColumn<PastItem>[] = [
  column(t('reports.column.tagNo'), 16, ({ tagNo }) => tagNo, { isStrong: true }),
  column(t('reports.column.site'), 20, ({ siteName }) => siteName, { isGroup: true }),
  column(t('reports.column.area'), 24, ({ areaName }) => areaName),
  column(t('reports.column.zone'), 7, ({ zone }) => zone),
  column(t('reports.column.due'), 13, ({ due }) => due.nextDueAt, { isDate: true }),
  column(t('reports.column.gradeDue'), 10, ({ due }) => t(`terms.grade.${due.nextGrade}`)),
  column(t('reports.column.daysOverdue'), 10, ({ daysOverdue }) => daysOverdue, { isNumber: true }),
];

export async function periodEndSection(
  register: Register,
  { to, siteId }: PackScope,
  job: DocumentJob,
): Promise<Section> {
  const { counts, items } = await getRegisterAsAt(register, to, { siteId, ...job });
  return section(
    t('auditPack.section.past', { day: formatDay(to) }),
    { kind: 'text', text: t('auditPack.pastIntro') },
    figuresOf(counts),
    table(
      PAST_COLUMNS,
      items.filter(({ daysOverdue }) => daysOverdue > 0),
      { title: t('auditPack.overdueThen'), empty: t('auditPack.none') },
    ),
  );
}
