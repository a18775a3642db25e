import { strFromU8 } from 'fflate';
import { jsPDF, type Font } from 'jspdf';
import type { PaperSize, PdfSources, Tone } from '../document.types';

// Lengths are in points.
export const MARGIN = { side: 42, top: 82, bottom: 54 };
export const GAP = 10;
const FONT = 'Inter';
const LINE_HEIGHT = 1.3;

/** Paper is white whatever the theme. These stay legible on a monochrome printer. */
export const INK = { text: '#262626', soft: '#595959', rule: '#D0D5DB', wash: '#F1F4F7', heading: '#12355B' };
export const TONES: Record<Tone, { ink: string; tint: string }> = {
  pass: { ink: '#2E7D32', tint: '#E8F5E9' },
  warning: { ink: '#A85400', tint: '#FFF3E0' },
  fail: { ink: '#C62828', tint: '#FFEBEE' },
  neutral: { ink: INK.soft, tint: INK.wash },
  primary: { ink: INK.heading, tint: '#E9F0F8' },
};

export interface TextStyle {
  size: number;
  bold?: boolean;
  ink?: string;
  align?: 'right' | 'center';
}

/** Text that is ready to be drawn at any height on any page. Each line is in PDF operators. */
export interface TypesetText {
  lines: string[];
  ink: string;
}

/** What jsPDF offers its plug-ins, but leaves out of its types. */
interface PluginApi {
  pdfEscape16(text: string, font: Font): string;
  internal: { write(operators: string): void };
}

export const BODY: TextStyle = { size: 9 };
export const SMALL: TextStyle = { size: 7.5, ink: INK.soft };
export const SUBHEADING: TextStyle = { size: 9.5, bold: true };

export const heightOf = (lineCount: number, { size }: TextStyle): number => lineCount * size * LINE_HEIGHT;

/** A PDF being written from top to bottom. */
export class Pages {
  readonly pdf: jsPDF;
  readonly left = MARGIN.side;
  readonly right: number;
  readonly width: number;
  readonly bottom: number;
  y = MARGIN.top;
  /** Whether a character has had to be printed as its code. */
  hasCodes = false;
  private readonly font: { characterToGlyph(code: number): number };

  constructor(paper: PaperSize, fonts: PdfSources['fonts']) {
    this.pdf = new jsPDF({ unit: 'pt', format: paper, compress: true, putOnlyUsedFonts: true, floatPrecision: 3 });
    for (const [weight, bytes] of Object.entries(fonts)) {
      this.pdf.addFileToVFS(`${weight}.ttf`, strFromU8(bytes, true));
      this.pdf.addFont(`${weight}.ttf`, FONT, weight);
    }
    this.font = this.pdf.setFont(FONT, 'normal').setLineHeightFactor(LINE_HEIGHT).getFont().metadata as Pages['font'];
    this.right = this.pdf.internal.pageSize.getWidth() - MARGIN.side;
    this.width = this.right - this.left;
    this.bottom = this.pdf.internal.pageSize.getHeight() - MARGIN.bottom;
  }

  get number(): number {
    return this.pdf.getCurrentPageInfo().pageNumber;
  }

  /** jsPDF drops a character that the font lacks, or that takes two code units. This spells it as [U+6C34]. */
  printable(text: string): string {
    return text
      .normalize()
      .replace(/\r\n?/g, '\n')
      .replace(/[^\n -~]/gu, (character) => {
        const code = character.codePointAt(0) as number;
        if (character === '\t') return ' ';
        if (character.length === 1 && code > 0x9f && this.font.characterToGlyph(code)) return character;
        this.hasCodes = true;
        return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
      });
  }

  private use({ size, bold }: TextStyle): jsPDF {
    return this.pdf.setFont(FONT, bold ? 'bold' : 'normal').setFontSize(size);
  }

  widthOf(text: string, style: TextStyle): number {
    return this.use(style).getTextWidth(this.printable(text));
  }

  /** Pass `mostLines` only for text that the document also gives in full. */
  wrap(text: string, width: number, style: TextStyle, mostLines = Infinity): string[] {
    if (!text) return [];
    const all = this.use(style).splitTextToSize(this.printable(text), width) as string[];
    if (all.length <= mostLines) return all;
    return [...all.slice(0, mostLines - 1), `${all[mostLines - 1]?.slice(0, -2)}…`];
  }

  /** Draws at a place on this page, and gives the height used. */
  write(text: string | string[], x: number, top: number, style: TextStyle): number {
    const wrapped = typeof text === 'string' ? [this.printable(text)] : text;
    const { size, align, ink = INK.text } = style;
    if (wrapped.length > 0)
      this.use(style)
        .setTextColor(ink)
        .text(wrapped, x, top + size, { align });
    return heightOf(wrapped.length, style);
  }

  /** For tables. `write` would measure and encode each repeated cell again, which takes several times as long. */
  typeset(wrapped: string[], x: number, style: TextStyle): TypesetText {
    const { size, align, ink = INK.text } = style;
    const font = this.use(style).getFont();
    const lines = wrapped.map((line, index) => {
      const left = align ? x - this.pdf.getTextWidth(line) / (align === 'center' ? 2 : 1) : x;
      const drop = size + heightOf(index, style);
      const glyphs = this.plugin.pdfEscape16(line, font);
      return `BT /${font.id} ${size} Tf ${left.toFixed(1)} -${drop.toFixed(1)} Td <${glyphs}> Tj ET`;
    });
    return { lines, ink };
  }

  /** Draws these side by side on this page: all their lines, or those of the range given. */
  writeTypeset(texts: TypesetText[], top: number, fromLine = 0, toLine = Infinity): void {
    const { internal } = this.plugin;
    internal.write(`q 1 0 0 1 0 ${(this.bottom + MARGIN.bottom - top).toFixed(2)} cm`);
    let inkInUse = '';
    for (const { lines, ink } of texts) {
      if (ink !== inkInUse) this.pdf.setFillColor(ink);
      inkInUse = ink;
      for (const line of lines.slice(fromLine, toLine)) internal.write(line);
    }
    internal.write('Q');
  }

  private get plugin(): PluginApi {
    return this.pdf as unknown as PluginApi;
  }

  /** Draws from the current position, over as many pages as it takes. */
  flow(text: string, style: TextStyle, width = this.width): void {
    for (const line of this.wrap(text, width, style)) {
      this.need(heightOf(1, style));
      this.y += this.write([line], this.left, this.y, style);
    }
  }

  fill(x: number, y: number, width: number, height: number, colour: string): void {
    this.pdf.setFillColor(colour).rect(x, y, width, height, 'F');
  }

  frame(x: number, y: number, width: number, height: number, colour = INK.rule): void {
    this.pdf.setDrawColor(colour).setLineWidth(0.6).rect(x, y, width, height, 'S');
  }

  rule(y: number, colour = INK.rule, weight = 0.5): void {
    this.pdf.setDrawColor(colour).setLineWidth(weight).line(this.left, y, this.right, y);
  }

  /** The width of each of so many equal columns, and where each begins. */
  columns(count: number, gap = GAP): { width: number; leftOf: (index: number) => number } {
    const width = (this.width - gap * (count - 1)) / count;
    return { width, leftOf: (index) => this.left + index * (width + gap) };
  }

  /** Turns the page unless this much room is left, or the page is still blank. */
  need(height: number): void {
    if (this.y + height <= this.bottom || this.y === MARGIN.top) return;
    this.pdf.addPage();
    this.y = MARGIN.top;
  }
}
