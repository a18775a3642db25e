import { strictestFixDays, withLosingValues, type FixDays, type Site } from '@hei/shared';
import type { Database } from '../database/database.types';
import { openConflictsOver } from '../schedule/disputes';

/** The periods that apply, by site id. Where one is in dispute, that is the shorter. */
export async function loadFixDays(db: Database, sites: readonly Site[]): Promise<Map<string | undefined, FixDays>> {
  const conflicts = await openConflictsOver(db, 'site', sites);
  return new Map(
    sites.map((site) => {
      const rivals = (conflicts.get(site.id) ?? []).map((conflict) => withLosingValues(site, conflict));
      return [site.id, strictestFixDays(site, rivals)];
    }),
  );
}
