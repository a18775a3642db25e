import {
  authorAndSender,
  compareText,
  counts,
  describeSuitability,
  dotted,
  formatDay,
  formatInstant,
  isBareDate,
  itemFacts,
  t,
  type Day,
  type Deferral,
  type FieldSection,
  type JudgedInspection,
  type MissedVisit,
} from '@hei/shared';
import { listAttachments } from '../audit/attachments';
import { loadFaults } from '../faults/load-faults';
import { getDeferrals } from '../planning/deferrals';
import { listEdits, type EditSummary } from '../queries/edit-history';
import { getEquipmentDetail, type EquipmentDetail } from '../queries/equipment-detail';
import type { Register } from '../register';
import { findRecords } from '../store/read-records';
import { captioned, column, facts, lines, notice, present, section, table, type TableColumn } from './blocks';
import { classificationOf, FAULT_COLUMNS } from './common-parts';
import type { Block, PrintedDocument, Tone } from './document.types';

interface HistoryEntry {
  day: Day;
  what: string;
  who?: string;
  result?: 'pass' | 'fail';
  remarks?: string;
}

const HISTORY_COLUMNS: TableColumn<HistoryEntry>[] = [
  column(t('reports.column.date'), 12, ({ day }) => day, { isDate: true }),
  column(t('documents.label.what'), 19, ({ what }) => what),
  column(t('reports.column.result'), 8, ({ result }) => result && t(`terms.answer.${result}`), {
    toneOf: ({ result }) => result,
  }),
  column(t('documents.label.who'), 21, ({ who }) => who),
  column(t('documents.label.remarks'), 40, ({ remarks }) => remarks),
];

const DEFERRAL_COLUMNS: TableColumn<Deferral>[] = [
  column(t('reports.column.date'), 12, ({ deferredOn }) => deferredOn, { isDate: true }),
  column(t('documents.label.deferredUntil'), 13, ({ until, endedOn }) => endedOn ?? until, { isDate: true }),
  column(t('documents.label.who'), 19, ({ createdBy, sentBy }) => authorAndSender(createdBy, sentBy)),
  column(t('documents.label.why'), 28, ({ reason }) => reason),
  column(t('documents.label.precautions'), 28, ({ precautions }) => precautions),
];

function changesInWords({ changes }: EditSummary): string {
  const each = changes.map(({ label, from, to, lost }) =>
    dotted(`${label} ${t('equipment.edits.change', { from, to })}`, lost && t(`conflicts.lost.${lost}`)),
  );
  return lines(...each) || t('equipment.edits.added');
}

const EDIT_COLUMNS: TableColumn<EditSummary>[] = [
  column(t('documents.label.when'), 17, ({ at }) => formatInstant(at)),
  column(t('documents.label.what'), 38, changesInWords),
  column(t('documents.label.who'), 20, ({ by, source }) => dotted(by, source && t('equipment.history.source.import'))),
  column(t('documents.label.why'), 25, ({ reason }) => reason),
];

function inspectionEntry(inspection: JudgedInspection, all: JudgedInspection[]): HistoryEntry {
  const { id, voided, past, applies, cycleId } = inspection;
  return {
    day: inspection.performedOn,
    what: t('inspection.record.grade', { grade: t(`terms.grade.${inspection.grade}`) }),
    who: inspection.inspector,
    result: voided || isBareDate(id, all) ? undefined : inspection.result,
    remarks: lines(
      voided && dotted(t(`equipment.history.${voided.correctedBy ? 'corrected' : 'voided'}`), voided.by, voided.reason),
      past && t(`equipment.history.source.${past.source}`),
      cycleId && t('equipment.history.sampled'),
      !voided && applies && !counts(inspection) && t('equipment.history.belowGrade'),
      !voided && !applies && t('equipment.history.superseded'),
      inspection.notes,
    ),
  };
}

/** Newest first. */
function historyOf({ inspections, installations, covers }: EquipmentDetail, missed: MissedVisit[]): HistoryEntry[] {
  return [
    ...inspections.map((inspection) => inspectionEntry(inspection, inspections)),
    ...installations.map(({ installedOn, kind, createdBy, sentBy, note }) => ({
      day: installedOn,
      what: t(`documents.dossier.installation.${kind}`),
      who: authorAndSender(createdBy, sentBy),
      remarks: note,
    })),
    ...covers.map(({ openedOn, holds }) => ({
      day: openedOn,
      what: t('documents.dossier.covered'),
      remarks: t(holds ? 'equipment.history.coverHolds' : 'equipment.history.coverEnded'),
    })),
    ...missed.map(({ on, reason, note, createdBy, sentBy }) => ({
      day: on,
      what: t('documents.dossier.couldNotInspect'),
      who: authorAndSender(createdBy, sentBy),
      remarks: dotted(t(`fieldWork.missed.reasons.${reason}`), note),
    })),
  ].sort((a, b) => compareText(b.day, a.day));
}

