import fs from 'node:fs';
import { dirname, join } from 'node:path';

const MIB = 1024 * 1024;
/** Kept free for sign-ins, and for the engine's log, which grows 16 MiB at a time. */
const RESERVE_BYTES = 64 * MIB;
/** What is stored goes to the log and to its table, and may pass through a temporary file. */
const COPIES_WRITTEN = 3;
// The system's codes for a full disk, a quota and a limit on a file's size, and PostgreSQL's disk_full.
const NO_ROOM = ['ENOSPC', 'EDQUOT', 'EFBIG', '53100'];

export const CAN_FLUSH_FOLDERS = process.platform !== 'win32';

export function isDiskFull({ code = '', cause }: NodeJS.ErrnoException): boolean {
  return NO_ROOM.includes(code) || (cause instanceof Error && isDiskFull(cause));
}

export function requireDiskRoom(folder: string, bytes: number): void {
  const { bavail, bsize } = fs.statfsSync(folder);
  const lacking = RESERVE_BYTES + bytes * COPIES_WRITTEN - bavail * bsize;
  if (lacking <= 0) return;
  const message = `The disk of ${folder} is full. Free at least ${Math.ceil(lacking / MIB)} MiB.`;
  throw Object.assign(new Error(message), { code: 'ENOSPC' });
}

async function flushPath(path: string): Promise<void> {
  const isFile = fs.statSync(path).isFile();
  if (!isFile && !CAN_FLUSH_FOLDERS) return;
  const handle = await fs.promises.open(path, isFile ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}

/** Gives a file or folder its name only once all of it is on the disk, so that a stop halfway leaves nothing broken. */
export async function putInPlace(draft: string, path: string): Promise<void> {
  const inside = fs.statSync(draft).isFile() ? [] : fs.readdirSync(draft, { recursive: true, encoding: 'utf8' });
  await Promise.all(['', ...inside].map((name) => flushPath(join(draft, name))));
  fs.renameSync(draft, path);
  await flushPath(dirname(path));
}
