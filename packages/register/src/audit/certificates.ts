import {
  byId,
  certificateIdOf,
  certificateInputSchema,
  certificateNumbers,
  compareNames,
  parseOrRefuse,
  refuse,
  searchKey,
  t,
  type Certificate,
  type CertificateInput,
  type Equipment,
} from '@hei/shared';
import { patched } from '../commands/patch';
import type { Database } from '../database/database.types';
import type { Register } from '../register';
import { commit } from '../store/commit';
import { created, deleted, edited } from '../store/edits';
import { findRecord, findRecords, liveRecords, requireLive } from '../store/read-records';

function idOfTyped(typed: string): string {
  const [number, another] = certificateNumbers(typed);
  if (!number || another) refuse('one-number', t('certificates.oneNumber'), 'number');
  return certificateIdOf(number);
}

/** With the number of a deleted certificate, it brings that one back, with its attachments. */
export function addCertificate(register: Register, input: CertificateInput): Promise<string> {
  return register.write(async (tx) => {
    const fields = parseOrRefuse(certificateInputSchema, input);
    const id = idOfTyped(fields.number);
    const former = await findRecord(tx.db, 'certificate', id);
    if (former && !former.deleted) refuse('number-taken', t('certificates.taken', { number: former.number }), 'number');
    await commit(tx, [
      [former ? edited('certificate', former, { ...fields, deleted: false }) : created('certificate', id, fields)],
    ]);
    return id;
  });
}

export function updateCertificate(register: Register, id: string, patch: Partial<CertificateInput>): Promise<void> {
  return register.write(async (tx) => {
    const stored = await requireLive(tx.db, 'certificate', id);
    const { changed } = patched(certificateInputSchema, stored, patch);
    if (changed.number && idOfTyped(changed.number) !== id)
      refuse('number-fixed', t('certificates.numberFixed'), 'number');
    await commit(tx, [[edited('certificate', stored, changed)]]);
  });
}

export function deleteCertificate(register: Register, id: string): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [[deleted('certificate', await requireLive(tx.db, 'certificate', id))]]),
  );
}

export function getCertificate(register: Register, id: string): Promise<Certificate> {
  return register.read(({ db }) => requireLive(db, 'certificate', id));
}

export async function listCertificates(register: Register, search = ''): Promise<Certificate[]> {
  const key = searchKey(search);
  return (await register.read(({ db }) => liveRecords(db, 'certificate')))
    .filter(({ number, issuer, product }) =>
      [number, issuer, product].some((text = '') => searchKey(text).includes(key)),
    )
    .sort((a, b) => compareNames(a.number, b.number));
}

interface NamedCertificate {
  number: string;
  certificate: Certificate | undefined;
}

async function certificatesNamedIn(db: Database, certNo: string | undefined): Promise<NamedCertificate[]> {
  const numbers = new Map(certificateNumbers(certNo).map((number) => [certificateIdOf(number), number]));
  const found = byId((await findRecords(db, 'certificate', 'id', numbers.keys())).filter((one) => !one.deleted));
  return [...numbers].map(([id, number]) => ({ number, certificate: found.get(id) }));
}

/** Each number in an item's certificate field, with its record if it has one. */
export function getItemCertificates(register: Register, certNo: string): Promise<NamedCertificate[]> {
  return register.read(({ db }) => certificatesNamedIn(db, certNo));
}

/** The item with its certificates' special conditions added to its own, for the form. Never store the result. */
export async function withCertificateConditions(db: Database, item: Equipment): Promise<Equipment> {
  const shared = (await certificatesNamedIn(db, item.certNo)).flatMap(({ certificate }) =>
    certificate?.specialConditions
      ? t('certificates.conditionsOf', { number: certificate.number, conditions: certificate.specialConditions })
      : [],
  );
  if (shared.length === 0) return item;
  return { ...item, specialConditions: [...shared, item.specialConditions].filter(Boolean).join('\n') };
}
