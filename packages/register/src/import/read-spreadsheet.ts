import { Refusal, t } from '@hei/shared';
import type { Sheet } from './import.types';
import { megabytes, refuseOver } from './limits';
import type { Pause } from './pause.types';
import { readDelimited } from './read-delimited';
import { readOldWorkbook, readZippedWorkbook } from './read-workbook';

interface SpreadsheetFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of any workbook with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/**
 * The sheets of a CSV, TSV, XLSX, XLS or ODS file. `encoding` is that of a text file, where the person has chosen one.
 * The readers are large, so this has an entry point of its own.
 */
export async function readSpreadsheet(file: SpreadsheetFile, encoding?: string, pause?: Pause): Promise<Sheet[]> {
  refuseOver('fileMegabytes', megabytes(file.size));
  const bytes = await file.bytes().catch(() => {
    throw new Refusal([{ code: 'gone', message: t('backup.refusals.gone') }]);
  });
  const startsWith = (signature: number[]): boolean => signature.every((byte, index) => bytes[index] === byte);
  const isOldOrLocked = startsWith(COMPOUND_FILE_SIGNATURE);

  let sheets: Sheet[];
  try {
    if (isOldOrLocked) sheets = await readOldWorkbook(bytes, pause);
    else if (startsWith(ZIP_SIGNATURE)) sheets = await readZippedWorkbook(bytes, pause);
    else sheets = await readDelimited(bytes, encoding, pause);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal([
      {
        code: 'unreadable',
        message: t(isOldOrLocked ? 'importing.oldOrLocked' : 'importing.unreadable', {
          cause: (error as Error).message,
        }),
      },
    ]);
  }

  const filled = sheets.filter(({ rows }) => rows.some((cells) => cells.some((cell) => cell.trim())));
  if (filled.length === 0) throw new Refusal([{ code: 'empty', message: t('importing.emptyFile') }]);
  return filled;
}
