import { randomUUID } from 'node:crypto';
import {
  formChecks,
  mustFail,
  type Day,
  type EquipmentInput,
  type Grade,
  type InspectionInput,
  type Severity,
} from '@hei/shared';
import { setAuthor } from '../commands/author';
import { submitInspection } from '../commands/inspections';
import { getInspectionForm } from '../queries/inspection-form';
import { openRegister, type Register, type RegisterOptions } from '../register';
import { openNodeDatabase } from './node-database';

export interface TestRegister extends Register {
  /** Moves the clock to local noon, where it stands still. */
  setToday(day: Day): void;
}

const FIRST_DAY = '2027-01-06';
const noonOf = (day: Day): number => new Date(`${day}T12:00:00`).getTime();

/** Runs on from noon of the test register's first day, whatever the real date is. */
export const runningClock = (): number => noonOf(FIRST_DAY) + Math.floor(performance.now());

export async function openTestRegister(options: Partial<RegisterOptions> = {}): Promise<TestRegister> {
  let time = 0;
  const setToday = (day: Day): void => {
    time = noonOf(day);
  };
  setToday(FIRST_DAY);
  const register = await openRegister({
    clock: () => time,
    newId: randomUUID,
    keepsChangeLog: false,
    ...options,
    database: options.database ?? openNodeDatabase(),
  });
  await setAuthor(register, 'Inspector');
  return { ...register, setToday };
}

export function equipmentInput(areaId: string, tagNo: string, fields: Partial<EquipmentInput> = {}): EquipmentInput {
  return {
    areaId,
    tagNo,
    description: '',
    protection: ['d'],
    epl: 'Gb',
    likelihood: 3,
    consequence: 4,
    status: 'active',
    ...fields,
  };
}

/**
 * Passes every check that can be passed: an unsuitable item fails `suits-zone`. `fail` adds an Other defect of that
 * severity. Gives the inspection's id.
 */
export async function inspect(register: Register, equipmentId: string, grade: Grade, fail?: Severity): Promise<string> {
  const form = await passingForm(register, equipmentId, grade);
  await submitInspection(register, {
    ...form,
    otherDefects: fail && [{ description: 'Bracket cracked', severity: fail }],
  });
  return form.id;
}

export async function passingForm(register: Register, equipmentId: string, grade: Grade): Promise<InspectionInput> {
  const { asked, isUnsuitable } = formChecks((await getInspectionForm(register, equipmentId)).inspected, grade);
  const answers = asked.map((check) => [check.id, { answer: mustFail(check, isUnsuitable) ? 'fail' : 'pass' }]);
  return { id: register.newId(), equipmentId, grade, answers: Object.fromEntries(answers), fromScan: false };
}
