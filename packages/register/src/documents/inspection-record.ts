import {
  answerAside,
  authorAndSender,
  dotted,
  formatDay,
  formatInstant,
  isBareDate,
  photosIn,
  t,
  type OtherDefect,
} from '@hei/shared';
import { getCompetence } from '../audit/competence';
import { getReview } from '../audit/reviews';
import { getEquipmentDetail, type EquipmentDetail } from '../queries/equipment-detail';
import { getInspectionDetail, type AnsweredCheck, type InspectionDetail } from '../queries/inspections';
import type { Register } from '../register';
import { placesOf } from '../reports/place-of-inspection';
import { findRecord } from '../store/read-records';
import { captioned, column, facts, lines, notice, present, section, table, type TableColumn } from './blocks';
import { FAULT_COLUMNS, identityFacts, qualificationText, SEVERITY_TONES } from './common-parts';
import type { Block, CaptionedPhoto, PrintedDocument } from './document.types';

const ANSWER_TONES = { pass: 'pass', fail: 'fail', na: undefined } as const;

const CHECK_COLUMNS: TableColumn<AnsweredCheck & { number: number }>[] = [
  column(t('documents.label.number'), 5, ({ number }) => number),
  column(t('documents.label.check'), 47, ({ text }) => text),
  column(
    t('documents.label.answer'),
    9,
    ({ answer }) => t(answer ? `terms.answer.${answer}` : 'inspection.record.notAsked'),
    {
      toneOf: ({ answer }) => answer && ANSWER_TONES[answer],
    },
  ),
  column(t('documents.label.reading'), 11, ({ reading }) => reading && t('fields.withUnit', reading)),
  column(t('documents.label.remarks'), 28, (check) => lines(check.note, answerAside(check))),
];

const DEFECT_COLUMNS: TableColumn<OtherDefect>[] = [
  column(t('faults.field.note'), 88, ({ description }) => description),
  column(t('faults.field.severity'), 12, ({ severity }) => t(`terms.severity.${severity}`), {
    toneOf: ({ severity }) => SEVERITY_TONES[severity],
  }),
];

function warnings({ inspection, counts }: InspectionDetail): Block[] {
  const { voided, dueGrade, applies, editSentBy } = inspection;
  if (voided) {
    const why = { reason: voided.reason, by: authorAndSender(voided.by, editSentBy), at: formatInstant(voided.at) };
    return [notice('warning', t('inspection.void.title'), t('inspection.void.by', why))];
  }
  const due = t(`terms.grade.${dueGrade}`);
  return present([
    !counts && notice('warning', t('inspection.record.notCounted'), t('inspection.record.lower', { due })),
    applies === false && notice('neutral', t('inspection.record.earlierUnit')),
  ]);
}

function visitFacts({ inspection, sample }: InspectionDetail): Block {
  const { past, performedOn, performedAt, fromScan } = inspection;
  return facts(
    [t('inspection.record.performed'), past ? formatDay(performedOn) : formatInstant(performedAt)],
    [t('inspection.inspector'), authorAndSender(inspection.inspector, inspection.sentBy) || t('common.notRecorded')],
    [t('reports.column.grade'), t(`terms.grade.${inspection.grade}`)],
    [t('reports.column.gradeDue'), t(`terms.grade.${inspection.dueGrade}`)],
    [t('inspection.record.entered'), past && dotted(inspection.createdBy, formatInstant(inspection.createdAt))],
    [t('inspection.record.found'), !past && t(fromScan ? 'inspection.record.byScan' : 'inspection.record.byHand')],
    [t('inspection.record.sampleOf'), sample?.lotName],
    [t('inspection.notes'), inspection.notes],
  );
}

async function assuranceFacts(register: Register, { inspection }: InspectionDetail): Promise<Block> {
  const { id, inspector, performedOn, grade } = inspection;
  const { status, qualification } = await getCompetence(register, inspector, performedOn, grade);
  const review = await getReview(register, id);
  const steps = (review?.steps ?? []).map(({ outcome, createdBy, sentBy, createdAt, comment }) =>
    dotted(t(`review.outcome.${outcome}`), authorAndSender(createdBy, sentBy), formatInstant(createdAt), comment),
  );
  return facts(
    [
      t('documents.label.competence'),
      lines(t(`competence.status.${status}`), qualification && qualificationText(qualification)),
    ],
    [t('documents.label.review'), review && lines(t(`review.status.${review.status}`), ...steps)],
  );
}

