import type { z } from 'zod';
import { areaType } from './area';
import { attachmentType } from './attachment';
import { certificateType } from './certificate';
import { checklistType } from './checklist';
import { conflictType } from './conflict';
import { customFieldType } from './custom-field';
import { cycleType } from './cycle';
import { deferralType } from './deferral';
import { equipmentType } from './equipment';
import { faultType } from './fault';
import { faultEventType } from './fault-event';
import { inspectionType } from './inspection';
import { installationType } from './installation';
import { lotType } from './lot';
import { missedVisitType } from './missed-visit';
import { qualificationType } from './qualification';
import { reviewType } from './review';
import { revisionType } from './revision';
import { siteType } from './site';
import { siteCheckType } from './site-check';
import { workPackType } from './work-pack';
import type { Entity } from './entities';
import type { Envelope } from './envelope';
import type { Affected, RecordType } from './record-type';

const RECORD_TYPES = {
  site: siteType,
  area: areaType,
  equipment: equipmentType,
  lot: lotType,
  cycle: cycleType,
  checklist: checklistType,
  inspection: inspectionType,
  fault: faultType,
  faultEvent: faultEventType,
  revision: revisionType,
  conflict: conflictType,
  customField: customFieldType,
  installation: installationType,
  missedVisit: missedVisitType,
  workPack: workPackType,
  deferral: deferralType,
  siteCheck: siteCheckType,
  qualification: qualificationType,
  review: reviewType,
  certificate: certificateType,
  attachment: attachmentType,
};

// An entity with no description above fails to compile here.
export type RecordOf<E extends Entity> = z.infer<(typeof RECORD_TYPES)[E]['schema']>;
export type TypedRecord = { [E in Entity]: { entity: E; payload: RecordOf<E> } }[Entity];

type Descriptions = { [E in Entity]: RecordType<RecordOf<E>> };
type AnyRecord = Envelope & Record<string, unknown>;

/** The description, for code that treats every type alike. */
export function recordType(entity: Entity): RecordType<AnyRecord> {
  return (RECORD_TYPES satisfies Descriptions)[entity] as unknown as RecordType<AnyRecord>;
}

export function affectedBy(entity: Entity, record: object): Affected[] {
  return recordType(entity).affects(record as AnyRecord, affectedBy);
}

export function photosOf({ entity, payload }: TypedRecord): string[] {
  return recordType(entity).photos(payload);
}
