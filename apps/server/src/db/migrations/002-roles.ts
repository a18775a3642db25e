import type { Role } from '@hei/shared';
import type { AccessTables } from './001-access';

export interface RoleTables {
  /** `app_role` is what Microsoft said at the person's latest sign-in, and holds on all their devices. */
  people: AccessTables['people'] & { app_role: Role | null };
  sessions: Omit<AccessTables['sessions'], 'app_role'> & {
    signed_in_at: Date;
    synced_at: Date | null;
    device_id: string | null;
    device_name: string | null;
  };
}

export const roles = {
  name: '002-roles',
  statements: [
    'ALTER TABLE people ADD app_role text',
    `UPDATE people SET app_role = (
      SELECT replace(app_role, 'Member', 'Engineer') FROM sessions WHERE person_id = people.id
      ORDER BY expires_at DESC LIMIT 1
    )`,
    `ALTER TABLE sessions DROP app_role,
      ADD signed_in_at timestamptz, ADD synced_at timestamptz, ADD device_id text, ADD device_name text`,
    // A sign-in used to last 30 days. It gets at most 7 more, so the upgrade itself signs nobody out.
    `UPDATE sessions
      SET signed_in_at = expires_at - interval '720 hours', expires_at = least(expires_at, now() + interval '168 hours')`,
    'ALTER TABLE sessions ALTER signed_in_at SET NOT NULL',
    'DROP INDEX sessions_by_expiry',
    'CREATE INDEX sessions_by_age ON sessions (signed_in_at)',
  ],
};
