import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT } from './root';

/** Puts the notices of the libraries that a bundle was made from beside it. Paths start at the workspace's root. */
export function writeLicences(outputFolder: string, bundledFiles: string[]): void {
  const packages = new Set(bundledFiles.flatMap((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []));
  const notices = [...packages].sort().map((folder) => {
    const cwd = join(ROOT, folder);
    const { name, version, license } = JSON.parse(readFileSync(join(cwd, 'package.json'), 'utf8'));
    const files = globSync('{licen[cs]e,notice}*', { cwd, absolute: true, caseSensitiveMatch: false });
    return [`== ${name} ${version} (${license})`, ...files.map((file) => readFileSync(file, 'utf8'))].join('\n\n');
  });
  writeFileSync(join(outputFolder, 'THIRD-PARTY-LICENCES.txt'), notices.join('\n\n'));
}
