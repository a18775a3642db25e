import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { provisionBackend } from '@hei/shared';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from './config';
import { ACCOUNTS, MAIN_ARGUMENTS, signIn, spawnServer, startIdentityProvider, startTestServer } from './testing';

const run = (args, env = {}) =>
  new Promise((resolve) => {
    execFile(process.execPath, [...MAIN_ARGUMENTS, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

test('--help lists the commands and the settings', async () => {
  expect((await run(['--help'])).stdout).toMatch(/--version[^]*revoke <account-id>[^]*DATABASE_URL/);
});

test('the defaults are loopback and a folder outside the package, and a bad setting is named without its value', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
  expect(readConfig({}).DATA_DIR).not.toContain(process.cwd());
  expect(() => readConfig({ PORT: '80a', DATABASE_URL: 'mysql://u:secret@db' })).toThrow(
    /^PORT: must be a whole number from 0 to 65535\nDATABASE_URL: must start with postgres:\/\/$/,
  );
  expect(() => readConfig({ MICROSOFT_AUTHORITY: 'http://login.example.com' })).toThrow(/https/);
});

test('an embedded database has one server, takes commands through it, and outlives its being killed', async () => {
  const provider = await startIdentityProvider();
  const env = { ...provider.env, DATA_DIR: mkdtempSync(join(tmpdir(), 'hei-data-')) };
  const first = await spawnServer(env);
  onTestFinished(async () => {
    await Promise.all([first.stop(), provider.close()]);
    rmSync(env.DATA_DIR, { recursive: true });
  });
  await expect(startTestServer(env)).rejects.toThrow(/Another server is using/);

  const [admin, member] = [await signIn(first.url, 'admin'), await signIn(first.url, 'member')];
  expect(await run(['revoke', ACCOUNTS.member.oid], env)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('signed out'),
  });
  await expect(provisionBackend(member)).rejects.toMatchObject({ kind: 'signed-out' });

  const file = join(env.DATA_DIR, 'register.tgz');
  expect([await run(['backup', file], env), existsSync(file)]).toMatchObject([{ code: 0 }, true]);
  expect(await run(['restore-backup', file], env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another server is using'),
  });

  await first.stop('SIGKILL');
  const second = await startTestServer({ ...env, PORT: new URL(first.url).port });
  try {
    expect((await provisionBackend(admin)).steps).toHaveLength(3);
    await expect(signIn(second.url, 'member')).rejects.toMatchObject({ code: 'revoked' });
  } finally {
    await second.close();
  }
}, 120_000);
