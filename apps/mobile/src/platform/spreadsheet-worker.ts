import { readSpreadsheet } from '@hei/register/spreadsheet';
import { Refusal } from '@hei/shared';
import type { SheetsReply } from './spreadsheet.types';

async function replyTo(blob: Blob): Promise<SheetsReply> {
  try {
    const bytes = async (): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());
    return { sheets: await readSpreadsheet({ size: blob.size, bytes }) };
  } catch (error) {
    return error instanceof Refusal ? { problems: error.problems } : { error };
  }
}

self.onmessage = async ({ data }: MessageEvent<Blob>) => self.postMessage(await replyTo(data));
