import { deepStrictEqual } from 'node:assert';
import { readUid } from '@hei/shared';
import type { Step } from './case.types';

export function checkUid({ from, read, stored }: Extract<Step, { do: 'readUid' }>): void {
  const readings = readUid(from, read);
  // Where typed input has two readings the app asks which is meant, and `stored` is the answer.
  const chosen = readings.find((uid) => uid === stored) ?? readings[0] ?? null;
  deepStrictEqual(chosen, stored);
}
