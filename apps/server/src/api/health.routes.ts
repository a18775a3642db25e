import { z } from 'zod';
import { PRODUCT_VERSION } from '../about';
import type { ServerContext } from '../services/context';
import { createHealthCheck } from '../services/health';
import type { Api } from './api.types';

const healthSchema = z.object({
  status: z.literal('ok'),
  version: z.string(),
  database: z.enum(['ok', 'unused']),
});

export async function healthRoutes(api: Api, { database }: ServerContext): Promise<void> {
  const checkHealth = createHealthCheck(database);
  api.get(
    '/health',
    {
      schema: {
        summary: '200 while the database answers and takes writes, otherwise 503',
        response: { 200: healthSchema },
      },
    },
    async () => {
      await checkHealth();
      return { status: 'ok', version: PRODUCT_VERSION, database: database.exists() ? 'ok' : 'unused' } as const;
    },
  );
}
