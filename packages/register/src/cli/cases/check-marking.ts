import { deepStrictEqual } from 'node:assert';
import { readMarking } from '@hei/shared';
import type { Step } from './case.types';

export function checkMarking({ text, on, do: kind, ...expected }: Extract<Step, { do: 'readMarking' }>): void {
  const { protection, epl = null, group = null, tempClass = null } = readMarking(text);
  const actual = { protection: protection.sort(), epl, group, tempClass };
  deepStrictEqual(actual, { ...actual, ...expected });
}
