import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMarking } from './marking';

function summary(text, zone?) {
  const { protection, epl, eplInferred, group, tempClass } = readMarking(text, zone);
  return [protection.join(''), epl && epl + (eplInferred ? '?' : ''), group, tempClass]
    .map((part) => part || '-')
    .join(' ');
}

// Model-labelled. A "?" marks an inferred EPL.
test.each([
  ['CE 0102 ⟨Ex⟩ II 2G Ex db eb IIC T4 Gb', 'de Gb IIC T4'],
  ['II 2 (2) G Ex d e mb ib [ib] [op is] IIC T4', 'deim Gb? IIC T4'],
  ['II 3(1) G Ex ec [ia Ga] nC IIC T4 Gc', 'en Gc IIC T4'],
  ['II 1/2 G Ex ia/db IIC T6...T1 Ga/Gb', 'di Gb IIC T1'],
  ['II 1/2G EEx ia IIC T6…T3', 'i Gb? IIC T3'],
  ['II 3G Ex d IIB T4', 'd Gc? IIB T4'],
  ['II 3 G Ex ia IIC T4 Ga', 'i Ga IIC T4'],
  ['II2GExdIIBT4', 'd Gb? IIB T4'],
  ['EExdIIBT4', 'd Gb? IIB T4'],
  ['EXDBIAIICT6GB', 'di Gb IIC T6'],
  ['ExeIIT3', 'e Gb? II T3'],
  ['ExnAIICT3', 'n Gc? IIC T3'],
  ['ex ia iic t4 ga', 'i Ga IIC T4'],
  ['Ex d II C T 6', 'd Gb? IIC T6'],
  ['ExdⅡCT6 Gb', 'd Gb IIC T6'],
  ['Ex-d IIB + H2 T5', 'd Gb? IIB T5'],
  ['Ex d IIC/B T6/5/4', 'd Gb? IIB T4'],
  ['Ex "d" IIB T4', 'd Gb? IIB T4'],
  ['EEx edm IIC T4', 'dem Gb? IIC T4'],
  ['Ex nA e mc IIC T6', 'enm Gc? IIC T6'],
  ['Ex ia d IIC T6', 'di Gb? IIC T6'],
  ['Ex ib op is IIB T4', 'i Gb? IIB T4'],
  ['Ex op is ic IIB T4', 'i Gc? IIB T4'],
  ['Ex pxb IIC T4', 'p Gb? IIC T4'],
  ['Ex pz II T3', 'p Gc? II T3'],
  ['Ex N II T3', 'n Gc? II T3'],
  ['Ex ma IIC T5', 'm Ga? IIC T5'],
  ['Ex q ob IIC T5', 'oq Gb? IIC T5'],
  ['Ex i IIC T4', 'i - IIC T4'],
  ['Ex d IP66 24V DC', 'd Gb? - -'],
  ['Ex e Tamb 55°C', 'e Gb? - -'],
  ['Ex d in Zone 1', 'd Gb? - -'],
  ['Ex db IIC T6 (Ta ≤ 40 °C) T5 (Ta ≤ 55 °C) Gb', 'd Gb IIC T5'],
  ['Class I, Zone 1, AEx d IIC T3C', 'd Gb? IIC T3'],
  ['IECEx DEK 11.0081X Ex eb IIC T6 Gb', 'e Gb IIC T6'],
  ['2ExdIIBT4', 'd Gc? IIB T4'],
  ['0Ех ia IIВ T4 Ga X', 'i Ga IIB T4'],
  ['1ExdbIIBT4GbX', 'd Gb IIB T4'],
  ['II 2 D Ex tD A21 IP65 T90°C', 't Db? - -'],
  ['Ex tD A22 IP6X T135 °C', 't Dc? - -'],
  ['Ex iaD 20 T95', 'i Da? - -'],
  ['Ex ia IIIC T200 85°C', 'i Da? IIIC -'],
  ['Ex tc IIIB T120C Dc', 't Dc IIIB -'],
  ['Ex tb Db', 't Db - -'],
  ['II 2 DT90°C IP64', '- Db? - -'],
  ['II 2 GD T6', '- Gb? - T6'],
  ['II 2G Ex h IIB T4 Gb', '- Gb IIB T4'],
  ['II (1) G [Ex ia Ga] IIC', '- - IIC -'],
  ['I M2 Ex d I Mb', 'd - - -'],
  ['Group II Category 2 G', '- Gb? - -'],
  ['de IIB T4', 'de Gb? IIB T4'],
  ['II 2 GD Ex tb IIIC T80°C Db', 't Db IIIC -'],
  ['IECEx ABC 12.0001X (Ex ec IIB T3 Gc)', 'e Gc IIB T3'],
  ['Ex eb IIB 180 °C (T3) Gb', 'e Gb IIB T3'],
  ['Ex (e) II T4', 'e Gb? II T4'],
  ['EEx (ib) IIB', '- - IIB -'],
  ['Ex db (cable (blue) Ga) IIA T4', 'd Gb? IIA T4'],
  ['Ex II 2G de IIA T3', 'de Gb? IIA T3'],
  ['Ex db IIB T5 Gb, tb IIIB T95°C Db', 'dt Gb IIB T5'],
  ['Class I, Zone 2, AEx ia IIB T4', 'i Gc? IIB T4'],
  ['Class I, Zone 0, AEx ib IIB T4', 'i Gb? IIB T4'],
  ['Ex e II T5, 48 DC', 'e Gb? II T5'],
  ['EX TC IIIB T90C DC', 't Dc IIIB -'],
  ['ExtbIIIBT90°CDb', 't Db IIIB -'],
  ['Ex d 11B T5,4,3', 'd Gb? IIB T3'],
  ['Ex: d II-A T-3', 'd Gb? IIA T3'],
  ['Ex nP II T4', 'n Gc? II T4'],
  ['EEx ds IIB T5', 'd Gb? IIB T5'],
  ['Ex eb 60079-30-1 mb IIB T3', 'em Gb? IIB T3'],
  ['Ex tD A21/A22 T95°C', 't Dc? - -'],
  ['Ex mD 21 T95°C', 'm Db? - -'],
  ['EEx mbd IIB T4', 'dm Gb? IIB T4'],
  ['DIP B22 T90°C', 't Dc? - -'],
  ['Ex i ib IIB T4', 'i Gb? IIB T4'],
  ['IECEx PTB 12.0001X Ex eb IIB T3', 'e Gb? IIB T3'],
  ['IECEx IBE 12.0001 Ex ia IIB T3', 'i Ga? IIB T3'],
  ['Ex N/A', '- - - -'],
  ['Ex TBD', '- - - -'],
  ['Exempt', '- - - -'],
  ['Exp. proof', '- - - -'],
  ['Explosion proof, Class I Div 1 Groups C, D', '- - - -'],
  ['', '- - - -'],
])('reads %s', (text, expected) => {
  expect(summary(text)).toBe(expected);
});

