import { dotted, formatDay, localDay, t } from '@hei/shared';
import type { CompetenceAudit } from '../../audit/competence';
import type { Decision } from '../../audit/decisions';
import { column, lines, table, type TableColumn } from '../blocks';
import { qualificationText } from '../common-parts';
import type { Block, Table } from '../document.types';

const INSPECTOR_COLUMNS: TableColumn<CompetenceAudit['inspectors'][number]>[] = [
  column(t('reports.column.inspector'), 24, ({ name }) => name, { isStrong: true }),
  column(
    t('auditPack.qualifications'),
    52,
    ({ qualifications }) => lines(...qualifications.map(qualificationText)) || t('competence.status.none'),
    {
      toneOf: ({ qualifications }) => qualifications.length === 0 && 'warning',
    },
  ),
  column(t('reports.name.inspections'), 12, ({ inspections }) => inspections, { isNumber: true }),
  column(t('auditPack.notCovered'), 12, ({ lapses }) => lapses, {
    isNumber: true,
    toneOf: ({ lapses }) => lapses > 0 && 'fail',
  }),
];

const LAPSE_COLUMNS: TableColumn<CompetenceAudit['lapses'][number]>[] = [
  column(t('reports.column.date'), 13, ({ performedOn }) => performedOn, { isDate: true }),
  column(t('reports.column.tagNo'), 20, ({ tagNo }) => tagNo, { isStrong: true }),
  column(t('reports.column.grade'), 11, ({ grade }) => t(`terms.grade.${grade}`)),
  column(t('reports.column.inspector'), 28, ({ inspector }) => inspector),
  column(t('documents.label.competence'), 28, ({ status, qualification }) =>
    dotted(
      t(`competence.status.${status}`),
      status === 'lapsed' ? qualification && formatDay(qualification.expiresOn) : undefined,
    ),
  ),
];

export function competenceBlocks({ inspectors, lapses }: CompetenceAudit): Block[] {
  const empty = t('auditPack.noneInPeriod');
  return [
    { kind: 'text', text: t('auditPack.peopleIntro') },
    table(INSPECTOR_COLUMNS, inspectors, { empty }),
    table(
      LAPSE_COLUMNS,
      lapses.filter(({ status }) => status !== 'none'),
      { title: t('auditPack.lapsed'), empty },
    ),
    // At a site that records no qualifications, this is every inspection.
    {
      ...table(
        LAPSE_COLUMNS,
        lapses.filter(({ status }) => status === 'none'),
        { title: t('competence.status.none') },
      ),
      onPaper: [],
    },
  ];
}

const DECISION_COLUMNS: TableColumn<Decision>[] = [
  column(t('reports.column.site'), 20, ({ siteName }) => siteName ?? t('auditPack.allSites'), { isGroup: true }),
  column(t('reports.column.date'), 12, ({ at }) => localDay(at), { isDate: true }),
  column(t('auditPack.decision'), 14, ({ kind }) => t(`activity.decision.${kind}`), { isStrong: true }),
  column(t('auditPack.record'), 15, ({ title }) => title),
  column(t('documents.label.what'), 23, ({ what }) => what),
  column(t('documents.label.who'), 14, ({ by }) => by || t('common.notRecorded')),
  column(t('documents.label.why'), 22, ({ why }) => why || t('common.notRecorded')),
];

export function decisionsTable(decisions: Decision[]): Table {
  return table(DECISION_COLUMNS, decisions, { empty: t('auditPack.noneInPeriod') });
}
