import { readSpreadsheet } from '@hei/register/spreadsheet';
import { Refusal } from '@hei/shared';
import type { SheetsReply } from './spreadsheet.types';

interface SheetsRequest {
  blob: Blob;
  encoding?: string;
}

async function replyTo({ blob, encoding }: SheetsRequest): Promise<SheetsReply> {
  try {
    const bytes = async (): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());
    return { sheets: await readSpreadsheet({ size: blob.size, bytes }, encoding) };
  } catch (error) {
    return error instanceof Refusal ? { problems: error.problems } : { error };
  }
}

self.onmessage = async ({ data }: MessageEvent<SheetsRequest>) => self.postMessage(await replyTo(data));
