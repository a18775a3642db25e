import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { runCase } from './cases/run-case';

const FOLDER = new URL('../../../../fixtures/cases/', import.meta.url);
const read = (file) => JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8'));

// Local noon is the day before in UTC for the first, and the day after for the second.
describe.each([
  ['Pacific/Kiritimati', -840],
  ['Etc/GMT+12', 720],
  ['America/Santiago', 180],
])('in %s', (zone, offset) => {
  beforeAll(() => vi.stubEnv('TZ', zone));
  afterAll(() => vi.unstubAllEnvs());

  it.each(readdirSync(FOLDER))('%s', async (file) => {
    expect(new Date('2027-01-06T12:00:00Z').getTimezoneOffset()).toBe(offset);
    await expect(runCase(read(file))).resolves.toBeUndefined();
  });
});

describe('the runner', () => {
  it('fails a case whose expected date is wrong', async () => {
    const wrong = read('grades-rotate.json');
    wrong.steps.at(-1).equipment.E01[2] = '2035-01-07';
    await expect(runCase(wrong)).rejects.toThrow(/Step 10 \(expect/);
  });

  it('fails a step with a key that it does not know', async () => {
    const wrong = read('grades-rotate.json');
    wrong.steps.at(-1).overdueFaults = 0;
    await expect(runCase(wrong)).rejects.toThrow('overdueFaults');
  });

  it.each([{ lateFaults: 1 }, { suitability: { E01: 'unsuitable' } }, { home: { late: 0 } }])(
    'checks %j',
    async (keys) => {
      const wrong = read('grades-rotate.json');
      Object.assign(wrong.steps.at(-1), keys);
      await expect(runCase(wrong)).rejects.toThrow(/Step 10 \(expect/);
    },
  );

  it('fails a case that expects a refusal which does not come', async () => {
    const wrong = read('grades-rotate.json');
    wrong.steps[2].refused = 'nothing-due';
    await expect(runCase(wrong)).rejects.toThrow('should have been refused');
  });
});
