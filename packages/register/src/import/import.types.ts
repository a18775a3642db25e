import type {
  Day,
  DustGroup,
  Environment,
  EquipmentInput,
  GasGroup,
  Grade,
  Problem,
  TempClass,
  Zone,
} from '@hei/shared';

export interface Sheet {
  name: string;
  /** Every cell as text. Empty rows are kept, so that an index gives the spreadsheet's own row number. */
  rows: string[][];
  /** How a text file was decoded, unless it is all ASCII. */
  encoding?: string;
}

/** What each column that the importer knows holds, once it is read. */
export interface CellValues {
  site: string;
  area: string;
  zone: Zone;
  environment: Environment;
  tagNo: string;
  description: string;
  /** Written as a marking, because "Ex ia" says more than the concept alone. */
  protection: string;
  /** As written, since it may give one for gas and one for dust, or only an ATEX category. */
  epl: string;
  likelihood: number;
  consequence: number;
  lastDetailedAt: Day;
  /** Two forms when E0 is at both ends. */
  rfidUid: string[];
  marking: string;
  eplInferred: boolean;
  /** As written, like the EPL. */
  group: string;
  tempClass: TempClass;
  certNo: string;
  manufacturer: string;
  model: string;
  serial: string;
  installedAt: Day;
  lastInspectionAt: Day;
  lastInspectionGrade: Grade;
  status: EquipmentInput['status'];
  areaGroup: { gasGroup?: GasGroup; dustGroup?: DustGroup };
  areaTempClass: TempClass;
}

export type ImportField = keyof CellValues;
/** Blank cells are left out. */
export type RowValues = Partial<CellValues>;
/** The field that each column holds, by position. A field's columns for gas and for dust are read as one. */
export type ColumnMapping = (ImportField | undefined)[];

/** A question named after a field asks for one value in place of its missing column. */
export type QuestionId = 'sheet' | 'dateOrder' | 'uidOrder' | ImportField;
export type Answers = Partial<Record<QuestionId, string>>;

export interface Question {
  id: QuestionId;
  title: string;
  message: string;
  /** Without options the answer is typed. With an empty list, only choosing a column settles it. */
  options?: { value: string; label: string }[];
  isAnswered: boolean;
}

/** What the person has corrected or answered. */
export interface ImportChoices {
  answers: Answers;
  headerRow?: number;
  columns?: ColumnMapping;
}

export interface Layout {
  sheet: Sheet;
  /** Counted from 1, as all row numbers are. */
  headerRow: number;
  headers: string[];
  columns: ColumnMapping;
}

export interface RowProblem extends Problem {
  row: number;
  tagNo: string;
}

export interface ReadRow {
  row: number;
  values: RowValues;
}

/** The file as it was read, before it meets the register. */
export interface Reading {
  layout: Layout;
  answers: Answers;
  questions: Question[];
  rows: ReadRow[];
  problems: RowProblem[];
}

/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (done: number) => void;
