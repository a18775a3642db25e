import { readFileSync } from 'node:fs';
import { describeAuditPack, makePdf, makeWorkbook, usualPackPeriod, type Describe } from '@hei/register';
import { addPlant, openTestRegister } from '@hei/register/testing';
import { expect, jest, test } from '@jest/globals';

test('documents are written with a phone’s TextDecoder, and with no browser', async () => {
  expect(() => new TextDecoder('latin1')).toThrow();
  // React Native sets this up at launch, and its jest preset does not.
  jest.requireActual('react-native/Libraries/Core/setUpNavigator');
  const folder = require.resolve('@expo-google-fonts/inter/package.json').replace('package.json', '');
  const font = new Uint8Array(readFileSync(`${folder}400Regular/Inter_400Regular.ttf`));
  const register = await openTestRegister();
  await addPlant(register, 2);
  const pack: Describe = (opened, job) => describeAuditPack(opened, usualPackPeriod('2027-01-06'), job);

  const pdf = await makePdf(register, pack, { fonts: { normal: font, bold: font }, readPhoto: async () => undefined });
  expect(Buffer.from(pdf.bytes).toString('latin1')).toMatch(/^%PDF-[^]*FontFile2[^]*%%EOF$/);
  expect(Buffer.from((await makeWorkbook(register, pack)).bytes).includes('xl/worksheets/sheet9.xml')).toBe(true);
});
