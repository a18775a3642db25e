import type { CsvCell } from '../export/csv';
import type { OnProgress } from '../import/import.types';

// What a document says, with nothing of how it is laid out. The PDF and the workbook are both made from this.

export type Tone = 'pass' | 'warning' | 'fail' | 'neutral' | 'primary';

export interface Fact {
  label: string;
  text: string;
}

export interface Figure {
  label: string;
  value: number;
  tone?: Tone;
}

export interface Column {
  heading: string;
  /** Its share of the page's width, against the other columns'. */
  width: number;
  isDate?: boolean;
  isNumber?: boolean;
  isStrong?: boolean;
  /** On paper, rows are gathered under its values, which saves its width. */
  isGroup?: boolean;
  /** Its empty cells are boxes to tick. */
  isTickBox?: boolean;
}

export interface Row {
  cells: CsvCell[];
  tones: (Tone | undefined)[];
}

export interface Table {
  kind: 'table';
  columns: Column[];
  rows: Row[];
  /** What a PDF prints in its place, where a row for each item would only suit a workbook. */
  onPaper?: Block[];
  /** Said in its place if it has no rows. */
  empty?: string;
  /** Tells it from the other tables of its section, and names its sheet in a workbook. */
  title?: string;
}

export interface CaptionedPhoto {
  hash: string;
  caption: string;
}

export interface Chart {
  title: string;
  bars: Figure[];
}

export interface Notice {
  kind: 'notice';
  tone: Tone;
  title: string;
  text?: string;
}

export type Block =
  | Table
  | Notice
  | { kind: 'text'; title?: string; text: string }
  | { kind: 'facts'; facts: Fact[] }
  | { kind: 'figures'; figures: Figure[] }
  | { kind: 'charts'; charts: Chart[] }
  | { kind: 'photos'; photos: CaptionedPhoto[] }
  /** Boxes to fill in with a pen, side by side. */
  | { kind: 'blanks'; labels: string[]; lines?: number }
  /** Lists the sections that follow, with their pages. */
  | { kind: 'contents' };

export interface Section {
  title?: string;
  startsPage?: boolean;
  /** Replaces the document's title at the head of its pages, so that a loose sheet can be told. */
  runningTitle?: string;
  blocks: Block[];
}

export interface PrintedDocument {
  /** Such as "Inspection record". Never a user's text. */
  kindName: string;
  title: string;
  subtitle?: string;
  stamp?: { text: string; tone: Tone };
  site: { name: string; logo?: string } | undefined;
  /** Without its extension. */
  fileName: string;
  sections: Section[];
}

export interface DocumentJob {
  signal?: AbortSignal;
  onProgress?: OnProgress;
}

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** What only the platform can supply. */
export interface PdfSources {
  /** TrueType files. */
  fonts: Record<'normal' | 'bold', Uint8Array>;
  /** A JPEG, or undefined if the device cannot get it. */
  readPhoto(hash: string): Promise<Uint8Array | undefined>;
}
