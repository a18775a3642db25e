import { t } from '@hei/shared';
import { isDiskFull } from '../db/disk';
import { isDatabaseDown } from '../db/postgres-pool';
import { readOnlyDatabase, ServiceError } from './errors';

const READ_ONLY_SQLSTATE = '25006';

/** The refusal for a failure that passes once the database is well again. */
export function explainDatabaseError(error: NodeJS.ErrnoException): ServiceError | undefined {
  if (error.code === READ_ONLY_SQLSTATE) return readOnlyDatabase();
  if (isDiskFull(error)) return new ServiceError(503, 'disk-full', t('access.diskFull'));
  if (isDatabaseDown(error)) return new ServiceError(503, 'database-down', t('access.databaseDown'));
  return undefined;
}