test('a plate for gas and dust is read for the zone', () => {
  const plate = 'II 2G Ex db IIB T6 Gb; II 3D Ex tc IIIC T80°C Dc';
  expect(summary(plate)).toBe('dt Gb IIB T6');
  expect(summary(plate, 1)).toBe('dt Gb IIB T6');
  expect(summary(plate, 22)).toBe('dt Dc IIIC T6');
  expect(summary('Ex ib IIB T4 IIIB T120°C', 21)).toBe('i Db? IIIB T4');
});

test.each(['Ex d IIC T6', 'Ex d IIC T6 105 dB', 'Ex d IIC T6 DC24V', 'II 2G d IIC T6'])(
  '%s claims nothing for dust',
  (plate) => {
    expect(summary(plate, 21)).toBe('d Gb? IIC T6');
  },
);

test('nothing in brackets changes the reading', () => {
  const inside = fc.array(fc.constantFrom('Ex', 'ia', 'Ga', 'IIA', 'T1', 'Dc', '1G', '(1)'), { maxLength: 6 });
  fc.assert(
    fc.property(inside, (parts) => summary(`Ex db [${parts.join(' ')}] IIB T4`) === 'd Gb? IIB T4'),
    { seed: 1 },
  );
});

test.each([
  ['Ex tb IIIC T100°C Db', 100],
  ['ExtbIIIBT90°CDb', 90],
  ['Ex tc IIIB T120C Dc', 120],
  ['II 2 DT90°C IP64', 90],
  ['Ex tD A21 IP65 T 135 ºC', 135],
  ['Ex tb IIIC T85°C...T135°C Db', 135],
  ['Ex tb IIIC T85/100/135°C Db', 135],
  ['Ex ia IIIC T200 85°C Da', 85],
  ['Ex ia IIIC T₂₀₀ 135°C Da', 135],
  ['Ex tb IIIC 95°C Db', 95],
  ['Ex tb IIIC T80°C Db Ta -20°C to +90°C', 80],
  ['Ex tb [ia Da T300°C] IIIC T80°C Db', 80],
  ['Ex tb IIIC T6 Db', undefined],
  ['Ex eb IIB T180°C Gb', undefined],
])('the dust temperature of %s is %s', (plate, expected) => {
  expect(readMarking(plate, 21).surfaceTemp).toBe(expected);
});

test.each([
  ['Ex ia IIC T4 Gb (-40°C<Ta<+85°C)', -40, 85],
  ['Ex db IIC T6 −20 °C ≤ Tamb ≤ +55 °C', -20, 55],
  ['Ex db IIC T6 Ta = -40°C to +60°C', -40, 60],
  ['Ex db IIC T6 Ta: -25…+70 °C', -25, 70],
  ['Ex db IIC T6 Tamb 0-50°C', 0, 50],
  ['Ex db IIC T6 Gb (-50°C to +55°C)', -50, 55],
  ['EEx de IIB T3 (Tamb = 50°C)', undefined, 50],
  ['Ex db IIC T6 Ta ≥ -55°C', -55, undefined],
  ['Ex db IIC T6 (Ta ≤ 40 °C) T5 (Ta ≤ 55 °C) Gb', undefined, 40],
  ['Ex db IIC T6 Ta 140°F', undefined, undefined],
  ['Ex ta IIIC T100°C Da', undefined, undefined],
  ['Ex tb IIIC T85°C - 135°C Db', undefined, undefined],
])('the ambient range of %s is %s to %s', (plate, ambientMin, ambientMax) => {
  expect(readMarking(plate)).toMatchObject({ ambientMin, ambientMax });
});

test.each([
  ['Ex s IIC T6', 'other-concept'],
  ['II 2G Ex h IIB T4 Gb', 'other-concept'],
  ['Ex op is IIC T4 Ga', 'other-concept'],
  ['Ex v IIB T3 Gc', 'other-concept'],
  ['Simple apparatus', 'simple-apparatus'],
  ['Class I Div 1 Groups C D', 'north-american'],
  ['Plate painted over', 'illegible'],
  ['NIL', 'not-ex'],
  ['Non-Ex', 'not-ex'],
  ['Not Ex rated', 'not-ex'],
  ['Class I, Zone 1, AEx d IIC T4', undefined],
  ['N/K', undefined],
])('%s is a plate of the kind %s', (plate, kind) => {
  expect(readMarking(plate).otherPlate).toBe(kind);
});
