import {
  compareNames,
  compareText,
  competenceOn,
  groupBy,
  parseOrRefuse,
  qualificationInputSchema,
  qualificationsOf,
  searchKey,
  t,
  type Competence,
  type Day,
  type Grade,
  type Qualification,
  type QualificationInput,
} from '@hei/shared';
import { patched } from '../commands/patch';
import { listedIn, selectDocs } from '../database/sql';
import { readInBatches } from '../export/read-in-batches';
import type { OnProgress } from '../import/import.types';
import type { Reader, Register } from '../register';
import { madeAtSite } from '../reports/place-of-inspection';
import { commit } from '../store/commit';
import { created, deleted, edited } from '../store/edits';
import { liveRecords, requireLive } from '../store/read-records';
import type { AuditScope } from './decisions';
import { inspectorNames } from './review-cache';

export function addQualification(register: Register, input: QualificationInput): Promise<string> {
  return register.write(async (tx) => {
    const id = tx.newId();
    await commit(tx, [[created('qualification', id, parseOrRefuse(qualificationInputSchema, input))]]);
    return id;
  });
}

export function updateQualification(register: Register, id: string, patch: Partial<QualificationInput>): Promise<void> {
  return register.write(async (tx) => {
    const stored = await requireLive(tx.db, 'qualification', id);
    await commit(tx, [[edited('qualification', stored, patched(qualificationInputSchema, stored, patch).changed)]]);
  });
}

export function deleteQualification(register: Register, id: string): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [[deleted('qualification', await requireLive(tx.db, 'qualification', id))]]),
  );
}

export function getQualification(register: Register, id: string): Promise<Qualification> {
  return register.read(({ db }) => requireLive(db, 'qualification', id));
}

export function getCompetence(register: Register, name: string, day: Day, grade: Grade): Promise<Competence> {
  return register.read(async ({ db }) =>
    competenceOn(qualificationsOf(await liveRecords(db, 'qualification'), name), day, grade),
  );
}

export interface Inspector {
  name: string;
  /** The last to expire comes first. */
  qualifications: Qualification[];
}

/** Gives the same object for every spelling of one person's name. */
function inspectorFinder(all: readonly Qualification[]): (name: string) => Inspector {
  const bySpelling = new Map<string, Inspector>();
  const byPerson = new Map<string, Inspector>();
  return (spelling) => {
    const known = bySpelling.get(spelling);
    if (known) return known;
    const qualifications = qualificationsOf(all, spelling).sort((a, b) => compareText(b.expiresOn, a.expiresOn));
    const name = qualifications[0]?.person ?? (spelling || t('competence.unnamed'));
    const inspector = byPerson.get(searchKey(name)) ?? { name, qualifications };
    byPerson.set(searchKey(name), inspector);
    bySpelling.set(spelling, inspector);
    return inspector;
  };
}

const byName = (a: Inspector, b: Inspector): number => compareNames(a.name, b.name);

/** Everyone who has a qualification, or has submitted an inspection. */
export function listInspectors(register: Register): Promise<Inspector[]> {
  return register.read(async ({ db }) => {
    const all = await liveRecords(db, 'qualification');
    const names = [...all.map(({ person }) => person), ...(await inspectorNames(db))];
    return [...new Set(names.map(inspectorFinder(all)))].sort(byName);
  });
}

interface InspectionMade {
  inspectionId: string;
  performedOn: Day;
  grade: Grade;
  inspector: string;
  tagNo: string;
}

export interface CompetenceAudit {
  /** Those who inspected in the period, with how many inspections each made, and how many of those are lapses. */
  inspectors: (Inspector & { inspections: number; lapses: number })[];
  /** The inspections that no qualification covered, oldest first. */
  lapses: (InspectionMade & Competence)[];
}

/** Picks its few fields in SQL, since a year of inspections with their answers is slow to parse. */
async function loadInspectionsMade({ db }: Reader, ids: string[], siteId?: string): Promise<InspectionMade[]> {
  const sql = `SELECT json_object('inspectionId', inspection.id, 'performedOn', performedOn, 'grade', doc->>'grade',
      'inspector', doc->>'inspector',
      'tagNo', ifnull((SELECT item.doc->>'tagNo' FROM equipment AS item WHERE item.id = equipmentId), '')) AS doc
    FROM ${listedIn('inspection', 'id')} WHERE doc->>'voided' IS NULL`;
  return selectDocs(db, sql, [JSON.stringify(await madeAtSite(db, ids, siteId))]);
}

/** Judges each inspection of the period that is not void, by the qualifications on record now. */
export async function auditCompetence(
  register: Register,
  { from, to, siteId }: AuditScope,
  onProgress?: OnProgress,
): Promise<CompetenceAudit> {
  const findInspector = inspectorFinder(await register.read(({ db }) => liveRecords(db, 'qualification')));
  const period = { from: { sql: 'inspection WHERE performedOn BETWEEN ? AND ?', params: [from, to] }, order: 'rowid' };
  const batches: InspectionMade[][] = [];
  const load = (reader: Reader, ids: string[]): Promise<InspectionMade[]> => loadInspectionsMade(reader, ids, siteId);
  for await (const batch of readInBatches(register, () => period, load, onProgress)) batches.push(batch);

  const judged = [...groupBy(batches.flat(), ({ inspector }) => findInspector(inspector))].map(([person, made]) => ({
    ...person,
    inspections: made.length,
    lapses: made
      .map((one) => ({
        ...one,
        inspector: person.name,
        ...competenceOn(person.qualifications, one.performedOn, one.grade),
      }))
      .filter(({ status }) => status !== 'valid'),
  }));
  return {
    inspectors: judged.map((person) => ({ ...person, lapses: person.lapses.length })).sort(byName),
    lapses: judged.flatMap(({ lapses }) => lapses).sort((a, b) => compareText(a.performedOn, b.performedOn)),
  };
}
