// A backup of the embedded database is a gzipped tar file of its folder.

import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import * as tar from 'tar';
import { runCommand } from './command-channel';
import type { Config } from './config';
import { createDatabase, DATABASE_FOLDER } from './db/database';
import { putInPlace } from './db/disk';
import { lockFolder } from './db/folder-lock';
import { createContext } from './services/context';

function requireEmbedded({ DATABASE_URL }: Config, program: string): void {
  if (DATABASE_URL) throw new Error(`This command is for the embedded database. With DATABASE_URL, use ${program}.`);
}

/** A running server only copies the folder, which is quick. The packing is done here. */
export async function saveBackup(config: Config, path: string): Promise<string> {
  requireEmbedded(config, 'pg_dump');
  const file = resolve(path);
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  const scratch = mkdtempSync(`${file}.unfinished-`);
  try {
    await runCommand(createContext(config), { action: 'copy', folder: join(scratch, DATABASE_FOLDER) });
    const draft = join(scratch, 'backup.tgz');
    await tar.create({ file: draft, cwd: scratch, gzip: { level: 1 }, mode: 0o600, strict: true }, [DATABASE_FOLDER]);
    await putInPlace(draft, file);
    return `Saved ${file}`;
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

async function unpackAndOpen(file: string, DATA_DIR: string): Promise<void> {
  const database = createDatabase({ DATA_DIR });
  try {
    tar.extract({ file, cwd: DATA_DIR, strict: true, preserveOwner: false, sync: true }, [DATABASE_FOLDER]);
    if (!existsSync(join(DATA_DIR, DATABASE_FOLDER, 'PG_VERSION'))) throw new Error('It holds no database.');
    await database.connect();
  } catch (cause) {
    throw new Error(`${file} could not be restored, and nothing was changed: ${(cause as Error).message}`, { cause });
  } finally {
    await database.close();
  }
}

/** The database that was there is moved aside, and only once the backup has been seen to open. */
export async function restoreBackup(config: Config, file: string): Promise<string> {
  requireEmbedded(config, 'pg_restore');
  const unlock = lockFolder(config.DATA_DIR);
  const folder = join(config.DATA_DIR, DATABASE_FOLDER);
  const scratch = join(config.DATA_DIR, 'restoring');
  try {
    rmSync(scratch, { recursive: true, force: true });
    mkdirSync(scratch);
    await unpackAndOpen(file, scratch);
    const aside = existsSync(folder) && `${folder}.until-${new Date().toISOString().replaceAll(':', '')}`;
    if (aside) renameSync(folder, aside);
    await putInPlace(join(scratch, DATABASE_FOLDER), folder);
    return `Restored ${file}.${aside ? ` The database that it replaced is in ${aside}.` : ''}`;
  } finally {
    rmSync(scratch, { recursive: true, force: true });
    unlock();
  }
}
