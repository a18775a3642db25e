import { randomBytes } from 'node:crypto';
import { t, type Device, type SignInReply, type SignInSettings } from '@hei/shared';
import type { Config } from '../config';
import { isProvisioned } from '../db/migrate';
import { clearAppRole, recordSignIn } from '../db/people';
import { spendNonce, storeNonce } from '../db/sign-in';
import type { ServerContext } from './context';
import { ServiceError } from './errors';
import { badIdToken, createIdTokenVerifier, type Registration } from './id-token';
import { personIdOf, roleOf, strongestAppRole } from './roles';
import { startSession } from './sessions';

// Long enough for a password reset and a second factor.
const NONCE_LIFE_MS = 30 * 60 * 1000;

interface SignInService {
  begin(): Promise<SignInSettings>;
  complete(idToken: string, device?: Device): Promise<SignInReply>;
}

export function missingSignInSettings(config: Config): string[] {
  return (['MICROSOFT_TENANT_ID', 'MICROSOFT_CLIENT_ID'] as const).filter((name) => !config[name]);
}

export function registrationOf(config: Config): Registration {
  const { MICROSOFT_AUTHORITY: authority, MICROSOFT_TENANT_ID: tenantId, MICROSOFT_CLIENT_ID: clientId } = config;
  if (tenantId && clientId) return { authority, tenantId, clientId };
  const settings = missingSignInSettings(config).join(' and ');
  throw new ServiceError(503, 'sign-in-not-configured', t('access.notConfigured', { settings }));
}

export function createSignInService(context: ServerContext): SignInService {
  const { config, database } = context;
  let verify: ReturnType<typeof createIdTokenVerifier> | undefined;

  return {
    async begin() {
      const registration = registrationOf(config);
      const nonce = randomBytes(24).toString('base64url');
      await storeNonce(await database.connect(), nonce, new Date(Date.now() + NONCE_LIFE_MS));
      return { ...registration, nonce };
    },

    async complete(idToken, device) {
      verify ??= createIdTokenVerifier(registrationOf(config));
      const { account, roles, nonce } = await verify(idToken);
      const db = await database.connect();
      if (!(await spendNonce(db, nonce))) throw badIdToken('unknown, used or expired "nonce" claim');

      const refuse = (code: string, message: string): ServiceError => new ServiceError(403, code, message, { account });
      if (account.tenantId !== config.MICROSOFT_TENANT_ID) throw refuse('wrong-tenant', t('access.wrongTenant'));
      const id = personIdOf(account.tenantId, account.accountId);
      const appRole = strongestAppRole(roles);
      const role = roleOf(config, id, appRole);
      if (!role) {
        // Microsoft has just said that the role is gone, so it goes on the person's other devices too.
        await clearAppRole(db, id);
        throw refuse('no-role', t('access.noRole'));
      }
      if ((await recordSignIn(db, id, account.name, appRole)).revoked) throw refuse('revoked', t('access.revoked'));

      const tokens = await startSession(context, id, device);
      return { ...tokens, person: { id, name: account.name, role }, provisioned: await isProvisioned(db) };
    },
  };
}
