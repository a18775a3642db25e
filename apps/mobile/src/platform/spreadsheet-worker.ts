import { readSpreadsheet } from '@hei/register/spreadsheet';
import { answerWith } from './worker-calls';

answerWith(({ blob, encoding }: { blob: Blob; encoding?: string }) => {
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());
  return readSpreadsheet({ size: blob.size, bytes }, encoding);
});
