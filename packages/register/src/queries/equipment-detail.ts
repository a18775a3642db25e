import {
  asScheduled,
  isScheduled,
  suitabilityOf,
  type PlacedItem,
  compareText,
  computeSchedule,
  dueAsOf,
  explainDue,
  FULL_PERCENT,
  isCoverable,
  isDetailedLocked,
  openPickOf,
  roundsSpeakingFor,
  takesCover,
  wasUnsampledMember,
  type Area,
  type CustomField,
  type Day,
  type Due,
  type Equipment,
  type TrackedFault,
  type Installation,
  type JudgedInspection,
  type Lot,
  type Schedule,
  type Site,
  type Suitability,
} from '@hei/shared';
import { withCertificateConditions } from '../audit/certificates';
import { liveCustomFields } from '../commands/custom-fields';
import { findDraft, type Draft } from '../commands/drafts';
import { readTogether } from '../database/read-together';
import { selectDocs } from '../database/sql';
import { loadOpenFaults } from '../faults/load-faults';
import type { Reader, Register } from '../register';
import { loadItemFacts } from '../schedule/load-facts';
import { requireRecord } from '../store/read-records';

export interface SampleCover {
  lotId: string;
  openedOn: Day;
  /** False once the item has left the lot or changed. */
  holds: boolean;
}

export interface EquipmentDetail {
  /** Can be a tombstone: its inspections and faults still lead here. */
  equipment: Equipment;
  area: Area | undefined;
  site: Site | undefined;
  lot: Lot | undefined;
  /** What the schedule follows from: the same records, but with the stricter values while a conflict is open. */
  scheduledAs: PlacedItem;
  schedule: Schedule;
  suitability: Suitability;
  /** Those of its certificates, and then its own. */
  specialConditions: string | undefined;
  /** Removed and deleted equipment has none. */
  due: (Due & { explanation: string }) | undefined;
  /** An inspection now would be part of its lot's sample. */
  isPick: boolean;
  /** It is not a pick, and a clean sample of its lot would stand in for its next inspection. */
  mayBeCovered: boolean;
  /** A Detailed is recorded here, so the typed date cannot change. */
  isDetailedLocked: boolean;
  /** Newest first, with voided ones and the dates typed on the item. */
  inspections: JudgedInspection[];
  /** Its replacements and reinstallations, newest first. */
  installations: Installation[];
  /** The clean samples that stood in for an inspection, newest first. */
  covers: SampleCover[];
  /** The worst first. */
  openFaults: TrackedFault[];
  draft: Draft | undefined;
  customFields: CustomField[];
}

export function explainedDue(item: PlacedItem, schedule: Schedule, today: Day): EquipmentDetail['due'] {
  if (!isScheduled(item)) return undefined;
  return { ...dueAsOf(schedule, today), explanation: explainDue(schedule, today) };
}

export async function readEquipmentDetail({ db, today }: Reader, id: string): Promise<EquipmentDetail> {
  const equipment = await requireRecord(db, 'equipment', id);
  const facts = await loadItemFacts(db, equipment);
  const { area, site, lot, rounds } = facts;
  const applying = asScheduled(facts);
  const schedule = computeSchedule(facts);
  const speaking = roundsSpeakingFor(facts);
  const isPick = openPickOf(facts) !== undefined;
  const { percents, certified, customFields } = await readTogether(db, (together) => ({
    percents: selectDocs<number>(together, 'SELECT samplePercent AS doc FROM lot_state WHERE id = ?', [
      lot?.id ?? null,
    ]),
    certified: withCertificateConditions(together, equipment),
    customFields: liveCustomFields(together),
  }));
  const isSampled = percents.some((percent) => percent < FULL_PERCENT) && takesCover(facts);
  return {
    equipment,
    area,
    site,
    lot,
    schedule,
    suitability: suitabilityOf(facts),
    specialConditions: certified.specialConditions,
    scheduledAs: { equipment: applying.equipment, area: applying.area, lot: applying.lot },
    due: explainedDue(facts, schedule, today),
    isPick,
    mayBeCovered: isSampled && !isPick && isCoverable(schedule, today),
    isDetailedLocked: isDetailedLocked(facts.inspections),
    inspections: [...facts.inspections].reverse(),
    installations: [...facts.installations].reverse(),
    covers: rounds
      .filter((each) => each.round.status === 'clean' && wasUnsampledMember(each))
      .map(({ round }) => ({ lotId: round.lotId, openedOn: round.openedOn, holds: speaking.includes(round) }))
      .sort((a, b) => compareText(b.openedOn, a.openedOn)),
    openFaults: await loadOpenFaults(db, [id]),
    customFields,
    draft: await findDraft(db, id),
  };
}

export function getEquipmentDetail(register: Register, id: string): Promise<EquipmentDetail> {
  return register.read((reader) => readEquipmentDetail(reader, id));
}
