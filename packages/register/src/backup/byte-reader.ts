import { refusal } from './refusals';

const NEWLINE = 10;

export interface ByteReader {
  /** Bytes read so far. */
  position(): number;
  /** Fewer than asked for only at the end of the file. */
  take(length: number): Promise<Uint8Array>;
  /** With its newline, unless the file or `limit` ends first. */
  line(limit: number): Promise<string>;
}

export function byteReader(source: AsyncIterator<Uint8Array>): ByteReader {
  let unread: Uint8Array = new Uint8Array();
  let position = 0;

  async function hasMore(): Promise<boolean> {
    while (unread.length === 0) {
      const next = await source.next().catch(() => {
        throw refusal('gone');
      });
      if (next.done) return false;
      unread = next.value;
    }
    return true;
  }

  function advance(length: number): Uint8Array {
    const part = unread.subarray(0, length);
    unread = unread.subarray(part.length);
    position += part.length;
    return part;
  }

  return {
    position: () => position,
    async take(length) {
      const bytes = new Uint8Array(length);
      let filled = 0;
      while (filled < length && (await hasMore())) {
        const part = advance(length - filled);
        bytes.set(part, filled);
        filled += part.length;
      }
      return filled < length ? bytes.subarray(0, filled) : bytes;
    },
    async line(limit) {
      let line = '';
      while (line.length < limit && !line.endsWith('\n') && (await hasMore())) {
        const room = limit - line.length;
        line += String.fromCharCode(...advance(unread.subarray(0, room).indexOf(NEWLINE) + 1 || room));
      }
      return line;
    },
  };
}
