import type { Sheet } from '@hei/register';
import type { PickedFile } from './files.types';

/** The readers are large, so they load on first use. */
export async function readSheets(file: PickedFile, encoding?: string): Promise<Sheet[]> {
  return (await import('@hei/register/spreadsheet')).readSpreadsheet(file, encoding);
}