/** The worst thing that is true of the item. */
function stampOf({ equipment, due, schedule, suitability, openFaults }: EquipmentDetail): { text: string; tone: Tone } {
  const states = [
    ['deleted', 'neutral', !due && equipment.deleted],
    ['removed', 'neutral', !due],
    ['unsuitable', 'fail', suitability.status === 'unsuitable'],
    ['overdue', 'fail', due?.status === 'overdue'],
    ['faulty', schedule.hasHighFault ? 'fail' : 'warning', openFaults.length > 0],
    ['unknown', 'warning', suitability.status === 'unknown' || suitability.needsAssessment],
    ['unseen', 'warning', !schedule.lastCountedOn],
    ['due-soon', 'warning', due?.status === 'due-soon'],
  ] as const;
  const [state, tone] = states.find(([, , holds]) => holds) ?? (['later', 'pass'] as const);
  return { text: t(`documents.dossier.stamp.${state}`), tone };
}

function fieldFacts(detail: EquipmentDetail, sections: FieldSection[], blank?: string): [string, string | undefined][] {
  return itemFacts(detail, ...sections).map(({ label, text }) => [label, text === '' ? blank : text]);
}

function serviceFacts(detail: EquipmentDetail): Block {
  const { equipment, area, lot, schedule, scheduledAs } = detail;
  const { likelihood, consequence } = scheduledAs.equipment;
  const band = t(`terms.band.${schedule.band}`);
  return facts(
    [t('fields.label.areaId'), area?.name],
    [t('documents.label.classification'), area && classificationOf(area)],
    [t('fields.label.lotId'), lot?.name ?? t('fields.noLot')],
    [t('equipment.section.risk'), t('documents.dossier.risk', { band, likelihood, consequence })],
    [t('documents.label.interval'), t('terms.months', { count: schedule.intervalMonths })],
    [t('fields.label.rfidUid'), equipment.rfidUid],
    ...fieldFacts(detail, ['identity', 'risk', 'service']),
  );
}

export async function describeDossier(register: Register, id: string): Promise<PrintedDocument> {
  const detail = await getEquipmentDetail(register, id);
  const { equipment, area, site, due, suitability } = detail;
  const { current, earlier } = await getDeferrals(register, id);
  const { faults, missed, today } = await register.read(async ({ db, today: day }) => ({
    faults: await loadFaults(db, 'equipmentId', [id]),
    missed: await findRecords(db, 'missedVisit', 'equipmentId', [id]),
    today: day,
  }));
  const added = {
    id,
    at: equipment.createdAt,
    by: authorAndSender(equipment.createdBy, equipment.sentBy),
    changes: [],
  };
  const files = (await listAttachments(register, { entity: 'equipment', id })).map(({ name }) => name);
  const suits = describeSuitability(suitability, equipment, area);
  const suitsTone = ({ suitable: 'neutral', unsuitable: 'fail', unknown: 'warning' } as const)[suitability.status];
  return {
    kindName: t('documents.kind.dossier'),
    title: equipment.tagNo,
    subtitle: equipment.description,
    stamp: stampOf(detail),
    site,
    fileName: `dossier-${equipment.tagNo}-${today}`,
    sections: [
      section(
        undefined,
        due &&
          notice(
            due.status === 'overdue' ? 'fail' : 'primary',
            t('documents.dossier.next', { grade: t(`terms.grade.${due.nextGrade}`), day: formatDay(due.nextDueAt) }),
            due.explanation,
          ),
        current &&
          notice('warning', t('documents.deferred', { day: formatDay(current.until), reason: current.reason })),
        notice(suitsTone, suits.title, suits.message),
      ),
      section(t('faults.field.equipment'), serviceFacts(detail)),
      section(
        t('equipment.section.nameplate'),
        facts(...fieldFacts(detail, ['protection', 'maker'], t('common.notRecorded')), [
          t('documents.label.attachments'),
          lines(...files),
        ]),
      ),
      section(t('equipment.section.custom'), facts(...fieldFacts(detail, ['custom']))),
      section(
        t('equipment.history.title'),
        table(HISTORY_COLUMNS, historyOf(detail, missed), { empty: t('equipment.history.none') }),
      ),
      section(t('documents.dossier.faults'), table(FAULT_COLUMNS, faults, { empty: t('documents.dossier.noFaults') })),
      section(t('documents.dossier.deferrals'), table(DEFERRAL_COLUMNS, present([current, ...earlier]))),
      section(t('equipment.edits.title'), table(EDIT_COLUMNS, [...(await listEdits(register, id)), added])),
      section(t('documents.photos'), {
        kind: 'photos',
        photos: [
          ...captioned([equipment.photo], t('fields.label.photo')),
          ...detail.openFaults.flatMap(({ photos, title }) => captioned(photos, title)),
        ],
      }),
    ],
  };
}
