export type CsvCell = string | number | undefined;

/** Without it, Excel reads the file in the computer's old code page and spoils the accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Where the list separator is a semicolon, Excel starts a new cell at one, or at a line break, whatever the quotes say.
const BEFORE_FORMULA = /(^|[;\t\r\n])(?=['" ]*[=+\-@＝＋－＠])/g;
const GUARD = /(^|[;\t\r\n])'(?=['" ]*[=+\-@＝＋－＠])/g;
const NEEDS_QUOTES = /[",\r\n\uFEFF]|^ | $/;
/** A register has millions of cells, and this one test passes most of them. */
const NEEDS_CARE = /[",;\t\r\n\uFEFF]|^[' =+\-@＝＋－＠]| $/;

/** Takes off the apostrophes that an export put before anything like a formula. */
export function unguard(text: string): string {
  return text.includes("'") ? text.replace(GUARD, '$1') : text;
}

function field(text: string): string {
  if (!NEEDS_CARE.test(text)) return text;
  const guarded = text.replace(BEFORE_FORMULA, "$1'");
  return NEEDS_QUOTES.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
}

function line(cells: readonly CsvCell[]): string {
  return cells.map((cell) => (typeof cell === 'string' ? field(cell) : cell)).join() + LINE_END;
}

/** A CSV file as pieces of text, one for each batch, in which no cell can run as a formula. */
export async function* csvFile<Item>(
  headings: readonly string[],
  batches: AsyncIterable<Item[]> | Iterable<Item[]>,
  cellsOf: (item: Item) => CsvCell[],
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + line(headings);
  for await (const batch of batches) if (batch.length > 0) yield batch.map((item) => line(cellsOf(item))).join('');
}
