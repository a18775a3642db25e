import { refuse, t } from '@hei/shared';
import { notice } from '../blocks';
import type { Block, DocumentJob, PaperSize, PdfSources, PrintedDocument } from '../document.types';
import { partOf, pause } from '../job';
import { drawCharts, drawFigures } from './draw-figures';
import { drawHeadAndFoot, drawTitle, LOGO_BOX, reserveContents, type ContentsEntry } from './draw-frame';
import { drawPhotos, fitPicture } from './draw-photos';
import { drawTable } from './draw-table';
import { drawBlanks, drawFacts, drawHeading, drawNotice, drawParagraph } from './draw-text';
import { GAP, Pages } from './pages';

/** About 3,000 pages. */
const MOST_ROWS = 100_000;
/** Work is counted in table rows. */
const WORK = { photo: 50, page: 3, betweenPauses: 150 };
/** What must fit under a heading, so that it is not left alone at the foot of a page. */
const ROOM_UNDER_HEADING: Partial<Record<Block['kind'], number>> = { photos: 250, blanks: 175 };
const USUAL_ROOM = 140;

interface Printing extends PdfSources {
  paper: PaperSize;
  /** For the foot of each page. */
  madeBy: string;
}

type Advance = (work: number) => Promise<void>;

function pacer(job: DocumentJob, total: number): Advance {
  let done = 0;
  let pausedAt = 0;
  return async (work) => {
    done += work;
    if (done - pausedAt < WORK.betweenPauses) return;
    pausedAt = done;
    await pause(job, done / total);
  };
}

function workOf(block: Block): number {
  if (block.kind === 'photos') return block.photos.length * WORK.photo;
  return block.kind === 'table' ? block.rows.length : 0;
}

function drawBlock(
  pages: Pages,
  block: Exclude<Block, { kind: 'contents' }>,
  sources: PdfSources,
  advance: Advance,
): void | Promise<void> {
  switch (block.kind) {
    case 'table':
      return drawTable(pages, block, advance);
    case 'photos':
      return drawPhotos(pages, block.photos, sources, (count) => advance(count * WORK.photo));
    case 'text':
      return drawParagraph(pages, block);
    case 'facts':
      return drawFacts(pages, block.facts);
    case 'notice':
      return drawNotice(pages, block);
    case 'blanks':
      return drawBlanks(pages, block);
    case 'figures':
      return drawFigures(pages, block.figures);
    case 'charts':
      return drawCharts(pages, block.charts);
  }
}

export async function writePdf(document: PrintedDocument, printing: Printing, job: DocumentJob): Promise<Uint8Array> {
  const { kindName, site } = document;
  const sections = document.sections
    .map((each) => ({
      ...each,
      blocks: each.blocks.flatMap((block) => (block.kind === 'table' && block.onPaper) || block),
    }))
    .filter(({ blocks }) => blocks.length > 0);
  const work = sections.flatMap(({ blocks }) => blocks).reduce((sum, block) => sum + workOf(block), 0);
  if (work > MOST_ROWS) refuse('too-long', t('documents.tooLong', { max: MOST_ROWS }));

  const pages = new Pages(printing.paper, printing.fonts);
  // jsPDF writes properties a byte to a character, so users' text stays out of them.
  pages.pdf.setProperties({ title: kindName });
  drawTitle(pages, document);

  const advance = pacer(partOf(job, 0, 0.85), work);
  const runningTitles = new Map<number, string>();
  let entries: ContentsEntry[] = [];
  let fillContents: ReturnType<typeof reserveContents> | undefined;
  for (const [index, { title, startsPage, runningTitle, blocks }] of sections.entries()) {
    if (startsPage) pages.need(Infinity);
    if (runningTitle) runningTitles.set(pages.number, runningTitle);
    if (title) {
      drawHeading(pages, title, ROOM_UNDER_HEADING[(blocks[0] as Block).kind] ?? USUAL_ROOM);
      entries.push({ title, page: pages.number });
    }
    for (const block of blocks) {
      if (block.kind === 'contents') {
        entries = [];
        fillContents = reserveContents(pages, sections.length - index - 1);
      } else await drawBlock(pages, block, printing, advance);
      pages.y += GAP;
    }
    pages.y += GAP / 2;
  }

  // The head and foot are drawn later, but their codes need the note too.
  const [siteName, madeBy] = [pages.printable(site?.name ?? ''), pages.printable(printing.madeBy)];
  if (pages.hasCodes) drawNotice(pages, notice('neutral', t('documents.codes.title'), t('documents.codes.text')));
  fillContents?.(entries);

  const logo = site?.logo ? await fitPicture(pages, printing, site.logo, LOGO_BOX) : undefined;
  const count = pages.pdf.getNumberOfPages();
  const advancePages = pacer(partOf(job, 0.85, 0.95), count * WORK.page);
  let runningTitle = document.title;
  for (let page = 1; page <= count; page++) {
    pages.pdf.setPage(page);
    runningTitle = runningTitles.get(page) ?? runningTitle;
    drawHeadAndFoot(pages, { siteName, logo, kindName, runningTitle, madeBy });
    await advancePages(WORK.page);
  }
  return new Uint8Array(pages.pdf.output('arraybuffer'));
}
