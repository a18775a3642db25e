import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Refusal, t } from '@hei/shared';
import chardet from 'chardet';
import Papa from 'papaparse';
import { HEADER_SEARCH_ROWS, knownColumnCount } from './find-layout';
import type { Sheet } from './import.types';
import { refuseOver } from './limits';
import type { Pause } from './pause.types';

/** Detection is slow, so it is shown only this much on each side of the first byte that is not ASCII. */
const SAMPLE_BYTES = 32_768;

const SEPARATORS = [',', ';', '\t', '|'];
/** The headings lie within this many characters of the start. */
const HEAD_LENGTH = 100_000;
const BLOCK_LENGTH = 32_768;

/** The one that splits a row into known headings. Counting alone is misled by titles and by commas in cells. */
async function findSeparator(head: string, pause?: Pause): Promise<string> {
  const counts: number[] = [];
  for (const delimiter of SEPARATORS) {
    await pause?.();
    counts.push(knownColumnCount(Papa.parse<string[]>(head, { delimiter, preview: HEADER_SEARCH_ROWS }).data));
  }
  const most = Math.max(...counts);
  return most > 1
    ? (SEPARATORS[counts.indexOf(most)] as string)
    : Papa.parse(head, { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter;
}

/** Captures what comes before a cell that starts with a quote, its quoted part, and the rest of it. */
function quotedCells(separator: string): RegExp {
  const end = `\\u${separator.charCodeAt(0).toString(16).padStart(4, '0')}\\n`;
  return new RegExp(`(^|[${end}])("[^"]*(?:""[^"]*)*")([^${end}]*)`, 'g');
}

/** Cuts the text between rows, and never at a line break inside a quoted cell. */
function* blocksOfRows(text: string, separator: string): Generator<string> {
  const lineEnd = (from: number): number => (text.includes('\n', from) ? text.indexOf('\n', from) : text.length);
  const cells = quotedCells(separator);
  let cell = text.includes('"') ? cells.exec(text) : null;
  for (let start = 0; start < text.length;) {
    let end = lineEnd(start + BLOCK_LENGTH);
    for (; cell && cell.index < end; cell = cells.exec(text)) if (cells.lastIndex > end) end = lineEnd(cells.lastIndex);
    yield text.slice(start, end);
    start = end + 1;
  }
}

/** A cell that only starts with a quoted word, such as `"A" side pump`, is quoted whole, so that it reads as it was typed. */
function quoteWhole(text: string, separator: string): string {
  if (!text.includes('"')) return text;
  return text.replace(quotedCells(separator), (whole, start: string, quoted: string, rest: string) =>
    rest.trim() && !quoted.includes('\n') ? `${start}"${(quoted + rest).replaceAll('"', '""')}"` : whole,
  );
}

async function firstNonAscii(bytes: Uint8Array, pause?: Pause): Promise<number> {
  for (let start = 0; start < bytes.length; start += BLOCK_LENGTH) {
    const index = bytes.subarray(start, start + BLOCK_LENGTH).findIndex((byte) => byte > 0x7f);
    if (index >= 0) return start + index;
    await pause?.();
  }
  return -1;
}

export async function readDelimited(bytes: Uint8Array, chosenEncoding?: string, pause?: Pause): Promise<Sheet[]> {
  const middle = await firstNonAscii(bytes, pause);
  const encoding =
    chosenEncoding ??
    getBOMEncoding(bytes) ??
    chardet.detect(bytes.subarray(Math.max(0, middle - SAMPLE_BYTES), middle + SAMPLE_BYTES));
  await pause?.();
  const text = legacyHookDecode(bytes, encoding ?? undefined).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal([{ code: 'unreadable', message: t('importing.notSpreadsheet') }]);

  const rows: string[][] = [];
  let cells = 0;
  const delimiter = await findSeparator(text.slice(0, HEAD_LENGTH), pause);
  for (const block of pause ? blocksOfRows(text, delimiter) : [text]) {
    await pause?.();
    Papa.parse<string[]>(quoteWhole(block, delimiter), {
      delimiter,
      newline: '\n',
      step({ data, errors }) {
        refuseOver('rows', rows.push(data));
        refuseOver('cells', (cells += data.length));
        // A stray quote swallows the rows after it, so no part of the file can be trusted.
        if (errors.length > 0) {
          throw new Refusal([{ code: 'unreadable', message: t('importing.strayQuote', { row: rows.length }) }]);
        }
      },
    });
  }
  return [{ name: '', rows, encoding: middle < 0 ? undefined : (encoding ?? undefined) }];
}
