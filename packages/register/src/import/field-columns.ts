import { groupBy } from '@hei/shared';
import { isPlaceholder, type CellReading } from './cell-reading';
import { importFieldLabel, isInspectionDate } from './import-fields';
import type { Answers, ImportField, Layout, Question } from './import.types';
import { meaningId, meaningsQuestion } from './questions';
import { isDateField, NEXT_CELL, readCell, readYesOrNo } from './read-cells';
import type { DateOrder } from './read-dates';
import { yesAndNoMeanings } from './unlisted-headings';
import { placeColumns, type PlacedColumn } from './yearly-columns';

const MOST_WORDS_ASKED_ABOUT = 30;
/** A column with more, such as one of serial numbers, hardly repeats any. */
const MOST_TEXTS_REMEMBERED = 1000;

/** A cell can give other fields too, where they have no column, as "Zone 1 IIB T3" gives the area's group. */
const IMPLIED_BY: [implied: ImportField, source: ImportField][] = [
  ['areaGroup', 'zone'],
  ['areaTempClass', 'areaGroup'],
  ['areaTempClass', 'zone'],
  ['areaMaxSurfaceTemp', 'areaTempClass'],
  ['tempClass', 'group'],
  ['surfaceTemp', 'tempClass'],
  ['result', 'status'],
];

/** Reads one field from its column, or from its several columns as one. */
export class FieldColumn {
  /** A column holds few distinct texts, so each is read once. */
  private readonly readings = new Map<string, CellReading>();
  private readonly ownWords = new Map<string, NonNullable<Question['parts']>[number]>();
  private readonly mustBeAnswered = new Set<string>();
  private readonly mostRemembered: number;
  private readonly yesAndNo: ReturnType<typeof yesAndNoMeanings>;

  constructor(
    readonly field: ImportField,
    readonly indexes: number[],
    /** Missing where the cell belongs to another field, which reports what is wrong with it. */
    readonly heading: string | undefined,
    private readonly answers: Answers,
    readonly block?: PlacedColumn['block'],
  ) {
    this.mostRemembered = isDateField(field) ? Infinity : MOST_TEXTS_REMEMBERED;
    this.yesAndNo = yesAndNoMeanings(field, heading ?? '');
  }

  cellOf(cells: string[]): string {
    if (this.indexes.length === 1) return cells[this.indexes[0] as number] ?? '';
    const parts = this.indexes.map((index) => cells[index] ?? '').filter((part) => part.trim() && !isPlaceholder(part));
    const isList = this.field === 'defects' || this.field === 'nextDueAt' || isInspectionDate(this.field);
    return parts.join(isList ? NEXT_CELL : ' ');
  }

  read(cell: string, order: DateOrder | undefined): CellReading {
    let reading = this.readings.get(cell);
    if (!reading) {
      reading = readCell(this.field, this.spelledOut(cell), order);
      if (this.readings.size < this.mostRemembered) this.readings.set(cell, reading);
    }
    if (!reading.isOwnWord || !this.heading) return reading;

    const id = meaningId(this.field, cell);
    const assumed = reading.needsAnswer ? undefined : reading.value?.toString();
    const word = this.ownWords.get(id) ?? { id, label: cell.trim(), rowCount: 0, assumed };
    word.rowCount += 1;
    this.ownWords.set(id, word);
    const meaning = this.answers[id];
    if (reading.needsAnswer) this.mustBeAnswered.add(id);
    return meaning === undefined ? reading : readCell(this.field, meaning);
  }

  private spelledOut(cell: string): string {
    if (!this.yesAndNo) return cell;
    const isYes = readYesOrNo(cell).value;
    // An X may be a tick or a cross, so the person is asked.
    return isYes === undefined || /x/i.test(cell) ? cell : this.yesAndNo[isYes ? 'yes' : 'no'];
  }

  /** Asks what the words that were not understood mean, the commonest first. */
  questions(): Question[] {
    const parts = [...this.ownWords.values()]
      .sort((a, b) => b.rowCount - a.rowCount)
      .filter(({ id }, index) => index < MOST_WORDS_ASKED_ABOUT || this.mustBeAnswered.has(id));
    if (!this.heading || parts.length === 0) return [];
    const isOptional = [...this.mustBeAnswered].every((id) => this.answers[id]);
    const question = meaningsQuestion(this.field, this.heading, parts, this.answers);
    return [{ ...question, id: `${question.id}${this.block ?? ''}`, isOptional }];
  }
}

export function fieldColumns(layout: Layout, answers: Answers): FieldColumn[] {
  const { columns, headers } = layout;
  const placed = placeColumns(layout);
  const together = groupBy([...placed.keys()], (index) => `${placed[index]?.use} ${placed[index]?.block}`);
  const own = [...together.values()].flatMap((indexes) => {
    const { use: field, block } = placed[indexes[0]] as PlacedColumn;
    if (!field || field === 'custom') return [];
    const heading = indexes.map((index) => headers[index]).join(' / ') || importFieldLabel(field);
    return new FieldColumn(field, indexes, heading, answers, block);
  });
  const indexesOf = groupBy([...columns.keys()], (index) => columns[index]);
  const implied = IMPLIED_BY.flatMap(([field, source]) => {
    const indexes = indexesOf.get(source);
    return indexes && !indexesOf.has(field) ? new FieldColumn(field, indexes, undefined, answers) : [];
  });
  return [...own, ...implied];
}
