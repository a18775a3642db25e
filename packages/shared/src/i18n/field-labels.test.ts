import { expect, it } from 'vitest';
import { areaSchema } from '../records/area';
import { envelopeSchema } from '../records/envelope';
import { siteSchema } from '../records/site';
import { changes } from './en/changes';

it('names every field of a site or area in words, for histories and conflicts', () => {
  const fields = Object.keys({ ...siteSchema.shape, ...areaSchema.shape });
  expect(fields.filter((field) => !(field in envelopeSchema.shape || field in changes.field))).toEqual([]);
});
