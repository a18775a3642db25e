import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { expoExport } from './expo-export';
import { writeLicences } from './licences';
import { ROOT } from './root';

const OUTPUT = join(ROOT, 'dist/web');
const STAMP = join(ROOT, 'dist/web.sha256');

function hashSources(): string {
  const files = globSync(
    ['apps/mobile/**', 'packages/*/src/**', 'scripts/build-{web,service-worker}.ts', 'pnpm-lock.yaml'],
    {
      cwd: ROOT,
      ignore: ['**/node_modules/**', '**/*.test.*', '**/*.tsbuildinfo', 'apps/mobile/{android,ios}/**'],
    },
  );
  const inlinedSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(inlinedSettings));
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** They are made only to learn which files were bundled. */
function takeSourceMaps(): string[] {
  return globSync('**/*.map', { cwd: OUTPUT, absolute: true }).flatMap((file) => {
    const { sources } = JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] };
    rmSync(file);
    return sources;
  });
}

const sources = hashSources();
if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  if (!expoExport('--platform', 'web', '--source-maps', '--output-dir', OUTPUT)) process.exit(1);
  const bundledFiles = takeSourceMaps();
  const { buildServiceWorker } = await import('./build-service-worker');
  await buildServiceWorker(OUTPUT);
  writeLicences(OUTPUT, bundledFiles);
  writeFileSync(STAMP, sources);
}
