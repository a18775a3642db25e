import { beforeEach, expect, it } from 'vitest';
import * as api from '..';
import { readSpreadsheet } from '../import/read-spreadsheet';
import { addPlant, openTestRegister, type TestRegister } from '../testing';

let register: TestRegister;
let high: string;
let low: string;

beforeEach(async () => {
  register = await openTestRegister();
  const [equipmentId = ''] = (await addPlant(register, 1)).items;
  high = await api.raiseFault(register, { equipmentId, defect: '=Lid cracked', severity: 'high' });
  low = await api.raiseFault(register, { equipmentId, defect: 'Label faded', severity: 'low' });
  register.setToday('2027-03-20');
});

const tracked = async (id: string) => (await api.getFault(register, id)).fault;
const sheetOf = (...rows: string[][]) => [
  { name: 'Faults', rows: [['Backlog'], ['Fault ID', 'WO No.', 'Repair date', 'Work done'], ...rows] },
];
const preview = (...rows: string[][]) => api.previewWorkOrders(register, sheetOf(...rows));
const load = async (...rows: string[][]) => api.importWorkOrders(register, await preview(...rows));

async function exported(format: api.TableFormat) {
  const pieces: Buffer[] = [];
  for await (const piece of api.tableFile(api.faultsTable(register, { show: 'all' }), format))
    pieces.push(Buffer.from(piece));
  const bytes = new Uint8Array(Buffer.concat(pieces));
  return readSpreadsheet({ size: bytes.length, bytes: async () => bytes });
}

it('closes a low fault on its repair date, and leaves a high one for its re-check', async () => {
  await load([high, 'WO-1', '2027-01-09', 'New lid'], [low, 'WO-2', '15 Feb 2027']);
  expect(await tracked(high)).toMatchObject({
    isOpen: true,
    workOrder: 'WO-1',
    repair: { on: '2027-01-09', note: 'New lid' },
  });
  expect(await tracked(low)).toMatchObject({
    ending: { on: '2027-02-15' },
    repair: { note: 'Repaired under work order WO-2.' },
  });
});

it('closes nothing on a date alone', async () => {
  await load([low, 'TBA', '2027-02-15']);
  expect(await tracked(low)).toMatchObject({ state: 'repaired', workOrder: undefined });
});

it.each(['csv', 'xlsx'] as const)('finds nothing new in its own %s export', async (format) => {
  await load([high, '-0012', '2027-01-09'], [low, '0013', '2027-02-03']);
  expect(await api.previewWorkOrders(register, await exported(format))).toMatchObject({
    changes: [],
    refused: [],
    unchanged: 2,
  });
});

it('does not let an old file undo a failed re-check or a newer work order', async () => {
  await load([high, 'WO-1', '2027-03-20']);
  await api.actOnFault(register, high, { does: 'close', recheck: 'fail', note: 'Still cracked' });
  expect(await preview([high, 'WO-1', '2027-03-20'])).toMatchObject({ changes: [], unchanged: 1 });
  await api.actOnFault(register, high, { does: 'work-order', workOrder: 'WO-7' });
  expect((await preview([high, 'WO-1'])).refused[0]?.message).toContain('has since been changed');
});

it.each([
  ['', '2027-03-21', 'in the future'],
  ['', '2027-01-05', 'cannot be earlier'],
  ['', 'soon', 'is not a date'],
  ['4.00012E+11', '', 'has rounded'],
  ['x'.repeat(201), '', '200'],
])('refuses the row with %j and %j', async (workOrder, day, cause) => {
  expect(await preview([low, workOrder, day], [high, 'WO-1'])).toMatchObject({
    changes: [{ row: 4 }],
    refused: [{ row: 3, tagNo: 'E00', message: expect.stringContaining(cause) }],
  });
});

it('refuses an unknown fault, rows that disagree, and a file with no ids', async () => {
  expect(await preview(['nothing', 'WO-1'], [low, 'WO-2'], [low, 'WO-3'])).toMatchObject({
    changes: [],
    refused: [{ row: 3 }, { row: 4 }],
  });
  await expect(api.previewWorkOrders(register, [{ name: '', rows: [['Tag', 'Work order']] }])).rejects.toThrow(
    'No “Fault ID” column',
  );
});

it('asks how an ambiguous date is meant', async () => {
  const sheets = sheetOf([low, 'WO-1', '02/03/2027']);
  expect(await api.previewWorkOrders(register, sheets)).toMatchObject({ changes: [], ambiguousDate: '02/03/2027' });
  await api.importWorkOrders(register, await api.previewWorkOrders(register, sheets, 'month-first'));
  expect((await tracked(low)).ending?.on).toBe('2027-02-03');
});

it('loads nothing if a fault has been regraded since the preview', async () => {
  const plan = await preview([high, 'WO-1'], [low, 'WO-2', '2027-02-15']);
  await api.actOnFault(register, low, { does: 'regrade', severity: 'high', note: 'Worse than it looked' });
  await expect(api.importWorkOrders(register, plan)).rejects.toThrow('changed since the preview');
  expect((await tracked(high)).workOrder).toBeUndefined();
});
