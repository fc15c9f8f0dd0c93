import { buildEntitlement } from '@/testing/render';

import { resolveTier } from './access';

const checkedAt = '2027-01-10T12:00:00Z';

test('no entitlement means the free tier', () => {
  expect(resolveTier(null, new Date())).toBe('free');
});

test('an entitlement that had expired at its check means the free tier', () => {
  const entitlement = buildEntitlement({ checkedAt, expiresAt: '2027-01-09T12:00:00Z' });

  expect(resolveTier(entitlement, new Date(checkedAt))).toBe('free');
});

test('an entitlement holds exactly 7 days after its check', () => {
  expect(resolveTier(buildEntitlement({ checkedAt }), new Date('2027-01-17T12:00:00.000Z'))).toBe('full');
});

test('an entitlement ends 1 ms past 7 days after its check', () => {
  expect(resolveTier(buildEntitlement({ checkedAt }), new Date('2027-01-17T12:00:00.001Z'))).toBe('free');
});

test('an entitlement that expires after its check holds until the next one', () => {
  const entitlement = buildEntitlement({ tier: 'patron', checkedAt, expiresAt: '2027-01-11T12:00:00Z' });

  expect(resolveTier(entitlement, new Date('2027-01-13T12:00:00Z'))).toBe('patron');
});
