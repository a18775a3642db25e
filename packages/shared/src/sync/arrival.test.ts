import { expect, it } from 'vitest';
import { inspectionMoment } from '../rules/moments';
import { withArrival } from './arrival';

const made = (performedOn, updatedAt) => ({
  entity: 'inspection',
  payload: { performedOn, performedAt: `${performedOn}T00:00:00.000Z`, updatedAt },
});

it.each([
  ['2027-01-06T10:00:00.000Z', '2027-01-07'],
  ['2027-01-06T09:59:00.000Z', '2027-01-06'],
])('counts an inspection of 7 January that arrives at %s from %s', (now, day) => {
  expect(inspectionMoment(withArrival(made('2027-01-07', now), undefined, now).payload).day).toBe(day);
});

it('keeps the arrival of a format 1 inspection through a later edit', () => {
  const [arrived, now] = ['2027-01-06T12:00:00.000Z', '2029-01-06T12:00:00.000Z'];
  const edited = withArrival(made('2028-01-06', now), made('2028-01-06', arrived), now);
  expect(inspectionMoment(edited.payload).day).toBe('2027-01-06');
});
