import { describeDossier } from './dossier';
import { describeFault } from './fault-notice';
import { describeInspection } from './inspection-record';
import { describeLot } from './lot-evidence';
import type { Describe } from './make-pdf';
import { describeWorkPack } from './work-pack-sheets';

export { PAPER_SIZES, type DocumentJob, type PdfSources } from './document.types';
export * from './make-pdf';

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
