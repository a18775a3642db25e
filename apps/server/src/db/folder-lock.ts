import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';

export class FolderInUse extends Error {}

const heldHere = new Set<string>();
const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

const BOOT_ID = '/proc/sys/kernel/random/boot_id';
const thisBoot = (): string => (existsSync(BOOT_ID) ? readFileSync(BOOT_ID, 'utf8').trim() : '');

function isAbandoned(file: string): boolean {
  const [pid, host, boot] = readFileSync(file, 'utf8').split('@');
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
  try {
    writeFileSync(file, `${process.pid}@${hostname()}@${thisBoot()}`, { flag: 'wx', flush: true });
  } catch (error) {
    if (codeOf(error) !== 'EEXIST') throw error;
    if (!isAbandoned(file)) {
      throw new FolderInUse(
        `Another server is using ${folder}. Stop it, or set another DATA_DIR. If none is running, delete ${file}.`,
      );
    }
    rmSync(file);
    return lockFolder(folder);
  }
  heldHere.add(file);
  return () => {
    heldHere.delete(file);
    rmSync(file, { force: true });
  };
}