function answerCounts({ inspection: { answers } }: InspectionDetail): Block {
  const figures = (['pass', 'fail', 'na'] as const).map((kind) => ({
    label: t(`documents.inspection.count.${kind}`),
    value: answers.filter((answer) => answer === kind).length,
    tone: ANSWER_TONES[kind],
  }));
  return {
    kind: 'figures',
    figures: [{ label: t('documents.inspection.count.asked'), value: answers.length }, ...figures],
  };
}

function photosOf({ inspection: { photos, otherDefects = [] }, answers }: InspectionDetail): CaptionedPhoto[] {
  return [
    ...answers.flatMap((check, index) =>
      captioned(
        photosIn(check),
        t('documents.inspection.checkNumber', { number: index + 1, text: check.note || check.text }),
      ),
    ),
    ...otherDefects.flatMap((defect) => captioned(defect.photos, defect.description)),
    ...captioned(photos, t('inspection.record.photos')),
  ];
}

/** A unit that has since been replaced left its nameplate with the replacement. */
function inspectedUnit({ equipment, installations }: EquipmentDetail, { inspection }: InspectionDetail): object {
  const later = [...installations].reverse().slice(inspection.installation ?? installations.length);
  const replacement = later.find(({ kind }) => kind === 'replacement');
  return replacement ? { ...replacement.oldNameplate } : equipment;
}

function stampOf(
  { inspection, counts }: InspectionDetail,
  item: EquipmentDetail | undefined,
): PrintedDocument['stamp'] {
  const { id, voided, result } = inspection;
  if (voided) return { text: t('equipment.history.voided'), tone: 'neutral' };
  if (isBareDate(id, item?.inspections ?? [])) return { text: t('documents.inspection.dateOnly'), tone: 'neutral' };
  return { text: t(`terms.answer.${result}`), tone: result === 'pass' && !counts ? 'warning' : result };
}

export async function describeInspection(register: Register, id: string): Promise<PrintedDocument> {
  const detail = await getInspectionDetail(register, id);
  const { inspection, equipment, answers, faults } = detail;
  const item = equipment && (await getEquipmentDetail(register, equipment.id));
  const { place, site } = await register.read(async ({ db }) => {
    const found = (await placesOf(db, [inspection])).get(id);
    return { place: found, site: await findRecord(db, 'site', found?.siteId) };
  });
  const tagNo = equipment?.tagNo ?? t('common.notRecorded');
  const zone = place?.area && t('terms.zone', { zone: place.area.zone });
  const numbered = answers.map((check, index) => ({ ...check, number: index + 1 }));
  return {
    kindName: t('documents.kind.inspection'),
    title: tagNo,
    subtitle: equipment?.description,
    stamp: stampOf(detail, item),
    site: site && { name: place?.siteName ?? site.name, logo: site.logo },
    fileName: `inspection-${tagNo}-${inspection.performedOn}`,
    sections: [
      section(undefined, ...warnings(detail)),
      section(t('documents.inspection.title'), visitFacts(detail), await assuranceFacts(register, detail)),
      section(t('faults.field.equipment'), identityFacts(item && inspectedUnit(item, detail), place?.area?.name, zone)),
      section(
        t('documents.inspection.checks'),
        inspection.answers.length > 0 && answerCounts(detail),
        table(CHECK_COLUMNS, numbered, { empty: t('documents.inspection.noChecks') }),
      ),
      section(t('documents.inspection.otherDefects'), table(DEFECT_COLUMNS, inspection.otherDefects ?? [])),
      ...(['raised', 'confirmed', 'closed'] as const).map((kind) =>
        section(t(`inspection.record.faults.${kind}`), table(FAULT_COLUMNS, faults[kind])),
      ),
      section(t('documents.photos'), { kind: 'photos', photos: photosOf(detail) }),
    ],
  };
}
