import type { Person } from '@hei/shared';
import type { Config } from '../config';

type Role = Person['role'];

/** Every personal Microsoft account is in this tenant, so only a listed account id lets one in. */
const PERSONAL_ACCOUNTS_TENANT = '9188040d-6c67-4c5b-b112-36a304b66dad';

export const personIdOf = (tenantId: string, accountId: string): string => `${tenantId}:${accountId}`;

export function strongestAppRole(roles: string[]): Role | null {
  return (['Admin', 'Member'] as const).find((role) => roles.includes(role)) ?? null;
}

/** Worked out on every request, so a change of the settings applies to people who are already signed in. */
export function roleOf(config: Config, personId: string, appRole: Role | null): Role | undefined {
  const [tenantId, accountId = ''] = personId.split(':');
  if (tenantId !== config.MICROSOFT_TENANT_ID) return undefined;
  const granted = tenantId === PERSONAL_ACCOUNTS_TENANT ? null : appRole;
  if (granted === 'Admin' || config.ADMIN_ACCOUNT_IDS.includes(accountId)) return 'Admin';
  if (granted === 'Member' || config.MEMBER_ACCOUNT_IDS.includes(accountId)) return 'Member';
  return undefined;
}
