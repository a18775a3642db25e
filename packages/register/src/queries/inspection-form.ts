import type { Day, Grade, Inspected, Inspection, Remark } from '@hei/shared';
import { withCertificateConditions } from '../audit/certificates';
import { currentOwner } from '../commands/person';
import { readSiteChecks } from '../commands/site-checks';
import type { Database } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { AUTHOR_SETTING, readSetting } from '../database/settings';
import { findPackGrade } from '../planning/pack-progress';
import type { Register } from '../register';
import { readEquipmentDetail, type EquipmentDetail } from './equipment-detail';

export type PreviousReading = NonNullable<Remark['reading']> & { on: Day };

export interface InspectionFormData {
  detail: EquipmentDetail;
  inspected: Inspected;
  /** Empty until a name is given. */
  author: string;
  /** The account that the form is for. */
  owner: string;
  installationId: string | undefined;
  /** A work pack that has begun, and asks for a grade of its own. */
  pack: { name: string; grade: Grade } | undefined;
  /** By check id, the latest of this unit. */
  readings: Record<string, PreviousReading>;
  /** This unit's latest inspection on which something was written. */
  lastRemarked: Inspection | undefined;
}

export async function readInspected(
  db: Database,
  { equipment, area, suitability }: Pick<EquipmentDetail, 'equipment' | 'area' | 'suitability'>,
): Promise<Inspected> {
  const isUnsuitable = suitability.status === 'unsuitable';
  const found = await readTogether(db, (together) => ({
    equipment: withCertificateConditions(together, equipment),
    siteChecks: readSiteChecks(together),
  }));
  return { ...found, siteId: area?.siteId, isUnsuitable };
}

function latestReadings(newestFirst: readonly Inspection[]): Record<string, PreviousReading> {
  const readings: Record<string, PreviousReading> = {};
  for (const { remarks, performedOn } of newestFirst) {
    for (const { checkId, reading } of remarks) if (reading) readings[checkId] ??= { ...reading, on: performedOn };
  }
  return readings;
}

/** The form saves its draft whole, so it must start from the latest, which may still wait behind an import or a sync. */
export function getInspectionForm(register: Register, equipmentId: string): Promise<InspectionFormData> {
  return register.readSaved(async ({ db, today }) => {
    const detail = await readEquipmentDetail({ db, today }, equipmentId);
    const { installations, inspections } = detail;
    const unitBegins = [...installations].reverse().findLastIndex(({ kind }) => kind === 'replacement') + 1;
    const ofUnit = inspections.filter(({ voided, installation }) => !voided && installation >= unitBegins);
    return {
      detail,
      inspected: await readInspected(db, detail),
      author: (await readSetting<string>(db, AUTHOR_SETTING)) ?? '',
      owner: await currentOwner(db),
      installationId: installations[0]?.id,
      pack: await findPackGrade({ db, today }, equipmentId),
      readings: latestReadings(ofUnit),
      lastRemarked: ofUnit.find(({ notes, remarks }) => notes || remarks.some(({ note }) => note)),
    };
  });
}
