import { expect, test } from 'vitest';
import { readConfig } from '../config';
import { personIdOf, roleOf } from './roles';

const PERSONAL = '9188040d-6c67-4c5b-b112-36a304b66dad';
const WORK = '11111111-1111-4111-8111-111111111111';
const LISTED = '00000000-0000-0000-aaaa-000000000001';
const UNLISTED = '00000000-0000-0000-aaaa-000000000002';

test('a personal account gets in by its account id only, and only where that tenant is the configured one', () => {
  const personal = readConfig({ MICROSOFT_TENANT_ID: PERSONAL, MEMBER_ACCOUNT_IDS: LISTED });
  expect(roleOf(personal, personIdOf(PERSONAL, UNLISTED), 'Admin')).toBeUndefined();
  expect(roleOf(personal, personIdOf(PERSONAL, LISTED), 'Admin')).toBe('Engineer');

  const work = readConfig({ MICROSOFT_TENANT_ID: WORK, MEMBER_ACCOUNT_IDS: LISTED });
  expect(roleOf(work, personIdOf(PERSONAL, LISTED), null)).toBeUndefined();
  expect(roleOf(work, personIdOf(WORK, LISTED), 'Admin')).toBe('Admin');
});
