import { resolve } from 'node:path';
import { secureUrlSchema } from '@hei/shared';
import envPaths from 'env-paths';
import { z } from 'zod';
import { PRODUCT_NAME } from './about';

const id = z.guid('must be an id such as 00000000-0000-0000-0000-000000000000').toLowerCase();

function whole(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function list(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const configSchema = z.object({
  PORT: whole(0, 65535).default(8080).describe('Port to listen on; 0 takes a free one (8080)'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
  DATA_DIR: z
    .string()
    .default(() => envPaths(PRODUCT_NAME, { suffix: '' }).data)
    .overwrite((path) => resolve(path))
    .describe("Folder of the embedded database (the user's data folder)"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('PostgreSQL connection string, used instead of the embedded database'),
  MICROSOFT_TENANT_ID: id.optional().describe('Directory (tenant) id of the Entra app registration'),
  MICROSOFT_CLIENT_ID: id.optional().describe('Application (client) id of the Entra app registration'),
  MICROSOFT_AUTHORITY: secureUrlSchema
    .default('https://login.microsoftonline.com')
    .describe('Sign-in service (https://login.microsoftonline.com)'),
  ADMIN_ACCOUNT_IDS: list(id).describe('Account ids of Admins, besides those with the app role'),
  ENGINEER_ACCOUNT_IDS: list(id).describe('The same for Engineers'),
  INSPECTOR_ACCOUNT_IDS: list(id).describe('The same for Inspectors'),
  VIEWER_ACCOUNT_IDS: list(id).describe('The same for Viewers'),
  MEMBER_ACCOUNT_IDS: list(id).describe('More Engineers, under the older name of that role'),
  TRUSTED_PROXIES: list(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges'),
  ).describe('Addresses or ranges of the proxies whose X-Forwarded-For is believed (none)'),
  ALLOWED_ORIGINS: list(secureUrlSchema).describe('Other web origins that may call the API (any)'),
  REQUESTS_PER_MINUTE: whole(1, 1e9)
    .default(12_000)
    .describe('Limit for each signed-in device, and for each address before sign-in (12000)'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info').describe('debug to silent (info)'),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
}

export function describeSettings(): string {
  const settings = Object.entries(configSchema.shape);
  return settings.map(([name, { description }]) => `  ${name.padEnd(23)}${description}`).join('\n');
}
