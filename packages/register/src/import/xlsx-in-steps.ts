// hucre reads a sheet in one go, and a phone has no worker to do that in. So each few rows are handed to it as a small
// workbook of their own, with only the strings and styles that they use. Its row stream gives no formats or merges.
import { DecodeUTF8, strToU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import { readXlsx, type Cell, type Sheet as Worksheet } from 'hucre/xlsx';
import { LIMITS, refuseOver } from './limits';
import type { Pause } from './pause.types';

const PACKED_BYTES_AT_ONCE = 8192;
const XML_AT_ONCE = 32_768;
/** The parts that say where the others are. A sheet's own links lead only to drawings and comments. */
const INDEX_PART = /^\[Content_Types\]\.xml$|^(?:[^/]+\/)?_rels\//;

type ReadOptions = Parameters<typeof readXlsx>[1];
export type SheetTest = (sheet: { index: number; hidden?: boolean; veryHidden?: boolean }) => boolean;
/** XML by its name in the archive. */
type Parts = Record<string, string>;

interface Row {
  index: number;
  xml: string;
}

async function unpack(bytes: Uint8Array, sizes: Map<string, number>, pause: Pause): Promise<Parts> {
  const pieces = new Map<string, string[]>();
  const archive = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/i.test(file.name)) return;
    const texts: string[] = [];
    const decoder = new DecodeUTF8((text) => texts.push(text));
    let room = sizes.get(file.name) ?? 0;
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      if ((room -= chunk.length) < 0) throw new Error(`${file.name} is larger than it declares`);
      decoder.push(chunk, isLast);
    };
    pieces.set(file.name, texts);
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += PACKED_BYTES_AT_ONCE) {
    const end = start + PACKED_BYTES_AT_ONCE;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
    await pause();
  }
  return Object.fromEntries([...pieces].map(([name, texts]) => [name, texts.join('')]));
}

const startTag = (name: string): RegExp => new RegExp(`<(\\w+:)?${name}(?=[\\s/>])[^<>]*>`, 'g');
const rootOf = (xml: string): string | undefined => /<(?:\w+:)?(\w+)/.exec(xml)?.[1];

/** The text before, inside and after the element of that name. One that is missing or empty has nothing inside. */
function splitAround(xml: string, name: string): [string, string, string] {
  const tag = startTag(name);
  const start = tag.exec(xml);
  if (!start || start[0].endsWith('/>')) return [xml, '', ''];
  const end = xml.lastIndexOf(`</${start[1] ?? ''}${name}`);
  if (end < tag.lastIndex) throw new Error(`${name} is not closed`);
  return [xml.slice(0, tag.lastIndex), xml.slice(tag.lastIndex, end), xml.slice(end)];
}

/** Each `child` element of `parent`, as it is written. */
async function childrenOf(xml: string, parent: string, child: string, pause: Pause): Promise<string[]> {
  const [, inside] = splitAround(xml, parent);
  const children: string[] = [];
  const tag = startTag(child);
  for (let start = tag.exec(inside)?.index; start !== undefined;) {
    const next = tag.exec(inside)?.index;
    if (children.push(inside.slice(start, next)) % 100 === 0) await pause();
    start = next;
  }
  return children;
}

function* batchesOf(rows: string[]): Generator<Row[]> {
  let batch: Row[] = [];
  let size = 0;
  let index = -1;
  for (const xml of rows) {
    const number = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*\s)?r=["'][A-Z]*(\d+)/i.exec(xml)?.[1];
    index = number ? Number(number) - 1 : index + 1;
    if (index > LIMITS.rows) continue;
    batch.push({ index, xml });
    if ((size += xml.length) < XML_AT_ONCE) continue;
    yield batch;
    batch = [];
    size = 0;
  }
  yield batch;
}

/** Gathers the entries of a list that are used, and gives each its place among those. */
function subsetOf(list: string[], blank: string): { placeOf(index: string): number; xml(): string } {
  const places = new Map<number, number>();
  return {
    placeOf(index) {
      const place = places.get(Number(index)) ?? places.size;
      places.set(Number(index), place);
      return place;
    },
    xml: () => [...places.keys()].map((index) => list[index] ?? blank).join(''),
  };
}

