import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { device, write } from '../device';

interface CreateOptions {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

const uriOf = (path: string) => `file://${encodeURI(path)}`;
const stat = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

abstract class Entry {
  path: string;

  constructor(uri: string) {
    this.path = fileURLToPath(uri).replace(/\/$/, '');
  }

  validatePath() {}

  delete() {
    write(`delete ${basename(this.path)}`, () => fs.rmSync(this.path, { recursive: true }));
  }

  moveSync(to: Entry, options?: CreateOptions) {
    const target = this.destination(to, options);
    write(`move ${basename(this.path)}`, () => fs.renameSync(this.path, target));
    this.path = target;
  }

  async move(to: Entry, options?: CreateOptions) {
    this.moveSync(to, options);
  }

  private destination(to: Entry, options?: CreateOptions) {
    const target = to instanceof FileSystemDirectory ? join(to.path, basename(this.path)) : to.path;
    if (stat(target) && !options?.overwrite) throw new Error('Destination already exists');
    return target;
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return uriOf(this.path);
  }

  get exists() {
    return stat(this.path)?.isFile() ?? false;
  }

  get size() {
    return stat(this.path)?.size ?? 0;
  }

  create({ intermediates, overwrite }: CreateOptions = {}) {
    write(`create ${basename(this.path)}`, () => {
      if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    });
  }

  /** For a test's own files. Like Android's, it does not report a full disk. */
  write(content: string) {
    fs.writeFileSync(this.path, content);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'a');
    return {
      writeBytes: (bytes: Uint8Array) => write(`write ${basename(this.path)}`, () => fs.writeSync(descriptor, bytes)),
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${uriOf(this.path)}/`;
  }

  get exists() {
    return stat(this.path)?.isDirectory() ?? false;
  }

  create({ intermediates, idempotent }: CreateOptions = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Directory already exists');
    write(`create ${basename(this.path)}`, () => fs.mkdirSync(this.path, { recursive: intermediates }));
  }

  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(this.path, entry.name)) }));
  }
}

/** The native module under expo-file-system, over a temporary folder. Its own File, Directory and Paths still run. */
export default {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(device.root)}/document/`,
  cacheDirectory: `${uriOf(device.root)}/cache/`,
};
