import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, jest, test } from '@jest/globals';
import { readSheets } from '../../platform/spreadsheet';

test('a workbook is unpacked without the compression streams that phones lack, while the screen gets turns', async () => {
  const rows = Array.from({ length: 200 }, (_, index) => [`P-${index}`, 'Überdruck']);
  const script = `import { writeXlsx } from 'hucre/xlsx';
    process.stdout.write(await writeXlsx({ sheets: [{ name: 'Register', rows: ${JSON.stringify(rows)} }] }));`;
  const bytes = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: join(__dirname, '../../../../../packages/register'),
  });
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 50));
  const turns = jest.spyOn(globalThis, 'setTimeout');
  const sheets = await readSheets({ size: bytes.length, bytes: async () => new Uint8Array(bytes) });
  expect(sheets).toMatchObject([{ name: 'Register', rows }]);
  expect(turns.mock.calls.length).toBeGreaterThan(3);
});