/** The rows numbered from 1, and the strings and styles that they then point to. */
function standAlone(
  batch: Row[],
  allStrings: string[],
  allStyles: string[],
): Record<'rows' | 'strings' | 'styles', string> {
  const strings = subsetOf(allStrings, '<si/>');
  const styles = subsetOf(allStyles, '<xf/>');
  const rows = batch.map(({ xml }, place) =>
    xml
      .replace(/<(?:\w+:)?(?:row|c)\s[^<>]*/g, (tag) =>
        tag
          .replace(/(\sr=["'][A-Z]*)\d+/i, (_, start: string) => start + (place + 1))
          .replace(/(\ss=["'])(\d+)/, (_, start: string, index: string) => start + styles.placeOf(index)),
      )
      .replace(
        /(\st=["']s["'][^<>/]*>\s*(?:<(?:\w+:)?f\b[^<]*(?:<\/[^<>]*>\s*)?)?<(?:\w+:)?v\b[^<>]*>\s*)(\d+)/g,
        (_, start: string, index: string) => start + strings.placeOf(index),
      ),
  );
  return { rows: rows.join(''), strings: strings.xml(), styles: styles.xml() };
}

async function readParts(parts: Parts, options: ReadOptions): Promise<Worksheet[]> {
  const files = Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]));
  return (await readXlsx(zipSync(files, { level: 0 }), options)).sheets;
}

/** The wanted sheets with their merges. In place of its rows, each has one cell, which names its part. */
function readOutlines(parts: Parts, index: Parts, sheets: SheetTest): Promise<Worksheet[]> {
  const outlines = { ...index };
  for (const [name, xml] of Object.entries(parts)) {
    if (rootOf(xml) !== 'worksheet') continue;
    const [, merges] = splitAround(xml.slice(xml.lastIndexOf('sheetData>')), 'mergeCells');
    const row = `<row><c t="inlineStr"><is><t>${encodeURIComponent(name)}</t></is></c></row>`;
    outlines[name] = `<worksheet><sheetData>${row}</sheetData><mergeCells>${merges}</mergeCells></worksheet>`;
  }
  return readParts(outlines, { sheets });
}

/** The wanted sheets of an .xlsx file. `sizes` is what each part declares that it unpacks to. */
export async function* xlsxSheetsInSteps(
  bytes: Uint8Array,
  sizes: Map<string, number>,
  options: ReadOptions & { sheets: SheetTest },
  pause: Pause,
): AsyncGenerator<Worksheet> {
  const parts = await unpack(bytes, sizes, pause);
  const partWith = (root: string): [string, string] =>
    Object.entries(parts).find(([, xml]) => rootOf(xml) === root) ?? [root, ''];
  const [workbookName, workbookXml] = partWith('workbook');
  const [stringsName, stringsXml] = partWith('sst');
  const [stylesName, stylesXml] = partWith('styleSheet');
  const [beforeNames, , afterNames] = splitAround(workbookXml, 'definedNames');
  const index = Object.fromEntries(Object.entries(parts).filter(([name]) => INDEX_PART.test(name)));
  index[workbookName] = beforeNames + afterNames;
  const allStrings = await childrenOf(stringsXml, 'sst', 'si', pause);
  const allStyles = await childrenOf(stylesXml, 'cellXfs', 'xf', pause);
  const [, formats] = splitAround(stylesXml, 'numFmts');

  const outlines = await readOutlines(parts, index, options.sheets);
  refuseOver('sheets', outlines.length);
  for (const outline of outlines) {
    const name = decodeURIComponent(String(outline.rows[0]?.[0]));
    const sheet = { ...outline, rows: [] as Worksheet['rows'], cells: new Map<string, Cell>() };
    let cellCount = 0;
    for (const batch of batchesOf(await childrenOf(parts[name] ?? '', 'sheetData', 'row', pause))) {
      const { rows, strings, styles } = standAlone(batch, allStrings, allStyles);
      const small = {
        ...index,
        [name]: `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
        [stringsName]: `<sst>${strings}</sst>`,
        [stylesName]: `<styleSheet><numFmts>${formats}</numFmts><cellXfs>${styles}</cellXfs></styleSheet>`,
      };
      const [piece] = await readParts(small, { ...options, sheets: (found) => found.name === outline.name });
      const indexOf = (place: number | string): number => (batch[Number(place)] as Row).index;
      piece?.rows.forEach((values, place) => {
        if (values.every((value) => value === null)) return;
        sheet.rows[indexOf(place)] = values;
        refuseOver('cells', (cellCount += values.length));
      });
      piece?.cells?.forEach((cell, at) =>
        sheet.cells.set(
          at.replace(/^\d+/, (place) => String(indexOf(place))),
          cell,
        ),
      );
      await pause();
    }
    yield sheet;
  }
}
