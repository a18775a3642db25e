import { expect, test } from 'vitest';
import { EPLS } from '../types/vocabulary.types';
import { followMarking } from './follow-marking';
import { assessSuitability, verdictBasis } from './suitability';

const GAS = { zone: 1, gasGroup: 'IIB', tempClass: 'T4' };
const DUST = { zone: 21, dustGroup: 'IIIB', maxSurfaceTemp: 200 };

const marked = (marking, zone = 1) => ({ protection: [], ...followMarking({}, marking, zone) });

function judge(item, area) {
  const { status, needsAssessment } = assessSuitability(item, area);
  return needsAssessment ? `${status}, to assess` : status;
}

test.each([
  [0, ['Ga']],
  [1, ['Ga', 'Gb']],
  [2, ['Ga', 'Gb', 'Gc']],
  [20, ['Da']],
  [21, ['Da', 'Db']],
  [22, ['Da', 'Db', 'Dc']],
])('Zone %i is served by %j', (zone, served) => {
  const item = { protection: ['i'], group: zone < 20 ? 'IIC' : 'IIIC', tempClass: 'T6', surfaceTemp: 85 };
  expect(EPLS.filter((epl) => judge({ ...item, epl }, { zone, maxSurfaceTemp: 85 }) === 'suitable')).toEqual(served);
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
  const result = assessSuitability({ protection: ['d'], epl: 'Gb', ...rating }, GAS);
  expect(result.status).toBe(status);
  expect(result.reasons.join(' ')).toMatch(reason);
});

test.each([
  ['Ex db IIA T1 Gb', { zone: 1 }, 'unknown'],
  ['Ex db IIC T5 Gb', { zone: 1 }, 'unknown'],
  ['Ex db IIC T6 Gb', { zone: 1 }, 'suitable'],
  ['Ex e II T6', { zone: 1 }, 'suitable'],
  ['Ex tb IIIC T200°C Db', DUST, 'suitable'],
  ['Ex tb IIIC T201°C Db', DUST, 'unsuitable'],
  ['Ex tb IIIC T6 Db', DUST, 'unknown'],
  ['Ex tb IIIC T85°C Db', { zone: 21, tempClass: 'T3' }, 'unknown'],
  ['Ex db IIC T6 Gb Ta -20°C to +40°C', { ...GAS, ambientMin: -20, ambientMax: 40 }, 'suitable'],
  ['Ex db IIC T6 Gb Ta -20°C to +40°C', { ...GAS, ambientMin: -21 }, 'unsuitable'],
  ['Ex db IIC T6 Gb Ta -20°C to +40°C', { ...GAS, ambientMax: 41 }, 'unsuitable'],
  ['Ex db IIC T6 Gb', { ...GAS, ambientMax: 41 }, 'suitable'],
  ['Ex e IIC T6 Ga', { zone: 0 }, 'unknown, to assess'],
  ['Ex ib IIC T6 Ga', { zone: 0 }, 'unknown, to assess'],
  ['Ex nA IIC T6 Gb', GAS, 'unknown, to assess'],
  ['Ex da IIC T6 Ga', { zone: 0 }, 'suitable'],
  ['Ex db [ia Ga] IIC T6 Gb', GAS, 'suitable'],
  ['Ex s IIC T6 Gb', GAS, 'unknown, to assess'],
  ['Ex h IIC T6 Gc', GAS, 'unsuitable'],
  ['Ex i', GAS, 'unknown, to assess'],
  ['', GAS, 'unknown, to assess'],
  ['nil', GAS, 'unsuitable'],
])('%s in %j is %s', (marking, area, expected) => {
  expect(judge(marked(marking, area.zone), area)).toBe(expected);
});

test('an EPL chosen by hand is held to what the concepts can give', () => {
  const item = { group: 'IIC', tempClass: 'T6', epl: 'Ga' };
  expect(judge({ ...item, protection: ['d', 'i'] }, GAS)).toBe('unknown, to assess');
  expect(judge({ ...item, protection: ['t'] }, GAS)).toBe('unknown, to assess');
  expect(judge({ ...item, protection: ['i', 't'] }, GAS)).toBe('suitable');
});

test('a marking is read again between gas and dust', () => {
  expect(judge(marked('Ex db IIC T6 Gb; Ex tb IIIC T85°C Db'), DUST)).toBe('suitable');
  expect(judge(marked('Ex db IIC T6 Gb; Ex tc IIIC T85°C Dc'), DUST)).toBe('unsuitable');
  expect(judge(marked('Ex db IIA T6 Gb; Ex tb IIIC T85°C Db', 21), GAS)).toBe('unsuitable');
});

test('what format 1 had no field for is read from its marking', () => {
  expect(judge({ marking: 'Ex e II T4', protection: ['e'], epl: 'Gb', tempClass: 'T4' }, GAS)).toBe('suitable');
  expect(judge({ marking: 'Ex tb IIIC T300°C Db', protection: ['t'], epl: 'Db', group: 'IIIC' }, DUST)).toBe(
    'unsuitable',
  );
});

const judged = (item, status) => ({ ...item, verdict: { status, basis: verdictBasis(item, GAS) } });

test('a verdict holds until what it judged changes', () => {
  const item = judged(marked('Simple apparatus'), 'suitable');
  expect(judge({ ...item, description: 'Thermocouple' }, { ...GAS, name: 'Renamed' })).toBe('suitable');
  expect(judge({ ...item, serial: '2' }, GAS)).toBe('unknown, to assess');
  expect(judge(item, { ...GAS, zone: 0 })).toBe('unknown, to assess');
  expect(judge({ ...item, toAssess: 'nameplate-corrected' }, GAS)).toBe('unknown, to assess');
});

test('no verdict hides a shortfall, and no edit turns a refusal green', () => {
  expect(judge(judged(marked('Ex db IIA T4 Gb'), 'suitable'), GAS)).toBe('unsuitable');
  const refused = judged(marked('Ex db IIC T6 Gb'), 'unsuitable');
  expect(judge(refused, GAS)).toBe('unsuitable');
  expect(judge({ ...refused, model: 'B' }, GAS)).toBe('unknown, to assess');
});
