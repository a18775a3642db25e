import { expect, test } from 'vitest';
import { followMarking } from './follow-marking';

/** Types or deletes a character at a time, as a person does. */
function retype(item, text) {
  let next = item;
  const set = (marking) => (next = { ...next, ...followMarking(next, marking, 1) });
  while (!text.startsWith(next.marking ?? '')) set(next.marking.slice(0, -1));
  while (next.marking !== text) set(text.slice(0, (next.marking ?? '').length + 1));
  return next;
}

test('the fields follow the marking as it is typed and deleted', () => {
  const inferred = retype({ protection: [] }, 'Ex de IIB T4');
  expect(inferred).toMatchObject({
    protection: ['d', 'e'],
    epl: 'Gb',
    eplInferred: true,
    group: 'IIB',
    tempClass: 'T4',
  });
  expect(retype(inferred, 'Ex de IIB T4 Gb')).toMatchObject({ epl: 'Gb', eplInferred: undefined });
  expect(retype(inferred, 'Ex tb IIIC T100°C')).toMatchObject({ protection: ['t'], epl: 'Db', tempClass: undefined });
});

test('a value chosen by hand stays', () => {
  const corrected = { ...retype({}, 'Ex d IIB'), epl: 'Gc', eplInferred: undefined, tempClass: 'T3' };
  expect(retype(corrected, 'Ex d IIC')).toMatchObject({
    epl: 'Gc',
    eplInferred: undefined,
    group: 'IIC',
    tempClass: 'T3',
  });
});
