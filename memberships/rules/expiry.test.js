import { createMembership, NOW } from '../../test/support/fixtures.js';
import {
  describeExpiryWarning,
  getMinimumExpiry,
  proposeRenewalExpiry,
  selectMembership,
} from './expiry.js';

test.each([
  ['2027-01-07', 'Expired on Jan 7, 2027'],
  ['2027-01-08', 'Expires today'],
  ['2027-01-09', 'Expires tomorrow'],
  ['2027-02-07', 'Expires in 30 days'],
  ['2027-02-08', undefined],
])('describes expiry %s as %p', (expiry, expectedWarning) => {
  expect(describeExpiryWarning(createMembership({ expiry }), NOW)).toBe(expectedWarning);
});

test.each([
  ['2027-01-31', '2028-01-31'],
  ['2026-12-31', '2027-12-31'],
  ['2028-02-29', '2029-02-28'],
  ['2025-06-30', '2028-01-08'],
])('proposes to renew expiry %s to %s', (expiry, expectedExpiry) => {
  expect(proposeRenewalExpiry(expiry, NOW)).toBe(expectedExpiry);
});

test('uses the creation date in device time as the minimum expiry', () => {
  const membership = createMembership({ createdAt: '2026-10-02T03:00:00.000Z' });

  expect(getMinimumExpiry(membership, NOW)).toBe('2026-10-01');
});

test('keeps a stored expiry valid when it precedes the creation date', () => {
  expect(getMinimumExpiry(createMembership({ expiry: '2026-09-30' }), NOW)).toBe('2026-09-30');
});

test('selects the first unexpired membership by default', () => {
  const memberships = [
    createMembership({ expiry: '2026-12-31' }),
    createMembership({ id: 'valid' }),
  ];

  expect(selectMembership(memberships, undefined, NOW).id).toBe('valid');
});
