import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { device, write } from '../device';

interface CreateOptions {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

const uriOf = (path: string, scheme = 'file://') => `${scheme}${encodeURI(path)}`;
/** On Android, a chosen folder and its files have addresses of this kind, and no path. */
const PROVIDER = 'content://documents';
const stat = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

abstract class Entry {
  path: string;
  scheme: string;

  constructor(uri: string) {
    this.scheme = uri.startsWith(PROVIDER) ? PROVIDER : 'file://';
    this.path = fileURLToPath(uri.replace(PROVIDER, 'file://')).replace(/\/$/, '');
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
    return uriOf(this.path, this.scheme);
  }

  get exists() {
    return stat(this.path)?.isFile() ?? false;
  }

  get size() {
    return stat(this.path)?.size ?? 0;
  }

  create({ intermediates, overwrite }: CreateOptions = {}) {
    if (this.scheme === PROVIDER) throw new Error('A file in a chosen folder is made with createFile');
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
      offset: 0,
      writeBytes: (bytes: Uint8Array) => write(`write ${basename(this.path)}`, () => fs.writeSync(descriptor, bytes)),
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${uriOf(this.path, this.scheme)}/`;
  }

  get exists() {
    return stat(this.path)?.isDirectory() ?? false;
  }

  create({ intermediates, idempotent }: CreateOptions = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Directory already exists');
    write(`create ${basename(this.path)}`, () => fs.mkdirSync(this.path, { recursive: intermediates }));
  }

  /** A name that is taken is refused by iOS, and numbered by Android. */
  createFile(name: string) {
    const isNumbered = this.scheme === PROVIDER && stat(join(this.path, name));
    const path = join(this.path, isNumbered ? name.replace('.', ' (1).') : name);
    write(`create ${name}`, () => fs.writeFileSync(path, '', { flag: 'wx' }));
    return { uri: uriOf(path, this.scheme) };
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
  async pickDirectoryAsync() {
    const isIos = Platform.OS === 'ios';
    if (device.chosenFolder) return { uri: `${uriOf(device.chosenFolder, isIos ? 'file://' : PROVIDER)}/` };
    throw Object.assign(new Error('Cancelled'), {
      code: isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED',
    });
  },
  documentDirectory: `${uriOf(device.root)}/document/`,
  cacheDirectory: `${uriOf(device.root)}/cache/`,
};
