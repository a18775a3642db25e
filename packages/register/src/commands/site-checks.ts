import {
  compareText,
  parseOrRefuse,
  refuse,
  SITE_CHECK_PREFIX,
  siteCheckInputSchema,
  t,
  type SiteCheck,
  type SiteCheckInput,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs } from '../database/sql';
import type { Register } from '../register';
import { commit } from '../store/commit';
import { created, deleted, edited } from '../store/edits';
import { liveRecords, requireLive } from '../store/read-records';
import { patched } from './patch';

/** With the built-in checks, this stays well inside the 500 answers that an inspection holds. */
const MAX_SITE_CHECKS = 200;

/** Oldest first, deleted ones included. */
export async function readSiteChecks(db: Database): Promise<SiteCheck[]> {
  const checks = await selectDocs<SiteCheck>(db, 'SELECT doc FROM siteCheck');
  return checks.sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));
}

export function listSiteChecks(register: Register): Promise<SiteCheck[]> {
  return register.read(async ({ db }) => (await readSiteChecks(db)).filter((check) => !check.deleted));
}

export function createSiteCheck(register: Register, input: SiteCheckInput): Promise<string> {
  return register.write(async (tx) => {
    const fields = parseOrRefuse(siteCheckInputSchema, input);
    if (fields.siteId) await requireLive(tx.db, 'site', fields.siteId, 'siteId');
    if ((await liveRecords(tx.db, 'siteCheck')).length >= MAX_SITE_CHECKS)
      refuse('too-many', t('inspection.siteChecks.tooMany', { max: MAX_SITE_CHECKS }));
    const id = SITE_CHECK_PREFIX + tx.newId();
    await commit(tx, [[created('siteCheck', id, fields)]]);
    return id;
  });
}

/** Past inspections keep the wording that they were asked in. */
export function updateSiteCheck(register: Register, id: string, patch: Partial<SiteCheckInput>): Promise<void> {
  return register.write(async (tx) => {
    const check = await requireLive(tx.db, 'siteCheck', id);
    await commit(tx, [[edited('siteCheck', check, patched(siteCheckInputSchema, check, patch).changed)]]);
  });
}

export function deleteSiteCheck(register: Register, id: string): Promise<void> {
  return register.write(async (tx) => {
    await commit(tx, [[deleted('siteCheck', await requireLive(tx.db, 'siteCheck', id))]]);
  });
}
