import { can, t, whyNot, type Person, type ProvisionReply, type ProvisionStep } from '@hei/shared';
import { inspectConnection, type Database, type Db } from '../db/database';
import { isProvisioned, migrate } from '../db/migrate';
import { isDatabaseDown } from '../db/postgres-pool';
import { ServiceError } from './errors';

const failure = (step: ProvisionStep, message: string): ServiceError =>
  new ServiceError(503, 'provision-failed', message, { step });

async function createSchema(database: Database): Promise<string> {
  try {
    const db = await database.connect();
    // A database that is set up is only read here, so that the next step can report one that has become read-only.
    const changed = !(await isProvisioned(db)) && (await migrate(db, { provision: true }));
    return t(changed ? 'access.provision.schemaCreated' : 'access.provision.schemaKept');
  } catch (caught) {
    const error = caught as Error;
    const message = isDatabaseDown(error)
      ? t('access.databaseDown')
      : t('access.provision.schemaFailed', { reason: error.message });
    throw failure('schema', message);
  }
}

async function reportConnection(database: Database): Promise<string> {
  const { version, readOnly } = await inspectConnection(await database.connect()).catch(() => {
    throw failure('connection', t('access.databaseDown'));
  });
  if (readOnly) throw failure('connection', t('access.readOnly'));
  return t(`access.provision.${database.engine}`, { version });
}

/** Safe to repeat, and to run from several devices at once. */
export async function provision(database: Database, { name, role }: Person): Promise<ProvisionReply> {
  if (!can(role, 'set-up-backend'))
    throw new ServiceError(403, 'admin-only', whyNot(role, 'set-up-backend'), { step: 'sign-in' });
  return {
    steps: [
      { step: 'sign-in', message: t('access.provision.signedIn', { name }) },
      { step: 'schema', message: await createSchema(database) },
      { step: 'connection', message: await reportConnection(database) },
    ],
  };
}

/** Provisioning is never undone, so it is looked up only until it has been seen. */
const provisioned = new WeakSet<Db>();

export async function requireProvisioned(database: Database): Promise<void> {
  const db = await database.connect();
  if (provisioned.has(db)) return;
  if (!(await isProvisioned(db))) throw new ServiceError(409, 'not-provisioned', t('access.notProvisioned'));
  provisioned.add(db);
}
