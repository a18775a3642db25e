import { MAX_MERGED_RECORD_LENGTH } from '@hei/shared';
import CRC32 from 'crc-32';
import type { BackupFile } from './backup.types';
import { byteReader, type ByteReader } from './byte-reader';
import { refusal } from './refusals';

// The file's outer layer, as docs/backup.md describes it: a signature line, then labelled, checksummed frames.

const SIGNATURE = 'EX-INSPECTION-BACKUP ';
const FORMAT_VERSION = 2;
const MAX_LINE_BYTES = 128;
/** Far above any photo, so a damaged length cannot exhaust memory. */
const MAX_FILE_BYTES = 64 * 1024 * 1024;
/**
 * In characters, each of which can take twenty bytes to parse. A batch of records ends with the one that takes it past
 * 1 MiB, not counting the commas between them.
 */
export const MAX_JSON_LENGTH = MAX_MERGED_RECORD_LENGTH + 1.5 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CHARACTER = 3;
const MAX_JSON_BYTES = MAX_JSON_LENGTH * MAX_UTF8_BYTES_PER_CHARACTER;
export const LAST_LABEL = 'end';

export interface Frame {
  label: string;
  body: Uint8Array;
}

export interface ReadFrame extends Frame {
  /** Covers this frame and all before it. */
  checksum: number;
  /** How much of the file has been read. */
  fraction: number;
}

/** Chained, so that a frame that is dropped, repeated or moved is noticed too. */
function checksumOf({ label, body }: Frame, previous: number): number {
  return CRC32.buf(body, CRC32.bstr(label, previous)) >>> 0;
}

export async function* writeFrames(frames: AsyncIterable<Frame>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  let checksum = 0;
  yield encoder.encode(`${SIGNATURE}${FORMAT_VERSION}\n`);
  for await (const frame of frames) {
    checksum = checksumOf(frame, checksum);
    yield encoder.encode(`${frame.label} ${frame.body.length} ${checksum}\n`);
    yield frame.body;
  }
}

async function readFields(reader: ByteReader, pattern: RegExp): Promise<string[]> {
  const line = await reader.line(MAX_LINE_BYTES);
  const fields = pattern.exec(line)?.slice(1);
  if (!fields) throw refusal(line.endsWith('\n') || line.length === MAX_LINE_BYTES ? 'damaged' : 'truncated');
  return fields;
}

async function readSignature(reader: ByteReader): Promise<void> {
  const start = await reader.line(SIGNATURE.length);
  if (start !== SIGNATURE) throw refusal(SIGNATURE.startsWith(start) ? 'truncated' : 'foreign');
  const [version] = await readFields(reader, /^([1-9]\d*)\n$/);
  if (Number(version) > FORMAT_VERSION) throw refusal('newer');
}

/** Gives only frames whose checksum holds, and finishes only if the file ends exactly where it should. */
export async function* readFrames(file: BackupFile): AsyncGenerator<ReadFrame> {
  const source = file.chunks()[Symbol.asyncIterator]();
  const reader = byteReader(source);
  try {
    await readSignature(reader);
    let frame: Frame | undefined;
    let checksum = 0;
    while (frame?.label !== LAST_LABEL) {
      const [label = '', length, expected] = await readFields(reader, /^([\w:]+) (\d+) (\d+)\n$/);
      if (Number(length) > (label.startsWith('photo:') ? MAX_FILE_BYTES : MAX_JSON_BYTES)) throw refusal('damaged');
      frame = { label, body: await reader.take(Number(length)) };
      if (frame.body.length < Number(length)) throw refusal('truncated');
      checksum = checksumOf(frame, checksum);
      if (checksum !== Number(expected)) throw refusal('damaged');
      yield { ...frame, checksum, fraction: reader.position() / file.size };
    }
    if ((await reader.take(1)).length > 0) throw refusal('damaged');
  } finally {
    await source.return?.();
  }
}
