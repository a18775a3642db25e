import type {
  CustomFieldId,
  CustomFieldInput,
  CustomValues,
  Day,
  DustGroup,
  Environment,
  EquipmentFieldName,
  EquipmentInput,
  GasGroup,
  Grade,
  Instant,
  Problem,
  Severity,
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

/** A visit that was `not-done`, as when there was no access, is no inspection. */
export type Result = 'pass' | 'fail' | 'not-done';

/** An export gives each defect its own severity and day. Others take the row's. */
export interface ListedDefect {
  description: string;
  severity?: Severity;
  day?: Day;
}

export interface AmbientRange {
  ambientMin?: number;
  ambientMax?: number;
}

/** The columns that are no equipment field, and what each holds once it is read. */
export interface OtherCells {
  site: string;
  area: string;
  zone: Zone;
  environment: Environment;
  areaGroup: { gasGroup?: GasGroup; dustGroup?: DustGroup };
  areaTempClass: TempClass;
  areaMaxSurfaceTemp: number;
  areaAmbientMin: number;
  areaAmbientMax: number;
  areaAmbient: AmbientRange;
  ambient: AmbientRange;
  lastVisualAt: Day;
  lastCloseAt: Day;
  lastDetailedAt: Day;
  lastInspectionAt: Day;
  lastInspectionGrade: Grade;
  result: Result;
  visualResult: Result;
  closeResult: Result;
  detailedResult: Result;
  inspector: string;
  visualInspector: string;
  closeInspector: string;
  detailedInspector: string;
  defects: ListedDefect[];
  severity: Severity;
  defectStatus: 'open' | 'closed';
  nextDueAt: Day;
  nextGrade: Grade;
  /** In an export: the item's last edit, so that importing it back can tell which edits the file already has. */
  lastEditedAt: Instant;
}

/** Equipment fields whose cell says more than the field holds. */
interface RicherCells {
  /** Written as a marking, because "Ex ia" says more than the concept alone. */
  protection: string;
  /** As written, since it may give one for gas and one for dust, or only an ATEX category. */
  epl: string;
  group: string;
  /** Two forms when E0 is at both ends. */
  rfidUid: string[];
  movable: NonNullable<EquipmentInput['movable']> | 'no';
}

export type CellValues = OtherCells &
  RicherCells &
  Required<Pick<EquipmentInput, Exclude<EquipmentFieldName, keyof RicherCells>>>;

export type ImportField = keyof CellValues;
/** A blank cell gives no value. */
export type RowValues = Partial<CellValues>;
/** A column is read as a field, kept as a custom field, or left out. */
export type ColumnUse = ImportField | 'custom' | undefined;
/** By position. Several columns of one field, such as for gas and for dust, are read together. */
export type ColumnMapping = ColumnUse[];

/** By the id of a question, or of one of its parts. */
export type Answers = Partial<Record<string, string>>;

export interface Option {
  value: string;
  label: string;
}

export interface Question {
  id: string;
  title: string;
  message: string;
  /** Without options the answer is typed. With an empty list, only choosing a column settles it. */
  options?: Option[];
  /** Likely answers, where it is typed. */
  suggestions?: string[];
  /** The field whose column was not found. Choosing that column settles the question too. */
  missingColumn?: ImportField;
  /** The ways to answer for groups of rows in place of all. The choice is the answer to `id`. */
  grouping?: { id: string; options: Option[] };
  /** Each is answered from the options by itself. `assumed` holds until it is. */
  parts?: { id: string; label: string; rowCount: number; assumed?: string }[];
  isAnswered: boolean;
  /** The import can go ahead without an answer. */
  isOptional?: boolean;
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
  /** The columns are those chosen for an earlier file with these headings. */
  isRemembered?: boolean;
}

export interface RowProblem extends Problem {
  row: number;
  tagNo: string;
}

export interface ReadRow {
  row: number;
  values: RowValues;
  custom: CustomValues;
  /** Its cells that cannot be read. Any of them refuses the row. */
  problems: Problem[];
  /** One for each year's columns, in a sheet that has them. */
  blocks?: ReadRow[];
  /** Of a block: the row has a later inspection in a column of the same grade. */
  isSuperseded?: boolean;
}

/** The file as it was read, before it meets the register's equipment. */
export interface Reading {
  layout: Layout;
  choices: ImportChoices;
  questions: Question[];
  rows: ReadRow[];
  /** Cells and rows that were passed over or not taken as they stand, and why. None refuses a row. */
  notes: RowProblem[];
  customFields: Map<CustomFieldId, CustomFieldInput>;
}

/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (done: number) => void;
