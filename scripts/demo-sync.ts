import { join } from 'node:path';
import { readConfig } from '../apps/server/src/config';
import { startIdentityProvider } from '../apps/server/src/testing/identity-provider';

// The stand-in lets anyone in, so the demo stays on loopback and never opens a real register.
const provider = await startIdentityProvider();
Object.assign(process.env, provider.env, {
  HOST: '127.0.0.1',
  DATA_DIR: join(readConfig(process.env).DATA_DIR, 'demo'),
  DATABASE_URL: '',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
});

console.log(`Demo of Synchronised mode, with a stand-in for Microsoft. Its data is in ${process.env.DATA_DIR}.
  1. Open the address below, choose Synchronised and Set up backend, and sign in as the Admin.
  2. Open it in a second browser profile, choose Synchronised, and sign in with another role.`);
await import('../apps/server/src/main');
