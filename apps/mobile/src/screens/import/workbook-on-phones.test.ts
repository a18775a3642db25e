import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { readSheets } from '../../platform/spreadsheet';

test('a workbook is unpacked without the compression streams that phones lack', async () => {
  const rows = Array.from({ length: 200 }, (_, index) => [`P-${index}`, 'Überdruck']);
  const script = `import { writeXlsx } from 'hucre/xlsx';
    process.stdout.write(await writeXlsx({ sheets: [{ name: 'Register', rows: ${JSON.stringify(rows)} }] }));`;
  const bytes = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: join(__dirname, '../../../../../packages/register'),
  });
  const sheets = await readSheets({ size: bytes.length, bytes: async () => new Uint8Array(bytes) });
  expect(sheets).toMatchObject([{ name: 'Register', rows }]);
});
