import { expect, test } from 'vitest';
import { EPLS } from '../types/vocabulary.types';
import { assessSuitability } from './suitability';

test.each([
  [0, ['Ga']],
  [1, ['Ga', 'Gb']],
  [2, ['Ga', 'Gb', 'Gc']],
  [20, ['Da']],
  [21, ['Da', 'Db']],
  [22, ['Da', 'Db', 'Dc']],
])('Zone %i is served by %j', (zone, served) => {
  expect(EPLS.filter((epl) => assessSuitability({ epl }, { zone }).status === 'suitable')).toEqual(served);
});

test.each([
  [{ group: 'IIC', tempClass: 'T6' }, 'suitable', /^$/],
  [{ group: 'IIB', tempClass: 'T4', certNo: 'AB 01 ATEX 1234 X' }, 'suitable', /^$/],
  [{ group: 'IIA', tempClass: 'T4' }, 'unsuitable', /IIA does not cover/],
  [{ group: 'IIIC', tempClass: 'T4' }, 'unsuitable', /IIIC does not cover/],
  [{ tempClass: 'T3' }, 'unsuitable', /^T3 runs hotter[^.]*\.$/],
  [{ group: 'IIB', tempClass: 'T4', certNo: 'AB 01 ATEX 1234U' }, 'unsuitable', /component/],
  [{ group: 'IIB' }, 'unknown', /temperature class is not recorded/],
  [{ tempClass: 'T5' }, 'unknown', /group is not recorded/],
])('%j in a IIB T4 area is %s', (rating, status, reason) => {
  const result = assessSuitability({ epl: 'Gb', ...rating }, { zone: 1, gasGroup: 'IIB', tempClass: 'T4' });
  expect(result.status).toBe(status);
  expect(result.reasons.join(' ')).toMatch(reason);
});
