import { describeDossier } from './dossier';
import { describeFault } from './fault-notice';
import { describeInspection } from './inspection-record';
import { describeLot } from './lot-evidence';
import type { Describe } from './make-pdf';
import { describeWorkPack } from './work-pack-sheets';

export { PAPER_SIZES, type DocumentJob, type PdfSources } from './document.types';
export * from './audit-pack/audit-pack';
export * from './audit-pack/device-warnings';
export { getPaperSize, makePdf, setPaperSize, type Describe, type MadeFile } from './make-pdf';
export * from './make-workbook';

const DOCUMENTS = {
  inspection: describeInspection,
  dossier: describeDossier,
  fault: describeFault,
  lot: describeLot,
  'work-pack': describeWorkPack,
};
export type DocumentKind = keyof typeof DOCUMENTS;

/** The document about one record, for `makePdf`. */
export function documentOf(kind: DocumentKind, id: string): Describe {
  return (register, job) => DOCUMENTS[kind](register, id, job);
}
