import { addDays, addMonths } from '@hei/shared';
import { addCertificate } from '../audit/certificates';
import { addQualification } from '../audit/competence';
import { reviewInspections } from '../audit/reviews';
import { selectIds } from '../database/sql';
import type { Reader, Register } from '../register';
import { GAS_MOTOR, PURGED_CABINET } from './nameplates';

// In each of these, `register` writes inside the transaction that `reader` reads.

const SPECIAL_CONDITIONS = [
  [GAS_MOTOR, 'The flameproof joints are not to be repaired. Use only fasteners of property class 8.8 or higher.'],
  [PURGED_CABINET, 'Purge for 12 minutes before power is applied. Loss of pressure must cut the power.'],
] as const;

export async function fileSamplePapers(register: Register, { today }: Reader, inspector: string): Promise<void> {
  await addQualification(register, {
    person: inspector,
    qualification: 'Sample Ex inspection course',
    number: 'SMP-10482',
    scope: 'Gas and dust atmospheres, all protection concepts.',
    highestGrade: 'detailed',
    validFrom: addMonths(today, -12),
    expiresOn: addDays(addMonths(today, 48), -1),
  });
  for (const [{ certNo = '', manufacturer, model }, specialConditions] of SPECIAL_CONDITIONS) {
    const product = [manufacturer, model].join(' ');
    await addCertificate(register, { number: certNo, issuer: 'Sample Certification', product, specialConditions });
  }
}

export async function signOffSoFar(register: Register, { db }: Reader): Promise<void> {
  await reviewInspections(register, await selectIds(db, 'SELECT id FROM inspection'), 'signed-off');
}
