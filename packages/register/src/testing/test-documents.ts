import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extractText } from 'unpdf';
import type { PdfSources } from '../documents/document.types';

function font(weight: string): Uint8Array {
  return readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
}

/** The app's own fonts, and these photos by hash. */
export function nodePdfSources(photos = new Map<string, Uint8Array>()): PdfSources {
  return {
    fonts: { normal: font('400Regular'), bold: font('600SemiBold') },
    readPhoto: async (hash) => photos.get(hash),
  };
}

/** Each page's text as PDF.js reads it, with single spaces. */
export async function readPdf(bytes: Uint8Array): Promise<string[]> {
  return (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));
}
