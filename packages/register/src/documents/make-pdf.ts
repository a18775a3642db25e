import { dotted, formatInstant, t } from '@hei/shared';
import { getAuthor } from '../commands/author';
import { readSetting, writeSetting } from '../database/settings';
import type { Register } from '../register';
import { holdsSampleData } from '../sample/load-sample-plant';
import type { DocumentJob, PaperSize, PdfSources, PrintedDocument } from './document.types';
import { partOf, pause } from './job';

const PAPER_SETTING = 'paperSize';
/** In characters of up to four bytes. File systems allow 255 bytes. */
const LONGEST_FILE_NAME = 60;
/** Reading the register is about this much of the work. */
const READING_SHARE = 0.4;

export type Describe = (register: Register, job: DocumentJob) => Promise<PrintedDocument>;

export interface MadeFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Kept on this device only, as its printer is. */
export function setPaperSize(register: Register, size: PaperSize): Promise<void> {
  return register.write(({ db }) => writeSetting(db, PAPER_SETTING, size));
}

export function getPaperSize(register: Register): Promise<PaperSize> {
  return register.read(async ({ db }) => (await readSetting<PaperSize>(db, PAPER_SETTING)) ?? 'a4');
}

/** A tag can hold a slash, or anything else that a path cannot. */
export function safeFileName(name: string): string {
  return [...name.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')].slice(0, LONGEST_FILE_NAME).join('');
}

export async function madeByLine(register: Register): Promise<string> {
  const name = await getAuthor(register);
  const at = formatInstant(new Date(register.now()).toISOString());
  return dotted(
    name ? t('documents.madeBy', { name, at }) : t('documents.madeOn', { at }),
    (await holdsSampleData(register)) ? t('documents.sampleData') : undefined,
  );
}

export async function makePdf(
  register: Register,
  describe: Describe,
  sources: PdfSources,
  job: DocumentJob = {},
): Promise<MadeFile> {
  const document = await describe(register, partOf(job, 0, READING_SHARE));
  // The writer is large, so it loads on first use.
  const { writePdf } = await import('./pdf/write-pdf');
  const printing = { ...sources, madeBy: await madeByLine(register), paper: await getPaperSize(register) };
  const bytes = await writePdf(document, printing, partOf(job, READING_SHARE, 1));
  await pause(job, 1);
  return { name: `${safeFileName(document.fileName)}.pdf`, mimeType: 'application/pdf', bytes };
}
