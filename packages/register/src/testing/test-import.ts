import type { ImportChoices } from '../import/import.types';
import { previewImport, runImport } from '../import/import-register';
import type { ImportPlan } from '../import/plan-import';
import { readSpreadsheet } from '../import/read-spreadsheet';
import type { Register } from '../register';
import { AGREED } from '.';

export async function previewFile(
  register: Register,
  file: string | Uint8Array,
  choices: Partial<ImportChoices> = {},
): Promise<ImportPlan> {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  const sheets = await readSpreadsheet({ size: bytes.length, bytes: async () => bytes });
  return previewImport(register, sheets, { answers: {}, ...choices });
}

export async function importFile(
  register: Register,
  file: string | Uint8Array,
  choices?: Partial<ImportChoices>,
): Promise<ImportPlan> {
  const plan = await previewFile(register, file, choices);
  await runImport(register, plan, AGREED);
  return plan;
}

export async function textOf(pieces: AsyncIterable<string>): Promise<string> {
  let text = '';
  for await (const piece of pieces) text += piece;
  return text;
}
