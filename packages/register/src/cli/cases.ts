import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Case } from './cases/case.types';
import { runCase } from './cases/run-case';
import { userPath } from './user-path';

const argument = process.argv[2];
const folder = argument && userPath(argument);
const files = folder && existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.json')) : [];
if (!folder || files.length === 0) {
  console.error(folder ? `There are no case files (*.json) in ${folder}.` : 'Usage: npm run cases -- FOLDER');
  process.exit(2);
}

let failed = 0;
for (const file of files.sort()) {
  try {
    await runCase(JSON.parse(readFileSync(join(folder, file), 'utf8')) as Case);
    console.log(`ok    ${file}`);
  } catch (error) {
    failed += 1;
    console.log(`FAIL  ${file}\n${(error as Error).message}`);
  }
}
console.log(`${files.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
