import { chmodSync, copyFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import { writeLicences } from './licences';
import { ROOT } from './root';

const OUTPUT = join(ROOT, 'dist/server');
// As deep as apps/server/src, so that main.ts finds dist/web by the same relative path.
const BIN = join(OUTPUT, 'bin');

// The bundled CommonJS libraries expect `require`.
const PRELUDE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

rmSync(OUTPUT, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: ['apps/server/src/main.ts', 'apps/server/src/**/*-thread.ts', 'apps/server/src/**/*-process.ts'],
  // A worker is looked for beside the code that starts it.
  entryNames: '[name]',
  outdir: BIN,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  banner: { js: PRELUDE },
  metafile: true,
  logLevel: 'error',
});

// npm does not always do this for a global install from a git URL.
chmodSync(join(BIN, 'main.js'), 0o755);

// The embedded database reads its engine from beside its code.
const engine = globSync('node_modules/@electric-sql/pglite/dist/*.{wasm,data}', { cwd: ROOT, absolute: true });
for (const file of engine) copyFileSync(file, join(BIN, basename(file)));

writeLicences(OUTPUT, Object.keys(metafile.inputs));
