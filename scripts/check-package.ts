import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSyncApi, provisionBackend } from '@hei/shared';
import { globSync } from 'tinyglobby';
import { signIn, spawnServer, startIdentityProvider } from '../apps/server/src/testing';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './root';

const WEB = join(ROOT, 'dist/web');
const output = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { cwd: ROOT, encoding: 'utf8' }).trim();

/** Gives the path of the command. */
function packAndInstall(folder: string): string {
  const tarball = `${manifest.name}-${manifest.version}.tgz`;
  output('npm', 'pack', '--loglevel=warn', '--pack-destination', folder);
  output('npm', 'install', '--global', '--offline', '--loglevel=error', '--prefix', folder, join(folder, tarball));
  return join(folder, 'bin', manifest.name);
}

async function checkServes(url: string): Promise<void> {
  for (const file of globSync('**', { cwd: WEB })) {
    const served = Buffer.from(await (await fetch(`${url}/${file}`)).arrayBuffer());
    assert.ok(served.equals(readFileSync(join(WEB, file))), `The package does not serve ${file}`);
  }
  assert.equal((await fetch(`${url}/openapi.json`)).status, 200);
  const client = await signIn(url);
  assert.equal((await provisionBackend(client)).steps.length, 3);

  // A push needs both threads, and each is a file of its own.
  const site = {
    entity: 'site',
    entityId: 'quay',
    op: 'upsert',
    payload: { name: 'Quay' },
    createdAt: '2020-01-01T00:00:00Z',
  };
  const { results } = await createSyncApi(client).push({}, JSON.stringify([site]));
  assert.equal(results[0]?.status, 'applied');
}

const dependencyFields = Object.keys(manifest).filter((field) => /dependencies$/i.test(field));
assert.deepEqual(dependencyFields, [], 'Dependencies belong in a workspace: see docs/architecture.md');

const folder = mkdtempSync(join(tmpdir(), 'hei-package-'));
const provider = await startIdentityProvider();
try {
  const command = packAndInstall(folder);
  assert.equal(output(command, '--version'), manifest.version);

  const server = await spawnServer({ ...provider.env, DATA_DIR: join(folder, 'data') }, [command]);
  await checkServes(server.url).finally(server.stop);
  console.log('The packed command installs offline, serves the app, sets up its database, and takes a push.');
} finally {
  await provider.close();
  rmSync(folder, { recursive: true });
}
