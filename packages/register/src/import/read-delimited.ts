import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Refusal, t } from '@hei/shared';
import chardet from 'chardet';
import Papa from 'papaparse';
import { knownColumnCount } from './find-layout';
import type { Sheet } from './import.types';
import { refuseOver } from './limits';

/** Detection is slow, so it is shown only this much on each side of the first byte that is not ASCII. */
const SAMPLE_BYTES = 32_768;

const SEPARATORS = [',', ';', '\t', '|'];
/** The headings lie within this many characters of the start. */
const HEAD_LENGTH = 100_000;

/** The one that splits a row into known headings. Counting alone is misled by titles and by commas in cells. */
function findSeparator(head: string): string {
  const counts = SEPARATORS.map((delimiter) => knownColumnCount(Papa.parse<string[]>(head, { delimiter }).data));
  const most = Math.max(...counts);
  return most > 1
    ? (SEPARATORS[counts.indexOf(most)] as string)
    : Papa.parse(head, { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter;
}

/** A cell that only starts with a quoted word, such as `"A" side pump`, is quoted whole, so that it reads as it was typed. */
function quoteWhole(text: string, separator: string): string {
  if (!text.includes('"')) return text;
  const end = `\\u${separator.charCodeAt(0).toString(16).padStart(4, '0')}\\n`;
  const quotedCell = new RegExp(`(^|[${end}])("[^"]*(?:""[^"]*)*")([^${end}]*)`, 'g');
  return text.replace(quotedCell, (whole, start: string, quoted: string, rest: string) =>
    rest.trim() && !quoted.includes('\n') ? `${start}"${(quoted + rest).replaceAll('"', '""')}"` : whole,
  );
}

export function readDelimited(bytes: Uint8Array, chosenEncoding?: string): Sheet[] {
  const middle = bytes.findIndex((byte) => byte > 0x7f);
  const encoding =
    chosenEncoding ?? chardet.detect(bytes.subarray(Math.max(0, middle - SAMPLE_BYTES), middle + SAMPLE_BYTES));
  const text = legacyHookDecode(bytes, encoding ?? undefined).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal([{ code: 'unreadable', message: t('importing.notSpreadsheet') }]);

  const rows: string[][] = [];
  let cells = 0;
  const delimiter = findSeparator(text.slice(0, HEAD_LENGTH));
  Papa.parse<string[]>(quoteWhole(text, delimiter), {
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
  return [{ name: '', rows, encoding: middle < 0 ? undefined : (encoding ?? undefined) }];
}
