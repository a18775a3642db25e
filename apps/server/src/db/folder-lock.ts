import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { isDiskFull } from './disk';

export class FolderInUse extends Error {}

const heldHere = new Set<string>();
const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

const BOOT_ID = '/proc/sys/kernel/random/boot_id';
const thisBoot = (): string => (existsSync(BOOT_ID) ? readFileSync(BOOT_ID, 'utf8').trim() : '');

function isAbandoned(file: string): boolean {
  const [pid, host, boot] = readFileSync(file, 'utf8').split('@');
  // A full disk or a power cut left it empty.
  if (!pid) return true;
  if (host !== hostname()) return false;
  // After a power cut, its process id may be another program's.
  if (boot !== thisBoot()) return true;
  // A restarted container gives the new server the old one's process id.
  if (Number(pid) === process.pid) return !heldHere.has(file);
  try {
    process.kill(Number(pid), 0);
    return false;
  } catch (error) {
    return codeOf(error) === 'ESRCH';
  }
}

/** Two processes on one embedded database would corrupt it. Returns the way to release the folder. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = join(folder, 'server.lock');
  const owner = `${process.pid}@${hostname()}@${thisBoot()}`;
  try {
    writeFileSync(file, owner, { flag: 'wx', flush: true });
  } catch (error) {
    if (isDiskFull(error as Error))
      throw new Error(`The disk of ${folder} is full. Free some space.`, { cause: error });
    if (codeOf(error) !== 'EEXIST') throw error;
    if (!isAbandoned(file)) {
      throw new FolderInUse(
        `Another server is using ${folder}. Stop it, or set another DATA_DIR. If none is running, delete ${file}.`,
      );
    }
    rmSync(file);
    return lockFolder(folder);
  }
  // A server that started at the same moment may have found it still empty, and taken it.
  if (readFileSync(file, 'utf8') !== owner) return lockFolder(folder);
  heldHere.add(file);
  return () => {
    heldHere.delete(file);
    rmSync(file, { force: true });
  };
}
