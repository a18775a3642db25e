import {
  deeperGrade,
  formatDay,
  formChecks,
  mustFail,
  refuse,
  t,
  type Check,
  type Grade,
  type WorkPack,
} from '@hei/shared';
import { where } from '../queries/equipment-filter';
import type { EquipmentSummary } from '../queries/equipment-list';
import { getInspectionForm, type InspectionFormData } from '../queries/inspection-form';
import { summariseIds } from '../queries/summarise-ids';
import type { Register } from '../register';
import { findRecords, requireLive } from '../store/read-records';
import { column, facts, lines, notice, present, section, table, type TableColumn } from './blocks';
import { classificationOf, FAULT_COLUMNS, identityFacts, ITEM_COLUMNS } from './common-parts';
import type { DocumentJob, PrintedDocument, Section } from './document.types';
import { pause, readAll } from './job';

/** Each takes a page or two. */
const MOST_SHEETS = 1000;
const SHEETS_AT_ONCE = 10;

function gradeToDo(pack: WorkPack, { due }: Pick<EquipmentSummary, 'due'>): Grade {
  return deeperGrade(pack.grade ?? 'visual', due?.nextGrade ?? 'visual');
}

function checklistColumns(checks: Check[], isUnsuitable: boolean): TableColumn<Check>[] {
  const box = (answer: 'pass' | 'fail' | 'na', isBarred?: (check: Check) => unknown): TableColumn<Check> =>
    column(t(`terms.answer.${answer}`), 6, (check) => (isBarred?.(check) ? '–' : ''), { isTickBox: true });
  return [
    column(t('documents.label.number'), 5, (check) => checks.indexOf(check) + 1),
    column(t('documents.label.check'), 52, ({ text }) => text),
    box('pass', (check) => mustFail(check, isUnsuitable)),
    box('fail'),
    box('na', ({ isCore }) => isCore),
    column(t('documents.label.remarks'), 25, (check) =>
      lines(
        check.unit && t('fields.withUnit', { value: '____________', unit: check.unit }),
        check.notApplicable,
        mustFail(check, isUnsuitable) && t('documents.workPack.mustFail'),
      ),
    ),
  ];
}

function blankSheet(pack: WorkPack, { detail, inspected }: InspectionFormData, number: number): Section {
  const { equipment, area, openFaults } = detail;
  const { tagNo } = equipment;
  const { specialConditions } = inspected.equipment;
  const grade = gradeToDo(pack, detail);
  const { asked, isUnsuitable } = formChecks(inspected, grade);
  const sheet = section(
    t('documents.workPack.sheet', { number, tagNo, grade: t(`terms.grade.${grade}`) }),
    equipment.description !== '' && { kind: 'text', text: equipment.description },
    identityFacts(equipment, area?.name, area && classificationOf(area)),
    !!specialConditions && notice('warning', t('fields.label.specialConditions'), specialConditions),
    table(FAULT_COLUMNS, openFaults, { title: t('equipment.section.faults') }),
    { kind: 'blanks', labels: [t('inspection.inspector'), t('reports.column.date'), t('documents.label.signature')] },
    table(checklistColumns(asked, isUnsuitable), asked),
    { kind: 'blanks', labels: [t('documents.workPack.notes')], lines: 2 },
  );
  return { ...sheet, startsPage: true, runningTitle: tagNo };
}

/** The work that is left, area by area, with a blank checklist for each item. */
export async function describeWorkPack(register: Register, id: string, job: DocumentJob): Promise<PrintedDocument> {
  const pack = await register.read(({ db }) => requireLive(db, 'workPack', id));
  const from = where(
    `pack_item CROSS JOIN schedule ON id = equipmentId WHERE packId = ? AND result = '' AND dueOn IS NOT NULL`,
    id,
  );
  const items = await readAll(register, () => ({ from, order: 'siteId, areaKey, areaId, tagKey' }), summariseIds, {
    signal: job.signal,
  });
  if (items.length > MOST_SHEETS) refuse('too-long', t('documents.workPack.tooLong', { max: MOST_SHEETS }));

  const sheets: Section[] = [];
  for (const [index, { equipment }] of items.entries()) {
    if (index % SHEETS_AT_ONCE === 0) await pause(job, index / items.length);
    sheets.push(blankSheet(pack, await getInspectionForm(register, equipment.id), index + 1));
  }
  const sites = await register.read(({ db }) =>
    findRecords(db, 'site', 'id', present(items.map(({ area }) => area?.siteId))),
  );
  const { tagNo, description, site, area, zone, due, grade } = ITEM_COLUMNS;
  const route = present<TableColumn<EquipmentSummary>>([
    column(t('documents.label.number'), 6, (item) => items.indexOf(item) + 1),
    tagNo,
    description,
    sites.length > 1 && site,
    area,
    zone,
    due,
    { ...grade, heading: t('reports.column.grade'), cellOf: (item) => t(`terms.grade.${gradeToDo(pack, item)}`) },
  ]);
  return {
    kindName: t('documents.kind.work-pack'),
    title: pack.name,
    site: sites.length > 1 ? { name: sites.map(({ name }) => name).join(', ') } : sites[0],
    fileName: `work-pack-${pack.name}`,
    sections: [
      section(
        undefined,
        facts(
          [t('inspection.inspector'), pack.inspector],
          [t('documents.workPack.finishBy'), formatDay(pack.finishBy)],
          [
            t('documents.workPack.left'),
            t('documents.workPack.leftOf', { left: items.length, all: pack.equipmentIds.length }),
          ],
        ),
        notice('primary', t('documents.workPack.enterTitle'), t('documents.workPack.enter')),
      ),
      section(t('documents.workPack.route'), table(route, items, { empty: t('documents.workPack.nothingLeft') })),
      ...sheets,
    ],
  };
}
