import { authorAndSender, formatDay, formatInstant, happeningsOf, t, whatHappened, type Happening } from '@hei/shared';
import { getFault, type FaultDetail } from '../queries/faults';
import type { Register } from '../register';
import { captioned, column, facts, notice, section, table, type TableColumn } from './blocks';
import { classificationOf, FAULT_COLUMNS, identityFacts, SEVERITY_TONES } from './common-parts';
import type { Block, PrintedDocument } from './document.types';

const HISTORY_COLUMNS: TableColumn<Happening>[] = [
  column(t('documents.label.when'), 17, ({ createdAt }) => formatInstant(createdAt)),
  column(t('documents.label.what'), 28, whatHappened),
  column(t('documents.label.who'), 20, ({ createdBy, sentBy }) => authorAndSender(createdBy, sentBy)),
  column(t('documents.label.remarks'), 35, ({ note }) => note),
];

const SIGN_OFF: Block[] = [
  { kind: 'blanks', labels: [t('documents.fault.workDone')], lines: 2 },
  ...(['repairedBy', 'recheckedBy'] as const).map((who): Block => ({
    kind: 'blanks',
    labels: [t(`documents.fault.${who}`), t('reports.column.date'), t('documents.label.signature')],
  })),
];

function faultFacts({ fault, inspection }: FaultDetail): Block {
  const { fixBy, firstFixBy, repair, ending } = fault;
  return facts(
    [t('faults.field.severity'), t(`terms.severity.${fault.severity}`)],
    [t('faults.field.state'), t(`faults.state.${fault.state}`)],
    [t('faults.field.fixBy'), formatDay(fixBy)],
    [t('faults.field.firstFixBy'), fixBy !== firstFixBy && formatDay(firstFixBy)],
    [t('faults.field.found'), formatDay(fault.raisedOn)],
    [t('faults.field.raisedBy'), fault.raisedBy],
    [t('documents.inspection.title'), inspection && t(`terms.grade.${inspection.grade}`)],
    [t('faults.field.owner'), fault.owner ?? t('faults.list.noOwner')],
    [t('faults.field.workOrder'), fault.workOrder],
    [t('faults.field.repairedOn'), repair && formatDay(repair.on)],
    [t('faults.field.ended'), ending && formatDay(ending.on)],
    [t('faults.field.id'), fault.id],
  );
}

export async function describeFault(register: Register, id: string): Promise<PrintedDocument> {
  const detail = await getFault(register, id);
  const { fault, equipment, area, site, inspection, repeats, daysLate } = detail;
  const { state, severity, isOpen, madeSafe } = fault;
  const tagNo = equipment?.tagNo ?? t('common.notRecorded');
  const tone = (isOpen && SEVERITY_TONES[severity]) || 'neutral';
  // The nameplate in the register may be that of a later unit.
  const unit = detail.isOfPresentUnit ? equipment : undefined;
  const photos = [
    ...captioned(fault.photos, t('faults.detail.foundOn', { day: formatDay(fault.raisedOn) })),
    ...fault.events.flatMap((event) => captioned(event.photos, whatHappened(event))),
  ];
  return {
    kindName: t('documents.kind.fault'),
    title: tagNo,
    subtitle: equipment?.description,
    stamp: isOpen
      ? { text: t('common.severityBadge', { severity: t(`terms.severity.${severity}`) }), tone }
      : { text: t(`faults.state.${state}`), tone: state === 'closed' ? 'pass' : tone },
    site,
    fileName: `fault-${tagNo}-${fault.raisedOn}`,
    sections: [
      section(
        undefined,
        notice(tone, fault.title, fault.note),
        daysLate > 0 && notice('fail', t('faults.late', { count: daysLate })),
        fault.isDisputed && notice('warning', t('faults.detail.disputed')),
        inspection?.voided &&
          state !== 'withdrawn' &&
          notice('warning', t('faults.inspectionVoided', inspection.voided)),
        madeSafe && notice('primary', whatHappened(madeSafe), madeSafe.note),
      ),
      section(t('faults.field.fault'), faultFacts(detail)),
      section(t('faults.field.equipment'), identityFacts(unit, area?.name, area && classificationOf(area))),
      section(t('faults.detail.history'), table(HISTORY_COLUMNS, happeningsOf(fault))),
      section(t('documents.fault.repeats'), table(FAULT_COLUMNS, repeats)),
      section(t('documents.photos'), { kind: 'photos', photos }),
      section(t('documents.fault.signOff'), ...(isOpen ? SIGN_OFF : [])),
    ],
  };
}
