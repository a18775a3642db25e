import { can, ROLES, whyNot, type Action, type Person, type Role } from '@hei/shared';
import type { Config } from '../config';
import { ServiceError } from './errors';

/** Every personal Microsoft account is in this tenant, so only a listed account id lets one in. */
const PERSONAL_ACCOUNTS_TENANT = '9188040d-6c67-4c5b-b112-36a304b66dad';

export const personIdOf = (tenantId: string, accountId: string): string => `${tenantId}:${accountId}`;

/** `Member`, the first release's app role, is an Engineer. */
export function strongestAppRole(appRoles: string[]): Role | null {
  const given = appRoles.map((role) => (role === 'Member' ? 'Engineer' : role));
  return ROLES.findLast((role) => given.includes(role)) ?? null;
}

/** Worked out on every request, so a change of the settings applies to people who are already signed in. */
export function roleOf(config: Config, personId: string, appRole: Role | null): Role | undefined {
  const [tenantId, accountId = ''] = personId.split(':');
  if (tenantId !== config.MICROSOFT_TENANT_ID) return undefined;
  const granted = tenantId === PERSONAL_ACCOUNTS_TENANT ? null : appRole;
  const listed: Record<Role, string[]> = {
    Viewer: config.VIEWER_ACCOUNT_IDS,
    Inspector: config.INSPECTOR_ACCOUNT_IDS,
    Engineer: [...config.ENGINEER_ACCOUNT_IDS, ...config.MEMBER_ACCOUNT_IDS],
    Admin: config.ADMIN_ACCOUNT_IDS,
  };
  return ROLES.findLast((role) => role === granted || listed[role].includes(accountId));
}

export function requireAction({ role }: Person, action: Action): void {
  if (!can(role, action)) throw new ServiceError(403, 'not-allowed', whyNot(role, action));
}
