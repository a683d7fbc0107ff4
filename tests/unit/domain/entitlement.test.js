import { isFallbackEntitled } from '../../../domain/entitlement';

const lastCheck = { isSubscriber: true, entitlementCheckedAt: '2026-06-10T12:00:00.000Z' };

test.each([
  ['at the time of the check', '2026-06-10T12:00:00.000Z', true],
  ['72 hours after the check', '2026-06-13T12:00:00.000Z', true],
  ['later than 72 hours after the check', '2026-06-13T12:00:00.001Z', false],
  ['before the check', '2026-06-10T11:59:59.999Z', false],
])('the fallback %s (%s) is %s', (_, now, expected) => {
  expect(isFallbackEntitled(lastCheck, new Date(now))).toBe(expected);
});

test.each([{ isSubscriber: false }, { entitlementCheckedAt: null }, { entitlementCheckedAt: 'x' }])(
  'there is no fallback with %j',
  (overrides) => {
    const now = new Date('2026-06-10T13:00Z');
    expect(isFallbackEntitled({ ...lastCheck, ...overrides }, now)).toBe(false);
  },
);
