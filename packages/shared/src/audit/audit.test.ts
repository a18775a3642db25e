import { describe, expect, it } from 'vitest';
import type { Qualification, Revision } from '../records';
import {
  certificateIdOf,
  certificateNumbers,
  competenceOn,
  identifyFile,
  qualificationsOf,
  relaxedBy,
  standingOn,
} from '.';

const held = (validFrom: string, expiresOn: string, fields = {}) =>
  ({ person: 'José Silva', highestGrade: 'detailed', validFrom, expiresOn, ...fields }) as Qualification;

describe('competence', () => {
  const history = [held('2020-03-01', '2025-02-28'), held('2025-06-01', '2027-05-31', { highestGrade: 'close' })];

  it.each([
    ['2020-02-29', 'visual', 'none'],
    ['2020-03-01', 'detailed', 'valid'],
    ['2025-02-28', 'detailed', 'valid'],
    ['2025-03-01', 'visual', 'lapsed'],
    ['2025-06-01', 'close', 'valid'],
    ['2025-06-01', 'detailed', 'lapsed'],
  ] as const)('on %s, for a %s, is %s', (day, grade, status) => {
    expect(competenceOn(history, day, grade).status).toBe(status);
  });

  it('does not cover a grade that was never held', () => {
    expect(competenceOn(history.slice(1), '2026-01-01', 'detailed').status).toBe('out-of-scope');
  });

  it('gives 60 days of notice', () => {
    expect(['2027-04-01', '2027-04-02', '2027-06-01'].map((day) => standingOn(history, day))).toEqual([
      'valid',
      'expiring',
      'lapsed',
    ]);
  });

  it('matches any spelling of a name, unless two people share it', () => {
    const all = [
      ...history,
      held('2020-01-01', '2021-01-01', { otherNames: 'J. Silva; JS' }),
      held('2020-01-01', '2030-01-01', { person: 'Jo Smith', otherNames: 'JS' }),
    ];
    expect(['JOSE  SILVA', 'j silva', 'JS', ''].map((name) => qualificationsOf(all, name).length)).toEqual([
      3, 3, 0, 0,
    ]);
  });
});

it.each([
  ['Sira 10ATEX1234X', ['Sira 10ATEX1234X']],
  ['PTB 00 ATEX 3108 X', ['PTB 00 ATEX 3108 X']],
  ['BVS 14 ATEX E 085 X', ['BVS 14 ATEX E 085 X']],
  ['Sira 10ATEX1234X / IECEx SIR 10.0001X', ['Sira 10ATEX1234X', 'IECEx SIR 10.0001X']],
  ['IECEx BAS 06.0013X Baseefa06ATEX0056X', ['IECEx BAS 06.0013X', 'Baseefa06ATEX0056X']],
  ['Sira 10ATEX1234X Issue 3, IECEx SIR 10.0001 (Rev. 2)', ['Sira 10ATEX1234X', 'IECEx SIR 10.0001']],
  ['Baseefa06ATEX0056X/2', ['Baseefa06ATEX0056X']],
  ['N/A', []],
])('reads the certificate field %s', (text, numbers) => {
  expect(certificateNumbers(text)).toEqual(numbers);
});

it('gives one id to the spellings of a certificate number', () => {
  expect(certificateIdOf('SIRA 10 ATEX 1234 X')).toBe(certificateIdOf('Sira10ATEX1234'));
  expect(certificateIdOf('Sira 10ATEX1234U')).not.toBe(certificateIdOf('Sira 10ATEX1234'));
});

it('takes a file for what its bytes are', () => {
  const bytes = (text: string) => new TextEncoder().encode(text);
  expect(identifyFile('../plan.html', bytes('%PDF-1.7'))).toEqual({
    name: '..-plan.html.pdf',
    format: 'pdf',
    mimeType: 'application/pdf',
  });
  for (const text of ['<html>%PDF-', '<svg/>', ''])
    expect(() => identifyFile('a.pdf', bytes(text))).toThrow('not a PDF');
});

it.each([
  ['equipment', 'likelihood', 4, 3, 'risk'],
  ['equipment', 'movable', 'yes', undefined, 'risk'],
  ['equipment', 'status', 'active', 'removed', 'removal'],
  ['area', 'zone', 21, 2, 'zone'],
  ['area', 'tempClass', 'T4', undefined, 'zone'],
  ['area', 'maxSurfaceTemp', 120, undefined, 'zone'],
  ['site', 'highFixDays', undefined, 30, 'extension'],
  ['lot', 'chosenPercent', 50, 20, 'sampling'],
  ['qualification', 'expiresOn', '2026-01-01', '2027-01-01', 'competence'],
  ['certificate', 'specialConditions', 'Keep dry', undefined, 'conditions'],
])('takes %s %s from %s to %s as relaxing, and not the reverse', (entity, field, from, to, kind) => {
  expect(relaxedBy({ entity, changes: [{ field, from, to }] } as Revision)).toBe(kind);
  expect(relaxedBy({ entity, changes: [{ field, from: to, to: from }] } as Revision)).toBeUndefined();
});
