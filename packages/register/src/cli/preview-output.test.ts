import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { previewOutput } from './preview-output';

const outputOf = (name, nameplate = false) =>
  previewOutput(fileURLToPath(new URL(`../../../../fixtures/registers/${name}`, import.meta.url)), { nameplate });

test('a register prints the same as a spreadsheet saved it, and its nameplates on request', async () => {
  const clean = await outputOf('clean.csv');
  expect(clean.rows).toHaveLength(12);
  expect(JSON.stringify(await outputOf('as-saved.csv'))).toBe(JSON.stringify(clean));
  expect((await outputOf('as-saved.csv', true)).rows[3]).toEqual({
    ...clean.rows[3],
    marking: 'EEx de IIB T3',
    eplInferred: true,
    group: 'IIB',
    tempClass: 'T3',
  });
});

test('a file that cannot be read gives its cause as a problem', async () => {
  expect(await outputOf('missing.csv')).toMatchObject({ rows: [], problems: [{ code: 'unreadable' }], isRead: false });
});
