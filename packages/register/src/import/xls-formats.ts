import CFB from 'cfb';
import type { Cell, Sheet as Worksheet } from 'hucre/xlsx';

// hucre reads an .xls file's values, but not their number formats or which sheets are hidden. Those are read here.

const RECORD = { end: 0x0a, sheet: 0x85, numberRun: 0xbd, style: 0xe0, format: 0x41e };
/** A formula, a shared text, a number, a text and a short number. Each starts with its row, column and style. */
const CELL_RECORDS = [0x06, 0xfd, 0x203, 0x204, 0x27e];
const BUILT_IN_FORMATS = { 2: '0.00', 9: '0%', 10: '0.00%' };

function* recordsFrom(stream: DataView, start: number): Generator<[type: number, data: DataView]> {
  for (let at = start; stream.getUint16(at, true) !== RECORD.end;) {
    const size = stream.getUint16(at + 2, true);
    yield [stream.getUint16(at, true), new DataView(stream.buffer, at + 4, size)];
    at += 4 + size;
  }
}

function formatCode(data: DataView): string {
  const isWide = data.getUint8(4) & 1;
  const codeAt = (index: number): number => (isWide ? data.getUint16(5 + 2 * index, true) : data.getUint8(5 + index));
  return Array.from({ length: data.getUint16(2, true) }, (_, index) => String.fromCharCode(codeAt(index))).join('');
}

function formattedCells(
  { rows }: Worksheet,
  records: Iterable<[number, DataView]>,
  formatOfStyle: (string | undefined)[],
): Map<string, Cell> {
  const cells = new Map<string, Cell>();
  for (const [type, data] of records) {
    // A run has six bytes for each of its cells, and six of its own.
    const count = type === RECORD.numberRun ? data.byteLength / 6 - 1 : Number(CELL_RECORDS.includes(type));
    for (let index = 0; index < count; index++) {
      const [row, column] = [data.getUint16(0, true), data.getUint16(2, true) + index];
      const numFmt = formatOfStyle[data.getUint16(4 + 6 * index, true)];
      if (numFmt) cells.set(`${row},${column}`, { value: rows[row]?.[column] ?? null, style: { numFmt } } as Cell);
    }
  }
  return cells;
}

/** The visible ones of the file's `sheets`, with the number formats of their cells. */
export function withXlsFormats(bytes: Uint8Array, sheets: Worksheet[]): Worksheet[] {
  const content = CFB.find(CFB.parse(bytes), '/Workbook')?.content ?? [];
  const stream = new DataView(Uint8Array.from(content).buffer);
  const formats: Record<number, string> = { ...BUILT_IN_FORMATS };
  const styles: number[] = [];
  const listed: { start: number; isHidden: boolean }[] = [];
  for (const [type, data] of recordsFrom(stream, 0)) {
    if (type === RECORD.format) formats[data.getUint16(0, true)] = formatCode(data);
    if (type === RECORD.style) styles.push(data.getUint16(2, true));
    if (type === RECORD.sheet) listed.push({ start: data.getUint32(0, true), isHidden: (data.getUint8(4) & 3) > 0 });
  }
  const formatOfStyle = styles.map((id) => formats[id]);
  return listed.flatMap(({ start, isHidden }, index) => {
    const sheet = sheets[index];
    if (!sheet || isHidden) return [];
    return { ...sheet, cells: formattedCells(sheet, recordsFrom(stream, start), formatOfStyle) };
  });
}
